// Likes. The drawing's row is locked before its likes are read, which keeps the count exact.
const { transact } = require('../../database');
const { forbidden } = require('../../errors');
const { found } = require('../records');
const { visibleDrawings } = require('../visibility');

const setLike = (context, user, { id, liked: wanted }) =>
  transact(context, async ({ db, now }) => {
    const visible = visibleDrawings(db, user).where({ id }).select('ownerId', 'likeCount');
    const drawing = await found('drawing', visible.forUpdate());
    if (drawing.ownerId === user.id) throw forbidden('You cannot like your own drawing');

    const like = { drawingId: id, userId: user.id };
    const wasLiked = Boolean(await db('likes').where(like).first('seq'));
    const liked = wanted ?? !wasLiked;
    const likeCount = drawing.likeCount + Number(liked) - Number(wasLiked);
    if (liked !== wasLiked) {
      if (liked) await db('likes').insert({ ...like, createdAt: now() });
      else await db('likes').where(like).delete();
      await db('drawings').where({ id }).update({ likeCount });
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
