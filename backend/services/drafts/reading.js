// Drafts as their owner and collaborators see them.
const { listOf, onePage } = require('../../database/paging');
const { Refusal, forbidden, notFound } = require('../../errors');
const { ARTIST_COLUMNS, artistOf, isoTime } = require('../records');

const isLocked = (draft, nowMs) => draft.lockUserId !== null && draft.lockExpiresAt > nowMs;

/** The draft's row, even a deleted one, if it exists. It is 404 unless the user is a member. */
async function findDraft({ db }, user, id) {
  const query = db('drafts').where({ id });
  const draft = await (db.isTransaction ? query.forUpdate() : query).first();
  if (draft && !(await db('draft_members').where({ draftId: id, userId: user.id }).first())) {
    throw notFound('draft');
  }
  return draft;
}

function requireLive(draft) {
  if (!draft) throw notFound('draft');
  if (draft.content === null) throw new Refusal(410, 'deleted', 'That draft was deleted');
  return draft;
}

function requireOwner(draft, user, action) {
  if (draft.ownerId !== user.id) throw forbidden(`Only the draft's owner can ${action}`);
}

async function requireUnlocked({ db, now }, user, draft) {
  if (!isLocked(draft, now()) || draft.lockUserId === user.id) return;
  const holder = artistOf(await db('users').where({ id: draft.lockUserId }).first(ARTIST_COLUMNS));
  const details = { holder, lockExpiresAt: isoTime(draft.lockExpiresAt) };
  throw new Refusal(423, 'locked', `${holder.displayName} is editing`, details);
}

/** Fetches what these rows refer to, and gives the function that turns each into a Draft. */
async function presenter({ db, now }, drafts) {
  const column = (name) => drafts.map((draft) => draft[name]).filter(Boolean);
  const members = await db('draft_members')
    .join('users', 'users.id', 'userId')
    .whereIn('draftId', column('id'))
    .orderBy('draft_members.seq')
    .select('draftId', ...ARTIST_COLUMNS);
  const challenges = await db('challenges')
    .whereIn('id', column('challengeId'))
    .select('id', 'type', 'title', 'prompt', 'imageKey');

  return (draft) => {
    const artists = members.filter(({ draftId }) => draftId === draft.id).map(artistOf);
    const artistWith = (userId) => artists.find(({ id }) => id === userId) ?? null;
    const collaborators = artists.filter(({ id }) => id !== draft.ownerId);
    const lockHolder = isLocked(draft, now()) ? artistWith(draft.lockUserId) : null;
    return {
      id: draft.id,
      ownerId: draft.ownerId,
      owner: artistWith(draft.ownerId),
      collaboratorIds: collaborators.map(({ id }) => id),
      collaborators,
      ...JSON.parse(draft.content),
      challengeId: draft.challengeId,
      challenge: challenges.find(({ id }) => id === draft.challengeId) ?? null,
      revision: draft.revision,
      saveId: draft.saveId,
      updatedAt: isoTime(draft.updatedAt),
      lockUserId: lockHolder && lockHolder.id,
      lockHolder,
      lockExpiresAt: lockHolder && isoTime(draft.lockExpiresAt),
    };
  };
}

async function readDraft(context, user, { id }) {
  const draft = requireLive(await findDraft(context, user, id));
  return (await presenter(context, [draft]))(draft);
}

// Ordered by when the user got each draft, so that a save between two pages moves nothing.
async function listDrafts(context, user, paging) {
  const drafts = context
    .db('draft_members')
    .join('drafts', 'drafts.id', 'draftId')
    .where({ userId: user.id })
    .whereNotNull('content')
    .select('drafts.*');
  const rows = await onePage(drafts, 'draft_members.seq', 'desc', paging);
  return listOf(rows, await presenter(context, rows));
}

module.exports = { findDraft, listDrafts, readDraft, requireLive, requireOwner, requireUnlocked };
