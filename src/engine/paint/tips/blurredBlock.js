// Blurs one block of the layer: averages it over small cells, smooths those, and interpolates between them.
// The cost is the same however wide the blur. Two channels share each word, as in `mixPixels`.

export const BLOCK = 32;
export const LARGEST_CELL = 8;
// One ring of cells for smoothing and one for interpolating.
export const MARGIN_CELLS = 2;

const MOST_CELLS = (BLOCK + 2 * MARGIN_CELLS) ** 2;
const redBlues = new Int32Array(MOST_CELLS);
const greenAlphas = new Int32Array(MOST_CELLS);
const smoothed = new Int32Array(MOST_CELLS);

/** Past the canvas's edge its last pixels are repeated, so that nothing bleeds in from outside. */
function averageCells({ width, height, baseOf }, left, top, cell, side) {
  const shift = 2 * Math.log2(cell);
  const half = ((cell * cell) >> 1) * 0x10001;
  for (let at = 0; at < side * side; at++) {
    const cellLeft = left + (at % side) * cell;
    const cellTop = top + ((at / side) | 0) * cell;
    const isInside =
      cellLeft >= 0 && cellTop >= 0 && cellLeft + cell <= width && cellTop + cell <= height;
    let base = isInside ? baseOf(cellLeft >> 8, cellTop >> 8) : null;
    let redBlue = half;
    let greenAlpha = half;
    for (let y = cellTop; y < cellTop + cell; y++) {
      const toIndex = ((y & 255) << 8) - (cellLeft & ~255);
      for (let x = cellLeft, end = cellLeft + cell; x < end; x++) {
        let index = x + toIndex;
        if (!isInside) {
          const column = Math.max(0, Math.min(width - 1, x));
          const row = Math.max(0, Math.min(height - 1, y));
          base = baseOf(column >> 8, row >> 8);
          index = ((row & 255) << 8) | (column & 255);
        }
        const pixel = base[index];
        redBlue += pixel & 0xff00ff;
        greenAlpha += (pixel >> 8) & 0xff00ff;
      }
    }
    redBlues[at] = (redBlue >> shift) & 0xff00ff;
    greenAlphas[at] = (greenAlpha >> shift) & 0xff00ff;
  }
}

/** Weights of 1, 2, 1 both ways. The outermost ring of cells is left meaningless. */
function smoothCells(cells, side) {
  const rows = smoothed;
  const count = side * side;
  for (let at = 1; at < count - 1; at++) rows[at] = cells[at - 1] + 2 * cells[at] + cells[at + 1];
  for (let at = side; at < count - side; at++) {
    cells[at] = ((rows[at - side] + 2 * rows[at] + rows[at + side] + 0x80008) >> 4) & 0xff00ff;
  }
}

/** Bilinear, with weights in 16ths. A pixel's centre is half a pixel into its cell. */
function interpolate(target, start, cell, side) {
  const step = 16 / cell;
  const origin = 16 * MARGIN_CELLS - 8 + step / 2;
  for (let row = 0; row < BLOCK; row++) {
    const down = origin + row * step;
    const below = down & 15;
    const above = 16 - below;
    let at = (down >> 4) * side + (origin >> 4);
    let right = origin & 15;
    let redBlue = redBlues[at] * above + redBlues[at + side] * below;
    let greenAlpha = greenAlphas[at] * above + greenAlphas[at + side] * below;
    for (let index = start + (row << 8), end = index + BLOCK; index < end; right -= 16) {
      at++;
      const redBlueRise = redBlues[at] * above + redBlues[at + side] * below - redBlue;
      const greenAlphaRise = greenAlphas[at] * above + greenAlphas[at + side] * below - greenAlpha;
      for (; right < 16 && index < end; right += step) {
        target[index++] =
          (((redBlue * 16 + redBlueRise * right + 0x7f007f) >> 8) & 0xff00ff) |
          ((greenAlpha * 16 + greenAlphaRise * right + 0x7f007f) & ~0xff00ff);
      }
      redBlue += redBlueRise;
      greenAlpha += greenAlphaRise;
    }
  }
}

/** Fills the block at (left, top) of the tile's `blurred` plane. `cell` is 1, 2, 4 or 8 pixels. */
export function blurBlock(surface, tile, left, top, cell) {
  const side = BLOCK / cell + 2 * MARGIN_CELLS;
  const margin = MARGIN_CELLS * cell;
  averageCells(surface, tile.left + left - margin, tile.top + top - margin, cell, side);
  smoothCells(redBlues, side);
  smoothCells(greenAlphas, side);
  interpolate(tile.blurred, (top << 8) + left, cell, side);
}
