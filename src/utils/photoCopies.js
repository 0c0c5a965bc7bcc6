// The copies that the picker and the camera leave in the phone's cache, location and all.
import { File, Paths } from 'expo-file-system';

export const readPicked = (asset) => new File(asset.uri).bytes();

export function releasePhoto(uri) {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}
