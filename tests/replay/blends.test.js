// The sixteen blend modes, against another program's pictures and the W3C formulas.
const fs = require('node:fs');
const { BLEND_MODES } = require('../../rules/canvas');
const {
  SIDE,
  act,
  gapBetween,
  keep,
  photo,
  playBeforeAll,
  playScenes,
  pngOf,
  set,
  shot,
} = require('../support/layerScenes');
const { eachPixel } = require('../support/marks');
const { readPixels } = require('../support/pixels');
const { describeWithSharedData, sharedFile } = require('../support/sharedData');

const everyMode = (sceneOf) => Object.fromEntries(BLEND_MODES.map((mode) => [mode, sceneOf(mode)]));

describeWithSharedData('three half-opaque layers on white paper', () => {
  const stackIn = (blendMode) => [
    [0, 1, 2].map((index) => [
      photo(sharedFile(`blend/${blendMode}/layer${index}.png`)),
      set({ blendMode, opacity: (100 * 128) / 255 }),
    ]),
    shot('picture'),
    keep('picked', act('pick', { x: SIDE / 2, y: SIDE / 2 })),
  ];
  const scenes = playBeforeAll(everyMode(stackIn), { paper: '#ffffff' });

  test.each(BLEND_MODES)('in %s match the reference, and the eye dropper agrees', async (mode) => {
    const { picture, picked } = scenes[mode];
    const expected = await readPixels(sharedFile(`blend/${mode}/expected-on-white.png`));
    const corner = (SIDE - expected.width) / 2;
    let largest = 0;
    eachPixel(expected, (x, y) => {
      const gap = gapBetween(picture.at(corner + x, corner + y), expected.at(x, y));
      largest = Math.max(largest, gap);
    });
    expect(largest).toBeLessThanOrEqual(3);
    const middle = Buffer.from(picture.at(SIDE / 2, SIDE / 2).slice(0, 3));
    expect(picked.hex).toBe(`#${middle.toString('hex')}`);
  });
});

describeWithSharedData('the values of the formulas', () => {
  function casesOf(mode) {
    const lines = fs.readFileSync(sharedFile('blend/computed-values.csv'), 'utf8').split('\n');
    return lines
      .filter((line) => line.startsWith(`${mode},`))
      .map((line) => line.split(',').slice(1).map(Number))
      .map((row) => ({ back: row.slice(0, 4), source: row.slice(4, 8), out: row.slice(8) }));
  }

  function pairIn(blendMode) {
    const cases = casesOf(blendMode);
    const row = (side) => photo(pngOf(SIDE, 2, (x) => cases[x % cases.length][side]));
    const merged = [act('mergeDown'), shot('merged')];
    return [row('back'), row('source'), set({ blendMode }), shot('stacked'), merged];
  }

  let scenes;
  beforeAll(async () => {
    scenes = await playScenes(everyMode(pairIn));
  });

  test.each(BLEND_MODES)('come out in %s, stacked or merged', (mode) => {
    const cases = casesOf(mode);
    expect(cases.length).toBeGreaterThan(0);
    for (const picture of Object.values(scenes[mode])) {
      const gaps = cases.map(({ out }, x) => gapBetween(picture.at(x, SIDE / 2), out));
      expect(Math.max(...gaps)).toBeLessThanOrEqual(2);
    }
  });
});
