// The stored drafts of one scope (a guest or an account): list, open, copy, move and delete.
import { newId } from '../../utils/newId';
import { imageUri, listFiles, readFile } from '../files';
import {
  draftFolder,
  isInUse,
  partPath,
  readFolder,
  removeManifests,
  scopeFolder,
  survey,
} from './folder';
import { isId, PROBLEM_MESSAGES } from './format';
import { openDraft } from './session';
import { tidyFolder } from './sweep';

export { openDraft };

const unreadable = (id, problem) => ({ id, damaged: true, problem: PROBLEM_MESSAGES[problem] });

function summaryOf(id, found) {
  if (!found) return unreadable(id, 'damaged');
  const { versions, manifests, isNewer } = found;
  if (!versions.length) return null;
  if (isNewer || !manifests.length) return unreadable(id, isNewer ? 'newer' : 'damaged');
  const { version, updatedAt, title, challenge, width, height, thumbnailId } = manifests[0];
  return { id, damaged: false, version, updatedAt, title, challenge, width, height, thumbnailId };
}

const tryReadFolder = (folder) => readFolder(folder).catch(() => null);

// Null when the draft is not stored. Otherwise `{ id, damaged: false, version, updatedAt, title,
// challenge, width, height, thumbnailId }`, or `{ id, damaged: true, problem }` with a message.
export const readSummary = async (scope, id) =>
  summaryOf(id, await tryReadFolder(draftFolder(scope, id)));

const timeOf = ({ updatedAt }) => Date.parse(updatedAt) || 0;

export const newestFirst = (summaries) => summaries.sort((a, b) => timeOf(b) - timeOf(a));

// Reads only manifests. On the way it clears up what killed runs left: undo spill, half-made copies
// and half-deleted drafts.
export async function listDrafts(scope) {
  const ids = (await listFiles(scopeFolder(scope))).filter(isId);
  const summaries = await Promise.all(
    ids.map(async (id) => {
      const folder = draftFolder(scope, id);
      const found = await tryReadFolder(folder);
      const isLittered = found && (found.deadLeases.length > 0 || !isInUse(found));
      if (isLittered) await tidyFolder(folder).catch(() => {});
      return summaryOf(id, found);
    }),
  );
  return newestFirst(summaries.filter(Boolean));
}

const fromThumbnail =
  (read) =>
  async (scope, { id, thumbnailId }) =>
    thumbnailId ? read(partPath(draftFolder(scope, id), 'thumbnail', thumbnailId)) : null;

// Each takes a summary. They resolve to an address for <Image> and to PNG bytes, or to null.
export const thumbnailUri = fromThumbnail(imageUri);
export const readThumbnail = fromThumbnail(readFile);

// Whether any session, in any tab, has the draft open.
export const isDraftOpen = async (scope, id) =>
  (await survey(draftFolder(scope, id))).liveLeases.length > 0;

// The draft is gone with its manifests. Its parts go when nobody has it open.
export async function deleteDraft(scope, id) {
  const folder = draftFolder(scope, id);
  await removeManifests(folder, (await survey(folder)).versions);
  await tidyFolder(folder);
}

// Resolves to the id of the copy, which is a new one if `toId` is taken.
export async function copyDraft(scope, id, { toScope = scope, toId = newId() } = {}) {
  const source = await openDraft(scope, id);
  try {
    if (!source.record) throw new Error('This draft no longer exists.');
    const isTaken = (await readSummary(toScope, toId)) || (await isDraftOpen(toScope, toId));
    const copyId = isTaken ? newId() : toId;
    await source.copyAs(toScope, copyId);
    return copyId;
  } finally {
    await source.close();
  }
}

// Resolves to the draft's id in its new scope. A kill leaves the draft in one scope or in both.
export async function moveDraft(scope, id, toScope) {
  const before = await readSummary(scope, id);
  const isSameSave = (other) =>
    other?.version === before?.version && other?.updatedAt === before?.updatedAt;
  const wasCopied = before && !before.damaged && isSameSave(await readSummary(toScope, id));
  const movedId = wasCopied ? id : await copyDraft(scope, id, { toScope, toId: id });
  // A save that another tab made during the copy stays where it is.
  if (isSameSave(await readSummary(scope, id))) await deleteDraft(scope, id);
  return movedId;
}
