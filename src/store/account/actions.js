// What the account part announces to the rest of the store.
import { createAction } from '@reduxjs/toolkit';

/** The scope has changed. The payload is the user, or null for a guest. */
export const userChanged = createAction('account/userChanged');

/** An account was deleted, so what is stored for it should go. The payload is its scope. */
export const accountErased = createAction('account/erased');
