// Decides which of a draft's files nobody needs any more, and clears up after dead sessions.
import { removeFiles, removeFolder } from '../files';
import { listParts, PART_KINDS, partPath, readContents, readFolder, survey } from './folder';
import { tileIdsOf } from './format';

// Resolves to a test of whether a manifest or a live lease needs a part. Where that cannot be
// known, every part is needed. The asking session answers for its own tiles, and passes the tile
// ids of the contents that it knows, so that nothing large is read again.
export async function findNeeded(folder, { sessionId, knownContents = new Map() } = {}) {
  const { versions, manifests, liveLeases, isNewer } = await readFolder(folder);
  if (isNewer || (versions.length && !manifests.length)) return () => true;

  const others = liveLeases.filter((lease) => lease.sessionId !== sessionId);
  const needed = new Set(manifests.map(({ thumbnailId }) => thumbnailId));
  for (const contentsId of new Set([...manifests, ...others].map((user) => user.contentsId))) {
    if (!contentsId) continue;
    needed.add(contentsId);
    const contents = knownContents.has(contentsId) || (await readContents(folder, contentsId));
    if (!contents) return () => true;
    (knownContents.get(contentsId) ?? tileIdsOf(contents)).forEach((id) => needed.add(id));
  }
  return (id) => needed.has(id) || others.some((lease) => id.startsWith(`${lease.sessionId}-`));
}

// The full sweep, which lists every part. Only a dead lease or a deletion calls for it.
export async function tidyFolder(folder) {
  const { versions, liveLeases, deadLeases } = await survey(folder);
  if (!versions.length && !liveLeases.length) return removeFolder(folder);
  if (!deadLeases.length) return undefined;

  // Listed before asking who needs what, so that a part written meanwhile is never a candidate.
  const idsByKind = await Promise.all(PART_KINDS.map((kind) => listParts(folder, kind)));
  const isNeeded = await findNeeded(folder);
  const unneeded = PART_KINDS.flatMap((kind, index) =>
    idsByKind[index].filter((id) => !isNeeded(id)).map((id) => partPath(folder, kind, id)),
  );
  return removeFiles([...unneeded, ...deadLeases.map(({ path }) => path)]);
}
