// Resolves once pending file work has had its turn, for replay.
export { setImmediate as nextTask } from 'node:timers/promises';
