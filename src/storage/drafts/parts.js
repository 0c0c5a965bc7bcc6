// The parts of one folder that a session may load, remembered so that it never has to list them.
import { readFile, removeFiles, writeNewFile } from '../files';
import { partPath } from './folder';

// Another session may compress a tile at any moment. The png comes before the raw goes.
const PLACES_OF_KIND = { raw: ['raw', 'png'], png: ['png', 'raw', 'png'] };

export function createParts(folder, kindsById = new Map()) {
  const placesOf = (kind) => PLACES_OF_KIND[kind] ?? [kind];

  // `{ encoding, bytes }`, or null.
  async function read(id) {
    for (const encoding of placesOf(kindsById.get(id) ?? 'png')) {
      const bytes = await readFile(partPath(folder, encoding, id));
      if (bytes) return { encoding, bytes };
    }
    return null;
  }

  return {
    folder,
    read,
    has: (id) => kindsById.has(id),
    ids: () => [...kindsById.keys()],
    idsOfKind: (kind) => [...kindsById.keys()].filter((id) => kindsById.get(id) === kind),

    async write(id, kind, content) {
      const previous = kindsById.get(id);
      if (previous === 'png') return;
      await writeNewFile(partPath(folder, kind, id), content);
      if (previous === 'raw' && kind === 'png') await removeFiles([partPath(folder, 'raw', id)]);
      kindsById.set(id, kind);
    },

    async remove(ids) {
      const kindsOf = (id) => (kindsById.get(id) === 'raw' ? ['raw', 'png'] : [kindsById.get(id)]);
      await removeFiles(ids.flatMap((id) => kindsOf(id).map((kind) => partPath(folder, kind, id))));
      ids.forEach((id) => kindsById.delete(id));
    },

    // Resolves to the parts of the other folder: all of these that still exist.
    async copyTo(target) {
      const copies = createParts(target);
      for (const id of kindsById.keys()) {
        const part = await read(id);
        if (part) await copies.write(id, part.encoding, part.bytes);
      }
      return copies;
    },
  };
}
