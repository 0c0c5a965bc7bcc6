// How a layer's properties are put in words.

/** 'color-burn' becomes 'Colour burn'. */
export function blendModeLabel(mode) {
  const words = mode.replace('color', 'colour').replace('-', ' ');
  return words[0].toUpperCase() + words.slice(1);
}

/** Everything about a layer that is not as a new one has it. */
export const layerSummary = (layer) =>
  [
    layer.isReference && (layer.includeInExport ? 'Reference, exported' : 'Reference'),
    layer.blendMode !== 'normal' && blendModeLabel(layer.blendMode),
    layer.opacity < 100 && `${layer.opacity}%`,
    layer.clipped && 'Clipped',
    layer.alphaLock && 'Alpha lock',
  ]
    .filter(Boolean)
    .join(' · ');
