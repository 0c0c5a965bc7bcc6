// The account part of the store.

export const reducers = {};
