// Smudge and Blur.
const { circle, line, wave } = require('../../scripts/brushSheet/gestures');
const { alphaAt, colourErrorOf, differenceOf, inkOf, range } = require('../support/marks');
const {
  MIDDLE,
  band,
  brush,
  colour,
  draw,
  scenesBeforeAll,
  through,
} = require('../support/scenes');

const OCHRE = { hex: '#c87828', rgb: [200, 120, 40] };
const block = band(OCHRE.hex, 100, 260);
const scrub = (t) => [270 + 90 * Math.sin(t * 16 * Math.PI), 200 + 110 * t];
const isFalling = (values) => values.every((value, at) => at === 0 || value <= values[at - 1]);

describe.each([
  { size: 48, pointer: 'pen' },
  { size: 12, pointer: 'touch' },
  { size: 130, pointer: 'pen' },
])('Smudge of size $size by $pointer', ({ size, pointer }) => {
  const smudge = (path, settings) => [
    colour('#00ff00'),
    brush('Smudge', { size, ...settings }),
    draw(path, { pointer, ms: 900 }),
  ];
  const outwards = line([180, 256], [620, 256]);
  const pictures = scenesBeforeAll({
    block,
    dragged: [block, smudge(outwards)],
    weak: [block, smudge(outwards, { strength: 25 })],
    strong: [block, smudge(outwards, { strength: 90 })],
    inwards: [block, smudge(line([620, 256], [180, 256]))],
    scrubbed: [
      block,
      smudge(scrub),
      smudge(circle([260, 256], 30, 4)),
      range(0, 9).map((at) => smudge(wave([200, 250 + at], 300, 30))),
    ],
    thinLine: [band('#000000', 200, 202), smudge(line([100, 256], [600, 256]))],
    empty: smudge(outwards),
  });
  const trail = (name, from = 261) =>
    range(from, 600).map((x) => alphaAt(pictures[name], [x, 256]));
  const trailLength = (name) => trail(name).findLastIndex((alpha) => alpha >= 48);

  test('drags paint along the stroke, within the radius', () => {
    expect(trail('dragged')[Math.round(size / 4)]).toBeGreaterThan(80);
    expect(Math.max(...trail('inwards'))).toBe(0);
    expect(
      differenceOf(pictures.block, pictures.dragged, (x, y) => Math.abs(y - 256) > size / 2)
        .largest,
    ).toBe(0);
  });

  test('leaves a trail that fades, and lengthens with strength', () => {
    expect(isFalling(trail('dragged'))).toBe(true);
    expect(trail('dragged').at(-1)).toBeLessThan(10);
    expect(trailLength('dragged')).toBeGreaterThan(1.5 * trailLength('weak'));
    expect(trailLength('strong')).toBeGreaterThan(1.5 * trailLength('dragged'));
  });

  test('leaves no ribs behind a thin line', () => {
    expect(trail('thinLine', 203)[0]).toBeGreaterThan(0);
    expect(isFalling(trail('thinLine', 203))).toBe(true);
  });

  test('adds no colour, and pulls no white or black out of transparency', () => {
    expect(inkOf(pictures.empty)).toBe(0);
    expect(colourErrorOf(pictures.dragged, OCHRE.rgb, 48)).toBeLessThanOrEqual(4);
    expect(colourErrorOf(pictures.scrubbed, OCHRE.rgb, 48)).toBeLessThanOrEqual(7);
  });
});

describe.each([16, 60, 170])('Blur of size %d', (size) => {
  const blur = (path) => [colour('#00ff00'), brush('Blur', { size }), draw(path)];
  const downTheEdge = blur(line([260, 100], [260, 400]));
  const pictures = scenesBeforeAll({
    block,
    along: [block, downTheEdge],
    across: [block, blur(line([150, 256], [400, 256]))],
    often: [block, range(1, 6).map(() => downTheEdge)],
    veryOften: [block, range(1, 30).map(() => downTheEdge)],
  });
  const edge = (name) => range(230, 289).map((x) => alphaAt(pictures[name], [x, 256]));
  const softness = (name) => edge(name).filter((alpha) => alpha > 8 && alpha < 247).length;

  test.each(['along', 'across'])('softens in place when drawn %s an edge', (name) => {
    expect(softness(name)).toBeGreaterThanOrEqual(4);
    expect(isFalling(edge(name))).toBe(true);
    edge(name).forEach((alpha, at, alphas) =>
      expect(Math.abs(alpha + alphas.at(-1 - at) - 255)).toBeLessThanOrEqual(4),
    );
  });

  test('softens further with each stroke, within the radius', () => {
    expect(softness('often')).toBeGreaterThan(1.5 * softness('along'));
    expect(
      differenceOf(pictures.block, pictures.often, (x) => Math.abs(x - 260) > size / 2).largest,
    ).toBe(0);
  });

  test('leaves no halo beside transparency', () => {
    for (const name of ['along', 'often', 'veryOften']) {
      expect(colourErrorOf(pictures[name], OCHRE.rgb, 48)).toBeLessThanOrEqual(7);
    }
  });
});

describe.each(['Smudge', 'Blur'])('%s on flat colour', (preset) => {
  const everywhere = [
    brush(preset),
    draw(circle(MIDDLE, 300)),
    draw(through(0, 900)),
    draw(line([0, 0], [0, 512])),
    draw(scrub),
  ];
  const pictures = scenesBeforeAll(
    {
      opaque: band(OCHRE.hex, -60, 700),
      opaqueAfter: [band(OCHRE.hex, -60, 700), everywhere],
      thin: band(OCHRE.hex, -60, 700, 30),
      thinAfter: [band(OCHRE.hex, -60, 700, 30), everywhere],
    },
    { width: 613, height: 515 },
  );

  test.each(['opaque', 'thin'])(
    'changes nothing in %s paint, even at the edge of the canvas',
    (name) => {
      expect(differenceOf(pictures[name], pictures[`${name}After`]).largest).toBe(0);
    },
  );
});
