// A tile as Skia images. Under the brush it is patched with strips, so that a frame copies, and the
// graphics chip takes in, only the rows that changed.
import { TILE_SIZE } from '../tiles/grid';
import { imageFromPixels } from '../tiles/images';
import { drawSampled } from './sampling';

const BAND_ROWS = 16;
const BAND_COUNT = TILE_SIZE / BAND_ROWS;
const ROW_BYTES = TILE_SIZE * 4;
// A strip reaches past the bands that it shows, so that filtering and rounding leave no seam.
const OVERLAP_ROWS = 4;

function releaseStrip(strip) {
  if (strip && --strip.uses === 0) strip.image.dispose();
}

export class TileImage {
  /** Starts as a copy of `original`, or else must be given the whole tile by `patch`. */
  constructor(graphics, original) {
    this.graphics = graphics;
    // For each band of rows, the strip that shows it.
    this.strips = original ? original.strips.slice() : new Array(BAND_COUNT).fill(null);
    if (original) for (const strip of this.strips) strip.uses++;
  }

  /** Takes the rows from `top` up to `bottom` from the tile's pixels. */
  patch(pixels, top = 0, bottom = TILE_SIZE) {
    const { strips } = this;
    const firstBand = Math.floor(Math.max(0, top - OVERLAP_ROWS) / BAND_ROWS);
    const endBand = Math.ceil(Math.min(TILE_SIZE, bottom + OVERLAP_ROWS) / BAND_ROWS);
    // Freed first, so that the new strip can have their memory.
    for (let band = firstBand; band < endBand; band++) releaseStrip(strips[band]);
    const firstRow = Math.max(0, firstBand * BAND_ROWS - OVERLAP_ROWS);
    const endRow = Math.min(TILE_SIZE, endBand * BAND_ROWS + OVERLAP_ROWS);
    const rows = pixels.subarray(firstRow * ROW_BYTES, endRow * ROW_BYTES);
    const image = imageFromPixels(this.graphics, rows, TILE_SIZE, endRow - firstRow);
    const strip = { image, firstRow, uses: endBand - firstBand };
    for (let band = firstBand; band < endBand; band++) strips[band] = strip;
    return this;
  }

  draw(canvas, { x, y }, crisp, paint) {
    const { graphics, strips } = this;
    for (let first = 0, end = 1; first < BAND_COUNT; first = end++) {
      const { image, firstRow } = strips[first];
      while (strips[end] === strips[first]) end++;
      const isWhole = end - first === BAND_COUNT;
      if (!isWhole) {
        // The tile's own outline is left to the image, so that it meets its neighbours exactly.
        const top = y + (first === 0 ? -TILE_SIZE : first * BAND_ROWS);
        const bottom = y + (end === BAND_COUNT ? 2 * TILE_SIZE : end * BAND_ROWS);
        const bands = { x: x - TILE_SIZE, y: top, width: 3 * TILE_SIZE, height: bottom - top };
        canvas.save();
        canvas.clipRect(bands, graphics.ClipOp.Intersect, false);
      }
      drawSampled(graphics, canvas, image, { x, y: y + firstRow }, crisp, paint);
      if (!isWhole) canvas.restore();
    }
  }

  dispose() {
    this.strips.forEach(releaseStrip);
  }
}
