// Opening and closing a draft.
import { newLayer } from '../../engine';
import { createTurns } from '../../storage/inTurn';
import { openWorkspace } from '../../storage/workspace';
import { selectScope } from '../account/selectors';
import { showToast } from '../toast';
import { endStroke } from './painting';
import { dropOldSteps, openedIdsOf, saveNow } from './saving';
import { editorActions } from './slice';
import { confirmTransform } from './transforming';
import { runtimeOf } from './turns';

async function load(dispatch, runtime, { scope, draftId, blank, budgetBytes }) {
  const open = {
    scope,
    budgetBytes,
    saveTurn: createTurns(),
    thumbnailTurn: createTurns(),
    retained: new Set(),
    strokeCount: 0,
  };
  // With nothing left to drop, the tiles stay in memory and the next save reports the full disk.
  const onSpillError = () => dispatch(dropOldSteps(open, (id) => !open.openedIds.has(id)));
  try {
    const workspace = await openWorkspace(scope, draftId, { budgetBytes, onSpillError });
    const { record, engine } = workspace;
    if (!record && !blank) {
      await workspace.close();
      throw new Error('This draft no longer exists.');
    }
    const artwork = record?.artwork ?? { ...blank, layers: [newLayer()] };
    const { layers, width } = artwork;
    const selected = layers.find(({ id }) => id === record?.selectedLayerId) ?? layers.at(-1);
    const easel = engine.createEasel({
      width,
      onError: ({ message }) => dispatch(showToast(message)),
    });
    runtime.open = Object.assign(open, { workspace, easel, openedIds: openedIdsOf(artwork) });
    const challenge = record?.challenge ?? null;
    dispatch(editorActions.draftLoaded({ artwork, challenge, selectedLayerId: selected.id }));
    return {};
  } catch (error) {
    dispatch(editorActions.openingFailed(error.message));
    return { refused: error.message };
  }
}

async function unload(runtime) {
  const { open } = runtime;
  if (!open) return;
  open.isClosing = true;
  await Promise.all([open.saveTurn(() => {}), open.thumbnailTurn(() => {}), open.compressing]);
  runtime.open = null;
  await open.easel.dispose();
  // What a failed close leaves behind is swept when the draft next opens.
  await open.workspace.close().catch(() => {});
}

async function saveAndUnload(dispatch, runtime, discard) {
  const { saved } =
    runtime.open && !discard ? await dispatch(saveNow(runtime.open)) : { saved: !discard };
  if (saved || discard) await unload(runtime);
  return saved;
}

async function close(dispatch, getState, runtime, discard) {
  const saved = await saveAndUnload(dispatch, runtime, discard);
  const { status, draftId } = getState().editor;
  if (!runtime.open && status !== 'closed') dispatch(editorActions.editorClosed({ draftId }));
  return { saved };
}

// `blank` is the size and paper of a draft that is not stored yet; it is stored at its first change.
export const openEditor = (draft) => (dispatch, getState, extra) => {
  const runtime = runtimeOf(extra);
  return runtime.inTurn(async () => {
    const { draftId } = draft;
    // Work that could not be saved stays open, rather than be replaced.
    if (!(await close(dispatch, getState, runtime)).saved) {
      return { refused: getState().editor.saveError };
    }
    dispatch(editorActions.openingStarted({ draftId }));
    return load(dispatch, runtime, { ...draft, scope: selectScope(getState()) });
  });
};

// A failed save leaves the draft open, unless the artist has chosen to `discard` the work.
export const closeEditor =
  ({ discard = false } = {}) =>
  (dispatch, getState, extra) => {
    const runtime = runtimeOf(extra);
    dispatch(endStroke());
    if (getState().editor.transform && !discard) dispatch(confirmTransform());
    return runtime.inTurn(() => close(dispatch, getState, runtime, discard));
  };

// Lets `work` replace the stored draft, and opens the result.
export const reopenEditor = (work) => (dispatch, getState, extra) => {
  const runtime = runtimeOf(extra);
  dispatch(endStroke());
  return runtime.inTurn(async () => {
    const { open } = runtime;
    if (!open || !(await dispatch(saveNow(open))).saved) return;
    const { draftId, readOnlyReason, artwork } = getState().editor;
    await unload(runtime);
    dispatch(editorActions.openingStarted({ draftId, readOnlyReason }));
    const { width, height, paper } = artwork;
    const blank = open.workspace.record ? undefined : { width, height, paper };
    try {
      await work();
    } finally {
      await load(dispatch, runtime, {
        scope: open.scope,
        budgetBytes: open.budgetBytes,
        draftId,
        blank,
      });
    }
  });
};
