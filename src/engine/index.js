// The only way into the paint engine.
export * from './brushes';
export { createEngine } from './createEngine';
export { createScratchPad } from './display/scratchPad';
export { createTrace } from './display/trace';
export * from './files';
export { exportedLayers, newLayer } from './layers/layer';
export { UNMOVED, changesNothing, transformMatrix } from './layers/placement';
export { Refusal } from './Refusal';
export { TILE_SIZE, tileKey, tilePosition } from './tiles/grid';
