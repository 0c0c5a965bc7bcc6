// Signing in and out, and moving the whole app from one account's data to another's.
import {
  fetchOwnUser,
  requestAccountDeletion,
  requestPasswordChange,
  requestSignIn,
  requestSignOut,
} from '../../services/auth';
import { beginSession, endSession } from '../../services/client';
import { readAccount, rewriteUser, writeAccount } from '../../storage/account';
import { readDeviceKey, removeDeviceKey, writeDeviceKey } from '../../storage/deviceKey';
import { eraseScope } from '../../sync/eraseScope';
import { monitorReach } from '../../sync/reach';
import { closeEditor } from '../editor';
import { accountErased, userChanged } from './actions';
import { offerGuestWork } from './guestWork';
import { loadLibrary } from './librarySync';
import { selectUser } from './selectors';
import { reachChanged, signInCauseChanged, userRefreshed } from './slice';
import { resumeSync, startSync, stopSync, syncEverything } from './syncing';

const hangUp = () => (dispatch, getState, running) => {
  endSession();
  running.stopReach?.();
  running.stopReach = null;
};

/** Ends every call and timer of the account. Resolves once nothing more will be stored for it. */
export const disconnect = () => (dispatch) => {
  dispatch(hangUp());
  return dispatch(stopSync());
};

/** Takes a newer copy of the signed-in user's record. */
export const profileUpdated = (profile) => async (dispatch, getState) => {
  const known = selectUser(getState());
  if (known?.id !== profile.id) return;
  const user = { ...known, ...profile };
  dispatch(userRefreshed(user));
  await rewriteUser(user);
};

const expire = () => (dispatch) => {
  dispatch(hangUp());
  dispatch(signInCauseChanged('expired'));
};

const connect = (credentials) => (dispatch, getState, running) => {
  dispatch(hangUp());
  beginSession({ ...credentials, onExpired: () => dispatch(expire()) });
  dispatch(reachChanged(true));
  running.stopReach = monitorReach((isOnline) => {
    dispatch(reachChanged(isOnline));
    if (isOnline) dispatch(resumeSync());
  });
};

const enterScope = (user) => async (dispatch) => {
  dispatch(stopSync());
  dispatch(userChanged(user));
  if (user) dispatch(startSync());
  await dispatch(loadLibrary());
};

// The editor's drawing belongs to the scope that is about to be left.
const leaveEditor = () => async (dispatch, getState) => {
  if (getState().editor.status === 'closed') return;
  const { saved } = await dispatch(closeEditor());
  if (!saved) throw new Error('Your open drawing could not be saved. Go back to it first.');
};

export const restoreSession = () => async (dispatch) => {
  const account = await readAccount();
  const user = account?.user ?? null;
  const deviceKey = user && (await readDeviceKey(user.id));
  if (deviceKey) dispatch(connect({ userId: user.id, deviceKey }));
  await dispatch(enterScope(user));
  if (!account) dispatch(signInCauseChanged('no-choice'));
  if (user && !deviceKey) dispatch(expire());
  if (!deviceKey) return;
  // The stored record serves until the server answers.
  fetchOwnUser(user.id)
    .then((profile) => dispatch(profileUpdated(profile)))
    .catch(() => {});
};

/** Resolves to `{ isSameUser }`, which is true when only an expired session was renewed. */
export const signIn =
  (credentials, { draftToPublish } = {}) =>
  async (dispatch, getState) => {
    const { token, user, deviceKey } = await requestSignIn(credentials);
    const previous = selectUser(getState());
    const isSameUser = previous?.id === user.id;
    if (!isSameUser) await dispatch(leaveEditor());
    await writeDeviceKey(user.id, deviceKey);
    await writeAccount(user);
    if (previous && !isSameUser) await removeDeviceKey(previous.id);

    // First, since the screens that `userChanged` wakes make calls at once.
    dispatch(connect({ userId: user.id, deviceKey, token }));
    dispatch(signInCauseChanged(null));
    if (isSameUser) {
      dispatch(userRefreshed(user));
      dispatch(syncEverything());
    } else {
      await dispatch(enterScope(user));
      await dispatch(offerGuestWork(draftToPublish));
    }
    return { isSameUser };
  };

/** Signs out. The account's drafts and queue stay stored, out of sight, until it signs in again. */
export const continueAsGuest = () => async (dispatch, getState) => {
  const user = selectUser(getState());
  if (user) await dispatch(leaveEditor());
  await writeAccount(null);
  if (user) {
    // Sent before the session ends, but not waited for: signing out works offline too.
    requestSignOut().catch(() => {});
    dispatch(hangUp());
    await dispatch(enterScope(null));
    await removeDeviceKey(user.id);
  }
  dispatch(signInCauseChanged(null));
};

export const changePassword = (passwords) => () => requestPasswordChange(passwords);

export const deleteAccount = (password) => async (dispatch, getState) => {
  const { id: scope } = selectUser(getState());
  await requestAccountDeletion(password);
  const stopped = dispatch(disconnect());
  await dispatch(continueAsGuest());
  await stopped;
  await eraseScope(scope);
  dispatch(accountErased(scope));
};
