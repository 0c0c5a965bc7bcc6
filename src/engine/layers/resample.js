// Applies a transform to a layer's tiles, in one pass from the pixels as they were.
import { contentLimits } from '../../../rules/canvas';
import { Refusal } from '../Refusal';
import { TILE_SIZE, keysInRect, tileRect } from '../tiles/grid';
import { imageFromPixels, newSurface, using } from '../tiles/images';
import { encloses, inflate, intersection, roundOut } from '../tiles/rects';
import { drawTile, makeTiles } from './content';
import { sampleCubic } from '../kernels';
import { concatMatrix, invert, isLossless, mapPoint, mapRect, transformMatrix } from './placement';

const FILTER_REACH = 2;
// The deviation of the blur that keeps a reduction free of moiré, in pixels of the result.
const SOFTENING = 0.45;
// A narrower blur changes no pixel by more than a level or two.
const LEAST_SIGMA = 0.3;

// Whole pixels go straight from tile to tile.
function copier(core, layer, matrix) {
  const { graphics, tiles } = core;
  return async (key) => {
    const from = keysInRect(mapRect(invert(matrix), tileRect(key))).filter((k) => layer.tiles[k]);
    if (from.length === 0) return null;
    const loaded = await Promise.all(from.map((source) => tiles.load(layer.tiles[source])));
    return drawTile(core, key, (canvas) => {
      concatMatrix(canvas, matrix);
      from.map(tileRect).forEach(({ x, y }, index) => {
        using(imageFromPixels(graphics, loaded[index]), (image) => canvas.drawImage(image, x, y));
      });
    });
  };
}

// A strong reduction is first averaged down by the power of two `shrink`. Averaging leaves ripples of
// its own, so it stops at twice the final size, and a blur of `sigma` takes out what is too fine to show.
function reductionFor(scale) {
  const shrink = Math.min(TILE_SIZE, 2 ** Math.max(0, Math.floor(-Math.log2(scale)) - 1));
  const sigma = SOFTENING * Math.sqrt(Math.max(0, (scale * shrink) ** -2 - 1));
  return { shrink, sigma: sigma < LEAST_SIGMA ? 0 : sigma };
}

function beginBlur({ Skia, TileMode }, canvas, sigma) {
  using(Skia.Paint(), (paint) => {
    using(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal, null), (blur) =>
      paint.setImageFilter(blur),
    );
    canvas.saveLayer(paint);
  });
}

// A filter must see across tile borders, so the source of each new tile is first joined in one patch.
function filterer(core, layer, matrix, { scale, bounds }, reach) {
  const { graphics, tiles, compositor, eachTile } = core;
  const { FilterMode, MipmapMode } = graphics;
  const { shrink, sigma } = reductionFor(scale);
  const margin = FILTER_REACH + Math.ceil(3 * sigma);
  const toCanvas = matrix.map((value, index) => (index % 3 === 2 ? value : value * shrink));
  const toSource = (rect) => mapRect([shrink, 0, 0, 0, shrink, 0], rect);
  const shrunkBounds = mapRect([1 / shrink, 0, 0, 0, 1 / shrink, 0], bounds);
  const paint = compositor.paintFor('normal');

  async function join(canvas, area, from) {
    if (sigma) beginBlur(graphics, canvas, sigma);
    canvas.translate(-area.x, -area.y);
    canvas.scale(1 / shrink, 1 / shrink);
    await eachTile(from, async (key) => {
      const { x, y } = tileRect(key);
      using(imageFromPixels(graphics, await tiles.load(layer.tiles[key])), (image) =>
        shrink === 1
          ? canvas.drawImage(image, x, y, paint)
          : canvas.drawImageOptions(image, x, y, FilterMode.Linear, MipmapMode.Nearest, paint),
      );
    });
    if (sigma) canvas.restore();
  }

  return async (key) => {
    const place = tileRect(key);
    // A tile can cover far more of the source than there is paint.
    const needed = intersection(
      inflate(mapRect(invert(toCanvas), place), margin),
      inflate(shrunkBounds, margin),
    );
    if (needed.width <= 0 || needed.height <= 0) return null;
    const area = roundOut(needed);
    const from = keysInRect(toSource(area)).filter((source) => layer.tiles[source]);
    if (from.length === 0) return null;

    const [a, b, , d, e] = toCanvas;
    const corner = mapPoint(toCanvas, area.x, area.y);
    const toTile = [a, b, corner.x - place.x, d, e, corner.y - place.y];
    const clip = mapRect([1, 0, -place.x, 0, 1, -place.y], intersection(reach, place));
    const patch = newSurface(graphics, area.width, area.height);
    try {
      await join(patch.getCanvas(), area, from);
      return sampleCubic(core, patch, toTile, clip);
    } finally {
      patch.dispose();
    }
  };
}

export async function transformTiles(core, artwork, layer, transform, onProgress) {
  const matrix = transformMatrix(transform);
  const limits = contentLimits(artwork);
  const landing = mapRect(matrix, transform.bounds);
  if (!encloses(limits, landing)) {
    throw new Refusal('That would put content more than one canvas beyond the edge');
  }
  if (Math.max(landing.width, landing.height) < 1) {
    throw new Refusal('That would make the content too small to see');
  }
  if (isLossless(transform)) {
    return makeTiles(core, keysInRect(landing), copier(core, layer, matrix), onProgress);
  }
  const spread = FILTER_REACH * Math.max(1, transform.scale);
  const reach = intersection(roundOut(inflate(landing, spread)), limits);
  const pixelsAt = filterer(core, layer, matrix, transform, reach);
  return makeTiles(core, keysInRect(reach), pixelsAt, onProgress);
}
