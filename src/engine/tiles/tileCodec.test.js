// A tile's trip through PNG, whose colours are not premultiplied.
import { getGraphics } from '../../utils/graphics';
import { TILE_BYTES, TILE_SIZE } from './grid';
import { createTileCodec } from './tileCodec';
import { createWorkbench } from './workbench';

const workbench = createWorkbench(getGraphics());
const codec = createTileCodec(getGraphics(), workbench);
afterAll(() => workbench.dispose());

// Each row has one alpha, and each channel runs through all the levels that it allows.
const everyValue = new Uint8Array(TILE_BYTES);
for (let alpha = 0; alpha < TILE_SIZE; alpha++) {
  for (let x = 0; x < TILE_SIZE; x++) {
    const level = Math.min(x, alpha);
    everyValue.set([level, alpha - level, x % (alpha + 1), alpha], (alpha * TILE_SIZE + x) * 4);
  }
}

test('every premultiplied value survives', () => {
  const back = codec.decode({ encoding: 'png', bytes: codec.encode(everyValue) });
  expect(Buffer.from(back).equals(everyValue)).toBe(true);
});

test.each([
  ['png', () => codec.encode(everyValue)],
  ['raw', () => everyValue],
])('a %s tile that was cut short is refused', (encoding, whole) => {
  expect(() => codec.decode({ encoding, bytes: whole().slice(0, -100) })).toThrow(/damaged/);
});
