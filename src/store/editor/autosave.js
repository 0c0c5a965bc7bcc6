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

async function compressClosed(runtime, { scope, workspace: closed }) {
  if (runtime.open) return;
  const workspace = await openWorkspace(scope, closed.id);
  await workspace.compress(() => runtime.open !== null).finally(workspace.close);
}

export function autosave({ dispatch, getState }) {
  const timers = {};
  const getRuntime = () => dispatch((_, __, extra) => runtimeOf(extra));
  let lastOpen = null;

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
      const closed = lastOpen;
      if (closed) start('idle', IDLE_MS, () => compressClosed(getRuntime(), closed).catch(ignore));
    } else if (artwork !== before) {
      lastOpen = getRuntime().open;
      stop('idle');
      if (artwork === savedArtwork) return result;
      start('pause', PAUSE_MS, saveIfPaused);
      if (!timers.deadline) start('deadline', LONGEST_UNSAVED_MS, save);
    }
    return result;
  };
}
