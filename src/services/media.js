// Uploads and downloads of pictures and layer bitmaps, by key.
import { newId } from '../utils/newId';
import { api } from './client';
import { withUploadBody } from './uploadBody';

const mediaUrl = (key) => `/media/${encodeURIComponent(key)}`;

/** Resolves to the key. The same bytes under the same `key` can safely be sent again. */
export async function uploadMedia(bytes, { key = newId(), ...options } = {}) {
  await withUploadBody(bytes, (body) =>
    api.put(mediaUrl(key), body, {
      ...options,
      isTransfer: true,
      headers: { 'Content-Type': 'application/octet-stream' },
      // axios would turn a phone's file into JSON, and send the whole buffer behind a view.
      transformRequest: [],
    }),
  );
  return key;
}

export async function downloadMedia(key, options) {
  const config = { ...options, isTransfer: true, responseType: 'arraybuffer' };
  return new Uint8Array(await api.get(mediaUrl(key), config));
}
