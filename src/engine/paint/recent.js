// A cache of bounded size, for the lookup tables that strokes share.

/** Returns `remember(key, make)`, which keeps the `limit` values that were made last. */
export function createRecent(limit) {
  const values = new Map();
  return (key, make) => {
    let value = values.get(key);
    if (value === undefined) {
      value = make();
      if (values.size >= limit) values.delete(values.keys().next().value);
      values.set(key, value);
    }
    return value;
  };
}
