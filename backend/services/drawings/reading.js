// Drawings as one user sees them: by id, by artist, by tag and by challenge.
const { selectRows } = require('../../database');
const { listOf, onePage } = require('../../database/paging');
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

/** The Drawings that pass `ruleSql` and have one of `values` in `column`, newest first. */
async function drawingsWith({ db, now }, user, ruleSql, column, values) {
  if (values.length === 0) return [];
  const sql = `${DRAWINGS_SQL} WHERE ${ruleSql}
    AND drawings.${column} IN (${values.map((value, index) => `:${index}`)}) ORDER BY drawings.seq DESC`;
  const rows = await selectRows(db, sql, { ...values, viewerId: user.id, now: now() });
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
  const [drawing] = await drawingsWith(context, user, reachableSql(user), 'id', [id]);
  if (!drawing) throw notFound('drawing');
  return drawing;
}

/** Makes a list of Drawings from their sequence numbers, which an index alone can find. */
async function listAt(context, user, positions) {
  const { items: wanted, nextCursor } = listOf(positions, ({ position }) => position);
  return { items: await drawingsWith(context, user, VISIBLE_SQL, 'seq', wanted), nextCursor };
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
  const tagged = context.db('search_tags').where({ tag });
  return listAt(context, user, await onePage(tagged, 'drawingSeq', 'desc', paging));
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
