// Asks for a library photo and hands it over ready to draw on or upload.
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { preparePhoto, UNREADABLE } from './preparePhoto';

export { preparePhoto };

const DENIED = 'Photo access is off. Allow it in Settings to choose a photo.';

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
