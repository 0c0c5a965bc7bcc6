// The browser's twin of pickFile.js.
import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile() {
  // A phone's browser greys out a type that its system does not know, so nothing is filtered.
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  if (!assets?.length) return { cancelled: true };
  const [{ file, uri }] = assets;
  return {
    name: file.name,
    size: file.size,
    read: async (start, length) =>
      new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
    close: () => URL.revokeObjectURL(uri),
  };
}
