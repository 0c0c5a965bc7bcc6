// Hands a file to the artist through the phone's share sheet.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { writeWhole } from './writeWhole';

// `fill(append)` gives the file's bytes piece by piece. If it resolves to `{ refused }`, so does this.
export async function shareFile({ name, mimeType, fill }) {
  // The receiving app may read the file long after the sheet closes, so it stays until the next.
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  const outcome = await fill((bytes) => writeWhole(file, bytes, { append: true }));
  if (outcome.refused) file.delete();
  else await shareAsync(file.uri, { mimeType, dialogTitle: name });
  return outcome;
}
