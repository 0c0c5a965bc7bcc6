// Small JSON values saved all or nothing: a folder of numbered copies, the highest whole one counting.
import { listFiles, readTextFile, removeFiles, removeFolder, writeNewFile } from './files';
import { createTurns } from './inTurn';
import { parseJson } from './parseJson';

const FORMAT = 1;

// In turn, so that the last write asked for wins and a read sees the writes before it.
const inTurn = createTurns();

const listCopies = async (path) =>
  (await listFiles(path))
    .map(Number)
    .filter(Number.isSafeInteger)
    .sort((a, b) => b - a);

async function readNewest(path) {
  const copies = await listCopies(path);
  for (const copy of copies) {
    const text = await readTextFile(`${path}/${copy}`);
    const wasReplaced = text === null && (await listCopies(path))[0] > copy;
    if (wasReplaced) return readNewest(path);
    const stored = parseJson(text);
    if (stored?.format === FORMAT) return stored.value ?? null;
    if (stored?.format > FORMAT) {
      throw new Error('This data was saved by a newer version of the app. Update the app.');
    }
  }
  return null;
}

async function writeNewest(path, text) {
  const copies = await listCopies(path);
  const anotherTabWasFirst = !(await writeNewFile(`${path}/${(copies[0] ?? 0) + 1}`, text));
  if (anotherTabWasFirst) return writeNewest(path, text);
  return removeFiles(copies.map((copy) => `${path}/${copy}`));
}

// Resolves to null when nothing whole is stored.
export const readDocument = (path) => inTurn(() => readNewest(path));

export function writeDocument(path, value) {
  const text = JSON.stringify({ format: FORMAT, value });
  return inTurn(() => writeNewest(path, text));
}

// Also removes every document below the path.
export const removeDocument = (path) => inTurn(() => removeFolder(path));
