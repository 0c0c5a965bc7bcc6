// Runs asynchronous jobs one after another, in the order asked; a failure stops no later job.

export function createTurns() {
  let last = Promise.resolve();
  return function inTurn(job) {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
