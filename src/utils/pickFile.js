// Asks for a file through the phone's document picker.
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Resolves to `{ name, bytes }`, `{ tooLarge }` or `{ cancelled }`. */
export async function pickFile({ maxBytes }) {
  // Neither system knows OpenRaster's type, so any filter would grey those files out.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (canceled) return { cancelled: true };
  const copy = new File(assets[0].uri);
  try {
    if (copy.size > maxBytes) return { tooLarge: true };
    return { name: assets[0].name, bytes: await copy.bytes() };
  } finally {
    copy.delete();
  }
}
