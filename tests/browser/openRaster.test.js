// Opening OpenRaster files from the Drafts screen.
const { strToU8, zipSync } = require('fflate');
const sharp = require('sharp');
const { openApp, waitForApp } = require('../support/browser');

async function fileOf(width, height) {
  const stack = `<image w="${width}" h="${height}"><stack><layer name="Red" src="a.png"/></stack></image>`;
  const red = sharp({ create: { width: 300, height: 200, channels: 4, background: 'red' } });
  const bytes = zipSync({ 'stack.xml': strToU8(stack), 'a.png': await red.png().toBuffer() });
  return { name: 'Harbour.ora', mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
}

async function choose(page, name, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name }).click();
  await (await chooser).setFiles(file);
}

test('a file is refused with its cause, or becomes a draft with word of what changed', async () => {
  const page = await openApp();
  await choose(page, 'Open OpenRaster file', await fileOf(5000, 200));
  await page.getByText('That canvas is 5000 × 200 pixels').waitFor();

  await choose(page, 'Choose another', await fileOf(300, 200));
  await page.getByText('from 300 × 200 to 512 × 512').waitFor();
  await page.getByRole('button', { name: 'Later' }).click();

  await page.reload();
  await waitForApp(page);
  await page.getByRole('button', { name: /^Open draft Harbour/ }).waitFor();
  expect(await page.getByLabel('local', { exact: true }).count()).toBe(1);
});
