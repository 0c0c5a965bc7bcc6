// The account part of the store.
import draftSync from './draftStatuses';
import { editorSync } from './editorSync';
import { librarySync } from './librarySync';
import account from './slice';

export const reducers = { account, draftSync };

export const middleware = [editorSync, librarySync];

export { restoreSession as start } from './session';
