// What the screen shows now: a recipe of Skia images for each tile, recorded tile by tile and row by row.
import { sourcesOf } from '../layers/recipe';
import { TILE_SIZE, tileRect } from '../tiles/grid';
import { using } from '../tiles/images';
import { inflate, joined } from '../tiles/rects';
import { createImageShelf } from './imageShelf';
import { recordPicture } from './sampling';

// Wider than a screen pixel at the lowest zoom, so that rounding a clip never trims a tile.
const CLIP_MARGIN = 16;
// 64 MB, which is three layers of a 2048 px canvas and some to spare.
const MOST_READY_IMAGES = 256;

function forgetPicture(part) {
  part.picture?.dispose();
  part.picture = null;
}

export function createMosaic(core, artworkWidth) {
  const { graphics, compositor } = core;
  const shelf = createImageShelf(core, markChanged);
  const cells = new Map(); // key → { recipe, ready, wasPainted, place, row, picture }
  const rows = new Map(); // y → { cells, picture }
  const readyCells = new Set(); // least recently made ready first
  const changedPlaces = new Set();
  let readyCount = 0;
  let wasCrisp = null;

  function markChanged(cell) {
    forgetPicture(cell);
    forgetPicture(cell.row);
    changedPlaces.add(cell.place);
  }

  function cellAt(key) {
    if (!cells.has(key)) {
      const place = tileRect(key);
      if (!rows.has(place.y)) rows.set(place.y, { cells: [], picture: null });
      const row = rows.get(place.y);
      const cell = { recipe: [], ready: [], wasPainted: false, place, row, picture: null };
      row.cells.push(cell);
      cells.set(key, cell);
    }
    return cells.get(key);
  }

  function setReady(cell, ids) {
    if (!shelf.swap(cell, cell.ready, ids)) return;
    readyCount += ids.length - cell.ready.length;
    cell.ready = ids;
    readyCells.delete(cell);
    if (ids.length > 0) readyCells.add(cell);
  }

  function recordCell({ recipe, place }, crisp) {
    const bounds = inflate(place, CLIP_MARGIN);
    return recordPicture(graphics, bounds, (canvas) => {
      // A clipping group takes a buffer as large as the clip.
      if (recipe.some(({ clips }) => clips.length > 0))
        canvas.clipRect(bounds, graphics.ClipOp.Intersect, false);
      compositor.draw(canvas, recipe, (source, paint) =>
        shelf.imageOf(source).draw(canvas, place, crisp, paint),
      );
    });
  }

  function recordRow(y, row, crisp) {
    const bounds = inflate({ x: 0, y, width: artworkWidth, height: TILE_SIZE }, TILE_SIZE);
    return recordPicture(graphics, bounds, (canvas) => {
      for (const cell of row.cells) {
        if (cell.recipe.length > 0) canvas.drawPicture((cell.picture ??= recordCell(cell, crisp)));
      }
    });
  }

  // Skia and the graphics chip get ready for patched tiles now, and not under the first stroke.
  function warmUp(canvas, { x, y }, crisp) {
    const inView = { x: Math.max(0, x), y: Math.max(0, y) };
    using(shelf.patchedBlank(), (image) =>
      image.draw(canvas, inView, crisp, compositor.paintFor('normal')),
    );
  }

  return {
    // False if a source is not in memory.
    set(key, recipe) {
      const cell = cellAt(key);
      if (!shelf.swap(cell, sourcesOf(cell.recipe), sourcesOf(recipe))) return false;
      cell.recipe = recipe;
      markChanged(cell);
      return true;
    },

    // Takes new rows of a tile under the brush. False if that source is not on show.
    repaint(key, source, top, bottom) {
      const cell = cellAt(key);
      cell.wasPainted = true;
      if (!shelf.imageOf(source)) return false;
      markChanged(cell);
      shelf.patch(cell, source, top, bottom);
      return true;
    },

    endFrame: shelf.endFrame,

    // Keeps images of the tiles that a stroke here would need. When there is no more room, places
    // where the artist has been painting push out the others.
    keepReady(key, ids) {
      const cell = cellAt(key);
      const fits = readyCount - cell.ready.length + ids.length <= MOST_READY_IMAGES;
      setReady(cell, fits || cell.wasPainted ? ids : []);
      while (readyCount > MOST_READY_IMAGES) setReady(readyCells.values().next().value, []);
    },

    draw(canvas, visibleRect, crisp) {
      if (crisp !== wasCrisp) {
        cells.forEach(markChanged);
        wasCrisp = crisp;
        warmUp(canvas, visibleRect, crisp);
      }
      for (const [y, row] of rows) {
        if (y + TILE_SIZE < visibleRect.y || y > visibleRect.y + visibleRect.height) continue;
        canvas.drawPicture((row.picture ??= recordRow(y, row, crisp)));
      }
    },

    takeChangedRects() {
      const rects = joined([...changedPlaces]);
      changedPlaces.clear();
      return rects;
    },

    dispose() {
      cells.forEach(markChanged);
      shelf.dispose();
      for (const collection of [cells, rows, readyCells]) collection.clear();
    },
  };
}
