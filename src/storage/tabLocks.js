// Locks by name that every running copy of the app obeys. A phone runs only one.
export { countHolders, exclusively, hold } from './namedLocks';
