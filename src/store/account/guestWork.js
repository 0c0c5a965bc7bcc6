// Moves what a guest made on this device into the account that has just signed in, if asked to.
import { listDrafts, moveDraft } from '../../storage/drafts';
import { readLibrary, removeLibrary } from '../../sync/library';
import { refreshDrafts } from '../drafts/list';
import { changeLibrary, loadLibrary } from './librarySync';
import { GUEST_SCOPE, selectScope } from './selectors';
import { guestWorkChanged } from './slice';
import { syncDrafts } from './syncing';

const listGuestDrafts = async () =>
  (await listDrafts(GUEST_SCOPE)).filter(({ damaged }) => !damaged);

/** `draftToPublish` is the id of the guest's draft whose Publish screen asked for the sign-in. */
export const offerGuestWork = (draftToPublish) => async (dispatch) => {
  const draftCount = (await listGuestDrafts()).length;
  const { brushes, palette } = await readLibrary(GUEST_SCOPE);
  const hasLibrary = brushes.length + palette.length > 0;
  if (draftCount > 0 || hasLibrary)
    dispatch(guestWorkChanged({ draftCount, hasLibrary, draftToPublish }));
};

export const leaveGuestWork = () => guestWorkChanged(null);

export const takeGuestWork = () => async (dispatch, getState) => {
  const scope = selectScope(getState());
  try {
    const { brushes, palette } = await readLibrary(GUEST_SCOPE);
    const changes = [...brushes.map((brush) => ({ brush })), ...palette.map((add) => ({ add }))];
    await dispatch(changeLibrary(changes));
    await removeLibrary(GUEST_SCOPE);
    await dispatch(loadLibrary());
    for (const { id } of await listGuestDrafts()) await moveDraft(GUEST_SCOPE, id, scope);
    dispatch(guestWorkChanged(null));
  } finally {
    await dispatch(refreshDrafts());
    dispatch(syncDrafts());
  }
};
