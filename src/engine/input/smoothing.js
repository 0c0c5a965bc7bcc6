// Steadies a curve by averaging each point with those on both sides of it.
import { TIGHTEST_STEADY_TURN } from './chords';
import { addPoint } from './curve';

const FULL_WINDOW_PX = 80;
const FULL_WINDOW_MS = 250;
const UNSEEN_SHIFT_PX = 0.08;

/**
 * How far the average looks each way. The limit in time keeps slow, small detail and the corners
 * where a hand pauses. The limit in distance keeps the shape of a fast sweep.
 */
export const smoothingWindow = (percent) => ({
  px: (FULL_WINDOW_PX * percent) / 100,
  ms: (FULL_WINDOW_MS * percent) / 100,
});

/** Whether the curve has gone far enough past a point that nothing more can move it. */
export function isSettled(curve, index, window) {
  const last = curve[curve.length - 1];
  const { distance, timeMs } = curve[index];
  return last.distance - distance >= window.px || last.timeMs - timeMs > window.ms;
}

/**
 * Whether the curve ends in a steady arc that the average would leave as it is. A window of w pixels
 * moves an arc inwards by its curvature × w² / 12.
 */
export const endsSmoothly = ({ chord }, { px }) =>
  Boolean(chord?.exit) && TIGHTEST_STEADY_TURN * px * px < 12 * UNSEEN_SHIFT_PX * chord.length;

/** The distance from a point, going by `direction` (1 or -1), that lies inside the window. */
function roomFrom(curve, index, direction, window) {
  const centre = curve[index];
  let room = 0;
  let usedMs = 0;
  for (
    let at = index + direction;
    at >= 0 && at < curve.length && room < window.px;
    at += direction
  ) {
    const px = (curve[at].distance - centre.distance) * direction;
    const ms = (curve[at].timeMs - centre.timeMs) * direction;
    if (ms > window.ms) return room + ((px - room) * (window.ms - usedMs)) / (ms - usedMs);
    room = px;
    usedMs = ms;
    if (curve[at].reachedPen) break;
  }
  return room;
}

/**
 * Appends the smoothed form of `curve[index]` to `points`. The window is the same on both sides, so
 * it closes to nothing at the ends and the line reaches them. It closes likewise at a point that
 * `reachedPen`, as an average that set in abruptly after it would leave a lump.
 */
export function addSmoothed(points, curve, index, window) {
  const centre = curve[index];
  if (window.px === 0) return void points.push(centre);
  const reach = Math.min(
    window.px,
    roomFrom(curve, index, -1, window),
    roomFrom(curve, index, 1, window),
  );
  let first = index;
  while (first > 0 && centre.distance - curve[first - 1].distance < reach) first--;

  let total = Number.MIN_VALUE;
  let x = 0;
  let y = 0;
  let pressure = 0;
  for (let at = Math.max(1, first); at < curve.length - 1; at++) {
    const point = curve[at];
    const gap = point.distance - centre.distance;
    if (gap >= reach) break;
    // A triangle of weights, times the length of curve that the point stands for.
    const weight = (reach - Math.abs(gap)) * (curve[at + 1].distance - curve[at - 1].distance);
    total += weight;
    x += weight * (point.x - centre.x);
    y += weight * (point.y - centre.y);
    pressure += weight * (point.pressure - centre.pressure);
  }
  addPoint(
    points,
    centre.x + x / total,
    centre.y + y / total,
    centre.pressure + pressure / total,
    centre.timeMs,
    centre.lean,
    centre.speed,
  );
}
