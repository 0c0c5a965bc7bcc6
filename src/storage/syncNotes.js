// What sync knows of each draft, and which drafts still have to be deleted on the server.
import { readDocument, removeDocument, writeDocument } from './documents';
import { listFiles } from './files';

const scopeFolder = (scope) => `sync/${scope}`;
const notePath = (scope, id) => `${scopeFolder(scope)}/notes/${id}`;
const deletionPath = (scope, id) => `${scopeFolder(scope)}/deletions/${id}`;

// docs/sync.md explains the fields.
export const BLANK_NOTE = {
  revision: 0,
  saveId: null,
  stamp: null,
  content: null,
  bitmaps: {},
  sent: null,
  arriving: null,
  conflict: null,
  owner: null,
  collaborators: [],
};

export const listNotes = (scope) => listFiles(`${scopeFolder(scope)}/notes`);

export const readNote = async (scope, id) =>
  (await readDocument(notePath(scope, id))) ?? BLANK_NOTE;

export const writeNote = (scope, id, note) => writeDocument(notePath(scope, id), note);

export const removeNote = (scope, id) => removeDocument(notePath(scope, id));

// Apart from the note, so that deleting need not wait for an upload that is under way.
export const markDeleted = (scope, id) => writeDocument(deletionPath(scope, id), true);

export const isMarkedDeleted = async (scope, id) =>
  (await readDocument(deletionPath(scope, id))) === true;

export const unmarkDeleted = (scope, id) => removeDocument(deletionPath(scope, id));

export const listDeletions = (scope) => listFiles(`${scopeFolder(scope)}/deletions`);

export const removeSyncNotes = (scope) => removeDocument(scopeFolder(scope));
