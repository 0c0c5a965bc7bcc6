// The grid of square tiles that every layer is cut into. Columns and rows may be negative.

export const TILE_SIZE = 256;
export const TILE_BYTES = TILE_SIZE * TILE_SIZE * 4;

export const tileKey = (column, row) => `${column},${row}`;

export function tilePosition(key) {
  const comma = key.indexOf(',');
  return { column: Number(key.slice(0, comma)), row: Number(key.slice(comma + 1)) };
}

export function tileRect(key) {
  const { column, row } = tilePosition(key);
  return { x: column * TILE_SIZE, y: row * TILE_SIZE, width: TILE_SIZE, height: TILE_SIZE };
}

export function keysInRect({ x, y, width, height }) {
  const keys = [];
  if (width <= 0 || height <= 0) return keys;
  const firstColumn = Math.floor(x / TILE_SIZE);
  for (let row = Math.floor(y / TILE_SIZE); row * TILE_SIZE < y + height; row++) {
    for (let column = firstColumn; column * TILE_SIZE < x + width; column++) {
      keys.push(tileKey(column, row));
    }
  }
  return keys;
}
