// Asks for a library photo and hands it over ready to draw on or upload.
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { CUT_OFF_MESSAGE, isCutOff } from './cutOffPicture';
import { preparePhoto, UNREADABLE } from './preparePhoto';
import { readPicked, releasePhoto } from './photoCopies';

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
  const [asset] = picked.assets;
  try {
    if (isCutOff(await readPicked(asset))) return { refused: CUT_OFF_MESSAGE };
    return await preparePhoto(asset.uri, asset.mimeType ?? 'image/png');
  } catch {
    return { refused: UNREADABLE };
  } finally {
    releasePhoto(asset.uri);
  }
}
