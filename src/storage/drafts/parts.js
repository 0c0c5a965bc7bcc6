// Keeps track of the parts that one session may load, so that it never has to list them.
import { readFile, removeFiles, writeFile, writeNewFile } from '../files';
import { partPath } from './folder';

async function readTileFrom(folder, id, likelyRaw) {
  // Another session may compress the tile at any moment; the png comes before the raw goes.
  for (const encoding of likelyRaw ? ['raw', 'png'] : ['png', 'raw', 'png']) {
    const bytes = await readFile(partPath(folder, encoding, id));
    if (bytes) return { encoding, bytes };
  }
  return null;
}

export function createParts(firstFolder, kindsById = new Map()) {
  let folder = firstFolder;

  const pathsOf = (id) =>
    (kindsById.get(id) === 'raw' ? ['raw', 'png'] : [kindsById.get(id)]).map((kind) =>
      partPath(folder, kind, id),
    );

  async function read(id) {
    const from = folder;
    const kind = kindsById.get(id) ?? 'png';
    if (kind !== 'raw' && kind !== 'png') {
      const bytes = await readFile(partPath(from, kind, id));
      return bytes && { encoding: kind, bytes };
    }
    const tile = await readTileFrom(from, id, kind === 'raw');
    return tile || from === folder ? tile : read(id);
  }

  return {
    has: (id) => kindsById.has(id),
    ids: () => [...kindsById.keys()],
    idsOfKind: (kind) => [...kindsById.keys()].filter((id) => kindsById.get(id) === kind),
    read,

    async write(id, kind, content) {
      const previous = kindsById.get(id);
      if (previous === 'png') return;
      await writeNewFile(partPath(folder, kind, id), content);
      if (previous === 'raw' && kind === 'png') await removeFiles([partPath(folder, 'raw', id)]);
      kindsById.set(id, kind);
    },

    async remove(ids) {
      await removeFiles(ids.flatMap(pathsOf));
      ids.forEach((id) => kindsById.delete(id));
    },

    // Copies every part that still exists to another folder, and resolves to the copies.
    async copyTo(target) {
      const copied = new Map();
      for (const id of kindsById.keys()) {
        const part = await read(id);
        if (!part) continue;
        await writeFile(partPath(target, part.encoding, id), part.bytes);
        copied.set(id, part.encoding);
      }
      return copied;
    },

    // Carries on with the copies that copyTo made.
    switchTo(target, copied) {
      folder = target;
      kindsById.clear();
      copied.forEach((kind, id) => kindsById.set(id, kind));
    },
  };
}
