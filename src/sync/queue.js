// Works through an account's drafts one at a time. What waits is told by the stored drafts and
// their notes alone, so the queue is the same after a restart.
import { ApiError, isTransient } from '../services/apiError';
import { listRemoteDrafts } from '../services/drafts';
import { BLANK_NOTE } from '../storage/syncNotes';
import { awaitsChoice, mend, reconcile } from './reconcile';
import { isNewsTo, statusOf, surveyDrafts } from './status';
import { withTrackedDraft } from './trackedDraft';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30000;
// A full quota or a damaged layer would otherwise be sent or fetched again at every look.
const REST_AFTER_PROBLEM_MS = 5 * 60 * 1000;

const SPARED_MESSAGE = 'A draft that you deleted had newer work from elsewhere, so it was kept.';

const mayPass = (error) =>
  error instanceof ApiError && (isTransient(error.status) || error.status === 401);

const needsUpload = (status) =>
  status.isStored && status.syncState !== 'synced' && !awaitsChoice(status);

/**
 * `listener` gets `onStatuses({ [id]: status })`, `onReplaced(id)` and `onMessage(text)`, and
 * answers `isOnline()` and `editedId()`.
 */
export function createSyncQueue(scope, listener) {
  const statuses = new Map();
  const restingUntil = new Map();
  const jobs = new Set();
  const waiting = new Map();
  let draining = null;
  let refreshing = null;
  let retryMs = 0;
  let retryTimer = null;
  let isStopped = false;

  function report(changes) {
    if (isStopped) return;
    Object.entries(changes).forEach(([id, status]) => statuses.set(id, status));
    listener.onStatuses(changes);
  }

  const statusFor = (id) => statuses.get(id) ?? statusOf(scope, BLANK_NOTE, null);
  const amend = (id, fields) => report({ [id]: { ...statusFor(id), ...fields } });

  function track(job) {
    const ended = job.catch(() => {}).then(() => jobs.delete(ended));
    jobs.add(ended);
    return job;
  }

  /** Runs a job on a tracked draft, out of turn, and then reports the draft's status. */
  const run = (id, job, { idleEditors } = {}) =>
    track(
      withTrackedDraft({ scope, id, idleEditors }, async (draft) => {
        try {
          return await job(draft);
        } finally {
          report({ [id]: statusOf(scope, draft.note, await draft.summary()) });
          if (draft.wasReplaced && !idleEditors && !isStopped) listener.onReplaced(id);
        }
      }),
    );

  function retryLater() {
    if (isStopped || retryTimer) return;
    retryMs = Math.min(2 * retryMs || FIRST_RETRY_MS, LONGEST_RETRY_MS);
    retryTimer = setTimeout(() => {
      retryTimer = null;
      refresh();
    }, retryMs);
  }

  /** A failure shows in the draft's status, and is tried again later. */
  async function syncNow(id, { looksAtServer = false, idleEditors } = {}) {
    const { problem: earlierProblem, conflict, isStored } = statusFor(id);
    if (!conflict) amend(id, { syncState: 'syncing', isArriving: looksAtServer && !isStored });
    try {
      const job = (draft) => reconcile(draft, { looksAtServer });
      const { wasSpared } = await run(id, job, { idleEditors });
      if (wasSpared) listener.onMessage(SPARED_MESSAGE);
    } catch (error) {
      if (mayPass(error)) {
        retryLater();
      } else if (!isStopped) {
        restingUntil.set(id, Date.now() + REST_AFTER_PROBLEM_MS);
        amend(id, { problem: error.message });
        if (error.message !== earlierProblem) listener.onMessage(`Not synced: ${error.message}`);
      }
    }
  }

  async function drain() {
    while (waiting.size > 0 && !isStopped && listener.isOnline()) {
      const [[id, options]] = waiting;
      waiting.delete(id);
      // A phone decodes a download on the thread that paints, so other drafts wait for Drafts.
      const isInTheWay = options.looksAtServer && ![null, id].includes(listener.editedId());
      if (!isInTheWay) await syncNow(id, options);
      else if (needsUpload(statusFor(id))) await syncNow(id);
    }
    if (!retryTimer) retryMs = 0;
    draining = null;
  }

  function enqueue(id, { looksAtServer = false } = {}) {
    waiting.set(id, { looksAtServer: looksAtServer || waiting.get(id)?.looksAtServer });
    draining ??= track(Promise.resolve().then(drain));
  }

  // The draft in the editor has a schedule of its own.
  const isDue = (id) =>
    id !== listener.editedId() && !statusFor(id).isDamaged && !(restingUntil.get(id) > Date.now());

  async function lookHere() {
    const before = new Map(statuses);
    const found = await surveyDrafts(scope, before);
    // A job that ended during the survey has reported something newer.
    const isFresh = ([id]) => statuses.get(id) === before.get(id);
    report(Object.fromEntries(Object.entries(found.statuses).filter(isFresh)));
    for (const id of found.unfinished) {
      if (await run(id, mend)) enqueue(id);
    }
    statuses.forEach((status, id) => needsUpload(status) && isDue(id) && enqueue(id));
  }

  async function lookThere() {
    const listed = new Map((await listRemoteDrafts(scope)).map((remote) => [remote.id, remote]));
    const known = [...statuses].filter(([, { revision }]) => revision > 0).map(([id]) => id);
    for (const id of new Set([...listed.keys(), ...known])) {
      if (isDue(id) && isNewsTo(statuses.get(id), listed.get(id))) {
        enqueue(id, { looksAtServer: true });
      }
    }
  }

  /** Queues whatever is out of step, here or on the server. */
  function refresh() {
    if (isStopped) return Promise.resolve();
    refreshing ??= track(
      lookHere()
        .then(() => listener.isOnline() && lookThere())
        .catch((error) => (mayPass(error) ? retryLater() : listener.onMessage(error.message)))
        .finally(() => (refreshing = null)),
    );
    return refreshing;
  }

  return {
    run,
    syncNow,
    enqueue,
    refresh,
    noteSaved: (id) =>
      statuses.get(id)?.syncState === 'synced' && amend(id, { syncState: 'local' }),
    forgetProblems: () => restingUntil.clear(),

    // A server that keeps failing while it looks reachable is left to the slower retries.
    isBackingOff: () => retryTimer !== null && retryMs > FIRST_RETRY_MS,

    async whenIdle() {
      while (jobs.size > 0) await Promise.all(jobs);
    },

    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
