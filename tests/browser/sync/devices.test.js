// Acceptance checks 5 and 6, and two tabs, with browser profiles against the real server.
const { findAccessibilityFaults } = require('../../support/accessibility');
const { getServer, waitForApp } = require('../../support/browser');
const { newArtist } = require('../../support/community');
const {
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
} = require('../../support/devices');
const {
  chooseColour,
  drawLine,
  expectColours,
  press,
  slider,
  useLargestSize,
} = require('../../support/editor');
const { eventually } = require('../../support/eventually');

const [BLACK, WHITE] = ['#000000', '#ffffff'];
const LEVELS = [-60, 0, 60].map((height) => [0, height]);

async function expectSameDraft(one, other, title) {
  expect(await storedArtwork(other, title)).toEqual(await storedArtwork(one, title));
  const pictures = [];
  for (const page of [one, other]) {
    await openDraft(page, title);
    pictures.push(await exportedPixels(page));
    await leaveEditor(page);
  }
  expect(pictures[0].some((value) => value !== 255)).toBe(true);
  expect(Buffer.compare(...pictures)).toBe(0);
}

async function drawFirstLine(page) {
  await startDrawing(page);
  await useLargestSize(page);
  await drawLevel(page, -60);
  await leaveEditor(page);
  await waitForState(page, 'synced');
}

async function addLine(page, height) {
  await openDraft(page);
  await useLargestSize(page);
  await drawLevel(page, height);
  await leaveEditor(page);
}

test('check 5: a draft saved on one device is synced on another, with the same layers', async () => {
  const artist = await newArtist(await getServer());
  const a = await openDevice(artist);
  await startDrawing(a);
  await chooseColour(a, 'ffcc00');
  await useLargestSize(a);
  await drawLevel(a, 0);
  await press(a, 'Layers');
  await press(a, 'Add layer');
  await press(a, 'Clip to layer below');
  await slider(a, 'Opacity').press('PageDown');
  await press(a, 'Blend mode: Normal');
  await press(a, 'Multiply');
  await press(a, 'All layers');
  await press(a, 'Close');
  await chooseColour(a, '00ffff');
  await drawLine(a, [0, -70], [0, 70]);
  await leaveEditor(a);
  await waitForState(a, 'synced');

  const b = await openDevice(artist);
  await waitForState(b, 'synced');
  const { layers } = await storedArtwork(b);
  expect(layers).toMatchObject([{ opacity: 100 }, { clipped: true, blendMode: 'multiply' }]);
  expect(layers[1].opacity).toBeLessThan(100);
  await expectSameDraft(a, b);
});

test.each([
  ['Keep mine', [BLACK, WHITE, BLACK], 'other version', [BLACK, BLACK, WHITE]],
  ['Use other', [BLACK, BLACK, WHITE], 'my copy', [BLACK, WHITE, BLACK]],
])('check 6: offline edits on both conflict, settled by %s', async (choice, won, label, kept) => {
  const artist = await newArtist(await getServer());
  const a = await openDevice(artist);
  await drawFirstLine(a);
  const b = await openDevice(artist);
  await waitForState(b, 'synced');
  for (const [page, height] of [
    [a, 0],
    [b, 60],
  ]) {
    await page.context().setOffline(true);
    await addLine(page, height);
    await waitForState(page, 'local');
  }
  await a.context().setOffline(false);
  await waitForState(a, 'synced');
  await b.context().setOffline(false);
  await waitForState(b, 'conflict');

  await draftCards(b).click();
  for (const name of ['This device', 'Other version']) {
    await b.getByRole('img', { name }).locator('img').waitFor({ state: 'attached' });
  }
  for (const name of ['Keep mine', 'Use other']) await b.getByRole('button', { name }).waitFor();
  expect(await findAccessibilityFaults(b)).toEqual([]);
  await press(b, choice);
  await waitForState(b, 'synced', 2);

  await a.reload();
  await showDrafts(a);
  await waitForState(a, 'synced', 2);
  for (const [title, colours] of [
    ['Untitled', won],
    [`Untitled (${label})`, kept],
  ]) {
    await openDraft(a, title);
    await expectColours(a, LEVELS, colours);
    await leaveEditor(a);
    await expectSameDraft(a, b, title);
  }
});

test('two tabs of one account upload once, and keep both of their edits', async () => {
  const server = await getServer();
  const artist = await newArtist(server);
  const first = await openDevice(artist);
  await drawFirstLine(first);
  const second = await first.context().newPage();
  await second.goto(server.url);
  await waitForApp(second);
  await showDrafts(second);

  // Both tabs find the same save waiting at the same moment.
  await first.context().setOffline(true);
  await addLine(second, -60);
  await first.context().setOffline(false);
  for (const page of [first, second]) await waitForState(page, 'synced');
  await eventually(async () =>
    expect((await artist.get('/drafts')).items).toMatchObject([{ revision: 2 }]),
  );

  for (const page of [first, second]) await openDraft(page);
  for (const [page, height] of [
    [first, 0],
    [second, 60],
  ]) {
    await page.bringToFront();
    await drawLevel(page, height);
    await leaveEditor(page);
  }
  await waitForState(second, 'synced', 2);

  const other = await openDevice(artist);
  await waitForState(other, 'synced', 2);
  for (const [index, colours] of [
    [BLACK, WHITE, BLACK],
    [BLACK, BLACK, WHITE],
  ].entries()) {
    await draftCards(other).nth(index).click();
    await expectColours(other, LEVELS, colours);
    await leaveEditor(other);
  }
});
