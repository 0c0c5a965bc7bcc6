// Makes a photo ready to draw on or upload.
import { MAX_CANVAS_SIDE } from '../../rules/canvas';
import { redrawPhoto } from './redrawPhoto';

const CAMERA_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];
const JPEG_QUALITY = 0.95;

export const UNREADABLE = 'That photo could not be read. Try a JPEG, PNG or WebP picture.';

function fittedSize({ width, height }) {
  const scale = Math.min(1, MAX_CANVAS_SIDE / Math.max(width, height));
  const fit = (side) => Math.max(1, Math.round(side * scale));
  return { width: fit(width), height: fit(height) };
}

/**
 * Resolves to `{ bytes }` or `{ refused }` with a message. Drawing the pixels afresh turns them
 * upright and drops all metadata, the location included. Camera formats become JPEG; anything
 * else may be transparent, and becomes PNG.
 */
export async function preparePhoto(uri, mimeType = 'image/jpeg') {
  const format = CAMERA_TYPES.includes(mimeType) ? 'jpeg' : 'png';
  try {
    return { bytes: await redrawPhoto(uri, { fittedSize, format, quality: JPEG_QUALITY }) };
  } catch {
    return { refused: UNREADABLE };
  }
}
