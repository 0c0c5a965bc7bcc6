// The browser's twin of pickFile.js.
import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile({ maxBytes }) {
  // A phone's browser greys out a type that its system does not know, so nothing is filtered.
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  if (!assets?.length) return { cancelled: true };
  const [{ file, uri }] = assets;
  URL.revokeObjectURL(uri);
  if (file.size > maxBytes) return { tooLarge: true };
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}
