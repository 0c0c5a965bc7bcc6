// Turns a tile's ink into pixels over the untouched layer, once a frame and only where the level changed.
import { blendFor } from './blends';
import { PLAIN_INK_SHIFT, TEXTURE_BITS, TEXTURED_INK_SHIFT, levelTable } from './levels';
import { shadesOf } from './pixels';
import { PLANE_LENGTH } from './planes';
import { paperTooth, washClouds } from './textures';

// The indices of the pixels to blend, filled by one of the three finders below.
const changed = new Uint16Array(PLANE_LENGTH);

const findPlain =
  (table) =>
  ({ ink, shown, dirty }, always) => {
    const [found, shift] = [changed, PLAIN_INK_SHIFT];
    let count = 0;
    for (let row = dirty.top; row < dirty.bottom; row++) {
      const end = (row << 8) + dirty.to[row];
      for (let index = (row << 8) + dirty.from[row]; index < end; index++) {
        const level = table[ink[index] >> shift];
        if (level === shown[index] && level < always) continue;
        shown[index] = level;
        found[count++] = index;
      }
    }
    return count;
  };

const findGrained =
  (table, tooth) =>
  ({ ink, shown, dirty }, always) => {
    const [found, shift, bits, spareBits] = [
      changed,
      TEXTURED_INK_SHIFT,
      TEXTURE_BITS,
      8 - TEXTURE_BITS,
    ];
    let count = 0;
    for (let row = dirty.top; row < dirty.bottom; row++) {
      const end = (row << 8) + dirty.to[row];
      for (let index = (row << 8) + dirty.from[row]; index < end; index++) {
        const level = table[((ink[index] >> shift) << bits) | (tooth[index] >> spareBits)];
        if (level === shown[index] && level < always) continue;
        shown[index] = level;
        found[count++] = index;
      }
    }
    return count;
  };

/** The texture is three parts cloud, at twice its size and moved by `offset`, to one part paper. */
const findWashed =
  (table, tooth, clouds, offset) =>
  ({ ink, shown, dirty, left, top }, always) => {
    const [found, shift, bits, spareBits] = [
      changed,
      TEXTURED_INK_SHIFT,
      TEXTURE_BITS,
      10 - TEXTURE_BITS,
    ];
    let count = 0;
    for (let row = dirty.top; row < dirty.bottom; row++) {
      const cloudRow = (((top + row + (offset >> 9)) >> 1) & 255) << 8;
      const toCloudX = left + (offset & 511) - (row << 8);
      const end = (row << 8) + dirty.to[row];
      for (let index = (row << 8) + dirty.from[row]; index < end; index++) {
        const texture = 3 * clouds[cloudRow | (((index + toCloudX) >> 1) & 255)] + tooth[index];
        const level = table[((ink[index] >> shift) << bits) | (texture >> spareBits)];
        if (level === shown[index] && level < always) continue;
        shown[index] = level;
        found[count++] = index;
      }
    }
    return count;
  };

function finderFor(brush, isSolid, patternSeed) {
  const table = levelTable(brush, isSolid);
  if (brush.grain) return findGrained(table, paperTooth(brush.grainSize));
  if (brush.wetEdge)
    return findWashed(table, paperTooth(brush.grainSize), washClouds(), patternSeed);
  return findPlain(table);
}

/** Returns `shade(tile)`. A tile's `colours` or `blurred` plane, if it has one, replaces the colour. */
export function createShading({ surface, brush, colour, action, alphaLock, isSolid, patternSeed }) {
  const shades = shadesOf(colour);
  const { blend, marksClear } = blendFor(action, alphaLock, shades);
  const find = finderFor(brush, isSolid, patternSeed);
  const onClear = marksClear ? shades : new Int32Array(256);

  function paintOneColour({ base, shown }, pixels, count) {
    const [found, clearPixels, blendPixel, paint] = [changed, onClear, blend, colour];
    for (let at = 0; at < count; at++) {
      const index = found[at];
      const under = base[index];
      pixels[index] =
        under === 0 ? clearPixels[shown[index]] : blendPixel(under, paint, shown[index]);
    }
  }

  function paintColours({ base, shown }, pixels, count, colours, fallback) {
    const [found, blendPixel] = [changed, blend];
    for (let at = 0; at < count; at++) {
      const index = found[at];
      pixels[index] = blendPixel(base[index], colours[index] || fallback, shown[index]);
    }
  }

  return (tile) => {
    if (tile.isClear && !marksClear) return;
    // Mixed colours can change where the level does not, so every level from 1 up is then blended.
    const count = find(tile, tile.colours ? 1 : 256);
    if (count === 0) return;
    const pixels = surface.resultOf(tile);
    if (tile.blurred) paintColours(tile, pixels, count, tile.blurred, 0);
    else if (tile.colours) paintColours(tile, pixels, count, tile.colours, colour);
    else paintOneColour(tile, pixels, count);
  };
}
