// Finds what is malformed in a replay script before any of it runs.
import { BRUSH_SETTINGS, settingProblem } from '../../../rules/brush';
import { BLEND_MODES, CANVAS_SIDE_MESSAGE, isCanvasSide } from '../../../rules/canvas';
import { readHex } from '../../../rules/colour';
import { PRESETS } from '../../../src/engine';
import { DRAG_KINDS } from './drag';

const LONGEST_STROKE_MS = 3600000;
const FARTHEST_POINT = 1e5;

const must = (test, wanted) => (value) => (test(value) ? null : `must be ${wanted}`);
const oneOf = (values) => must((value) => values.includes(value), `one of: ${values.join(', ')}`);
const required = (check) => Object.assign((value) => check(value), { isRequired: true });
const number = must(Number.isFinite, 'a number');
const index = must(Number.isInteger, 'a whole number');
const flag = must((value) => typeof value === 'boolean', 'true or false');
const text = must((value) => typeof value === 'string', 'text');
const fileEnding = (pattern, wanted) => required(must((value) => pattern.test(value), wanted));

const isPoint = (point) =>
  Array.isArray(point) &&
  point.length >= 2 &&
  point.every((value, place) => Number.isFinite(value) || (place === 2 && value === null)) &&
  Math.max(Math.abs(point[0]), Math.abs(point[1])) <= FARTHEST_POINT;

const isStroke = (points) =>
  Array.isArray(points) &&
  points.length > 0 &&
  points.every(
    (point) => isPoint(point) && (point[3] ?? 0) - (points[0][3] ?? 0) <= LONGEST_STROKE_MS,
  );

export const LAYER_FIELDS = {
  name: text,
  visible: flag,
  opacity: must((value) => Number.isFinite(value) && value >= 0 && value <= 100, 'from 0 to 100'),
  locked: flag,
  blendMode: oneOf(BLEND_MODES),
  alphaLock: flag,
  clipped: flag,
  isReference: flag,
  includeInExport: flag,
};

const PLAIN_STEPS = 'undo redo addLayer duplicateLayer deleteLayer clearLayer mergeDown layers';

const FIELDS = {
  ...Object.fromEntries(PLAIN_STEPS.split(' ').map((name) => [name, {}])),
  brush: {
    preset: required(oneOf(PRESETS.map(({ name }) => name))),
    ...Object.fromEntries(
      BRUSH_SETTINGS.map((setting) => [setting.key, (value) => settingProblem(setting, value)]),
    ),
  },
  colour: { hex: required(must(readHex, 'a colour such as #cc3333')) },
  stroke: {
    points: required(
      must(isStroke, `a list of [x, y, pressure, ms], within ${FARTHEST_POINT} px and an hour`),
    ),
    pointer: oneOf(['pen', 'touch']),
  },
  pick: { x: required(number), y: required(number) },
  selectLayer: { index: required(index) },
  moveLayer: { index: required(index) },
  setLayer: LAYER_FIELDS,
  transform: {
    dx: number,
    dy: number,
    degrees: number,
    scale: must((value) => Number.isFinite(value) && value > 0, 'above 0'),
    mirror: oneOf(['horizontal', 'vertical']),
  },
  importImage: { file: required(text), reference: flag },
  drag: { of: required(oneOf(DRAG_KINDS)) },
  pause: {
    ms: required(must((ms) => Number.isFinite(ms) && ms >= 0 && ms <= 60000, 'from 0 to 60000')),
  },
  reopen: { compressed: flag },
  open: { file: required(text) },
  export: { file: fileEnding(/\.(png|ora)$/i, 'a .png or .ora name'), layer: index },
};

function stepProblem(step) {
  if (!Object.hasOwn(FIELDS, step?.do)) return `"do" ${oneOf(Object.keys(FIELDS))(step?.do)}`;
  const fields = FIELDS[step.do];
  const unknown = Object.keys(step).find((name) => name !== 'do' && !Object.hasOwn(fields, name));
  if (unknown) return `"${unknown}" is not one of its fields`;
  for (const [name, check] of Object.entries(fields)) {
    const problem = (name in step || check.isRequired) && check(step[name]);
    if (problem) return `"${name}": ${problem}`;
  }
  return null;
}

// Also brings the paper to its stored form.
export function checkScript(script) {
  if (!Array.isArray(script?.steps)) throw new Error('"steps" must be a list');
  if (![script.width, script.height].every(isCanvasSide)) {
    throw new Error(`"width" and "height": ${CANVAS_SIDE_MESSAGE}`);
  }
  if (script.paper !== null && script.paper !== undefined) {
    script.paper = readHex(script.paper);
    if (!script.paper) throw new Error('"paper" must be a colour such as #ffffff, or null');
  }
  script.steps.forEach((step, place) => {
    const problem = stepProblem(step);
    if (problem) throw new Error(`Step ${place} (${step?.do}): ${problem}`);
  });
}
