// The drafts part of the store.
import drafts from './list';

export { loadThumbnail, refreshDraft, refreshDrafts, removeDraft, selectDraftList } from './list';

export const reducers = { drafts };
