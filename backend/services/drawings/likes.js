// Likes. The drawing's row is locked before its likes are read, which keeps the count exact.
const { isMysql, transact } = require('../../database');
const { runSql } = require('../../database/plainSql');
const { forbidden, notFound } = require('../../errors');
const { VISIBLE_SQL } = require('../visibility');

const DRAWING_SQL = `SELECT ownerId, likeCount FROM drawings WHERE id = :id AND ${VISIBLE_SQL}`;
const OWN_LIKE_SQL = 'FROM likes WHERE drawingId = :id AND userId = :viewerId';
const LIKE_SQL = 'INSERT INTO likes (drawingId, userId, createdAt) VALUES (:id, :viewerId, :now)';
const COUNT_SQL = 'UPDATE drawings SET likeCount = :likeCount WHERE id = :id';

const setLike = (context, user, { id, liked: wanted }) =>
  transact(context, async ({ db, now }) => {
    const like = { id, viewerId: user.id, now: now() };
    // SQLite has no row locks, and lets only one transaction write.
    const [drawing] = await runSql(db, DRAWING_SQL + (isMysql(db) ? ' FOR UPDATE' : ''), like);
    if (!drawing) throw notFound('drawing');
    if (drawing.ownerId === user.id) throw forbidden('You cannot like your own drawing');

    const wasLiked = (await runSql(db, `SELECT seq ${OWN_LIKE_SQL}`, like)).length > 0;
    const liked = wanted ?? !wasLiked;
    const likeCount = drawing.likeCount + Number(liked) - Number(wasLiked);
    if (liked !== wasLiked) {
      await runSql(db, liked ? LIKE_SQL : `DELETE ${OWN_LIKE_SQL}`, like);
      await runSql(db, COUNT_SQL, { id, likeCount });
    }
    return { liked, likeCount };
  });

/** Takes back every like of a user, within the caller's transaction. */
async function withdrawLikes({ db }, userId) {
  for (const id of await db('likes').where({ userId }).orderBy('drawingId').pluck('drawingId')) {
    await db('drawings').where({ id }).forUpdate().first('id');
    if (await db('likes').where({ drawingId: id, userId }).delete()) {
      await db('drawings').where({ id }).decrement('likeCount');
    }
  }
}

module.exports = { setLike, withdrawLikes };
