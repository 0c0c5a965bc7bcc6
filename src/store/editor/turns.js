// Editor actions run one at a time, in the order asked, and a refusal becomes a message.
import { Refusal } from '../../engine';
import { createTurns } from '../../storage/inTurn';
import { showToast } from '../toast';
import { editRefusalOf } from './selectors';
import { editorActions } from './slice';

const PROGRESS_DELAY_MS = 150;

// What cannot live in the state. `open` is the workspace and easel of the open draft.
export const runtimeOf = (extra) =>
  (extra.editor ??= { inTurn: createTurns(), open: null, trace: null });

export function refuseIf(message) {
  if (message) throw new Refusal(message);
}

const refuse = (message) => (dispatch) => {
  dispatch(showToast(message));
  return { refused: message };
};

// Shows progress for work that turns out to be long.
async function withProgress(dispatch, label, work) {
  let dueMs = Date.now() + PROGRESS_DELAY_MS;
  let isShown = false;
  try {
    return await work((progress) => {
      if (Date.now() < dueMs && !(isShown && progress === 1)) return;
      dueMs = Date.now() + PROGRESS_DELAY_MS;
      isShown = true;
      dispatch(editorActions.busyChanged({ label, progress }));
    });
  } finally {
    if (isShown) dispatch(editorActions.busyChanged(null));
  }
}

// A thunk that runs `work` on the open draft, without changing it. Resolves to its result.
export const reading = (work) => (dispatch, getState, extra) => {
  const runtime = runtimeOf(extra);
  return runtime.inTurn(async () => {
    if (!runtime.open) return { refused: editRefusalOf(getState().editor) };
    try {
      const result = await work({
        dispatch,
        easel: runtime.open.easel,
        engine: runtime.open.workspace.engine,
        current: () => getState().editor,
        slowly: (label, slowWork) => withProgress(dispatch, label, slowWork),
      });
      return result ?? {};
    } catch (error) {
      const cause = error.message || error.name;
      return dispatch(refuse(error instanceof Refusal ? cause : `That did not work (${cause})`));
    }
  });
};

export const withOpenDraft = (label, work) =>
  reading(({ engine, current, slowly }) =>
    slowly(label, (onProgress) => work({ engine, artwork: current().artwork, onProgress })),
  );
