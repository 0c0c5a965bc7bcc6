// Saving the open draft. A full disk costs the oldest undo steps, never the drawing.
import { showToast } from '../toast';
import { endStroke } from './painting';
import { selectHasUnsavedWork } from './selectors';
import { editorActions } from './slice';
import { runtimeOf } from './turns';

const idsOf = ({ layers }) => layers.flatMap(({ tiles }) => Object.values(tiles));

// Drops the older half of the undo steps if `weighs` says that one of their own tiles takes room.
export const dropOldSteps = (open, weighs) => async (dispatch, getState) => {
  const { past, artwork, savedArtwork } = getState().editor;
  if (past.length === 0) return false;
  const needed = new Set([artwork, savedArtwork].flatMap(idsOf));
  const takesRoom = (step) => idsOf(step.artwork).some((id) => !needed.has(id) && weighs(id));
  if (!past.some(takesRoom)) return false;
  dispatch(editorActions.oldestStepsDropped(Math.ceil(past.length / 2)));
  dispatch(showToast('Storage is full, so the oldest undo steps were dropped'));
  await open.workspace.sweep().catch(() => {});
  return true;
};

// Does not wait for the stroke or action under way.
export const saveNow = (open) => (dispatch, getState) =>
  open.saveTurn(async () => {
    const { workspace } = open;
    const holdsStorage = (id) => workspace.engine.tiles.isWritten(id) && !open.openedIds.has(id);
    for (;;) {
      if (open.isClosing) return { saved: false };
      if (!selectHasUnsavedWork(getState()) && !open.owesThumbnail) return { saved: true };
      const { artwork, selectedLayerId } = getState().editor;
      try {
        const { forked, owesThumbnail } = await workspace.save({ artwork, selectedLayerId });
        open.owesThumbnail = owesThumbnail;
        if (forked)
          dispatch(showToast('This draft changed elsewhere, so yours is now a separate draft'));
        dispatch(editorActions.draftSaved({ draftId: workspace.id, artwork }));
        return { saved: true };
      } catch (error) {
        if (await dispatch(dropOldSteps(open, holdsStorage))) continue;
        const cause = error.name === 'QuotaExceededError' ? 'storage is full' : error.message;
        dispatch(editorActions.saveFailed(`Could not save: ${cause}`));
        return { saved: false };
      }
    }
  });

// Saves everything asked for so far, a stroke under way included.
export const saveDraft = () => (dispatch, getState, extra) => {
  const runtime = runtimeOf(extra);
  dispatch(endStroke());
  // The save itself takes no turn, so painting can go on meanwhile.
  return runtime
    .inTurn(() => runtime.open)
    .then((open) => (open ? dispatch(saveNow(open)) : { saved: true }));
};

export const openedIdsOf = (artwork) => new Set(idsOf(artwork));
