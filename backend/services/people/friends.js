// Friend requests and friendships. Two people have at most one row, whoever asked.
const { randomUUID } = require('node:crypto');
const { FRIEND_RESEND_WAIT_MS } = require('../../../rules/sharing');
const { transact } = require('../../database');
const { listOf, onePage } = require('../../database/paging');
const { conflict, forbidden, notFound } = require('../../errors');
const { endSharingBetween } = require('../drafts/sharing');
const { ARTIST_COLUMNS, artistOf, isoTime, lockUsers } = require('../records');
const { readProfile } = require('./profiles');

/** Makes a service that changes the row between the user and person `id`, and gives their profile. */
const betweenTwo =
  (change) =>
  async (context, user, { id }) => {
    if (id === user.id) throw forbidden('You cannot be your own friend');
    await transact(context, async (step) => {
      await lockUsers(step, user.id, id);
      const friendship = await step
        .db('friendships')
        .where({ requesterId: user.id, addresseeId: id })
        .orWhere({ requesterId: id, addresseeId: user.id })
        .first();
      const isMine = friendship?.requesterId === user.id;
      await change(step, { friendship, isMine, userId: user.id, otherId: id });
    });
    return readProfile(context, user, { id });
  };

const answer = ({ db, now }, { id }, state) =>
  db('friendships').where({ id }).update({ state, answeredAt: now() });

const forget = ({ db }, { id }) => db('friendships').where({ id }).delete();

const askToBeFriends = betweenTwo(async (context, { friendship, isMine, userId, otherId }) => {
  const state = friendship?.state;
  if (state === 'accepted') throw conflict('already_friends', 'You are already friends');
  if (state === 'pending') {
    if (isMine) throw conflict('request_pending', 'Your friend request is still waiting');
    await answer(context, friendship, 'accepted');
    return;
  }
  if (state === 'declined') {
    const retryAtMs = friendship.answeredAt + FRIEND_RESEND_WAIT_MS;
    if (isMine && context.now() < retryAtMs) {
      const message = 'A declined request can be sent again after 7 days';
      throw conflict('request_declined', message, { retryAt: isoTime(retryAtMs) });
    }
    await forget(context, friendship);
  }
  await context.db('friendships').insert({
    id: randomUUID(),
    requesterId: userId,
    addresseeId: otherId,
    state: 'pending',
    createdAt: context.now(),
  });
});

const answerWith = (state) =>
  betweenTwo(async (context, { friendship, isMine }) => {
    const isForMe = friendship && !isMine;
    if (isForMe && friendship.state === 'pending') await answer(context, friendship, state);
    else if (!isForMe || friendship.state !== state) throw notFound('friend request');
  });

// A declined request stays, or withdrawing it would get round the wait.
const unfriend = betweenTwo(async (context, { friendship, isMine, userId, otherId }) => {
  if (friendship?.state === 'accepted' || (friendship?.state === 'pending' && isMine)) {
    await forget(context, friendship);
    await endSharingBetween(context, userId, otherId);
  }
});

async function listFriends({ db }, user, paging) {
  const otherSql = 'CASE WHEN requesterId = ? THEN addresseeId ELSE requesterId END';
  const friends = db('friendships')
    .join('users', 'users.id', db.raw(otherSql, [user.id]))
    .where({ state: 'accepted' })
    .where((either) => either.where({ requesterId: user.id }).orWhere({ addresseeId: user.id }))
    .select(ARTIST_COLUMNS);
  return listOf(await onePage(friends, 'friendships.seq', 'desc', paging), artistOf);
}

async function listRequests({ db }, user, paging) {
  const waiting = db('friendships')
    .join('users', 'users.id', 'requesterId')
    .where({ addresseeId: user.id, state: 'pending' })
    .select('friendships.*', ...ARTIST_COLUMNS);
  return listOf(await onePage(waiting, 'friendships.seq', 'desc', paging), (row) => ({
    id: row.id,
    requesterId: row.requesterId,
    addresseeId: row.addresseeId,
    state: row.state,
    createdAt: isoTime(row.createdAt),
    requester: artistOf(row),
  }));
}

module.exports = {
  acceptRequest: answerWith('accepted'),
  askToBeFriends,
  declineRequest: answerWith('declined'),
  listFriends,
  listRequests,
  unfriend,
};
