// Flattened recipes, kept as ordinary tiles. They are found by signature, so none is ever out of date.
import { plainSourceOf, signatureOf, sourcesOf } from './recipe';

export function createFlatCache({ tiles, compositor }) {
  const byKey = new Map(); // tile key → signature → [id], least recently used first

  function entriesAt(key) {
    if (!byKey.has(key)) byKey.set(key, new Map());
    return byKey.get(key);
  }

  // The tile's id, null if nothing is drawn there, or undefined if it has yet to be flattened.
  function find(key, recipe) {
    const plain = plainSourceOf(recipe);
    if (plain !== undefined) return plain;
    const entries = entriesAt(key);
    const signature = signatureOf(recipe);
    const entry = entries.get(signature);
    if (!entry) return undefined;
    entries.delete(signature);
    entries.set(signature, entry);
    return entry[0];
  }

  function remember(key, recipe, id) {
    if (find(key, recipe) !== undefined) return;
    const entry = [id];
    tiles.retain(entry);
    entriesAt(key).set(signatureOf(recipe), entry);
  }

  function drop(entries, signature) {
    if (entries.has(signature)) tiles.release(entries.get(signature));
    return entries.delete(signature);
  }

  return {
    find,
    remember,

    // `shortcut` is a shorter recipe for the same picture.
    async flatten(key, recipe, shortcut = recipe) {
      if (find(key, recipe) === undefined) {
        const pixels = await tiles.holding([sourcesOf(shortcut)], () =>
          compositor.flatten(shortcut),
        );
        if (find(key, recipe) === undefined) remember(key, recipe, tiles.add(pixels));
      }
      return find(key, recipe);
    },

    // False if there was nothing to forget.
    forget: (key, recipe) => drop(entriesAt(key), signatureOf(recipe)),

    keepNewest(key, count) {
      const entries = entriesAt(key);
      for (const signature of entries.keys()) if (entries.size > count) drop(entries, signature);
    },
  };
}
