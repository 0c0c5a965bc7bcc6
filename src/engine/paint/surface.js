// The scratch tiles that one stroke paints on, with checkpoints for taking its latest marks back.
import { TILE_BYTES, TILE_SIZE, tileKey } from '../tiles/grid';
import { Backup } from './Backup';
import { CLEAR, PLANE_LENGTH, releasePlane } from './planes';
import { releaseSpans, takeSpans } from './Spans';

const PLANES = ['ink', 'colours', 'shown', 'blurred'];

function wordsOf(bytes) {
  if (!bytes) return CLEAR;
  const aligned = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  return new Int32Array(aligned.buffer, aligned.byteOffset, PLANE_LENGTH);
}

function releaseTile(tile) {
  for (const name of PLANES) if (tile[name] && tile[name] !== tile.pixels) releasePlane(tile[name]);
  releaseSpans(tile.unfiled);
  releaseSpans(tile.dirty);
}

const releaseBackups = (backups) => backups.forEach((backup) => backup.release());

/**
 * `prepare(tile, pixelsOf)` gives a tile the planes that the brush needs, when it is first painted on.
 * New pixels go into the `results` map.
 */
export function createSurface({
  width,
  height,
  readTile,
  prepare,
  results,
  newPixels = () => new Uint8Array(TILE_BYTES),
}) {
  const columns = Math.ceil(width / TILE_SIZE);
  const tileCount = columns * Math.ceil(height / TILE_SIZE);
  const bases = new Array(tileCount);
  const scratch = new Array(tileCount);
  const touched = [];
  const changed = [];
  const checkpoints = [];

  const baseOf = (column, row) =>
    (bases[row * columns + column] ??= wordsOf(readTile(tileKey(column, row))));

  /** The tile's new pixels, which start as a copy of the layer's. */
  function pixelsOf(tile) {
    if (!tile.pixels) {
      tile.bytes = newPixels();
      tile.pixels = wordsOf(tile.bytes);
      if (tile.isClear) tile.pixels.fill(0);
      else tile.pixels.set(tile.base);
    }
    return tile.pixels;
  }

  function createTile(column, row) {
    const base = baseOf(column, row);
    const tile = {
      key: tileKey(column, row),
      left: column * TILE_SIZE,
      top: row * TILE_SIZE,
      width: Math.min(TILE_SIZE, width - column * TILE_SIZE),
      base,
      isClear: base === CLEAR,
      // What must be shaded again, and the marks that have yet to be filed under a checkpoint.
      dirty: takeSpans(),
      unfiled: takeSpans(),
      // Painters add to this, which is one of those two.
      marked: null,
      isTouched: false,
      // The rows that have been shaded since the screen last asked.
      changedTop: TILE_SIZE,
      changedBottom: 0,
      ink: null,
      inkPairs: null,
      colours: null,
      shown: null,
      shownQuads: null,
      blurred: null,
      pixels: null,
      bytes: null,
    };
    prepare(tile, pixelsOf);
    scratch[row * columns + column] = tile;
    return tile;
  }

  /** The tile's backup under the newest checkpoint. A new one starts at `row`. */
  function backupOf(tile, row) {
    const backups = checkpoints[checkpoints.length - 1];
    for (let at = backups.length - 1; at >= 0; at--)
      if (backups[at].tile === tile) return backups[at];
    const backup = new Backup(tile, row);
    backups.push(backup);
    return backup;
  }

  function openTile(column, row, top, bottom) {
    const tile = scratch[row * columns + column] ?? createTile(column, row);
    tile.marked = checkpoints.length > 0 ? tile.unfiled : tile.dirty;
    if (checkpoints.length > 0) backupOf(tile, top).keepRows(top, bottom);
    if (!tile.isTouched) touch(tile);
    return tile;
  }

  function touch(tile) {
    tile.isTouched = true;
    touched.push(tile);
  }

  /** Files the latest marks under the newest checkpoint. */
  function collectMarks() {
    if (checkpoints.length === 0) return;
    for (const tile of touched) {
      if (tile.unfiled.isEmpty()) continue;
      tile.dirty.include(tile.unfiled);
      backupOf(tile).marked.takeFrom(tile.unfiled);
    }
  }

  return {
    width,
    height,
    baseOf,

    /** The cost of the marks so far, in pixels of a plain dab. Painters add to it. */
    work: 0,

    /**
     * Calls `paint(tile, left, top, right, bottom, mark)` with each tile's part of a box, in that tile's
     * own pixels. It returns its work. The box is in whole canvas pixels, and `stepX` and `stepY` (1 or
     * -1) set the order.
     */
    visit(box, paint, mark, stepX = 1, stepY = 1) {
      const left = Math.max(0, box.left);
      const top = Math.max(0, box.top);
      const right = Math.min(width, box.right);
      const bottom = Math.min(height, box.bottom);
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
          this.work += paint(
            tile,
            Math.max(0, left - tile.left),
            fromRow,
            Math.min(TILE_SIZE, right - tile.left),
            toRow,
            mark,
          );
        }
      }
    },

    /** The tile's new pixels, for shading: asking counts its dirty rows as changed. */
    resultOf(tile) {
      pixelsOf(tile);
      if (tile.changedBottom === 0) {
        changed.push(tile);
        results.set(tile.key, tile.bytes);
      }
      tile.changedTop = Math.min(tile.changedTop, tile.dirty.top);
      tile.changedBottom = Math.max(tile.changedBottom, tile.dirty.bottom);
      return tile.pixels;
    },

    takeChanges(visit) {
      while (changed.length > 0) {
        const tile = changed.pop();
        visit(tile.key, tile.bytes, tile.changedTop, tile.changedBottom);
        tile.changedTop = TILE_SIZE;
        tile.changedBottom = 0;
      }
    },

    /** Calls `shade(tile)` to bring the result of each touched tile up to date over its `dirty` spans. */
    present(shade) {
      collectMarks();
      while (touched.length > 0) {
        const tile = touched.pop();
        tile.isTouched = false;
        if (tile.dirty.isEmpty()) continue;
        shade(tile);
        tile.dirty.clear();
      }
    },

    addCheckpoint() {
      collectMarks();
      checkpoints.push([]);
    },

    /** Takes back every mark since the newest checkpoint, and removes it. */
    rollBack() {
      collectMarks();
      for (const backup of checkpoints.pop()) {
        backup.restore();
        backup.release();
        if (!backup.tile.isTouched) touch(backup.tile);
      }
    },

    dropOldestCheckpoint() {
      releaseBackups(checkpoints.shift());
    },

    release() {
      checkpoints.splice(0).forEach(releaseBackups);
      scratch.splice(0).forEach(releaseTile);
    },
  };
}
