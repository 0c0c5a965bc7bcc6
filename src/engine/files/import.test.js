// OpenRaster files from other apps: what changes, what is refused, and damage of every kind.
import fc from 'fast-check';
import fs from 'node:fs';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describeWithSharedData, sharedFile } from '../../../tests/support/sharedData';
import { cappedRuns, outcomeWithinCap } from '../../../tests/support/withinCaps';
import { hashOf } from '../paint/maths';
import { Refusal } from '../Refusal';
import { imageFromFile } from '../tiles/images';
import { inspectOpenRaster, readOpenRaster } from '.';
import {
  archiveOf,
  fileOf,
  largestDifference,
  newEngine,
  openArchive,
  pixelsOf,
  plainPng,
} from './testing/archives';
import { listZip, unpack } from './zipReader';

let engine;
beforeEach(() => {
  engine = newEngine();
});
afterEach(() => engine.dispose());

const layer = (name, more = '', src = 'red.png') => `<layer name="${name}" src="${src}" ${more}/>`;

async function open(...parameters) {
  const { artwork, notices } = await openArchive(engine, archiveOf(...parameters));
  return { artwork, layers: artwork.layers, notices };
}

describeWithSharedData('files written by other apps', () => {
  const read = (name) => new Uint8Array(fs.readFileSync(sharedFile(`ora/${name}.ora`)));

  test("Krita's three layers make its own merged picture", async () => {
    const bytes = read('kimageformats-src');
    const { artwork, selectedLayerId } = await openArchive(engine, bytes);
    expect(artwork.layers.map(({ name }) => name)).toEqual(['Layer 1', 'Layer 2', 'Layer 3']);
    expect(selectedLayerId).toBe(artwork.layers[2].id);
    const rect = { x: 0, y: 0, width: 200, height: 200 };
    const ours = pixelsOf(await engine.renderImage(artwork, { rect }));
    const theirs = pixelsOf(imageFromFile(engine.graphics, unzipSync(bytes)['mergedimage.png']));
    expect(largestDifference(ours, theirs)).toBeLessThanOrEqual(1);
  });

  test("GIMP's group, hidden layers and background are all kept", async () => {
    const { artwork, notices } = await openArchive(engine, read('layeredimage'));
    expect(artwork.layers.map(({ name, visible }) => (visible ? name : `(${name})`))).toEqual([
      'Background',
      'Layer2',
      'Layer',
      '(Transformation)',
      '(bg #2)',
      'bg',
      'bg #1',
    ]);
    expect(notices).toEqual(['Groups were dissolved into their layers: “Layer Group”.']);
  });

  test('a tiny file with foreign modes is padded, and keeps its lock and offsets', async () => {
    const { artwork, notices } = await openArchive(engine, read('image-extras-layer'));
    expect(artwork).toMatchObject({
      width: 512,
      layers: [{ locked: true }, { opacity: 50 }, { blendMode: 'screen' }, { visible: false }],
    });
    expect(await engine.contentBounds(artwork.layers[1])).toMatchObject({ x: -5, y: -4 });
    expect(notices).toHaveLength(3);
  });
});

test('a group hands its looks to its layers, but not its offset', async () => {
  const group =
    '<stack name="G" opacity="0.5" composite-op="svg:multiply" edit-locked="true" x="9">';
  const { layers, notices } = await open(
    `${group}${layer('C', 'opacity="0,5"')}<stack visibility="hidden">${layer('B')}</stack></stack>` +
      layer('A'),
  );
  expect(layers).toMatchObject([
    { name: 'A', opacity: 100, locked: false },
    { name: 'B', opacity: 50, visible: false, blendMode: 'multiply', locked: true },
    { name: 'C', opacity: 25, visible: true, blendMode: 'multiply', locked: true },
  ]);
  expect(await engine.contentBounds(layers[2])).toMatchObject({ x: 0 });
  expect(notices).toContainEqual(expect.stringMatching(/may look different.*“G”/));
});

test("Krita's inherit alpha becomes a clipping group", async () => {
  const shade = layer('Shade', 'composite-op="svg:src-atop"', 'blue.png');
  const { layers, notices } = await open(`<stack opacity="0.5">${shade}${layer('Flat')}</stack>`);
  expect(layers).toMatchObject([
    { clipped: false, opacity: 50 },
    { clipped: true, opacity: 100 },
  ]);
  expect(notices).toEqual(['Groups were dissolved into their layers: “Group”.']);
});

test.each([
  ['composite-op="krita:exclusion"', { blendMode: 'exclusion' }, null],
  ['composite-op="svg:plus"', { blendMode: 'screen' }, '“plus” is not available'],
  ['composite-op="mypaint:spectral-wgm"', { blendMode: 'normal' }, 'normal stands in'],
  ['composite-op="svg:dst-out"', { blendMode: 'normal', visible: false }, 'are hidden: “L”'],
  ['x="999999999999"', { tiles: {} }, 'cut off: “L”'],
  ['opacity="7"', { opacity: 100 }, null],
])('a layer with %s is kept', async (attributes, expected, notice) => {
  const { layers, notices } = await open(layer('L', attributes));
  expect(layers).toMatchObject([expected]);
  expect(notices).toEqual(notice ? [expect.stringContaining(notice)] : []);
});

test('paint is kept up to one canvas beyond the edge', async () => {
  const { layers } = await open(layer('L', 'x="-515" y="3"'));
  expect(await engine.contentBounds(layers[0])).toEqual({ x: -512, y: 3, width: 5, height: 8 });
});

test('a narrow canvas is padded, and what cannot be drawn is named', async () => {
  const { artwork, notices } = await open(`<text name="T"/>${layer('V', '', 'v.svg')}`, {
    size: 'w="100" h="700"',
    files: { 'v.svg': strToU8('<svg/>') },
  });
  expect(artwork).toMatchObject({ width: 512, height: 700, paper: null, layers: [{ name: 'V' }] });
  expect(notices.join()).toMatch(/100 × 700 to 512 × 700.*left out: “T”.*empty: “V”/);
});

test('names stay text, on one line and within the limit', async () => {
  const names = ['&#233;&#x732B;&amp;lt;', 'a&#10;b', '', '🎨'.repeat(101)];
  const { layers } = await open(names.map((name) => layer(name)).join(''));
  expect(layers.map(({ name }) => name)).toEqual(['🎨'.repeat(100), 'Layer', 'a b', 'é猫&lt;']);
});

test('a file that was unpacked, edited on Windows and zipped in its folder opens', async () => {
  const xml = `\ufeff<?xml version="1.0"?>\r\n<image w="512" h="512"><stack>\r\n${layer('L', '', './data/é.png')}</stack></image>\r\n`;
  const bytes = zipSync({ 'art/stack.xml': strToU8(xml), 'art\\data\\é.png': plainPng('red', 8) });
  const { artwork } = await openArchive(engine, bytes);
  expect(await engine.colourAt(artwork, 1, 1)).toBe('#ff0000');
});

describe('before any picture is decoded, it refuses', () => {
  // Rewrites the size that the zip's index declares for its last entries.
  function declaring(size, bytes, entryCount = 1) {
    const buffer = Buffer.from(bytes);
    for (let at = buffer.length, left = entryCount; left > 0; left--) {
      at = buffer.lastIndexOf('PK\x01\x02', at - 1, 'latin1');
      buffer.writeUInt32LE(size, at + 24);
    }
    return new Uint8Array(buffer);
  }

  function pngClaiming(side) {
    const png = Buffer.from(plainPng('red', 8));
    png.writeUInt32BE(side, 16);
    png.writeUInt32BE(side, 20);
    return new Uint8Array(png);
  }

  const one = (options) => archiveOf(layer('L'), options);
  const withRed = (bytes) => one({ files: { 'red.png': bytes } });
  const withStack = (xml) => one({ files: { 'stack.xml': strToU8(xml) } });
  const elevenFiles = Object.fromEntries([...'abcdefghijk'].map((name) => [name, strToU8(name)]));

  test.each([
    ['a wide canvas', () => one({ size: 'w="4097" h="10"' }), '4097 × 10 pixels'],
    ['21 layers', () => archiveOf(layer('L').repeat(21)), 'has 21 layers, and the limit is 20'],
    ['a huge layer', () => withRed(pngClaiming(30000)), '“L” is too large at 30000 × 30000'],
    ['a huge entry', () => declaring(2 ** 30, one()), 'more than 160 MB'],
    ['a huge total', () => declaring(15e7, one({ files: elevenFiles }), 11), 'more than 1536 MB'],
    ['a huge list of layers', () => withStack(' '.repeat(2 ** 20 + 1)), 'more than 1 MB'],
    ['a PNG', () => plainPng('red', 8), 'not an OpenRaster'],
    ['an empty file', () => new Uint8Array(0), 'not an OpenRaster'],
    ['another zip', () => zipSync({ 'a.txt': strToU8('a') }), 'not an OpenRaster'],
    ['half a file', () => one().subarray(0, 300), 'cut short'],
    ['a missing picture', () => archiveOf(layer('L', '', 'gone.png')), '“L” is missing'],
    ['a false picture', () => withRed(strToU8('text')), '“L” is not a PNG'],
    ['a canvas without a size', () => one({ size: 'w="0" h="5"' }), 'has no size'],
    ['no layers', () => archiveOf(''), 'has no layers'],
    ['broken XML', () => withStack('<image><stack>'), 'list of layers cannot be read'],
    ['entities', () => withStack('<!DOCTYPE i [<!ENTITY a "b">]><image/>'), 'cannot be read'],
    ['endless groups', () => archiveOf('<stack>'.repeat(9e3) + '</stack>'.repeat(9e3)), 'damaged'],
  ])('%s', async (_, make, message) => {
    const refusal = await inspectOpenRaster(fileOf(make())).catch((error) => error);
    expect(refusal).toBeInstanceOf(Refusal);
    expect(refusal.message).toContain(message);
  });

  test('an entry that unpacks past the size that it declares', async () => {
    const files = { 'big.png': new Uint8Array(8e6).fill(1, 100) };
    files['big.png'].set(plainPng('red', 8));
    const bytes = declaring(9000, archiveOf(layer('L', '', 'big.png'), { files }));
    await expect(inspectOpenRaster(fileOf(bytes))).rejects.toThrow('cannot be unpacked');
  });

  test('a file over the limit, without reading it', async () => {
    await expect(inspectOpenRaster({ size: 2 ** 32 })).rejects.toThrow('larger than 4 GB');
  });
});

test('a file of 3 GB opens, and no piece read is larger than its parts need', async () => {
  const gap = 3 * 2 ** 30;
  const bytes = archiveOf(layer('L'));
  const view = new DataView(bytes.buffer);
  const indexStartField = bytes.length - 6;
  view.setUint32(indexStartField, view.getUint32(indexStartField, true) + gap, true);
  // The archive lies at both ends of the file: the index of the second points into the first.
  const byteAt = (at) => bytes[at] ?? bytes[at - gap] ?? 0;
  const read = jest.fn(async (start, length) =>
    Uint8Array.from({ length }, (_, index) => byteAt(start + index)),
  );
  const plan = await inspectOpenRaster({ size: gap + bytes.length, read });
  const { artwork } = await readOpenRaster(engine, plan);
  expect(await engine.colourAt(artwork, 5, 5)).toBe('#ff0000');
  expect(Math.max(...read.mock.calls.map(([, length]) => length))).toBeLessThan(2 ** 17);
});

test('a zip whose index is found through its 64-bit record opens', async () => {
  const plain = Buffer.from(archiveOf(layer('L')));
  const [body, end] = [plain.subarray(0, -22), plain.subarray(-22)];
  const record = Buffer.alloc(56 + 20);
  record.write('PK\x06\x06\x2c', 0);
  end.copy(record, 32, 10, 12);
  end.copy(record, 40, 12, 16);
  end.copy(record, 48, 16, 20);
  record.write('PK\x06\x07', 56);
  record.writeUInt32LE(body.length, 56 + 8);
  const bytes = new Uint8Array(Buffer.concat([body, record, end.fill(0xff, 8, 20)]));
  const { artwork } = await openArchive(engine, bytes);
  expect(await engine.colourAt(artwork, 5, 5)).toBe('#ff0000');
});

test('a deflated entry that takes several reads unpacks whole', async () => {
  const noise = Uint8Array.from({ length: 2.5 * 2 ** 20 }, (_, at) => hashOf(1, at));
  const [entry] = await listZip(fileOf(zipSync({ noise }, { level: 1 })));
  expect(entry.packedSize).toBeGreaterThan(2 * 2 ** 20);
  expect(Buffer.compare(await unpack(entry), noise)).toBe(0);
});

describe('seeded damage', () => {
  const inside = `<stack opacity="0.5">${layer('B', 'x="3"', 'blue.png')}</stack>${layer('A')}`;
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 3 });
  const limits = cappedRuns(9, 300);

  function spoil(bytes, changes) {
    const spoiled = bytes.slice();
    for (const [at, byte] of changes) spoiled[at % spoiled.length] = byte;
    return spoiled;
  }

  // Null for a refusal. Any other error fails the test.
  async function openWithinCap(bytes) {
    const outcome = await outcomeWithinCap(() => openArchive(engine, bytes));
    if (!outcome.artwork) expect(outcome).toBeInstanceOf(Refusal);
    return outcome.artwork ?? null;
  }

  test.each([0, 6])('to a zip of level %i gives a refusal or the right picture', (level) => {
    const whole = archiveOf(inside, { level });
    const check = async (changes) => {
      const artwork = await openWithinCap(spoil(whole, changes));
      if (artwork) expect(await engine.colourAt(artwork, 5, 5)).toMatch(/^#7[ef]0080$/);
    };
    return fc.assert(fc.asyncProperty(edits, check), limits);
  });

  test('to the files inside gives a refusal or usable layers', () => {
    const files = unzipSync(archiveOf(inside));
    const check = async (path, changes) => {
      const artwork = await openWithinCap(
        zipSync({ ...files, [path]: spoil(files[path], changes) }),
      );
      for (const { name, opacity } of artwork?.layers ?? []) {
        expect(name).toMatch(/^\P{Cc}+$/u);
        expect(Number.isInteger(opacity) && opacity >= 0 && opacity <= 100).toBe(true);
      }
    };
    return fc.assert(
      fc.asyncProperty(fc.constantFrom('stack.xml', 'red.png'), edits, check),
      limits,
    );
  });
});
