// The feed of someone who follows many artists, against the rule worked out the slow way.
const { seedCommunity } = require('../../bench/support/community');
const { callerFor, withServer } = require('./support');

const site = withServer();

test('a crowded feed lists exactly what followed artists and friends show, newest first', async () => {
  const { db } = site.context;
  const size = { drawingCount: 3000, clientCount: 1 };
  const call = callerFor(site.url, (await seedCommunity(site.storage.settings, size)).tokens[0]);
  const friends = await db('friendships').pluck('addresseeId');
  await db('follows').where({ followeeId: friends[0] }).delete();
  const people = [...friends, ...(await db('follows').pluck('followeeId'))];
  const audiences = { public: people, friends, private: [] };
  const drawings = await db('drawings').orderBy('seq', 'desc');
  const expected = drawings.filter((row) => audiences[row.visibility].includes(row.ownerId));
  expect(expected.some(({ visibility }) => visibility === 'friends')).toBe(true);

  const listed = [];
  for (let query = ''; query !== null;) {
    const { items, nextCursor } = (await call('GET', `/feed${query}`)).body;
    listed.push(...items.map(({ id }) => id));
    query = nextCursor && `?cursor=${nextCursor}`;
  }
  expect(listed).toEqual(expected.map(({ id }) => id));
  const { items } = (await call('GET', '/feed?page=4')).body;
  expect(items.map(({ id }) => id)).toEqual(listed.slice(90, 120));
});
