// An open draft: reads and writes its tiles, commits saves, and forks when someone else was first.
import { newId } from '../../utils/newId';
import { removeFiles } from '../files';
import { createTurns } from '../inTurn';
import { commitInPlace, commitToCopy } from './committing';
import { draftFolder, leasePath, removeManifestsBelow, stampOf, survey } from './folder';
import { FORMAT, isContents, isManifest, MISSING_TILE_MESSAGE, tileIdsOf } from './format';
import { openNewest, takeLease } from './opening';
import { findNeeded, tidyFolder } from './sweep';

// The first eight and last four digits of a UUID are all random.
const newSessionId = () => newId().replace(/-.*(.{4})$/, '$1');

// Clearing up is tried again later, so its failure must not look like a failed save.
const ignore = () => {};

function recordOf({ manifest: { title, challenge, version, updatedAt }, contents }) {
  return { ...contents, title, challenge, version, updatedAt };
}

// Rejects with `error.problem` set to 'damaged' or 'newer' for a draft that cannot be opened.
export async function openDraft(scope, draftId) {
  const sessionId = newSessionId();
  const { lease, ...opened } = await openNewest(draftFolder(scope, draftId), sessionId);
  let { parts, save, stamp, isLeased } = opened;
  // It stays stored while the draft is open, in case power fails before the newest is written out.
  let previousSave = null;
  let partCount = 0;
  let isClosed = false;

  const inTurn = createTurns();
  const newPartId = () => `${sessionId}-${(partCount++).toString(36)}`;

  async function writePart(id, kind, content) {
    if (isClosed) throw new Error('This draft is closed.');
    if (!isLeased) await takeLease(parts.folder, lease);
    isLeased = true;
    await parts.write(id, kind, content);
  }

  async function removeUnneeded(held, liveIds = new Set()) {
    const knownSaves = [save, previousSave];
    const isNeeded = await findNeeded(held.folder, { sessionId, knownSaves });
    await held.remove(held.ids().filter((id) => !liveIds.has(id) && !isNeeded(id)));
  }

  async function leave(held) {
    const hadCompany = (await survey(held.folder)).liveLeases.length > 1;
    await removeUnneeded(held);
    await removeFiles([leasePath(held.folder, lease)]);
    // Two sessions that close together have each kept what the other held.
    if (hadCompany) await removeUnneeded(held);
    await tidyFolder(held.folder);
  }

  async function fork(pending) {
    const [left, id] = [parts, newId()];
    const version = (save?.manifest.version ?? 0) + 1;
    parts = await commitToCopy(draftFolder(scope, id), { parts, lease }, { ...pending, version });
    session.id = id;
    await removeManifestsBelow(left.folder, version - 1).catch(ignore);
    await leave(left).catch(ignore);
    return version;
  }

  async function commit({ title, challenge, thumbnail, updatedAt, ...contents }, mayFork) {
    const manifest = {
      format: FORMAT,
      contentsId: newPartId(),
      thumbnailId: thumbnail ? newPartId() : (save?.manifest.thumbnailId ?? null),
      title: title ?? null,
      challenge: challenge ?? null,
      width: contents.artwork?.width,
      height: contents.artwork?.height,
      updatedAt: updatedAt ?? new Date().toISOString(),
    };
    // Never replace a save that opens with one that would not.
    if (!isContents(contents) || !isManifest(manifest))
      throw new Error('This drawing is not valid.');
    const tileIds = tileIdsOf(contents);
    if (!tileIds.every(parts.has)) throw new Error(MISSING_TILE_MESSAGE);

    if (thumbnail) await writePart(manifest.thumbnailId, 'thumbnail', thumbnail);
    await writePart(manifest.contentsId, 'contents', JSON.stringify(contents));
    const manifestText = JSON.stringify(manifest);
    const inPlace = await commitInPlace(parts.folder, { stamp, lease }, manifestText);
    if (!inPlace && !mayFork) return { forked: false, overtaken: true };
    const version = inPlace ?? (await fork({ manifestText, tileIds }));

    previousSave = save;
    save = { manifest: { ...manifest, version }, contents, tileIds };
    stamp = stampOf(version, manifestText);
    session.record = recordOf(save);
    await removeManifestsBelow(parts.folder, previousSave?.manifest.version).catch(ignore);
    return { forked: !inPlace };
  }

  async function close() {
    const hasFiles = isLeased && !isClosed;
    isClosed = true;
    if (!hasFiles) return;
    if (previousSave) await removeManifestsBelow(parts.folder, save.manifest.version);
    await leave(parts);
  }

  async function readTile(id) {
    const asked = parts;
    const tile = await asked.read(id);
    if (tile) return tile;
    const hasForkedMeanwhile = asked !== parts;
    if (hasForkedMeanwhile) return readTile(id);
    throw new Error(MISSING_TILE_MESSAGE);
  }

  const session = {
    id: draftId,
    record: save && recordOf(save),
    newTileId: newPartId,
    rawTileIds: () => parts.idsOfKind('raw'),
    readTile,
    writeTile: (id, encoding, bytes) => inTurn(() => writePart(id, encoding, bytes)),

    // With `fork: false`, a draft changed by someone else is left alone and `overtaken` is true.
    commit: (fields, options) => inTurn(() => commit(fields, options?.fork ?? true)),

    sweep(liveTileIds) {
      const liveIds = new Set(liveTileIds);
      return inTurn(async () => {
        // Others read the opened contents to learn what our lease holds.
        liveIds.add(lease.contentsId).add(save?.manifest.thumbnailId);
        if (isLeased) await removeUnneeded(parts, liveIds);
      });
    },

    // Stores the opened save as another draft.
    copyAs: (toScope, toId) =>
      inTurn(async () => {
        const { version, ...manifest } = save.manifest;
        const target = draftFolder(toScope, toId);
        const pending = { manifestText: JSON.stringify(manifest), version, tileIds: save.tileIds };
        await commitToCopy(target, { parts, lease }, pending);
        await removeFiles([leasePath(target, lease)]);
      }),

    close: () => inTurn(close),
  };

  // What a killed run left may be what fills the disk, so it goes before this session's writes.
  if (save) inTurn(() => tidyFolder(parts.folder)).catch(ignore);
  return session;
}
