// A layer's properties, and which layers belong together or leave the app.
import { newId } from '../../utils/newId';

export const newLayer = (fields) => ({
  id: newId(),
  name: 'Layer 1',
  visible: true,
  opacity: 100,
  locked: false,
  blendMode: 'normal',
  alphaLock: false,
  clipped: false,
  isReference: false,
  includeInExport: false,
  tiles: {},
  ...fields,
});

// The layer's own pixels, with nothing applied to them.
export const bareLayer = (layer) => newLayer({ id: layer.id, tiles: layer.tiles });

// Each base with the layers that are clipped to it. The bottom layer has nothing to clip to.
export function clippingGroups(layers) {
  const groups = [];
  for (const layer of layers) {
    if (layer.clipped && groups.length > 0) groups.at(-1).clips.push(layer);
    else groups.push({ base: layer, clips: [] });
  }
  return groups;
}

// A layer that stays behind takes those clipped to it along, as they would show its shape.
export function exportedLayers({ layers }, { toggledReferences = true } = {}) {
  const goesOut = (layer) =>
    layer.visible && (!layer.isReference || (toggledReferences && layer.includeInExport));
  return clippingGroups(layers)
    .filter(({ base }) => goesOut(base))
    .flatMap(({ base, clips }) => [base, ...clips.filter(goesOut)]);
}
