// The one rule for who sees a drawing, and the one for when a challenge is open.

const AUDIENCE = { owner: 0, friends: 1, everyone: 2 };

function audienceOf({ visibility, hidden }) {
  if (hidden || visibility === 'private') return AUDIENCE.owner;
  return visibility === 'friends' ? AUDIENCE.friends : AUDIENCE.everyone;
}

/** SQL for "these two are friends". Each is a column or a placeholder. */
const areFriendsSql = (one, other) => `EXISTS (
  SELECT 1 FROM friendships WHERE friendships.state = 'accepted' AND (
    (friendships.requesterId = ${one} AND friendships.addresseeId = ${other}) OR
    (friendships.requesterId = ${other} AND friendships.addresseeId = ${one})))`;

/** SQL for "the user `:viewerId` may see this row of `drawings`". */
const VISIBLE_SQL = `(drawings.audience = ${AUDIENCE.everyone} OR drawings.ownerId = :viewerId OR
  (drawings.audience = ${AUDIENCE.friends} AND ${areFriendsSql(':viewerId', 'drawings.ownerId')}))`;

/** SQL for "a moderator may look at this row of `drawings`, to judge a report". */
const UNDER_REVIEW_SQL = `(drawings.audience <> ${AUDIENCE.owner} AND EXISTS (
  SELECT 1 FROM reports WHERE reports.drawingId = drawings.id AND reports.state = 'open'))`;

/** The same as VISIBLE_SQL for a drawing that is asked for by id or key, not listed. */
const reachableSql = (user) =>
  user.isModerator ? `(${VISIBLE_SQL} OR ${UNDER_REVIEW_SQL})` : VISIBLE_SQL;

const visibleDrawings = (db, user) => db('drawings').whereRaw(VISIBLE_SQL, { viewerId: user.id });

/** SQL for "this row of `challenges` is open at `:now`". */
const OPEN_SQL = '(challenges.endsAt > :now AND challenges.baseWithdrawn = 0)';

module.exports = {
  AUDIENCE,
  OPEN_SQL,
  VISIBLE_SQL,
  areFriendsSql,
  audienceOf,
  reachableSql,
  visibleDrawings,
};
