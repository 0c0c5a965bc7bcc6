// Remembers who uses this device: `{ user }`, with a null user for someone who chose to be a guest.
import { readDocument, writeDocument } from './documents';
import { exclusively } from './tabLocks';

const PATH = 'account';

// Null until the first choice is made.
export const readAccount = () => readDocument(PATH);

export const writeAccount = (user) => exclusively(PATH, () => writeDocument(PATH, { user }));

// A sign-out or sign-in that came first, in any tab, stands.
export const rewriteUser = (user) =>
  exclusively(PATH, async () => {
    if ((await readAccount())?.user?.id === user.id) await writeDocument(PATH, { user });
  });
