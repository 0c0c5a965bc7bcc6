// Tells which browser tabs are alive. Each notes the time in localStorage, which, unlike
// IndexedDB, can still be changed as the page goes, and unlike Web Locks exists on plain http.
import { newId } from '../../utils/newId';

const KEY_PREFIX = 'social-drawing.run.';
const HEARTBEAT_MS = 60 * 1000;
// Long, because a frozen background tab is as silent as a crashed one.
const SILENCE_LIMIT_MS = 14 * 24 * 60 * 60 * 1000;

let runId;

const isFresh = (key) => Date.now() - Number(localStorage.getItem(key)) < SILENCE_LIMIT_MS;

function startRun() {
  const id = newId();
  const beat = () => localStorage.setItem(KEY_PREFIX + id, String(Date.now()));
  Object.keys(localStorage)
    .filter((key) => key.startsWith(KEY_PREFIX) && !isFresh(key))
    .forEach((key) => localStorage.removeItem(key));
  beat();
  const heartbeat = setInterval(beat, HEARTBEAT_MS);
  window.addEventListener('pagehide', ({ persisted }) => {
    if (persisted) return;
    clearInterval(heartbeat);
    localStorage.removeItem(KEY_PREFIX + id);
  });
  return id;
}

export const currentRun = () => (runId ??= startRun());

export const isRunAlive = (id) => id === runId || isFresh(KEY_PREFIX + id);
