// The feed. It reads a window of recent drawings and widens it only until the page is full, so its
// cost does not grow with all that the followed artists have ever published.
const { PAGE_SIZE } = require('../../../rules/sharing');
const { isMysql } = require('../../database');
const { rowsBefore } = require('../../database/paging');
const { runSql } = require('../../database/plainSql');
const { AUDIENCE } = require('../visibility');
const { listAt } = require('./reading');

const FIRST_WINDOW = 1024;
const WIDENING = 8;

const ARTIST_INDEX = 'drawings_ownerid_audience_seq_index';
// MySQL reads about this many rows in the time that it takes to seek one artist in the index.
const ROWS_PER_SEEK = 16;

const NEWEST_SQL = '(SELECT MAX(seq) FROM drawings)';
const friendsSql = (me, friend) => `SELECT ${friend}, 1, ${NEWEST_SQL} FROM friendships
  WHERE ${me} = :userId AND state = 'accepted'`;
const PEOPLE_SQL = `SELECT followeeId AS id, 0 AS isFriend, ${NEWEST_SQL} AS newest FROM follows
  WHERE followerId = :userId UNION ALL ${friendsSql('requesterId', 'addresseeId')}
  UNION ALL ${friendsSql('addresseeId', 'requesterId')}`;

/** For each audience that the user is in, the artists whose drawings for it belong in the feed. */
function circlesOf(people) {
  const circle = (audience, members) => ({ audience, ids: members.map(({ id }) => id) });
  const friends = people.filter(({ isFriend }) => isFriend);
  return [circle(AUDIENCE.everyone, people), circle(AUDIENCE.friends, friends)].filter(
    ({ ids }) => ids.length > 0,
  );
}

// Left to choose, MySQL spends longer on the plan than on the query.
function indexSql(db, artistCount, [first, last]) {
  if (!isMysql(db)) return `INDEXED BY ${ARTIST_INDEX}`;
  return `FORCE INDEX (${last - first < artistCount * ROWS_PER_SEEK ? 'PRIMARY' : ARTIST_INDEX})`;
}

// The artists are listed rather than joined, because only then does MySQL seek by sequence too.
const circleSql = ({ audience, ids }) =>
  `audience = ${audience} AND ownerId IN (?${',?'.repeat(ids.length - 1)}) AND seq BETWEEN ? AND ?`;

/** The newest `limit` drawings of these circles, within a `[first, last]` of sequence numbers. */
function scanWindow(db, circles, window, limit) {
  // SQLite would compile the statement again for each limit that is bound to it.
  const sql = `SELECT seq AS position FROM drawings ${indexSql(db, circles[0].ids.length, window)}
    WHERE ${circles.map(circleSql).join(' OR ')} ORDER BY seq DESC LIMIT ${limit}`;
  return runSql(db, sql, [].concat(...circles.flatMap(({ ids }) => [ids, window])));
}

async function readFeed(context, user, paging) {
  const { db } = context;
  const people = await runSql(db, PEOPLE_SQL, { userId: user.id });
  if (people.length === 0) return listAt(context, user, []);
  const [{ newest }] = people;
  const circles = circlesOf(people);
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
