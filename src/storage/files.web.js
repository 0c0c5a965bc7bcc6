// The browser's twin of files.js: one IndexedDB store keyed by path, shared by all tabs.
import { openDB } from 'idb';
import { inOwnBuffer } from '../utils/inOwnBuffer';

const STORE = 'files';
const LISTING_BATCH = 200;

let opening;
let hasAskedToPersist = false;

function database() {
  opening ??= openDB('social-drawing', 1, {
    upgrade: (created) => created.createObjectStore(STORE),
    terminated: () => (opening = undefined),
  });
  return opening;
}

// '0' is the character after '/', so this is the first key past everything inside the folder.
const pastFolder = (path) => `${path}0`;

async function change(work) {
  const transaction = (await database()).transaction(STORE, 'readwrite');
  // A full disk can surface only as the transaction ends.
  const [result] = await Promise.all([work(transaction.store), transaction.done]);
  return result;
}

const storable = (content) => (typeof content === 'string' ? content : inOwnBuffer(content));

// Unless asked, a browser may evict the drafts when the disk runs low. Plain http has no such call.
function askToPersist() {
  if (!hasAskedToPersist) navigator.storage?.persist();
  hasAskedToPersist = true;
}

const readStored = async (path) => (await (await database()).get(STORE, path)) ?? null;

export async function readFile(path) {
  const content = await readStored(path);
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}

export async function readTextFile(path) {
  const content = await readStored(path);
  return content instanceof Uint8Array ? new TextDecoder().decode(content) : content;
}

export async function writeFile(path, content) {
  await change((store) => store.put(storable(content), path));
}

export function writeNewFile(path, content) {
  askToPersist();
  return change(async (store) => {
    if ((await store.getKey(path)) !== undefined) return false;
    await store.add(storable(content), path);
    return true;
  });
}

// Reads keys in batches and jumps over each subfolder, so the cost follows the names returned.
async function namesIn(store, path) {
  const names = new Set();
  let from = `${path}/`;
  for (;;) {
    const keys = await store.getAllKeys(
      IDBKeyRange.bound(from, pastFolder(path), false, true),
      LISTING_BATCH,
    );
    const nameOf = (key) => key.slice(path.length + 1).split('/', 1)[0];
    keys.forEach((key) => names.add(nameOf(key)));
    if (keys.length < LISTING_BATCH) return [...names];
    const lastKey = keys[keys.length - 1];
    const lastEntry = `${path}/${nameOf(lastKey)}`;
    from = lastKey === lastEntry ? lastKey : pastFolder(lastEntry);
  }
}

export const listFiles = async (path) => namesIn((await database()).transaction(STORE).store, path);

export async function removeFiles(paths) {
  if (paths.length) await change((store) => Promise.all(paths.map((path) => store.delete(path))));
}

export async function removeFolder(path, { unless } = {}) {
  await change(async (store) => {
    if (unless?.(await namesIn(store, path))) return;
    await store.delete(IDBKeyRange.bound(`${path}/`, pastFolder(path), false, true));
  });
}

// A data URI, since an object URL would need an owner to revoke it.
export async function imageUri(path) {
  const bytes = await readFile(path);
  if (!bytes) return null;
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(new Blob([bytes], { type: 'image/png' }));
  });
}
