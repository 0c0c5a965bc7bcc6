// Hands bytes to the phone's network code as a file. Given the bytes themselves, React Native would
// first turn them into base64 on the thread that paints.
import { Directory, File, Paths } from 'expo-file-system';
import { newId } from '../utils/newId';
import { writeWhole } from '../utils/writeWhole';

let folder;

function emptiedFolder() {
  const uploads = new Directory(Paths.cache, 'uploads');
  if (uploads.exists) uploads.delete();
  return uploads;
}

/** Resolves to what `send(body)` does. The body can be sent any number of times until then. */
export async function withUploadBody(bytes, send) {
  // What a killed run left goes before this run's first upload.
  folder ??= emptiedFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, newId());
  try {
    writeWhole(file, bytes);
    return await send({ uri: file.uri });
  } finally {
    if (file.exists) file.delete();
  }
}
