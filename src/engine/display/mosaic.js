// What the screen shows now: a recipe of Skia images for each tile, recorded tile by tile and row by row.
import { sourcesOf } from '../layers/recipe';
import { TILE_BYTES, TILE_SIZE, tileRect } from '../tiles/grid';
import { inflate } from '../tiles/rects';
import { recordPicture } from './sampling';
import { TileImage } from './TileImage';

// Wider than a screen pixel at the lowest zoom, so that rounding a clip never trims a tile.
const CLIP_MARGIN = 16;
// Strips overlap and each is drawn apart, so tiles that the brush has left are made whole again.
const MOST_PATCHED_TILES = 12;

function forgetPicture(part) {
  part.picture?.dispose();
  part.picture = null;
}

// A source is a tile id, or `{ pixels, over, top, bottom }` for a tile under the brush, which differs
// from the tile `over` only between those rows. If its stroke is kept, it names the id that it `became`.
export function createMosaic({ graphics, tiles, compositor }, artworkWidth) {
  const blank = new TileImage(graphics).patch(new Uint8Array(TILE_BYTES));
  const images = new Map(); // source → { image, uses }
  const cells = new Map(); // key → { recipe, place, row, picture }
  const rows = new Map(); // y → { cells, picture }
  const patched = new Map(); // source → its cell, least recently painted first
  let wasCrisp = false;

  function cellAt(key) {
    if (!cells.has(key)) {
      const place = tileRect(key);
      if (!rows.has(place.y)) rows.set(place.y, { cells: [], picture: null });
      const cell = { recipe: [], place, row: rows.get(place.y), picture: null };
      cell.row.cells.push(cell);
      cells.set(key, cell);
    }
    return cells.get(key);
  }

  function markChanged(cell) {
    forgetPicture(cell);
    forgetPicture(cell.row);
  }

  function dropImage(source) {
    const entry = images.get(source);
    if (--entry.uses > 0) return;
    entry.image.dispose();
    images.delete(source);
    patched.delete(source);
  }

  function notePatched(source, cell) {
    patched.delete(source);
    patched.set(source, cell);
    if (patched.size <= MOST_PATCHED_TILES) return;
    const [[oldest, itsCell]] = patched;
    patched.delete(oldest);
    const pixels = oldest.pixels ?? tiles.peek(oldest);
    if (pixels) images.get(oldest).image.patch(pixels);
    markChanged(itsCell);
  }

  function newImage(source, cell) {
    if (!source.pixels) {
      const painted = sourcesOf(cell.recipe).find(({ became }) => became === source);
      if (!painted) return new TileImage(graphics).patch(tiles.peek(source));
      if (patched.delete(painted)) notePatched(source, cell);
      return new TileImage(graphics, images.get(painted).image);
    }
    const under = source.over ? images.get(source.over)?.image : blank;
    if (!under) return new TileImage(graphics).patch(source.pixels);
    notePatched(source, cell);
    return new TileImage(graphics, under).patch(source.pixels, source.top, source.bottom);
  }

  function recordCell({ recipe, place }, crisp) {
    const bounds = inflate(place, CLIP_MARGIN);
    return recordPicture(graphics, bounds, (canvas) => {
      // A clipping group takes a buffer as large as the clip.
      if (recipe.some(({ clips }) => clips.length > 0))
        canvas.clipRect(bounds, graphics.ClipOp.Intersect, false);
      compositor.draw(canvas, recipe, (source, paint) =>
        images.get(source).image.draw(canvas, place, crisp, paint),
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

  return {
    // False if a source is not in memory.
    set(key, recipe) {
      const sources = sourcesOf(recipe);
      if (!sources.every((source) => images.has(source) || source.pixels || tiles.peek(source)))
        return false;
      const cell = cellAt(key);
      for (const source of sources) {
        if (!images.has(source)) images.set(source, { image: newImage(source, cell), uses: 0 });
        images.get(source).uses++;
      }
      sourcesOf(cell.recipe).forEach(dropImage);
      cell.recipe = recipe;
      markChanged(cell);
      return true;
    },

    // Takes new rows of a tile under the brush. False if that source is not on show.
    repaint(key, source, top, bottom) {
      const entry = images.get(source);
      if (!entry) return false;
      const cell = cells.get(key);
      markChanged(cell);
      entry.image.patch(source.pixels, top, bottom);
      notePatched(source, cell);
      return true;
    },

    draw(canvas, visibleRect, crisp) {
      if (crisp !== wasCrisp) cells.forEach(markChanged);
      wasCrisp = crisp;
      for (const [y, row] of rows) {
        if (y + TILE_SIZE < visibleRect.y || y > visibleRect.y + visibleRect.height) continue;
        canvas.drawPicture((row.picture ??= recordRow(y, row, crisp)));
      }
    },

    dispose() {
      cells.forEach(markChanged);
      for (const { image } of images.values()) image.dispose();
      blank.dispose();
      for (const collection of [images, cells, rows, patched]) collection.clear();
    },
  };
}
