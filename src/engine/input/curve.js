// Joins knots with a smooth curve, as points that lie a few pixels apart.
import { gapBetween, lengthOf } from '../paint/maths';

const WIDEST_POINT_GAP_PX = 8;
const MOST_STRAY_PX = 0.04;
// A turn of up to 60° between samples is a curve, one of 90° or more is a corner.
const CURVE_COSINE = 0.5;
// A neighbouring step this much shorter is mostly jitter, and says little about direction.
const TRUSTED_LENGTH_RATIO = 3;

function chordOf(from, to) {
  const length = gapBetween(from, to);
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length, length };
}

/** The curve's direction at the knot that `chord` shares with `neighbour`. */
function tangentBetween(chord, neighbour) {
  const cosine = chord.x * neighbour.x + chord.y * neighbour.y;
  if (cosine <= 0) return chord;
  const trust =
    Math.min(1, cosine / CURVE_COSINE) *
    Math.min(1, (TRUSTED_LENGTH_RATIO * neighbour.length) / chord.length);
  // As on a parabola through the three knots, the shorter step has the greater say.
  const pull = (trust * chord.length) / (chord.length + neighbour.length);
  const x = chord.x + (neighbour.x - chord.x) * pull;
  const y = chord.y + (neighbour.y - chord.y) * pull;
  const length = lengthOf(x, y);
  return { x: x / length, y: y / length };
}

/** At an end of the stroke, the tangent that makes the step an arc: the other one, mirrored. */
function mirrored(tangent, chord) {
  const twice = 2 * (tangent.x * chord.x + tangent.y * chord.y);
  return { x: twice * chord.x - tangent.x, y: twice * chord.y - tangent.y };
}

/** Appends a point to a line of points, with its `distance` along that line. */
export function addPoint(points, x, y, pressure, timeMs, lean, speed) {
  const last = points[points.length - 1];
  const distance = last ? last.distance + lengthOf(x - last.x, y - last.y) : 0;
  points.push({ x, y, pressure, timeMs, lean, speed, distance });
}

function addStay(points, knot, leaveMs) {
  const { x, y, lean, speed, peakPressure, leavePressure } = knot;
  if (leaveMs > knot.timeMs || peakPressure > knot.pressure) {
    addPoint(points, x, y, peakPressure, leaveMs, lean, speed);
  }
  if (leavePressure < peakPressure) addPoint(points, x, y, leavePressure, leaveMs, lean, speed);
}

/** A cubic Hermite curve: the chord, plus a bend that gives each end its tangent. */
function traceStep(points, before, from, to, after) {
  const chord = chordOf(from, to);
  const entry = before && tangentBetween(chord, chordOf(before, from));
  const exit = after && tangentBetween(chord, chordOf(to, after));
  const start = entry ?? mirrored(exit ?? chord, chord);
  const end = exit ?? mirrored(start, chord);
  const turn = gapBetween(start, chord) + gapBetween(end, chord);
  // Cut into n parts, a step of length L that turns by a radian strays L / 8n² from its curve.
  const smoothCount = Math.sqrt((chord.length * turn) / (8 * MOST_STRAY_PX));
  const count = Math.ceil(Math.max(smoothCount, chord.length / WIDEST_POINT_GAP_PX));
  for (let step = 1; step <= count; step++) {
    const t = step / count;
    const startBend = t * (1 - t) * (1 - t) * chord.length;
    const endBend = t * t * (t - 1) * chord.length;
    addPoint(
      points,
      from.x + (to.x - from.x) * t + (start.x - chord.x) * startBend + (end.x - chord.x) * endBend,
      from.y + (to.y - from.y) * t + (start.y - chord.y) * startBend + (end.y - chord.y) * endBend,
      from.leavePressure + (to.pressure - from.leavePressure) * t,
      from.leaveMs + (to.timeMs - from.leaveMs) * t,
      from.lean + (to.lean - from.lean) * t,
      from.speed + (to.speed - from.speed) * t,
    );
  }
}

/**
 * Appends the way to knot `index` and the stay there, which lasts at least until `heldUntilMs`.
 * The result is final once the next knot exists.
 */
export function traceKnot(points, knots, index, heldUntilMs = -Infinity) {
  const knot = knots[index];
  if (index === 0)
    addPoint(points, knot.x, knot.y, knot.pressure, knot.timeMs, knot.lean, knot.speed);
  else traceStep(points, knots[index - 2], knots[index - 1], knot, knots[index + 1]);
  addStay(points, knot, Math.max(knot.leaveMs, heldUntilMs));
}
