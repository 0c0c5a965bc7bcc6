// Caps on time and memory for one run of a fuzz test.
const TIME_CAP_MS = 20_000;
const MEMORY_CAP_BYTES = 200 * 2 ** 20;

function memoryInUse() {
  const { arrayBuffers, heapUsed } = process.memoryUsage();
  return arrayBuffers + heapUsed;
}

/** Settings for `fc.assert` that fail a run which hangs. */
const cappedRuns = (seed, numRuns) => ({ seed, numRuns, timeout: TIME_CAP_MS, endOnFailure: true });

/** Resolves to what `read` gives or throws, and fails if it took too much memory. */
async function outcomeWithinCap(read) {
  const before = memoryInUse();
  const outcome = await read().catch((error) => error);
  expect(memoryInUse() - before).toBeLessThan(MEMORY_CAP_BYTES);
  return outcome;
}

module.exports = { cappedRuns, outcomeWithinCap };
