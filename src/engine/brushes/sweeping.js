// Lays a path out as the fewest straight segments that stay within a fraction of a pixel of it.

const TOLERANCE_PX = 0.08;
// Smudge and blur draw no outline that could show a corner.
const EDGELESS_TOLERANCE_PX = 0.4;
const TOLERANCE_PER_RADIUS = 0.003;
// An error in a dab's amount counts as this many pixels.
const AMOUNT_PX = 2;
const LONGEST_SEGMENT_PX = 32;
const MOST_SKIPPED_DABS = 32;
// A segment that ends at the pen saves painting a tail twice, unless it is so short as to be all cap.
const SHORTEST_TO_PEN_PX = 3;
const SHORTEST_TO_PEN_PER_RADIUS = 0.2;
// A sketch lasts for one frame of a quick stroke.
const SKETCH_TOLERANCE_PX = 1.5;

/** Whether a segment passes close to every skipped dab, at the right moment and with its radius. */
function fits({ anchor: from, skipped, isSketch }, to, tolerancePx) {
  const length = to.distance - from.distance;
  if (length > LONGEST_SEGMENT_PX && !isSketch) return false;
  const tolerance =
    (isSketch ? SKETCH_TOLERANCE_PX : tolerancePx) + TOLERANCE_PER_RADIUS * to.radius;
  for (let link = skipped; link; link = link.earlier) {
    const { dab } = link;
    const t = length > 0 ? (dab.distance - from.distance) / length : 0;
    const x = from.x + (to.x - from.x) * t - dab.x;
    const y = from.y + (to.y - from.y) * t - dab.y;
    const radius = from.radius + (to.radius - from.radius) * t - dab.radius;
    const amount = (from.amount + (to.amount - from.amount) * t - dab.amount) * AMOUNT_PX;
    if (x * x + y * y + radius * radius + amount * amount > tolerance * tolerance) return false;
  }
  return true;
}

/**
 * Calls `painter.sweep(state, from, to)` for each segment. The dabs that the next segment may skip
 * form a linked list, newest first, so that a shallow copy of the state is a full one.
 */
export function createSweeping(painter) {
  const tolerancePx = painter.hasNoEdge ? EDGELESS_TOLERANCE_PX : TOLERANCE_PX;
  const widestSketch = painter.widestSketch ?? Infinity;
  // A wider brush would not have sketched the rest of a segment anyway.
  const widestToPen = Math.max(widestSketch, LONGEST_SEGMENT_PX);

  const isWorthEnding = (from, { distance, radius }) =>
    radius <= widestToPen &&
    distance - from.distance >= Math.max(SHORTEST_TO_PEN_PX, SHORTEST_TO_PEN_PER_RADIUS * radius);

  function flush(state) {
    const { dab } = state.skipped;
    painter.sweep(state, state.anchor, dab);
    state.anchor = dab;
    state.skipped = null;
  }

  return {
    follow(state, dab, reachedPen) {
      state.anchor ??= dab;
      const { skipped } = state;
      if (skipped && (skipped.count >= MOST_SKIPPED_DABS || !fits(state, dab, tolerancePx)))
        flush(state);
      state.skipped = { dab, earlier: state.skipped, count: (state.skipped?.count ?? 0) + 1 };
      if (reachedPen && isWorthEnding(state.anchor, dab)) flush(state);
    },

    finish(state) {
      if (state.skipped) flush(state);
      painter.finish?.(state);
    },

    isCaughtUp: (state) => !state.skipped && (painter.hasNoEdge || !painter.finish),
    widestSketch,
    sketchTo: painter.sketchTo ?? ((state, pen) => painter.sweep(state, state.anchor, pen)),
  };
}
