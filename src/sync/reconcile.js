// Brings one draft and its copy on the server into agreement, or notes the conflict between them.
import { fetchDraft, goneCause } from '../services/drafts';
import { deleteDraft } from '../storage/drafts';
import { isMarkedDeleted } from '../storage/syncNotes';
import { deleteThere, isOwnDraft } from './deletion';
import { membersOf, pull, settleArrival } from './pull';
import { push, sendSave } from './push';
import { stampOf } from './trackedDraft';

export const revisionConflict = ({ revision, thumbKey, updatedAt }) => ({
  cause: 'revision',
  revision,
  thumbKey,
  updatedAt,
});

// A lock passes by itself. Every other conflict waits for the artist.
export const awaitsChoice = ({ conflict }) => Boolean(conflict) && conflict.cause !== 'locked';

async function handleGone(draft, cause) {
  const isStored = Boolean(await draft.summary());
  if (!isStored) return draft.forget();
  // Nobody can end an owner's access, so the server has lost the draft, as after a restore.
  if (cause === 'unshared' && isOwnDraft(draft.scope, draft.note) && draft.note.revision > 0) {
    await draft.forget();
    return push(draft);
  }
  if (await draft.isChanged()) return draft.update({ conflict: { cause } });
  if (await draft.isInEditor()) return undefined;
  await deleteDraft(draft.scope, draft.id);
  return draft.forget();
}

async function isStillLocked({ scope, id, note }) {
  if (note.conflict?.cause !== 'locked') return false;
  const { lockUserId } = await fetchDraft(scope, id);
  return lockUserId !== null && lockUserId !== scope;
}

async function upload(draft) {
  if (draft.note.sent) await sendSave(draft);
  if (await isStillLocked(draft)) return;
  if (!awaitsChoice(draft.note) && (await draft.isChanged())) await push(draft);
}

async function catchUp(draft) {
  const remote = await fetchDraft(draft.scope, draft.id);
  await draft.update(membersOf(remote));
  const { note } = draft;
  const summary = await draft.summary();
  if (summary && remote.revision === note.revision && remote.saveId === note.saveId) {
    // Sharing may have ended and begun again.
    if (awaitsChoice(note)) await draft.update({ conflict: null });
    return;
  }
  // A server restored from a backup is behind, and must not take this device back with it.
  const isNewer = remote.revision > note.revision;
  if (summary && (!isNewer || stampOf(summary) !== note.stamp)) {
    await draft.update({ conflict: revisionConflict(remote) });
  } else if (!(await draft.isInEditor())) {
    await pull(draft, remote, { stamp: stampOf(summary) });
  }
}

/** Turns the server's refusal into a conflict for the artist to settle. Other errors pass on. */
export function noteRefusal(draft, error) {
  const { code, details } = error;
  if (goneCause(error)) return handleGone(draft, goneCause(error));
  if (code === 'revision_conflict') return draft.update({ conflict: revisionConflict(details) });
  if (code !== 'locked') throw error;
  return draft.update({ conflict: { cause: 'locked', holderName: details.holder.displayName } });
}

/** Finishes what a kill left half done. It needs no server. Resolves to whether a deletion waits. */
export async function mend(draft) {
  const isDeleted = await isMarkedDeleted(draft.scope, draft.id);
  if (isDeleted) await deleteDraft(draft.scope, draft.id);
  else if (!(await draft.summary())?.damaged) await settleArrival(draft);
  return isDeleted;
}

/**
 * `looksAtServer` also fetches what others have saved. Resolves to `{ wasSpared: true }` when a
 * deletion was refused for the sake of newer work, which then comes down again.
 */
export async function reconcile(draft, { looksAtServer }) {
  const isDeleted = await mend(draft);
  if (isDeleted && (await deleteThere(draft))) return {};
  if ((await draft.summary())?.damaged) return {};
  try {
    await upload(draft);
    if (looksAtServer || isDeleted) await catchUp(draft);
  } catch (error) {
    await noteRefusal(draft, error);
  }
  return { wasSpared: isDeleted };
}
