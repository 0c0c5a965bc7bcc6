// Remembers who uses this device: `{ user }`, with a null user for someone who chose to be a guest.
import { readDocument, writeDocument } from './documents';

const PATH = 'account';

// Null until the first choice is made.
export const readAccount = () => readDocument(PATH);

export const writeAccount = (user) => writeDocument(PATH, { user });
