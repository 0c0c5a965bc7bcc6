// Our own OpenRaster files: what the specification asks of them, and that they come back whole.
import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { BLEND_MODES } from '../../../rules/canvas';
import { newLayer } from '../layers/layer';
import { imageFromFile } from '../tiles/images';
import { writeOpenRaster } from '.';
import { pngSize } from './pngChecks';
import { readStackXml } from './stackXml';
import { newEngine, openArchive, pixelsOf, plainImage } from './testing/archives';

let engine;
beforeEach(() => {
  engine = newEngine();
});
afterEach(() => engine.dispose());

async function patch(colour, x, y, side = 20) {
  const image = plainImage(colour, side);
  const tiles = await engine.tilesFromImage(image, x, y).finally(() => image.dispose());
  engine.tiles.retain(tiles);
  return tiles;
}

const artworkOf = (layers, fields) => ({ width: 512, height: 600, paper: null, layers, ...fields });

// The artwork with digests of its pixels in place of ids.
async function essenceOf({ layers, ...canvas }) {
  const described = [];
  for (const { id: _id, tiles, ...fields } of layers) {
    const digests = {};
    for (const [key, id] of Object.entries(tiles)) {
      digests[key] = createHash('md5')
        .update(await engine.tiles.load(id))
        .digest('hex');
    }
    described.push({ ...fields, digests });
  }
  return { ...canvas, layers: described };
}

async function fileOf(artwork, options) {
  const pieces = [];
  await writeOpenRaster(engine, artwork, (bytes) => pieces.push(bytes), options);
  return new Uint8Array(Buffer.concat(pieces));
}

async function unpacked(artwork) {
  const files = unzipSync(await fileOf(artwork));
  const image = readStackXml(strFromU8(files['stack.xml']));
  return { files, image, topFirst: image.children[0].children };
}

test('any drawing comes back with every pixel and property, and nothing to tell', () => {
  const name = fc.oneof(
    fc.constantFrom('<b>&amp;"x"</b>', "it's &#10; &lt;", ' 猫 🎨 ', '007', 'true', 'Paper', ']]>'),
    fc.string({ unit: 'grapheme', minLength: 1 }).filter((text) => text.trim()),
  );
  const place = fc.integer({ min: -512, max: 1000 });
  const layer = fc.record({
    name,
    visible: fc.boolean(),
    opacity: fc.nat(100),
    locked: fc.boolean(),
    blendMode: fc.constantFrom('normal', ...BLEND_MODES),
    alphaLock: fc.boolean(),
    clipped: fc.boolean(),
    isReference: fc.boolean(),
    paint: fc.option(fc.tuple(fc.constantFrom('#c87828', '#1234567f', '#ffcc0003'), place, place)),
  });
  const stack = fc.array(layer, { minLength: 1, maxLength: 5 });
  return fc.assert(
    fc.asyncProperty(stack, fc.constantFrom(null, '#f6eedc'), async (drawn, paper) => {
      const layers = [];
      for (const { paint, ...fields } of drawn) {
        const tiles = paint ? await patch(...paint) : {};
        layers.push(newLayer({ ...fields, includeInExport: fields.isReference, tiles }));
      }
      const artwork = artworkOf(layers, { paper });
      const bytes = await fileOf(artwork, { selectedLayerId: layers[0].id });
      const opened = await openArchive(engine, bytes);
      expect(await essenceOf(opened.artwork)).toEqual(await essenceOf(artwork));
      expect(opened.selectedLayerId).toBe(opened.artwork.layers[0].id);
      expect(opened.notices).toEqual([]);
    }),
    { seed: 4, numRuns: 25, endOnFailure: true },
  );
});

test('each picture is handed over before the next is made', async () => {
  const layers = [newLayer({ tiles: await patch('red', 0, 0) }), newLayer(), newLayer()];
  const render = jest.spyOn(engine, 'renderPng');
  const madeByThen = [];
  await writeOpenRaster(engine, artworkOf(layers), (bytes) => {
    if (pngSize(bytes)) madeByThen.push(render.mock.calls.length);
  });
  expect(madeByThen).toEqual([1, 2, 3, 4, 5]);
});

test('twenty layers and their paper come back', async () => {
  const artwork = artworkOf(Array.from({ length: 20 }, newLayer), { paper: '#102030' });
  const opened = await openArchive(engine, await fileOf(artwork));
  expect(await essenceOf(opened.artwork)).toEqual(await essenceOf(artwork));
});

test('a layer that sprawls a canvas beyond each edge goes in pieces, and comes back as one', async () => {
  const tiles = { ...(await patch('red', -4096, -4096)), ...(await patch('blue', 6000, 8170)) };
  const size = { width: 4096, height: 4096 };
  const artwork = artworkOf([newLayer({ opacity: 40, tiles })], size);
  const opened = await openArchive(engine, await fileOf(artwork));
  expect(await essenceOf(opened.artwork)).toEqual(await essenceOf(artwork));
});

test('the file is laid out as the specification asks', async () => {
  const layers = [
    newLayer({ name: 'Under', locked: true, tiles: await patch('red', -5, 30) }),
    newLayer({ name: 'Over\u0000', visible: false, opacity: 25, blendMode: 'color-dodge' }),
  ];
  const bytes = await fileOf(artworkOf(layers));
  expect(strFromU8(bytes.subarray(30, 54))).toBe('mimetypeimage/openraster');
  unzipSync(bytes, { filter: ({ compression }) => void expect(compression).toBe(0) });

  const { files, image, topFirst } = await unpacked(artworkOf(layers));
  expect(image.attributes).toMatchObject({ version: '0.0.5', w: '512', h: '600' });
  expect(image.children.map(({ tag, attributes }) => [tag, attributes])).toEqual([['stack', {}]]);
  expect(topFirst.map(({ attributes }) => attributes)).toMatchObject([
    {
      name: 'Over\ufffd',
      visibility: 'hidden',
      opacity: '0.25',
      'composite-op': 'svg:color-dodge',
    },
    { name: 'Under', x: '-5', y: '30', 'edit-locked': 'true', 'composite-op': 'svg:src-over' },
  ]);
  expect(pngSize(files[topFirst[1].attributes.src])).toEqual({ width: 20, height: 20 });
  expect(pngSize(files['mergedimage.png'])).toEqual({ width: 512, height: 600 });
  expect(pngSize(files['Thumbnails/thumbnail.png'])).toEqual({ width: 218, height: 256 });
});

test('an app that cannot clip a blended layer gets it cut to its base', async () => {
  const base = newLayer({ opacity: 50, tiles: await patch('red', 10, 0) });
  const shade = newLayer({
    clipped: true,
    blendMode: 'multiply',
    tiles: await patch('blue', 0, 0),
  });
  const { files, topFirst } = await unpacked(artworkOf([base, shade]));
  expect(topFirst[0].attributes).toMatchObject({ opacity: '0.5', isolation: 'isolate' });
  const { src } = topFirst[0].children[0].attributes;
  const pixels = pixelsOf(imageFromFile(engine.graphics, files[src]));
  expect([...pixels.subarray(9 * 4, 11 * 4)]).toEqual([0, 0, 0, 0, 0, 0, 255, 255]);
});

test('a reference, and what is clipped to it, is in no part of the file', async () => {
  const { files, topFirst } = await unpacked(
    artworkOf([
      newLayer({ name: 'Selfie', isReference: true, tiles: await patch('red', 0, 0) }),
      newLayer({ name: 'Tint', clipped: true, tiles: await patch('blue', 0, 0) }),
      newLayer({ name: 'Lines' }),
    ]),
  );
  expect(topFirst.map(({ attributes }) => attributes.name)).toEqual(['Lines']);
  const pictures = Object.keys(files).filter((path) => path.endsWith('.png'));
  expect(pictures).toHaveLength(3);
  for (const path of pictures) {
    expect(pixelsOf(imageFromFile(engine.graphics, files[path])).some(Boolean)).toBe(false);
  }
});
