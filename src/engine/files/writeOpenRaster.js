// Writes a drawing as an OpenRaster file that looks the same in other apps and comes back whole.
import { strToU8 } from 'fflate';
import { clippingGroups, exportedLayers, newLayer } from '../layers/layer';
import { CLIPPING_OP, opOfMode } from './compositeOps';
import { layerPng, maskedPng, pictureRects } from './layerPictures';
import { OWN_NAMESPACE, writeStackXml } from './stackXml';
import { createZipWriter } from './zipWriter';

const THUMBNAIL_SIDE = 256;

// Unlike a flat picture, the file also holds hidden layers.
function layersToWrite({ layers }) {
  const shown = layers.map((layer) => ({ ...layer, visible: true }));
  const ids = new Set(exportedLayers({ layers: shown }).map(({ id }) => id));
  return ids.size ? layers.filter(({ id }) => ids.has(id)) : [newLayer()];
}

const looksOf = ({ opacity = 100, visible = true, blendMode = 'normal' }) => ({
  opacity: opacity / 100,
  visibility: visible ? 'visible' : 'hidden',
  'composite-op': opOfMode(blendMode),
});

// A group that exists only to make other apps composite as we do. The topmost child comes first.
const wrapper = (purpose, name, looks, bottomFirst) => ({
  tag: 'stack',
  attributes: { name, ...looks, isolation: 'isolate', 'sd:wrapper': purpose },
  children: [...bottomFirst].reverse(),
});

// OpenRaster can clip a Normal layer only. For a blended one, Krita reads alpha-preserve.
const clippedLooksOf = (layer) =>
  layer.blendMode === 'normal'
    ? { ...looksOf(layer), 'composite-op': CLIPPING_OP }
    : { ...looksOf(layer), 'alpha-preserve': true };

function createWriter(engine, artwork, zip, { selectedLayerId, stepCount, onProgress }) {
  let pictureCount = 0;
  let stepsDone = 0;
  const report = (part) => onProgress?.((stepsDone + part) / stepCount);

  async function store(png) {
    const path = `data/layer${pictureCount++}.png`;
    await zip.add(path, png);
    return path;
  }

  // Apps that cannot clip a blended layer get it cut to its base, and we keep it whole beside that.
  async function picture(layer, base, rect, onPart) {
    const whole = await store(await layerPng(engine, artwork, layer, rect, onPart));
    const place = { x: rect.x, y: rect.y };
    if (!base || layer.blendMode === 'normal') return { src: whole, ...place };
    const src = await store(await maskedPng(engine, artwork, { layer, base }, rect));
    return { src, 'sd:src': whole, ...place };
  }

  async function layerElement(layer, looks, base) {
    const rects = await pictureRects(engine, layer);
    const pictures = [];
    for (const rect of rects) {
      const onPart = (part) => report((pictures.length + part) / rects.length);
      pictures.push(await picture(layer, base, rect, onPart));
    }
    stepsDone++;
    const attributes = {
      name: layer.name,
      ...looks,
      'edit-locked': layer.locked,
      selected: layer.id === selectedLayerId,
      'sd:clipped': layer.clipped,
      'sd:alpha-lock': layer.alphaLock,
      'sd:reference': layer.isReference,
    };
    if (rects.length === 1) return { tag: 'layer', attributes: { ...attributes, ...pictures[0] } };
    return {
      tag: 'stack',
      attributes: { ...attributes, isolation: 'isolate', 'sd:pieces': true },
      children: pictures.map((piece) => ({
        tag: 'layer',
        attributes: { name: layer.name, ...piece },
      })),
    };
  }

  // The base lends its opacity, visibility and mode to the whole group.
  async function groupElement({ base, clips }) {
    if (clips.length === 0) return layerElement(base, looksOf(base));
    const members = [await layerElement(base, looksOf({}))];
    for (const clip of clips) members.push(await layerElement(clip, clippedLooksOf(clip), base));
    return wrapper('clipping', base.name, looksOf(base), members);
  }

  async function paperElement() {
    const src = await store(await engine.renderPng(artwork, { layers: [] }));
    const attributes = { name: 'Paper', ...looksOf({}), src, x: 0, y: 0 };
    return { tag: 'layer', attributes: { ...attributes, 'sd:paper': artwork.paper } };
  }

  return { report, groupElement, paperElement };
}

// Gives the file to `append(bytes)` a picture at a time.
export async function writeOpenRaster(engine, artwork, append, options) {
  const layers = layersToWrite(artwork);
  const groups = clippingGroups(layers);
  const stepCount = layers.length + 1;
  const zip = createZipWriter(append);
  const writer = createWriter(engine, artwork, zip, { ...options, stepCount });
  await zip.add('mimetype', strToU8('image/openraster'));

  let elements = [];
  for (const group of groups) elements.push(await writer.groupElement(group));
  if (artwork.paper) {
    // Our layers never blend with the paper.
    const blends = groups.some(({ base }) => base.blendMode !== 'normal');
    const above = blends ? [wrapper('paper', 'Drawing', looksOf({}), elements)] : elements;
    elements = [await writer.paperElement(), ...above];
  }
  const stack = writeStackXml({
    tag: 'image',
    attributes: { version: '0.0.5', w: artwork.width, h: artwork.height, ...OWN_NAMESPACE },
    children: [{ tag: 'stack', children: elements.reverse() }],
  });

  const addFlat = async (path, how) => zip.add(path, await engine.renderPng(artwork, how));
  await zip.add('stack.xml', strToU8(stack));
  await addFlat('mergedimage.png', { onProgress: writer.report });
  await addFlat('Thumbnails/thumbnail.png', { maxSide: THUMBNAIL_SIDE });
  zip.finish();
}
