// What holds for every preset.
const { curve, eased, gesture, line, swell } = require('../../scripts/brushSheet/gestures');
const {
  colourErrorOf,
  differenceOf,
  inkOf,
  mean,
  peakAlphaOf,
  range,
} = require('../support/marks');
const {
  MIDDLE,
  PRESET_NAMES,
  band,
  brush,
  colour,
  draw,
  scenesBeforeAll,
  stroke,
  through,
} = require('../support/scenes');

const SMUDGES = ['Smudge', 'Blur'];
const ERASERS = ['Eraser', 'Soft eraser'];
const BUILDS_WHEN_HELD = ['Airbrush', 'Spray'];

const bend = eased(curve([60, 400], [200, -100], [420, 600], [580, 120]));
const scrub = (passes) => (t) => through(0, 200)(Math.abs(((t * passes + 1) % 2) - 1));

/** What a preset needs under it to show. */
function groundFor(preset) {
  if (ERASERS.includes(preset)) return band('#204080', 0, 640);
  if (!SMUDGES.includes(preset)) return [];
  return range(10, 610, 40).map((left, at) =>
    band(at % 2 ? '#204080' : '#e0a020', left, left + 26),
  );
}

describe.each(PRESET_NAMES)('%s', (preset) => {
  const ground = groundFor(preset);
  const paint = (...steps) => [ground, brush(preset), colour('#c87828'), steps];
  const steady = gesture(bend, { pressure: 0.35, rate: 240 });
  const long = gesture(line([20, 200], [900, 300]), { ms: 1000, pressure: 0.8 });
  const pictures = scenesBeforeAll({
    ground,
    penTap: paint(stroke([[...MIDDLE, 0.5, 0]])),
    fingerTap: paint(
      stroke(
        [
          [...MIDDLE, null, 0],
          [...MIDDLE, null, 60],
        ],
        'touch',
      ),
    ),
    pen60: paint(draw(bend, { rate: 60, pressure: swell(0.2, 1) })),
    pen240: paint(draw(bend, { rate: 240, pressure: swell(0.2, 1) })),
    touch60: paint(draw(bend, { rate: 60, pointer: 'touch' })),
    touch240: paint(draw(bend, { rate: 240, pointer: 'touch' })),
    steady: paint(stroke(steady)),
    noFirstPressure: paint(
      stroke(steady.map(([x, y, force, ms], at) => [x, y, at ? force : null, ms])),
    ),
    repeatedPoints: paint(stroke(steady.flatMap((point, at) => Array(at % 9 ? 1 : 6).fill(point)))),
    repeatedTimes: paint(stroke(steady.map(([x, y, force, ms]) => [x, y, force, ms - (ms % 16)]))),
    touchRepeatedTimes: paint(
      stroke(
        steady.map(([x, y, force, ms]) => [x, y, force, ms - (ms % 16)]),
        'touch',
      ),
    ),
    lifted: paint(stroke(long.slice(0, 80))),
    continued: paint(stroke(long)),
    diagonals: paint(
      range(-240, 240, 24).map((shift) => draw(through(45, 300, [256 + shift, 256 - shift * 0.2]))),
    ),
  });
  const markOf = (name) => differenceOf(pictures.ground, pictures[name]);

  /** The difference between two pictures, as a share of the first one's mark. Specks count by where they gather. */
  function unlikeness(first, second) {
    if (preset !== 'Spray')
      return differenceOf(pictures[first], pictures[second]).total / markOf(first).total;
    const gaps = range(0, 560, 80).map((left) => {
      const isInStrip = (x) => x >= left && x < left + 80;
      return Math.abs(inkOf(pictures[first], isInStrip) - inkOf(pictures[second], isInStrip));
    });
    return (mean(gaps) * gaps.length) / inkOf(pictures[first]) / 3;
  }

  if (!SMUDGES.includes(preset)) {
    test.each(['penTap', 'fingerTap'])('marks with a %s', (name) => {
      expect(markOf(name).largest).toBeGreaterThan(16);
    });
  }

  test.each(['pen', 'touch'])('looks the same at 60 and 240 samples a second by %s', (pointer) => {
    expect(unlikeness(`${pointer}240`, `${pointer}60`)).toBeLessThan(0.05);
  });

  test('leaves no blot for a missing first pressure, repeated points or repeated timestamps', () => {
    const tolerance = BUILDS_WHEN_HELD.includes(preset) ? 0.15 : 0.05;
    expect(unlikeness('steady', 'noFirstPressure')).toBeLessThan(tolerance);
    expect(unlikeness('steady', 'repeatedPoints')).toBeLessThan(tolerance);
    expect(unlikeness('steady', 'repeatedTimes')).toBeLessThan(tolerance);
    expect(unlikeness('touch240', 'touchRepeatedTimes')).toBeLessThan(2 * tolerance);
  });

  // No two strokes of spray are alike.
  if (preset !== 'Spray') {
    test('changes only its tail when it lifts', () => {
      expect(differenceOf(pictures.lifted, pictures.continued, (x) => x < 450).largest).toBe(0);
    });
  }

  test('shows nothing at tile borders', () => {
    const { data, width } = pictures.diagonals;
    const stepAt = (at, stride) => Math.abs(data[at + 3] - data[at + 3 - stride]);
    const atColumn = (x) => mean(range(150, 360).map((y) => stepAt((y * width + x) * 4, 4)));
    const atRow = (y) => mean(range(20, 500).map((x) => stepAt((y * width + x) * 4, 4 * width)));
    const neighbours = [...range(244, 255), ...range(257, 268)];
    expect(atColumn(256)).toBeLessThanOrEqual(1.25 * Math.max(...neighbours.map(atColumn)) + 0.1);
    expect(atRow(256)).toBeLessThanOrEqual(1.25 * Math.max(...neighbours.map(atRow)) + 0.1);
  });
});

describe.each(PRESET_NAMES.filter((preset) => ![...SMUDGES, ...ERASERS].includes(preset)))(
  'the flow of %s',
  (preset) => {
    const scrubbed = (settings, passes) => [
      brush(preset, { size: 30, ...settings }),
      colour('#c87828'),
      draw(scrub(passes), { ms: 100 * passes }),
    ];
    const dyes = ['Watercolour', 'Felt-tip', 'Highlighter'].includes(preset);
    const pictures = scenesBeforeAll({
      once: scrubbed({ opacity: 60, flow: 5 }, 1),
      often: scrubbed({ opacity: 60, flow: 5 }, 12),
      capped: scrubbed({ opacity: 60, flow: 100 }, 12),
      faintStroke: scrubbed({ opacity: 100, flow: 1 }, 120),
      faintStrokes: range(1, dyes ? 0 : 60).map(() => scrubbed({ opacity: 100, flow: 1 }, 2)),
    });

    test('builds towards the cap that opacity sets', () => {
      expect(inkOf(pictures.often)).toBeGreaterThan(2 * inkOf(pictures.once));
      expect(peakAlphaOf(pictures.often)).toBeLessThanOrEqual(153);
      expect(peakAlphaOf(pictures.capped)).toBeLessThanOrEqual(153);
      expect(peakAlphaOf(pictures.capped)).toBeGreaterThan(preset === 'Watercolour' ? 100 : 150);
    });

    test('keeps its colour when built up at 1%', () => {
      expect(colourErrorOf(pictures.faintStroke, [200, 120, 40], 64)).toBeLessThanOrEqual(3);
      // One stroke of dye darkens another, as it should.
      if (!dyes)
        expect(colourErrorOf(pictures.faintStrokes, [200, 120, 40], 64)).toBeLessThanOrEqual(3);
    });
  },
);
