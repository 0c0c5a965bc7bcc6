// The browser's twin of index.js. With a JIT these loops are several times faster than CanvasKit.
import { TILE_BYTES, TILE_SIZE } from '../tiles/grid';
import { readPixels } from '../tiles/images';
import { canvasRect } from '../tiles/rects';
import { invert } from '../layers/placement';

const PHASES = 1024;

// Catmull-Rom's four weights at each step of the way between two pixels.
const WEIGHTS = Float32Array.from({ length: 4 * (PHASES + 1) }, (_, at) => {
  const distance = Math.abs((at >> 2) / PHASES + 1 - (at & 3));
  return distance < 1
    ? (1.5 * distance - 2.5) * distance ** 2 + 1
    : ((2.5 - 0.5 * distance) * distance - 4) * distance + 2;
});

function isFlat(words, first, width) {
  const word = words[first];
  for (let at = first; at < first + 4 * width; at += width) {
    if ((words[at] ^ word) | (words[at + 1] ^ word) | (words[at + 2] ^ word)) return false;
    if (words[at + 3] !== word) return false;
  }
  return true;
}

const levelOf = (value, most) => Math.max(0, Math.min(most, (value + 0.5) | 0));

// The square of 4 × 4 pixels from `first`, by the weights that start at `across` and `down`.
function weighedPixel(bytes, first, width, across, down) {
  const w0 = WEIGHTS[across];
  const w1 = WEIGHTS[across + 1];
  const w2 = WEIGHTS[across + 2];
  const w3 = WEIGHTS[across + 3];
  let red = 0;
  let green = 0;
  let blue = 0;
  let alpha = 0;
  for (let row = 0, at = first * 4; row < 4; row++, at += width * 4) {
    const w = WEIGHTS[down + row];
    red += w * (w0 * bytes[at] + w1 * bytes[at + 4] + w2 * bytes[at + 8] + w3 * bytes[at + 12]);
    green +=
      w * (w0 * bytes[at + 1] + w1 * bytes[at + 5] + w2 * bytes[at + 9] + w3 * bytes[at + 13]);
    blue +=
      w * (w0 * bytes[at + 2] + w1 * bytes[at + 6] + w2 * bytes[at + 10] + w3 * bytes[at + 14]);
    alpha +=
      w * (w0 * bytes[at + 3] + w1 * bytes[at + 7] + w2 * bytes[at + 11] + w3 * bytes[at + 15]);
  }
  const most = levelOf(alpha, 255);
  return (
    levelOf(red, most) | (levelOf(green, most) << 8) | (levelOf(blue, most) << 16) | (most << 24)
  );
}

const weightsAt = (fraction) => 4 * ((fraction * PHASES + 0.5) | 0);

export function sampleCubic({ graphics }, patch, matrix, clip) {
  const [width, height] = [patch.width(), patch.height()];
  const bytes = readPixels(graphics, patch.getCanvas(), canvasRect({ width, height }));
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, width * height);
  const [a, b, c, d, e, f] = invert(matrix);
  const tile = new Int32Array(TILE_SIZE * TILE_SIZE);
  for (let y = clip.y; y < clip.y + clip.height; y++) {
    for (let x = clip.x; x < clip.x + clip.width; x++) {
      // The corner of the square round this pixel's centre.
      const u = a * (x + 0.5) + b * (y + 0.5) + c - 1.5;
      const v = d * (x + 0.5) + e * (y + 0.5) + f - 1.5;
      // Wherever a tile sees the patch's rim, that rim is clear.
      if (u < 0 || v < 0 || u >= width - 3 || v >= height - 3) continue;
      const first = (v | 0) * width + (u | 0);
      tile[y * TILE_SIZE + x] = isFlat(words, first, width)
        ? words[first]
        : weighedPixel(bytes, first, width, weightsAt(u - (u | 0)), weightsAt(v - (v | 0)));
    }
  }
  return new Uint8Array(tile.buffer);
}

export function layOver(core, lower, upper) {
  const [below, above] = [lower.pixels, upper.pixels];
  const [lowerShare, upperShare] = [lower.opacity / 100, upper.opacity / 100];
  const tile = new Uint8Array(TILE_BYTES);
  for (let at = 0; at < TILE_BYTES; at += 4) {
    const topAlpha = above[at + 3] * upperShare;
    const seenShare = lowerShare * (1 - topAlpha / 255);
    const alpha = topAlpha + below[at + 3] * seenShare;
    if (alpha < 0.5) continue;
    tile[at + 3] = alpha + 0.5;
    const fit = tile[at + 3] / alpha;
    for (let byte = at; byte < at + 3; byte++) {
      tile[byte] = (above[byte] * upperShare + below[byte] * seenShare) * fit + 0.5;
    }
  }
  return tile;
}

// Null where the image's file is damaged.
export const pixelsOfImage = ({ graphics }, image) =>
  readPixels(graphics, image, canvasRect({ width: TILE_SIZE, height: TILE_SIZE }));
