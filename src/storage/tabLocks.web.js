// Locks by name across browser tabs. They end with their tab, however it dies.
import * as withinTab from './namedLocks';

const acrossTabs = {
  exclusively: (name, job) => navigator.locks.request(name, job),

  hold(name) {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    navigator.locks.request(name, { mode: 'shared' }, () => released);
    return release;
  },

  async countHolders(name) {
    const { held, pending } = await navigator.locks.query();
    return [...held, ...pending].filter((lock) => lock.name === name).length;
  },
};

// Plain http has no Web Locks. Two tabs may then raise a needless conflict, but lose nothing.
export const { countHolders, exclusively, hold } = navigator.locks ? acrossTabs : withinTab;
