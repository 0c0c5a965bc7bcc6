// Gestures as replay's points: `[x, y, pressure, ms, tiltX, tiltY]`.

/**
 * Samples `placeAt(t)` → `[x, y]` for t from 0 to 1, `rate` times a second for `ms` milliseconds.
 * `pressure` is a number or a function of t.
 */
function gesture(placeAt, { ms = 600, rate = 120, pressure = 1, tilt = 0 } = {}) {
  const count = Math.max(1, Math.round((ms * rate) / 1000));
  return Array.from({ length: count + 1 }, (_, index) => {
    const t = index / count;
    const force = typeof pressure === 'function' ? pressure(t) : pressure;
    return [...placeAt(t), force, t * ms, tilt, 0];
  });
}

const between = (from, to, t) => from + (to - from) * t;

const line =
  ([fromX, fromY], [toX, toY]) =>
  (t) => [between(fromX, toX, t), between(fromY, toY, t)];

/** The Bézier curve of any number of control points. */
const curve =
  (...controls) =>
  (t) => {
    let points = controls;
    while (points.length > 1) points = points.slice(1).map((to, at) => line(points[at], to)(t));
    return points[0];
  };

/** A wave that runs `length` to the right. */
const wave =
  ([x, y], length, height, periods = 1) =>
  (t) => [x + length * t, y - height * Math.sin(2 * Math.PI * periods * t)];

const circle =
  ([x, y], radius, turns = 1) =>
  (t) => [
    x + radius * Math.cos(2 * Math.PI * turns * t),
    y + radius * Math.sin(2 * Math.PI * turns * t),
  ];

/** The same path as a hand would draw it: slow at both ends and quick in the middle. */
const eased = (placeAt) => (t) => placeAt((1 - Math.cos(Math.PI * t)) / 2);

/** Pressure that rises from `least` to `most` and falls again. */
const swell = (least, most) => (t) => between(least, most, Math.sin(Math.PI * t));

module.exports = { between, circle, curve, eased, gesture, line, swell, wave };
