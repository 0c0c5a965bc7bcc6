// Limits of a drawing and its layers, shared by the app and the backend.

const MIN_CANVAS_SIDE = 512;
const MAX_CANVAS_SIDE = 4096;
const DEFAULT_CANVAS_SIDE = 2048;
const MAX_LAYERS = 20;
const MAX_LAYER_NAME_LENGTH = 100;
const MAX_UNDO_STEPS = 100;

// The sixteen W3C modes by their CSS names, grouped as painters expect them.
const BLEND_MODES = [
  'normal',
  'darken',
  'multiply',
  'color-burn',
  'lighten',
  'screen',
  'color-dodge',
  'overlay',
  'soft-light',
  'hard-light',
  'difference',
  'exclusion',
  'hue',
  'saturation',
  'color',
  'luminosity',
];

const isCanvasSide = (side) =>
  Number.isInteger(side) && side >= MIN_CANVAS_SIDE && side <= MAX_CANVAS_SIDE;

const CANVAS_SIDE_MESSAGE = `Each side must be a whole number from ${MIN_CANVAS_SIDE} to ${MAX_CANVAS_SIDE} pixels`;

// Where a layer's content may lie: the canvas, and one canvas beyond each edge.
const contentLimits = ({ width, height }) => ({
  x: -width,
  y: -height,
  width: 3 * width,
  height: 3 * height,
});

module.exports = {
  BLEND_MODES,
  CANVAS_SIDE_MESSAGE,
  DEFAULT_CANVAS_SIDE,
  MAX_CANVAS_SIDE,
  MAX_LAYERS,
  MAX_LAYER_NAME_LENGTH,
  MAX_UNDO_STEPS,
  MIN_CANVAS_SIDE,
  contentLimits,
  isCanvasSide,
};
