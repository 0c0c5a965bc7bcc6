// What the rest of the app may ask about the account.

export const selectUser = (state) => state.account?.user ?? null;

// Drafts, queue, cache and library are kept per scope.
export const selectScope = (state) => selectUser(state)?.id ?? 'guest';
