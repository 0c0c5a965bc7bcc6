// Who sees what, and how challenges, the forum and reports behave.
const { HOUR_MS, newId, withServer } = require('./support');

const site = withServer();

test('lists, ids and keys all follow one visibility rule', async () => {
  const [owner, friend, follower, moderator] = await site.people(4);
  await site.promote(moderator);
  await owner.befriend(friend);
  await follower.ok('PUT', `/users/${owner.id}/follow`);
  const challengeId = (await owner.challenge()).id;
  const drawings = [];
  for (const visibility of ['public', 'friends', 'private', 'public']) {
    drawings.push(await owner.publish({ visibility, tags: ['#Cats'], challengeId }));
  }
  const report = await friend.create('/reports', {
    targetType: 'drawing',
    targetId: drawings[3].id,
  });
  await moderator.ok('POST', `/reports/${report.id}/hide`);

  for (const [viewer, count] of [
    [friend, 2],
    [follower, 1],
  ]) {
    const seen = drawings
      .slice(0, count)
      .map(({ id }) => id)
      .reverse();
    for (const list of [
      '/feed',
      `/users/${owner.id}/drawings`,
      `/challenges/${challengeId}/entries`,
    ]) {
      expect(await viewer.ids(list)).toEqual(seen);
    }
    expect(await viewer.ids('/search?tag=%23CATS')).toEqual([drawings[0].id]);
    for (const { id, imageKey, thumbKey } of drawings) {
      for (const path of [`/drawings/${id}`, `/media/${imageKey}`, `/media/${thumbKey}`]) {
        expect(await viewer.status(path)).toBe(seen.includes(id) ? 200 : 404);
      }
    }
  }
});

test('pages and cursors walk a sparse feed and a search without gaps or repeats', async () => {
  const [artist, reader] = await site.people(2);
  await reader.ok('PUT', `/users/${artist.id}/follow`);
  const ids = [];
  for (let n = 1; n <= 35; n++) {
    ids.unshift((await artist.publish({ tags: ['空の絵'] })).id);
    if (n % 12 === 0) {
      // Stands for many drawings by people whom the reader does not follow.
      const row = await site.context.db('drawings').where({ id: ids[0] }).first();
      await site.context
        .db('drawings')
        .insert({ ...row, id: newId(), ownerId: reader.id, seq: n * 1000 });
    }
  }
  for (const list of ['/feed?', '/search?tag=空の絵&']) {
    const first = await reader.ok('GET', list);
    expect(first.items.map(({ id }) => id)).toEqual(ids.slice(0, 30));
    for (const next of ['page=2', `cursor=${first.nextCursor}`]) {
      expect(await reader.ids(list + next)).toEqual(ids.slice(30));
    }
  }
});

test('a like toggles, and a stated one can be repeated', async () => {
  const [artist, fan] = await site.people(2);
  const path = `/drawings/${(await artist.publish()).id}`;
  const counts = [];
  for (const body of [undefined, undefined, { liked: true }, { liked: true }]) {
    counts.push((await fan.ok('POST', `${path}/like`, body)).likeCount);
  }
  expect(counts).toEqual([1, 0, 1, 1]);
  expect((await fan.ok('GET', path)).liked).toBe(true);
});

test.each([
  ['DELETE', undefined],
  ['PATCH', { visibility: 'friends' }],
])('a finish base gives only the layers that show, until %s closes it', async (method, body) => {
  const [creator, entrant] = await site.people(2);
  const layers = [];
  for (const more of [{ isReference: true }, { clipped: true }, { visible: false }, {}]) {
    layers.push({ id: newId(), bitmapKey: await creator.upload(), ...more });
  }
  const readable = () =>
    Promise.all(layers.map(({ bitmapKey }) => entrant.status(`/media/${bitmapKey}`)));
  const drawing = await creator.publish({ layers });
  expect(await readable()).toEqual([404, 404, 404, 404]);
  const { id } = await creator.challenge({ type: 'finish', baseDrawingId: drawing.id });
  expect((await entrant.ok('GET', `/drawings/${drawing.id}`)).finishChallengeId).toBe(id);
  expect((await entrant.ok('POST', `/challenges/${id}/enter`)).base.layers).toMatchObject([
    layers[3],
  ]);
  expect(await readable()).toEqual([404, 404, 404, 200]);

  await creator.ok(method, `/drawings/${drawing.id}`, body);
  expect(await entrant.ok('GET', `/challenges/${id}`)).toMatchObject({
    state: 'closed',
    imageKey: null,
  });
  expect(await readable()).toEqual([404, 404, 404, 404]);
  expect(await creator.status(`/media/${drawing.imageKey}`)).toBe(body ? 200 : 404);
});

test("the server's clock closes a challenge, at Enter and at publish", async () => {
  const [artist] = await site.people(1);
  const { id } = await artist.challenge({ type: 'selfie' });
  const entry = await artist.publish({ challengeId: id });
  expect(await artist.ids('/challenges?type=selfie')).toEqual([id]);
  site.aheadMs = HOUR_MS;
  expect(await artist.ids('/challenges?type=selfie')).toEqual([]);
  expect((await artist.call('POST', `/challenges/${id}/enter`)).body.error.message).toBe(
    'Challenge closed',
  );
  await expect(artist.publish({ challengeId: id })).rejects.toThrow('Challenge closed');
  expect(await artist.publish({ id: entry.id, challengeId: id })).toEqual(entry);
});

test('replies raise a thread, and a moderator hides a post without learning who reported it', async () => {
  const [author, reporter, moderator] = await site.people(3);
  await site.promote(moderator);
  const older = await author.create('/threads', { title: 'Older', body: 'One' });
  const newer = await author.create('/threads', { title: 'Newer', body: 'Two' });
  const post = { id: newId(), body: '🎨'.repeat(5000) };
  for (let n = 0; n < 2; n++) await author.ok('POST', `/threads/${older.id}/posts`, post);
  expect((await author.ok('GET', '/threads')).items).toMatchObject([
    { id: older.id, postCount: 2 },
    { id: newer.id },
  ]);

  const onPost = await reporter.create('/reports', { targetType: 'post', targetId: post.id });
  await author.create('/reports', { targetType: 'post', targetId: post.id });
  const onThread = await reporter.create('/reports', { targetType: 'thread', targetId: newer.id });
  const { items } = await moderator.ok('GET', '/reports');
  expect(items.map(({ target }) => target.body)).toEqual([post.body, post.body, 'Two']);
  expect(JSON.stringify(items)).not.toContain(reporter.id);
  await moderator.ok('POST', `/reports/${onPost.id}/hide`);
  await moderator.ok('POST', `/reports/${onThread.id}/dismiss`);
  expect(await moderator.ids('/reports')).toEqual([]);
  expect(await author.ids(`/threads/${older.id}/posts`)).not.toContain(post.id);
  expect(await author.status(`/threads/${newer.id}`)).toBe(200);
});

test('a moderator sees a drawing for friends only while it is reported', async () => {
  const [owner, friend, moderator] = await site.people(3);
  await site.promote(moderator);
  await owner.befriend(friend);
  const { id, thumbKey } = await owner.publish({ visibility: 'friends' });
  const report = await friend.create('/reports', { targetType: 'drawing', targetId: id });
  expect((await moderator.ok('GET', '/reports')).items).toMatchObject([{ target: { thumbKey } }]);
  expect(await moderator.status(`/media/${thumbKey}`)).toBe(200);
  await moderator.ok('POST', `/reports/${report.id}/dismiss`);
  expect(await moderator.status(`/media/${thumbKey}`)).toBe(404);
});
