// What the app shows of a draft's sync, worked out from its note and its newest local save.
import { listDrafts } from '../storage/drafts';
import { listDeletions, listNotes, readNote } from '../storage/syncNotes';
import { isOwnDraft } from './deletion';
import { stampOf } from './trackedDraft';

function syncStateOf(note, summary) {
  if (note.conflict) return 'conflict';
  const isUploaded = summary && !summary.damaged && !note.sent && stampOf(summary) === note.stamp;
  return isUploaded ? 'synced' : 'local';
}

export function statusOf(scope, note, summary) {
  const { owner, collaborators, conflict, revision, saveId } = note;
  return {
    syncState: syncStateOf(note, summary),
    isShared: collaborators.length > 0,
    isOwner: isOwnDraft(scope, note),
    isStored: Boolean(summary),
    isDamaged: Boolean(summary?.damaged),
    isArriving: false,
    owner,
    collaborators,
    conflict,
    revision,
    saveId,
    stamp: stampOf(summary),
    problem: null,
  };
}

/**
 * Reads the statuses that differ from `known`. `unfinished` lists the drafts with a deletion or a
 * download left half done.
 */
export async function surveyDrafts(scope, known) {
  const summaries = new Map((await listDrafts(scope)).map((summary) => [summary.id, summary]));
  const unfinished = new Set(await listDeletions(scope));
  const statuses = {};
  for (const id of new Set([...summaries.keys(), ...(await listNotes(scope))])) {
    const summary = summaries.get(id);
    if (known.get(id)?.stamp === stampOf(summary)) continue;
    const note = await readNote(scope, id);
    if (note.arriving) unfinished.add(id);
    statuses[id] = statusOf(scope, note, summary);
  }
  return { statuses, unfinished };
}

/** Whether the server's entry in a list holds anything that the status does not know of. */
export function isNewsTo(status, remote) {
  if (!status || !remote) return true;
  const revision = status.conflict?.revision ?? status.revision;
  const isSameSave =
    remote.revision === revision && (status.conflict || remote.saveId === status.saveId);
  const membersOf = ({ owner, collaborators }) => JSON.stringify([owner, collaborators]);
  return !status.isStored || !isSameSave || membersOf(remote) !== membersOf(status);
}
