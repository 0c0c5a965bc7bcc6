// Tells the artist what an import had to change: one sentence for each kind of change.

const MAX_QUOTED_CHARACTERS = 40;
const MAX_NAMED = 3;

export function quote(name) {
  const characters = Array.from(name.slice(0, 2 * MAX_QUOTED_CHARACTERS + 2));
  const isLong = characters.length > MAX_QUOTED_CHARACTERS;
  return `“${characters.slice(0, MAX_QUOTED_CHARACTERS).join('')}${isLong ? '…' : ''}”`;
}

function nameList(names) {
  const more = names.length > MAX_NAMED ? ` and ${names.length - MAX_NAMED} more` : '';
  return names.slice(0, MAX_NAMED).map(quote).join(', ') + more;
}

export function createNotices() {
  const namesByChange = new Map();
  return {
    // `name` is the layer or group that the change touched, if any.
    add(change, name) {
      const names = namesByChange.get(change) ?? [];
      if (name !== undefined) names.push(name);
      namesByChange.set(change, names);
    },
    list: () =>
      [...namesByChange].map(([change, names]) =>
        names.length ? `${change}: ${nameList(names)}.` : `${change}.`,
      ),
  };
}
