// The tools part of the store.

export const reducers = {};
