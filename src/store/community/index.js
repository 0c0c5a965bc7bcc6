// The community part of the store.
import { communityApi } from './api';
import './challenges';
import './drawings';
import './forum';
import { createOfflineCache } from './offlineCache';
import './people';

export const reducers = { [communityApi.reducerPath]: communityApi.reducer };

// A cache of its own for each store.
export const middleware = [communityApi.middleware, (store) => createOfflineCache()(store)];
