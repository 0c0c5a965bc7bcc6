// A layer's own pixels as PNG files, each small enough for a phone to decode.
import { bareLayer } from '../layers/layer';
import { TILE_SIZE, tilePosition } from '../tiles/grid';
import { newSurface, using } from '../tiles/images';
import { encodePng } from './encodePng';
import { MAX_PICTURE_PIXELS } from './limits';

// A PNG cannot be empty.
const ONE_PIXEL = { x: 0, y: 0, width: 1, height: 1 };

// One rectangle round the paint, or for a sprawling layer one for each band of whole tile rows.
export async function pictureRects(engine, layer) {
  const bounds = (await engine.contentBounds(layer)) ?? ONE_PIXEL;
  if (bounds.width * bounds.height <= MAX_PICTURE_PIXELS) return [bounds];
  const rowsPerBand = Math.floor(MAX_PICTURE_PIXELS / bounds.width / TILE_SIZE);
  const firstRow = Math.floor(bounds.y / TILE_SIZE);
  const bands = [];
  for (const [key, id] of Object.entries(layer.tiles)) {
    const band = Math.max(0, Math.floor((tilePosition(key).row - firstRow) / rowsPerBand));
    (bands[band] ??= {})[key] = id;
  }
  const rects = [];
  for (const tiles of bands.filter(Boolean)) rects.push(await engine.contentBounds({ tiles }));
  return rects.filter(Boolean);
}

const alone = (layer, rect) => ({ layers: [bareLayer(layer)], rect, paper: null });

export const layerPng = (engine, artwork, layer, rect, onProgress) =>
  engine.renderPng(artwork, { ...alone(layer, rect), onProgress });

// The layer cut to the shape of the base that it is clipped to.
export async function maskedPng(engine, artwork, { layer, base }, rect) {
  const { graphics } = engine;
  const surface = newSurface(graphics, rect.width, rect.height);
  const paint = graphics.Skia.Paint();
  const draw = async (source) =>
    using(await engine.renderImage(artwork, alone(source, rect)), (image) =>
      surface.getCanvas().drawImage(image, 0, 0, paint),
    );
  try {
    await draw(layer);
    paint.setBlendMode(graphics.BlendMode.DstIn);
    await draw(base);
    return await encodePng(graphics, surface);
  } finally {
    paint.dispose();
    surface.dispose();
  }
}
