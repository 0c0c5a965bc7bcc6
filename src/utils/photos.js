// Asks for a library photo and hands it over ready to draw on or upload.
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { MAX_CANVAS_SIDE } from '../../rules/canvas';
import { redrawPhoto } from './redrawPhoto';

const CAMERA_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];
const JPEG_QUALITY = 0.95;

const DENIED = 'Photo access is off. Allow it in Settings to choose a photo.';
const UNREADABLE = 'That photo could not be read. Try a JPEG, PNG or WebP picture.';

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

/** Resolves to `{ bytes }`, `{ cancelled }`, or `{ denied }` or `{ refused }` with a message. */
export async function pickPhoto() {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) return { denied: DENIED };
  const picked = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 }).catch(
    () => null,
  );
  if (!picked) return { refused: UNREADABLE };
  if (picked.canceled) return { cancelled: true };
  const [{ uri, mimeType }] = picked.assets;
  return preparePhoto(uri, mimeType ?? 'image/png');
}
