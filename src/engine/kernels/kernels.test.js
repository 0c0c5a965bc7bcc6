// The phone's sums, run by Skia, and the browser's loops give the same pixels.
import fc from 'fast-check';
import { getGraphics } from '../../utils/graphics';
import { TILE_BYTES } from '../tiles/grid';
import { imageFromFile, imageFromPixels, newSurface, pngBytes, using } from '../tiles/images';
import { differs, isBlank } from '../tiles/pixelScan';
import { createWorkbench } from '../tiles/workbench';
import { createCompositor } from '../layers/compositor';
import { UNMOVED, transformMatrix } from '../layers/placement';
import * as phone from './index';
import * as browser from './index.web';

const SEEDED = { seed: 3, numRuns: 6 };

const graphics = getGraphics();
const workbench = createWorkbench(graphics);
const core = { graphics, workbench, compositor: createCompositor({ graphics }) };

const tileOf = (pixel) => new Uint8Array(TILE_BYTES).map((_, at) => pixel[at & 3]);

// Premultiplied noise, crossed by a band of one colour.
function noise(seed) {
  const pixels = new Uint8Array(TILE_BYTES);
  for (let at = 0, word = seed; at < TILE_BYTES; at += 4) {
    if (at >> 15 !== 3) word = (Math.imul(word, 1664525) + 1013904223) >>> 0;
    pixels[at + 3] = word >>> 24;
    for (let byte = 0; byte < 3; byte++)
      pixels[at + byte] = (((word >> (8 * byte)) & 255) * pixels[at + 3]) / 255;
  }
  return pixels;
}

test.each([
  ['a phone', phone],
  ['a browser', browser],
])('half blue over half red is (85, 0, 170, 191), premultiplied, on %s', (_, { layOver }) => {
  const [red, blue] = [
    [255, 0, 0, 255],
    [0, 0, 255, 255],
  ].map((pixel) => ({ pixels: tileOf(pixel), opacity: 50 }));
  expect(differs(layOver(core, red, blue), tileOf([64, 0, 127, 191]), 0)).toBe(false);
});

test('any two coats are laid alike', () => {
  const coat = fc.record({ pixels: fc.nat().map(noise), opacity: fc.nat(100) });
  const agree = (...coats) =>
    !differs(phone.layOver(core, ...coats), browser.layOver(core, ...coats), 1);
  fc.assert(fc.property(coat, coat, agree), { ...SEEDED, endOnFailure: true });
});

test('any turn and scale is sampled alike', () => {
  const bounds = { x: 0, y: 0, width: 260, height: 260 };
  const clip = { x: 3, y: 0, width: 250, height: 240 };
  const change = fc.record({
    degrees: fc.integer({ min: -180, max: 180 }),
    scale: fc.constantFrom(0.3, 0.9, 1.001, 7),
    mirrorX: fc.boolean(),
  });
  using(newSurface(graphics, bounds.width, bounds.height), (patch) => {
    using(imageFromPixels(graphics, noise(1)), (image) => patch.getCanvas().drawImage(image, 2, 2));
    const agree = (fields) => {
      const matrix = transformMatrix({ ...UNMOVED, ...fields, bounds });
      const [skia, loops] = [phone, browser].map((on) => on.sampleCubic(core, patch, matrix, clip));
      return !isBlank(skia) && !differs(skia, loops, 1);
    };
    fc.assert(fc.property(change, agree), SEEDED);
  });
});

test.each([
  ['phone', phone],
  ['browser', browser],
])('the %s reads back from a PNG exactly what went into it', (_, { pixelsOfImage }) => {
  const pixels = noise(5);
  const png = using(imageFromPixels(graphics, pixels), (image) => pngBytes(graphics, image));
  const back = using(imageFromFile(graphics, png), (image) => pixelsOfImage(core, image));
  expect(differs(back, pixels, 0)).toBe(false);
});
