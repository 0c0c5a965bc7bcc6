// Threads and posts. A thread's body is its first post.
const { randomUUID } = require('node:crypto');
const { transact } = require('../database');
const { listOf, onePage } = require('../database/paging');
const { ARTIST_COLUMNS, artistOf, found, isRepeat, isoTime } = require('./records');

const ORPHANED_TITLE = 'Thread by a deleted account';
const POST_COUNT_SQL =
  '(SELECT COUNT(*) FROM posts WHERE threadId = threads.id AND posts.hidden = 0) AS postCount';

const visibleThreads = (db) => db('threads').where('threads.hidden', false);
const visiblePosts = (db) =>
  visibleThreads(db).join('posts', 'posts.threadId', 'threads.id').where('posts.hidden', false);

const threads = (db) =>
  visibleThreads(db)
    .leftJoin('users', 'users.id', 'threads.authorId')
    .select('threads.*', ...ARTIST_COLUMNS, db.raw(POST_COUNT_SQL));

const posts = (db) =>
  visiblePosts(db)
    .join('users', 'users.id', 'posts.authorId')
    .select('posts.*', ...ARTIST_COLUMNS);

const writingOf = (row) => ({
  id: row.id,
  authorId: row.authorId,
  author: artistOf(row),
  createdAt: isoTime(row.createdAt),
  hidden: Boolean(row.hidden),
});

const threadOf = (row) => ({
  ...writingOf(row),
  title: row.title,
  postCount: row.postCount,
  lastActivityAt: isoTime(row.lastActivityAt),
});

const postOf = (row) => ({ ...writingOf(row), threadId: row.threadId, body: row.body });

const listThreads = async ({ db }, user, paging) =>
  listOf(await onePage(threads(db), 'lastPostSeq', 'desc', paging), threadOf);

const readThread = async ({ db }, user, { threadId }) =>
  threadOf(await found('thread', threads(db).where('threads.id', threadId)));

async function listPosts({ db }, user, { threadId, ...paging }) {
  await found('thread', visibleThreads(db).where({ id: threadId }));
  return listOf(await onePage(posts(db).where({ threadId }), 'posts.seq', 'asc', paging), postOf);
}

async function insertPost({ db, now }, post) {
  const createdAt = now();
  const [lastPostSeq] = await db('posts').insert({ ...post, createdAt });
  await db('threads')
    .where({ id: post.threadId })
    .update({ lastPostSeq, lastActivityAt: createdAt });
}

const startThread = (context, user, { id, title, body }) =>
  transact(context, async (step) => {
    const authorId = user.id;
    if (!(await isRepeat(step, 'threads', id, { authorId }))) {
      const times = { createdAt: step.now(), lastActivityAt: 0, lastPostSeq: 0 };
      await step.db('threads').insert({ id, authorId, title, ...times });
      await insertPost(step, { id: randomUUID(), threadId: id, authorId, body });
    }
    return readThread(step, user, { threadId: id });
  });

const addReply = (context, user, { id, threadId, body }) =>
  transact(context, async (step) => {
    const place = { threadId, authorId: user.id };
    await found('thread', visibleThreads(step.db).where({ id: threadId }).forUpdate());
    if (!(await isRepeat(step, 'posts', id, place))) await insertPost(step, { id, body, ...place });
    return postOf(await found('post', posts(step.db).where('posts.id', id)));
  });

/** Removes all that a user wrote. A thread stays only for the sake of other people's replies. */
async function leaveForum({ db }, authorId) {
  await db('posts').where({ authorId }).delete();
  await db('threads').where({ authorId }).update({ title: ORPHANED_TITLE, authorId: null });
  await db('threads')
    .whereNull('authorId')
    .whereNotExists(db('posts').whereRaw('posts.threadId = threads.id'))
    .delete();
}

module.exports = {
  addReply,
  leaveForum,
  listPosts,
  listThreads,
  readThread,
  startThread,
  visiblePosts,
  visibleThreads,
};
