// An open draft: reads and writes its tiles, commits saves, and forks when someone else was first.
import { newId } from '../../utils/newId';
import { removeFiles, removeFolder, writeNewFile } from '../files';
import { createTurns } from '../inTurn';
import { draftFolder, leasePath, manifestPath, readFolder, stampOf, survey } from './folder';
import { FORMAT, isContents, isManifest, tileIdsOf } from './format';
import { openNewest, takeLease } from './opening';
import { findNeeded, tidyFolder } from './sweep';

const MISSING_TILE = 'Part of this drawing is missing from storage.';

// The first eight and last four digits of a UUID are all random.
const newSessionId = () => newId().replace(/-.*(.{4})$/, '$1');

const recordOf = ({ title, challenge, version, updatedAt }, contents) => ({
  ...contents,
  title,
  challenge,
  version,
  updatedAt,
});

// Rejects with `error.problem` set to 'damaged' or 'newer' for a draft that cannot be opened.
export async function openDraft(scope, draftId) {
  const sessionId = newSessionId();
  let folder = draftFolder(scope, draftId);
  const opened = await openNewest(folder, sessionId);
  const { lease, parts } = opened;
  let { save, stamp, isLeased } = opened;
  let previousSave = null;
  let partCount = 0;
  let isClosed = false;

  const inTurn = createTurns();
  const newPartId = () => `${sessionId}-${(partCount++).toString(36)}`;

  async function writePart(id, kind, content) {
    if (isClosed) throw new Error('This draft is closed.');
    if (!isLeased) await takeLease(folder, lease);
    isLeased = true;
    await parts.write(id, kind, content);
    return id;
  }

  async function removeUnneeded(liveIds) {
    const known = [save, previousSave].filter(Boolean);
    const knownContents = new Map(known.map((one) => [one.manifest.contentsId, one.tileIds]));
    const isNeeded = await findNeeded(folder, { sessionId, knownContents });
    await parts.remove(parts.ids().filter((id) => !liveIds.has(id) && !isNeeded(id)));
  }

  // The save before the newest stays while the draft is open, in case power fails before the
  // system has written the newest out.
  const removeManifestsBelow = async (versions, kept) =>
    removeFiles(versions.filter((old) => old < kept).map((old) => manifestPath(folder, old)));

  // Resolves to the new version, or to null when this folder is no longer ours to save in.
  async function commitInPlace(manifestText) {
    const before = await readFolder(folder);
    const stillLeased = before.liveLeases.some((held) => held.sessionId === sessionId);
    if (before.stamp !== stamp || !stillLeased) return null;
    const version = (before.versions[0] ?? 0) + 1;
    if (!(await writeNewFile(manifestPath(folder, version), manifestText))) return null;
    // The number is also free when another tab has since used it and moved on.
    if ((await survey(folder)).versions[0] !== version) return null;
    await removeManifestsBelow(before.versions, save?.manifest.version);
    return version;
  }

  // Copies all that this session may load, its undo tiles included, into a draft of its own.
  async function copyInto(target, { manifestText, version, tileIds }) {
    try {
      await takeLease(target, lease);
      const copied = await parts.copyTo(target);
      if (!tileIds.every((id) => copied.has(id))) throw new Error(MISSING_TILE);
      await writeNewFile(manifestPath(target, version), manifestText);
      return copied;
    } catch (error) {
      await removeFolder(target);
      throw error;
    }
  }

  // Left behind, a dead lease asks for a full sweep.
  async function abandon(left) {
    await writeNewFile(leasePath(left, { ...lease, run: 'ended' }), '').catch(() => {});
    await removeFiles([leasePath(left, lease)]);
    await tidyFolder(left);
  }

  async function commitAsNewDraft(manifestText, tileIds) {
    const [left, id] = [folder, newId()];
    const version = (save?.manifest.version ?? 0) + 1;
    const copied = await copyInto(draftFolder(scope, id), { manifestText, version, tileIds });
    folder = draftFolder(scope, id);
    parts.switchTo(folder, copied);
    session.id = id;
    await abandon(left);
    return version;
  }

  async function commit({ title = null, challenge = null, thumbnail, ...contents }, mayFork) {
    const manifest = {
      format: FORMAT,
      contentsId: newPartId(),
      thumbnailId: thumbnail ? newPartId() : (save?.manifest.thumbnailId ?? null),
      title,
      challenge,
      width: contents.artwork?.width,
      height: contents.artwork?.height,
      updatedAt: new Date().toISOString(),
    };
    // Never replace a save that opens with one that would not.
    if (!isContents(contents) || !isManifest(manifest))
      throw new Error('This drawing is not valid.');
    const tileIds = tileIdsOf(contents);
    if (!tileIds.every(parts.has)) throw new Error(MISSING_TILE);

    if (thumbnail) await writePart(manifest.thumbnailId, 'thumbnail', thumbnail);
    await writePart(manifest.contentsId, 'contents', JSON.stringify(contents));
    const manifestText = JSON.stringify(manifest);
    const inPlace = await commitInPlace(manifestText);
    if (!inPlace && !mayFork) return { forked: false, overtaken: true };
    const version = inPlace ?? (await commitAsNewDraft(manifestText, tileIds));

    previousSave = save;
    save = { manifest: { ...manifest, version }, contents, tileIds };
    stamp = stampOf(version, manifestText);
    session.record = recordOf(save.manifest, contents);
    return { forked: !inPlace };
  }

  async function close() {
    const hasFiles = isLeased && !isClosed;
    isClosed = true;
    if (!hasFiles) return undefined;
    const now = await readFolder(folder);
    if (previousSave && now.stamp === stamp) {
      await removeManifestsBelow(now.versions, save.manifest.version);
    }
    // Parts kept for another session would have no owner if that one closed at the same moment.
    const hadCompany = now.liveLeases.length > 1 || now.stamp !== stamp;
    if (hadCompany && partCount) return abandon(folder);
    await removeUnneeded(new Set());
    await removeFiles([leasePath(folder, lease)]);
    return tidyFolder(folder);
  }

  const session = {
    id: draftId,
    record: save && recordOf(save.manifest, save.contents),
    newTileId: newPartId,
    rawTileIds: () => parts.idsOfKind('raw'),

    async readTile(id) {
      const tile = await parts.read(id);
      if (!tile) throw new Error(MISSING_TILE);
      return tile;
    },

    writeTile: (id, encoding, bytes) => inTurn(() => writePart(id, encoding, bytes)),

    // With `fork: false`, a draft changed by someone else is left alone and `overtaken` is true.
    commit: (fields, { fork = true } = {}) => inTurn(() => commit(fields, fork)),

    sweep(liveTileIds) {
      const liveIds = new Set(liveTileIds);
      return inTurn(() => {
        // Others read the opened contents to learn what our lease holds.
        liveIds.add(lease.contentsId).add(save?.manifest.thumbnailId);
        return isLeased ? removeUnneeded(liveIds) : undefined;
      });
    },

    // Stores the opened or last committed save as another draft.
    copyAs: (toScope, toId) =>
      inTurn(async () => {
        const { version, ...manifest } = save.manifest;
        const target = draftFolder(toScope, toId);
        const manifestText = JSON.stringify(manifest);
        await copyInto(target, { manifestText, version, tileIds: save.tileIds });
        await removeFiles([leasePath(target, lease)]);
      }),

    close: () => inTurn(close),
  };

  // What a killed run left may be what fills the disk, so it goes before this session's writes.
  if (save) inTurn(() => tidyFolder(folder)).catch(() => {});
  return session;
}
