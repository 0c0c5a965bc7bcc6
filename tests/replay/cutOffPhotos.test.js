// Photo files that end too early are refused, and whole ones are taken however they were written.
const sharp = require('sharp');
const { keep, listing, photo, playBeforeAll } = require('../support/layerScenes');

const SIDE = 96;
const SHARES_KEPT = [0.02, 0.3, 0.7, 0.99];

const pixels = Buffer.from(Array.from({ length: SIDE * SIDE * 3 }, (_, at) => (at * at) % 251));
const speckled = () => sharp(pixels, { raw: { width: SIDE, height: SIDE, channels: 3 } });

// A camera's preview is a whole JPEG, end marker included, inside a segment of the photo.
async function withPreviewInside() {
  const [whole, preview] = await Promise.all(
    [SIDE, 8].map((side) => speckled().resize(side).jpeg().toBuffer()),
  );
  const segment = Buffer.from([0xff, 0xe5, 0, 0]);
  segment.writeUInt16BE(preview.length + 2, 2);
  return Buffer.concat([whole.subarray(0, 2), segment, preview, whole.subarray(2)]);
}

const FILES = {
  'a JPEG': () => speckled().jpeg().toBuffer(),
  'a progressive JPEG': () => speckled().jpeg({ progressive: true }).toBuffer(),
  'a JPEG with a preview': withPreviewInside,
  'a WebP': () => speckled().webp().toBuffer(),
  'a lossless WebP': () => speckled().webp({ lossless: true }).toBuffer(),
  'a PNG': () => speckled().png().toBuffer(),
};

function sceneOf(makeFile) {
  const edited = (edit) => photo(makeFile().then(edit));
  return [
    SHARES_KEPT.map((share) =>
      keep(
        share,
        edited((bytes) => bytes.subarray(0, bytes.length * share)),
      ),
    ),
    listing('afterCuts'),
    edited((bytes) => bytes),
    edited((bytes) => Buffer.concat([bytes, Buffer.from('the film of a motion photo')])),
    listing('afterWhole'),
  ];
}

const scenes = playBeforeAll(
  Object.fromEntries(Object.entries(FILES).map(([name, makeFile]) => [name, sceneOf(makeFile)])),
);

test.each(Object.keys(FILES))('%s is refused when cut off, and taken when whole', (name) => {
  const scene = scenes[name];
  for (const share of SHARES_KEPT) expect(scene[share].refused).toMatch('ends too early');
  expect([scene.afterCuts, scene.afterWhole].map(({ layers }) => layers.length)).toEqual([1, 3]);
});
