// Plays many layer scenes in one run of replay, each on a new drawing with transparent paper.
const sharp = require('sharp');
const { replay } = require('../../scripts/replay/run');

const SIDE = 512;

/** A PNG whose pixels are `colourAt(x, y)`, as [red, green, blue, alpha]. */
function pngOf(width, height, colourAt) {
  const data = Buffer.alloc(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) data.set(colourAt(x, y), (y * width + x) * 4);
  }
  return sharp(data, { raw: { width, height, channels: 4 } })
    .png()
    .toBuffer();
}

const act = (name, fields) => ({ do: name, ...fields });
const set = (fields) => act('setLayer', fields);
const select = (index) => act('selectLayer', { index });
const transform = (fields) => act('transform', fields);

/** Imports a file as a new layer: a path, or the promise of its bytes. */
const photo = (file, fields) => act('importImage', { file, ...fields });

/** A new layer with a square of one colour in the middle. */
const square = (rgba, side = 40) => photo(pngOf(side, side, () => rgba));

/** Keeps a step's result under `name` in its scene. */
const keep = (name, step) => ({ ...step, keptAs: name });

/** Keeps the exported picture, or one layer's pixels, under `name` in its scene. */
const shot = (name, layer) => keep(name, act('export', { layer }));

/** Keeps the list of layers under `name` in its scene. */
const listing = (name) => keep(name, act('layers'));

/** Gives what each scene kept. A refusal that was not kept fails the run. */
async function playScenes(scenes, settings) {
  const steps = [act('export', { file: 'blank.ora' })];
  const inputs = {};
  const kept = new Map();
  for (const [scene, sceneSteps] of Object.entries(scenes)) {
    steps.push(act('open', { file: 'blank.ora' }));
    for (const { keptAs, ...step } of sceneSteps.flat(Infinity)) {
      if (step.do === 'export') step.file ??= `${steps.length}.png`;
      if (step.file instanceof Promise) {
        inputs[`${steps.length}.input`] = step.file;
        step.file = `${steps.length}.input`;
      }
      if (keptAs) kept.set(steps.length, { scene, keptAs });
      steps.push(step);
    }
  }
  const script = { width: SIDE, height: SIDE, paper: null, ...settings, steps };
  const run = await replay(script, { inputs });

  const outcomes = Object.fromEntries(Object.keys(scenes).map((scene) => [scene, {}]));
  for (const [index, result] of run.steps.entries()) {
    const { do: action, file } = steps[index];
    if (!kept.has(index)) {
      if (result.refused) throw new Error(`Step ${index} (${action}): ${result.refused}`);
      continue;
    }
    const { scene, keptAs } = kept.get(index);
    const { ms: _ms, shownMs: _shownMs, ...answer } = result;
    const read = /\.png$/.test(file) ? run.picture : run.file;
    outcomes[scene][keptAs] = action === 'export' ? await read(file) : answer;
  }
  return outcomes;
}

/** Plays `scenes` once for the tests of a file or block, into the object that it returns. */
function playBeforeAll(scenes, settings) {
  const outcomes = {};
  beforeAll(async () => {
    Object.assign(outcomes, await playScenes(scenes, settings));
  });
  return outcomes;
}

const isSamePicture = (first, second) => first.data.equals(second.data);

/** The largest difference between two lists of levels. */
const gapBetween = (first, second) =>
  Math.max(...second.map((level, index) => Math.abs(level - first[index])));

module.exports = {
  SIDE,
  act,
  gapBetween,
  isSamePicture,
  keep,
  listing,
  photo,
  playBeforeAll,
  playScenes,
  pngOf,
  select,
  set,
  shot,
  square,
  transform,
};
