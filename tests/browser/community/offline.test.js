// The community without its server: saved screens under a banner, and no writes.
const { waitForApp } = require('../../support/browser');
const { eventually } = require('../../support/eventually');
const { screenPixels } = require('../../support/pixels');
const steps = require('./steps');

const { button, field, join, openAs, openListed, see, seeAlert, tap, tapAt, tile, words } = steps;

// The page itself still loads, as an installed app would.
const cutOffServer = (page) =>
  page.route('**', (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );

test('acceptance 12: offline in Forum, Reply is disabled and a toast says why', async () => {
  const artist = await join();
  const thread = await artist.startThread();
  const page = await openAs(artist);
  await openListed(page, 'Forum', thread);
  await see(page, 'First post');
  await field(page, 'Your reply').fill('Written on a plane');

  await page.context().setOffline(true);
  await see(page, 'Offline');
  expect(await button(page, 'Reply').isDisabled()).toBe(true);
  await tapAt(button(page, 'Reply'));
  await seeAlert(page, "You're offline");
  expect((await artist.get(`/threads/${thread.id}`)).postCount).toBe(1);

  await page.context().setOffline(false);
  await words(page, 'Offline').waitFor({ state: 'detached' });
  await tap(page, 'Reply');
  await eventually(async () =>
    expect((await artist.get(`/threads/${thread.id}`)).postCount).toBe(2),
  );
});

test('screens, pictures and likes show after a restart without the server', async () => {
  const [owner, fan] = await Promise.all([join('Owner'), join('Fan')]);
  const drawing = await owner.publish({ colour: '#cc0000' });
  const thread = await owner.startThread();
  await fan.follow(owner);
  const page = await openAs(fan);
  const seeRedPicture = () =>
    eventually(async () => {
      const [red, green] = (await screenPixels(tile(page, drawing))).at(40, 40);
      expect(red - green).toBeGreaterThan(150);
    });
  await seeRedPicture();
  await Promise.all([page.waitForResponse('**/like'), tap(page, 'Like, 0 likes')]);
  await openListed(page, 'Forum', thread);
  await see(page, 'First post');
  await tap(page, 'Back');

  await cutOffServer(page);
  await page.reload();
  await waitForApp(page);
  await see(page, 'Offline');
  await seeRedPicture();
  await tapAt(button(page, 'Like, 1 like'));
  await seeAlert(page, "You're offline");

  // Its own page was never opened, and shows what the feed knew.
  await tile(page, drawing).click();
  await page.getByRole('heading', { name: drawing.title }).waitFor();
  await tap(page, 'Back');
  await openListed(page, 'Forum', thread);
  await see(page, 'First post');
  await tap(page, 'Back');

  const challenge = await owner.startChallenge();
  await steps.openTab(page, 'Challenges');
  await see(page, 'Not saved on this device');
  await page.unrouteAll();
  await see(page, challenge.title);
});

test('a server that never answers counts as offline, and saved screens show meanwhile', async () => {
  const artist = await join();
  const thread = await artist.startThread();
  const page = await openAs(artist);
  await openListed(page, 'Forum', thread);
  await see(page, 'First post');
  await tap(page, 'Back');

  await page.route(/\/(threads|health|friend-requests|drafts)/, () => {});
  await openListed(page, 'Forum', thread);
  await see(page, 'First post');
  await see(page, 'Offline');
});
