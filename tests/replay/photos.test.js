// Photos, references and other programs' OpenRaster files.
const fs = require('node:fs');
const { strFromU8, unzipSync } = require('fflate');
const {
  act,
  isSamePicture,
  keep,
  listing,
  photo,
  playBeforeAll,
  pngOf,
  select,
  set,
  shot,
  square,
  transform,
} = require('../support/layerScenes');
const { differenceOf, inkOf } = require('../support/marks');
const { readPixels } = require('../support/pixels');
const { brush, draw, through } = require('../support/scenes');
const { describeWithSharedData, sharedFile } = require('../support/sharedData');

const RED = [255, 0, 0, 255];

describe('a picture', () => {
  const wide = (width, height) => pngOf(width, height, () => RED);
  const scenes = playBeforeAll({
    small: [photo(wide(100, 50)), shot('picture')],
    large: [photo(wide(1500, 750)), shot('picture')],
    damaged: [
      keep('text', photo(Promise.resolve('Not a picture'))),
      keep('cut', photo(wide(300, 300).then((bytes) => bytes.subarray(0, bytes.length / 2)))),
      listing('stack'),
    ],
    reference: [
      [photo(wide(100, 50), { reference: true }), listing('stack'), shot('own', 1)],
      [shot('left out'), keep('ora', act('export', { file: 'reference.ora' }))],
      [brush('Smudge'), draw(through(0)), shot('smudged', 2)],
      [keep('picked', act('pick', { x: 256, y: 256 })), select(1)],
      [set({ includeInExport: true }), shot('toggled')],
      [set({ locked: false }), transform({ dy: 200 }), shot('lined up')],
    ],
    undone: [square(RED), photo(wide(9, 9), { reference: true }), act('undo'), listing('stack')],
  });

  test('is centred, and shrunk only if it is larger than the canvas', () => {
    const { small, large } = scenes;
    expect(inkOf(small.picture)).toBe(100 * 50);
    expect([small.picture.at(206, 231), small.picture.at(305, 280)]).toEqual([RED, RED]);
    expect(inkOf(large.picture)).toBe(512 * 256);
    expect([large.picture.at(0, 128), large.picture.at(511, 383)]).toEqual([RED, RED]);
  });

  test('that is damaged is refused, and adds no layer', () => {
    const { text, cut, stack } = scenes.damaged;
    expect(text.refused).toMatch(/damaged/);
    expect(cut.refused).toMatch(/damaged/);
    expect(stack.layers).toHaveLength(1);
  });

  test('as a reference is fitted and locked at 50% under a new layer, in one undo step', () => {
    const { stack, own } = scenes.reference;
    expect(stack.selected).toBe(2);
    expect(stack.layers[1]).toMatchObject({ isReference: true, locked: true, opacity: 50 });
    expect(inkOf(own)).toBe(512 * 256);
    expect(scenes.undone.stack.layers).toHaveLength(2);
  });

  test('as a reference stays out of every export until it is toggled', async () => {
    const { 'left out': leftOut, ora, toggled } = scenes.reference;
    const files = unzipSync(ora);
    expect(strFromU8(files['stack.xml'])).not.toContain('Reference');
    const pngs = Object.keys(files).filter((name) => name.endsWith('.png'));
    for (const name of pngs) expect(inkOf(await readPixels(files[name]))).toBe(0);
    expect(inkOf(leftOut)).toBe(0);
    expect(toggled.at(256, 256)).toEqual([255, 0, 0, 128]);
  });

  test('as a reference can be picked from and lined up, but is never smudged', () => {
    const { picked, smudged, 'lined up': linedUp } = scenes.reference;
    expect(picked.hex).toBe('#ff0000');
    expect(inkOf(smudged)).toBe(0);
    expect([linedUp.at(256, 327)[3], linedUp.at(256, 328)[3]]).toEqual([0, 128]);
  });
});

describeWithSharedData('a photo', () => {
  const TURNED = [2, 3, 5, 6, 8];
  const sceneOf = (number) => [photo(sharedFile(`exif/Landscape_${number}.jpg`)), shot('picture')];
  const scenes = playBeforeAll(
    Object.fromEntries([1, ...TURNED].map((number) => [number, sceneOf(number)])),
  );

  test.each(TURNED)('with orientation %i comes in upright', (number) => {
    const [upright, { picture }] = [scenes[1].picture, scenes[number]];
    expect(inkOf(picture)).toBe(512 * 341);
    expect(differenceOf(upright, picture).total / inkOf(picture)).toBeLessThan(10);
  });
});

describeWithSharedData("another program's OpenRaster file", () => {
  const FILES = ['kimageformats-src', 'layeredimage', 'image-extras-layer'];
  const pathOf = (name) => sharedFile(`ora/${name}.ora`);
  const sceneOf = (name) => [
    [act('open', { file: pathOf(name) }), shot('picture'), listing('stack')],
    [act('export', { file: 'again.ora' }), keep('again', act('open', { file: 'again.ora' }))],
    [shot('pictureAgain'), listing('stackAgain')],
  ];
  const scenes = playBeforeAll(Object.fromEntries(FILES.map((name) => [name, sceneOf(name)])));

  test.each(FILES)('%s opens, and survives our own export', (name) => {
    const { picture, stack, again, pictureAgain, stackAgain } = scenes[name];
    expect(inkOf(picture)).toBeGreaterThan(0);
    expect(again.notices).toEqual([]);
    expect(stackAgain).toEqual(stack);
    expect(isSamePicture(pictureAgain, picture)).toBe(true);
  });

  test('looks as it did there', async () => {
    const merged = await readPixels(
      unzipSync(fs.readFileSync(pathOf(FILES[0])))['mergedimage.png'],
    );
    const { picture } = scenes[FILES[0]];
    const rows = Array.from({ length: merged.height }, (_, y) =>
      picture.data.subarray(y * picture.width * 4, (y * picture.width + merged.width) * 4),
    );
    expect(differenceOf(merged, { data: Buffer.concat(rows) }).largest).toBeLessThanOrEqual(2);
  });
});
