// Lays a path out as separate dabs, one every so many pixels.
import { lerp, randomAt } from '../paint/maths';

const SHORTEST_STEP_PX = 0.6;
// Dabs narrower than this are spaced as if they had this width, or their soft edges would pile up.
const NARROWEST_SPACED_PX = 2.5;
const HELD_STEP_MS = 32;
const FULL_BUILD_UP_PER_MS = 0.06;
const WIDEST_JOINED_SPACING = 25;
const SKETCHED_SPACING = 0.3;

function dabBetween(from, to, t) {
  return {
    x: lerp(from.x, to.x, t),
    y: lerp(from.y, to.y, t),
    distance: lerp(from.distance, to.distance, t),
    timeMs: lerp(from.timeMs, to.timeMs, t),
    radius: lerp(from.radius, to.radius, t),
    amount: lerp(from.amount, to.amount, t),
    load: lerp(from.load, to.load, t),
  };
}

/**
 * Calls `painter.stamp(state, dab, weight)`, where the weight is the number of dabs that this one
 * stands for: those closer than `painter.closestSpacing` of their width are merged.
 */
export function createStamping(brush, painter, seed) {
  const spacedWidth = painter.spacedWidth ?? 1;
  const spacing = (spacedWidth * brush.spacing) / 100;
  const stepShare = Math.max(spacing, spacedWidth * painter.closestSpacing);
  const buildUpPerMs = (FULL_BUILD_UP_PER_MS * brush.buildUp) / 100;

  const sketchedShare = Math.max(stepShare, spacedWidth * SKETCHED_SPACING);
  const stepOf = ({ isSketch }, { radius }) =>
    Math.max(SHORTEST_STEP_PX, (isSketch ? sketchedShare : stepShare) * 2 * radius);
  const weightOf = (state, dab) =>
    stepOf(state, dab) / (spacing * Math.max(NARROWEST_SPACED_PX, 2 * dab.radius));

  function scattered(dab, index) {
    const offset = (brush.scatter / 50) * dab.radius * randomAt(seed, 2 * index);
    const turn = 2 * Math.PI * randomAt(seed, 2 * index + 1);
    return { ...dab, x: dab.x + offset * Math.cos(turn), y: dab.y + offset * Math.sin(turn) };
  }

  function stamp(state, dab, weight) {
    const builtUp = buildUpPerMs * (dab.timeMs - (state.stamped ?? dab).timeMs);
    painter.stamp(state, brush.scatter ? scattered(dab, state.count) : dab, weight + builtUp);
    state.stamped = dab;
    state.count++;
  }

  /** A pen that presses harder where it landed makes its first dab grow. */
  const hasSwollen = ({ stamped }, dab) =>
    dab.distance < SHORTEST_STEP_PX + stepShare * 2 * stamped.radius &&
    (dab.radius > 1.25 * stamped.radius + 0.25 || dab.amount > 1.25 * stamped.amount + 0.05);

  return {
    follow(state, dab) {
      const { last } = state;
      state.last = dab;
      if (!last) return stamp(state, dab, 1);

      const steps =
        (2 * (dab.distance - last.distance)) / (stepOf(state, last) + stepOf(state, dab));
      let next = 1 - state.progress;
      for (; next <= steps; next++) {
        const placed = dabBetween(last, dab, next / steps);
        stamp(state, placed, weightOf(state, placed));
      }
      state.progress = 1 - (next - steps);

      if (hasSwollen(state, dab)) stamp(state, dab, 1);
      else if (buildUpPerMs && dab.timeMs - state.stamped.timeMs >= HELD_STEP_MS)
        stamp(state, dab, 0);
    },

    isCaughtUp: () => true,
    widestSketch: 0,

    finish(state) {
      const { last, stamped, progress } = state;
      if (!last || brush.spacing > WIDEST_JOINED_SPACING) return;
      if (progress > 0) stamp(state, last, progress * weightOf(state, last));
      // One dab would not reach into the grain, so a tap is worth a whole pass of the brush.
      const shortfall = 1 - last.distance / (2 * stamped.radius);
      if (brush.grain && shortfall > 0) stamp(state, stamped, shortfall / spacing);
    },
  };
}
