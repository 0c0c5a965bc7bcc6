// Blurs one block of the layer: averages it over small cells, smooths those, and interpolates between them.
// The cost is the same however wide the blur. In opaque paint two channels share each word, as in `mixPixels`.
// Elsewhere, rounding premultiplied channels would shift the colour, so they stay whole until divided by alpha.

export const BLOCK = 32;
export const LARGEST_CELL = 8;
// One ring of cells for smoothing and one for interpolating.
export const MARGIN_CELLS = 2;

const MOST_CELLS = (BLOCK + 2 * MARGIN_CELLS) ** 2;
const redBlues = new Int32Array(MOST_CELLS);
const greenAlphas = new Int32Array(MOST_CELLS);
const smoothed = new Int32Array(MOST_CELLS);
const CHANNELS = Array.from({ length: 4 }, () => new Int32Array(MOST_CELLS));

/**
 * Past the canvas's edge its last pixels are repeated, so that nothing bleeds in from outside.
 * True if all is opaque, or all is clear.
 */
function sumCells({ width, height, baseOf }, left, top, cell, side) {
  let unevenness = 0;
  for (let at = 0; at < side * side; at++) {
    const cellLeft = left + (at % side) * cell;
    const cellTop = top + ((at / side) | 0) * cell;
    const isInside =
      cellLeft >= 0 && cellTop >= 0 && cellLeft + cell <= width && cellTop + cell <= height;
    let base = isInside ? baseOf(cellLeft >> 8, cellTop >> 8) : null;
    let redBlue = 0;
    let greenAlpha = 0;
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
    redBlues[at] = redBlue;
    greenAlphas[at] = greenAlpha;
    unevenness |= greenAlpha ^ greenAlphas[0];
  }
  return unevenness >> 16 === 0 && (greenAlphas[0] >> 16) % (255 * cell * cell) === 0;
}

/** Weights of 1, 2, 1 both ways, which sum to 16. The outermost ring of cells is left meaningless. */
function smoothCells(cells, side) {
  const rows = smoothed;
  const count = side * side;
  for (let at = 1; at < count - 1; at++) rows[at] = cells[at - 1] + 2 * cells[at] + cells[at + 1];
  for (let at = side; at < count - side; at++) {
    cells[at] = rows[at - side] + 2 * rows[at] + rows[at + side];
  }
}

/** Divides both channels of each word by 2 to the power of `shift`. */
function dividePairs(cells, count, shift) {
  const half = ((1 << shift) >> 1) * 0x10001;
  for (let at = 0; at < count; at++) cells[at] = ((cells[at] + half) >> shift) & 0xff00ff;
}

/** Bilinear, with weights in 16ths. A pixel's centre is half a pixel into its cell. */
function interpolatePairs(target, start, cell, side) {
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

function splitPairs(count) {
  const [reds, greens, blues, alphas] = CHANNELS;
  for (let at = 0; at < count; at++) {
    reds[at] = redBlues[at] & 0xffff;
    blues[at] = redBlues[at] >> 16;
    greens[at] = greenAlphas[at] & 0xffff;
    alphas[at] = greenAlphas[at] >> 16;
  }
}

/** Like `interpolatePairs`, but with a word for each channel. */
function interpolateChannels(target, start, cell, side) {
  const [reds, greens, blues, alphas] = CHANNELS;
  const step = 16 / cell;
  const origin = 16 * MARGIN_CELLS - 8 + step / 2;
  const perCell = 1 / cell;
  const toLevel = 1 / (cell * cell * 16 * 16);
  for (let row = 0; row < BLOCK; row++) {
    const down = origin + row * step;
    const below = down & 15;
    const above = 16 - below;
    let at = (down >> 4) * side + (origin >> 4);
    let right = (origin & 15) / 16;
    let red = reds[at] * above + reds[at + side] * below;
    let green = greens[at] * above + greens[at + side] * below;
    let blue = blues[at] * above + blues[at + side] * below;
    let alpha = alphas[at] * above + alphas[at + side] * below;
    for (let index = start + (row << 8), end = index + BLOCK; index < end; right--) {
      at++;
      const redRise = reds[at] * above + reds[at + side] * below - red;
      const greenRise = greens[at] * above + greens[at + side] * below - green;
      const blueRise = blues[at] * above + blues[at + side] * below - blue;
      const alphaRise = alphas[at] * above + alphas[at + side] * below - alpha;
      const varies = redRise | greenRise | blueRise | alphaRise;
      for (const first = index; right < 1 && index < end; right += perCell) {
        if (!varies && index > first) {
          target[index++] = target[first];
          continue;
        }
        const exact = alpha + alphaRise * right;
        const level = (exact * toLevel + 0.5) | 0;
        const fit = exact && 255 / exact;
        target[index++] =
          ((red + redRise * right) * fit + 0.5) |
          (((green + greenRise * right) * fit + 0.5) << 8) |
          (((blue + blueRise * right) * fit + 0.5) << 16) |
          (level << 24);
      }
      red += redRise;
      green += greenRise;
      blue += blueRise;
      alpha += alphaRise;
    }
  }
}

/**
 * Fills the block at (left, top) of the tile's `blurred` plane, which is not premultiplied.
 * `cell` is 1, 2, 4 or 8 pixels.
 */
export function blurBlock(surface, tile, left, top, cell) {
  const side = BLOCK / cell + 2 * MARGIN_CELLS;
  const margin = MARGIN_CELLS * cell;
  const start = (top << 8) + left;
  if (sumCells(surface, tile.left + left - margin, tile.top + top - margin, cell, side)) {
    for (const pairs of [redBlues, greenAlphas]) {
      dividePairs(pairs, side * side, 2 * Math.log2(cell));
      smoothCells(pairs, side);
      dividePairs(pairs, side * side, 4);
    }
    interpolatePairs(tile.blurred, start, cell, side);
  } else {
    splitPairs(side * side);
    for (const channel of CHANNELS) smoothCells(channel, side);
    interpolateChannels(tile.blurred, start, cell, side);
  }
}
