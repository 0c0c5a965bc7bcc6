// Following and unfollowing.
const { countRows, transact } = require('../../database');
const { conflict, forbidden } = require('../../errors');
const { lockUsers } = require('../records');
const { readProfile } = require('./profiles');

// The feed names every followed artist in one query.
const MAX_FOLLOWS = 5000;

async function follow(context, user, { id }) {
  if (id === user.id) throw forbidden('You cannot follow yourself');
  await transact(context, async (step) => {
    const { db, now } = step;
    const pair = { followerId: user.id, followeeId: id };
    await lockUsers(step, user.id, id);
    if (await db('follows').where(pair).first()) return;
    if ((await countRows(db('follows').where({ followerId: user.id }))) >= MAX_FOLLOWS) {
      throw conflict('limit_reached', `You can follow at most ${MAX_FOLLOWS} artists`);
    }
    await db('follows').insert({ ...pair, createdAt: now() });
  });
  return readProfile(context, user, { id });
}

async function unfollow(context, user, { id }) {
  await context.db('follows').where({ followerId: user.id, followeeId: id }).delete();
  return readProfile(context, user, { id });
}

module.exports = { follow, unfollow };
