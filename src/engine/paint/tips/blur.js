// Blurring: a soft ribbon reveals a blurred copy of the layer, made block by block as the brush arrives.
import { FULL_INK, INK_PER_DENSITY } from '../levels';
import { lerp } from '../maths';
import { BLOCK, LARGEST_CELL, MARGIN_CELLS, blurBlock } from './blurredBlock';
import { PROFILE_PEAK, createProfiles } from './profiles';
import { ONE, OUTLINE } from './runs';

const BLOCK_WORK = 4 * BLOCK * BLOCK;

/** How far past its tip a blur may read. */
export const BLUR_REACH = BLOCK + MARGIN_CELLS * LARGEST_CELL;

/** A ribbon's painter. Larger and stronger brushes blur over larger cells. */
export function createBlurrer(surface, brush) {
  const strength = brush.strength / 100;
  const profileAt = createProfiles(brush.hardness / 100, 1);
  const wantedCell = lerp(0.25, 1, strength) * (1.6 + brush.size / 18);
  const cell = Math.max(
    1,
    Math.min(LARGEST_CELL, 1 << Math.round(Math.log2(Math.max(1, wantedCell)))),
  );
  const inkPerProfile = (lerp(0.4, 6, strength) * INK_PER_DENSITY) / PROFILE_PEAK;
  const blurredBlocks = new Set();

  function blurUnder(tile, { index, end, step }) {
    const top = (index >> 8) & -BLOCK;
    const last = Math.max(index, end - step) & 255;
    for (let left = Math.min(index, end - step) & 255 & -BLOCK; left <= last; left += BLOCK) {
      const block = (tile.top + top) * surface.width + tile.left + left;
      if (blurredBlocks.has(block)) continue;
      blurredBlocks.add(block);
      blurBlock(surface, tile, left, top, cell);
      surface.work += BLOCK_WORK;
    }
  }

  function begin(state, { from, to }) {
    const fade = profileAt(Math.max(from.radius, to.radius));
    const inkShare = (inkPerProfile * (from.amount + to.amount)) / 2;
    return (tile, run) => {
      blurUnder(tile, run);
      const { ink } = tile;
      const { end, step, squareCurve } = run;
      const profile = fade;
      const outline = OUTLINE * ONE;
      const full = FULL_INK;
      let { square, squareStep } = run;
      for (let index = run.index; index !== end; index += step) {
        if (square < outline) {
          const sum = ink[index] + profile[square >> 16] * inkShare;
          ink[index] = sum < full ? sum : full;
        }
        square += squareStep;
        squareStep += squareCurve;
      }
      return true;
    };
  }

  return { begin, hasNoEdge: true, capShare: 1, tightestTurn: 0.55, pixelWork: 4 };
}
