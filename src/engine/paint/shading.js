// Turns a tile's ink into pixels over the untouched layer, once a frame and only where the level changed.
import { blendFor } from './blends';
import { levelTable } from './levels';
import { PLANE_LENGTH } from './planes';
import { paperTooth, washClouds } from './textures';

const SHORTEST_FILLED_RUN = 12;

const frameMarks = new Int32Array(PLANE_LENGTH);
// Each run is its first index and its end. The list ends with -1.
const frameRuns = new Int32Array(PLANE_LENGTH / 4 + 1);

// A finder looks up the level of each dirty pixel. It lists those that changed in `marks`, as
// `index << 8 | level`, and returns their count. `levelTable` explains the indices.

/**
 * Goes four pixels at a time, on smooth paper or with its `toothQuads`. Where `fullRuns` is given, it
 * lists runs of full coat there instead.
 */
function findLevels({ inkPairs, shownQuads, dirty }, marks, { table, toothQuads }, fullRuns) {
  const { from, to, bottom } = dirty;
  const fullQuad = (table[table.length - 1] * 0x01010101) | 0;
  let count = 0;
  let runCount = 0;
  let runEnd = -1;
  for (let row = dirty.top; row < bottom; row++) {
    const end = (row << 6) + ((to[row] + 3) >> 2);
    for (let quad = (row << 6) + (from[row] >> 2); quad < end; quad++) {
      const first = inkPairs[quad << 1];
      const second = inkPairs[(quad << 1) | 1];
      let levels = fullQuad;
      if (toothQuads) {
        const tooth = toothQuads[quad];
        levels =
          table[((first >> 2) & 0x3fe0) | ((tooth >> 3) & 31)] |
          (table[((first >> 18) & 0x3fe0) | ((tooth >> 11) & 31)] << 8) |
          (table[((second >> 2) & 0x3fe0) | ((tooth >> 19) & 31)] << 16) |
          (table[((second >> 18) & 0x3fe0) | (tooth >>> 27)] << 24);
      } else if ((first & second) !== -1) {
        levels =
          table[(first >> 4) & 4095] |
          (table[first >>> 20] << 8) |
          (table[(second >> 4) & 4095] << 16) |
          (table[second >>> 20] << 24);
      }
      const changes = levels ^ shownQuads[quad];
      if (changes === 0) continue;
      shownQuads[quad] = levels;
      if (levels === -1 && fullRuns) {
        if (quad !== runEnd) {
          fullRuns[runCount] = quad << 2;
          runCount += 2;
        }
        runEnd = quad + 1;
        fullRuns[runCount - 1] = runEnd << 2;
        continue;
      }
      const mark = quad << 10;
      if (changes & 0xff) marks[count++] = mark | (levels & 255);
      if (changes & 0xff00) marks[count++] = mark | 0x100 | ((levels >> 8) & 255);
      if (changes & 0xff0000) marks[count++] = mark | 0x200 | ((levels >> 16) & 255);
      if (changes >>> 24) marks[count++] = mark | 0x300 | (levels >>> 24);
    }
  }
  if (fullRuns) fullRuns[runCount] = -1;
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

function fillRuns(pixels, runs, pixel) {
  for (let at = 0; runs[at] >= 0; at += 2) {
    const end = runs[at + 1];
    let index = runs[at];
    if (end - index >= SHORTEST_FILLED_RUN) pixels.fill(pixel, index, end);
    else while (index < end) pixels[index++] = pixel;
  }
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

const isWash = (brush) => brush.wetEdge > 0 && !brush.grain;

/** The type of a tile's `shown` plane. */
export const shownTypeFor = (brush) => (isWash(brush) ? Uint16Array : Uint8Array);

/** Returns `shade(tile)`. A tile's `colours` or `blurred` plane, if it has one, replaces the colour. */
export function createShading({ surface, brush, colour, action, alphaLock, isSolid, patternSeed }) {
  const blend = blendFor(action, alphaLock, colour);
  const marksClear = !alphaLock && action !== 'erase';
  const find = isWash(brush) ? findWashed : findLevels;
  const tooth = brush.grain || brush.wetEdge ? paperTooth(brush.grainSize) : null;
  // Whether a full coat is one and the same pixel, whatever lies under it.
  const isCoatEven =
    find === findLevels &&
    !alphaLock &&
    !brush.wetMix &&
    (action === 'cover' || action === 'erase');
  const fullRuns = isCoatEven ? frameRuns : null;
  const lookups = {
    table: levelTable(brush, isSolid),
    tooth,
    toothQuads: tooth && new Int32Array(tooth.buffer),
    clouds: find === findWashed ? washClouds() : null,
    offset: patternSeed,
  };

  return (tile) => {
    if (!blend || (tile.isClear && !marksClear)) return;
    const { colours } = tile;
    if (colours && tile.pixels) startAgain(tile, surface.resultOf(tile));
    const count = find(tile, frameMarks, lookups, fullRuns);
    if (fullRuns?.[0] >= 0)
      fillRuns(surface.resultOf(tile), fullRuns, action === 'erase' ? 0 : colour);
    if (count > 0)
      blend(surface.resultOf(tile), tile.base, frameMarks, count, colours ?? tile.blurred);
  };
}
