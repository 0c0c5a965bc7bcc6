// Profiles, their editing, and friend requests.
const { openApp } = require('../../support/browser');
const { pictureOf } = require('../../support/community');
const { readPixels } = require('../../support/pixels');
const steps = require('./steps');

const { answer, button, field, join, openAs, openOwnProfile, see, seeAlert, tap } = steps;

test('a guest is asked to sign in on every community tab, and makes no call', async () => {
  const page = await openApp();
  const calls = [];
  page.on('request', (request) => request.resourceType() === 'xhr' && calls.push(request.url()));
  for (const tab of ['Feed', 'Search', 'Challenges', 'Forum']) {
    await steps.openTab(page, tab);
    await page.getByRole('heading', { name: tab, exact: true }).waitFor();
    await page.getByRole('heading', { name: /^Sign in to/ }).waitFor();
  }
  expect(calls).toEqual([]);
});

test('an artist changes their avatar, name and bio', async () => {
  const [artist, other] = await Promise.all([join(), join('Taken')]);
  const page = await openAs(artist);
  await openOwnProfile(page);
  await tap(page, 'Edit profile');
  await field(page, 'Bio').fill('Ink and\nwash');
  await steps.choosePhoto(page, 'Choose photo', await pictureOf('#00aa00'));
  await button(page, 'Remove').waitFor();

  await field(page, 'Display name').fill(other.displayName.toUpperCase());
  await tap(page, 'Save');
  await seeAlert(page, /name/);
  await tap(page, 'Back');
  await answer(page, 'Keep editing');
  await field(page, 'Display name').fill('Zoë 画家');
  await tap(page, 'Save');

  await page.getByRole('heading', { name: 'Zoë 画家' }).waitFor();
  const profile = await other.get(`/users/${artist.id}`);
  expect(profile.bio).toBe('Ink and\nwash');
  const [red, green] = (await readPixels(await other.download(profile.avatarKey))).at(10, 10);
  expect(green - red).toBeGreaterThan(150);
});

test('friend requests are sent, withdrawn, accepted and declined', async () => {
  const [artist, keen, pushy, aloof] = await Promise.all(
    ['Artist', 'Keen', 'Pushy', 'Aloof'].map(join),
  );
  for (const asker of [keen, pushy]) await asker.call('post', `/friends/${artist.id}`);
  const page = await openAs(artist);

  await tap(page, 'Your profile, 2 friend requests');
  await tap(page, `Accept ${keen.displayName}`);
  await button(page, `Accept ${keen.displayName}`).waitFor({ state: 'detached' });
  await tap(page, `Decline ${pushy.displayName}`);
  await page.getByRole('heading', { name: 'Friend requests' }).waitFor({ state: 'detached' });
  expect((await artist.get('/friends')).items.map(({ id }) => id)).toEqual([keen.id]);
  await tap(page, 'Back');
  await button(page, 'Your profile').waitFor();

  await steps.openProfileOf(page, aloof);
  await tap(page, 'Add friend');
  await tap(page, 'Request sent');
  await answer(page, 'Withdraw');
  await tap(page, 'Add friend');
  await see(page, 'Request sent');

  await aloof.call('post', `/friends/${artist.id}/decline`);
  await tap(page, 'Back');
  await steps.tapArtist(page, aloof);
  await tap(page, 'Add friend');
  await seeAlert(page, /7 days/);
});
