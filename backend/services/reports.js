// Reports and the moderators' queue. No answer names the reporter, since a moderator may be the author.
const { transact } = require('../database');
const { listOf, onePage } = require('../database/paging');
const { changeDrawing } = require('./drawings/publishing');
const { visiblePosts, visibleThreads } = require('./forum');
const { ARTIST_COLUMNS, artistOf, found, isRepeat, isoTime } = require('./records');
const { AUDIENCE, visibleDrawings } = require('./visibility');

const FIRST_POST_SQL = `(SELECT body FROM posts WHERE threadId = threads.id
  AND posts.authorId = threads.authorId ORDER BY posts.seq LIMIT 1) AS body`;

const markHidden =
  (table) =>
  ({ db }, { id }) =>
    db(table).where({ id }).update({ hidden: true });

// For each type: what a reporter can see, what a moderator is shown, and how it is hidden.
const TARGETS = {
  drawing: {
    table: 'drawings',
    visible: visibleDrawings,
    summaries: (db) =>
      db('drawings')
        .join('users', 'users.id', 'ownerId')
        .whereNot({ audience: AUDIENCE.owner })
        .select('title', 'imageKey', 'thumbKey'),
    hide: (context, drawing) => changeDrawing(context, drawing, { hidden: true }),
  },
  thread: {
    table: 'threads',
    visible: visibleThreads,
    summaries: (db) =>
      db('threads')
        .leftJoin('users', 'users.id', 'authorId')
        .select('title', 'threads.id as threadId', db.raw(FIRST_POST_SQL)),
    hide: markHidden('threads'),
  },
  post: {
    table: 'posts',
    visible: visiblePosts,
    summaries: (db) =>
      db('posts')
        .join('threads', 'threads.id', 'threadId')
        .join('users', 'users.id', 'posts.authorId')
        .select('title', 'threadId', 'body'),
    hide: markHidden('posts'),
  },
};

const columnFor = (targetType) => `${targetType}Id`;

const reportOf = (row) => ({
  id: row.id,
  targetType: row.targetType,
  targetId: row[columnFor(row.targetType)],
  reason: row.reason,
  state: row.state,
  createdAt: isoTime(row.createdAt),
});

const readReport = async ({ db }, id) =>
  reportOf(await found('report', db('reports').where({ id })));

const fileReport = (context, user, { id, targetType, targetId, reason }) =>
  transact(context, async (step) => {
    const { db, now } = step;
    const { table, visible } = TARGETS[targetType];
    if (await isRepeat(step, 'reports', id, { reporterId: user.id })) return readReport(step, id);
    await found(targetType, visible(db, user).where(`${table}.id`, targetId).forUpdate());

    const open = { reporterId: user.id, [columnFor(targetType)]: targetId, state: 'open' };
    const earlier = await db('reports').where(open).first();
    if (earlier) return reportOf(earlier);
    await db('reports').insert({ id, targetType, reason, ...open, createdAt: now() });
    return readReport(step, id);
  });

async function summaryOf(db, { targetType, targetId }) {
  const { table, summaries } = TARGETS[targetType];
  const row = await summaries(db).where(`${table}.id`, targetId).select(ARTIST_COLUMNS).first();
  if (!row) return null;
  const { title, body = null, threadId = null, imageKey = null, thumbKey = null } = row;
  return { author: artistOf(row), title, body, threadId, imageKey, thumbKey };
}

async function listOpenReports({ db }, user, paging) {
  const open = db('reports').select('reports.*').where({ state: 'open' });
  const list = listOf(await onePage(open, 'seq', 'asc', paging), reportOf);
  for (const report of list.items) report.target = await summaryOf(db, report);
  return list;
}

/** Makes the service that settles every open report on one report's target. */
const settleAs =
  (state) =>
  (context, user, { id }) =>
    transact(context, async (step) => {
      const { targetType, targetId } = await readReport(step, id);
      const { table, hide } = TARGETS[targetType];
      const target = await found(targetType, step.db(table).where({ id: targetId }).forUpdate());
      // If another moderator was first, their decision stands and the answer shows it.
      if ((await readReport(step, id)).state === 'open') {
        if (state === 'hidden') await hide(step, target);
        const open = { [columnFor(targetType)]: targetId, state: 'open' };
        await step.db('reports').where(open).update({ state });
      }
      return readReport(step, id);
    });

module.exports = {
  dismissReport: settleAs('dismissed'),
  fileReport,
  hideTarget: settleAs('hidden'),
  listOpenReports,
};
