// Simultaneous calls through two server processes that share a database.
const { spawnServer } = require('./serverProcess');
const { makeStorage } = require('./storage');
const { PASSWORD, callerFor, newId, saveOf, signUp } = require('./support');

let storage, servers, owner, others;

beforeAll(async () => {
  storage = await makeStorage();
  // SQLite is for one process. On MariaDB the two also race to make the tables.
  const count = storage.settings.databaseUrl ? 2 : 1;
  servers = await Promise.all(Array.from({ length: count }, () => spawnServer(storage.env)));
  [owner, ...others] = await Promise.all(Array.from({ length: 6 }, () => signUp(servers[0].url)));
});

afterAll(async () => {
  const exitCodes = await Promise.all(servers.map((server) => server.close()));
  await storage.remove();
  expect(exitCodes).toEqual(servers.map(() => 0));
});

/** `plan(index)` gives `[person, method, path, body]`. */
const together = (count, plan) =>
  Promise.all(
    Array.from({ length: count }, (_, index) => {
      const [{ token }, ...request] = plan(index);
      return callerFor(servers[index % servers.length].url, token)(...request);
    }),
  );
const statuses = (answers) => answers.map(({ status }) => status).sort();

test.each([0, 1])('one of 50 saves on revision %i wins', async (baseRevision) => {
  const path = baseRevision ? await owner.draft() : `/drafts/${newId()}`;
  const answers = await together(50, (n) => [
    owner,
    'PUT',
    path,
    saveOf({ baseRevision, title: `${n}` }),
  ]);
  expect(statuses(answers)).toEqual([200, ...Array(49).fill(409)]);
  const title = String(answers.findIndex(({ status }) => status === 200));
  expect(await owner.ok('GET', path)).toMatchObject({ revision: baseRevision + 1, title });
});

test('one save, upload or publish that is sent many times happens once', async () => {
  const [id, save] = [newId(), saveOf()];
  const drawing = { id, title: 'Once', visibility: 'public', imageKey: await owner.upload() };
  const requests = [
    ['PUT', `/drafts/${id}`, save],
    ['PUT', `/media/${id}`, Buffer.from('pixels')],
    ['POST', '/drawings', drawing],
  ];
  for (const request of requests) {
    const answers = await together(10, () => [owner, ...request]);
    expect(answers).toEqual(Array(10).fill({ status: 200, body: answers[0].body }));
  }
});

test('like counts stay exact under toggles, and while a liker is deleted', async () => {
  const path = `/drawings/${(await owner.publish()).id}`;
  const toggles = await together(5 * 21, (n) => [others[n % 5], 'POST', `${path}/like`]);
  expect(statuses(toggles)).toEqual(Array(105).fill(200));
  expect((await owner.ok('GET', path)).likeCount).toBe(5);

  const leaving = others.pop();
  let isGone = false;
  const deletion = leaving
    .ok('DELETE', '/me', { password: PASSWORD })
    .finally(() => (isGone = true));
  while (!isGone) await together(4, () => [leaving, 'POST', `${path}/like`]);
  await deletion;
  expect((await owner.ok('GET', path)).likeCount).toBe(4);
});

test('crossing requests make friends, and one of them gets the lock', async () => {
  for (const other of others) {
    await together(2, (n) =>
      n ? [owner, 'POST', `/friends/${other.id}`] : [other, 'POST', `/friends/${owner.id}`],
    );
  }
  const path = await owner.draft({}, others);
  const answers = await together(4, (n) => [others[n], 'POST', `${path}/lock`]);
  expect(statuses(answers)).toEqual([200, 423, 423, 423]);
});
