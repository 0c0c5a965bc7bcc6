// When the store lets a new tile have the memory of an old one.
import { TILE_BYTES } from './grid';
import { createTileStore } from './tileStore';

function openStore(writeTile = async () => {}) {
  let tileCount = 0;
  const files = { newTileId: () => `tile-${tileCount++}`, writeTile };
  const tiles = createTileStore({ files, budgetBytes: 4 * TILE_BYTES });
  const pixels = new Uint8Array(TILE_BYTES);
  const holder = [tiles.add(pixels)];
  tiles.retain(holder);
  return { tiles, holder, isReusedBy: (supply) => supply() === pixels };
}

test('a tile gives its memory to the next stroke once nothing holds it', () => {
  const { tiles, holder, isReusedBy } = openStore();
  expect(isReusedBy(tiles.pixelSupply())).toBe(false);
  tiles.release(holder);
  expect(isReusedBy(tiles.pixelSupply())).toBe(true);
  expect(isReusedBy(tiles.pixelSupply())).toBe(false);
});

test('a stroke never gets the memory of a tile that went after it began', () => {
  const { tiles, holder, isReusedBy } = openStore();
  const supply = tiles.pixelSupply();
  tiles.release(holder);
  expect(isReusedBy(supply)).toBe(false);
});

test('bytes that were loaded stay as they are', async () => {
  const { tiles, holder, isReusedBy } = openStore();
  await tiles.load(holder[0]);
  tiles.release(holder);
  expect(isReusedBy(tiles.pixelSupply())).toBe(false);
});

test('bytes are reused once every reader has given them back', async () => {
  for (const readerCount of [1, 2]) {
    const { tiles, holder, isReusedBy } = openStore();
    const loads = Array.from({ length: readerCount }, () => tiles.load(holder[0]));
    tiles.giveBack((await Promise.all(loads))[0]);
    tiles.release(holder);
    expect(isReusedBy(tiles.pixelSupply())).toBe(readerCount === 1);
  }
});

test('bytes that are being written stay as they are', async () => {
  let finishWrite;
  const { tiles, holder, isReusedBy } = openStore(
    () => new Promise((resolve) => (finishWrite = resolve)),
  );
  const saved = tiles.persist(holder);
  tiles.release(holder);
  expect(isReusedBy(tiles.pixelSupply())).toBe(false);
  finishWrite();
  await saved;
});
