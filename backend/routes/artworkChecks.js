// Checks for the paper and layers that drafts and published drawings carry.
const { BLEND_MODES, MAX_LAYERS, MAX_LAYER_NAME_LENGTH } = require('../../rules/canvas');
const { countCharacters } = require('../../rules/text');
const {
  checkColour,
  checkFlag,
  checkId,
  listOfAtMost,
  must,
  nullable,
  optional,
  orNull,
  wholeNumber,
} = require('./checks');

// Names come from imported files too, and every device must get back exactly what was saved.
const verbatimText = (min, max) =>
  must(
    `text of ${min} to ${max} characters`,
    (value) => typeof value === 'string' && value.length >= min && countCharacters(value) <= max,
  );

const LAYER_FIELDS = {
  id: verbatimText(1, 64),
  name: optional(verbatimText(0, MAX_LAYER_NAME_LENGTH), 'Layer'),
  visible: optional(checkFlag, true),
  opacity: optional(wholeNumber(0, 100), 100),
  locked: optional(checkFlag, false),
  isReference: optional(checkFlag, false),
  order: optional(wholeNumber(0, 1_000_000)),
  bitmapKey: orNull(checkId),
  blendMode: optional(
    must(`one of ${BLEND_MODES.join(', ')}`, (mode) => BLEND_MODES.includes(mode)),
    'normal',
  ),
  alphaLock: optional(checkFlag, false),
  clipped: optional(checkFlag, false),
  includeInExport: optional(checkFlag, false),
};

function checkLayer(given, name) {
  if (typeof given !== 'object' || given === null) return { error: `${name} must be an object` };
  const layer = {};
  for (const [field, check] of Object.entries(LAYER_FIELDS)) {
    const result = check(given[field], `${name}.${field}`);
    if (result.error) return result;
    layer[field] = result.value;
  }
  return { value: layer };
}

/** Gives the layers bottom first. */
function checkLayers(given, field) {
  const { value, error } = listOfAtMost(MAX_LAYERS, checkLayer)(given, field);
  if (error) return { error };
  if (new Set(value.map(({ id }) => id)).size < value.length) {
    return { error: `${field} must each have their own id` };
  }
  const layers = value.map((layer, index) => ({ ...layer, order: layer.order ?? index }));
  return { value: layers.sort((lower, upper) => lower.order - upper.order) };
}

const checkPaper = optional(nullable(checkColour), '#ffffff');

module.exports = { checkLayers, checkPaper };
