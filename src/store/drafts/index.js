// The drafts part of the store.

export const reducers = {};
