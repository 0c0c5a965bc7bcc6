// Knows whether the server can be reached, and keeps asking while it cannot.
import { askHealth } from '../services/auth';
import { watchNetwork } from '../services/network';
import { watchReach } from '../services/transport';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 10000;

/** Calls `onChange(isOnline)` until the function that it returns is called. */
export function monitorReach(onChange) {
  let isOnline = true;
  let waitMs = FIRST_WAIT_MS;
  let timer = null;

  // The answer, or the lack of one, comes back through `report`, as with any call.
  function ask() {
    clearTimeout(timer);
    timer = null;
    askHealth().catch(() => {});
  }

  function report(isReached) {
    if (isReached) {
      clearTimeout(timer);
      timer = null;
      waitMs = FIRST_WAIT_MS;
    } else if (!timer) {
      timer = setTimeout(ask, waitMs);
      waitMs = Math.min(2 * waitMs, LONGEST_WAIT_MS);
    }
    if (isReached === isOnline) return;
    isOnline = isReached;
    onChange(isOnline);
  }

  watchReach(report);
  // The network is only a hint: a server on this same machine answers without one.
  const stopWatching = watchNetwork((isConnected) => {
    if (!isConnected) report(false);
    else if (!isOnline) ask();
  });

  return () => {
    watchReach(() => {});
    stopWatching();
    clearTimeout(timer);
  };
}
