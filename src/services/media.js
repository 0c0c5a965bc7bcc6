// Uploads and downloads of pictures and layer bitmaps, by key.
import { newId } from '../utils/newId';
import { api } from './client';

const mediaUrl = (key) => `/media/${encodeURIComponent(key)}`;

// axios sends the whole buffer behind a view, so a partial view is copied first.
const ownBuffer = ({ buffer, byteOffset, byteLength }) =>
  byteLength === buffer.byteLength ? buffer : buffer.slice(byteOffset, byteOffset + byteLength);

/** Resolves to the key. The same bytes under the same `key` can safely be sent again. */
export async function uploadMedia(bytes, { key = newId(), ...options } = {}) {
  await api.put(mediaUrl(key), ownBuffer(bytes), {
    ...options,
    isTransfer: true,
    headers: { 'Content-Type': 'application/octet-stream' },
  });
  return key;
}

export async function downloadMedia(key, options) {
  const config = { ...options, isTransfer: true, responseType: 'arraybuffer' };
  return new Uint8Array(await api.get(mediaUrl(key), config));
}
