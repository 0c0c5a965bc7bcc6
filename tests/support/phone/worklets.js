// A worker runtime that runs its work on this thread, a task later.
module.exports = {
  ...jest.requireActual('react-native-worklets'),
  __esModule: true,
  createWorkletRuntime: ({ name }) => ({ name }),
  async runOnRuntimeAsync(runtime, worklet, ...parameters) {
    if (!worklet.__workletHash) throw new Error(`${runtime.name} was not given a worklet`);
    await new Promise(require('node:timers').setImmediate);
    return worklet(...parameters);
  },
};
