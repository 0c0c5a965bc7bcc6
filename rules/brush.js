// The one table of brush settings, shared by the engine, the Brush Panel and the backend.

const BRUSH_KINDS = ['paint', 'pencil', 'smudge', 'felt', 'eraser'];
const BRUSH_NAME_LENGTH = { min: 1, max: 30 };

const COVERING_KINDS = ['paint', 'pencil', 'felt', 'eraser'];

const range = (key, label, initial, help, more) => ({
  key,
  label,
  help,
  default: initial,
  min: 0,
  max: 100,
  unit: '%',
  basic: false,
  kinds: BRUSH_KINDS,
  ...more,
});

const choice = (key, label, labels, help, kinds) => {
  const choices = Object.entries(labels).map(([value, text]) => ({ value, label: text }));
  return { key, label, help, default: choices[0].value, choices, basic: false, kinds };
};

/**
 * Each setting has `key`, `label`, `help`, `default`, `basic` (shown first) and the `kinds` that obey it.
 * A number has `min`, `max` and `unit`, and is whole. A choice has `choices`: `{ value, label }`.
 */
const BRUSH_SETTINGS = [
  range('size', 'Size', 20, 'The width of the stroke at full pressure.', {
    min: 1,
    max: 200,
    unit: 'px',
    basic: true,
  }),
  range(
    'opacity',
    'Opacity',
    100,
    'The most that one stroke can cover, even where it crosses itself.',
    { min: 1, basic: true },
  ),
  range('hardness', 'Hardness', 100, 'How much of the tip is solid. The rest fades to its edge.', {
    basic: true,
  }),
  range('spacing', 'Spacing', 10, 'The step between dabs, as a share of their width.', {
    min: 1,
    basic: true,
  }),
  range('smoothing', 'Smoothing', 10, 'Steadies a shaky hand. The line still reaches both ends.', {
    basic: true,
  }),
  range('flow', 'Flow', 100, 'How much each dab lays down. Dabs build up towards the opacity.', {
    min: 1,
    kinds: COVERING_KINDS,
  }),
  choice(
    'smudgeMode',
    'Action',
    { drag: 'Drag', blur: 'Blur' },
    'Drags paint along the stroke, or softens it in place.',
    ['smudge'],
  ),
  range('strength', 'Strength', 60, 'How far paint is dragged, or how much it is softened.', {
    min: 1,
    kinds: ['smudge'],
  }),
  choice(
    'tip',
    'Tip',
    { round: 'Round', flat: 'Flat', bristle: 'Bristles', spray: 'Spray' },
    'The shape that touches the paper.',
    COVERING_KINDS,
  ),
  range('angle', 'Flat tip angle', 45, 'How a flat tip is held, anticlockwise from level.', {
    max: 180,
    unit: '°',
    kinds: COVERING_KINDS,
  }),
  range(
    'thickness',
    'Flat tip thickness',
    20,
    'The thin side of a flat tip, as a share of its width.',
    { min: 1, kinds: COVERING_KINDS },
  ),
  range('grain', 'Grain', 0, 'How much the tooth of the paper shows.', { kinds: COVERING_KINDS }),
  range('grainSize', 'Grain size', 20, 'From smooth drawing paper to rough board.', {
    kinds: COVERING_KINDS,
  }),
  range('scatter', 'Scatter', 0, 'Throws each dab off the line, by up to its own width.', {
    kinds: COVERING_KINDS,
  }),
  range('taper', 'Taper', 0, 'Draws both ends of the stroke out to a point.'),
  range('dryOut', 'Dry out', 0, 'How soon the brush runs out of paint along a stroke.', {
    kinds: ['paint', 'felt'],
  }),
  range('wetMix', 'Wet mixing', 0, 'How much of the colour underneath is picked up and mixed in.', {
    kinds: ['paint'],
  }),
  range(
    'wetEdge',
    'Wet edge',
    0,
    'Thins the paint to a mottled wash that dries with a darker rim.',
    { kinds: ['paint', 'felt'] },
  ),
  range('buildUp', 'Build-up', 0, 'How fast the brush keeps working while it is held still.', {
    kinds: COVERING_KINDS,
  }),
  range('pressureSize', 'Pressure to size', 100, 'How much thinner a light touch draws.'),
  range('pressureFlow', 'Pressure to flow', 0, 'How much fainter a light touch draws.'),
  range(
    'pressureCurve',
    'Pressure firmness',
    50,
    'Above 50, the pen must press harder for the same mark.',
  ),
  range('tiltSize', 'Tilt to size', 0, 'How much wider and paler a leaning pen shades.'),
  range('speed', 'Speed', 0, 'How much a quick finger or mouse counts as a light touch.'),
];

const isAllowed = (setting, value) =>
  setting.choices
    ? setting.choices.some((option) => option.value === value)
    : Number.isInteger(value) && value >= setting.min && value <= setting.max;

function nearestAllowed(setting, value) {
  if (isAllowed(setting, value)) return value;
  if (setting.choices || !Number.isFinite(value)) return setting.default;
  return Math.min(setting.max, Math.max(setting.min, Math.round(value)));
}

/** Fills in missing settings and brings the rest into range. Other fields, such as `id`, are kept. */
function completeBrush(partial) {
  const brush = { name: 'Brush', ...partial };
  if (!BRUSH_KINDS.includes(brush.kind)) brush.kind = BRUSH_KINDS[0];
  for (const setting of BRUSH_SETTINGS)
    brush[setting.key] = nearestAllowed(setting, brush[setting.key]);
  return brush;
}

/** The settings that a kind of brush obeys, in the order in which they are shown. */
const settingsOfKind = (kind) => BRUSH_SETTINGS.filter((setting) => setting.kinds.includes(kind));

/** Why a name cannot be used, or null. Spaces round the name do not count. */
function brushNameProblem(name) {
  const { min, max } = BRUSH_NAME_LENGTH;
  const length = typeof name === 'string' ? [...name.trim()].length : 0;
  return length >= min && length <= max ? null : `A brush name needs ${min} to ${max} characters`;
}

/** Why a setting's value cannot be used, or null. */
function settingProblem(setting, value) {
  if (isAllowed(setting, value)) return null;
  return setting.choices
    ? `${setting.label} must be one of ${setting.choices.map((option) => option.value).join(', ')}`
    : `${setting.label} must be a whole number from ${setting.min} to ${setting.max}`;
}

module.exports = {
  BRUSH_KINDS,
  BRUSH_SETTINGS,
  brushNameProblem,
  completeBrush,
  settingProblem,
  settingsOfKind,
};
