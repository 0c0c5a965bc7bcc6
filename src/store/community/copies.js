// A record can sit in several cached lists and on its own. This finds and changes every copy.
import { communityApi } from './api';

const ENDPOINTS = {
  drawing: ['drawing', 'feed', 'tagged', 'artistDrawings', 'entries'],
  challenge: ['challenge', 'challenges'],
  profile: ['profile', 'artistsNamed'],
  thread: ['thread', 'threads'],
};

export const selectCacheEntries = (state) => Object.values(state.community.queries);

function findIn(data, id) {
  const records = data?.pages ? data.pages.flatMap((page) => page.items) : [data];
  return records.find((record) => record?.id === id);
}

const entriesHolding = (state, kind, id) =>
  selectCacheEntries(state).filter(
    ({ endpointName, data }) => ENDPOINTS[kind].includes(endpointName) && findIn(data, id),
  );

/** Lets a detail screen open at once, and offline, on what a list has shown. */
export const selectCopy = (state, kind, id) => findIn(entriesHolding(state, kind, id)[0]?.data, id);

const editEntries = (kind, id, edit) => (dispatch, getState) => {
  for (const { endpointName, originalArgs } of entriesHolding(getState(), kind, id)) {
    dispatch(communityApi.util.updateQueryData(endpointName, originalArgs, edit));
  }
};

export const changeCopies = (kind, id, fields) =>
  editEntries(kind, id, (data) => {
    Object.assign(findIn(data, id), fields);
  });

export const removeCopies = (kind, id) =>
  editEntries(kind, id, (data) => {
    if (!data.pages) return null;
    for (const page of data.pages) page.items = page.items.filter((item) => item.id !== id);
    return undefined;
  });

/** Puts a record that was just made where its detail screen will look. */
export const addCopy = (kind, record) =>
  communityApi.util.upsertQueryEntries([{ endpointName: kind, arg: record.id, value: record }]);
