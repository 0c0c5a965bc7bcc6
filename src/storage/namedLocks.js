// Locks by name within one run of the app, which on a phone is all there is.
import { createTurns } from './inTurn';

const turnsByName = new Map();
const holderCounts = new Map();

/** Runs the jobs that share a name one after another. */
export function exclusively(name, job) {
  if (!turnsByName.has(name)) turnsByName.set(name, createTurns());
  return turnsByName.get(name)(job);
}

/** Counts the caller among a name's holders until it calls the function that this returns. */
export function hold(name) {
  const add = (step) => holderCounts.set(name, (holderCounts.get(name) ?? 0) + step);
  add(1);
  return () => add(-1);
}

export const countHolders = async (name) => holderCounts.get(name) ?? 0;
