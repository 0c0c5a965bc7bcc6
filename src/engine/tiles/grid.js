// The grid of square tiles that every layer is cut into. Columns and rows may be negative.

export const TILE_SIZE = 256;
export const TILE_BYTES = TILE_SIZE * TILE_SIZE * 4;

// A string that is made anew has to be hashed anew, so those of the canvas itself are kept.
const KEPT_SIDE = 16;
const keptKeys = new Array(KEPT_SIDE * KEPT_SIDE).fill(null);

export function tileKey(column, row) {
  const isKept = column >= 0 && row >= 0 && column < KEPT_SIDE && row < KEPT_SIDE;
  return isKept ? (keptKeys[row * KEPT_SIDE + column] ??= `${column},${row}`) : `${column},${row}`;
}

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
