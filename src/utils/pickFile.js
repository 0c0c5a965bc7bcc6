// Asks for a file through the phone's document picker.
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

/** Resolves to `{ name, size, read(start, length), close() }`, or `{ cancelled }`. */
export async function pickFile() {
  // Neither system knows OpenRaster's type, so any filter would grey those files out.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (canceled) return { cancelled: true };
  const copy = new File(assets[0].uri);
  const handle = copy.open(FileMode.ReadOnly);
  return {
    name: assets[0].name,
    size: copy.size,
    async read(start, length) {
      handle.offset = start;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      copy.delete();
    },
  };
}
