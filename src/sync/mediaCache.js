// Pictures by media key: from the account's cache, else from the server. A key never changes.
import { downloadMedia } from '../services/media';
import { mediaFileUri, readMediaFile, writeMediaFile } from '../storage/mediaFiles';

const downloads = new Map();

async function downloadAndKeep(scope, key) {
  const bytes = await downloadMedia(key, { scope });
  // A full disk only means that the picture is fetched again next time.
  await writeMediaFile(scope, key, bytes).catch(() => {});
  return bytes;
}

// Many cards ask for one avatar at once.
function downloadOnce(scope, key) {
  const name = `${scope}/${key}`;
  if (!downloads.has(name)) {
    downloads.set(
      name,
      downloadAndKeep(scope, key).finally(() => downloads.delete(name)),
    );
  }
  return downloads.get(name);
}

export const readCachedMedia = async (scope, key) =>
  (await readMediaFile(scope, key)) ?? downloadOnce(scope, key);

/** An address that <Image> can show without the bearer header. */
export async function cachedMediaUri(scope, key) {
  const kept = await mediaFileUri(scope, key);
  if (kept) return kept;
  await downloadOnce(scope, key);
  return mediaFileUri(scope, key);
}
