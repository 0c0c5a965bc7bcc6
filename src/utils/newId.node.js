// A random UUID, for replay.
export { randomUUID as newId } from 'node:crypto';
