// Photos as a browser hands them to the app: upright, within the limit, without their metadata.
const fs = require('node:fs');
const sharp = require('sharp');
const { openApp } = require('../support/browser');
const { button, openNewDrawing, press } = require('../support/editor');
const { eventually } = require('../support/eventually');
const { readPixels } = require('../support/pixels');
const { describeWithSharedData, sharedFile } = require('../support/sharedData');
const { loadModules } = require('./support/loadModules');

async function openPreparer() {
  const page = await openApp({ guest: false });
  await loadModules(page, { preparing: 'src/utils/preparePhoto' });
  return async (file, mimeType) => {
    const { base64, refused } = await page.evaluate(
      async ([content, type]) => {
        const bytes = Uint8Array.from(atob(content), (character) => character.charCodeAt(0));
        const uri = URL.createObjectURL(new Blob([bytes], { type }));
        const photo = await window.modules.preparing.preparePhoto(uri, type);
        const characters = Array.from(photo.bytes ?? [], (byte) => String.fromCharCode(byte));
        return { base64: btoa(characters.join('')), refused: photo.refused };
      },
      [file.toString('base64'), mimeType],
    );
    return refused ?? Buffer.from(base64, 'base64');
  };
}

const plain = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background } });

describeWithSharedData('a photo with an EXIF orientation', () => {
  test('comes in upright', async () => {
    const prepare = await openPreparer();
    const read = (number) => fs.readFileSync(sharedFile(`exif/Landscape_${number}.jpg`));
    const upright = await readPixels(read(1));
    for (const number of [2, 3, 5, 6, 8]) {
      const { width, height, data } = await readPixels(await prepare(read(number), 'image/jpeg'));
      expect([width, height]).toEqual([upright.width, upright.height]);
      let difference = 0;
      for (let at = 0; at < data.length; at += 7)
        difference += Math.abs(data[at] - upright.data[at]);
      expect(difference / (data.length / 7)).toBeLessThan(10);
    }
  });
});

test('half a JPEG is refused in the Editor, though the browser would show it', async () => {
  const page = await openNewDrawing();
  const whole = await plain(600, 600, '#3366cc').jpeg().toBuffer();
  async function importFile(buffer) {
    for (const step of ['Menu', 'Import photo']) await press(page, step);
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      press(page, 'As a layer'),
    ]);
    await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  }
  await importFile(whole.subarray(0, whole.length / 2));
  await page.getByRole('alert').getByText('its file ends too early').waitFor();
  expect(await button(page, 'Undo').isDisabled()).toBe(true);
  await importFile(whole);
  await eventually(async () => expect(await button(page, 'Undo').isDisabled()).toBe(false));
});

test('a photo loses its location and excess size, keeps transparency, or is refused', async () => {
  const prepare = await openPreparer();

  const located = await plain(6000, 1500, '#3366cc')
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(located).metadata()).exif).toBeDefined();
  const { exif, width, height } = await sharp(await prepare(located, 'image/jpeg')).metadata();
  expect({ exif, width, height }).toEqual({ exif: undefined, width: 4096, height: 1024 });

  const faint = await plain(8, 8, '#ff000080').png().toBuffer();
  expect((await readPixels(await prepare(faint, 'image/png'))).at(4, 4)).toEqual([255, 0, 0, 128]);

  expect(await prepare(Buffer.from('no picture'), 'image/jpeg')).toMatch('could not be read');
});
