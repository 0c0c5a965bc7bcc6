// Visits every community screen, empty, full and offline, and checks each with axe.
const { VIEWPORTS, getServer } = require('../../support/browser');
const { makeModerator, pictureOf } = require('../../support/community');
const steps = require('./steps');

const { answer, button, field, join, openAs, openListed, openTab, see, tap, tile } = steps;

// A wider window changes the layout, but not what axe checks.
const SIZES = process.env.SCREENSHOTS ? ['phone', 'tablet'] : ['phone'];
const LONG_TITLE = 'A very long title about the harbour at night, in the rain';
const PROMPT = 'Draw the view from your window, using no more than three colours.';

const inspectorOf = (page, series) => (name) => steps.inspect(page, `${series}-${name}`);

async function fillCommunity() {
  const names = ['Artist', 'Artist with a longer name', 'Fan'];
  const [artist, other, fan] = await Promise.all(names.map(join));
  await makeModerator(await getServer(), artist);
  await Promise.all([artist.follow(other), fan.call('post', `/friends/${artist.id}`)]);
  await other.call('patch', '/me', {
    bio: 'Boats, mostly. Sometimes the water under them.',
    avatarKey: await other.upload(await pictureOf('#e8a020')),
  });
  const imageKey = await other.upload(await pictureOf('#2a9d8f'));
  const challenge = await other.startChallenge({ type: 'tracing', imageKey, prompt: PROMPT });
  const tag = `sea-${artist.id.slice(0, 4)}`;
  const entry = { tags: [tag, 'boats', 'night-sky'], challengeId: challenge.id };
  for (const colour of ['#264653', '#e76f51', '#8ab17d']) await other.publish({ ...entry, colour });
  const drawing = await other.publish({ ...entry, title: LONG_TITLE });
  await other.startChallenge({ type: 'finish', title: LONG_TITLE, baseDrawingId: drawing.id });
  await fan.startChallenge({ type: 'selfie' });
  await artist.publish({ title: 'Not ready', visibility: 'friends', colour: '#6d597a' });
  const own = await artist.publish({ title: 'My own', colour: '#b56576', tags: ['mine'] });
  const thread = await other.startThread({ body: PROMPT });
  const post = await fan.create(`/threads/${thread.id}/posts`, { body: 'W'.repeat(80) });
  await fan.create('/reports', { targetType: 'drawing', targetId: drawing.id, reason: 'Copied' });
  await other.create('/reports', { targetType: 'post', targetId: post.id });
  return { artist, other, tag, drawing, own, challenge, thread };
}

async function tourWhatIsCached(page, community, inspect) {
  const { other, tag, drawing, challenge, thread } = community;
  await openTab(page, 'Feed');
  await tile(page, drawing).waitFor();
  await inspect('feed');
  await tile(page, drawing).click();
  await button(page, 'Finish this').waitFor();
  await inspect('drawing');
  await tap(page, 'Back');
  await steps.searchTag(page, tag);
  await tile(page, drawing).waitFor();
  await inspect('search');
  await steps.openProfileOf(page, other);
  await inspect('profile');
  await tap(page, 'Back');
  await inspect('artists');
  await openListed(page, 'Challenges', challenge);
  await inspect('challenge');
  await tap(page, 'Back');
  await inspect('challenges');
  await openListed(page, 'Forum', thread);
  await inspect('thread');
  await tap(page, 'Back');
  await inspect('forum');
  await steps.openOwnProfile(page);
  await inspect('own-profile');
  await tap(page, 'Reports queue');
  await inspect('reports');
  await tap(page, 'Back');
  await tap(page, 'Back');
}

async function tourForms(page, { own, thread }, inspect) {
  await steps.openOwnProfile(page);
  await tap(page, 'Edit profile');
  await inspect('edit-profile');
  await tap(page, 'Back');
  await tile(page, own).click();
  await inspect('own-drawing');
  await tap(page, 'Edit');
  await inspect('edit-drawing');
  await tap(page, 'Challenge: None');
  await inspect('link-challenge');
  await tap(page, 'Close');
  for (let depth = 3; depth > 0; depth--) await tap(page, 'Back');

  await openTab(page, 'Challenges');
  await tap(page, 'New challenge');
  await tap(page, 'Tracing');
  await steps.choosePhoto(page, 'Choose an image', await pictureOf('#2a9d8f'));
  await button(page, 'Remove the image').waitFor();
  await inspect('new-challenge');
  await tap(page, 'Finish');
  await tap(page, 'Choose a drawing');
  await inspect('choose-base');
  await tap(page, 'Close');
  await tap(page, 'Back');
  await inspect('discard');
  await answer(page, 'Discard');

  await openTab(page, 'Forum');
  await tap(page, 'New thread');
  await tap(page, 'Post thread');
  await inspect('new-thread');
  await tap(page, 'Back');
  await openListed(page, 'Forum', thread);
  await tap(page, 'Report thread');
  await field(page, 'Reason').waitFor();
  await inspect('report');
  await tap(page, 'Back');
  await tap(page, 'Back');
}

// These come first, while the server has nothing.
test.each(SIZES)('empty screens on a %s', async (size) => {
  const artist = await join();
  await makeModerator(await getServer(), artist);
  const page = await openAs(artist, { viewport: VIEWPORTS[size] });
  const inspect = inspectorOf(page, 'empty');
  for (const tab of ['Feed', 'Challenges', 'Forum', 'Search']) {
    await openTab(page, tab);
    await inspect(tab.toLowerCase());
  }
  await field(page, 'Tag').fill('nothing');
  await see(page, 'No drawings with this tag');
  await inspect('no-results');
  await steps.openOwnProfile(page);
  await inspect('profile');
  await tap(page, 'Reports queue');
  await inspect('reports');
});

test.each(SIZES)('full and offline screens on a %s', async (size) => {
  const community = await fillCommunity();
  const page = await openAs(community.artist, { viewport: VIEWPORTS[size] });
  await tourWhatIsCached(page, community, inspectorOf(page, 'full'));
  await tourForms(page, community, inspectorOf(page, 'form'));
  await page.context().setOffline(true);
  await see(page, 'Offline');
  await tourWhatIsCached(page, community, inspectorOf(page, 'offline'));
});
