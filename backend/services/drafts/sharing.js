// A draft's collaborators, and the lock that lets one of them edit at a time.
const { EDIT_LOCK_MS, MAX_COLLABORATORS } = require('../../../rules/sharing');
const { transact } = require('../../database');
const { conflict, forbidden } = require('../../errors');
const { isoTime, lockUsers } = require('../records');
const { areFriendsSql } = require('../visibility');
const { findDraft, readDraft, requireLive, requireOwner, requireUnlocked } = require('./reading');

const liveDraft = async (context, user, id) => requireLive(await findDraft(context, user, id));

const takeLock = (context, user, { id }) =>
  transact(context, async (step) => {
    const draft = await liveDraft(step, user, id);
    await requireUnlocked(step, user, draft);
    const lock = { lockUserId: user.id, lockExpiresAt: step.now() + EDIT_LOCK_MS };
    await step.db('drafts').where({ id }).update(lock);
    return { revision: draft.revision, ...lock, lockExpiresAt: isoTime(lock.lockExpiresAt) };
  });

const unlock = ({ db }, id, lockUserId) =>
  db('drafts').where({ id, lockUserId }).update({ lockUserId: null });

const releaseLock = (context, user, { id }) =>
  transact(context, async (step) => {
    await liveDraft(step, user, id);
    await unlock(step, id, user.id);
  });

const invite = (context, user, { id, userId }) =>
  transact(context, async (step) => {
    const { db } = step;
    // Holds off an unfriending until the invitation is there for it to end.
    await lockUsers(step, user.id);
    requireOwner(await liveDraft(step, user, id), user, 'invite people');
    const friend = db('users').where({ id: userId });
    if (!(await friend.whereRaw(areFriendsSql(':id', 'users.id'), { id: user.id }).first('id'))) {
      throw forbidden('You can only invite your friends');
    }
    const memberIds = await db('draft_members').where({ draftId: id }).pluck('userId');
    if (!memberIds.includes(userId)) {
      if (memberIds.length > MAX_COLLABORATORS) {
        throw conflict(
          'limit_reached',
          `A draft can be shared with ${MAX_COLLABORATORS} friends at most`,
        );
      }
      await db('draft_members').insert({ draftId: id, userId });
    }
    return readDraft(step, user, { id });
  });

async function dropMember(context, draftId, userId) {
  await context.db('drafts').where({ id: draftId }).forUpdate().first('id');
  await unlock(context, draftId, userId);
  await context.db('draft_members').where({ draftId, userId }).delete();
}

const removeMember = (context, user, { id, userId }) =>
  transact(context, async (step) => {
    const draft = await liveDraft(step, user, id);
    if (userId !== user.id) requireOwner(draft, user, 'remove people');
    if (userId === draft.ownerId) throw forbidden('The owner cannot leave a draft');
    await dropMember(step, id, userId);
  });

/** Takes each of two people out of the drafts that the other owns. */
async function endSharingBetween(context, oneId, otherId) {
  const shares = await context
    .db('draft_members')
    .join('drafts', 'drafts.id', 'draftId')
    .where({ ownerId: oneId, userId: otherId })
    .orWhere({ ownerId: otherId, userId: oneId })
    .select('draftId', 'userId');
  for (const { draftId, userId } of shares) await dropMember(context, draftId, userId);
}

module.exports = { endSharingBetween, invite, releaseLock, removeMember, takeLock };
