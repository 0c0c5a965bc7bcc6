// OpenRaster files in and out. Replay calls these too, so nothing here may import React Native.
import { inspectOpenRaster, readOpenRaster, Refusal, writeOpenRaster } from '../../engine';
import { openWorkspace } from '../../storage/workspace';
import { newId } from '../../utils/newId';
import { selectScope } from '../account/selectors';
import { withOpenDraft } from '../editor';

// The rest of the bar is for saving.
const READING_SHARE = 0.8;

async function storeAsDraft(scope, plan, { title, onProgress }) {
  const draftId = newId();
  const workspace = await openWorkspace(scope, draftId);
  try {
    const drawing = await readOpenRaster(workspace.engine, plan, {
      onProgress: (part) => onProgress?.(part * READING_SHARE),
    });
    await workspace.save({ ...drawing, title });
    return draftId;
  } finally {
    await workspace.close();
  }
}

// Stores the file as a new draft. Resolves to `{ draftId, notices }`, or `{ refused }` with the cause.
export const importOpenRaster =
  (file, options = {}) =>
  async (_, getState) => {
    const scope = selectScope(getState());
    try {
      const plan = await inspectOpenRaster(file);
      return { draftId: await storeAsDraft(scope, plan, options), notices: plan.notices };
    } catch (error) {
      if (error instanceof Refusal) return { refused: error.message };
      return {
        refused: `That file could not be stored as a draft (${error.message || error.name})`,
      };
    }
  };

// Gives the open draft's file to `append(bytes)`, piece by piece.
export const exportOpenRaster = (append) => (dispatch, getState) =>
  dispatch(
    withOpenDraft('Exporting', async ({ engine, artwork, onProgress }) => {
      const { selectedLayerId } = getState().editor;
      await writeOpenRaster(engine, artwork, append, { selectedLayerId, onProgress });
    }),
  );
