// The built-in brushes, and pictures of what a brush paints.
export { PRESETS, presetNamed, toolOfBrush } from './presets';
export { renderBrushPreview, warmUpBrush } from './preview';
