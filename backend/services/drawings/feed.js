// The feed. It reads a window of recent drawings and widens it only until the page is full, so its
// cost does not grow with all that the followed artists have ever published.
const { PAGE_SIZE } = require('../../../rules/sharing');
const { selectRows } = require('../../database');
const { rowsBefore } = require('../../database/paging');
const { AUDIENCE } = require('../visibility');
const { listAt } = require('./reading');

const FIRST_WINDOW = 1024;
const WIDENING = 8;

const CIRCLE_SQL = `SELECT followeeId AS id, 0 AS isFriend FROM follows WHERE followerId = :userId
  UNION ALL SELECT addresseeId, 1 FROM friendships WHERE requesterId = :userId AND state = 'accepted'
  UNION ALL SELECT requesterId, 1 FROM friendships WHERE addresseeId = :userId AND state = 'accepted'`;

/** For each audience that the user is in, the artists whose drawings for it belong in the feed. */
async function circlesOf(db, userId) {
  const rows = await selectRows(db, CIRCLE_SQL, { userId });
  const circle = (audience, people) => ({ audience, ids: people.map(({ id }) => id) });
  const friends = rows.filter(({ isFriend }) => isFriend);
  return [circle(AUDIENCE.everyone, rows), circle(AUDIENCE.friends, friends)].filter(
    ({ ids }) => ids.length > 0,
  );
}

// The artists are listed rather than joined, because only then does MySQL seek by sequence too.
const scanSql = ({ audience, ids }) => `SELECT seq AS position FROM drawings
  WHERE ownerId IN (${ids.map(() => '?')}) AND audience = ${audience} AND seq BETWEEN ? AND ?`;

/** The newest `limit` drawings of these circles, within a `[first, last]` of sequence numbers. */
function scanWindow(db, circles, window, limit) {
  // `+ 0` keeps the planner from walking the whole window for the sake of its order.
  const sql = `SELECT position FROM (${circles.map(scanSql).join(' UNION ALL ')}) AS scanned
    ORDER BY position + 0 DESC LIMIT ?`;
  return selectRows(db, sql, [...circles.flatMap(({ ids }) => [...ids, ...window]), limit]);
}

async function readFeed(context, user, paging) {
  const { db } = context;
  const circles = await circlesOf(db, user.id);
  if (circles.length === 0) return listAt(context, user, []);
  const [{ newest }] = await selectRows(db, 'SELECT MAX(seq) AS newest FROM drawings');
  const skipped = rowsBefore(paging);
  const wanted = skipped + PAGE_SIZE + 1;

  const positions = [];
  let last = Math.min(newest, (paging.cursor ?? Infinity) - 1);
  for (let width = FIRST_WINDOW; last > 0 && positions.length < wanted; width *= WIDENING) {
    const window = [last - width + 1, last];
    for (const row of await scanWindow(db, circles, window, wanted - positions.length)) {
      positions.push(row);
    }
    last -= width;
  }
  return listAt(context, user, positions.slice(skipped));
}

module.exports = { readFeed };
