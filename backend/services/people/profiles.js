// Profiles as one user sees them, and editing one's own.
const { PAGE_SIZE } = require('../../../rules/sharing');
const { foldText } = require('../../../rules/text');
const { countRows, transact } = require('../../database');
const { conflict } = require('../../errors');
const { makeAvatar } = require('../media/pictures');
const { storageOf } = require('../media/quota');
const { setUses } = require('../media/uses');
const { artistOf, found, isoTime, lockUsers } = require('../records');
const { VISIBLE_SQL, areFriendsSql } = require('../visibility');

const LAST_CHARACTER = '\u{10ffff}';

const pendingSql = (from, to) => `EXISTS (SELECT 1 FROM friendships
  WHERE state = 'pending' AND requesterId = ${from} AND addresseeId = ${to})`;

const PROFILE_COLUMNS = `users.*,
  (SELECT COUNT(*) FROM follows WHERE followeeId = users.id) AS followerCount,
  (SELECT COUNT(*) FROM follows WHERE followerId = users.id) AS followingCount,
  (SELECT COUNT(*) FROM drawings WHERE ownerId = users.id AND ${VISIBLE_SQL}) AS drawingCount,
  EXISTS (SELECT 1 FROM follows WHERE followerId = :viewerId AND followeeId = users.id) AS isFollowed,
  CASE WHEN users.id = :viewerId THEN 'self'
    WHEN ${areFriendsSql(':viewerId', 'users.id')} THEN 'friends'
    WHEN ${pendingSql(':viewerId', 'users.id')} THEN 'sent'
    WHEN ${pendingSql('users.id', ':viewerId')} THEN 'received'
    ELSE 'none' END AS friendState`;

const profiles = (db, user) => db('users').select(db.raw(PROFILE_COLUMNS, { viewerId: user.id }));

const userOf = (row) => ({
  ...artistOf({ ...row, artistId: row.id }),
  bio: row.bio,
  isModerator: Boolean(row.isModerator),
  createdAt: isoTime(row.createdAt),
});

const profileOf = (row) => ({
  ...userOf(row),
  followerCount: row.followerCount,
  followingCount: row.followingCount,
  drawingCount: row.drawingCount,
  following: Boolean(row.isFollowed),
  friendState: row.friendState,
});

const readProfile = async ({ db }, user, { id }) =>
  profileOf(await found('person', profiles(db, user).where({ id })));

async function findPeople({ db }, user, { name }) {
  const start = foldText(name);
  const matching = profiles(db, user).whereBetween('foldedName', [start, start + LAST_CHARACTER]);
  const rows = start ? await matching.orderBy('foldedName').limit(PAGE_SIZE) : [];
  return { items: rows.map(profileOf), nextCursor: null };
}

async function ownProfile(context, user) {
  const { db } = context;
  const row = await found('person', profiles(db, user).where({ id: user.id }));
  const waiting = db('friendships').where({ addresseeId: user.id, state: 'pending' });
  return {
    ...profileOf(row),
    email: row.email,
    friendRequestCount: await countRows(waiting),
    storage: await storageOf(context, user.id),
  };
}

async function editProfile(context, user, edit) {
  const changes = { ...edit };
  if (edit.displayName) changes.foldedName = foldText(edit.displayName);
  if (edit.avatarKey) changes.avatarKey = await makeAvatar(context, user, edit.avatarKey);
  await transact(context, async (step) => {
    const { foldedName, avatarKey } = changes;
    await lockUsers(step, user.id);
    const others = step.db('users').whereNot({ id: user.id });
    if (foldedName && (await others.where({ foldedName }).first('id'))) {
      throw conflict('name_taken', 'Someone already has that display name', {
        field: 'displayName',
      });
    }
    if (avatarKey !== undefined) {
      await setUses(step, user, { kind: 'avatar', recordId: user.id }, [avatarKey]);
    }
    if (Object.keys(changes).length > 0)
      await step.db('users').where({ id: user.id }).update(changes);
  });
  return ownProfile(context, user);
}

module.exports = { editProfile, findPeople, ownProfile, readProfile, userOf };
