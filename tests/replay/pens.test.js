// Ink pen, Calligraphy, Felt-tip and Highlighter.
const { circle } = require('../../scripts/brushSheet/gestures');
const {
  alphaAt,
  alphasAlong,
  differenceOf,
  mean,
  onWhite,
  peakAlphaOf,
  profileOf,
  range,
  sum,
} = require('../support/marks');
const {
  MIDDLE,
  band,
  brush,
  colour,
  draw,
  pointAt,
  scenesBeforeAll,
  through,
} = require('../support/scenes');

/** The width of a solid line, from the paint across it. */
const weightOf = (picture, degrees, stretch = [-30, 30]) =>
  sum(profileOf(picture, degrees, stretch)) / peakAlphaOf(picture);

describe.each([
  { size: 14, degrees: 0 },
  { size: 8, degrees: 110 },
  { size: 36, degrees: 215 },
])('Ink pen of size $size at $degrees°', ({ size, degrees }) => {
  const ink = (options) => [brush('Ink pen', { size }), draw(through(degrees), options)];
  const pictures = scenesBeforeAll({
    light: ink({ pressure: 0.2 }),
    pen: ink({ pressure: 0.9 }),
    finger: ink({ pointer: 'touch', ms: 900 }),
    flick: ink({ pointer: 'touch', ms: 100 }),
  });
  const width = (name, stretch = [-30, 30]) =>
    sum(profileOf(pictures[name], degrees, stretch)) / 255;

  test.each(['pen', 'finger'])('has a solid, crisp core and tapered ends by %s', (name) => {
    expect(new Set(alphasAlong(pictures[name], degrees, 0))).toEqual(new Set([255]));
    expect(
      profileOf(pictures[name], degrees, [-30, 30]).filter((alpha) => alpha > 12 && alpha < 243)
        .length,
    ).toBeLessThanOrEqual(4);
    expect(width(name, [-219, -214])).toBeLessThan(0.3 * width(name));
    expect(width(name, [214, 219])).toBeLessThan(0.3 * width(name));
  });

  test('has a width range of 5:1, by pressure and by the speed of a finger', () => {
    expect(width('pen') / width('light')).toBeGreaterThanOrEqual(5);
    expect(width('finger') / width('flick')).toBeGreaterThanOrEqual(5);
  });
});

describe.each([
  { preset: 'Calligraphy', nibDegrees: -45, ratio: 5, size: 30 },
  { preset: 'Calligraphy', nibDegrees: -45, ratio: 5, size: 12 },
  { preset: 'Highlighter', nibDegrees: -75, ratio: 3, size: 40 },
])('$preset of size $size', ({ preset, nibDegrees, ratio, size }) => {
  const nib = (path, options) => [brush(preset, { size }), draw(path, options)];
  const pictures = scenesBeforeAll({
    thin: nib(through(nibDegrees)),
    thick: nib(through(nibDegrees + 90)),
    ring: nib(circle(MIDDLE, 200), { ms: 300, rate: 60, pointer: 'touch' }),
  });

  test('is thick one way and thin the other', () => {
    expect(weightOf(pictures.thick, nibDegrees + 90)).toBeCloseTo(size, 0);
    expect(size / weightOf(pictures.thin, nibDegrees)).toBeGreaterThanOrEqual(ratio);
  });

  test('leaves no gaps, however fast it goes', () => {
    const solid = peakAlphaOf(pictures.thick);
    for (const aside of [-size / 3, 0, size / 3]) {
      expect(new Set(alphasAlong(pictures.thick, nibDegrees + 90, aside))).toEqual(
        new Set([solid]),
      );
    }
    for (const degrees of range(0, 359)) {
      const across = range(195, 205, 0.5).map((radius) =>
        alphaAt(pictures.ring, pointAt(degrees, radius)),
      );
      expect(Math.max(...across)).toBeGreaterThan(0.55 * solid);
    }
  });
});

describe.each(['Felt-tip', 'Highlighter'])('%s', (preset) => {
  const felt = (hex, path, options) => [brush(preset), colour(hex), draw(path, options)];
  const figureOfEight = (t) => [
    320 + 200 * Math.cos(2 * Math.PI * t),
    256 + 120 * Math.sin(4 * Math.PI * t),
  ];
  const pictures = scenesBeforeAll({
    light: felt('#d04060', through(0), { pressure: 0.1 }),
    heavy: felt('#d04060', through(0), { ms: 150 }),
    crossed: felt('#d04060', figureOfEight),
    twice: [felt('#d04060', through(0)), felt('#d04060', through(30))],
    green: [felt('#00ffff', through(0)), felt('#ffff00', through(30))],
    overBlack: [band('#000000', 316, 324), felt('#ffff00', through(0))],
  });

  test('is flat dye of even width whatever the pressure, even where it crosses itself', () => {
    expect(differenceOf(pictures.light, pictures.heavy).largest).toBeLessThanOrEqual(8);
    expect(pictures.crossed.at(...MIDDLE)).toEqual(pictures.light.at(...MIDDLE));
    expect(peakAlphaOf(pictures.crossed)).toBe(alphaAt(pictures.light, MIDDLE));
  });

  test('darkens with a second stroke', () => {
    expect(mean(onWhite(pictures.twice, MIDDLE))).toBeLessThan(
      mean(onWhite(pictures.light, MIDDLE)) - 25,
    );
  });

  test('gives green from yellow over cyan, and leaves black lines black', () => {
    const [red, green, blue] = onWhite(pictures.green, MIDDLE);
    expect(green - Math.max(red, blue)).toBeGreaterThan(100);
    expect(pictures.overBlack.at(...MIDDLE)).toEqual([0, 0, 0, 255]);
  });

  test(preset === 'Highlighter' ? 'is pale' : 'is strong', () => {
    expect(peakAlphaOf(pictures.light) < 128).toBe(preset === 'Highlighter');
  });
});
