// When the path of a stroke becomes final, and how close it stays to the pen's own.
import fc from 'fast-check';
import { createPath } from '.';

const RUNS = { seed: 1, numRuns: 60 };

const samplesOf = (count, placeAt) =>
  Array.from({ length: count }, (_, step) => ({ ...placeAt(step), pressure: 1, timeMs: step * 8 }));

const onCircle = (radius, stepPx) => (step) => ({
  x: radius * Math.cos((step * stepPx) / radius),
  y: radius * Math.sin((step * stepPx) / radius),
});

/** How far the final points are behind the pen after each sample. */
function lagsOf(samples, smoothing) {
  const path = createPath({ smoothing, pointer: 'pen' });
  return samples.map((sample) => {
    path.add([sample]);
    const { x, y } = path.points.at(-1) ?? samples[0];
    return Math.hypot(sample.x - x, sample.y - y);
  });
}

function pointsOf(samples, smoothing) {
  const path = createPath({ smoothing, pointer: 'pen' });
  path.add(samples);
  path.end();
  return path.points;
}

test('a steady arc is final right up to the pen, and stays round', () => {
  const anyArc = [fc.integer({ min: 260, max: 900 }), fc.integer({ min: 12, max: 40 })];
  fc.assert(
    fc.property(...anyArc, fc.constantFrom(0, 10), (radius, stepPx, smoothing) => {
      const samples = samplesOf(12, onCircle(radius, stepPx));
      expect(Math.max(...lagsOf(samples, smoothing).slice(4))).toBeCloseTo(0);
      for (const { x, y } of pointsOf(samples, smoothing))
        expect(Math.abs(Math.hypot(x, y) - radius)).toBeLessThan(0.05);
    }),
    RUNS,
  );
});

test('a zigzag waits for the next sample, and so do a tight arc and a much smoothed one', () => {
  const zigzag = samplesOf(12, (step) => ({ x: step * 20, y: (step % 2) * 6 }));
  expect(Math.min(...lagsOf(zigzag, 0).slice(1))).toBeGreaterThan(20);
  expect(Math.min(...lagsOf(samplesOf(12, onCircle(60, 30)), 0).slice(1))).toBeGreaterThan(20);
  expect(Math.min(...lagsOf(samplesOf(12, onCircle(400, 30)), 30).slice(1))).toBeGreaterThan(20);
});

/** The signed turn at each point. */
function turnsOf(points) {
  const headings = points
    .slice(1)
    .map(({ x, y }, at) => Math.atan2(y - points[at].y, x - points[at].x));
  return headings.slice(1).map((heading, at) => heading - headings[at]);
}

test('a steady line that suddenly bends stays straight up to the bend, and has no kink', () => {
  const bent = samplesOf(12, (step) => ({ x: step * 40, y: Math.max(0, step - 6) * 34 }));
  const points = pointsOf(bent, 0);
  expect(Math.max(...turnsOf(points).map(Math.abs))).toBeLessThan(Math.atan2(34, 40) / 2.5);
  expect(points.filter(({ x, y }) => x <= 240 && Math.abs(y) > 1e-6)).toEqual([]);
});

test.each([0, 10, 25])('a line does not wobble after a corner, at smoothing %i', (smoothing) => {
  const onRoof = (step) => ({ x: step * 20, y: Math.abs(step - 6.5) * 13 });
  const points = pointsOf(samplesOf(14, onRoof), smoothing);
  const strays = points
    .filter(({ x }) => x > 160)
    .map(({ x, y }) => Math.abs(y - onRoof(x / 20).y));
  expect(Math.max(...strays)).toBeLessThan(0.4);
});
