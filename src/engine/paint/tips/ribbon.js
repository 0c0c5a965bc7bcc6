// A stroke as a ribbon: pieces that meet edge to edge, so that one pass visits each pixel once and
// knows where it lies across the stroke and along it. Bristles, wet mixing and smudging are built on it.
import { lerp } from '../maths';
import { boxRound, columnAt, halfPlane, spanInside } from './halfPlanes';

/** Positions in a run are fixed-point numbers with this as 1. */
export const ONE = 65536;
const LARGEST_PIVOT = (10 * Math.PI) / 180;
const SHARPEST_BEND = (80 * Math.PI) / 180;
// A step shorter than this share of the radius is too short to show which way the stroke is heading.
const SHORTEST_STEP = 0.08;
const ROW_WORK = 40;

const headingAt = (angle) => ({ angle, x: Math.cos(angle), y: Math.sin(angle) });
const EASTWARDS = headingAt(0);

/**
 * Cuts a stroke into pieces for `paintPiece(state, piece)`. A piece has `from` and `to` dabs, a `length`,
 * its `heading` and the one that it is entered with. A `cap` of -1 or 1 is a rounded end, `capShare` of
 * the radius long. `isReversed` marks the first piece after the stroke has doubled back.
 */
export function createRibbon(paintPiece, capShare) {
  function piece(state, from, to, heading, cap = 0, isReversed = false) {
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    const entry = cap ? heading : state.heading;
    paintPiece(state, { from, to, length, heading, entry, cap, capShare, isReversed });
    state.heading = heading;
  }

  /** A gentle bend is rounded by pivoting on the spot. A sharp one ends the ribbon and starts anew. */
  function turnTo(state, dab, heading) {
    if (!state.heading) return piece(state, dab, dab, heading, -1);
    const { angle } = state.heading;
    const bend = Math.atan2(Math.sin(heading.angle - angle), Math.cos(heading.angle - angle));
    if (Math.abs(bend) > SHARPEST_BEND) {
      piece(state, dab, dab, state.heading, 1);
      return piece(state, dab, dab, heading, -1, Math.abs(bend) > Math.PI / 2);
    }
    const pivots = Math.ceil(Math.abs(bend) / LARGEST_PIVOT);
    for (let pivot = 1; pivot < pivots; pivot++) {
      piece(state, dab, dab, headingAt(angle + (bend * pivot) / pivots));
    }
  }

  const headingBetween = (from, to) => headingAt(Math.atan2(to.y - from.y, to.x - from.x));

  return {
    sweep(state, start, to) {
      const from = state.tip ?? start;
      state.tip = from;
      if (Math.hypot(to.x - from.x, to.y - from.y) < Math.max(1, to.radius * SHORTEST_STEP)) {
        // A pen that presses harder where it landed starts the ribbon wider.
        if (!state.heading && to.radius > from.radius) state.tip = { ...to, x: from.x, y: from.y };
        return;
      }
      const heading = headingBetween(from, to);
      turnTo(state, from, heading);
      piece(state, from, to, heading);
      state.tip = to;
    },

    /** Rounds off the end. A stroke that never moved gets both of its ends. */
    finish(state) {
      const { tip } = state;
      if (!tip) return;
      if (!state.heading) turnTo(state, tip, EASTWARDS);
      piece(state, tip, tip, state.heading, 1);
    },

    /** A lone dab, facing the way that the stroke has come. */
    stamp(state, dab) {
      const heading = state.stamped ? headingBetween(state.stamped, dab) : EASTWARDS;
      piece(state, dab, dab, heading, -1);
      piece(state, dab, dab, heading, 1);
    },
  };
}

function sidesOf({ from, to, heading, entry, cap, capShare }) {
  const half = Math.max(from.radius, to.radius) + 0.5;
  const behind = cap < 0 ? half * capShare : 0;
  const ahead = cap > 0 ? half * capShare : 0;
  return [
    halfPlane(from.x - entry.x * behind, from.y - entry.y * behind, entry.x, entry.y),
    halfPlane(to.x + heading.x * ahead, to.y + heading.y * ahead, -heading.x, -heading.y),
    halfPlane(from.x + heading.y * half, from.y - heading.x * half, -heading.y, heading.x),
    halfPlane(from.x - heading.y * half, from.y + heading.x * half, heading.y, -heading.x),
  ];
}

/**
 * Calls `paintRun(tile, run)` for each row of a piece, in the order in which the brush meets the pixels.
 * It returns false if it changed nothing. The run has `index`, `step` (1 or -1) and `count`, and these
 * values at its first pixel, each with a `…Step` to the next:
 *
 * - `along` and `aside`: pixels from the start of the piece, forwards and sideways;
 * - `across` and `beyond`: the same as shares of the half width and of the cap, so that the outline
 *   is where across² + beyond² = 1. Outside caps, `beyond` is 0.
 */
export function walkPiece(surface, piece, pixelWork, paintRun) {
  const { from, to, length, heading, cap, capShare } = piece;
  const sides = sidesOf(piece);
  const step = heading.x < 0 ? -1 : 1;
  const rowStep = heading.y < 0 ? -1 : 1;
  const [alongStep, asideStep] = [heading.x * step, -heading.y * step];
  const perCap = cap ? ONE / ((from.radius + 0.5) * capShare) : 0;
  const span = { from: 0.5, to: 0.5 };
  const run = {
    index: 0,
    step,
    count: 0,
    along: 0,
    alongStep: (alongStep * ONE) | 0,
    aside: 0,
    asideStep: (asideStep * ONE) | 0,
    across: 0,
    acrossStep: 0,
    beyond: 0,
    beyondStep: (alongStep * perCap) | 0,
  };
  const halfWidthAt = (along) =>
    0.5 +
    (along <= 0
      ? from.radius
      : along >= length
        ? to.radius
        : lerp(from.radius, to.radius, along / length));

  function walkTile(tile, left, top, right, bottom) {
    for (let row = rowStep > 0 ? top : bottom - 1; row >= top && row < bottom; row += rowStep) {
      const y = tile.top + row + 0.5;
      spanInside(sides, y, span);
      if (span.from >= span.to) continue;
      const first = columnAt(span.from, tile, left, right);
      const end = columnAt(span.to, tile, left, right);
      if (first >= end) continue;
      const column = step > 0 ? first : end - 1;
      const x = tile.left + column + 0.5 - from.x;
      const along = x * heading.x + (y - from.y) * heading.y;
      const aside = (y - from.y) * heading.x - x * heading.y;
      const steps = end - first - 1;
      const across = (aside * ONE) / halfWidthAt(along);
      const lastAcross =
        ((aside + asideStep * steps) * ONE) / halfWidthAt(along + alongStep * steps);
      run.index = (row << 8) + column;
      run.count = end - first;
      run.along = (along * ONE) | 0;
      run.aside = (aside * ONE) | 0;
      run.across = across | 0;
      run.acrossStep = steps && ((lastAcross - across) / steps) | 0;
      run.beyond = (along * perCap) | 0;
      if (paintRun(tile, run)) tile.dirty.add(row, first, end);
      surface.work += ROW_WORK + run.count * pixelWork;
    }
  }

  surface.visit(boxRound(from, to, 1.02, 1), walkTile, step, rowStep);
}
