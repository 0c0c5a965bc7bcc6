// The community part of the store.

export const reducers = {};
