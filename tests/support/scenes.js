// Paints many small scenes in one run of replay, and measures the pictures.
const { gesture, line } = require('../../scripts/brushSheet/gestures');
const { replay } = require('../../scripts/replay/run');

const CANVAS = { width: 640, height: 512 };
const MIDDLE = [CANVAS.width / 2, CANVAS.height / 2];

const PRESET_NAMES = [
  'Pencil',
  'Charcoal',
  'Paintbrush',
  'Round brush',
  'Oil paint',
  'Watercolour',
  'Airbrush',
  'Spray',
  'Ink pen',
  'Calligraphy',
  'Felt-tip',
  'Highlighter',
  'Smudge',
  'Blur',
  'Eraser',
  'Soft eraser',
];

const brush = (preset, settings) => ({ do: 'brush', preset, ...settings });
const colour = (hex) => ({ do: 'colour', hex });
const stroke = (points, pointer = 'pen') => ({ do: 'stroke', points, pointer });

/** A stroke along `path`, with the options of `gesture` and a `pointer`. */
const draw = (path, options) => stroke(gesture(path, options), options?.pointer);

/** The point `along` pixels from `centre` in the direction of `degrees`, and `aside` to the right of that. */
function pointAt(degrees, along, aside = 0, [x, y] = MIDDLE) {
  const [cosine, sine] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return [x + along * cosine - aside * sine, y + along * sine + aside * cosine];
}

/** A straight path of `length` through `centre`. */
const through = (degrees, length = 440, centre = MIDDLE) =>
  line(pointAt(degrees, -length / 2, 0, centre), pointAt(degrees, length / 2, 0, centre));

/** Steps that fill the columns from `left` to `right`, which are a multiple of 2 apart, top to bottom. */
function band(hex, left, right, opacity = 100) {
  const size = Math.min(200, right - left);
  const passes = Math.ceil((right - left - size) / 190) + 1;
  const points = Array.from({ length: passes }, (_, pass) => {
    const x = left + size / 2 + (pass && ((right - left - size) * pass) / (passes - 1));
    const ends = pass % 2 ? [CANVAS.height + 200, -200] : [-200, CANVAS.height + 200];
    return ends.map((y) => [x, y, 1, 0]);
  });
  return [
    brush('Round brush', { size, opacity, smoothing: 0 }),
    colour(hex),
    stroke(points.flat()),
  ];
}

/** `scenes` maps names to steps. Each starts on a clear layer in black, and gives a picture of that layer. */
async function paintScenes(scenes, canvas = CANVAS) {
  const names = Object.keys(scenes);
  const steps = names.flatMap((name, index) => [
    colour('#000000'),
    ...scenes[name].flat(Infinity),
    { do: 'export', file: `${index}.png`, layer: 0 },
    { do: 'clearLayer' },
  ]);
  const run = await replay({ ...canvas, paper: null, steps });
  const pictures = await Promise.all(names.map((_, index) => run.picture(`${index}.png`)));
  return Object.fromEntries(names.map((name, index) => [name, pictures[index]]));
}

/** Paints `scenes` once for the tests of a `describe` block, into the object that it returns. */
function scenesBeforeAll(scenes, canvas) {
  const pictures = {};
  beforeAll(async () => {
    Object.assign(pictures, await paintScenes(scenes, canvas));
  });
  return pictures;
}

module.exports = {
  MIDDLE,
  PRESET_NAMES,
  band,
  brush,
  colour,
  draw,
  paintScenes,
  pointAt,
  scenesBeforeAll,
  stroke,
  through,
};
