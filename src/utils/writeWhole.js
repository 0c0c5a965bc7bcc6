// Writes text or bytes to one of the phone's files, and fails unless all of it arrived.

export function writeWhole(file, content, { append = false } = {}) {
  const kept = append ? file.size : 0;
  file.write(content, { append });
  // Android writes bytes with one channel call, which stops short without an error when full.
  if (typeof content !== 'string' && file.size !== kept + content.length) {
    throw new Error('No space left on device');
  }
}
