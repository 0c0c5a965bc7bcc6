// Undo, redo and reopening give back the exact drawing, with so little memory that tiles spill.
const { createHash } = require('node:crypto');
const fc = require('fast-check');
const { strFromU8, unzipSync } = require('fflate');
const { BLEND_MODES, MAX_CANVAS_SIDE, MAX_UNDO_STEPS } = require('../../rules/canvas');
const { replay } = require('../../scripts/replay/run');
const { act, photo, pngOf, select, set, transform } = require('../support/layerScenes');
const { range } = require('../support/marks');
const { PRESET_NAMES, brush, colour, stroke } = require('../support/scenes');

const SHEET = { width: 512, height: 512, paper: null, memoryBudgetMb: 1 };
const inputs = { 'photo.png': pngOf(300, 200, (x, y) => [x % 256, y, 99, 55 + y]) };

// Our OpenRaster file holds each layer's pixels, hidden or past the edge, and the flat picture too.
const look = (name) => [act('layers'), act('export', { file: `${name}.ora` })];

async function play(steps) {
  const flat = steps.flat(Infinity);
  const run = await replay({ ...SHEET, steps: flat }, { inputs });
  function stateAt(name) {
    const { layers } = run.steps[flat.findIndex(({ file }) => file === `${name}.ora`) - 1];
    const { 'stack.xml': stack, ...pictures } = unzipSync(run.file(`${name}.ora`));
    const hash = createHash('md5').update(strFromU8(stack).replace(/ selected="\w+"/g, ''));
    Object.values(pictures).forEach((bytes) => hash.update(bytes));
    return { layers, digest: hash.digest('hex') };
  }
  return { stateAt, resultOf: (step) => run.steps[flat.indexOf(step)] };
}

const whole = (min, max) => fc.integer({ min, max });
const point = fc.tuple(whole(-20, 530), whole(-20, 530));
const strokes = fc
  .tuple(
    fc.constantFrom(...PRESET_NAMES),
    whole(4, 60),
    fc.constantFrom('#d02020', '#2040e0', '#f0e040'),
    fc.array(point, { minLength: 2, maxLength: 3 }),
  )
  .map(([preset, size, hex, points]) => [
    brush(preset, { size }),
    colour(hex),
    stroke(points.map(([x, y], index) => [x, y, 0.9, index * 16])),
  ]);
const oneStep = (steps) => steps.map((step) => [{ ...step }]);
const PLAIN = ['addLayer', 'duplicateLayer', 'deleteLayer', 'clearLayer', 'mergeDown'];
const seldom = fc.constantFrom(false, false, false, true);
const looks = fc.record({
  opacity: whole(20, 100),
  blendMode: fc.constantFrom(...BLEND_MODES),
  clipped: seldom,
  alphaLock: seldom,
  visible: seldom.map((hidden) => !hidden),
});
const changes = fc.record({
  dx: whole(-200, 200),
  degrees: fc.constantFrom(0, 90, 33),
  scale: fc.constantFrom(1, 1, 0.4),
  mirror: fc.constantFrom('horizontal', 'vertical'),
});
const action = fc.oneof(
  { arbitrary: strokes, weight: 4 },
  {
    arbitrary: oneStep(fc.constantFrom(...PLAIN.map((name) => act(name)), photo('photo.png'))),
    weight: 3,
  },
  { arbitrary: oneStep(looks.map(set)), weight: 2 },
  { arbitrary: oneStep(changes.map(transform)), weight: 2 },
  { arbitrary: oneStep(whole(0, 2).map((index) => act('moveLayer', { index }))), weight: 1 },
);
const actions = fc.array(
  fc.tuple(whole(0, 4), action).map(([index, steps]) => [select(index), ...steps]),
  { minLength: 24, maxLength: 24 },
);

test('any mix of strokes, layer actions and transforms is undone and redone exactly', async () => {
  const property = fc.asyncProperty(actions, async (mix) => {
    const everyStep = (name) => mix.map((_, index) => [act(name), look(`${name}${index + 1}`)]);
    const { stateAt, resultOf } = await play([
      [photo('photo.png'), act('reopen'), look('done0')],
      mix.map((steps, index) => [steps, look(`done${index + 1}`)]),
      [everyStep('undo'), everyStep('redo'), act('reopen'), look('reopened')],
    ]);
    const taken = range(1, mix.length).filter((place) => !resultOf(mix[place - 1].at(-1)).refused);
    const states = [0, ...taken].map((place) => stateAt(`done${place}`));
    expect(new Set(states.map(({ digest }) => digest)).size).toBeGreaterThan(mix.length / 3);
    for (const count of range(1, taken.length)) {
      expect(stateAt(`undo${count}`)).toEqual(states[taken.length - count]);
      expect(stateAt(`redo${count}`)).toEqual(states[count]);
    }
    expect(stateAt('reopened')).toEqual(states.at(-1));
  });
  await fc.assert(property, { seed: 4, numRuns: 2, endOnFailure: true });
});

test('a hundred steps are undone and redone exactly, and no more are kept', async () => {
  const mark = (index) => [
    colour(index % 2 ? '#d02020' : '#2040e0'),
    stroke([
      [5 * index, 200, 1, 0],
      [500 - 4 * index, 300, 1, 16],
    ]),
  ];
  const all = (name) => range(1, MAX_UNDO_STEPS).map(() => act(name));
  const [oneTooMany, afterNewWork] = [act('undo'), act('redo')];
  const { stateAt, resultOf } = await play([
    [mark(0), look('first'), range(1, MAX_UNDO_STEPS).map(mark), look('last')],
    [all('undo'), oneTooMany, look('undone'), all('redo'), look('redone')],
    [act('undo'), mark(7), afterNewWork],
  ]);
  expect(stateAt('last')).not.toEqual(stateAt('first'));
  expect(stateAt('undone')).toEqual(stateAt('first'));
  expect(stateAt('redone')).toEqual(stateAt('last'));
  expect(resultOf(oneTooMany).refused).toBe('Nothing to undo');
  expect(resultOf(afterNewWork).refused).toBe('Nothing to redo');
});

test('on the largest canvas, each of a hundred steps comes back exactly from disk', async () => {
  const [side, memoryBudgetMb] = [MAX_CANVAS_SIDE, 2];
  const spotOf = (index) => [(index * 1237) % side, (index * 2741) % side];
  const mark = (index) => [
    colour(index % 2 ? '#d02020' : '#2040e0'),
    stroke([0, 1].map((end) => [...spotOf(index % 40).map((at) => at + 90 * end), 1, 16 * end])),
  ];
  // Each mark lies over earlier ones, so only the right step shows its colour.
  const probe = (index) => act('pick', { x: spotOf(index % 40)[0], y: spotOf(index % 40)[1] });
  const picture = (name) => act('export', { file: `${name}.png` });
  const places = range(1, MAX_UNDO_STEPS);
  const probes = () => [undefined, ...places.map(probe)];
  const [before, after, undone, redone] = range(1, 4).map(probes);
  const steps = [
    [brush('Round brush', { size: 60, opacity: 40 }), range(0, 9).map(mark), picture('first')],
    places.map((place) => [before[place], mark(place), after[place]]),
    [picture('last'), places.toReversed().map((place) => [act('undo'), undone[place]])],
    [picture('undone'), places.map((place) => [act('redo'), redone[place]]), picture('redone')],
  ].flat(Infinity);
  const run = await replay({ width: side, height: side, memoryBudgetMb, steps });
  const seen = (list) => places.map((place) => run.steps[steps.indexOf(list[place])].hex);

  expect(run.peakStorageMb).toBeGreaterThan(10 * memoryBudgetMb);
  seen(after).forEach((hex, index) => expect(hex).not.toBe(seen(before)[index]));
  expect(seen(undone)).toEqual(seen(before));
  expect(seen(redone)).toEqual(seen(after));
  const isSame = (a, b) => run.file(`${a}.png`).equals(run.file(`${b}.png`));
  expect([isSame('undone', 'first'), isSame('redone', 'last')]).toEqual([true, true]);
});
