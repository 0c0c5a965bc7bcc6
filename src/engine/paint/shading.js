// Turns a tile's ink into pixels over the untouched layer, once a frame and only where the level changed.
import { blendFor } from './blends';
import { levelTable } from './levels';
import { PLANE_LENGTH } from './planes';
import { paperTooth, washClouds } from './textures';

const frameMarks = new Int32Array(PLANE_LENGTH);

// A finder looks up the level of each pixel from `index` to `end`. It appends those that changed to
// `marks`, as `index << 8 | level`, and returns the new count. `levelTable` explains the indices.

function findPlain({ ink, shown }, index, end, marks, count, { table }) {
  for (; index < end; index++) {
    const level = table[ink[index] >> 4];
    if (level !== shown[index]) marks[count++] = (index << 8) | (shown[index] = level);
  }
  return count;
}

function findGrained({ ink, shown }, index, end, marks, count, { table, tooth }) {
  for (; index < end; index++) {
    const level = table[((ink[index] >> 7) << 5) | (tooth[index] >> 3)];
    if (level !== shown[index]) marks[count++] = (index << 8) | (shown[index] = level);
  }
  return count;
}

/** The texture is three parts cloud, at twice its size and moved by `offset`, to one part paper. */
function findWashed(
  { ink, shown, left, top },
  index,
  end,
  marks,
  count,
  { table, tooth, clouds, offset },
) {
  const cloudRow = (((top + (index >> 8) + (offset >> 9)) >> 1) & 255) << 8;
  const toCloudX = left + (offset & 511) - (index & ~255);
  for (; index < end; index++) {
    const texture = 3 * clouds[cloudRow | (((index + toCloudX) >> 1) & 255)] + tooth[index];
    const level = table[((ink[index] >> 7) << 5) | (texture >> 5)];
    if (level !== shown[index]) marks[count++] = (index << 8) | (shown[index] = level);
  }
  return count;
}

/** Returns `shade(tile)`. A tile's `colours` or `blurred` plane, if it has one, replaces the colour. */
export function createShading({ surface, brush, colour, action, alphaLock, isSolid, patternSeed }) {
  const blend = blendFor(action, alphaLock, colour);
  const marksClear = !alphaLock && action !== 'erase';
  const find = brush.grain ? findGrained : brush.wetEdge ? findWashed : findPlain;
  const lookups = {
    table: levelTable(brush, isSolid),
    tooth: find === findPlain ? null : paperTooth(brush.grainSize),
    clouds: find === findWashed ? washClouds() : null,
    offset: patternSeed,
  };

  return (tile) => {
    if (!blend || (tile.isClear && !marksClear)) return;
    const { dirty, colours } = tile;
    let count = 0;
    for (let row = dirty.top; row < dirty.bottom; row++) {
      const first = (row << 8) + dirty.from[row];
      const end = (row << 8) + dirty.to[row];
      if (first >= end) continue;
      // A mixed colour can change where the level does not, so those pixels start again from the layer.
      if (colours && tile.pixels) {
        tile.shown.fill(0, first, end);
        surface.resultOf(tile).set(tile.base.subarray(first, end), first);
      }
      count = find(tile, first, end, frameMarks, count, lookups);
    }
    if (count > 0)
      blend(surface.resultOf(tile), tile.base, frameMarks, count, colours ?? tile.blurred);
  };
}
