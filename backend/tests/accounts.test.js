// Signing in, profiles, friends, and deleting an account.
const { HOUR_MS, PASSWORD, callerFor, picture, withServer } = require('./support');

const site = withServer();
const signIn = (body) => site.nobody('POST', '/auth/signin', body);

test('an email is one account however it is typed, and no secret is logged or stored', async () => {
  const [{ id, email, token, deviceKey }] = await site.people(40);
  const { body } = await signIn({ email: ` ${email.toUpperCase()} `, password: PASSWORD });
  expect(body).toMatchObject({ isNew: false, user: { id } });
  const rows = await Promise.all(['devices', 'sessions'].map((table) => site.context.db(table)));
  for (const secret of [email, token, deviceKey, PASSWORD]) {
    expect(site.log.join() + JSON.stringify(rows)).not.toContain(secret);
  }
});

test('a device key outlives its tokens, until sign-out or a new password elsewhere', async () => {
  const [artist] = await site.people(1);
  const { deviceKey, email } = artist;
  site.aheadMs = 25 * HOUR_MS;
  expect(await artist.status('/me')).toBe(401);
  const call = callerFor(site.url, (await signIn({ deviceKey })).body.token);
  const second = (await signIn({ email, password: PASSWORD })).body;
  const newPassword = 'another password';
  expect((await call('POST', '/me/password', { password: newPassword, newPassword })).status).toBe(
    403,
  );
  await call('POST', '/me/password', { password: PASSWORD, newPassword });
  expect((await signIn({ deviceKey: second.deviceKey })).status).toBe(401);
  expect((await call('POST', '/auth/signout')).status).toBe(204);
  expect((await signIn({ deviceKey })).status).toBe(401);
  expect((await signIn({ email, password: newPassword })).status).toBe(200);
});

test('ten wrong passwords pause sign-in for that account alone', async () => {
  const [{ email }, other] = await site.people(2);
  for (let n = 0; n < 10; n++)
    expect((await signIn({ email, password: 'not the one' })).status).toBe(401);
  expect((await signIn({ email, password: PASSWORD })).status).toBe(429);
  expect((await signIn({ email: other.email, password: PASSWORD })).status).toBe(200);
  site.aheadMs = HOUR_MS;
  expect((await signIn({ email, password: PASSWORD })).status).toBe(200);
});

test('names are unique once folded, and a profile shows no email', async () => {
  const [artist, other] = await site.people(2);
  const avatarKey = await artist.upload(await picture(300, 200).toBuffer());
  await artist.ok('PATCH', '/me', { displayName: 'Zoë 🎨', avatarKey, isModerator: true });
  expect((await other.call('PATCH', '/me', { displayName: ' ＺOË  🎨' })).code).toBe('name_taken');
  await other.ok('PATCH', '/me', { displayName: 'Zoe 🎨' });
  await other.ok('PUT', `/users/${artist.id}/follow`);
  const { items } = await other.ok('GET', '/users?name=ZOË');
  expect(items).toMatchObject([
    { id: artist.id, isModerator: false, following: true, followerCount: 1 },
  ]);
  expect(items[0]).not.toHaveProperty('email');
  expect([
    await other.status(items[0].avatarUrl),
    await other.status(`/media/${avatarKey}`),
  ]).toEqual([200, 404]);
});

test('a friend request cannot be repeated, nor resent within seven days of a refusal', async () => {
  const [asker, asked] = await site.people(2);
  const path = `/friends/${asked.id}`;
  expect((await asker.ok('POST', path)).friendState).toBe('sent');
  expect((await asker.call('POST', path)).code).toBe('request_pending');
  expect((await asked.ok('GET', '/friend-requests')).items).toMatchObject([
    { requester: { id: asker.id } },
  ]);
  await asked.ok('POST', `/friends/${asker.id}/decline`);
  await asker.ok('DELETE', path);
  const askAfter = async (hours) => {
    site.aheadMs = hours * HOUR_MS;
    const { token } = (await signIn({ deviceKey: asker.deviceKey })).body;
    return callerFor(site.url, token)('POST', path);
  };
  expect((await askAfter(7 * 24 - 1)).code).toBe('request_declined');
  expect((await askAfter(7 * 24)).body.friendState).toBe('sent');
});

test("deleting an account removes what was its own and keeps other people's work", async () => {
  const [leaver, friend] = await site.people(2);
  await leaver.befriend(friend);
  expect(await friend.ids('/friends')).toEqual([leaver.id]);
  const bitmapKey = await leaver.upload(Buffer.from('shared'));
  await leaver.draft({ layers: [{ id: 'a', bitmapKey }] }, [friend]);
  const drawing = await leaver.publish();
  const challenge = await leaver.challenge({ type: 'tracing', imageKey: await leaver.upload() });
  const entry = await friend.publish({ challengeId: challenge.id });
  await leaver.ok('POST', `/drawings/${entry.id}/like`);
  await leaver.create('/threads', { title: 'Unanswered', body: 'Mine' });
  const thread = await leaver.create('/threads', { title: 'Answered', body: 'Mine' });
  const reply = await friend.create(`/threads/${thread.id}/posts`, { body: 'Theirs' });

  await leaver.ok('DELETE', '/me', { password: PASSWORD });

  expect(await leaver.status('/me')).toBe(401);
  for (const key of [drawing.imageKey, drawing.thumbKey, challenge.imageKey]) {
    expect(await site.context.db('media').where({ id: key })).toEqual([]);
  }
  expect(await friend.ok('GET', `/drawings/${entry.id}`)).toMatchObject({
    likeCount: 0,
    challenge: null,
  });
  expect((await friend.ok('GET', '/threads')).items).toMatchObject([
    { author: null, title: 'Thread by a deleted account' },
  ]);
  expect(await friend.ids(`/threads/${thread.id}/posts`)).toEqual([reply.id]);
  expect((await friend.ok('GET', '/drafts')).items).toMatchObject([
    { ownerId: friend.id, layers: [{ bitmapKey }] },
  ]);
  expect(String(await friend.ok('GET', `/media/${bitmapKey}`))).toBe('shared');
});
