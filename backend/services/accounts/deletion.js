// Deletes an account. Foreign keys remove the plain records; this handles counts, copies and files.
const { transact } = require('../../database');
const { copyForCollaborators } = require('../drafts/saving');
const { withdrawLikes } = require('../drawings/likes');
const { removeDrawing } = require('../drawings/publishing');
const { leaveForum } = require('../forum');
const { discardMedia, discardUses } = require('../media/uses');
const { lockUsers } = require('../records');
const { confirmPassword } = require('./signIn');

async function removeAccount(context, userId) {
  const { db } = context;
  await lockUsers(context, userId);
  await withdrawLikes(context, userId);
  await leaveForum(context, userId);
  for (const draft of await db('drafts').where({ ownerId: userId }).forUpdate()) {
    await copyForCollaborators(context, draft);
    await discardUses(context, { kind: 'draft', recordId: draft.id });
  }
  for (const id of await db('drawings').where({ ownerId: userId }).pluck('id')) {
    await removeDrawing(context, id);
  }
  for (const recordId of await db('challenges').where({ creatorId: userId }).pluck('id')) {
    await discardUses(context, { kind: 'challenge', recordId });
  }
  await discardUses(context, { kind: 'avatar', recordId: userId });
  const unused = db('media').where({ ownerId: userId }).whereNotNull('sweepAt');
  await discardMedia(context, await unused.forUpdate());
  await db('users').where({ id: userId }).delete();
}

async function deleteAccount(context, user, { password }) {
  await confirmPassword(context, user, password);
  await transact(context, (step) => removeAccount(step, user.id));
}

module.exports = { deleteAccount };
