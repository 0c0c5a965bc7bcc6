// The account part of the store.
import account from './slice';

export const reducers = { account };

export { restoreSession as start } from './session';
