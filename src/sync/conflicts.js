// The artist's ways out of a conflict. Unless told otherwise, each keeps both versions.
import { DRAFT_TITLE_LENGTH } from '../../rules/sharing';
import { Refusal } from '../engine';
import { fetchDraft } from '../services/drafts';
import { copyDraft, deleteDraft } from '../storage/drafts';
import { withWorkspace } from '../storage/workspace';
import { newId } from '../utils/newId';
import { downloadSave, pull } from './pull';
import { noteRefusal, revisionConflict } from './reconcile';
import { stampOf } from './trackedDraft';

const changedAgain = () => new Refusal('This draft has changed again. Take another look.');

function labelled({ title, challenge }, label) {
  const ending = ` (${label})`;
  const name = Array.from(title || challenge?.title || 'Untitled');
  return name.slice(0, DRAFT_TITLE_LENGTH.max - ending.length).join('') + ending;
}

async function keepLocalCopy({ scope, id }) {
  await withWorkspace(scope, await copyDraft(scope, id), ({ record, save }) => {
    const { artwork, challenge, selectedLayerId } = record;
    return save({ artwork, challenge, selectedLayerId, title: labelled(record, 'my copy') });
  });
}

function keepRemoteCopy({ scope }, remote) {
  return withWorkspace(scope, newId(), async ({ engine, save }) => {
    const fields = await downloadSave({ scope, engine, remote });
    await save({ ...fields, title: labelled(fields, 'other version') });
  });
}

// The artist chose between the two pictures shown, so a newer one needs a new choice.
async function fetchShown(draft, shown) {
  const remote = await fetchDraft(draft.scope, draft.id).catch(async (error) => {
    await noteRefusal(draft, error);
    throw changedAgain();
  });
  if (shown.cause === 'locked' || remote.revision === shown.revision) return remote;
  await draft.update({ conflict: revisionConflict(remote) });
  throw changedAgain();
}

/** Leaves the draft queued as an ordinary save on the revision shown. */
async function keepMine(draft, { shown, keepsBoth }) {
  const remote = await fetchShown(draft, shown);
  if (keepsBoth) await keepRemoteCopy(draft, remote);
  const { revision, saveId } = remote;
  await draft.update({ revision, saveId, stamp: null, content: null, conflict: null });
}

async function takeOther(draft, { shown, keepsBoth }) {
  const stamp = stampOf(await draft.summary());
  const remote = await fetchShown(draft, shown);
  const beforeReplacing = () => keepsBoth && keepLocalCopy(draft);
  if (!(await pull(draft, remote, { stamp, beforeReplacing }))) throw changedAgain();
}

/** For a draft that is gone from the server, or no longer shared. */
async function letGo(draft, { keepsBoth }) {
  if (keepsBoth) await copyDraft(draft.scope, draft.id);
  await deleteDraft(draft.scope, draft.id);
  await draft.forget();
}

const CHOICES = { mine: keepMine, other: takeOther, gone: letGo };

/** `shown` is the conflict as the artist saw it. */
export async function resolveConflict(draft, { choice, shown, keepsBoth }) {
  if (await draft.isInEditor()) throw new Refusal('Close this draft in your other tab first.');
  if (draft.note.conflict?.cause !== shown.cause || draft.note.sent) throw changedAgain();
  await CHOICES[choice](draft, { shown, keepsBoth });
}
