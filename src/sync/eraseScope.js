// Removes from this device what a deleted account had stored.
import { deleteDraft, listDrafts } from '../storage/drafts';
import { removeMediaFiles } from '../storage/mediaFiles';
import { removeSyncNotes } from '../storage/syncNotes';
import { removeLibrary } from './library';

export async function eraseScope(scope) {
  for (const { id } of await listDrafts(scope)) await deleteDraft(scope, id);
  await removeSyncNotes(scope);
  await removeLibrary(scope);
  await removeMediaFiles(scope);
}
