// Publishing from the Editor, on a good line and on a bad one.
const { signIn } = require('../../support/accounts');
const { canvasOf, expectColours, openNewDrawing, zoomPercent } = require('../../support/editor');
const { eventually } = require('../../support/eventually');
const { screenPixels } = require('../../support/pixels');
const { openPublish, paintBlueLine } = require('./editorSteps');
const steps = require('./steps');

const { answer, field, join, openAs, openTab, see, seeAlert, tap } = steps;

async function openPublishForm(artist) {
  const page = await openAs(artist);
  await openTab(page, 'Drafts');
  await tap(page, 'New');
  await paintBlueLine(page);
  await openPublish(page, 'Sleeping cat');
  return page;
}

const drawingsOf = async (artist) => (await artist.get(`/users/${artist.id}/drawings`)).items;

/** Fails the first `times` calls that publish, and counts them all. */
async function failPublishing(page, times) {
  const tries = [];
  await page.route('**/drawings', (route) =>
    tries.push(route.request().postDataJSON()) <= times ? route.abort() : route.continue(),
  );
  return tries;
}

test('acceptance 7: a drawing published with "cats" is found from another account', async () => {
  const [artist, seeker] = await Promise.all([join(), join('Seeker')]);
  const page = await openPublishForm(artist);
  await field(page, 'Tags').fill('cats');
  await steps.inspect(page, 'publish');
  await tap(page, 'Publish');
  await page.getByRole('heading', { name: 'Sleeping cat' }).waitFor();

  const other = await openAs(seeker);
  await steps.searchTag(other, 'cats');
  await steps.tile(other, { title: 'Sleeping cat', artist }).click();
  await eventually(async () => {
    const { width, height, at } = await screenPixels(
      other.getByRole('img', { name: 'Sleeping cat' }),
    );
    expect(at(width / 2, height / 2)).toEqual([0, 0, 255, 255]);
  });

  await tap(page, 'Back');
  await page.getByRole('button', { name: /^Open draft/ }).waitFor();
});

test('undo and zoom wait in the Editor while Publish is over it, and its keys rest', async () => {
  const page = await openAs(await join());
  await openTab(page, 'Drafts');
  await tap(page, 'New');
  await paintBlueLine(page);
  await page.keyboard.press('=');
  const zoom = await zoomPercent(page);
  await openPublish(page, '');
  await tap(page, 'Friends');
  await page.keyboard.press('Control+z');
  await tap(page, 'Back');
  await answer(page, 'Discard');

  await expectColours(page, [[0, 0]], ['#0000ff']);
  expect(await zoomPercent(page)).toBe(zoom);
  await tap(page, 'Undo');
  await expectColours(page, [[0, 0]], ['#ffffff']);
});

test('a guest who turns back from Sign-in can still undo', async () => {
  const page = await openNewDrawing();
  await paintBlueLine(page);
  for (const step of ['Menu', 'Publish', 'Sign in', 'Continue as guest', 'Back', 'Undo']) {
    await tap(page, step);
  }
  await expectColours(page, [[0, 0]], ['#ffffff']);
});

test('a guest who signs in to publish is taken on to Publish with their drawing', async () => {
  const artist = await join();
  const page = await openNewDrawing();
  await paintBlueLine(page);
  for (const step of ['Menu', 'Publish', 'Sign in']) await tap(page, step);
  await signIn(page, artist.email);
  await answer(page, 'Move');
  await field(page, 'Title').fill('First try');
  await tap(page, 'Publish');
  await page.getByRole('heading', { name: 'First try' }).waitFor();
  expect(await drawingsOf(artist)).toMatchObject([{ title: 'First try' }]);
});

test('three failures are retried without a word', async () => {
  const artist = await join();
  const page = await openPublishForm(artist);
  const tries = await failPublishing(page, 3);
  await tap(page, 'Publish');
  await page.getByRole('heading', { name: 'Sleeping cat' }).waitFor();
  expect(tries).toHaveLength(4);
  expect(await drawingsOf(artist)).toHaveLength(1);
});

test('a fourth failure says so, and keeps the form, the uploads and the draft', async () => {
  const artist = await join();
  const page = await openPublishForm(artist);
  const tries = await failPublishing(page, 8);
  for (const expectedTries of [4, 8]) {
    await tap(page, 'Publish');
    await eventually(() => expect(tries).toHaveLength(expectedTries));
    await seeAlert(page, 'Upload failed, try again');
  }
  expect(tries[7]).toEqual(tries[0]);
  expect(await drawingsOf(artist)).toEqual([]);

  await tap(page, 'Back');
  await answer(page, 'Discard');
  await canvasOf(page).waitFor();
  await expectColours(page, [[0, 0]], ['#0000ff']);

  await openPublish(page, 'At last');
  await tap(page, 'Publish');
  await see(page, 'Public. Everyone can see it and find it.');
  expect(await drawingsOf(artist)).toMatchObject([{ title: 'At last' }]);
});
