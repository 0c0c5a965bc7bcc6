// Deleting a synced draft: at once on this device, and on the server when it can be reached.
import { deleteCollaborator, deleteRemoteDraft, goneCause } from '../services/drafts';
import { deleteDraft, readSummary } from '../storage/drafts';
import { markDeleted, removeNote, unmarkDeleted } from '../storage/syncNotes';
import { sendSave } from './push';

export const isOwnDraft = (scope, { owner }) => (owner?.id ?? scope) === scope;

export async function deleteHere(scope, id) {
  // Deleting what this device cannot read must not take the server's sound copy with it.
  if ((await readSummary(scope, id))?.damaged) await removeNote(scope, id);
  else await markDeleted(scope, id);
  await deleteDraft(scope, id);
}

async function tellServer(draft) {
  const { scope, id } = draft;
  if (!isOwnDraft(scope, draft.note)) return deleteCollaborator(scope, id, scope);
  // An unanswered save may have raised the revision. If it is refused, it did not.
  if (draft.note.sent) {
    await sendSave(draft).catch((error) => {
      if (draft.note.sent) throw error;
    });
  }
  return draft.note.revision > 0 ? deleteRemoteDraft(scope, id, draft.note.revision) : undefined;
}

/** Resolves to false if the server kept the draft, because it holds work that was not seen here. */
export async function deleteThere(draft) {
  let isDeleted = true;
  try {
    await tellServer(draft);
  } catch (error) {
    if (error.code === 'revision_conflict') isDeleted = false;
    else if (!goneCause(error)) throw error;
  }
  await draft.forget();
  await unmarkDeleted(draft.scope, draft.id);
  return isDeleted;
}
