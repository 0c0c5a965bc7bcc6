// One journey through each type of challenge, from its start to a published entry.
const { getServer } = require('../../support/browser');
const { endChallenge, pictureOf } = require('../../support/community');
const { canvasOf, coloursAt, expectColours } = require('../../support/editor');
const { readPixels } = require('../../support/pixels');
const { openPublish, paintBlueLine } = require('./editorSteps');
const { eventually } = require('../../support/eventually');
const steps = require('./steps');

const { button, field, join, openAs, openListed, openTab, see, seeAlert, tap, words } = steps;

const OFF_THE_LINE = [100, 60];

async function enter(artist, challenge, options) {
  const page = await openAs(artist, options);
  await openListed(page, 'Challenges', challenge);
  await tap(page, 'Enter');
  return page;
}

async function beginChallenge(page, type, title) {
  await openTab(page, 'Challenges');
  await tap(page, 'New challenge');
  await tap(page, type);
  await field(page, 'Title').fill(title);
}

async function expectLockedReference(page, opacity) {
  await tap(page, 'Layers');
  await page.getByRole('button', { name: `Reference · ${opacity}%` }).waitFor();
  await page.getByRole('button', { name: /^Unlock / }).waitFor();
  await tap(page, 'Layers');
}

/** Publishes a blue line, and checks that another user gets the line and nothing under it. */
async function expectEntryOfLineAlone(page, viewer, challenge) {
  await paintBlueLine(page);
  await openPublish(page, 'My entry');
  await tap(page, 'Publish');
  await button(page, `Entry in ${challenge.title}`).waitFor();

  const [entry] = (await viewer.get(`/challenges/${challenge.id}/entries`)).items;
  for (const key of [entry.imageKey, entry.thumbKey]) {
    const { data, width, height, at } = await readPixels(await viewer.download(key));
    expect(at(width / 2, height / 2)[0]).toBeLessThan(20);
    // Between white and blue, red and green stay level. The photos here are green.
    let greenest = 0;
    for (let i = 0; i < data.length; i += 4) greenest = Math.max(greenest, data[i + 1] - data[i]);
    expect(greenest).toBeLessThan(key === entry.imageKey ? 2 : 25);
  }
}

test('acceptance 10: entering a finish challenge opens the base layers', async () => {
  const [creator, entrant] = await Promise.all([join('Creator'), join('Entrant')]);
  const studio = await openAs(creator);
  await openTab(studio, 'Drafts');
  await tap(studio, 'New');
  await canvasOf(studio).waitFor();
  await tap(studio, 'Layers');
  await tap(studio, 'Add layer');
  await tap(studio, 'Layers');
  await paintBlueLine(studio);
  await openPublish(studio, 'Half a horizon');
  await tap(studio, 'Publish');
  await studio.getByRole('heading', { name: 'Half a horizon' }).waitFor();
  await tap(studio, 'Back');

  await beginChallenge(studio, 'Finish', 'Finish my horizon');
  await tap(studio, 'Create challenge');
  await seeAlert(studio, 'A finish challenge needs one of your drawings');
  await tap(studio, 'Choose a drawing');
  await tap(studio, 'Half a horizon');
  await studio.getByRole('img', { name: 'Layer: Layer 2' }).waitFor();
  await steps.inspect(studio, 'base-layers');
  await tap(studio, 'Share these layers');
  await tap(studio, 'Create challenge');
  await see(studio, 'No entries yet');

  const page = await enter(entrant, { title: 'Finish my horizon' });
  await expectColours(page, [[0, 0], OFF_THE_LINE], ['#0000ff', '#ffffff']);
  await tap(page, 'Layers');
  for (const name of ['Layer 1', 'Layer 2']) await button(page, `Hide ${name}`).waitFor();
});

test('"Finish this" enters from the base, until the base is deleted', async () => {
  const [creator, entrant] = await Promise.all([join('Creator'), join('Entrant')]);
  const base = await creator.publish({ colour: '#00aa00' });
  const challenge = await creator.startChallenge({ type: 'finish', baseDrawingId: base.id });
  await entrant.follow(creator);
  const page = await openAs(entrant);
  await steps.tile(page, base).click();
  await tap(page, 'Finish this');
  await expectColours(page, [OFF_THE_LINE], ['#00aa00']);
  await tap(page, 'Back');
  await button(page, 'Finish this').waitFor();
  await tap(page, 'Back');

  await openListed(page, 'Challenges', challenge);
  await creator.call('delete', `/drawings/${base.id}`);
  await tap(page, 'Enter');
  await seeAlert(page, 'Challenge closed');
});

test('acceptance 11: a challenge that has ended refuses entry', async () => {
  const artist = await join();
  const challenge = await artist.startChallenge();
  const page = await openAs(artist);
  await openListed(page, 'Challenges', challenge);
  await endChallenge(await getServer(), challenge);

  await tap(page, 'Enter');
  await seeAlert(page, 'Challenge closed');
  await see(page, 'Closed');
  expect(await canvasOf(page).count()).toBe(0);
  await tap(page, 'Back');
  await words(page, challenge.title).waitFor({ state: 'detached' });
});

test('selfie: the camera gives a reference at 40% that is not published', async () => {
  const [creator, entrant] = await Promise.all([join('Creator'), join('Entrant')]);
  const challenge = await creator.startChallenge({ type: 'selfie' });
  const page = await enter(entrant, challenge, { permissions: ['camera'] });
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await steps.inspect(page, 'camera');
  await tap(page, 'Take photo');

  await expectLockedReference(page, 40);
  await eventually(async () =>
    expect(await coloursAt(page, [OFF_THE_LINE])).not.toEqual(['#ffffff']),
  );
  await expectEntryOfLineAlone(page, creator, challenge);
});

test('selfie: a denied camera offers a library photo', async () => {
  const artist = await join();
  const page = await enter(artist, await artist.startChallenge({ type: 'selfie' }));
  await see(page, 'Camera access is off');
  await steps.inspect(page, 'no-camera');
  await steps.choosePhoto(page, 'Choose a photo', await pictureOf('#00ff00'));
  await expectColours(page, [OFF_THE_LINE], ['#99ff99']);
  await expectLockedReference(page, 40);
});

test('tracing: the image is a reference at 50% that is not published', async () => {
  const [creator, entrant] = await Promise.all([join('Creator'), join('Entrant')]);
  const studio = await openAs(creator, { timezoneId: 'Pacific/Auckland' });
  await beginChallenge(studio, 'Tracing', 'Trace the moon');
  await studio.getByLabel('End date').last().fill('2020-01-01');
  await tap(studio, 'Create challenge');
  await seeAlert(studio, 'End date must be in the future');
  await studio.getByLabel('End date').last().fill('2099-07-01');
  await steps.choosePhoto(studio, 'Choose an image', await pictureOf('#00ff00'));
  await button(studio, 'Remove the image').waitFor();
  await tap(studio, 'Create challenge');
  await see(studio, 'No entries yet');
  const [challenge] = (await creator.get('/challenges?type=tracing')).items;
  expect(challenge.endsAt).toBe('2099-07-01T11:59:59.999Z');

  const page = await enter(entrant, challenge);
  await expectLockedReference(page, 50);
  await expectEntryOfLineAlone(page, creator, challenge);
  await tap(page, `Entry in ${challenge.title}`);
  await steps.tile(page, { title: 'My entry', artist: entrant }).waitFor();
});

test('inspiration: the photo and prompt are in a panel that folds away', async () => {
  const artist = await join();
  const imageKey = await artist.upload(await pictureOf('#00ff00'));
  const prompt = 'Something round';
  const challenge = await artist.startChallenge({ type: 'inspiration', imageKey, prompt });
  const other = await artist.startChallenge({ title: 'Of another type' });
  const page = await openAs(artist);
  await openTab(page, 'Challenges');
  await see(page, other.title);
  await tap(page, 'Inspiration');
  await words(page, other.title).waitFor({ state: 'detached' });
  await openListed(page, 'Challenges', challenge);
  await tap(page, 'Enter');

  await page.getByRole('img', { name: 'Inspiration photo' }).waitFor();
  await see(page, prompt);
  await steps.inspect(page, 'inspiration');
  await tap(page, `Challenge: ${challenge.title}`);
  await words(page, prompt).waitFor({ state: 'detached' });
  await expectEntryOfLineAlone(page, artist, challenge);
});

test('free: an entry that comes too late can be published without the link', async () => {
  const artist = await join();
  const challenge = await artist.startChallenge();
  const page = await enter(artist, challenge);
  await paintBlueLine(page);
  await openPublish(page, 'Too late');
  await endChallenge(await getServer(), challenge);

  await tap(page, 'Publish');
  await seeAlert(page, 'Challenge closed');
  await tap(page, 'Remove the link');
  await tap(page, 'Publish');
  await page.getByRole('heading', { name: 'Too late' }).waitFor();
  const { items } = await artist.get(`/users/${artist.id}/drawings`);
  expect(items).toMatchObject([{ title: 'Too late', challengeId: null }]);
});
