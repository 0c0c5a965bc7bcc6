// Builds OpenRaster files as other apps would, and opens files on a real engine.
import { strToU8, zipSync } from 'fflate';
import { getGraphics } from '../../../utils/graphics';
import { createEngine } from '../../createEngine';
import { newSurface, pngBytes, readPixels, using } from '../../tiles/images';
import { inspectOpenRaster, readOpenRaster } from '..';

const graphics = getGraphics();

export function newEngine() {
  const files = new Map();
  let count = 0;
  const tileFiles = {
    newTileId: () => `tile-${count++}`,
    readTile: async (id) => files.get(id),
    writeTile: async (id, encoding, bytes) => void files.set(id, { encoding, bytes }),
  };
  return createEngine({ graphics, tileFiles });
}

export function plainImage(colour, width, height = width) {
  return using(newSurface(graphics, width, height), (surface) => {
    surface.getCanvas().clear(graphics.Skia.Color(colour));
    return surface.makeImageSnapshot();
  });
}

export const plainPng = (...parameters) =>
  using(plainImage(...parameters), (image) => pngBytes(graphics, image));

/** `inside` is the XML within the root stack. Its layers may use red.png and blue.png. */
export function archiveOf(inside, { size = 'w="512" h="512"', files, level = 6 } = {}) {
  const entries = {
    mimetype: strToU8('image/openraster'),
    'stack.xml': strToU8(`<image ${size}><stack>${inside}</stack></image>`),
    'red.png': plainPng('red', 8),
    'blue.png': plainPng('blue', 8),
    ...files,
  };
  return zipSync(entries, { level, mtime: '2020-01-01' });
}

export const fileOf = (bytes) => ({
  size: bytes.length,
  read: async (start, length) => bytes.slice(start, start + length),
});

export async function openArchive(engine, bytes) {
  const plan = await inspectOpenRaster(fileOf(bytes));
  return { ...(await readOpenRaster(engine, plan)), notices: plan.notices };
}

/** Premultiplied RGBA. The image is freed. */
export function pixelsOf(image) {
  const rect = { x: 0, y: 0, width: image.width(), height: image.height() };
  return using(newSurface(graphics, rect.width, rect.height), (surface) => {
    using(image, () => surface.getCanvas().drawImage(image, 0, 0));
    return readPixels(graphics, surface.getCanvas(), rect, graphics.AlphaType.Premul);
  });
}

export const largestDifference = (a, b) =>
  a.reduce((largest, value, at) => Math.max(largest, Math.abs(value - b[at])), 0);
