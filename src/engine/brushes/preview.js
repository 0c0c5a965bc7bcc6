// Paints a sample stroke with the real engine, for the Brush Panel's list.
import { createStroke } from '../paint';
import { TILE_SIZE, tileKey } from '../tiles/grid';
import { imageFromPixels, pngDataUri, using } from '../tiles/images';
import { toolOfBrush } from './presets';

const SAMPLE_COUNT = 48;
const SAMPLE_GAP_MS = 10;
const WARM_UP_SIDE = 24;
const STRIPE_COLOURS = [
  [231, 76, 60, 255],
  [255, 217, 61, 255],
  [43, 75, 255, 255],
  [36, 211, 154, 255],
];

/** One wave from left to right that swells and fades in pressure. */
function wave(width, height, size) {
  const margin = size / 2 + height / 10;
  return Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) => {
    const share = index / SAMPLE_COUNT;
    return {
      x: margin + (width - 2 * margin) * share,
      y: height / 2 - (height / 2 - margin) * Math.sin(share * 2 * Math.PI),
      pressure: 0.25 + 0.75 * Math.sin(share * Math.PI),
      timeMs: index * SAMPLE_GAP_MS,
    };
  });
}

/** A tile of upright stripes, since erasers and smudges show only on paint. */
function stripedTile() {
  const stripeWidth = TILE_SIZE / 8;
  const tile = new Uint8Array(TILE_SIZE * TILE_SIZE * 4);
  for (let x = 0; x < TILE_SIZE; x++) {
    tile.set(STRIPE_COLOURS[Math.floor(x / stripeWidth) % STRIPE_COLOURS.length], x * 4);
  }
  for (let filled = TILE_SIZE * 4; filled < tile.length; filled *= 2)
    tile.copyWithin(filled, 0, filled);
  return tile;
}

function joinTiles(tileAt, width, height) {
  const pixels = new Uint8Array(width * height * 4);
  for (let left = 0; left < width; left += TILE_SIZE) {
    const rowBytes = Math.min(TILE_SIZE, width - left) * 4;
    for (let y = 0; y < height; y++) {
      const tile = tileAt(tileKey(left / TILE_SIZE, Math.floor(y / TILE_SIZE)));
      const start = (y % TILE_SIZE) * TILE_SIZE * 4;
      if (tile) pixels.set(tile.subarray(start, start + rowBytes), (y * width + left) * 4);
    }
  }
  return pixels;
}

/** The pixels of a sample stroke. A brush too large for the picture is shown smaller. */
function paintSample(brush, colour, width, height) {
  const size = Math.min(brush.size, Math.round(height / 2));
  const ground = toolOfBrush(brush) === 'brush' ? undefined : stripedTile();
  const stroke = createStroke({
    brush: { ...brush, size },
    colour,
    pointer: 'pen',
    width,
    height,
    readTile: () => ground,
  });
  stroke.add(wave(width, height, size));
  stroke.end();
  while (stroke.advance(SAMPLE_COUNT * SAMPLE_GAP_MS));
  return joinTiles((key) => stroke.tiles.get(key) ?? ground, width, height);
}

/** Makes a brush's paper and tables and runs its code, so that its first stroke stalls on neither. */
export function warmUpBrush(brush) {
  const stroke = createStroke({
    brush,
    colour: '#000000',
    pointer: 'pen',
    width: WARM_UP_SIDE,
    height: WARM_UP_SIDE,
    readTile: () => undefined,
  });
  for (const sample of wave(20 * WARM_UP_SIDE, WARM_UP_SIDE, 0).slice(0, 6)) {
    stroke.add([sample]);
    stroke.advance(sample.timeMs);
  }
  stroke.end();
  while (stroke.advance(0));
}

/** A PNG data URI of `width` by `height` pixels. */
export function renderBrushPreview(graphics, { brush, colour, ...picture }) {
  const width = Math.round(picture.width);
  const height = Math.round(picture.height);
  const pixels = paintSample(brush, colour, width, height);
  return using(imageFromPixels(graphics, pixels, width, height), (image) =>
    pngDataUri(graphics, image),
  );
}
