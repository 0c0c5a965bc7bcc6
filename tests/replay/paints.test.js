// Paintbrush, Oil paint, Watercolour, Airbrush and Spray.
const { circle, line, wave } = require('../../scripts/brushSheet/gestures');
const {
  alphaAt,
  alphasAlong,
  colourErrorOf,
  deviation,
  inkOf,
  mean,
  onWhite,
  peakAlphaOf,
  profileOf,
  range,
  widthOf,
} = require('../support/marks');
const {
  MIDDLE,
  band,
  brush,
  colour,
  draw,
  pointAt,
  scenesBeforeAll,
  stroke,
  through,
} = require('../support/scenes');

const sized = (preset, size) => brush(preset, size && { size });
const held = (ms) =>
  stroke([
    [...MIDDLE, 1, 0],
    [...MIDDLE, 1, ms],
  ]);

describe.each([
  { size: 44, degrees: 0, pointer: 'pen' },
  { size: 24, degrees: 32, pointer: 'touch' },
  { size: 90, degrees: 172, pointer: 'pen' },
])('Paintbrush of size $size at $degrees° by $pointer', ({ size, degrees, pointer }) => {
  const paintbrush = sized('Paintbrush', size);
  const pictures = scenesBeforeAll({
    arc: [paintbrush, draw(circle(MIDDLE, 180, 0.75), { ms: 1500, pressure: 0.9, pointer })],
    light: [paintbrush, draw(through(degrees, 600), { pressure: 0.2 })],
    heavy: [paintbrush, draw(through(degrees, 600), { pressure: 0.9 })],
    long: [
      paintbrush,
      draw(line(pointAt(degrees, -400), pointAt(degrees, 560)), { ms: 1500, pointer }),
    ],
  });

  test('leaves streaks that follow the curve', () => {
    const rings = range(-size / 3, size / 3).map((aside) =>
      range(100, 125, 0.5).map((angle) => alphaAt(pictures.arc, pointAt(angle, 180 + aside))),
    );
    const across = deviation(rings.map(mean));
    expect(across).toBeGreaterThan(15);
    expect(across).toBeGreaterThan(1.25 * mean(rings.map(deviation)));
  });

  test('grows at least 3× wider with pressure', () => {
    const width = (name) => widthOf(profileOf(pictures[name], degrees, [-60, 0]), 0.2);
    expect(width('heavy') / width('light')).toBeGreaterThanOrEqual(3);
  });

  test('runs drier along a long stroke', () => {
    const paint = (stretch) =>
      mean(profileOf(pictures.long, degrees, stretch, Math.round(size / 3)));
    expect(paint([200, 300])).toBeLessThan(0.88 * paint([-280, -180]));
  });
});

describe.each([16, undefined, 110])('Oil paint of size %s', (size) => {
  const oil = (path, options) => [sized('Oil paint', size), colour('#f0d020'), draw(path, options)];
  const pictures = scenesBeforeAll({
    mixed: [band('#1030d0', 160, 320), oil(through(0, 560))],
    clear: [
      oil(wave([60, 256], 520, 120, 2)),
      oil(through(40), { pointer: 'touch' }),
      oil(through(100), { pressure: 0.3 }),
    ],
  });
  const blueAt = (x) => mean(range(-5, 5).map((aside) => pictures.mixed.at(x, 256 + aside)[2]));

  test('picks up the colour under it, carries it on and loses it again', () => {
    expect(blueAt(100)).toBeCloseTo(0x20, -0.5);
    expect(blueAt(310)).toBeGreaterThan(0x20 + 40);
    expect(blueAt(310)).toBeLessThan(0xd0 - 40);
    expect(blueAt(335)).toBeGreaterThan(0x20 + 25);
    expect(blueAt(560)).toBeLessThan(blueAt(335) - 20);
  });

  test('picks up no black or white from a clear layer', () => {
    expect(colourErrorOf(pictures.clear, [0xf0, 0xd0, 0x20], 64)).toBeLessThanOrEqual(2);
  });
});

describe.each([
  { size: 64, degrees: 0, pointer: 'pen' },
  { size: 24, degrees: 65, pointer: 'touch' },
  { size: 120, degrees: 190, pointer: 'pen' },
])('Watercolour of size $size at $degrees° by $pointer', ({ size, degrees, pointer }) => {
  const wash = (angle) => [
    sized('Watercolour', size),
    colour('#3070c0'),
    draw(through(angle, 380), { pointer }),
  ];
  const corners = [
    [-190, 0],
    [240, 0],
    [240, -200],
    [0, -200],
    [0, 190],
  ];
  const looped = corners.map(([along, aside], at) => [
    ...pointAt(degrees, along, aside),
    1,
    at * 500,
  ]);
  const pictures = scenesBeforeAll({
    one: wash(degrees),
    two: [wash(degrees), wash(degrees + 90)],
    looped: [sized('Watercolour', size), stroke(looped, pointer)],
  });
  const centre = () => alphasAlong(pictures.one, degrees, 0, [-150, 150]);

  test('is a transparent, mottled wash', () => {
    expect(Math.min(...centre())).toBeGreaterThan(40);
    expect(Math.max(...centre())).toBeLessThan(150);
    expect(deviation(centre())).toBeGreaterThan(5);
  });

  test('has a rim at least 15% denser than its centre all the way round', () => {
    const outwards = (angle, from) =>
      Math.max(
        ...range(0, size).map((away) => alphaAt(pictures.one, pointAt(angle, away, 0, from))),
      );
    const sides = range(-180, 180, 6).flatMap((along) =>
      [90, -90].map((turn) => outwards(degrees + turn, pointAt(degrees, along))),
    );
    const ends = range(-80, 80, 20).flatMap((turn) =>
      [0, 180].map((end) => outwards(degrees + end + turn, pointAt(degrees + end, 180))),
    );
    expect(Math.min(...sides, ...ends)).toBeGreaterThanOrEqual(1.15 * Math.max(...centre()));
  });

  test('has no rim where it crosses itself', () => {
    const acrossTheOther = [0, 90].flatMap((turn) =>
      alphasAlong(pictures.looped, degrees + turn, 0, [-100, 100]),
    );
    expect(Math.max(...acrossTheOther)).toBeLessThan(135);
  });

  test('darkens another wash', () => {
    expect(mean(onWhite(pictures.two, MIDDLE))).toBeLessThan(
      mean(onWhite(pictures.one, MIDDLE)) - 15,
    );
  });
});

describe.each([40, 100, 200])('Airbrush of size %d', (size) => {
  const airbrush = sized('Airbrush', size);
  const pictures = scenesBeforeAll({
    line: [airbrush, draw(through(0, 800), { ms: 700 })],
    brief: [airbrush, held(100)],
    second: [airbrush, held(600)],
    long: [airbrush, held(2000)],
  });

  test('has no edge', () => {
    const profile = profileOf(pictures.line, 0);
    const steepest = Math.max(
      ...profile.slice(1).map((alpha, at) => Math.abs(alpha - profile[at])),
    );
    expect(Math.max(...profile)).toBeGreaterThan(60);
    expect(steepest).toBeLessThan((4.5 * Math.max(...profile)) / size + 1);
  });

  test('has no rings, along a stroke or round a spot', () => {
    for (const aside of [0, size / 5, size / 3]) {
      const alphas = alphasAlong(pictures.line, 0, aside);
      expect(Math.max(...alphas) - Math.min(...alphas)).toBeLessThanOrEqual(2);
    }
    const outwards = alphasAlong(pictures.long, 0, 0, [0, size / 2]);
    expect(outwards).toEqual([...outwards].sort((a, b) => b - a));
  });

  test('keeps building while held still', () => {
    expect(peakAlphaOf(pictures.second)).toBeGreaterThan(1.5 * peakAlphaOf(pictures.brief));
    expect(inkOf(pictures.long)).toBeGreaterThan(1.4 * inkOf(pictures.second));
  });
});

describe.each([30, 80, 180])('Spray of size %d', (size) => {
  const pictures = scenesBeforeAll({
    line: [sized('Spray', size), draw(through(0), { pointer: 'touch' })],
    brief: [sized('Spray', size), held(50)],
    long: [sized('Spray', size), held(1000)],
  });

  test('leaves scattered specks within its radius', () => {
    const alphas = range(-size / 3, size / 3, 3).flatMap((aside) =>
      alphasAlong(pictures.line, 0, aside, [-150, 150]),
    );
    const specks = alphas.filter((alpha, at) => alpha > 128 && alphas[at - 1] <= 128).length;
    expect(specks).toBeGreaterThan(alphas.length / 25);
    expect(alphas.filter((alpha) => alpha < 32).length).toBeGreaterThan(alphas.length / 3);
    expect(inkOf(pictures.line, (x, y) => Math.abs(y - MIDDLE[1]) > size / 2 + 1)).toBe(0);
  });

  test('gathers more while held still', () => {
    expect(inkOf(pictures.long)).toBeGreaterThan(3 * inkOf(pictures.brief));
  });
});
