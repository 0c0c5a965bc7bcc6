// Maps the names in a storage path to names that any file system and file URI takes, and back.

const UNSAFE_CHARACTER = /^\.|[^\w.-]/g;
const ESCAPE = /~([0-9a-f]{4})/g;

const escapeCharacter = (character) => `~${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

export const toDiskNames = (path) =>
  path.split('/').map((name) => name.replace(UNSAFE_CHARACTER, escapeCharacter));

export const fromDiskName = (name) =>
  name.replace(ESCAPE, (_, code) => String.fromCharCode(parseInt(code, 16)));
