// Threads, replies, reports and the moderators' queue.
const { getServer } = require('../../support/browser');
const { makeModerator } = require('../../support/community');
const { eventually } = require('../../support/eventually');
const steps = require('./steps');

const { answer, button, field, join, openAs, openListed, see, seeAlert, tap, words } = steps;

test('a thread is started and answered, and moves to the top', async () => {
  const [artist, other] = await Promise.all([join(), join('Other')]);
  const page = await openAs(artist);
  await steps.openTab(page, 'Forum');
  await tap(page, 'New thread');
  await field(page, 'Title').fill('Hi');
  await tap(page, 'Post thread');
  await seeAlert(page, 'Title must be 5 to 100 characters');
  await seeAlert(page, 'Message is required');
  await field(page, 'Title').fill('How do you draw hands?');
  await field(page, 'Message').fill('<script>Mine look like forks</script>');
  await tap(page, 'Post thread');
  await button(page, 'Reply').waitFor();
  await see(page, '<script>Mine look like forks</script>');

  await other.startThread();
  await field(page, 'Your reply').fill('Never mind, mittens');
  await tap(page, 'Reply');
  await eventually(async () => expect(await field(page, 'Your reply').inputValue()).toBe(''));
  await see(page, 'Never mind, mittens');
  await tap(page, 'Back');
  await page.getByRole('button', { name: /draw hands.*2 posts/ }).waitFor();
  expect(
    await page
      .getByRole('button', { name: /\d posts?/ })
      .first()
      .innerText(),
  ).toMatch(/hands/);
});

test('a reply whose answer is lost keeps its text, and is posted once', async () => {
  const artist = await join();
  const thread = await artist.startThread();
  const page = await openAs(artist);
  await openListed(page, 'Forum', thread);
  await see(page, 'First post');
  const loseAnswer = async (route) => {
    await route.fetch();
    await route.fulfill({ status: 500, json: { error: { message: 'Something broke' } } });
  };
  await page.route('**/posts', loseAnswer, { times: 1 });

  await field(page, 'Your reply').fill('Worth keeping');
  await tap(page, 'Reply');
  await seeAlert(page, 'Something broke');
  await tap(page, 'Back');
  await answer(page, 'Keep editing');
  expect(await field(page, 'Your reply').inputValue()).toBe('Worth keeping');

  await tap(page, 'Reply');
  await eventually(async () => expect(await field(page, 'Your reply').inputValue()).toBe(''));
  expect((await artist.get(`/threads/${thread.id}`)).postCount).toBe(2);
});

test('a reply to a long thread comes into view', async () => {
  const artist = await join();
  const thread = await artist.startThread();
  for (let n = 1; n <= 70; n++)
    await artist.create(`/threads/${thread.id}/posts`, { body: `${n}` });
  const page = await openAs(artist);
  await openListed(page, 'Forum', thread);
  await field(page, 'Your reply').fill('The last word');
  await tap(page, 'Reply');
  await see(page, '70');
  await eventually(async () => {
    const { y } = await words(page, 'The last word').boundingBox();
    expect(y).toBeLessThan(page.viewportSize().height);
  });
});

test('a drawing, a thread and a post are reported, then hidden or dismissed', async () => {
  const [author, reader, moderator] = await Promise.all(['Author', 'Reader', 'Mod'].map(join));
  await makeModerator(await getServer(), moderator);
  const drawing = await author.publish();
  const thread = await author.startThread({ body: 'Buy my pills' });
  await reader.follow(author);

  const page = await openAs(reader);
  async function report(target, reason) {
    await tap(page, `Report ${target}`);
    await field(page, 'Reason').fill(reason);
    await tap(page, 'Send report');
    await button(page, `Report ${target}`).waitFor();
  }
  await steps.tile(page, drawing).click();
  await report('drawing', 'Stolen');
  await tap(page, 'Back');
  await openListed(page, 'Forum', thread);
  await report('thread', '');
  await report('post', 'Spam');
  await tap(page, 'Back');
  await steps.openOwnProfile(page);
  await button(page, 'Account').waitFor();
  expect(await button(page, 'Reports queue').count()).toBe(0);
  await tap(page, 'Back');

  const desk = await openAs(moderator);
  await steps.openOwnProfile(desk);
  await tap(desk, 'Reports queue');
  for (const [reason, verdict] of [
    ['Stolen', 'Hide'],
    ['No reason given', 'Dismiss'],
    ['Spam', 'Hide'],
  ]) {
    await see(desk, reason);
    await button(desk, verdict).first().click();
    if (verdict === 'Hide') await answer(desk, 'Hide');
    await words(desk, reason).waitFor({ state: 'detached' });
  }
  await see(desk, 'No open reports');

  await openListed(page, 'Forum', thread);
  await see(page, 'No posts to show');
  await tap(page, 'Back');
  await steps.openTab(page, 'Feed');
  await see(page, 'Follow artists to fill your feed');
});
