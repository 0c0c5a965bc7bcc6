// The drafts part of the store.
import { editorClosed } from '../editor';
import drafts, { refreshDraft } from './list';

export { exportDraft, importPickedFile } from './deviceFiles';
export { loadThumbnail, refreshDraft, refreshDrafts, removeDraft, selectDraftList } from './list';

// Not on each save: redrawing the hidden grid would stall the stroke that an autosave falls in.
const followEditor = (store) => (next) => (action) => {
  const result = next(action);
  if (editorClosed.match(action)) store.dispatch(refreshDraft(action.payload.draftId));
  return result;
};

export const reducers = { drafts };
export const middleware = [followEditor];
