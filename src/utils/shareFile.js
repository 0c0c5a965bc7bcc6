// Hands a file to the artist through the phone's share sheet.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { writeWhole } from './writeWhole';

export async function shareFile({ name, bytes, mimeType }) {
  // The receiving app may read the file long after the sheet closes, so it stays until the next.
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  writeWhole(file, bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
