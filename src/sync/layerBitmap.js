// A layer's pixels as one media object: its PNG tiles with their positions. See docs/sync.md.
import { contentLimits, MAX_CANVAS_SIDE } from '../../rules/canvas';
import { MAX_MEDIA_BYTES } from '../../rules/sharing';
import { isWholePng, Refusal, TILE_SIZE, tileKey, tilePosition } from '../engine';

const MAGIC = 0x53444c42; // "SDLB"
const VERSION = 1;
const HEADER_BYTES = 8;
const ENTRY_BYTES = 8;
// A tile of pure noise takes 257 kB.
const MAX_TILE_BYTES = 320 * 1024;

const LIMITS = contentLimits({ width: MAX_CANVAS_SIDE, height: MAX_CANVAS_SIDE });
const isInRange = (index) =>
  index * TILE_SIZE >= LIMITS.x && index * TILE_SIZE < LIMITS.x + LIMITS.width;

const damaged = () => new Refusal('A layer on the server is damaged and cannot be read.');

const inReadingOrder = (a, b) => a.row - b.row || a.column - b.column;

/** Takes a layer's `tiles` map, and a function that resolves a tile id to its PNG. */
export async function packBitmap(tiles, pngOf) {
  const entries = Object.entries(tiles).map(([key, id]) => ({ ...tilePosition(key), id }));
  let size = HEADER_BYTES;
  for (const entry of entries.sort(inReadingOrder)) {
    entry.png = await pngOf(entry.id);
    size += ENTRY_BYTES + entry.png.length;
    if (size > MAX_MEDIA_BYTES) {
      throw new Refusal(
        `A layer is larger than the ${MAX_MEDIA_BYTES / 2 ** 20} MB that can sync.`,
      );
    }
  }

  const bytes = new Uint8Array(size);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, MAGIC);
  view.setUint16(4, VERSION);
  view.setUint16(6, entries.length);
  let at = HEADER_BYTES;
  for (const { column, row, png } of entries) {
    view.setInt16(at, column);
    view.setInt16(at + 2, row);
    view.setUint32(at + 4, png.length);
    bytes.set(png, at + ENTRY_BYTES);
    at += ENTRY_BYTES + png.length;
  }
  return bytes;
}

function readEntries(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length < HEADER_BYTES || view.getUint32(0) !== MAGIC) throw damaged();
  if (view.getUint16(4) > VERSION) {
    throw new Refusal('A layer was saved by a newer version of the app. Update the app.');
  }
  if (view.getUint16(4) !== VERSION) throw damaged();

  const entries = [];
  let at = HEADER_BYTES;
  for (let left = view.getUint16(6); left > 0; left--) {
    const start = at + ENTRY_BYTES;
    if (start > bytes.length) throw damaged();
    const length = view.getUint32(at + 4);
    const entry = { column: view.getInt16(at), row: view.getInt16(at + 2), start, length };
    const isPlaced = isInRange(entry.column) && isInRange(entry.row);
    const isInOrder = entries.length === 0 || inReadingOrder(entries.at(-1), entry) < 0;
    if (!isPlaced || !isInOrder || length > MAX_TILE_BYTES) throw damaged();
    entries.push(entry);
    at = start + length;
  }
  if (at !== bytes.length) throw damaged();
  return entries;
}

/** Resolves to a `tiles` map. `addPng(png, key)` stores one tile and resolves to its id. */
export async function unpackBitmap(bytes, addPng) {
  const tiles = {};
  for (const { column, row, start, length } of readEntries(bytes)) {
    // A copy, since Skia on a phone ignores a view's offset.
    const png = bytes.slice(start, start + length);
    if (!(await isWholePng(png))) throw damaged();
    const key = tileKey(column, row);
    tiles[key] = await addPng(png, key);
  }
  return tiles;
}
