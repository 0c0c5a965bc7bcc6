// Blurring: a soft tip reveals a blurred copy of the layer, made block by block as the brush arrives.
import { TILE_SIZE } from '../../tiles/grid';
import { lerp } from '../maths';
import { boxRound } from './halfPlanes';
import { createSoftTip } from './soft';

const BLOCK = 32;
// Two channels are summed in one word, and 255 × 11² is the most that 15 bits hold.
const WIDEST_KERNEL = 11;
const PAIR = 0x00ff00ff;
const PIXEL_WORK = 3;
const PATCH_SIDE = BLOCK + 2 * WIDEST_KERNEL;

/** How far past its dabs a blur may read. */
export const BLUR_REACH = BLOCK + WIDEST_KERNEL;

const patch = new Int32Array(PATCH_SIDE * PATCH_SIDE);
const turned = new Int32Array(PATCH_SIDE * BLOCK);
const redBlueSums = new Int32Array(PATCH_SIDE + 1);
const greenAlphaSums = new Int32Array(PATCH_SIDE + 1);

/** Copies a square of the layer into `patch`, repeating the canvas's edge. True if it is all one colour. */
function readPatch({ width, height, baseOf }, left, top, side) {
  const pixels = patch;
  let differences = 0;
  for (let row = 0, at = 0; row < side; row++) {
    const y = Math.max(0, Math.min(height - 1, top + row));
    for (let x = left; x < left + side;) {
      const column = Math.max(0, Math.min(width - 1, x));
      const base = baseOf(column >> 8, y >> 8);
      const count = column === x ? Math.min(left + side, width, (x | 255) + 1) - x : 1;
      const start = ((y & 255) << 8) | (column & 255);
      const first = at ? pixels[0] : base[start];
      for (let index = start; index < start + count; index++)
        differences |= (pixels[at++] = base[index]) ^ first;
      x += count;
    }
  }
  return differences === 0;
}

/**
 * Blurs one line of BLOCK + 2 × (kernel - 1) pixels into BLOCK pixels that lie `stride` apart. Two running
 * sums of `kernel` values each, one over the other, give a triangle of weights at a fixed cost a pixel.
 */
function blurLine(source, start, kernel, target, targetStart, stride) {
  const [redBlues, greenAlphas, pair] = [redBlueSums, greenAlphaSums, PAIR];
  const scale = Math.round(0x400000 / (kernel * kernel));
  const boxCount = BLOCK + kernel - 1;
  let redBlue = 0;
  let greenAlpha = 0;
  for (let at = 0; at < kernel - 1; at++) {
    redBlue += source[start + at] & pair;
    greenAlpha += (source[start + at] >> 8) & pair;
  }
  let redBlueTotal = 0;
  let greenAlphaTotal = 0;
  for (let box = 0, out = targetStart; box < boxCount; box++) {
    const entering = source[start + box + kernel - 1];
    const leaving = source[start + box];
    redBlueTotal += redBlues[box] = redBlue += entering & pair;
    greenAlphaTotal += greenAlphas[box] = greenAlpha += (entering >> 8) & pair;
    redBlue -= leaving & pair;
    greenAlpha -= (leaving >> 8) & pair;
    const oldest = box - kernel + 1;
    if (oldest < 0) continue;
    target[out] =
      (((redBlueTotal & 0xffff) * scale + 0x200000) >> 22) |
      ((((greenAlphaTotal & 0xffff) * scale + 0x200000) >> 22) << 8) |
      ((((redBlueTotal >> 16) * scale + 0x200000) >> 22) << 16) |
      ((((greenAlphaTotal >> 16) * scale + 0x200000) >> 22) << 24);
    out += stride;
    redBlueTotal -= redBlues[oldest];
    greenAlphaTotal -= greenAlphas[oldest];
  }
}

function blurBlock(surface, tile, left, top, kernel) {
  const side = BLOCK + 2 * (kernel - 1);
  const start = (top << 8) + left;
  if (readPatch(surface, tile.left + left - kernel + 1, tile.top + top - kernel + 1, side)) {
    for (let row = start; row < start + BLOCK * TILE_SIZE; row += TILE_SIZE)
      tile.blurred.fill(patch[0], row, row + BLOCK);
    surface.work += side * side;
    return;
  }
  // The first pass writes rows as columns, so that the second can read along rows too.
  for (let row = 0; row < side; row++) blurLine(patch, row * side, kernel, turned, row, side);
  for (let column = 0; column < BLOCK; column++)
    blurLine(turned, column * side, kernel, tile.blurred, start + column, TILE_SIZE);
  surface.work += (side + BLOCK) * side * PIXEL_WORK;
}

export function createBlurTip(surface, brush) {
  const spread = lerp(0.15, 1, brush.strength / 100) * (2 + brush.size / 5);
  const kernel = Math.max(2, Math.min(WIDEST_KERNEL, Math.round(spread))) | 0;
  const softTip = createSoftTip(surface, {
    ...brush,
    flow: Math.round(lerp(15, 80, brush.strength / 100)),
  });
  const blurredBlocks = new Set();

  function stamp(state, dab, weight) {
    surface.visit(boxRound(dab, dab, 1, 0.5), (tile, left, top, right, bottom) => {
      for (let y = top - (top % BLOCK); y < bottom; y += BLOCK) {
        for (let x = left - (left % BLOCK); x < right; x += BLOCK) {
          const block = (tile.top + y) * surface.width + tile.left + x;
          const awayX = Math.max(0, Math.abs(tile.left + x + BLOCK / 2 - dab.x) - BLOCK / 2);
          const awayY = Math.max(0, Math.abs(tile.top + y + BLOCK / 2 - dab.y) - BLOCK / 2);
          if (blurredBlocks.has(block) || Math.hypot(awayX, awayY) > dab.radius + 0.5) continue;
          blurredBlocks.add(block);
          blurBlock(surface, tile, x, y, kernel);
        }
      }
    });
    softTip.stamp(state, dab, weight);
  }

  return { ...softTip, stamp };
}
