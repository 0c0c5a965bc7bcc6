// Clipping, merging, and what the Layers Panel refuses.
const {
  act,
  gapBetween,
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
const { differenceOf, range } = require('../support/marks');
const { stroke } = require('../support/scenes');

const [RED, GREEN, BLUE] = [
  [255, 0, 0, 255],
  [0, 255, 0, 255],
  [0, 0, 255, 255],
];
const NOTHING = [0, 0, 0, 0];

const middleOf = (picture) => picture.at(256, 256);
const namesOf = ({ layers }) => layers.map(({ name }) => name);
const clip = (rgba, side, fields) => [square(rgba, side), set({ clipped: true, ...fields })];
const dot = stroke([[256, 256, 1, 0]]);
const merge = act('mergeDown');

describe('a clipped layer', () => {
  const scenes = playBeforeAll({
    halfAlpha: [square([255, 0, 0, 128]), clip(BLUE, 100), shot('picture'), shot('own', 2)],
    several: [
      [square(RED), clip(BLUE, 100), clip(GREEN, 10), shot('picture')],
      [select(1), set({ opacity: 50 }), shot('faded'), set({ visible: false }), shot('hidden')],
    ],
    baseMode: [
      [square([200, 100, 50, 255], 100), square(RED), set({ blendMode: 'multiply' })],
      [clip([0, 255, 255, 255], 100), shot('picture')],
    ],
    ownMode: [
      [square([200, 100, 50, 128]), clip([255, 0, 255, 255], 100, { blendMode: 'multiply' })],
      shot('picture'),
    ],
    added: [square(RED), clip(BLUE, 100), select(1), act('addLayer'), shot('picture')],
  });

  test("takes its base's alpha, shows nowhere else, and keeps its own pixels", () => {
    const { picture, own } = scenes.halfAlpha;
    expect(middleOf(picture)).toEqual([0, 0, 255, 128]);
    expect(picture.at(235, 256)).toEqual(NOTHING);
    expect(own.at(235, 256)).toEqual(BLUE);
  });

  test('shares its base with others, and takes its opacity and visibility', () => {
    const { picture, faded, hidden } = scenes.several;
    expect([256, 240, 230].map((x) => picture.at(x, 256))).toEqual([GREEN, BLUE, NOTHING]);
    expect(middleOf(faded)).toEqual([0, 255, 0, 128]);
    expect(hidden.data.some(Boolean)).toBe(false);
  });

  test("goes onto what is below in its base's mode", () => {
    expect(middleOf(scenes.baseMode.picture)).toEqual([0, 100, 50, 255]);
  });

  test("blends with its base's colour in its own mode", () => {
    expect(gapBetween(middleOf(scenes.ownMode.picture), [200, 0, 50, 128])).toBeLessThanOrEqual(1);
  });

  test('keeps its base when a layer is added between them', () => {
    expect(middleOf(scenes.added.picture)).toEqual(BLUE);
  });
});

describe('merge down', () => {
  const half = set({ opacity: 50 });
  const compared = (...steps) => [steps, shot('before'), merge, shot('after'), listing('stack')];
  const refusing = (fields) => [
    [square(RED), square(BLUE), set(fields), keep('upper', merge)],
    [act('addLayer'), keep('lower', merge), listing('stack')],
  ];
  const pick = act('pick', { x: 256, y: 256 });
  const scenes = playBeforeAll({
    halves: [
      compared(
        square(RED),
        set({ name: 'Red', opacity: 50 }),
        square(BLUE),
        half,
        keep('pick', pick),
      ),
      [act('undo'), listing('undone')],
    ],
    clipOntoBase: compared(square([255, 0, 0, 200]), half, clip(BLUE, 100), half),
    clipOntoClip: compared(square([255, 0, 0, 200]), clip(GREEN, 20), half, clip(BLUE, 100), half),
    pastTheEdge: [
      [square(RED), square(BLUE), transform({ dx: -600 }), merge],
      [transform({ dx: 600 }), shot('picture')],
    ],
    bottom: [keep('merge', merge)],
    hidden: refusing({ visible: false }),
    locked: refusing({ locked: true }),
    reference: refusing({ isReference: true }),
  });

  test('of two half-opaque layers gives one at 100%, in one undo step', () => {
    const { after, stack, undone } = scenes.halves;
    expect(middleOf(after)).toEqual([85, 0, 170, 191]);
    expect(stack).toMatchObject({ selected: 1, layers: [{}, { name: 'Red', opacity: 100 }] });
    expect(undone.layers.map(({ opacity }) => opacity)).toEqual([100, 50, 50]);
  });

  test('is within a level of what the eye dropper and an export show beforehand', () => {
    const { pick: picked, before, after } = scenes.halves;
    const seen = [...Buffer.from(picked.hex.slice(1), 'hex')];
    expect(seen).toEqual(middleOf(before).slice(0, 3));
    expect(gapBetween(middleOf(after), seen)).toBeLessThanOrEqual(1);
  });

  test.each(['halves', 'clipOntoBase', 'clipOntoClip'])('keeps the picture: %s', (name) => {
    expect(differenceOf(scenes[name].before, scenes[name].after).largest).toBeLessThanOrEqual(1.5);
  });

  test('keeps paint that lies past the edge', () => {
    expect(middleOf(scenes.pastTheEdge.picture)).toEqual(BLUE);
  });

  test.each(['hidden', 'locked', 'reference'])('refuses a %s layer, above or below', (reason) => {
    const { upper, lower, stack } = scenes[reason];
    expect(upper.refused).toContain(reason);
    expect(lower.refused).toContain(reason);
    expect(stack.layers).toHaveLength(4);
  });

  test('refuses the bottom layer', () => {
    expect(scenes.bottom.merge.refused).toMatch(/no layer below/);
  });
});

describe('the stack', () => {
  const file = pngOf(8, 8, () => RED);
  const guarded = (fields) => [
    [square(RED), shot('before', 1), set(fields), keep('stroke', dot)],
    [keep('transform', transform({ dx: 5 })), keep('clear', act('clearLayer')), shot('after', 1)],
  ];
  const scenes = playBeforeAll({
    full: [
      [range(2, 19).map(() => act('addLayer')), keep('pair', photo(file, { reference: true }))],
      [act('addLayer'), keep('add', act('addLayer')), keep('duplicate', act('duplicateLayer'))],
      [keep('photo', photo(file)), keep('reference', photo(file, { reference: true }))],
      listing('stack'),
    ],
    last: [keep('delete', act('deleteLayer'))],
    locked: guarded({ locked: true }),
    hidden: guarded({ visible: false }),
    arranged: [
      [square(RED), act('duplicateLayer'), transform({ dx: 100 }), shot('original', 1)],
      [act('moveLayer', { index: 0 }), listing('moved'), act('deleteLayer'), listing('deleted')],
      [keep('place', act('moveLayer', { index: 2 })), keep('layer', select(2))],
    ],
  });

  test('refuses a 21st layer by every route', () => {
    const { stack, ...routes } = scenes.full;
    for (const { refused } of Object.values(routes)) expect(refused).toMatch(/at most 20 layers/);
    expect(new Set(namesOf(stack)).size).toBe(20);
  });

  test('keeps its last layer', () => {
    expect(scenes.last.delete.refused).toMatch(/last layer/);
  });

  test.each(['locked', 'hidden'])('leaves the pixels of a %s layer alone, and says why', (why) => {
    const { before, after, ...attempts } = scenes[why];
    for (const { refused } of Object.values(attempts)) expect(refused).toContain(why);
    expect(isSamePicture(before, after)).toBe(true);
  });

  test('duplicates, moves and deletes a layer without touching the others', () => {
    const { original, moved, deleted, place, layer } = scenes.arranged;
    expect(middleOf(original)).toEqual(RED);
    expect(namesOf(moved)).toEqual(['Photo copy', 'Layer 1', 'Photo']);
    expect(moved.selected).toBe(0);
    expect(namesOf(deleted)).toEqual(['Layer 1', 'Photo']);
    expect(place.refused).toMatch(/no such place/);
    expect(layer.refused).toMatch(/no such layer/);
  });
});
