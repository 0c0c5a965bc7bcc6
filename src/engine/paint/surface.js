// The scratch tiles that one stroke paints on, with checkpoints for taking its latest marks back.
import { TILE_SIZE, tileKey } from '../tiles/grid';
import { Backup } from './Backup';
import { PLANE_LENGTH, releasePlane } from './planes';
import { Spans } from './Spans';

const CLEAR = new Int32Array(PLANE_LENGTH);
const PLANES = ['ink', 'colours', 'shown', 'blurred'];

function wordsOf(bytes) {
  if (!bytes) return CLEAR;
  const aligned = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  return new Int32Array(aligned.buffer, aligned.byteOffset, PLANE_LENGTH);
}

function releaseTile(tile) {
  for (const name of PLANES) if (tile[name]) releasePlane(tile[name]);
}

const releaseBackups = (backups) => backups.forEach((backup) => backup.release());

/**
 * `prepare(tile)` gives a tile the planes that the brush needs, when it is first painted on. New pixels
 * go into the `results` map, and the keys of those that change into the `changedKeys` set.
 */
export function createSurface({ width, height, readTile, prepare, results, changedKeys }) {
  const columns = Math.ceil(width / TILE_SIZE);
  const bases = [];
  const scratch = new Map();
  const touched = [];
  const checkpoints = [];

  const baseOf = (column, row) =>
    (bases[row * columns + column] ??= wordsOf(readTile(tileKey(column, row))));

  function createTile(column, row) {
    const base = baseOf(column, row);
    const tile = {
      key: tileKey(column, row),
      left: column * TILE_SIZE,
      top: row * TILE_SIZE,
      base,
      isClear: base === CLEAR,
      // Painters add to `marked`. It passes into `dirty`, which is what must be shaded again.
      marked: new Spans(),
      dirty: new Spans(),
      isTouched: false,
      ink: null,
      colours: null,
      shown: null,
      blurred: null,
      pixels: null,
    };
    prepare(tile);
    scratch.set(row * columns + column, tile);
    return tile;
  }

  function openTile(column, row, top, bottom) {
    const tile = scratch.get(row * columns + column) ?? createTile(column, row);
    if (checkpoints.length > 0) {
      const backups = checkpoints[checkpoints.length - 1];
      if (!backups.has(tile)) backups.set(tile, new Backup(tile, top));
      backups.get(tile).keepRows(top, bottom);
    }
    if (!tile.isTouched) touch(tile);
    return tile;
  }

  function touch(tile) {
    tile.isTouched = true;
    touched.push(tile);
  }

  /** Files the latest marks under the newest checkpoint. */
  function collectMarks() {
    const backups = checkpoints[checkpoints.length - 1];
    for (const tile of touched) {
      if (tile.marked.isEmpty()) continue;
      tile.dirty.include(tile.marked);
      backups?.get(tile)?.marked.include(tile.marked);
      tile.marked.clear();
    }
  }

  return {
    width,
    height,
    baseOf,

    /** The cost of the marks so far, in pixels of a plain dab. Painters add to it. */
    work: 0,

    /**
     * Calls `paint(tile, left, top, right, bottom)` with each tile's part of a box, in that tile's own
     * pixels. The box is in canvas pixels, and `stepX` and `stepY` (1 or -1) set the order.
     */
    visit(box, paint, stepX = 1, stepY = 1) {
      const left = Math.max(0, Math.floor(box.left)) | 0;
      const top = Math.max(0, Math.floor(box.top)) | 0;
      const right = Math.min(width, Math.ceil(box.right)) | 0;
      const bottom = Math.min(height, Math.ceil(box.bottom)) | 0;
      if (left >= right || top >= bottom) return;
      const firstColumn = left >> 8;
      const lastColumn = (right - 1) >> 8;
      const firstRow = top >> 8;
      const lastRow = (bottom - 1) >> 8;
      for (
        let row = stepY > 0 ? firstRow : lastRow;
        row >= firstRow && row <= lastRow;
        row += stepY
      ) {
        const fromRow = Math.max(0, top - row * TILE_SIZE);
        const toRow = Math.min(TILE_SIZE, bottom - row * TILE_SIZE);
        let column = stepX > 0 ? firstColumn : lastColumn;
        for (; column >= firstColumn && column <= lastColumn; column += stepX) {
          const tile = openTile(column, row, fromRow, toRow);
          paint(
            tile,
            Math.max(0, left - tile.left),
            fromRow,
            Math.min(TILE_SIZE, right - tile.left),
            toRow,
          );
        }
      }
    },

    /** The tile's new pixels, which start as a copy of the layer's. Asking marks the tile as changed. */
    resultOf(tile) {
      if (!tile.pixels) {
        tile.pixels = new Int32Array(tile.isClear ? PLANE_LENGTH : tile.base);
        results.set(tile.key, new Uint8Array(tile.pixels.buffer));
      }
      changedKeys.add(tile.key);
      return tile.pixels;
    },

    /** Calls `shade(tile)` to bring the result of each touched tile up to date over its `dirty` spans. */
    present(shade) {
      collectMarks();
      for (const tile of touched) {
        tile.isTouched = false;
        if (tile.dirty.isEmpty()) continue;
        shade(tile);
        tile.dirty.clear();
      }
      touched.length = 0;
    },

    addCheckpoint() {
      collectMarks();
      checkpoints.push(new Map());
    },

    /** Takes back every mark since the newest checkpoint, and removes it. */
    rollBack() {
      collectMarks();
      for (const [tile, backup] of checkpoints.pop()) {
        backup.restore();
        backup.release();
        if (!tile.isTouched) touch(tile);
      }
    },

    dropOldestCheckpoint() {
      releaseBackups(checkpoints.shift());
    },

    release() {
      checkpoints.splice(0).forEach(releaseBackups);
      scratch.forEach(releaseTile);
      scratch.clear();
    },
  };
}
