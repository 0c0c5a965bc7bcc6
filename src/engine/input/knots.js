// Turns raw pointer samples into knots: the distinct places that the curve must pass through.
import { lengthOf } from '../paint/maths';
import { chordBetween } from './chords';

const SAME_PLACE_PX = 0.05;
const FARTHEST_PX = 50000;
const SPEED_MEMORY_MS = 70;
const SPEED_MEMORY_PX = 40;
const LONGEST_COUNTED_STAY_MS = 24;
const USUAL_SPEED = 0.5;
const TOP_SPEED = 8;
const RADIANS = Math.PI / 180;

const within = (value, limit) => Math.max(-limit, Math.min(limit, value));

/** Degrees between the pen and the upright, from the two angles of a pointer event. */
function leanOf({ tiltX, tiltY }) {
  if (!tiltX && !tiltY) return 0;
  const slope = (degrees) => Math.tan(within(degrees || 0, 89) * RADIANS);
  return Math.atan(Math.hypot(slope(tiltX), slope(tiltY))) / RADIANS;
}

/**
 * Speed in pixels a millisecond, steadied first over time and then over distance. Both filters are
 * exact for a step of any length, so the rate of samples does not matter, nor do shared timestamps.
 */
function measureSpeed(knot, previous) {
  const { length } = knot.chord;
  const stayMs = Math.min(LONGEST_COUNTED_STAY_MS, previous.leaveMs - previous.timeMs);
  const elapsedMs = knot.timeMs - previous.leaveMs + stayMs;
  if (!previous.chord) {
    previous.speed = elapsedMs > 0 ? Math.min(TOP_SPEED, length / elapsedMs) : USUAL_SPEED;
    previous.recentSpeed = previous.speed;
  }
  const kept = Math.exp(-elapsedMs / SPEED_MEMORY_MS);
  const gain = elapsedMs > 0 ? (1 - kept) / elapsedMs : 1 / SPEED_MEMORY_MS;
  knot.recentSpeed = Math.min(TOP_SPEED, previous.recentSpeed * kept + length * gain);
  const recent = (previous.recentSpeed + knot.recentSpeed) / 2;
  knot.speed = recent + (previous.speed - recent) * Math.exp(-length / SPEED_MEMORY_PX);
}

/**
 * Adds a sample, whose pressure is known, to `knots`. One that repeats the last place only lengthens
 * the stay there, which keeps its highest and its latest pressure.
 */
export function addKnot(knots, sample, pressure) {
  const previous = knots[knots.length - 1];
  const x = within(sample.x, FARTHEST_PX);
  const y = within(sample.y, FARTHEST_PX);
  const timeMs = Math.max(previous?.leaveMs ?? -Infinity, sample.timeMs || 0);
  if (previous && lengthOf(x - previous.x, y - previous.y) < SAME_PLACE_PX) {
    previous.leaveMs = timeMs;
    previous.leavePressure = pressure;
    previous.peakPressure = Math.max(previous.peakPressure, pressure);
    return;
  }
  const knot = {
    x,
    y,
    timeMs,
    leaveMs: timeMs,
    pressure,
    peakPressure: pressure,
    leavePressure: pressure,
    lean: leanOf(sample),
    speed: 0,
    recentSpeed: 0,
    chord: null,
  };
  if (previous) {
    knot.chord = chordBetween(previous, knot);
    measureSpeed(knot, previous);
  }
  knots.push(knot);
}
