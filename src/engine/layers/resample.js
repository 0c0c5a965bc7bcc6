// Applies a transform to a layer's tiles, reading each source pixel through one filter only.
import { contentLimits } from '../../../rules/canvas';
import { Refusal } from '../Refusal';
import { TILE_SIZE, keysInRect, tileRect } from '../tiles/grid';
import { imageFromPixels, newSurface, using } from '../tiles/images';
import { encloses, inflate, intersection, roundOut } from '../tiles/rects';
import { drawTiles } from './content';
import { concatMatrix, invert, isLossless, mapRect, transformMatrix } from './placement';

const FILTER_REACH = 2;
// Catmull-Rom keeps line art crisp, where a linear filter would blur it. With B exactly 0, Skia
// copies the pixels unscaled whenever their size would change by less than one.
const CUBIC = [0.0001, 0.5];

// Whole pixels go straight from tile to tile.
function copier({ graphics, tiles }, layer, matrix) {
  return async (key) => {
    const from = keysInRect(mapRect(invert(matrix), tileRect(key))).filter((k) => layer.tiles[k]);
    if (from.length === 0) return null;
    const loaded = await Promise.all(from.map((source) => tiles.load(layer.tiles[source])));
    return (canvas) => {
      concatMatrix(canvas, matrix);
      from.map(tileRect).forEach(({ x, y }, index) => {
        using(imageFromPixels(graphics, loaded[index]), (image) => canvas.drawImage(image, x, y));
      });
    };
  };
}

// A filter must see across tile borders, so the source of each new tile is first joined in one patch.
// For a strong reduction the patch is averaged down by a power of two, which keeps it small.
function filterer({ graphics, tiles, compositor }, layer, matrix, { scale, bounds }) {
  const { FilterMode, MipmapMode } = graphics;
  const shrink = Math.min(TILE_SIZE, 2 ** Math.max(0, Math.floor(-Math.log2(scale))));
  const toCanvas = matrix.map((value, index) => (index % 3 === 2 ? value : value * shrink));
  const toSource = (rect) => mapRect([shrink, 0, 0, 0, shrink, 0], rect);
  const shrunkBounds = mapRect([1 / shrink, 0, 0, 0, 1 / shrink, 0], bounds);
  const paint = compositor.paintFor('normal');

  async function joinPatch(area, from) {
    const surface = newSurface(graphics, area.width, area.height);
    try {
      const canvas = surface.getCanvas();
      canvas.translate(-area.x, -area.y);
      canvas.scale(1 / shrink, 1 / shrink);
      for (const key of from) {
        const { x, y } = tileRect(key);
        using(imageFromPixels(graphics, await tiles.load(layer.tiles[key])), (image) =>
          shrink === 1
            ? canvas.drawImage(image, x, y, paint)
            : canvas.drawImageOptions(image, x, y, FilterMode.Linear, MipmapMode.Nearest, paint),
        );
      }
      return surface.makeImageSnapshot();
    } finally {
      surface.dispose();
    }
  }

  return async (key) => {
    // A tile can cover far more of the source than there is paint.
    const needed = intersection(
      inflate(mapRect(invert(toCanvas), tileRect(key)), FILTER_REACH),
      inflate(shrunkBounds, FILTER_REACH),
    );
    if (needed.width <= 0 || needed.height <= 0) return null;
    const area = roundOut(needed);
    const from = keysInRect(toSource(area)).filter((source) => layer.tiles[source]);
    if (from.length === 0) return null;
    const patch = await joinPatch(area, from);
    return (canvas) => {
      concatMatrix(canvas, toCanvas);
      using(patch, () => canvas.drawImageCubic(patch, area.x, area.y, ...CUBIC, paint));
    };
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
  const lossless = isLossless(transform);
  const spread = lossless ? 0 : FILTER_REACH * Math.max(1, transform.scale);
  const reach = intersection(roundOut(inflate(landing, spread)), limits);
  const prepare = lossless ? copier(core, layer, matrix) : filterer(core, layer, matrix, transform);
  const prepareWithinLimits = async (key) => {
    const draw = await prepare(key);
    if (!draw) return null;
    return (canvas) => {
      canvas.clipRect(reach, core.graphics.ClipOp.Intersect, false);
      draw(canvas);
    };
  };
  return drawTiles(core, keysInRect(reach), prepareWithinLimits, onProgress);
}
