// The layer bitmap format: what is packed comes back, and anything else is refused cleanly.
import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { cappedRuns, outcomeWithinCap } from '../../tests/support/withinCaps';
import { createEngine, Refusal, TILE_SIZE } from '../engine';
import { getGraphics } from '../utils/graphics';
import { packBitmap, unpackBitmap } from './layerBitmap';

const SEEDED = cappedRuns(5, 300);

const files = new Map();
let tileCount = 0;
const { tiles: store } = createEngine({
  graphics: getGraphics(),
  tileFiles: {
    newTileId: () => `tile-${tileCount++}`,
    readTile: async (id) => files.get(id),
    writeTile: async (id, encoding, bytes) => files.set(id, { encoding, bytes }),
  },
});

// Bands of every alpha, premultiplied.
function addTile(shade) {
  const pixels = new Uint8Array(TILE_SIZE * TILE_SIZE * 4);
  for (let at = 0; at < pixels.length; at += 4) {
    const alpha = at >> 10;
    pixels.set([(alpha * shade) >> 8, alpha >> 1, alpha >> 3, alpha], at);
  }
  return store.add(pixels);
}

const TILES = { '3,0': addTile(10), '-16,-16': addTile(200), '31,31': addTile(90) };
const pack = (tiles = TILES) => packBitmap(tiles, store.encoded);
const keepPng = async (png) => png;

function edited(bytes, edit) {
  const copy = bytes.slice();
  edit(new DataView(copy.buffer));
  return copy;
}

test('every pixel and position comes back, beyond the canvas too', async () => {
  const unpacked = await unpackBitmap(await pack(), store.addEncoded);
  expect(Object.keys(unpacked).sort()).toEqual(Object.keys(TILES).sort());
  for (const [key, id] of Object.entries(unpacked)) {
    expect(Buffer.compare(await store.load(id), await store.load(TILES[key]))).toBe(0);
  }
});

test('the bytes do not depend on the order in which tiles were painted', async () => {
  const reversed = Object.fromEntries(Object.entries(TILES).reverse());
  expect(Buffer.compare(await pack(reversed), await pack())).toBe(0);
});

test.each([
  ['another file', (view) => view.setUint8(0, 0), /damaged/],
  ['a later version', (view) => view.setUint16(4, 2), /newer version/],
  ['too many tiles', (view) => view.setUint16(6, 65535), /damaged/],
  ['too few tiles', (view) => view.setUint16(6, 2), /damaged/],
  ['a tile too far out', (view) => view.setInt16(8, -17), /damaged/],
  ['two tiles in one place', (view) => view.setInt32(8, 3 << 16), /damaged/],
  ['a huge tile', (view) => view.setUint32(12, 2 ** 32 - 1), /damaged/],
])('%s is refused before any tile is stored', async (_, edit, message) => {
  const addPng = jest.fn();
  await expect(unpackBitmap(edited(await pack(), edit), addPng)).rejects.toThrow(message);
  expect(addPng).not.toHaveBeenCalled();
});

test('a bitmap that is cut short or runs on is refused', async () => {
  const bytes = await pack();
  const lengths = fc.nat(bytes.length + 20).filter((length) => length !== bytes.length);
  const isRefused = async (length) => {
    const resized = Uint8Array.from({ length }, (_, at) => bytes[at] ?? 0);
    await expect(unpackBitmap(resized, keepPng)).rejects.toBeInstanceOf(Refusal);
  };
  await fc.assert(fc.asyncProperty(lengths, isRefused), SEEDED);
});

test('no changed byte ever gives other pixels, or any error but a refusal', async () => {
  const bytes = await pack();
  const sound = Object.values(await unpackBitmap(bytes, keepPng));
  const place = fc.oneof(fc.nat(60), fc.nat(bytes.length - 1));
  const flips = fc.array(fc.tuple(place, fc.integer({ min: 1, max: 255 })), {
    minLength: 1,
    maxLength: 3,
  });
  const isHarmless = async (changes) => {
    const copy = bytes.slice();
    changes.forEach(([at, bits]) => (copy[at] ^= bits));
    const outcome = await outcomeWithinCap(() => unpackBitmap(copy, keepPng));
    if (outcome instanceof Error) expect(outcome).toBeInstanceOf(Refusal);
    else expect(Object.values(outcome)).toEqual(sound);
  };
  await fc.assert(fc.asyncProperty(flips, isHarmless), SEEDED);
});

test('a tile with a false header under a true checksum is refused, or is a whole tile', async () => {
  const sound = await store.encoded(TILES['3,0']);
  const [chunkAt, fieldsAt, checksumAt] = [12, 16, 29];
  const isHarmless = async (at, byte) => {
    const png = edited(sound, (view) => {
      view.setUint8(at, byte);
      view.setUint32(checksumAt, crc32(new Uint8Array(view.buffer).subarray(chunkAt, checksumAt)));
    });
    const bytes = await packBitmap({ '0,0': 'tile' }, async () => png);
    const outcome = await outcomeWithinCap(() => unpackBitmap(bytes, store.addEncoded));
    if (outcome['0,0']) expect(await store.load(outcome['0,0'])).toHaveLength(4 * TILE_SIZE ** 2);
    else expect(outcome).toBeInstanceOf(Refusal);
  };
  const place = fc.integer({ min: fieldsAt, max: checksumAt - 1 });
  await fc.assert(fc.asyncProperty(place, fc.nat(255), isHarmless), cappedRuns(5, 80));
});

test('a layer past the size limit is refused without being packed', async () => {
  const png = new Uint8Array(100 * 2 ** 20);
  await expect(packBitmap(TILES, async () => png)).rejects.toThrow('256 MB');
});
