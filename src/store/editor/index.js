// The editor part of the store.

export const reducers = {};
