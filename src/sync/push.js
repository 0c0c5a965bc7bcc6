// Uploads a draft's newest save: the bitmaps that changed, then the record.
import { isTransient } from '../services/apiError';
import { putDraft } from '../services/drafts';
import { uploadMedia } from '../services/media';
import { readThumbnail } from '../storage/drafts';
import { withWorkspace } from '../storage/workspace';
import { newId } from '../utils/newId';
import { whenPenIsUp } from '../utils/penActivity';
import { tilesSignature, uploadLayers } from './layerTransfer';
import { contentOf, isSameContent, stampOf } from './trackedDraft';

const entriesWhere = (object, test) => Object.fromEntries(Object.entries(object).filter(test));

/**
 * Sends the save that the note holds as `sent`. Until an answer is heard it stays there, and goes
 * out again under the same `saveId`, so that a lost reply is never taken for someone else's save.
 */
export async function sendSave(draft) {
  const { scope, id, note } = draft;
  const { saveId, stamp, content, thumbKey } = note.sent;
  const save = { ...content, thumbKey, saveId, baseRevision: note.revision };
  try {
    const { revision } = await putDraft(scope, id, save);
    await draft.update({ revision, saveId, stamp, content, sent: null, conflict: null });
  } catch (error) {
    if (isTransient(error.status) || error.status === 401) throw error;
    const swept = error.code === 'missing_media' ? error.details.keys : [];
    const bitmaps = entriesWhere(note.bitmaps, ([, key]) => !swept.includes(key));
    await draft.update({ sent: null, bitmaps });
    if (swept.length === 0) throw error;
  }
}

async function uploadParts(draft, { engine, record }) {
  const { scope, id } = draft;
  const { layers } = record.artwork;
  const thumbnail = await readThumbnail(scope, (await draft.summary()) ?? { id });
  const signatures = new Set(layers.map(tilesSignature));
  const stillUsed = entriesWhere(draft.note.bitmaps, ([signature]) => signatures.has(signature));
  const uploaded = new Map(Object.entries(stillUsed));
  // Noted layer by layer, so that a broken upload goes on where it stopped.
  const onProgress = () => draft.update({ bitmaps: Object.fromEntries(uploaded) });
  await uploadLayers(engine, layers, { scope, uploaded, onProgress });

  await whenPenIsUp();
  const thumbKey = thumbnail && (await uploadMedia(thumbnail, { scope }));
  const bitmaps = Object.fromEntries(uploaded);
  const content = contentOf(record, bitmaps);
  const sent = { saveId: newId(), stamp: stampOf(record), content, thumbKey };
  await draft.update({ bitmaps, sent });
}

async function pushOnce(draft) {
  await withWorkspace(draft.scope, draft.id, async (workspace) => {
    const { record } = workspace;
    if (!record) return;
    // Choosing another layer, or undoing back to the synced picture, is no news to the server.
    const isNews = !isSameContent(contentOf(record, draft.note.bitmaps), draft.note.content);
    if (isNews) await uploadParts(draft, workspace);
    else await draft.update({ stamp: stampOf(record), conflict: null });
  });
  if (!draft.note.sent) return true;
  const { saveId } = draft.note.sent;
  await sendSave(draft);
  return draft.note.saveId === saveId;
}

export async function push(draft) {
  // The second try uploads again whatever the server has swept away.
  if (!(await pushOnce(draft))) await pushOnce(draft);
}
