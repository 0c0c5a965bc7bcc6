// The scratch tiles that one stroke paints on, with checkpoints for taking its latest marks back.
import { TILE_SIZE, tileKey } from '../tiles/grid';
import { PLANE_LENGTH, copyOfPlane, releasePlane } from './planes';
import { Spans } from './Spans';

const CLEAR = new Int32Array(PLANE_LENGTH);
// The planes that marks change, which a checkpoint must therefore keep.
const MARKED_PLANES = ['ink', 'colours'];
const PLANES = [...MARKED_PLANES, 'shown', 'blurred'];

function wordsOf(bytes) {
  if (!bytes) return CLEAR;
  const aligned = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  return new Int32Array(aligned.buffer, aligned.byteOffset, PLANE_LENGTH);
}

function releaseAll(holder) {
  for (const name of PLANES) if (holder[name]) releasePlane(holder[name]);
}

/**
 * `prepare(tile)` gives a tile the planes that the brush needs, when it is first painted on. New pixels
 * go into the `results` map, and the keys of those that change into the `changedKeys` set.
 */
export function createSurface({ width, height, readTile, prepare, results, changedKeys }) {
  const columns = Math.ceil(width / TILE_SIZE);
  const bases = [];
  const scratch = new Map();
  const touched = new Set();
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

  function openTile(column, row) {
    const tile = scratch.get(row * columns + column) ?? createTile(column, row);
    const kept = checkpoints[checkpoints.length - 1];
    if (kept && !kept.has(tile)) {
      const copy = { spans: new Spans() };
      for (const name of MARKED_PLANES) copy[name] = tile[name] && copyOfPlane(tile[name]);
      kept.set(tile, copy);
    }
    touched.add(tile);
    return tile;
  }

  /** Files the latest marks under the newest checkpoint. */
  function collectMarks() {
    const kept = checkpoints[checkpoints.length - 1];
    for (const tile of touched) {
      tile.dirty.include(tile.marked);
      kept?.get(tile)?.spans.include(tile.marked);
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
        let column = stepX > 0 ? firstColumn : lastColumn;
        for (; column >= firstColumn && column <= lastColumn; column += stepX) {
          const tile = openTile(column, row);
          paint(
            tile,
            Math.max(0, left - tile.left),
            Math.max(0, top - tile.top),
            Math.min(TILE_SIZE, right - tile.left),
            Math.min(TILE_SIZE, bottom - tile.top),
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
        if (tile.dirty.top >= tile.dirty.bottom) continue;
        shade(tile);
        tile.dirty.clear();
      }
      touched.clear();
    },

    addCheckpoint() {
      collectMarks();
      checkpoints.push(new Map());
    },

    /** Takes back every mark since the newest checkpoint, and removes it. */
    rollBack() {
      collectMarks();
      for (const [tile, copy] of checkpoints.pop()) {
        for (const name of MARKED_PLANES) [tile[name], copy[name]] = [copy[name], tile[name]];
        releaseAll(copy);
        tile.dirty.include(copy.spans);
        touched.add(tile);
      }
    },

    dropOldestCheckpoint() {
      checkpoints.shift().forEach(releaseAll);
    },

    release() {
      for (const kept of checkpoints.splice(0)) kept.forEach(releaseAll);
      scratch.forEach(releaseAll);
      scratch.clear();
    },
  };
}
