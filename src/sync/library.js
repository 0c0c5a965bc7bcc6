// Stores and syncs custom brushes and the palette as a list of changes, so none undoes another.
import { MAX_PALETTE_COLOURS } from '../../rules/colour';
import { isTransient } from '../services/apiError';
import { deleteBrush, fetchLibrary, patchPalette, putBrush } from '../services/library';
import { readDocument, removeDocument, writeDocument } from '../storage/documents';
import { exclusively } from '../storage/tabLocks';

// `unsent` holds changes, each one of `{ brush }`, `{ deletedId }`, `{ add }` or `{ remove }`.
const EMPTY = { brushes: [], palette: [], unsent: [] };

const pathOf = (scope) => `library/${scope}`;

const readStored = async (scope) => (await readDocument(pathOf(scope))) ?? EMPTY;

// In turn with the changes, so that it shows every one made before.
export const readLibrary = (scope) => exclusively(pathOf(scope), () => readStored(scope));

export const removeLibrary = (scope) => removeDocument(pathOf(scope));

// Read and written under one lock, as another tab may be adding too.
const updateLibrary = (scope, update) =>
  exclusively(pathOf(scope), async () =>
    writeDocument(pathOf(scope), update(await readStored(scope))),
  );

function applyChange(library, { brush, deletedId, add, remove }) {
  const brushes = library.brushes.filter(({ id }) => id !== deletedId);
  const palette = library.palette.filter((hex) => hex !== remove);
  if (brush) {
    const index = brushes.findIndex(({ id }) => id === brush.id);
    brushes[index < 0 ? brushes.length : index] = brush;
  }
  if (add && !palette.includes(add) && palette.length < MAX_PALETTE_COLOURS) palette.push(add);
  return { ...library, brushes, palette };
}

const subjectOf = ({ brush, deletedId, add, remove }) => brush?.id ?? deletedId ?? add ?? remove;

// Only the last change to a brush or a colour needs sending.
const queueChange = (unsent, change) => [
  ...unsent.filter((earlier) => subjectOf(earlier) !== subjectOf(change)),
  change,
];

export const storeChanges = (scope, changes, { isSynced }) =>
  updateLibrary(scope, (library) => ({
    ...changes.reduce(applyChange, library),
    unsent: isSynced ? changes.reduce(queueChange, library.unsent) : [],
  }));

// Resolves to a message if the server had no room for the change, or refused it.
async function sendChange(scope, { brush, deletedId, add, remove }) {
  try {
    if (brush) await putBrush(scope, brush);
    else if (deletedId) await deleteBrush(scope, deletedId);
    else if (remove) await patchPalette(scope, { remove: [remove] });
    else if ((await patchPalette(scope, { add: [add] })).overflow.length > 0) {
      return `Your palette is full, so ${add} was left out.`;
    }
    return null;
  } catch (error) {
    if (isTransient(error.status) || error.status === 401) throw error;
    return error.message;
  }
}

/** Sends what is unsent, then takes the server's library. A refused brush stays on this device. */
export const syncLibrary = (scope, onRefusal) =>
  exclusively(`${pathOf(scope)}/sync`, async () => {
    for (const change of (await readLibrary(scope)).unsent) {
      const refusal = await sendChange(scope, change);
      if (refusal) onRefusal(refusal);
      if (refusal && change.brush) continue;
      const isOther = (other) => JSON.stringify(other) !== JSON.stringify(change);
      await updateLibrary(scope, (now) => ({ ...now, unsent: now.unsent.filter(isOther) }));
    }
    const remote = await fetchLibrary(scope);
    await updateLibrary(scope, ({ unsent }) => unsent.reduce(applyChange, { ...remote, unsent }));
  });
