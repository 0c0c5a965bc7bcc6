// Saves after a pause in drawing and at least every 30 s, and compresses saved tiles when idle.
import { openWorkspace } from '../../storage/workspace';
import { isPenDown } from '../../utils/penActivity';
import { saveNow } from './saving';
import { editorActions } from './slice';
import { runtimeOf } from './turns';

const PAUSE_MS = 800;
const LONGEST_UNSAVED_MS = 25000;
const IDLE_MS = 10000;

// Compressing only saves room, so a failure waits for the next chance.
const ignore = () => {};

// `closed` maps draft ids to their scopes. What is left when a draft opens waits for the next close.
async function compressClosed(runtime, closed) {
  const shouldStop = () => runtime.open !== null;
  for (const [id, scope] of closed) {
    if (shouldStop()) return;
    closed.delete(id);
    const workspace = await openWorkspace(scope, id);
    await workspace.compress(shouldStop).finally(workspace.close);
    if (shouldStop()) closed.set(id, scope);
  }
}

export function autosave({ dispatch, getState }) {
  const timers = {};
  const getRuntime = () => dispatch((_, __, extra) => runtimeOf(extra));
  const closed = new Map();
  let scope = null;

  function stop(name) {
    clearTimeout(timers[name]);
    delete timers[name];
  }

  function start(name, delayMs, work) {
    stop(name);
    timers[name] = setTimeout(work, delayMs);
    // In Node, waiting to tidy up must not keep the process alive.
    timers[name].unref?.();
  }

  function compressOpen(open) {
    const { artwork } = getState().editor;
    const shouldStop = () => open.isClosing || isPenDown() || getState().editor.artwork !== artwork;
    if (!shouldStop()) open.compressing = open.workspace.compress(shouldStop).catch(ignore);
  }

  async function save() {
    ['pause', 'deadline'].forEach(stop);
    const { open } = getRuntime();
    if (!open) return;
    const { saved } = await dispatch(saveNow(open));
    if (open.isClosing) return;
    if (!saved) start('deadline', LONGEST_UNSAVED_MS, save);
    else if (open.owesThumbnail) start('pause', PAUSE_MS, saveIfPaused);
    else start('idle', IDLE_MS, () => compressOpen(open));
  }

  function saveIfPaused() {
    if (isPenDown()) start('pause', PAUSE_MS, saveIfPaused);
    else save();
  }

  return (next) => (action) => {
    const before = getState().editor.artwork;
    const result = next(action);
    const { artwork, savedArtwork } = getState().editor;
    if (editorActions.editorClosed.match(action)) {
      Object.keys(timers).forEach(stop);
      if (scope) closed.set(action.payload.draftId, scope);
      start('idle', IDLE_MS, () => compressClosed(getRuntime(), closed).catch(ignore));
    } else if (artwork !== before) {
      scope = getRuntime().open?.scope;
      stop('idle');
      if (artwork === savedArtwork) return result;
      start('pause', PAUSE_MS, saveIfPaused);
      if (!timers.deadline) start('deadline', LONGEST_UNSAVED_MS, save);
    }
    return result;
  };
}
