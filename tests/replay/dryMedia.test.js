// Pencil and Charcoal.
const { line } = require('../../scripts/brushSheet/gestures');
const {
  alphasAlong,
  deviation,
  inkOf,
  mean,
  profileOf,
  range,
  sum,
  widthOf,
} = require('../support/marks');
const { brush, draw, pointAt, scenesBeforeAll, through } = require('../support/scenes');

/** The alphas of the middle of a stroke, up to `half` pixels each side of its line. */
const coreOf = (picture, degrees, half) =>
  range(-half, half).flatMap((aside) => alphasAlong(picture, degrees, aside, [-150, 150]));

function correlation(first, second) {
  const [firstMean, secondMean] = [mean(first), mean(second)];
  const products = first.map((value, at) => (value - firstMean) * (second[at] - secondMean));
  return mean(products) / (deviation(first) * deviation(second));
}

const shareOf = (values, isCounted) => values.filter(isCounted).length / values.length;

describe.each([
  { size: undefined, degrees: 0, ms: 600 },
  { size: 3, degrees: 90, ms: 2000 },
  { size: 12, degrees: 37, ms: 200 },
  { size: 40, degrees: 200, ms: 500 },
])('Pencil of size $size at $degrees°', ({ size, degrees, ms }) => {
  const pencil = (options) => [
    brush('Pencil', size && { size }),
    draw(through(degrees), { ms, ...options }),
  ];
  const pictures = scenesBeforeAll({
    light: pencil({ pressure: 0.2 }),
    heavy: pencil({ pressure: 0.9 }),
    once: pencil({ pressure: 0.5 }),
    thrice: range(1, 3).map(() => pencil({ pressure: 0.5 })),
    tilted: pencil({ pressure: 0.5, tilt: 60 }),
  });
  const profile = (name) => profileOf(pictures[name], degrees, [-150, 150]);
  const darkness = (name) => Math.max(...profile(name));

  test('darkens at least 2.5× and widens at most 1.5× from pressure 0.2 to 0.9', () => {
    expect(darkness('light')).toBeGreaterThan(12);
    expect(darkness('heavy') / darkness('light')).toBeGreaterThanOrEqual(2.5);
    const width = (name) => sum(profile(name)) / darkness(name);
    expect(width('heavy') / width('light')).toBeLessThanOrEqual(1.5);
  });

  test('builds up with more passes', () => {
    expect(darkness('thrice')).toBeGreaterThan(1.4 * darkness('once'));
  });

  test('shades at least 2× wider, and paler, when tilted to 60°', () => {
    expect(widthOf(profile('tilted')) / widthOf(profile('once'))).toBeGreaterThanOrEqual(2);
    expect(darkness('tilted')).toBeLessThan(0.85 * darkness('once'));
  });
});

describe('the paper', () => {
  const wide = (preset, path, options) => [
    brush(preset, { size: 40 }),
    draw(path, { pressure: 0.5, ...options }),
  ];
  const thereAndBack = (t) => through(0)(1 - Math.abs(1 - 2 * t));
  const pictures = scenesBeforeAll({
    pencil: wide('Pencil', through(0)),
    pencilBack: wide('Pencil', line(pointAt(0, 263, 2), pointAt(0, -201, -3)), { ms: 300 }),
    scrubbed: wide('Pencil', thereAndBack),
    charcoal: wide('Charcoal', through(0)),
    slowFinger: wide('Pencil', through(0), { pointer: 'touch', ms: 2000 }),
    quickFinger: wide('Pencil', through(0), { pointer: 'touch', ms: 150 }),
  });
  const core = (name) => coreOf(pictures[name], 0, 6);

  test('has a grain that is fixed to the canvas', () => {
    expect(deviation(core('pencil'))).toBeGreaterThan(25);
    expect(correlation(core('pencil'), core('pencilBack'))).toBeGreaterThan(0.95);
  });

  test('takes more from a pencil that goes back over its line without lifting', () => {
    expect(inkOf(pictures.scrubbed)).toBeGreaterThan(1.3 * inkOf(pictures.pencil));
  });

  test('is coarser under charcoal', () => {
    const likenessOfNeighbours = (alphas) => correlation(alphas.slice(1), alphas.slice(0, -1));
    expect(likenessOfNeighbours(core('charcoal'))).toBeGreaterThan(
      likenessOfNeighbours(core('pencil')) + 0.15,
    );
  });

  test('shows under a finger, and more so under a quick one', () => {
    expect(deviation(core('slowFinger'))).toBeGreaterThan(12);
    expect(mean(core('quickFinger'))).toBeLessThan(0.8 * mean(core('slowFinger')));
  });
});

describe.each([
  { size: 30, degrees: 0 },
  { size: 14, degrees: 120 },
  { size: 90, degrees: 25 },
])('Charcoal of size $size at $degrees°', ({ size, degrees }) => {
  const charcoal = (pressure) => [
    brush('Charcoal', { size }),
    draw(through(degrees), { pressure }),
  ];
  const pictures = scenesBeforeAll({ light: charcoal(0.2), heavy: charcoal(0.9) });
  const core = (name) => coreOf(pictures[name], degrees, Math.round(size / 6));

  test('leaves much of the paper bare under light pressure, and covers it under heavy', () => {
    expect(shareOf(core('light'), (alpha) => alpha < 24)).toBeGreaterThan(0.4);
    expect(shareOf(core('light'), (alpha) => alpha > 48)).toBeGreaterThan(0.08);
    expect(shareOf(core('heavy'), (alpha) => alpha > 128)).toBeGreaterThan(0.95);
  });

  test('has a dusty edge', () => {
    const edge = alphasAlong(pictures.heavy, degrees, size * 0.38, [-150, 150]);
    expect(shareOf(edge, (alpha) => alpha < 24)).toBeGreaterThan(0.1);
    expect(shareOf(edge, (alpha) => alpha > 64)).toBeGreaterThan(0.1);
  });
});
