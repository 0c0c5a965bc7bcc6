// Turns an engine's layers into the server's layer records and back, moving only what must move.
import { newLayer } from '../engine';
import { downloadMedia, uploadMedia } from '../services/media';
import { whenPenIsUp } from '../utils/penActivity';
import { packBitmap, unpackBitmap } from './layerBitmap';

const LAYER_SETTINGS = [
  'id',
  'name',
  'visible',
  'opacity',
  'locked',
  'blendMode',
  'alphaLock',
  'clipped',
  'isReference',
  'includeInExport',
];

const settingsOf = (layer) => Object.fromEntries(LAYER_SETTINGS.map((name) => [name, layer[name]]));

/** Tile ids never change meaning, so layers with one signature have the same pixels. */
export const tilesSignature = ({ tiles }) =>
  Object.keys(tiles)
    .sort()
    .map((key) => `${key}:${tiles[key]}`)
    .join(' ');

/** `uploaded` maps signatures to media keys. A layer that it lacks gets an undefined key. */
export const layerRecords = (layers, uploaded) =>
  layers.map((layer, order) => {
    const signature = tilesSignature(layer);
    return { ...settingsOf(layer), order, bitmapKey: signature ? uploaded.get(signature) : null };
  });

/**
 * Resolves to the layers' records. What `uploaded` holds is not sent again, and it gains each new
 * bitmap before `onProgress` is awaited. Other options are those of `uploadMedia`.
 */
export async function uploadLayers(engine, layers, options = {}) {
  const { uploaded = new Map(), onProgress, ...mediaOptions } = options;
  for (const [index, layer] of layers.entries()) {
    const signature = tilesSignature(layer);
    if (!signature || uploaded.has(signature)) continue;
    const bytes = await packBitmap(layer.tiles, async (id) => {
      await whenPenIsUp();
      return engine.tiles.encoded(id);
    });
    await whenPenIsUp();
    uploaded.set(signature, await uploadMedia(bytes, mediaOptions));
    await onProgress?.((index + 1) / layers.length);
  }
  return layerRecords(layers, uploaded);
}

const isSameBytes = (a, b) => a.length === b.length && a.every((byte, at) => byte === b[at]);

// A tile that keeps its id is not decoded, stored or composited again.
const addUnlessKept = (engine, earlierTiles) => async (png, key) => {
  const id = earlierTiles?.[key];
  const earlier = id && (await engine.tiles.encoded(id).catch(() => null));
  if (!earlier || !isSameBytes(earlier, png)) return engine.tiles.addEncoded(png);
  await whenPenIsUp();
  return id;
};

/**
 * Resolves to layers with tiles. `earlier` lists this engine's layers of an older revision, each
 * with its `bitmapKey` if it has one. Other options are those of `downloadMedia`.
 */
export async function downloadLayers(engine, records, { earlier = [], ...mediaOptions } = {}) {
  const held = new Map(earlier.map(({ bitmapKey, tiles }) => [bitmapKey, tiles]));
  const layers = [];
  for (const { bitmapKey, ...record } of records) {
    if (bitmapKey && !held.has(bitmapKey)) {
      await whenPenIsUp();
      const bytes = await downloadMedia(bitmapKey, mediaOptions);
      const addPng = addUnlessKept(engine, earlier.find(({ id }) => id === record.id)?.tiles);
      held.set(bitmapKey, await unpackBitmap(bytes, addPng));
    }
    layers.push(newLayer({ ...settingsOf(record), tiles: bitmapKey ? held.get(bitmapKey) : {} }));
  }
  return layers;
}
