// Small pieces that several kinds of record share.
const { conflict, notFound } = require('../errors');

const isoTime = (timeMs) => new Date(timeMs).toISOString();

/** The columns that `artistOf` reads, from a query that has joined `users`. */
const ARTIST_COLUMNS = ['users.id as artistId', 'users.displayName', 'users.avatarKey'];

function artistOf({ artistId, displayName, avatarKey }) {
  if (!artistId) return null;
  return { id: artistId, displayName, avatarKey, avatarUrl: avatarKey && `/media/${avatarKey}` };
}

/** The first row of a query, or a 404 that names the thing. */
async function found(thing, query) {
  const row = await query.first();
  if (!row) throw notFound(thing);
  return row;
}

/** Makes other transactions that lock the same users wait for this one. */
async function lockUsers({ db }, ...ids) {
  for (const id of ids.sort())
    await found('person', db('users').select('id').where({ id }).forUpdate());
}

/** Whether a create call is a retry. `mine` has the columns that its first try would have stored. */
async function isRepeat({ db }, table, id, mine) {
  const row = await db(table).where({ id }).first(Object.keys(mine));
  if (!row) return false;
  if (Object.entries(mine).every(([column, value]) => row[column] === value)) return true;
  throw conflict('id_taken', 'That id belongs to another record');
}

module.exports = { ARTIST_COLUMNS, artistOf, found, isRepeat, isoTime, lockUsers };
