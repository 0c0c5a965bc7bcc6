// The plain Round brush and the erasers: exact lines, curves, smoothing and alpha.
const { circle, gesture, line } = require('../../scripts/brushSheet/gestures');
const {
  alphaAt,
  alphasAlong,
  colourErrorOf,
  deviation,
  differenceOf,
  eachPixel,
  inkOf,
  peakAlphaOf,
  profileOf,
  range,
  sum,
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

const round = (settings) => brush('Round brush', settings);
const named = (values, stepsFor) =>
  Object.fromEntries(values.map((value) => [value, stepsFor(value)]));
const crossing = stroke([
  [120, 256, 1, 0],
  [520, 256, 1, 300],
  [320, 60, 1, 600],
  [320, 450, 1, 900],
]);
const RIGHT_ANGLED_CROSSING = [
  [120, 256],
  [520, 256],
  [520, 60],
  [320, 60],
  [320, 450],
];

describe('the path', () => {
  const ramp = (t) => 0.3 + 0.7 * t;
  const shaky = (t) => [60 + 520 * t, 256 + 4 * Math.sin(t * 520 * 0.35) * Math.sin(Math.PI * t)];
  const pictures = scenesBeforeAll({
    two: [round(), draw(through(23), { ms: 400, rate: 2.5, pressure: ramp })],
    many: [round(), draw(through(23), { ms: 400, rate: 500, pressure: ramp })],
    twelve: [round({ size: 4 }), draw(circle(MIDDLE, 200, 11 / 12), { ms: 176, rate: 62.5 })],
    raw: [round({ size: 4, smoothing: 0 }), draw(shaky, { ms: 1500 })],
    steadied: [round({ size: 4, smoothing: 100 }), draw(shaky, { ms: 1500 })],
    corner: [
      round({ size: 4, smoothing: 0 }),
      stroke([
        [100, 100, 1, 0],
        [400, 100, 1, 200],
        [400, 400, 1, 400],
      ]),
    ],
  });

  test('a line is the same from 2 samples and from 200', () => {
    expect(inkOf(pictures.two)).toBeGreaterThan(5000);
    expect(differenceOf(pictures.two, pictures.many).largest).toBeLessThanOrEqual(8);
  });

  test('twelve points on a circle give a curve within 1.5 px of it', () => {
    for (const degrees of range(5, 325, 5)) {
      const radii = range(190, 210, 0.25);
      const alphas = radii.map((radius) => alphaAt(pictures.twelve, pointAt(degrees, radius)));
      const middle = sum(radii.map((radius, index) => radius * alphas[index])) / sum(alphas);
      expect(Math.abs(middle - 200)).toBeLessThan(1.5);
    }
  });

  test('full smoothing steadies a shaky line, which still reaches both ends', () => {
    expect(widthOf(profileOf(pictures.raw, 0), 0.1)).toBeGreaterThan(9);
    expect(widthOf(profileOf(pictures.steadied, 0), 0.1)).toBeLessThanOrEqual(5);
    expect([shaky(0), shaky(1)].map((end) => alphaAt(pictures.steadied, end))).toEqual([255, 255]);
  });

  test('a right angle stays a corner', () => {
    const isOffTheSides = (x, y) => Math.abs(y - 100) > 3 && Math.abs(x - 400) > 3;
    expect(alphaAt(pictures.corner, [400, 100])).toBe(255);
    expect(inkOf(pictures.corner, isOffTheSides)).toBe(0);
  });
});

describe('the Round brush', () => {
  const pressures = [0, 0.25, 0.6, 1];
  const fan = (size) => [
    round({ size }),
    range(0, 165, 15).map((degrees) =>
      draw(line(pointAt(degrees, 60, 0.3), pointAt(degrees, 240, 0.3))),
    ),
  ];
  const pictures = scenesBeforeAll({
    ...named(pressures, (pressure) => [round({ size: 80 }), draw(through(0), { pressure })]),
    finger: [round({ size: 80 }), draw(through(0), { pressure: 0.2, pointer: 'touch', ms: 100 })],
    fan1: fan(1),
    fan2: fan(2),
    tap: [round({ size: 30 }), stroke([[...MIDDLE, 1, 0]])],
    pressed: [
      round({ size: 30 }),
      stroke([0.1, 0.6, 1, 0.3, 0].map((force, at) => [...MIDDLE, force, at * 8])),
    ],
    soft: [round({ size: 80, hardness: 0 }), stroke([[...MIDDLE, 1, 0]])],
    dotted: [round({ size: 20, spacing: 100 }), draw(through(0, 400))],
    half: [round({ opacity: 50 }), crossing],
    twice: [round({ opacity: 50 }), crossing, crossing],
  });

  test.each(pressures)('is size × pressure wide at %d, with a floor of 10%', (pressure) => {
    expect(sum(profileOf(pictures[pressure], 0)) / 255).toBeCloseTo(
      80 * Math.max(0.1, pressure),
      1,
    );
  });

  test('takes a finger as full pressure at any speed', () => {
    expect(differenceOf(pictures.finger, pictures[1]).largest).toBeLessThanOrEqual(1);
  });

  test.each([1, 2])('draws %d px lines of even weight at every angle', (size) => {
    for (const degrees of range(0, 165, 15)) {
      const [towardsX, towardsY] = pointAt(degrees, 1, 0, [0, 0]);
      const isOnStretch = (x, y) => {
        const along = (x - MIDDLE[0]) * towardsX + (y - MIDDLE[1]) * towardsY;
        const aside = (y - MIDDLE[1]) * towardsX - (x - MIDDLE[0]) * towardsY;
        return along > 80 && along < 220 && Math.abs(aside) < 5;
      };
      expect(Math.abs(inkOf(pictures[`fan${size}`], isOnStretch) / (140 * size) - 1)).toBeLessThan(
        0.02,
      );
    }
  });

  test('makes a round dot for a tap, as large as the hardest press', () => {
    expect(inkOf(pictures.tap) / (Math.PI * 15 ** 2)).toBeCloseTo(1, 2);
    expect(differenceOf(pictures.tap, pictures.pressed).largest).toBe(0);
  });

  test('fades from the centre when soft', () => {
    const alphas = alphasAlong(pictures.soft, 0, 0, [0, 41]);
    expect(alphas).toEqual([...alphas].sort((a, b) => b - a));
    expect([alphas[0] > 250, alphas[20] > 50 && alphas[20] < 160, alphas[41]]).toEqual([
      true,
      true,
      0,
    ]);
  });

  test('shows separate dabs at wide spacing', () => {
    const edge = (along) => alphaAt(pictures.dotted, pointAt(0, along, 7));
    expect(range(-200, 180, 20).map(edge)).toEqual(Array(20).fill(255));
    expect(range(-190, 190, 20).map(edge)).toEqual(Array(20).fill(0));
  });

  test('has alpha 128 at 50% even where it crosses itself, and 191 after a second stroke', () => {
    expect([alphaAt(pictures.half, [200, 256]), peakAlphaOf(pictures.half)]).toEqual([128, 128]);
    expect([alphaAt(pictures.twice, [200, 256]), peakAlphaOf(pictures.twice)]).toEqual([191, 191]);
  });
});

describe.each(['Eraser', 'Soft eraser'])('%s', (preset) => {
  const ground = band('#c87828', 0, 640);
  const loop = stroke(RIGHT_ANGLED_CROSSING.map((point, at) => [...point, 1, at * 250]));
  const pictures = scenesBeforeAll({
    full: [ground, brush(preset), loop],
    quick: [ground, brush(preset, { size: 12 }), stroke(gesture(through(0), { ms: 120 }), 'touch')],
    half: [ground, brush(preset, { opacity: 50 }), loop],
    nothing: [colour('#ffffff'), brush(preset), loop],
  });

  test('reaches alpha 0 at 100%', () => {
    expect(
      Math.max(...alphasAlong(pictures.full, 0, 0), ...alphasAlong(pictures.quick, 0, 0)),
    ).toBe(0);
  });

  test('leaves 128 at 50%, even across itself', () => {
    expect(new Set(alphasAlong(pictures.half, 0, 0))).toEqual(new Set([128]));
    let least = 255;
    eachPixel(pictures.half, (x, y, at) => (least = Math.min(least, pictures.half.data[at + 3])));
    expect(least).toBe(128);
  });

  test('leaves the remaining colour as it was, and adds nothing', () => {
    expect(colourErrorOf(pictures.half, [200, 120, 40], 1)).toBeLessThanOrEqual(1);
    expect(colourErrorOf(pictures.full, [200, 120, 40], 64)).toBeLessThanOrEqual(2);
    expect(inkOf(pictures.nothing)).toBe(0);
  });

  test(preset === 'Eraser' ? 'has a crisp edge' : 'has a wide, even edge', () => {
    const partial = profileOf(pictures.full, 0, [-150, -100], 60).filter(
      (alpha) => alpha > 5 && alpha < 250,
    );
    expect(partial.length > 16).toBe(preset === 'Soft eraser');
    expect(deviation(alphasAlong(pictures.full, 0, 28, [-150, -60]))).toBeLessThan(2);
  });
});
