// Who may read a key: whoever uploaded it, and whoever may see a record that uses it.
const { Refusal } = require('../../errors');
const { OPEN_SQL, reachableSql } = require('../visibility');

const usedAs = (kind, recordSql) => `EXISTS (SELECT 1 FROM media_uses WHERE
  media_uses.mediaId = media.id AND media_uses.kind = '${kind}' AND ${recordSql})`;

const recordIn = (table, column, conditionSql) =>
  `EXISTS (SELECT 1 FROM ${table} WHERE ${table}.${column} = media_uses.recordId AND ${conditionSql})`;

const readableSql = (user) =>
  [
    `EXISTS (SELECT 1 FROM media_uploaders
      WHERE media_uploaders.mediaId = media.id AND media_uploaders.userId = :viewerId)`,
    usedAs('drawing', recordIn('drawings', 'id', reachableSql(user))),
    usedAs('avatar', 'TRUE'),
    usedAs('challenge', 'TRUE'),
    usedAs('frozen', recordIn('drawings', 'id', 'drawings.ownerId = :viewerId')),
    usedAs('frozen', recordIn('challenges', 'baseDrawingId', OPEN_SQL)),
    usedAs('draft', recordIn('draft_members', 'draftId', 'draft_members.userId = :viewerId')),
  ].join(' OR ');

/** The rows of `media`, among `keys`, that the user may read. */
const readableMedia = ({ db, now }, user, keys) =>
  db('media')
    .whereIn('id', keys)
    .whereRaw(`(${readableSql(user)})`, { viewerId: user.id, now: now() });

/** Refuses unless `rows` has every key. A key that is not the user's to read counts as absent. */
function requireAll(keys, rows) {
  const missing = keys.filter((key) => !rows.some(({ id }) => id === key));
  if (missing.length > 0) {
    const message = `These files have not been uploaded: ${missing.join(', ')}`;
    throw new Refusal(400, 'missing_media', message, { keys: missing });
  }
  return rows;
}

const distinctKeys = (keys) => [...new Set(keys.filter(Boolean))];

/** The rows of `media` for `keys`, all of which the user must be able to read. */
async function requireReadable(context, user, keys) {
  const wanted = distinctKeys(keys);
  return requireAll(wanted, await readableMedia(context, user, wanted));
}

module.exports = { distinctKeys, readableMedia, requireAll, requireReadable };
