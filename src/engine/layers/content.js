// Where a layer's paint lies, and how images and crops become tiles.
import { CUT_OFF_MESSAGE, isCutOff } from '../../utils/cutOffPicture';
import { isWholePng, pngSize } from '../files/pngChecks';
import { Refusal } from '../Refusal';
import { keysInRect, tileRect } from '../tiles/grid';
import { imageFromFile, imageFromPixels, newSurface, using } from '../tiles/images';
import { isBlank, paintedRect } from '../tiles/pixelScan';
import { canvasRect, encloses, overlaps, union } from '../tiles/rects';

const MAX_PHOTO_MEGAPIXELS = 50;

// The smallest rectangle that holds all of a layer's paint, or null for an empty layer.
export async function contentBounds({ tiles, eachTile }, layer) {
  const keys = Object.keys(layer.tiles);
  if (keys.length === 0) return null;
  const extent = keys.map(tileRect).reduce(union);
  const inner = {
    x: extent.x + 1,
    y: extent.y + 1,
    width: extent.width - 2,
    height: extent.height - 2,
  };
  const isInner = (key) => encloses(inner, tileRect(key));
  // With the rim done first, the inner tiles seldom need reading.
  keys.sort((a, b) => isInner(a) - isInner(b));

  let bounds = null;
  await eachTile(keys, async (key) => {
    const place = tileRect(key);
    if (bounds && encloses(bounds, place)) return;
    const painted = paintedRect(await tiles.load(layer.tiles[key]));
    if (!painted) return;
    const rect = { ...painted, x: place.x + painted.x, y: place.y + painted.y };
    bounds = bounds ? union(bounds, rect) : rect;
  });
  return bounds;
}

// A tile map of what `pixelsAt(key)` gives. It may give nothing, and blank tiles are left out.
export async function makeTiles({ tiles, eachTile }, keys, pixelsAt, onProgress) {
  const made = {};
  const visit = async (key) => {
    const pixels = await pixelsAt(key);
    if (pixels && !isBlank(pixels)) made[key] = tiles.add(pixels);
  };
  await eachTile(keys, visit, { onProgress });
  return made;
}

// A tile's pixels from drawing in canvas coordinates.
export function drawTile({ workbench }, key, draw) {
  const { x, y } = tileRect(key);
  return workbench.pixels((canvas) => {
    canvas.translate(-x, -y);
    draw(canvas);
  });
}

// Cuts an image into tiles with its corner at x, y. `width` and `height` resize it.
export async function tilesFromImage(core, image, x, y, { onProgress, ...size } = {}) {
  const { graphics, compositor } = core;
  const { FilterMode, MipmapMode } = graphics;
  const whole = canvasRect({ width: image.width(), height: image.height() });
  const place = { ...whole, x, y, ...size };
  // A large file's image would be decoded again for each tile.
  const decoded = using(newSurface(graphics, whole.width, whole.height), (surface) => {
    surface.getCanvas().drawImage(image, 0, 0);
    return surface.makeImageSnapshot();
  });
  const paint = compositor.paintFor('normal');
  const draw = (canvas) =>
    place.width === whole.width && place.height === whole.height
      ? canvas.drawImage(decoded, x, y, paint)
      : canvas.drawImageRectOptions(
          decoded,
          whole,
          place,
          FilterMode.Linear,
          MipmapMode.Linear,
          paint,
        );
  try {
    return await makeTiles(core, keysInRect(place), (key) => drawTile(core, key, draw), onProgress);
  } finally {
    decoded.dispose();
  }
}

// A photo centred on the canvas, shrunk to fit it, and with `enlarge` grown to fit it too.
export async function tilesFromPhoto(core, artwork, bytes, { enlarge, onProgress }) {
  if (isCutOff(bytes)) throw new Refusal(CUT_OFF_MESSAGE);
  const isDamagedPng = pngSize(bytes) && !(await isWholePng(bytes));
  const image = !isDamagedPng && imageFromFile(core.graphics, bytes);
  if (!image) throw new Refusal('That file is not a PNG, JPEG or WebP picture, or it is damaged');
  try {
    if (image.width() * image.height() > MAX_PHOTO_MEGAPIXELS * 1e6) {
      throw new Refusal(`That picture is larger than ${MAX_PHOTO_MEGAPIXELS} megapixels`);
    }
    const fit = Math.min(artwork.width / image.width(), artwork.height / image.height());
    const scale = enlarge ? fit : Math.min(1, fit);
    const [width, height] = [image.width(), image.height()].map((side) =>
      Math.max(1, Math.round(side * scale)),
    );
    const x = Math.floor((artwork.width - width) / 2);
    const y = Math.floor((artwork.height - height) / 2);
    return await tilesFromImage(core, image, x, y, { width, height, onProgress });
  } finally {
    image.dispose();
  }
}

// The layer without what lies past the canvas edge.
export async function cropToCanvas(core, artwork, layer) {
  const { graphics, tiles } = core;
  const canvasArea = canvasRect(artwork);
  const keys = Object.keys(layer.tiles).filter((key) => overlaps(canvasArea, tileRect(key)));
  const isWhole = (key) => encloses(canvasArea, tileRect(key));
  const trimmed = await makeTiles(
    core,
    keys.filter((key) => !isWhole(key)),
    async (key) => {
      const pixels = await tiles.load(layer.tiles[key]);
      const { x, y } = tileRect(key);
      return drawTile(core, key, (canvas) => {
        canvas.clipRect(canvasArea, graphics.ClipOp.Intersect, false);
        using(imageFromPixels(graphics, pixels), (image) => canvas.drawImage(image, x, y));
      });
    },
  );
  const kept = Object.fromEntries(keys.filter(isWhole).map((key) => [key, layer.tiles[key]]));
  return { ...layer, tiles: { ...kept, ...trimmed } };
}
