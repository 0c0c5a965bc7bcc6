// Signing in and out, and moving the whole app from one account's data to another's.
import {
  fetchOwnUser,
  requestAccountDeletion,
  requestSignIn,
  requestSignOut,
} from '../../services/auth';
import { beginSession, endSession } from '../../services/client';
import { readAccount, writeAccount } from '../../storage/account';
import { readDeviceKey, removeDeviceKey, writeDeviceKey } from '../../storage/deviceKey';
import { removeMediaFiles } from '../../storage/mediaFiles';
import { monitorReach } from '../../sync/reach';
import { accountErased, userChanged } from './actions';
import { selectUser } from './selectors';
import { reachChanged, signInCauseChanged, userRefreshed } from './slice';

/** Ends every call and timer of the account, and leaves what is stored as it is. */
export const disconnect = () => (dispatch, getState, running) => {
  endSession();
  running.stopReach?.();
  running.stopReach = null;
};

/** Takes a newer copy of the signed-in user's record. */
export const profileUpdated = (profile) => async (dispatch, getState) => {
  const known = selectUser(getState());
  if (known?.id !== profile.id) return;
  const user = { ...known, ...profile };
  dispatch(userRefreshed(user));
  // Another tab may have signed out or in since, and that choice stands.
  if ((await readAccount())?.user?.id === user.id) await writeAccount(user);
};

const expire = () => (dispatch) => {
  dispatch(disconnect());
  dispatch(signInCauseChanged('expired'));
};

const connect = (credentials) => (dispatch, getState, running) => {
  beginSession({ ...credentials, onExpired: () => dispatch(expire()) });
  dispatch(reachChanged(true));
  running.stopReach = monitorReach((isOnline) => dispatch(reachChanged(isOnline)));
};

const enterScope = (user) => async (dispatch) => {
  dispatch(userChanged(user));
};

export const restoreSession = () => async (dispatch) => {
  const account = await readAccount();
  await dispatch(enterScope(account?.user ?? null));
  if (!account) dispatch(signInCauseChanged('no-choice'));
  if (!account?.user) return;

  const userId = account.user.id;
  const deviceKey = await readDeviceKey(userId);
  if (!deviceKey) {
    dispatch(expire());
    return;
  }
  dispatch(connect({ userId, deviceKey }));
  // The stored record serves until the server answers.
  fetchOwnUser(userId)
    .then((profile) => dispatch(profileUpdated(profile)))
    .catch(() => {});
};

/** Resolves to `{ isSameUser }`, which is true when only an expired session was renewed. */
export const signIn = (credentials) => async (dispatch, getState) => {
  const { token, user, deviceKey } = await requestSignIn(credentials);
  const previous = selectUser(getState());
  const isSameUser = previous?.id === user.id;
  await writeDeviceKey(user.id, deviceKey);
  await writeAccount(user);
  if (previous && !isSameUser) await removeDeviceKey(previous.id);

  dispatch(disconnect());
  if (isSameUser) dispatch(userRefreshed(user));
  // The screens that `userChanged` wakes make calls at once.
  dispatch(connect({ userId: user.id, deviceKey, token }));
  if (!isSameUser) await dispatch(enterScope(user));
  dispatch(signInCauseChanged(null));
  return { isSameUser };
};

/** The account's drafts and queue stay stored, out of sight, until it signs in again. */
export const continueAsGuest = () => async (dispatch, getState) => {
  const user = selectUser(getState());
  await writeAccount(null);
  if (user) {
    // Sent before the session ends, but not waited for: signing out works offline too.
    requestSignOut().catch(() => {});
    dispatch(disconnect());
    await removeDeviceKey(user.id);
    await dispatch(enterScope(null));
  }
  dispatch(signInCauseChanged(null));
};

export const deleteAccount = (password) => async (dispatch, getState) => {
  const { id } = selectUser(getState());
  await requestAccountDeletion(password);
  dispatch(disconnect());
  await dispatch(continueAsGuest());
  await removeMediaFiles(id);
  dispatch(accountErased(id));
};
