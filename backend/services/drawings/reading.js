// Drawings as one user sees them: by id, by artist, by tag and by challenge.
const { PAGE_SIZE } = require('../../../rules/sharing');
const { listOf, onePage, rowsBefore } = require('../../database/paging');
const { runSql } = require('../../database/plainSql');
const { forbidden, notFound } = require('../../errors');
const { ARTIST_COLUMNS, artistOf, found, isoTime } = require('../records');
const { OPEN_SQL, VISIBLE_SQL, reachableSql, visibleDrawings } = require('../visibility');

const DRAWINGS_SQL = `SELECT drawings.id, ownerId, draftId, drawings.title, tags, visibility, hidden,
    drawings.imageKey, drawings.thumbKey, width, height, likeCount, drawings.createdAt, challengeId,
    ${ARTIST_COLUMNS.join(', ')}, entered.type AS challengeType, entered.title AS challengeTitle,
    EXISTS (SELECT 1 FROM likes WHERE userId = :viewerId AND drawingId = drawings.id) AS liked,
    (SELECT id FROM challenges WHERE baseDrawingId = drawings.id AND ${OPEN_SQL}
      ORDER BY challenges.seq DESC LIMIT 1) AS finishChallengeId
  FROM drawings JOIN users ON users.id = ownerId
  LEFT JOIN challenges AS entered ON entered.id = challengeId`;

// Every list uses this one statement, so a short page leaves some of its slots null.
const SLOTS = Array.from({ length: PAGE_SIZE }, (_, index) => `at${index}`);
const PAGE_SQL = `${DRAWINGS_SQL} WHERE ${VISIBLE_SQL}
  AND drawings.seq IN (${SLOTS.map((slot) => `:${slot}`)}) ORDER BY drawings.seq DESC`;

const TAGGED_SQL = `SELECT drawingSeq AS position FROM search_tags WHERE tag = ? AND drawingSeq < ?
  ORDER BY drawingSeq DESC LIMIT ${PAGE_SIZE + 1} OFFSET ?`;

async function selectDrawings({ db, now }, user, sql, bindings) {
  const rows = await runSql(db, sql, { ...bindings, viewerId: user.id, now: now() });
  return rows.map(drawingFor(user));
}

const drawingFor = (user) => (row) => ({
  id: row.id,
  ownerId: row.ownerId,
  artist: artistOf(row),
  title: row.title,
  tags: JSON.parse(row.tags),
  visibility: row.visibility,
  imageKey: row.imageKey,
  thumbKey: row.thumbKey,
  width: row.width,
  height: row.height,
  likeCount: row.likeCount,
  liked: Boolean(row.liked),
  hidden: Boolean(row.hidden),
  createdAt: isoTime(row.createdAt),
  draftId: row.ownerId === user.id ? row.draftId : null,
  challengeId: row.challengeId,
  challenge: row.challengeId && {
    id: row.challengeId,
    type: row.challengeType,
    title: row.challengeTitle,
  },
  finishChallengeId: row.finishChallengeId,
});

async function readDrawing(context, user, { id }) {
  const sql = `${DRAWINGS_SQL} WHERE ${reachableSql(user)} AND drawings.id = :id`;
  const [drawing] = await selectDrawings(context, user, sql, { id });
  if (!drawing) throw notFound('drawing');
  return drawing;
}

/** Makes a list of Drawings from their sequence numbers, which an index alone can find. */
async function listAt(context, user, positions) {
  const { items: wanted, nextCursor } = listOf(positions, ({ position }) => position);
  const slots = Object.fromEntries(SLOTS.map((slot, index) => [slot, wanted[index] ?? null]));
  return { items: await selectDrawings(context, user, PAGE_SQL, slots), nextCursor };
}

/** Lists the visible drawings that have these column values, newest first. */
async function listDrawings(context, user, columns, paging) {
  const matching = visibleDrawings(context.db, user).where(columns);
  return listAt(context, user, await onePage(matching, 'drawings.seq', 'desc', paging));
}

async function drawingsOfUser(context, user, { id, visibility, ...paging }) {
  await found('person', context.db('users').select('id').where({ id }));
  return listDrawings(context, user, { ownerId: id, ...(visibility && { visibility }) }, paging);
}

async function searchByTag(context, user, { tag, ...paging }) {
  const bindings = [tag, paging.cursor ?? Number.MAX_SAFE_INTEGER, rowsBefore(paging)];
  return listAt(context, user, await runSql(context.db, TAGGED_SQL, bindings));
}

/** The row of the user's own drawing, locked if this is a transaction. */
async function ownDrawing({ db }, user, id) {
  const query = visibleDrawings(db, user).where({ id });
  const drawing = await found('drawing', db.isTransaction ? query.forUpdate() : query);
  if (drawing.ownerId !== user.id) throw forbidden('Only the artist can do that');
  return drawing;
}

/** What an entry to a finish challenge on this drawing starts from. */
async function readBase({ db }, drawingId) {
  const base = await found(
    'drawing',
    db('drawings')
      .join('frozen_layers', 'drawingId', 'drawings.id')
      .where({ drawingId })
      .select('width', 'height', 'paper', 'layers', 'imageKey'),
  );
  return { ...base, layers: JSON.parse(base.layers) };
}

async function previewBase(context, user, { id }) {
  await ownDrawing(context, user, id);
  return readBase(context, id);
}

module.exports = {
  drawingsOfUser,
  listAt,
  listDrawings,
  ownDrawing,
  previewBase,
  readBase,
  readDrawing,
  searchByTag,
};
