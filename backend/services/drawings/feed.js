// The feed. It reads a window of recent drawings and widens it only until the page is full, so its
// cost does not grow with all that the followed artists have ever published.
const { PAGE_SIZE } = require('../../../rules/sharing');
const { rowsBefore } = require('../../database/paging');
const { AUDIENCE } = require('../visibility');
const { listAt } = require('./reading');

const FIRST_WINDOW = 4096;
const WIDENING = 8;

async function circleOf(db, userId) {
  const friendsIn = (mine, theirs) =>
    db('friendships')
      .where({ [mine]: userId, state: 'accepted' })
      .select(theirs, db.raw('1'));
  const rows = await db('follows')
    .where({ followerId: userId })
    .select({ id: 'followeeId', isFriend: db.raw('0') })
    .unionAll([friendsIn('requesterId', 'addresseeId'), friendsIn('addresseeId', 'requesterId')]);
  return {
    [AUDIENCE.everyone]: rows.map(({ id }) => id),
    [AUDIENCE.friends]: rows.filter(({ isFriend }) => isFriend).map(({ id }) => id),
  };
}

/** The newest `limit` drawings for this circle, among sequence numbers `first` to `last`. */
function scanWindow(db, circle, [first, last], limit) {
  const scan = (audience) =>
    db('drawings')
      .whereIn('ownerId', circle[audience])
      .where({ audience })
      .whereBetween('seq', [first, last])
      .select({ position: 'seq' });
  const both = scan(AUDIENCE.everyone).unionAll(scan(AUDIENCE.friends));
  return db.from(both.as('found')).orderBy('position', 'desc').limit(limit);
}

async function readFeed(context, user, paging) {
  const { db } = context;
  const circle = await circleOf(db, user.id);
  const { newest } = await db('drawings').max({ newest: 'seq' }).first();
  const skipped = rowsBefore(paging);
  const wanted = skipped + PAGE_SIZE + 1;

  const positions = [];
  let last = Math.min(newest, (paging.cursor ?? Infinity) - 1);
  for (let width = FIRST_WINDOW; last > 0 && positions.length < wanted; width *= WIDENING) {
    const window = [last - width + 1, last];
    for (const row of await scanWindow(db, circle, window, wanted - positions.length)) {
      positions.push(row);
    }
    last -= width;
  }
  return listAt(context, user, positions.slice(skipped));
}

module.exports = { readFeed };
