// Removes what has expired: files that nothing refers to, old tokens and old failed tries.
const { transact } = require('../database');
const { describeFault } = require('../errors');
const { discardMedia } = require('./media/uses');

const SWEEP_EVERY_MS = 10 * 60_000;
const BATCH_ROWS = 200;

async function sweepMedia(context) {
  const discardBatch = async (step) => {
    const due = step.db('media').where('sweepAt', '<=', step.now());
    const rows = await due.select('id', 'file').limit(BATCH_ROWS).forUpdate();
    await discardMedia(step, rows);
    return rows.length;
  };
  while ((await transact(context, discardBatch)) === BATCH_ROWS);
}

async function sweepFiles({ db, files, now }) {
  for (;;) {
    const rows = await db('discarded_files').where('sweepAt', '<=', now()).limit(BATCH_ROWS);
    if (rows.length === 0) return;
    await Promise.all(rows.map(({ file }) => files.remove(file)));
    const removed = rows.map(({ seq }) => seq);
    await db('discarded_files').whereIn('seq', removed).delete();
  }
}

/** Any number of processes may sweep at once. */
async function sweep(context) {
  await sweepMedia(context);
  await sweepFiles(context);
  await context.files.removeAbandonedUploads();
  for (const table of ['sessions', 'failed_tries']) {
    await context.db(table).where('expiresAt', '<=', context.now()).delete();
  }
}

/** Sweeps now and at intervals. Gives a function that stops it. */
function keepSweeping(context) {
  let latest = Promise.resolve();
  const sweepNext = () => {
    latest = latest
      .then(() => sweep(context))
      .catch((error) => context.logger.error({ fault: describeFault(error) }, 'sweep failed'));
  };
  sweepNext();
  const timer = setInterval(sweepNext, SWEEP_EVERY_MS);
  return () => {
    clearInterval(timer);
    return latest;
  };
}

module.exports = { keepSweeping, sweep };
