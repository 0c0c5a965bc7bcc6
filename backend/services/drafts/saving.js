// Saves and deletes drafts. Only this file raises a revision.
const { randomUUID } = require('node:crypto');
const { transact } = require('../../database');
const { conflict, notFound } = require('../../errors');
const { requireReadable } = require('../media/access');
const { requirePicture } = require('../media/pictures');
const { setUses } = require('../media/uses');
const { isoTime } = require('../records');
const { findDraft, requireLive, requireOwner, requireUnlocked } = require('./reading');

const keysOf = ({ layers, thumbKey }) => [...layers.map(({ bitmapKey }) => bitmapKey), thumbKey];
const usesOf = (id) => ({ kind: 'draft', recordId: id });

const revisionConflict = ({ revision, content, updatedAt }) =>
  conflict('revision_conflict', 'This draft was changed on another device', {
    revision,
    thumbKey: JSON.parse(content).thumbKey,
    updatedAt: isoTime(updatedAt),
  });

/** Refuses a save that cannot go ahead. Gives the first answer if this save was made before. */
async function judgeSave(context, user, { id, baseRevision, saveId }) {
  const draft = await findDraft(context, user, id);
  if (!draft && baseRevision === 0) return { draft };
  requireLive(draft);
  const saves = context.db('draft_saves');
  const firstAnswer = await saves.where({ draftId: id, saveId }).first('revision');
  if (firstAnswer) return { firstAnswer };
  await requireUnlocked(context, user, draft);
  if (draft.revision !== baseRevision) throw revisionConflict(draft);
  return { draft };
}

async function insertDraft({ db }, id, ownerId, fields) {
  await db('drafts').insert({ id, ownerId, ...fields });
  await db('draft_members').insert({ draftId: id, userId: ownerId });
}

async function commitSave(context, user, save) {
  const { db, now } = context;
  const { draft, firstAnswer } = await judgeSave(context, user, save);
  if (firstAnswer) return firstAnswer;

  const { id, baseRevision, saveId, challengeId, ...content } = save;
  const revision = baseRevision + 1;
  const fields = {
    revision,
    saveId,
    challengeId,
    content: JSON.stringify(content),
    updatedAt: now(),
  };
  if (!draft) await insertDraft(context, id, user.id, fields);
  else if (!(await db('drafts').where({ id, revision: baseRevision }).update(fields))) {
    throw revisionConflict(await findDraft(context, user, id));
  }
  await db('draft_saves').insert({ draftId: id, saveId, revision });
  await setUses(context, user, usesOf(id), keysOf(content));
  return { revision };
}

async function saveDraft(context, user, save) {
  // Decoding stays outside the transaction, and is skipped for a save that will not be stored.
  if (save.thumbKey && !(await judgeSave(context, user, save)).firstAnswer) {
    await requireReadable(context, user, keysOf(save));
    await requirePicture(context, user, save.thumbKey);
  }
  return transact(context, (step) => commitSave(step, user, save));
}

// The row and its members stay, so that their other devices learn of the deletion.
const deleteDraft = (context, user, { id, baseRevision }) =>
  transact(context, async (step) => {
    const draft = await findDraft(step, user, id);
    if (!draft) throw notFound('draft');
    requireOwner(draft, user, 'delete it');
    if (draft.content === null) return;
    if (baseRevision < draft.revision) throw revisionConflict(draft);
    await setUses(step, user, usesOf(id), []);
    await step.db('draft_saves').where({ draftId: id }).delete();
    await step
      .db('drafts')
      .where({ id })
      .update({ content: null, challengeId: null, lockUserId: null });
  });

/** Gives each collaborator the draft as their own, before its owner's account goes. */
async function copyForCollaborators(context, { id, ownerId, content, challengeId, updatedAt }) {
  if (content === null) return;
  const members = context.db('draft_members').where({ draftId: id });
  for (const userId of await members.whereNot({ userId: ownerId }).pluck('userId')) {
    const copyId = randomUUID();
    const fields = { revision: 1, saveId: randomUUID(), content, challengeId, updatedAt };
    await insertDraft(context, copyId, userId, fields);
    await setUses(context, { id: userId }, usesOf(copyId), keysOf(JSON.parse(content)));
  }
}

module.exports = { copyForCollaborators, deleteDraft, saveDraft };
