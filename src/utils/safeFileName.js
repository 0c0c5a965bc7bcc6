// Turns a title into a file name that every system takes, keeping letters of any script.

// At four bytes each, these stay under the 255 bytes that file systems allow.
const MAX_CHARACTERS = 60;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

export function safeFileName(title, extension) {
  const words = (title ?? '').normalize('NFC').replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ');
  const stem = [...words.replace(/^[ -]+/, '')].slice(0, MAX_CHARACTERS).join('').trim();
  const isUsable = stem && !RESERVED_ON_WINDOWS.test(stem);
  return `${isUsable ? stem : `Drawing ${stem}`.trim()}.${extension}`;
}
