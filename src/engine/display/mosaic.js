// What the screen shows now: a recipe of Skia images for each tile, recorded row by row.
import { sourcesOf } from '../layers/recipe';
import { TILE_SIZE, tilePosition, tileRect } from '../tiles/grid';
import { imageFromPixels } from '../tiles/images';
import { inflate } from '../tiles/rects';
import { drawSampled, recordPicture } from './sampling';

// Wider than a screen pixel at the lowest zoom, so that rounding a clip never trims a tile.
const CLIP_MARGIN = 16;

export function createMosaic({ graphics, tiles, compositor }, artworkWidth) {
  const images = new Map(); // source → { image, uses }
  const rows = new Map(); // y → { recipes: key → recipe, picture, crisp }

  function dropImage(source) {
    const entry = images.get(source);
    if (--entry.uses > 0) return;
    entry.image.dispose();
    images.delete(source);
  }

  function changeRowOf(key) {
    const y = tilePosition(key).row * TILE_SIZE;
    if (!rows.has(y)) rows.set(y, { recipes: new Map() });
    const row = rows.get(y);
    row.picture?.dispose();
    row.picture = null;
    return row;
  }

  function recordRow(y, recipes, crisp) {
    const bounds = inflate({ x: 0, y, width: artworkWidth, height: TILE_SIZE }, TILE_SIZE);
    return recordPicture(graphics, bounds, (canvas) => {
      for (const [key, recipe] of recipes) {
        const place = tileRect(key);
        canvas.save();
        // A clipping group takes a buffer as large as the clip.
        if (recipe.some(({ clips }) => clips.length > 0)) {
          canvas.clipRect(inflate(place, CLIP_MARGIN), graphics.ClipOp.Intersect, false);
        }
        compositor.draw(canvas, recipe, (source, paint) =>
          drawSampled(graphics, canvas, images.get(source).image, place, crisp, paint),
        );
        canvas.restore();
      }
    });
  }

  return {
    // A source is a tile id, or `{ pixels }` of a tile under the brush. False if one is not in memory.
    set(key, recipe) {
      const sources = sourcesOf(recipe);
      const pixelsOf = (source) => source.pixels ?? tiles.peek(source);
      if (!sources.every((source) => images.has(source) || pixelsOf(source))) return false;
      for (const source of sources) {
        if (!images.has(source)) {
          images.set(source, { image: imageFromPixels(graphics, pixelsOf(source)), uses: 0 });
        }
        images.get(source).uses++;
      }

      const row = changeRowOf(key);
      sourcesOf(row.recipes.get(key) ?? []).forEach(dropImage);
      if (recipe.length > 0) row.recipes.set(key, recipe);
      else row.recipes.delete(key);
      return true;
    },

    // Takes the new pixels of a tile under the brush. False if that source is not on show.
    repaint(key, source) {
      const entry = images.get(source);
      if (!entry) return false;
      changeRowOf(key);
      entry.image.dispose();
      entry.image = imageFromPixels(graphics, source.pixels);
      return true;
    },

    draw(canvas, visibleRect, crisp) {
      for (const [y, row] of rows) {
        if (y + TILE_SIZE < visibleRect.y || y > visibleRect.y + visibleRect.height) continue;
        if (!row.picture || row.crisp !== crisp) {
          row.picture?.dispose();
          row.picture = recordRow(y, row.recipes, crisp);
          row.crisp = crisp;
        }
        canvas.drawPicture(row.picture);
      }
    },

    dispose() {
      for (const { picture } of rows.values()) picture?.dispose();
      for (const { image } of images.values()) image.dispose();
      rows.clear();
      images.clear();
    },
  };
}
