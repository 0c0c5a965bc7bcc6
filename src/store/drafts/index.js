// The drafts part of the store.
import { isAnyOf } from '@reduxjs/toolkit';
import { draftSaved, editorClosed } from '../editor';
import drafts, { refreshDraft } from './list';

export { exportDraft, importPickedFile } from './deviceFiles';
export { loadThumbnail, refreshDraft, refreshDrafts, removeDraft, selectDraftList } from './list';

const followSaves = (store) => (next) => (action) => {
  const result = next(action);
  const draftId = isAnyOf(draftSaved, editorClosed)(action) && action.payload.draftId;
  if (draftId) store.dispatch(refreshDraft(draftId));
  return result;
};

export const reducers = { drafts };
export const middleware = [followSaves];
