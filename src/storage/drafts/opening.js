// Opens the newest whole save of a draft under a lease, so that nobody removes its parts.
import { removeFiles, writeNewFile } from '../files';
import { leasePath, listParts, readFolder, readWholeSave } from './folder';
import { PROBLEM_MESSAGES } from './format';
import { createParts } from './parts';
import { currentRun } from './runs';
import { tidyFolder } from './sweep';

const problemError = (problem) => Object.assign(new Error(PROBLEM_MESSAGES[problem]), { problem });

export const takeLease = (folder, lease) => writeNewFile(leasePath(folder, lease), '');

// Someone may have kept parts for this lease alone. A dead lease in its place has them swept.
async function withdraw(folder, lease) {
  await removeFiles([leasePath(folder, lease)]);
  await takeLease(folder, { ...lease, run: 'withdrawn' }).catch(() => {});
  await tidyFolder(folder);
}

async function partsOfSave(folder, { manifest, tileIds }) {
  const rawIds = new Set(await listParts(folder, 'raw'));
  const kindsById = new Map(tileIds.map((id) => [id, rawIds.has(id) ? 'raw' : 'png']));
  kindsById.set(manifest.contentsId, 'contents');
  if (manifest.thumbnailId) kindsById.set(manifest.thumbnailId, 'thumbnail');
  return createParts(folder, kindsById);
}

// `save` is null for a draft that is not stored, which then gets no file before its first write.
export async function openNewest(folder, sessionId) {
  const lease = { run: currentRun(), sessionId, contentsId: null };
  const { manifests, isNewer, stamp } = await readFolder(folder);
  if (isNewer) throw problemError('newer');
  if (!stamp) return { save: null, stamp, lease, isLeased: false, parts: createParts(folder) };

  const save = await readWholeSave(folder, manifests);
  lease.contentsId = save?.manifest.contentsId;
  // A draft must open on a full disk too; the lease is asked for again before any write.
  const isLeased = Boolean(save) && (await takeLease(folder, lease).catch(() => false));

  // Whoever commits or deletes after this second look sees the lease.
  if ((await readFolder(folder)).stamp !== stamp) {
    if (isLeased) await withdraw(folder, lease);
    return openNewest(folder, sessionId);
  }
  if (!save) throw problemError('damaged');
  return { save, stamp, lease, isLeased, parts: await partsOfSave(folder, save) };
}
