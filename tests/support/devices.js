// Browser profiles as an artist's devices, and what a sync test does and reads on them.
const { signIn } = require('./accounts');
const { openApp } = require('./browser');
const { canvasOf, drawLine, press } = require('./editor');
const { readPixels } = require('./pixels');

const showDrafts = (page) => page.getByLabel('Drafts', { exact: true }).click();

/** A new profile, signed in and showing Drafts. */
async function openDevice({ email, password }, options) {
  const page = await openApp({ guest: false, ...options });
  await signIn(page, email, password);
  await showDrafts(page);
  return page;
}

const draftCards = (page) => page.getByRole('button', { name: /^Open draft/ });
const syncBadges = (page, state) => page.getByRole('img', { name: state, exact: true });

/** Waits until `count` drafts show the state. */
const waitForState = (page, state, count = 1) =>
  syncBadges(page, state)
    .nth(count - 1)
    .waitFor();

async function enterEditor(page, opener) {
  await opener.click();
  await canvasOf(page).waitFor();
}

const startDrawing = (page) =>
  enterEditor(page, page.getByRole('button', { name: 'New', exact: true }));

const openDraft = (page, title = 'Untitled') =>
  enterEditor(page, page.getByRole('button', { name: `Open draft ${title},` }));

async function leaveEditor(page) {
  await press(page, 'Back');
  await draftCards(page).first().waitFor();
}

/** A level line, `height` pixels below the canvas's centre. */
const drawLevel = (page, height) => drawLine(page, [-80, height], [80, height]);

async function exportedPixels(page) {
  await press(page, 'Menu');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export PNG')]);
  return (await readPixels(await download.path())).data;
}

/** The artwork of the draft with that title, with each layer's tile positions in place of its tiles. */
async function storedArtwork(page, title = 'Untitled') {
  const { layers, ...canvas } = await page.evaluate(async (wanted) => {
    const settled = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await settled(indexedDB.open('social-drawing'));
    const files = database.transaction('files').objectStore('files');
    const paths = (await settled(files.getAllKeys())).filter((key) => /manifest\.\d+$/.test(key));
    for (const path of paths.sort((a, b) => b.split('.').pop() - a.split('.').pop())) {
      const manifest = JSON.parse(await settled(files.get(path)));
      if ((manifest.title ?? 'Untitled') !== wanted) continue;
      const contents = path.replace(/manifest\.\d+$/, `contents/${manifest.contentsId}.contents`);
      return JSON.parse(await settled(files.get(contents))).artwork;
    }
    throw new Error(`No draft is called ${wanted}`);
  }, title);
  const withPositions = (layer) => ({ ...layer, tiles: Object.keys(layer.tiles).sort() });
  return { ...canvas, layers: layers.map(withPositions) };
}

module.exports = {
  draftCards,
  drawLevel,
  exportedPixels,
  leaveEditor,
  openDevice,
  openDraft,
  showDrafts,
  startDrawing,
  storedArtwork,
  waitForState,
};
