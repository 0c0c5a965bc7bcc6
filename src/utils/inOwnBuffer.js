// Bytes that fill their buffer. A phone's Skia and IndexedDB both take the whole buffer behind a view.

export const inOwnBuffer = (bytes) =>
  bytes.byteLength === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
