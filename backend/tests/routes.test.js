// Every route, tried by every kind of caller and with every kind of bad input.
const fc = require('fast-check');
const { createApp } = require('../app');
const { PASSWORD, newId, saveOf, withServer } = require('./support');

const site = withServer();
const ROLES = ['owner', 'collaborator', 'friend', 'stranger', 'moderator', 'nobody'];
const OPEN_ROUTES = ['GET /health', 'POST /auth/signin'];

// The records belong to the owner, and the drawing is for friends. Callers change nothing for the next.
async function makeWorld() {
  const [owner, collaborator, friend, stranger, moderator, guest] = await site.people(6);
  await site.promote(moderator);
  for (const other of [collaborator, friend, guest]) await owner.befriend(other);
  const key = await owner.upload(Buffer.from('layer'));
  const layers = [{ id: 'a', bitmapKey: key }];
  const thread = await owner.create('/threads', { title: 'Hello', body: 'Hi' });
  const report = await guest.create('/reports', { targetType: 'thread', targetId: thread.id });
  const drawing = await owner.publish({ visibility: 'friends' });
  const ids = {
    drafts: (await owner.draft({ layers }, [collaborator])).split('/')[2],
    drawings: drawing.id,
    challenges: (await owner.challenge()).id,
    threads: thread.id,
    reports: report.id,
    media: key,
    brushes: newId(),
    users: owner.id,
    friends: owner.id,
  };
  const people = {
    owner,
    collaborator,
    friend,
    stranger,
    moderator,
    nobody: { call: site.nobody },
  };
  const pathOf = (pattern) =>
    pattern.replace(':userId', guest.id).replace(/:\w+/, ids[pattern.split('/')[1]]);
  return { people, pathOf, drawing, layers };
}

const all = (status) => Array(5).fill(status);
const titled = (fields) => ({ id: newId(), title: 'A title', ...fields });
// Route, the statuses in the order of ROLES (nobody always gets 401), and a body.
const TABLE = [
  ['POST /auth/signout', all(204)],
  ['GET /me', all(200)],
  ['PATCH /me', all(200), () => ({ bio: 'Hi', displayName: newId().slice(9), avatarKey: null })],
  ['DELETE /me', all(204), () => ({ password: PASSWORD })],
  ['POST /me/password', all(204), () => ({ password: PASSWORD, newPassword: PASSWORD })],
  ['PUT /media/:key', all(409), () => 'other bytes'],
  ['GET /media/:key', [200, 200, 404, 404, 404]],
  ['GET /drafts', all(200)],
  ['GET /drafts/:id', [200, 200, 404, 404, 404]],
  [
    'PUT /drafts/:id',
    [200, 200, 404, 404, 404],
    ({ layers }) =>
      saveOf({
        baseRevision: 1,
        saveId: 'same',
        layers,
        paper: null,
        thumbKey: null,
        title: 'T',
        challengeId: null,
      }),
  ],
  ['DELETE /drafts/:id', [204, 403, 404, 404, 404]],
  ['POST /drafts/:id/lock', [423, 200, 404, 404, 404]],
  ['DELETE /drafts/:id/lock', [204, 204, 404, 404, 404]],
  ['PUT /drafts/:id/collaborators/:userId', [200, 403, 404, 404, 404]],
  ['DELETE /drafts/:id/collaborators/:userId', [204, 403, 404, 404, 404]],
  ['GET /brushes', all(200)],
  ['PUT /brushes/:id', all(200), () => ({ name: 'Ink', kind: 'felt', size: 3 })],
  ['DELETE /brushes/:id', all(204)],
  ['GET /palette', all(200)],
  ['PATCH /palette', all(200), () => ({ add: ['#f00'], remove: [] })],
  ['GET /users?name=a', all(200)],
  ['GET /users/:id', all(200)],
  ['GET /users/:id/drawings', all(200)],
  ['PUT /users/:id/follow', [403, 200, 200, 200, 200]],
  ['DELETE /users/:id/follow', all(200)],
  ['GET /friends', all(200)],
  ['GET /friend-requests', all(200)],
  ['POST /friends/:id', [403, 409, 409, 200, 200]],
  ['POST /friends/:id/accept', [403, 200, 200, 404, 404]],
  ['POST /friends/:id/decline', [403, 404, 404, 404, 404]],
  ['DELETE /friends/:id', [403, 200, 200, 200, 200]],
  ['GET /feed', all(200)],
  ['GET /search?tag=cats', all(200)],
  [
    'POST /drawings',
    [200, 200, 200, 400, 400],
    ({ drawing: { imageKey } }) =>
      titled({
        tags: ['cats'],
        visibility: 'private',
        imageKey,
        layers: [],
        draftId: null,
        challengeId: null,
      }),
  ],
  ['GET /drawings/:id', [200, 200, 200, 404, 404]],
  ['PATCH /drawings/:id', [200, 403, 403, 404, 404], () => titled({ tags: [], challengeId: null })],
  ['DELETE /drawings/:id', [204, 403, 403, 404, 404]],
  ['GET /drawings/:id/base', [200, 403, 403, 404, 404]],
  ['POST /drawings/:id/like', [403, 200, 200, 404, 404], () => ({ liked: true })],
  ['GET /challenges', all(200)],
  [
    'POST /challenges',
    [400, 403, 403, 404, 404],
    ({ drawing }) =>
      titled({
        type: 'finish',
        prompt: 'Go',
        baseDrawingId: drawing.id,
        endsAt: '2999-01-01T00:00Z',
      }),
  ],
  ['GET /challenges/:id', all(200)],
  ['GET /challenges/:id/entries', all(200)],
  ['POST /challenges/:id/enter', all(200)],
  ['GET /threads', all(200)],
  ['POST /threads', all(200), () => titled({ body: 'Hi' })],
  ['GET /threads/:threadId', all(200)],
  ['GET /threads/:threadId/posts', all(200)],
  ['POST /threads/:threadId/posts', all(200), () => ({ id: newId(), body: 'Hi' })],
  [
    'POST /reports',
    [200, 200, 200, 404, 404],
    ({ drawing }) => ({ id: newId(), targetType: 'drawing', targetId: drawing.id, reason: 'Spam' }),
  ],
  ['GET /reports', [403, 403, 403, 403, 200]],
  ['POST /reports/:id/hide', [403, 403, 403, 403, 200]],
  ['POST /reports/:id/dismiss', [403, 403, 403, 403, 200]],
].map(([route, statuses, body = () => undefined]) => ({ route, statuses, body }));

test('the table has every route', () => {
  const served = createApp(site.context)
    .router.stack.filter(({ route }) => route)
    .map(({ route }) => `${Object.keys(route.methods)[0].toUpperCase()} ${route.path}`);
  expect(new Set(served)).toEqual(
    new Set([...OPEN_ROUTES, ...TABLE.map(({ route }) => route.split('?')[0])]),
  );
});

test.each(TABLE)('$route answers each role', async ({ route, statuses, body }) => {
  const world = await makeWorld();
  const [method, pattern] = route.split(' ');
  const answered = [];
  for (const role of ROLES.toReversed()) {
    answered.unshift(
      (await world.people[role].call(method, world.pathOf(pattern), body(world))).status,
    );
  }
  expect(answered).toEqual([...statuses, 401]);
});

test('bad input gets a refusal with a cause, never a fault', async () => {
  const world = await makeWorld();
  const awkward = [
    0,
    -1,
    1e99,
    '',
    '\0',
    '\ud800',
    "' OR 1=1 --",
    ':now ?',
    'x'.repeat(9000),
    [[]],
    [null],
    { toString: 1 },
  ];
  const values = [...awkward, ...fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: 5, numRuns: 8 })];
  const signIn = {
    route: 'POST /auth/signin',
    body: () => ({ email: 'a@b.co', password: PASSWORD }),
  };
  const byKey = { ...signIn, body: () => ({ deviceKey: 'key' }) };
  const keepsSession = ({ route }) => !['POST /auth/signout', 'DELETE /me'].includes(route);
  const check = async (...request) => {
    const { status, body } = await world.people.owner.call(...request);
    if (status >= 400)
      expect([request, status < 500, body.error.message]).toEqual([
        request,
        true,
        expect.any(String),
      ]);
  };
  const deletesLast = (a, b) => a.route.startsWith('DELETE') - b.route.startsWith('DELETE');
  for (const { route, body } of [signIn, byKey, ...TABLE.filter(keepsSession).sort(deletesLast)]) {
    const [method, pattern] = route.split(' ');
    const path = world.pathOf(pattern);
    for (const field of Object.keys(Object.assign({}, body(world)))) {
      for (const value of values) await check(method, path, { ...body(world), [field]: value });
    }
    for (const text of ['0', '%00', '%E0%A4', '9'.repeat(70), '1&cursor=2&tag=x&name=y']) {
      await check(method, `${pattern.split('?')[0].replace(/:\w+/g, text)}`);
      if (method === 'GET')
        await check(method, `${path.split('?')[0]}?cursor=${text}&tag=${text}&name=${text}`);
    }
  }
});

test.each([
  ['{"title":', 400, 'not valid JSON'],
  ['[]', 400, 'must be a JSON object'],
  [`"${'x'.repeat(300_000)}"`, 413, 'at most 256 kB'],
  ['{"title":7}', 400, 'Title must be text'],
])('body %# is refused by name', async (text, status, message) => {
  const [artist] = await site.people(1);
  const answer = await artist.call('POST', '/threads', Buffer.from(text));
  expect([answer.status, answer.body.error.message]).toEqual([
    status,
    expect.stringContaining(message),
  ]);
});
