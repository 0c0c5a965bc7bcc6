// Keeps each account's newest responses in storage, so that screens show offline after a restart.
import { createListenerMiddleware, isAnyOf, isFulfilled } from '@reduxjs/toolkit';
import { readResponses, removeResponses, writeResponses } from '../../storage/responses';
import { whenPenIsUp } from '../../utils/penActivity';
import { accountErased } from '../account/actions';
import { selectScope, selectUser } from '../account/selectors';
import { communityApi } from './api';
import { selectCacheEntries } from './copies';

const KEPT_PER_ENDPOINT = 12;
const KEPT_PAGES = 2;

const firstPages = ({ pages, pageParams }) => ({
  pages: pages.slice(0, KEPT_PAGES),
  pageParams: pageParams.slice(0, KEPT_PAGES),
});

function selectWorthKeeping(state) {
  const counts = {};
  return selectCacheEntries(state)
    .filter(({ data }) => data !== undefined)
    .sort((a, b) => b.fulfilledTimeStamp - a.fulfilledTimeStamp)
    .filter(({ endpointName }) => {
      counts[endpointName] = (counts[endpointName] ?? 0) + 1;
      return counts[endpointName] <= KEPT_PER_ENDPOINT;
    })
    .map(({ endpointName, originalArgs, data }) => ({
      endpointName,
      arg: originalArgs,
      value: data?.pages ? firstPages(data) : data,
    }));
}

function selectStillUnknown(state, responses) {
  return responses.filter(({ endpointName, arg }) => {
    const endpoint = communityApi.endpoints[endpointName];
    return endpoint && endpoint.select(arg)(state).data === undefined;
  });
}

export function createOfflineCache() {
  const listener = createListenerMiddleware();
  // Saving waits for this, or it would replace what is stored with less.
  let restoring = Promise.resolve();

  async function restore({ dispatch, getState }) {
    const user = selectUser(getState());
    const stored = user ? await readResponses(user.id) : [];
    if (selectScope(getState()) !== user?.id) return;
    const responses = selectStillUnknown(getState(), stored);
    dispatch(communityApi.util.upsertQueryEntries(responses, { keepRequestState: true }));
  }

  listener.startListening({
    predicate: (action, state, before) => selectScope(state) !== selectScope(before),
    effect(action, store) {
      store.dispatch(communityApi.util.resetApiState());
      restoring = restore(store);
    },
  });

  const { queryResultPatched } = communityApi.internalActions;
  const isAnswer = (action) => isFulfilled(action) && action.meta.arg?.type === 'query';

  listener.startListening({
    matcher: isAnyOf(isAnswer, queryResultPatched),
    async effect(action, { cancelActiveListeners, getState, pause }) {
      cancelActiveListeners();
      const user = selectUser(getState());
      await pause(restoring.then(whenPenIsUp));
      if (selectScope(getState()) !== user?.id) return;
      await writeResponses(user.id, selectWorthKeeping(getState()));
    },
  });

  listener.startListening({
    actionCreator: accountErased,
    effect: ({ payload: scope }) => removeResponses(scope),
  });

  return listener.middleware;
}
