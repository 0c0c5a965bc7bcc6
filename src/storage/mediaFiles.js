// Downloaded pictures, kept per account within a size budget. The least recently used go first.
import { imageUri, listFiles, readFile, removeFiles, removeFolder, writeFile } from './files';

export const MEDIA_BUDGET_BYTES = 100 * 1024 * 1024;

// A name carries the time and the size, so one listing is the whole index.
const FILE_NAME = /^(\d+)\.(\d+)\.(.+)\.img$/;

const indexes = new Map();

const folderOf = (scope) => `media/${scope}`;

function remember(index, key, entry) {
  index.entries.set(key, entry);
  index.bytes += entry.size;
}

function forget(index, key) {
  index.bytes -= index.entries.get(key)?.size ?? 0;
  index.entries.delete(key);
}

async function readIndex(scope) {
  const index = { entries: new Map(), bytes: 0 };
  const names = (await listFiles(folderOf(scope))).map((name) => FILE_NAME.exec(name));
  const twins = [];
  for (const [name, , size, key] of names.filter(Boolean).sort((a, b) => a[1] - b[1])) {
    const path = `${folderOf(scope)}/${name}`;
    if (index.entries.has(key)) twins.push(path);
    else remember(index, key, { path, size: Number(size) });
  }
  await removeFiles(twins);
  return index;
}

function indexOf(scope) {
  if (!indexes.has(scope)) indexes.set(scope, readIndex(scope));
  return indexes.get(scope);
}

async function readEntry(scope, key, read) {
  const index = await indexOf(scope);
  const entry = index.entries.get(key);
  if (!entry) return null;
  forget(index, key);
  remember(index, key, entry);
  return read(entry.path);
}

// Both resolve to null for a key that is not kept.
export const readMediaFile = (scope, key) => readEntry(scope, key, readFile);
export const mediaFileUri = (scope, key) => readEntry(scope, key, imageUri);

export async function writeMediaFile(scope, key, bytes) {
  const index = await indexOf(scope);
  const dropped = [];
  for (const [oldKey, { path }] of index.entries) {
    if (index.bytes + bytes.length <= MEDIA_BUDGET_BYTES) break;
    dropped.push(path);
    forget(index, oldKey);
  }
  await removeFiles(dropped);
  const path = `${folderOf(scope)}/${Date.now()}.${bytes.length}.${key}.img`;
  await writeFile(path, bytes);
  forget(index, key);
  remember(index, key, { path, size: bytes.length });
}

export function removeMediaFiles(scope) {
  indexes.delete(scope);
  return removeFolder(folderOf(scope));
}
