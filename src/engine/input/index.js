// The path of a stroke: samples go in, and close, smoothed points come out.
import { gapBetween } from '../paint/maths';
import { finalPartCount, tracePart } from './curve';
import { addKnot } from './knots';
import { addSmoothed, endsSmoothly, isSettled, smoothingWindow } from './smoothing';

// Some pens report no pressure as they land. One that is still silent after this many has none.
const MOST_SAMPLES_WITHOUT_PRESSURE = 8;
const LANDING_PRESSURE = 0.1;

const pressureOf = ({ pressure }) =>
  Number.isFinite(pressure) ? Math.max(0, Math.min(1, pressure)) : null;

/**
 * `points` holds the part of the path that is final, and only grows. `tail()` gives the rest as it
 * would be if the pen lifted now. A point is `{ x, y, pressure, timeMs, lean, speed, distance }`, and
 * has `reachedPen` if it was final while the pen was still on it.
 */
export function createPath({ smoothing, pointer }) {
  const window = smoothingWindow(smoothing);
  const waiting = [];
  const knots = [];
  const curve = [];
  const points = [];
  let tracedParts = 0;
  let pressure = pointer === 'pen' ? null : 1;
  let hasPressure = pointer === 'pen';

  function takeWaiting() {
    if (pressure === null) {
      hasPressure = false;
      pressure = 1;
    }
    for (const sample of waiting) addKnot(knots, sample, pressure);
    waiting.length = 0;
  }

  function addSample(sample) {
    if (!Number.isFinite(sample.x) || !Number.isFinite(sample.y)) return;
    if (hasPressure) pressure = pressureOf(sample) ?? pressure;
    if (pressure !== null && waiting.length === 0) return addKnot(knots, sample, pressure);
    waiting.push(sample);
    if (pressure !== null || waiting.length > MOST_SAMPLES_WITHOUT_PRESSURE) takeWaiting();
  }

  function settle() {
    const partCount = finalPartCount(knots);
    if (tracedParts >= partCount) return;
    while (tracedParts < partCount) tracePart(curve, knots, tracedParts++);
    const reachesPen = endsSmoothly(knots[knots.length - 1], window);
    while (points.length < curve.length && (reachesPen || isSettled(curve, points.length, window)))
      addSmoothed(points, curve, points.length, window);
    if (reachesPen)
      points[points.length - 1].reachedPen = curve[curve.length - 1].reachedPen = true;
  }

  function finish(heldUntilMs) {
    const lastPart = 2 * knots.length - 1;
    for (let part = tracedParts; part <= lastPart; part++)
      tracePart(curve, knots, part, part === lastPart ? heldUntilMs : undefined);
    while (points.length < curve.length) addSmoothed(points, curve, points.length, window);
  }

  return {
    points,

    /** False for a finger, a mouse or a pen that reports none. The points then have full pressure. */
    hasPressure: () => hasPressure,

    /** When the latest sample was taken. */
    latestMs: () => knots[knots.length - 1]?.leaveMs ?? Infinity,

    add(samples) {
      for (const sample of samples) {
        addSample(sample);
        settle();
      }
    },

    /** The latest sample as a point, once there are final `points` to measure its distance from. */
    pen() {
      const knot = knots[knots.length - 1];
      const { x, y, leavePressure: pressure, leaveMs: timeMs, lean, speed } = knot;
      const traced = curve[curve.length - 1];
      const unsettled =
        traced.distance - curve[points.length - 1].distance + gapBetween(traced, knot);
      const distance = points[points.length - 1].distance + unsettled;
      return { x, y, pressure, timeMs, lean, speed, distance, reachedPen: false };
    },

    tail(heldUntilMs) {
      const [knotCount, curveCount, pointCount] = [knots.length, curve.length, points.length];
      for (const sample of waiting) addKnot(knots, sample, LANDING_PRESSURE);
      finish(heldUntilMs);
      knots.length = knotCount;
      curve.length = curveCount;
      return points.splice(pointCount);
    },

    end(heldUntilMs) {
      takeWaiting();
      finish(heldUntilMs);
    },
  };
}
