// A stroke as a ribbon: pieces that meet edge to edge, so that one pass visits each pixel once and
// knows where it lies across the stroke and along it. Bristles, wet mixing, smudge and blur use it.
import { gapBetween } from '../maths';
import { walkPiece } from './runs';

const FULL_TURN = 2 * Math.PI;
const LARGEST_PIVOT = (10 * Math.PI) / 180;
const SHARPEST_BEND = (80 * Math.PI) / 180;
// A step shorter than this share of the radius is too short to show which way the stroke is heading.
const SHORTEST_STEP = 0.08;
// A sketched end keeps its shape up to this length. A wider brush's is blunter, which is cheaper.
const SKETCHED_CAP_PX = 16;

const headingAt = (angle) => ({ angle, x: Math.cos(angle), y: Math.sin(angle) });
const headingBetween = (from, to) => headingAt(Math.atan2(to.y - from.y, to.x - from.x));
const EASTWARDS = headingAt(0);

/**
 * Cuts a stroke into pieces. A piece has `from` and `to` dabs, a `length`, its `heading` and the `entry`
 * heading of the piece before. One with a `cap` is a rounded end, that many radii long: negative at the
 * start. Its `kind` is 'reversed' for the first piece after the stroke has doubled back, and 'tap' for
 * the two ends of a stroke that never moved.
 *
 * `painter.begin(state, piece)` returns the `paintRun` for `walkPiece`, or nothing to skip the piece.
 * The painter also gives its `pixelWork`, the `capShare` of the radius that its ends stick out, and its
 * `tightestTurn`: the radians that it may turn within about half a radius before the ribbon is ended
 * and begun again. A ribbon folds over on the inside of a turn that is tighter than its own width.
 * One that `hasNoEdge` only changes paint that is there, so its end can wait until the pen slows.
 */
export function createRibbon(surface, painter) {
  const { capShare, tightestTurn = Infinity, hasNoEdge } = painter;

  function paint(state, from, to, heading, cap = 0, kind = null) {
    const entry = cap ? heading : state.heading;
    const piece = { from, to, length: gapBetween(from, to), heading, entry, cap, kind };
    const paintRun = painter.begin(state, piece);
    if (paintRun) walkPiece(surface, piece, painter.pixelWork, paintRun);
    state.heading = heading;
  }

  /** A gentle bend is rounded by pivoting on the spot. A sharp one ends the ribbon and starts anew. */
  function turnTo(state, dab, heading) {
    if (!state.heading) return paint(state, dab, dab, heading, -capShare);
    const { angle } = state.heading;
    const turn = heading.angle - angle;
    const bend = turn - FULL_TURN * Math.round(turn / FULL_TURN);
    state.winding += bend;
    if (Math.abs(bend) > SHARPEST_BEND || Math.abs(state.winding) > tightestTurn) {
      state.winding = 0;
      paint(state, dab, dab, state.heading, capShare);
      const kind = Math.abs(bend) > Math.PI / 2 ? 'reversed' : null;
      return paint(state, dab, dab, heading, -capShare, kind);
    }
    const pivots = Math.ceil(Math.abs(bend) / LARGEST_PIVOT);
    for (let pivot = 1; pivot < pivots; pivot++) {
      paint(state, dab, dab, headingAt(angle + (bend * pivot) / pivots));
    }
  }

  function paintEnds(state, dab, heading) {
    const kind = heading ? null : 'tap';
    paint(state, dab, dab, heading ?? EASTWARDS, -capShare, kind);
    paint(state, dab, dab, heading ?? EASTWARDS, capShare, kind);
  }

  return {
    closestSpacing: 0.15,
    hasNoEdge,
    widestSketch: hasNoEdge ? 0 : painter.widestSketch,

    sweep(state, start, to) {
      const from = (state.tip ??= start);
      if (gapBetween(from, to) < Math.max(1, to.radius * SHORTEST_STEP)) {
        // A pen that presses harder where it landed starts the ribbon wider.
        if (!state.heading && to.radius > from.radius) state.tip = { ...to, x: from.x, y: from.y };
        return;
      }
      const heading = headingBetween(from, to);
      turnTo(state, from, heading);
      paint(state, from, to, heading);
      state.winding *= Math.exp((-2 * gapBetween(from, to)) / to.radius);
      state.tip = to;
    },

    /** Rounds off the end. A stroke that never moved gets both of its ends. */
    finish(state) {
      const { tip } = state;
      if (!tip || (hasNoEdge && state.isSketch)) return;
      if (state.heading) paint(state, tip, tip, state.heading, capShare);
      else paintEnds(state, tip, null);
    },

    /** Stands in for the way to a nearby pen with one stretched cap. */
    sketchTo(state, pen) {
      const tip = state.tip ?? state.anchor;
      const heading = state.heading ?? headingBetween(tip, pen);
      if (!state.heading) turnTo(state, tip, heading);
      const capPx = Math.min(SKETCHED_CAP_PX, capShare * tip.radius);
      paint(state, tip, tip, heading, (capPx + gapBetween(tip, pen)) / tip.radius);
    },

    /** A lone dab, facing the way that the stroke has come. */
    stamp(state, dab) {
      paintEnds(state, dab, state.stamped && headingBetween(state.stamped, dab));
    },
  };
}
