// A whole picture as one image, for export, thumbnails and the eye dropper.
import tinycolor from 'tinycolor2';
import { encodePng } from '../files/encodePng';
import { keysInRect, tileRect } from '../tiles/grid';
import { newSurface, readPixels } from '../tiles/images';
import { canvasRect, intersection } from '../tiles/rects';
import { exportedLayers } from './layer';
import { recipeAt, shownGroups, signatureOf, singleTileRecipe } from './recipe';

// A surface that shows part of a picture, and redraws only the tiles that have changed since.
export function createRendering(core, { rect, maxSide = Infinity, paper = null }) {
  const { graphics, compositor, workbench, flats, eachTile } = core;
  const { Skia, ClipOp, FilterMode, MipmapMode } = graphics;
  const scale = Math.min(1, maxSide / Math.max(rect.width, rect.height));
  const [width, height] = [rect.width, rect.height].map((side) =>
    Math.max(1, Math.round(side * scale)),
  );
  const surface = newSurface(graphics, width, height);
  const canvas = surface.getCanvas();
  const background = Skia.Color(paper ?? '#00000000');
  const drawn = new Map();
  canvas.clear(background);
  canvas.scale(width / rect.width, height / rect.height);
  canvas.translate(-rect.x, -rect.y);

  // A cached flat may be one level off, which only a shrunken picture can afford.
  function shortestRecipe(key, recipe) {
    const flat = scale < 1 && flats.find(key, recipe);
    return flat ? singleTileRecipe(flat) : recipe;
  }

  async function drawTile(key, recipe) {
    const place = tileRect(key);
    const drawLayers = await compositor.prepare(shortestRecipe(key, recipe));
    const image = workbench.image((bench) => {
      // Only a cut smaller than the tile saves work; shrinking reads the pixels beside it.
      if (scale === 1) {
        const wanted = intersection(place, rect);
        const cut = { ...wanted, x: wanted.x - place.x, y: wanted.y - place.y };
        bench.clipRect(cut, ClipOp.Intersect, false);
      }
      drawLayers(bench);
    });
    canvas.save();
    canvas.clipRect(place, ClipOp.Intersect, false);
    canvas.clear(background);
    const paint = compositor.paintFor('normal');
    if (scale === 1) canvas.drawImage(image, place.x, place.y, paint);
    else
      canvas.drawImageOptions(image, place.x, place.y, FilterMode.Linear, MipmapMode.Linear, paint);
    canvas.restore();
    image.dispose();
  }

  return {
    // Resolves to false if `shouldStop` cut it short. A later call goes on from there.
    async update(layers, { onProgress, shouldStop } = {}) {
      const groups = shownGroups(layers);
      const visit = async (key) => {
        const recipe = recipeAt(groups, key);
        const signature = signatureOf(recipe);
        if (signature === (drawn.get(key) ?? '')) return;
        await drawTile(key, recipe);
        drawn.set(key, signature);
      };
      return eachTile(keysInRect(rect), visit, { onProgress, shouldStop });
    },
    snapshot: () => surface.makeImageSnapshot(),
    png: () => encodePng(graphics, surface),
    straightPixels: () =>
      readPixels(graphics, canvas, canvasRect({ width, height }), graphics.AlphaType.Unpremul),
    dispose: () => surface.dispose(),
  };
}

async function renderOnce(core, layers, options, read) {
  const rendering = createRendering(core, options);
  try {
    await core.tiles.holding(
      layers.map((layer) => layer.tiles),
      () => rendering.update(layers, options),
    );
    return await read(rendering);
  } finally {
    rendering.dispose();
  }
}

// Options: `layers` (those that go out, unless given), `rect`, `maxSide`, `paper`, `onProgress`.
const renderAs =
  (read) =>
  (core, artwork, { layers = exportedLayers(artwork), ...options } = {}) =>
    renderOnce(core, layers, { rect: canvasRect(artwork), paper: artwork.paper, ...options }, read);

export const renderImage = renderAs((rendering) => rendering.snapshot());
export const renderPng = renderAs((rendering) => rendering.png());

// The colour that the artist sees at a pixel, references included. Null where there is none.
export function colourAt(core, { layers, paper }, x, y) {
  const rect = { x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 };
  return renderOnce(core, layers, { rect, paper }, (rendering) => {
    const [r, g, b, alpha] = rendering.straightPixels();
    return alpha > 0 ? tinycolor({ r, g, b }).toHexString() : null;
  });
}
