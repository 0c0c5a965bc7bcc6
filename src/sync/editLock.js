// Holds the edit lock for the draft in the editor, and keeps the editor on the newest revision.
import { EDIT_LOCK_MS } from '../../rules/sharing';
import { fetchDraft, goneCause, releaseLock, takeLock } from '../services/drafts';
import { readNote } from '../storage/syncNotes';
import { awaitsChoice } from './reconcile';

const RENEW_AFTER_MS = 60 * 1000;
const LOOK_WHILE_WAITING_MS = 5000;
const LOOK_WHILE_SHARED_MS = 30000;

const CHECKING = 'Checking who is editing…';

/**
 * `editor` has `isShared()`, `isOnline()`, `setReadOnly(reason)`, and `reload(work)`, which lets go
 * of the draft during `work` and resolves to false instead if the artist is in the middle of a change.
 */
export function createEditLock({ scope, id, queue, editor }) {
  let activeAt = Date.now();
  let renewedAt = 0;
  let wantsLock = true;
  let isHeld = false;
  // Someone else's lock is obeyed for as long as it can last, even if the server falls silent.
  let blockedUntil = 0;
  let checking = null;
  let timer = null;
  let isStopped = false;

  const setReadOnly = (reason) => !isStopped && editor.setReadOnly(reason);

  async function release() {
    if (!isHeld) return;
    isHeld = false;
    // A lock that cannot be released runs out by itself.
    await releaseLock(scope, id).catch(() => {});
  }

  // Only an artist who is at work takes the lock. One who is idle just looks.
  async function askServer(note) {
    if (wantsLock && Date.now() - activeAt < EDIT_LOCK_MS && !awaitsChoice(note)) {
      try {
        const { revision } = await takeLock(scope, id);
        [isHeld, wantsLock, renewedAt] = [true, false, Date.now()];
        return { revision, holder: null };
      } catch (error) {
        if (error.code !== 'locked') throw error;
      }
    }
    const { revision, lockHolder } = await fetchDraft(scope, id);
    return { revision, holder: lockHolder?.id === scope ? null : lockHolder };
  }

  async function catchUp(revision) {
    const isBehind = (draft) => revision > draft.note.revision && !awaitsChoice(draft.note);
    const found = await queue.run(id, async (draft) => ({
      isBehind: isBehind(draft),
      isChanged: await draft.isChanged(),
    }));
    if (!found.isBehind || isStopped) return;
    const sync = (idleEditors) => queue.syncNow(id, { looksAtServer: true, idleEditors });
    if (found.isChanged || !(await editor.reload(() => sync(1)))) await sync(0);
  }

  async function look() {
    const note = await readNote(scope, id);
    if (note.revision === 0 || !editor.isOnline()) return;
    const { revision, holder } = await askServer(note);
    blockedUntil = holder ? Date.now() + EDIT_LOCK_MS : 0;
    if (holder) setReadOnly(`${holder.displayName} is editing`);
    if (revision > note.revision) await catchUp(revision);
    // Work on an old revision is the artist's own affair, and must not keep the others out.
    if (awaitsChoice(await readNote(scope, id))) await release();
  }

  function check() {
    clearTimeout(timer);
    checking ??= look()
      .catch((error) => {
        if (!goneCause(error)) return;
        blockedUntil = 0;
        queue.enqueue(id, { looksAtServer: true });
      })
      .finally(() => {
        checking = null;
        const isBlocked = Date.now() < blockedUntil;
        if (!isBlocked) setReadOnly(null);
        if (isStopped || !(isBlocked || editor.isShared())) return;
        timer = setTimeout(check, isBlocked ? LOOK_WHILE_WAITING_MS : LOOK_WHILE_SHARED_MS);
      });
  }

  if (editor.isShared() && editor.isOnline()) setReadOnly(CHECKING);
  check();

  return {
    check,

    noteActivity() {
      [activeAt, wantsLock] = [Date.now(), true];
      if (activeAt - renewedAt < RENEW_AFTER_MS) return;
      renewedAt = activeAt;
      check();
    },

    /** Resolves to the function that releases the lock, to be called after the last upload. */
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      await checking;
      return release;
    },
  };
}
