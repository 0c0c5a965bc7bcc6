// Replay's twin of files.js: plain files under the folder given to setRoot.
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { fromDiskName, toDiskNames } from './fileNames';

let root;

export function setRoot(folder) {
  root = folder;
}

const locate = (path) => join(root, ...toDiskNames(path));

function ifPresent(path, read, otherwise) {
  const location = locate(path);
  return fs.existsSync(location) ? read(location) : otherwise;
}

// A Buffer's slice() shares memory, unlike the Uint8Array's that callers expect.
const plainBytes = (buffer) => new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);

export const readFile = async (path) =>
  ifPresent(path, (location) => plainBytes(fs.readFileSync(location)), null);

export const readTextFile = async (path) =>
  ifPresent(path, (location) => fs.readFileSync(location, 'utf8'), null);

export async function writeFile(path, content) {
  const staged = join(root, 'unfinished-write');
  fs.mkdirSync(dirname(locate(path)), { recursive: true });
  fs.writeFileSync(staged, content);
  fs.renameSync(staged, locate(path));
}

export async function writeNewFile(path, content) {
  if (fs.existsSync(locate(path))) return false;
  await writeFile(path, content);
  return true;
}

const namesIn = (path) =>
  ifPresent(path, (location) => fs.readdirSync(location).map(fromDiskName), []);

export const listFiles = async (path) => namesIn(path);

export async function removeFiles(paths) {
  paths.forEach((path) => fs.rmSync(locate(path), { force: true }));
}

export async function removeFolder(path, { unless } = {}) {
  if (!unless?.(namesIn(path))) fs.rmSync(locate(path), { recursive: true, force: true });
}

export const imageUri = async (path) =>
  ifPresent(path, (location) => pathToFileURL(location).href, null);
