// Blend modes as OpenRaster's composite-op values, and back.
import { BLEND_MODES } from '../../../rules/canvas';

export const CLIPPING_OP = 'svg:src-atop';

export const opOfMode = (mode) => (mode === 'normal' ? 'svg:src-over' : `svg:${mode}`);

const SAME_MODES = new Map([
  ...BLEND_MODES.map((mode) => [mode, mode]),
  ['src-over', 'normal'],
  ['src-atop', 'normal'],
]);

// Modes of the specification and of Krita that we lack, with the one that looks most like each.
const NEAREST_MODES = new Map([
  ['plus', 'screen'],
  ['add', 'screen'],
  ['linear_dodge', 'screen'],
  ['linear_burn', 'multiply'],
  ['darker color', 'darken'],
  ['lighter color', 'lighten'],
  ['soft_light', 'soft-light'],
  ['linear light', 'hard-light'],
  ['vivid_light', 'hard-light'],
  ['pin_light', 'hard-light'],
  ['subtract', 'difference'],
]);

// These use only the layer's shape, to cut into what is below. Its colours were never on show.
const MASKING_OPS = ['dst-in', 'dst-out', 'clear', 'erase'];

// `lacking` names the op when `blendMode` only stands in for it.
export function modeOfOp(op = 'svg:src-over') {
  const name = op.trim().replace(/^\w+:/, '') || 'src-over';
  if (SAME_MODES.has(name)) return { blendMode: SAME_MODES.get(name) };
  const blendMode = NEAREST_MODES.get(name) ?? 'normal';
  return { blendMode, lacking: name, isMask: MASKING_OPS.includes(name) };
}
