// Starts and stops the signed-in account's sync queue, and passes its news to the store.
import { AppState } from 'react-native';
import { createSyncQueue } from '../../sync/queue';
import { stampOf } from '../../sync/trackedDraft';
import { refreshDraft, selectDraftList } from '../drafts/list';
import { showToast } from '../toast';
import { statusesChanged } from './draftStatuses';
import { checkOpenDraft, forgetOpenDraft, reloadIfOpen, uploadOpenDraft } from './editorSync';
import { exchangeLibrary } from './librarySync';
import { selectCanSync, selectDraftSync, selectScope } from './selectors';

const takeStatuses = (statuses) => (dispatch, getState) => {
  const before = getState();
  dispatch(statusesChanged(statuses));
  const { status, items } = selectDraftList(before);
  const listed = new Map(items.map((summary) => [summary.id, stampOf(summary)]));
  for (const [id, { stamp, conflict, syncState }] of Object.entries(statuses)) {
    const isListStale = status === 'ready' && (listed.get(id) ?? null) !== stamp;
    if (isListStale && syncState !== 'syncing') dispatch(refreshDraft(id));
    const known = selectDraftSync(before, id);
    if (conflict && !known.conflict && before.editor.draftId === id) {
      dispatch(showToast('This draft changed elsewhere. Your work is saved: settle it in Drafts.'));
    }
  }
};

/** Uploads what waits and fetches what is new. `afresh` also retries what was refused. */
export const syncDrafts =
  ({ afresh = false } = {}) =>
  (dispatch, getState, { sync }) => {
    if (afresh) sync?.queue.forgetProblems();
    return sync?.queue.refresh();
  };

export const syncEverything = () => (dispatch) => {
  dispatch(checkOpenDraft());
  return Promise.all([dispatch(syncDrafts({ afresh: true })), dispatch(exchangeLibrary())]);
};

export const resumeSync =
  () =>
  (dispatch, getState, { sync }) => {
    dispatch(checkOpenDraft());
    dispatch(exchangeLibrary());
    if (!sync?.queue.isBackingOff()) dispatch(syncDrafts());
  };

export const startSync = () => (dispatch, getState, running) => {
  const scope = selectScope(getState());
  const queue = createSyncQueue(scope, {
    isOnline: () => selectCanSync(getState()),
    editedId: () => running.openDraft?.id ?? null,
    onStatuses: (statuses) => dispatch(takeStatuses(statuses)),
    onReplaced: (id) => dispatch(reloadIfOpen(id)),
    onMessage: (message) => dispatch(showToast(message)),
  });
  const foreground = AppState.addEventListener('change', (appState) =>
    dispatch(appState === 'active' ? syncEverything() : uploadOpenDraft()),
  );
  running.sync = { scope, queue, foreground };
  dispatch(syncEverything());
};

/** Resolves once the job that was under way has ended. */
export const stopSync = () => (dispatch, getState, running) => {
  const { sync } = running;
  dispatch(forgetOpenDraft());
  running.sync = null;
  sync?.foreground.remove();
  sync?.queue.stop();
  return sync?.queue.whenIdle();
};
