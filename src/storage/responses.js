// One account's cached server responses. A cache that cannot be read or written only costs a reload.
import { readDocument, removeDocument, writeDocument } from './documents';

const pathOf = (scope) => `responses/${scope}`;

export const readResponses = async (scope) =>
  (await readDocument(pathOf(scope)).catch(() => null)) ?? [];

export const writeResponses = (scope, responses) =>
  writeDocument(pathOf(scope), responses).catch(() => {});

export const removeResponses = (scope) => removeDocument(pathOf(scope));
