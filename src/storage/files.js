// Files in the phone's document folder, by '/'-separated path. No file is ever seen half-written.
import { Directory, File, Paths } from 'expo-file-system';
import { writeWhole } from '../utils/writeWhole';
import { fromDiskName, toDiskNames } from './fileNames';

// Writes are synchronous, so one staging file serves them all and a kill leaves at most one.
const STAGING_NAME = 'unfinished-write';

let documentUri;

// The library's own joining and `name` parse URLs in JavaScript, which is slow on a phone. Disk
// names need no escaping, so plain strings do.
const uriOf = (path) => (documentUri ??= Paths.document.uri) + toDiskNames(path).join('/');
const nameOf = ({ uri }) => fromDiskName(decodeURIComponent(uri.split('/').findLast(Boolean)));
const fileAt = (path) => new File(uriOf(path));
const folderAt = (path) => new Directory(uriOf(path));

async function readIfPresent(path, read) {
  const file = fileAt(path);
  try {
    return file.exists ? await read(file) : null;
  } catch (error) {
    // Reads run on another thread, so the file may have been removed meanwhile.
    if (file.exists) throw error;
    return null;
  }
}

function stageAndMove(path, target, content) {
  const staged = fileAt(STAGING_NAME);
  try {
    writeWhole(staged, content);
    folderAt(path.replace(/[^/]*$/, '')).create({ intermediates: true, idempotent: true });
    staged.moveSync(target, { overwrite: true });
  } catch (error) {
    if (staged.exists) staged.delete();
    throw error;
  }
}

// Both reads resolve to null for a missing file.
export const readFile = (path) => readIfPresent(path, (file) => file.bytes());
export const readTextFile = (path) => readIfPresent(path, (file) => file.text());

// Takes bytes or text. A kill while replacing can leave no file: use documents for what must last.
export async function writeFile(path, content) {
  stageAndMove(path, fileAt(path), content);
}

// Resolves to false, and changes nothing, when the name is taken.
export async function writeNewFile(path, content) {
  const target = fileAt(path);
  if (target.exists) return false;
  stageAndMove(path, target, content);
  return true;
}

// The names of the files and folders directly inside a folder; none for a missing one.
export async function listFiles(path) {
  const folder = folderAt(path);
  return folder.exists ? folder.list().map(nameOf) : [];
}

// Removes the files in the order given, passing over missing ones.
export async function removeFiles(paths) {
  for (const file of paths.map(fileAt)) {
    if (file.exists) file.delete();
  }
}

// `unless` sees the names in the folder, and nothing is written between its answer and the removal.
export async function removeFolder(path, { unless } = {}) {
  const folder = folderAt(path);
  if (folder.exists && !unless?.(folder.list().map(nameOf))) folder.delete();
}

// An address that <Image> can show, or null for a missing file.
export async function imageUri(path) {
  const file = fileAt(path);
  return file.exists ? file.uri : null;
}
