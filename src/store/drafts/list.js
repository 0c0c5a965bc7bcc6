// The summaries of the current scope's stored drafts.
import { createSlice } from '@reduxjs/toolkit';
import {
  deleteDraft,
  listDrafts,
  newestFirst,
  readSummary,
  thumbnailUri,
} from '../../storage/drafts';
import { createTurns } from '../../storage/inTurn';
import { selectScope } from '../account/selectors';
import { showToast } from '../toast';

const NOT_LOADED = { scope: null, status: 'loading', items: [] };

const isSameSummary = (a, b) =>
  a.version === b.version && a.updatedAt === b.updatedAt && a.problem === b.problem;

// Keeping the objects of unchanged drafts keeps their cards from rendering again.
function reuseUnchanged(before, summaries) {
  const known = new Map(before.map((summary) => [summary.id, summary]));
  return summaries.map((summary) => {
    const old = known.get(summary.id);
    return old && isSameSummary(old, summary) ? old : summary;
  });
}

const list = createSlice({
  name: 'drafts',
  initialState: NOT_LOADED,
  reducers: {
    draftsListed: (_, { payload }) => ({ ...payload, status: 'ready' }),
    listingFailed: (_, { payload }) => ({ scope: payload, status: 'failed', items: [] }),
  },
});

const { draftsListed, listingFailed } = list.actions;
export default list.reducer;

// Another scope's drafts never show, not even until the new list has loaded.
export const selectDraftList = (state) =>
  state.drafts.scope === selectScope(state) ? state.drafts : NOT_LOADED;

// In turn, so that a slow listing cannot replace a later one.
const updateList = (read) => (dispatch, getState, kept) => {
  kept.draftListTurns ??= createTurns();
  return kept.draftListTurns(async () => {
    const scope = selectScope(getState());
    const before = selectDraftList(getState());
    try {
      const items = reuseUnchanged(before.items, await read(scope, before));
      dispatch(draftsListed({ scope, items }));
    } catch {
      dispatch(listingFailed(scope));
    }
  });
};

export const refreshDrafts = () => updateList((scope) => listDrafts(scope));

// Reads one draft again, so that an autosave costs the same among 500 drafts as among five.
export const refreshDraft = (id) =>
  updateList(async (scope, { status, items }) => {
    if (status !== 'ready') return listDrafts(scope);
    const summary = await readSummary(scope, id);
    const others = items.filter((item) => item.id !== id);
    return summary ? newestFirst([summary, ...others]) : others;
  });

export const removeDraft = (id) => async (dispatch, getState) => {
  try {
    await deleteDraft(selectScope(getState()), id);
  } catch {
    dispatch(showToast('The draft could not be deleted. Try again.'));
  }
  await dispatch(refreshDraft(id));
};

// Resolves to an address for <Image>, or null.
export const loadThumbnail = (summary) => (_, getState) =>
  thumbnailUri(selectScope(getState()), summary).catch(() => null);
