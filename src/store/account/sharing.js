// What the artist does with a synced draft outside the editor: settle, share and delete.
import { deleteCollaborator, putCollaborator } from '../../services/drafts';
import { listFriends } from '../../services/friends';
import { withWorkspace } from '../../storage/workspace';
import { resolveConflict } from '../../sync/conflicts';
import { deleteHere } from '../../sync/deletion';
import { stampOf } from '../../sync/trackedDraft';
import { refreshDraft, refreshDrafts, removeDraft } from '../drafts/list';
import { showToast } from '../toast';
import { selectDraftSync, selectScope } from './selectors';
import { syncDrafts } from './syncing';

/** `choice` is 'mine', 'other' or 'gone', and `shown` the conflict that the artist saw. */
export const settleConflict =
  (id, decision) =>
  async (dispatch, getState, { sync }) => {
    try {
      await sync.queue.run(id, (draft) => resolveConflict(draft, decision));
    } finally {
      await dispatch(refreshDrafts());
      dispatch(syncDrafts({ afresh: true }));
    }
  };

/** A collaborator who deletes a shared draft only leaves it. */
export const discardDraft =
  (id) =>
  async (dispatch, getState, { sync }) => {
    if (!sync) return dispatch(removeDraft(id));
    try {
      await deleteHere(sync.scope, id);
      sync.queue.enqueue(id);
    } catch {
      dispatch(showToast('The draft could not be deleted. Try again.'));
    }
    return dispatch(refreshDraft(id));
  };

/** Resolves to every layer, top first, with the `uri` of a small picture, and the save's `stamp`. */
export const previewLayers = (id, side) => (dispatch, getState) =>
  withWorkspace(selectScope(getState()), id, async ({ engine, record }) => {
    const layers = [];
    for (const layer of record.artwork.layers) {
      const uri = await engine.previews.layerThumbnail(record.artwork, layer, side);
      layers.unshift({ ...layer, uri });
    }
    return { layers, stamp: stampOf(record) };
  });

export const loadFriends = () => () => listFriends();

/** `stamp` names the save whose layers the artist was shown. Only that one may be shared. */
export const inviteFriend =
  (id, { userId, stamp }) =>
  async (dispatch, getState, { sync }) => {
    await sync.queue.syncNow(id, { looksAtServer: true });
    const status = selectDraftSync(getState(), id);
    if (status.syncState !== 'synced') throw new Error('This draft must sync before it is shared.');
    if (status.stamp !== stamp) throw new Error('This draft has changed. Check its layers again.');
    await sync.queue.run(id, async (draft) => {
      const { owner, collaborators } = await putCollaborator(sync.scope, id, userId);
      await draft.update({ owner, collaborators });
    });
  };

export const removeCollaborator =
  (id, userId) =>
  (dispatch, getState, { sync }) =>
    sync.queue.run(id, async (draft) => {
      await deleteCollaborator(sync.scope, id, userId);
      const collaborators = draft.note.collaborators.filter((artist) => artist.id !== userId);
      await draft.update({ collaborators });
    });
