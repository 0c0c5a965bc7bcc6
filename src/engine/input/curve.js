// Joins knots with a smooth curve, as points that lie a few pixels apart.
import { gapBetween, lengthOf } from '../paint/maths';
import { endTangent, startTangent } from './chords';

const WIDEST_POINT_GAP_PX = 8;
const MOST_STRAY_PX = 0.04;

/** Appends a point to a line of points, with its `distance` along that line. */
export function addPoint(points, x, y, pressure, timeMs, lean, speed) {
  const last = points[points.length - 1];
  const distance = last ? last.distance + lengthOf(x - last.x, y - last.y) : 0;
  points.push({ x, y, pressure, timeMs, lean, speed, distance, reachedPen: false });
}

function addStay(points, knot, leaveMs) {
  const { x, y, lean, speed, peakPressure, leavePressure } = knot;
  if (leaveMs > knot.timeMs || peakPressure > knot.pressure) {
    addPoint(points, x, y, peakPressure, leaveMs, lean, speed);
  }
  if (leavePressure < peakPressure) addPoint(points, x, y, leavePressure, leaveMs, lean, speed);
}

/** A cubic Hermite curve: the chord, plus a bend that gives each end its tangent. */
function traceStep(points, from, to, next) {
  const { chord } = to;
  const end = endTangent(chord, next?.chord);
  const start = startTangent(from.chord, chord, end);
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

/** Each knot has two parts, the way to it and the stay there. This many can no longer change. */
export const finalPartCount = (knots) =>
  2 * knots.length - (knots[knots.length - 1]?.chord?.exit ? 1 : 2);

/** Appends a part of the curve. A stay lasts at least until `heldUntilMs`. */
export function tracePart(points, knots, part, heldUntilMs = -Infinity) {
  const index = part >> 1;
  const knot = knots[index];
  if (part & 1) addStay(points, knot, Math.max(knot.leaveMs, heldUntilMs));
  else if (index > 0) traceStep(points, knots[index - 1], knot, knots[index + 1]);
  else addPoint(points, knot.x, knot.y, knot.pressure, knot.timeMs, knot.lean, knot.speed);
}
