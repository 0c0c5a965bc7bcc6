// The feed, search, likes and an owner's changes to a published drawing.
const { eventually } = require('../../support/eventually');
const steps = require('./steps');

const { answer, button, field, join, openAs, openTab, see, seeAlert, tap, tile } = steps;

test('acceptance 8: a non-friend does not see a friends-only drawing on its profile', async () => {
  const [owner, visitor] = await Promise.all([join('Owner'), join('Visitor')]);
  const open = await owner.publish({ title: 'For everyone' });
  const guarded = await owner.publish({ title: 'For friends', visibility: 'friends' });
  const page = await openAs(visitor);

  await steps.openProfileOf(page, owner);
  await tile(page, open).waitFor();
  expect(await tile(page, guarded).count()).toBe(0);

  await owner.call('post', `/friends/${visitor.id}`);
  await tap(page, 'Add friend');
  await tile(page, guarded).waitFor();

  await tap(page, 'Friends');
  await answer(page, 'Unfriend');
  await tile(page, guarded).waitFor({ state: 'detached' });
});

test('acceptance 9: liking twice makes the count 1, then 0', async () => {
  const [owner, fan] = await Promise.all([join('Owner'), join('Fan')]);
  const drawing = await owner.publish();
  await fan.follow(owner);
  const storedLikes = async () => (await owner.get(`/drawings/${drawing.id}`)).likeCount;
  const page = await openAs(fan);

  await tap(page, 'Like, 0 likes');
  await eventually(async () => expect(await storedLikes()).toBe(1));

  await tile(page, drawing).click();
  await page.getByRole('heading', { name: drawing.title }).waitFor();
  await tap(page, 'Like, 1 like');
  await eventually(async () => expect(await storedLikes()).toBe(0));
  await tap(page, 'Back');
  await button(page, 'Like, 0 likes').waitFor();
});

test('the empty feed leads to Search, and a follow fills it', async () => {
  const [owner, fan] = await Promise.all([join('Owner'), join('Fan')]);
  const drawing = await owner.publish({ tags: ['harbour', 'boats'] });
  const page = await openAs(fan);

  await see(page, 'Follow artists to fill your feed');
  await tap(page, 'Go to Search');
  await field(page, 'Tag').fill('nothing-here');
  await see(page, 'No drawings with this tag');
  await field(page, 'Tag').fill('two words');
  await seeAlert(page, 'only letters, digits and hyphens');
  await field(page, 'Tag').fill(' #Harbour ');
  await tile(page, drawing).click();

  await steps.tapArtist(page, owner);
  await tap(page, 'Follow');
  await see(page, '1 follower');
  await tap(page, 'Back');
  await tap(page, '#boats');
  await eventually(async () => expect(await field(page, 'Tag').inputValue()).toBe('boats'));
  await tile(page, drawing).waitFor();

  await openTab(page, 'Feed');
  await button(page, 'Like, 0 likes').waitFor();
});

test('search loads 30 drawings, newest first, and the rest on scrolling', async () => {
  const owner = await join();
  const oldest = await owner.publish({ title: 'Study 0', tags: ['paged'] });
  for (let n = 1; n <= 30; n++) {
    await owner.publish({ title: `Study ${n}`, tags: ['paged'], imageKey: oldest.imageKey });
  }
  const page = await openAs(owner);
  const firstPage = page.waitForResponse(/\/search\?/);
  await steps.searchTag(page, 'paged');
  expect((await (await firstPage).json()).items).toHaveLength(30);

  const tiles = page.getByRole('button', { name: /^Study/ });
  expect(await tiles.first().getAttribute('aria-label')).toMatch(/^Study 30,/);
  await eventually(async () => {
    await tiles.last().scrollIntoViewIfNeeded();
    expect(await tile(page, oldest).count()).toBe(1);
  });
});

test('the owner edits, unpublishes and deletes, and the lists follow', async () => {
  const [owner, other] = await Promise.all([join('Owner'), join('Other')]);
  const drawing = await owner.publish({ tags: ['old'] });
  const path = `/drawings/${drawing.id}`;
  const page = await openAs(owner);
  await steps.openOwnProfile(page);
  await tile(page, drawing).click();
  await see(page, '0 likes');
  expect(await button(page, 'Like, 0 likes').count()).toBe(0);

  await tap(page, 'Edit');
  await field(page, 'Title').fill('');
  await field(page, 'Tags').fill('x');
  await tap(page, 'Save');
  await seeAlert(page, 'Title is required');
  await seeAlert(page, 'A tag must be 2 to 24 characters');
  await field(page, 'Title').fill('<b>Night</b>');
  await field(page, 'Tags').fill('#Night, 夜空');
  await tap(page, 'Save');
  await button(page, '#夜空').waitFor();
  const edited = await other.get(path);
  expect(edited).toMatchObject({ title: '<b>Night</b>', tags: ['night', '夜空'] });

  await tap(page, 'Unpublish');
  await answer(page, 'Unpublish');
  await see(page, 'Private. Only you can see it.');
  expect(await other.statusOf(path)).toBe(404);

  await tap(page, 'Back');
  await tile(page, edited).click();
  await tap(page, 'Delete');
  await answer(page, 'Delete');
  await see(page, 'No drawings yet');
  expect(await owner.statusOf(path)).toBe(404);
});

test('a drawing that has gone since the list loaded gives a short message', async () => {
  const [owner, fan] = await Promise.all([join('Owner'), join('Fan')]);
  const drawing = await owner.publish();
  await fan.follow(owner);
  const page = await openAs(fan);
  await tile(page, drawing).waitFor();
  await owner.call('delete', `/drawings/${drawing.id}`);

  await tap(page, 'Like, 0 likes');
  await seeAlert(page, /drawing/i);
  await button(page, 'Like, 0 likes').waitFor();
  await tile(page, drawing).click();
  await see(page, 'This drawing is no longer available');
  await tap(page, 'Back');
  await see(page, 'Follow artists to fill your feed');
});

test('a like outlasts a list that was already on its way', async () => {
  const [owner, fan] = await Promise.all([join('Owner'), join('Fan')]);
  await owner.publish();
  await fan.follow(owner);
  const page = await openAs(fan);
  await button(page, 'Like, 0 likes').waitFor();
  const newer = await owner.publish({ title: 'Newer' });
  await fan.call('post', `/drawings/${newer.id}/like`);

  const held = new Promise((resolve) => {
    page.route('**/feed', async (route) => resolve({ route, response: await route.fetch() }));
  });
  await openTab(page, 'Forum');
  await openTab(page, 'Feed');
  const { route, response } = await held;
  await Promise.all([page.waitForResponse('**/like'), tap(page, 'Like, 0 likes')]);
  await route.fulfill({ response });

  await tile(page, newer).waitFor();
  await eventually(async () => expect(await button(page, 'Like, 1 like').count()).toBe(2));
});
