// Waits for something that the app does in its own time.
const { setTimeout: sleep } = require('node:timers/promises');

/** Repeats `check` until it stops throwing, and throws its last error when time runs out. */
async function eventually(check, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(100);
    }
  }
}

module.exports = { eventually };
