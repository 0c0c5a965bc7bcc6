// Keeps count of which records use which keys. All of it runs inside the record's transaction.
const { insertAll } = require('../../database');
const { distinctKeys, requireAll, requireReadable } = require('./access');
const { requireRoom } = require('./quota');

// Time for another device to finish fetching the revision that has just been replaced.
const SUPERSEDED_GRACE_MS = 60 * 60_000;
// Time for a running backup to copy a file whose row it has already read.
const DISCARDED_GRACE_MS = 60 * 60_000;

const idsOf = (rows) => rows.map(({ id }) => id);
const lockMedia = (db, keys) => db('media').whereIn('id', keys).orderBy('id').forUpdate();
const usedKeys = (db, record) => db('media_uses').where(record).pluck('mediaId');

/** Ends all access to these rows of `media`. The sweep removes their files later. */
async function discardMedia({ db, now }, rows) {
  const sweepAt = now() + DISCARDED_GRACE_MS;
  for (const { id, file } of rows) {
    await db('discarded_files').insert({ file, sweepAt });
    await db('media').where({ id }).delete();
  }
}

/** Gives the rows that the record was the last to use. */
async function dropUses({ db }, record, keys) {
  if (keys.length === 0) return [];
  const rows = await lockMedia(db, keys);
  await db('media_uses').where(record).whereIn('mediaId', keys).delete();
  const stillUsed = await db('media_uses').whereIn('mediaId', keys).distinct().pluck('mediaId');
  return rows.filter(({ id }) => !stillUsed.includes(id));
}

/** Makes `keys` exactly what `record`, a `{ kind, recordId }`, uses. The writer must be able to read them. */
async function setUses(context, writer, record, keys) {
  const { db, now } = context;
  const wanted = distinctKeys(keys);
  const before = await usedKeys(db, record);
  const added = wanted.filter((key) => !before.includes(key));
  const dropped = before.filter((key) => !wanted.includes(key));

  await requireReadable(context, writer, added);
  const taken = requireAll(added, await lockMedia(db, added));
  await db('media').whereIn('id', added).update({ superseded: false, sweepAt: null });
  const uses = added.map((mediaId) => ({ ...record, mediaId }));
  await insertAll(db, 'media_uses', uses);

  const unused = await dropUses(context, record, dropped);
  await db('media')
    .whereIn('id', idsOf(unused))
    .update({ superseded: true, sweepAt: now() + SUPERSEDED_GRACE_MS });
  if (taken.some((row) => row.superseded && row.ownerId === writer.id)) {
    await requireRoom(context, writer.id, 0);
  }
}

/** For a record that is being deleted: its files go with it, unless another record uses them. */
async function discardUses(context, record) {
  await discardMedia(context, await dropUses(context, record, await usedKeys(context.db, record)));
}

module.exports = { discardMedia, discardUses, setUses };
