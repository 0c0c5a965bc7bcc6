// The straight ways between knots, and the tangents with which the curve leaves and reaches each knot.
import { clamp01, gapBetween, lengthOf } from '../paint/maths';

// A turn of up to 60° between samples is a curve, one of 90° or more is a corner.
const CURVE_COSINE = 0.5;
// A neighbouring step this much shorter is mostly jitter, and says little about direction.
const TRUSTED_LENGTH_RATIO = 3;
// A pen runs steadily if it leaves a knot close to where its arc was heading: within this many radians,
// and so close that the difference would move the curve by no more than this many pixels.
const STEADY_MISS = 0.05;
const STEADY_MISS_PX = 0.25;
// The knot before may have been missed by this much. One good guess alone can be the luck of a corner.
const EARLIER_MISS = 0.12;
// Radians in one step. A tighter arc would overshoot visibly where the pen suddenly straightens out.
export const TIGHTEST_STEADY_TURN = 0.16;
// How far a cubic moves, as a share of its length, when a tangent turns by a radian.
const BULGE_PER_RADIAN = 4 / 27;

/** The chord's direction, turned `share` of the way to another, or less if its neighbour says little. */
function turnedTowards(direction, share, chord, neighbour) {
  const cosine = chord.x * neighbour.x + chord.y * neighbour.y;
  const pull =
    share *
    clamp01(cosine / CURVE_COSINE) *
    clamp01((TRUSTED_LENGTH_RATIO * neighbour.length) / chord.length);
  const x = chord.x + (direction.x - chord.x) * pull;
  const y = chord.y + (direction.y - chord.y) * pull;
  const length = lengthOf(x, y);
  return { x: x / length, y: y / length };
}

/** The tangent at the knot that two chords share. As on a parabola, the shorter has the greater say. */
const tangentBetween = (chord, neighbour) =>
  turnedTowards(neighbour, chord.length / (chord.length + neighbour.length), chord, neighbour);

/** The tangent at one end of a chord that makes it an arc: that of the other end, mirrored. */
function mirrored(tangent, chord) {
  const twice = 2 * (tangent.x * chord.x + tangent.y * chord.y);
  return { x: twice * chord.x - tangent.x, y: twice * chord.y - tangent.y };
}

/** The tangent that ends a steady chord, or null. Half of the last miss is expected again. */
function steadyExit({ entry, onward, miss, length }, before) {
  if (miss > STEADY_MISS || before.miss > EARLIER_MISS) return null;
  if (miss * length * BULGE_PER_RADIAN > STEADY_MISS_PX) return null;
  if (gapBetween(entry, onward) > TIGHTEST_STEADY_TURN) return null;
  const turn = (before.onward.x * entry.y - before.onward.y * entry.x) / 2;
  return { x: onward.x - onward.y * turn, y: onward.y + onward.x * turn };
}

/**
 * A chord has a direction and a `length`. One that follows another has the tangent of its `entry`, the
 * `onward` one that would end it as an arc, and the `miss` by which the arc before foresaw that entry.
 * Where the pen runs steadily it has its `exit` too, so its curve is final before the next knot comes.
 */
export function chordBetween(from, to) {
  const length = gapBetween(from, to);
  const x = (to.x - from.x) / length;
  const y = (to.y - from.y) / length;
  const chord = { x, y, length, entry: null, onward: null, miss: Infinity, exit: null };
  if (from.chord) {
    chord.entry = tangentBetween(chord, from.chord);
    chord.onward = mirrored(chord.entry, chord);
    if (from.chord.onward) chord.miss = gapBetween(from.chord.onward, chord.entry);
    chord.exit = steadyExit(chord, from.chord);
  }
  return chord;
}

export const endTangent = (chord, after) =>
  chord.exit ?? (after ? tangentBetween(chord, after) : (chord.onward ?? chord));

export const startTangent = (before, chord, end) =>
  before?.exit
    ? turnedTowards(before.exit, 1, chord, before)
    : (chord.entry ?? mirrored(end, chord));
