// A random UUID for drafts, layers, media keys and saves.
export { randomUUID as newId } from 'expo-crypto';
