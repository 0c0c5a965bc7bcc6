// Questions about the open draft.

export const selectedLayerOf = ({ artwork, selectedLayerId }) =>
  artwork.layers.find(({ id }) => id === selectedLayerId);

export const selectHasUnsavedWork = ({ editor }) => editor.artwork !== editor.savedArtwork;

export const editRefusalOf = ({ status, readOnlyReason }) =>
  status === 'open' ? readOnlyReason : 'The drawing is not open yet';

export function pixelRefusalOf(layer) {
  if (layer.locked) return `“${layer.name}” is locked. Unlock it in Layers`;
  return layer.visible ? null : `“${layer.name}” is hidden. Show it in Layers`;
}

// Why the selected layer takes no stroke, or null.
export const selectStrokeRefusal = ({ editor }) =>
  editRefusalOf(editor) ?? pixelRefusalOf(selectedLayerOf(editor));
