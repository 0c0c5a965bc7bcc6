// Turns a tile's ink into pixels over the untouched layer, once a frame and only where the level changed.
import { blendFor } from './blends';
import { levelTable } from './levels';
import { PLANE_LENGTH } from './planes';
import { paperTooth, washClouds } from './textures';

const frameMarks = new Int32Array(PLANE_LENGTH);

// A finder looks up the level of each dirty pixel. It lists those that changed in `marks`, as
// `index << 8 | level`, and returns their count. `levelTable` explains the indices.

function findPlain({ ink, shown, dirty }, marks, { table }) {
  const { from, to, bottom } = dirty;
  let count = 0;
  for (let row = dirty.top; row < bottom; row++) {
    for (let index = (row << 8) + from[row], end = (row << 8) + to[row]; index < end; index++) {
      const level = table[ink[index] >> 4];
      if (level !== shown[index]) marks[count++] = (index << 8) | (shown[index] = level);
    }
  }
  return count;
}

function findGrained({ ink, shown, dirty }, marks, { table, tooth }) {
  const { from, to, bottom } = dirty;
  let count = 0;
  for (let row = dirty.top; row < bottom; row++) {
    for (let index = (row << 8) + from[row], end = (row << 8) + to[row]; index < end; index++) {
      const level = table[((ink[index] >> 7) << 5) | (tooth[index] >> 3)];
      if (level !== shown[index]) marks[count++] = (index << 8) | (shown[index] = level);
    }
  }
  return count;
}

/**
 * The texture is three parts cloud, at twice its size and moved by `offset`, to one part paper. That is
 * dear and most of a wash stays as it was, so here `shown` holds ink and not levels.
 */
function findWashed({ ink, shown, dirty, left, top }, marks, { table, tooth, clouds, offset }) {
  const { from, to, bottom } = dirty;
  let count = 0;
  for (let row = dirty.top; row < bottom; row++) {
    const cloudRow = (((top + row + (offset >> 9)) >> 1) & 255) << 8;
    const toCloudX = left + (offset & 511) - (row << 8);
    for (let index = (row << 8) + from[row], end = (row << 8) + to[row]; index < end; index++) {
      if (ink[index] === shown[index]) continue;
      const texture = 3 * clouds[cloudRow | (((index + toCloudX) >> 1) & 255)] + tooth[index];
      const amount = (shown[index] = ink[index]);
      marks[count++] = (index << 8) | table[((amount >> 7) << 5) | (texture >> 5)];
    }
  }
  return count;
}

/** A mixed colour can change where the level does not, so dirty pixels start again from the layer. */
function startAgain({ base, shown, dirty }, pixels) {
  for (let row = dirty.top; row < dirty.bottom; row++) {
    const first = (row << 8) + dirty.from[row];
    const end = (row << 8) + dirty.to[row];
    if (first >= end) continue;
    shown.fill(0, first, end);
    pixels.set(base.subarray(first, end), first);
  }
}

const finderFor = (brush) => (brush.grain ? findGrained : brush.wetEdge ? findWashed : findPlain);

/** The type of a tile's `shown` plane. */
export const shownTypeFor = (brush) => (finderFor(brush) === findWashed ? Uint16Array : Uint8Array);

/** Returns `shade(tile)`. A tile's `colours` or `blurred` plane, if it has one, replaces the colour. */
export function createShading({ surface, brush, colour, action, alphaLock, isSolid, patternSeed }) {
  const blend = blendFor(action, alphaLock, colour);
  const marksClear = !alphaLock && action !== 'erase';
  const find = finderFor(brush);
  const lookups = {
    table: levelTable(brush, isSolid),
    tooth: find === findPlain ? null : paperTooth(brush.grainSize),
    clouds: find === findWashed ? washClouds() : null,
    offset: patternSeed,
  };

  return (tile) => {
    if (!blend || (tile.isClear && !marksClear)) return;
    const { colours } = tile;
    if (colours && tile.pixels) startAgain(tile, surface.resultOf(tile));
    const count = find(tile, frameMarks, lookups);
    if (count > 0)
      blend(surface.resultOf(tile), tile.base, frameMarks, count, colours ?? tile.blurred);
  };
}
