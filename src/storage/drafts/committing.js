// Makes a save real by adding its manifest: to the draft's own folder, or to a copy of it.
import { removeFolder, writeNewFile } from '../files';
import { manifestPath, readFolder, removeManifests, survey } from './folder';
import { MISSING_TILE_MESSAGE } from './format';
import { takeLease } from './opening';

// Resolves to the new version, or to null when the folder has changed since `stamp`.
export async function commitInPlace(folder, { stamp, lease }, manifestText) {
  const before = await readFolder(folder);
  const isStillLeased = before.liveLeases.some((held) => held.sessionId === lease.sessionId);
  if (before.stamp !== stamp || !isStillLeased) return null;
  const version = (before.versions[0] ?? 0) + 1;
  if (!(await writeNewFile(manifestPath(folder, version), manifestText))) return null;
  const [newest] = (await survey(folder)).versions;
  // The number is also free when another tab has since used it and moved on.
  if (newest > version) await removeManifests(folder, [version]);
  return newest === version ? version : null;
}

// Copies all that a session may load, its undo tiles included. Resolves to the copy's parts, leased.
export async function commitToCopy(target, { parts, lease }, { manifestText, version, tileIds }) {
  try {
    await takeLease(target, lease);
    const copies = await parts.copyTo(target);
    if (!tileIds.every(copies.has)) throw new Error(MISSING_TILE_MESSAGE);
    await writeNewFile(manifestPath(target, version), manifestText);
    return copies;
  } catch (error) {
    await removeFolder(target);
    throw error;
  }
}
