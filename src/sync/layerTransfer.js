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

/** Resolves to layers with tiles. `held` maps the media keys that need no download to their tiles. */
export async function downloadLayers(engine, records, options = {}) {
  const { held = new Map(), ...mediaOptions } = options;
  const layers = [];
  for (const { bitmapKey, ...record } of records) {
    if (bitmapKey && !held.has(bitmapKey)) {
      await whenPenIsUp();
      const bytes = await downloadMedia(bitmapKey, mediaOptions);
      held.set(bitmapKey, await unpackBitmap(bytes, engine.tiles.addEncoded));
    }
    layers.push(newLayer({ ...settingsOf(record), tiles: held.get(bitmapKey) ?? {} }));
  }
  return layers;
}
