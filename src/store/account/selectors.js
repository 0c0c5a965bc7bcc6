// What the rest of the app may ask about the account.

export const GUEST_SCOPE = 'guest';

const NEVER_SYNCED = { syncState: 'local', isShared: false, isOwner: true };

export const selectUser = (state) => state.account?.user ?? null;

// Drafts, queue, cache and library are kept per scope.
export const selectScope = (state) => selectUser(state)?.id ?? GUEST_SCOPE;

// False too while the server is slow or unreachable.
export const selectIsOnline = (state) => state.account.isOnline;

export const selectNeedsSignIn = (state) => state.account.signInCause !== null;

export const selectIsExpired = (state) => state.account.signInCause === 'expired';

export const selectCanSync = (state) =>
  Boolean(selectUser(state)) && selectIsOnline(state) && !selectIsExpired(state);

export const selectGuestWork = (state) => state.account.guestWork;

// `isShared` is true for the owner of a draft with collaborators as well as for them.
export const selectDraftSync = (state, draftId) => state.draftSync?.[draftId] ?? NEVER_SYNCED;

export const selectDraftStatuses = (state) => state.draftSync;

export const selectUnsyncedCount = (state) =>
  Object.values(state.draftSync).filter(
    ({ isStored, syncState }) => isStored && syncState !== 'synced',
  ).length;

export const selectIsSharedDraft = (state, draftId) => selectDraftSync(state, draftId).isShared;
