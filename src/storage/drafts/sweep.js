// Decides which of a draft's files nobody needs any more, and clears up after dead sessions.
import { removeFiles } from '../files';
import {
  isInUse,
  listParts,
  PART_KINDS,
  partPath,
  readContents,
  readFolder,
  readWholeSave,
  removeManifestsBelow,
  removeUnusedFolder,
  survey,
} from './folder';
import { tileIdsOf } from './format';

const keepEverything = () => true;

// Resolves to a test of whether a manifest or a live lease needs a part. The asking session answers
// for its own tiles, and passes the saves that it knows, so that nothing large is read again.
export async function findNeeded(folder, { sessionId, knownSaves = [] } = {}) {
  const { versions, manifests, liveLeases, isNewer } = await readFolder(folder);
  if (isNewer || (versions.length && !manifests.length)) return keepEverything;

  async function readTileIds(contentsId) {
    const known = knownSaves.find((save) => save?.manifest.contentsId === contentsId);
    const contents = known ? null : await readContents(folder, contentsId);
    return contents ? tileIdsOf(contents) : known?.tileIds;
  }

  const others = liveLeases.filter((lease) => lease.sessionId !== sessionId);
  const needed = new Set(manifests.map(({ thumbnailId }) => thumbnailId));
  for (const { contentsId, version } of [...manifests, ...others]) {
    if (!contentsId || needed.has(contentsId)) continue;
    const tileIds = await readTileIds(contentsId);
    if (!tileIds && String((await survey(folder)).versions) !== String(versions)) {
      return findNeeded(folder, { sessionId, knownSaves });
    }
    // A manifest without its contents is damaged. A lease without them is being given up.
    if (!tileIds && version) return keepEverything;
    needed.add(contentsId);
    tileIds?.forEach((id) => needed.add(id));
  }
  return (id) => needed.has(id) || others.some((lease) => id.startsWith(`${lease.sessionId}-`));
}

// Removes a deleted draft that nobody has open. After a dead session, and only then, it lists every
// part to find those that the session left.
export async function tidyFolder(folder) {
  const found = await survey(folder);
  if (!isInUse(found)) return removeUnusedFolder(folder);
  if (!found.deadLeases.length) return undefined;
  const { manifests, deadLeases, isNewer } = await readFolder(folder);
  if (isNewer) return undefined;

  const newest = await readWholeSave(folder, manifests);
  if (newest) await removeManifestsBelow(folder, newest.manifest.version);
  // Listed before asking who needs what, so that a part written meanwhile is never a candidate.
  const idsByKind = await Promise.all(PART_KINDS.map((kind) => listParts(folder, kind)));
  const isNeeded = await findNeeded(folder);
  const unneeded = PART_KINDS.flatMap((kind, index) =>
    idsByKind[index].filter((id) => !isNeeded(id)).map((id) => partPath(folder, kind, id)),
  );
  return removeFiles([...unneeded, ...deadLeases.map(({ path }) => path)]);
}
