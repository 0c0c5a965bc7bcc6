// Downloads a revision, and lets it replace the local draft only once all of it has arrived.
import { newLayer } from '../engine';
import { withWorkspace } from '../storage/workspace';
import { whenPenIsUp } from '../utils/penActivity';
import { downloadLayers, tilesSignature } from './layerTransfer';
import { contentOf, isSameContent, stampOf } from './trackedDraft';

export const membersOf = ({ owner, collaborators }) => ({ owner, collaborators });

const layersWithKeys = (record, bitmaps) =>
  record?.artwork.layers.map((layer) => ({ ...layer, bitmapKey: bitmaps[tilesSignature(layer)] }));

/** Resolves to the fields of a local save. */
export async function downloadSave({ scope, engine, remote, earlier }) {
  const { width, height, paper, title, challenge, updatedAt } = remote;
  const downloaded = await downloadLayers(engine, remote.layers, { scope, earlier });
  const layers = downloaded.length > 0 ? downloaded : [newLayer()];
  return { artwork: { width, height, paper, layers }, title, challenge, updatedAt };
}

const adoptArrival = (draft, record) =>
  draft.update({ ...draft.note.arriving, stamp: stampOf(record), arriving: null, conflict: null });

/** After a kill between a download's save and its note, finds out whether the save was made. */
export async function settleArrival(draft) {
  const { arriving } = draft.note;
  if (!arriving) return;
  await withWorkspace(draft.scope, draft.id, ({ record }) =>
    record && isSameContent(contentOf(record, arriving.bitmaps), arriving.content)
      ? adoptArrival(draft, record)
      : draft.update({ arriving: null }),
  );
}

/**
 * Replaces the local save that `stamp` names, or nothing if it is null. Resolves to false, with
 * the draft untouched, if that has changed or been opened meanwhile.
 */
export function pull(draft, remote, { stamp, beforeReplacing }) {
  const { scope, id } = draft;
  return withWorkspace(scope, id, async (workspace) => {
    const { engine, record } = workspace;
    if (stampOf(record) !== stamp) return false;
    const earlier = layersWithKeys(record, draft.note.bitmaps);
    const save = await downloadSave({ scope, engine, remote, earlier });
    await whenPenIsUp();
    if (await draft.isInEditor()) return false;
    await beforeReplacing?.();

    const { layers } = save.artwork;
    const bitmaps = Object.fromEntries(
      remote.layers.map(({ bitmapKey }, index) => [tilesSignature(layers[index]), bitmapKey]),
    );
    const { revision, saveId } = remote;
    const content = contentOf(save, bitmaps);
    await draft.update({ ...membersOf(remote), arriving: { revision, saveId, content, bitmaps } });

    const selected = layers.find((layer) => layer.id === record?.selectedLayerId) ?? layers.at(-1);
    const fields = { ...save, selectedLayerId: selected.id };
    const { overtaken } = await workspace.save(fields, { fork: false });
    await (overtaken ? draft.update({ arriving: null }) : adoptArrival(draft, workspace.record));
    draft.wasReplaced = !overtaken;
    return !overtaken;
  });
}
