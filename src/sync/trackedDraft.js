// A stored draft together with its sync note, worked on by one job at a time across all tabs.
import { readSummary } from '../storage/drafts';
import { BLANK_NOTE, readNote, removeNote, writeNote } from '../storage/syncNotes';
import { countHolders, exclusively, hold } from '../storage/tabLocks';
import { layerRecords } from './layerTransfer';

/** Names one local save, given its record or its summary. */
export const stampOf = (save) => (save ? `${save.version} ${save.updatedAt}` : null);

/** A local save in the server's terms. `bitmaps` maps tile signatures to media keys. */
export function contentOf({ artwork, title, challenge }, bitmaps) {
  const { width, height, paper } = artwork;
  const layers = layerRecords(artwork.layers, new Map(Object.entries(bitmaps)));
  return { title, challengeId: challenge?.id ?? null, width, height, paper, layers };
}

export const isSameContent = (a, b) => JSON.stringify(a) === JSON.stringify(b);

const editorName = (scope, id) => `editor/${scope}/${id}`;

/** Keeps downloads away from a draft until the function that this returns is called. */
export const markInEditor = (scope, id) => hold(editorName(scope, id));

/** `idleEditors` counts those that have let go of the draft for this very job. */
export function withTrackedDraft({ scope, id, idleEditors = 0 }, job) {
  return exclusively(`sync/${scope}/${id}`, async () => {
    const draft = {
      scope,
      id,
      note: await readNote(scope, id),
      wasReplaced: false,
      summary: () => readSummary(scope, id),
      isInEditor: async () => (await countHolders(editorName(scope, id))) > idleEditors,

      async isChanged() {
        const summary = await draft.summary();
        return Boolean(summary) && stampOf(summary) !== draft.note.stamp;
      },

      async update(fields) {
        const note = { ...draft.note, ...fields };
        if (isSameContent(note, draft.note)) return;
        await writeNote(scope, id, note);
        draft.note = note;
      },

      async forget() {
        await removeNote(scope, id);
        draft.note = BLANK_NOTE;
      },
    };
    return job(draft);
  });
}
