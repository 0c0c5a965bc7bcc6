// Follows the editor: uploads its saves at a measured pace, and holds the edit lock meanwhile.
import { AppState } from 'react-native';
import { createEditLock } from '../../sync/editLock';
import { markInEditor } from '../../sync/trackedDraft';
import { whenPenIsUp } from '../../utils/penActivity';
import { draftSaved, readOnlyChanged, reopenEditor } from '../editor';
import { selectCanSync, selectDraftSync, selectIsSharedDraft } from './selectors';

const UPLOAD_INTERVAL_MS = 30000;

const idInEditor = ({ editor }) =>
  editor.status === 'opening' || editor.status === 'open' ? editor.draftId : null;

export const uploadOpenDraft = () => (dispatch, getState, running) => {
  const { sync, openDraft: open } = running;
  if (!open) return;
  clearTimeout(open.timer);
  open.timer = null;
  const isWaiting = open.hasNewSave || selectDraftSync(getState(), open.id).syncState === 'local';
  if (!isWaiting || !selectCanSync(getState())) return;
  open.hasNewSave = false;
  open.uploadedAt = Date.now();
  sync.queue.syncNow(open.id).then(() => {
    if (selectDraftSync(getState(), open.id).syncState === 'local') dispatch(scheduleUpload());
  });
};

const scheduleUpload =
  () =>
  (dispatch, getState, { openDraft: open }) => {
    if (!open || open.timer) return;
    const waitMs = Math.max(0, open.uploadedAt + UPLOAD_INTERVAL_MS - Date.now());
    open.timer = setTimeout(() => dispatch(uploadOpenDraft()), waitMs);
  };

const noteSave = () => (dispatch, getState, running) => {
  const { sync, openDraft: open } = running;
  if (!open) return;
  Object.assign(open, { hasNewSave: true, hasUnsavedEdits: false });
  sync.queue.noteSaved(open.id);
  // The system may end an app in the background at any moment.
  dispatch(AppState.currentState === 'background' ? uploadOpenDraft() : scheduleUpload());
};

const noteEdit =
  () =>
  (dispatch, getState, { openDraft: open }) => {
    if (!open) return;
    open.hasUnsavedEdits = true;
    open.lock?.noteActivity();
  };

// Resolves to false, and does nothing, if the artist has left or is in the middle of a change.
const reload = (open, work) => async (dispatch, getState, running) => {
  await whenPenIsUp();
  const { transform, busy } = getState().editor;
  if (running.openDraft !== open || open.hasUnsavedEdits || transform || busy) return false;
  await dispatch(reopenEditor(work));
  return true;
};

/** For a draft that was opened just as a download replaced it. */
export const reloadIfOpen =
  (id) =>
  (dispatch, getState, { openDraft: open }) =>
    open?.id === id && dispatch(reload(open, async () => {}));

export const checkOpenDraft =
  () =>
  (dispatch, getState, { openDraft: open }) => {
    if (!open?.lock) return;
    open.lock.check();
    dispatch(scheduleUpload());
  };

const takeEditLock = () => (dispatch, getState, running) => {
  const { sync, openDraft: open } = running;
  if (!open || open.lock) return;
  const editor = {
    isShared: () => selectIsSharedDraft(getState(), open.id),
    isOnline: () => selectCanSync(getState()),
    reload: (work) => dispatch(reload(open, work)),
    setReadOnly(reason) {
      if (getState().editor.readOnlyReason !== reason) dispatch(readOnlyChanged(reason));
    },
  };
  open.lock = createEditLock({ ...sync, id: open.id, editor });
};

const followDraft = (id) => (dispatch, getState, running) => {
  if (!running.sync) return;
  running.openDraft = { id, unmark: markInEditor(running.sync.scope, id), uploadedAt: 0 };
};

/** Resolves to the function that releases the edit lock, if there is one. */
export const forgetOpenDraft = () => (dispatch, getState, running) => {
  const open = running.openDraft;
  running.openDraft = null;
  clearTimeout(open?.timer);
  open?.unmark();
  return open?.lock?.stop();
};

// The next collaborator must find this artist's last save, so the lock goes after the upload.
const leaveDraft = (id) => async (dispatch, getState, running) => {
  const { sync } = running;
  const stopped = dispatch(forgetOpenDraft());
  if (!sync || !selectCanSync(getState())) return;
  await sync.queue.syncNow(id);
  const release = await stopped;
  if (running.openDraft?.id !== id) await release?.();
  sync.queue.refresh();
};

export const editorSync =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const before = getState();
    const result = next(action);
    const after = getState();
    const [left, entered] = [idInEditor(before), idInEditor(after)];
    if (left !== entered && left) dispatch(leaveDraft(left));
    if (left !== entered && entered) dispatch(followDraft(entered));
    if (after.editor !== before.editor && after.editor.status === 'open') {
      dispatch(takeEditLock());
      const isEdit =
        before.editor.status === 'open' && after.editor.artwork !== before.editor.artwork;
      if (isEdit) dispatch(noteEdit());
    }
    if (draftSaved.match(action)) dispatch(noteSave());
    return result;
  };
