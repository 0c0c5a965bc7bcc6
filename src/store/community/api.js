// The community's server data, and the three kinds of endpoint that it is made of.
import { createApi } from '@reduxjs/toolkit/query/react';

const GONE_STATUSES = [403, 404];

async function callService(call) {
  try {
    return { data: await call() };
  } catch ({ status, code, message, details, isOffline }) {
    return { error: { status, code, message, details, isOffline } };
  }
}

export const communityApi = createApi({
  reducerPath: 'community',
  baseQuery: callService,
  // What was seen stays for offline use. A screen asks again whenever it comes to the front.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  tagTypes: ['FriendRequests', 'ArtistDrawings', 'Profile', 'Posts', 'Reports'],
  endpoints: () => ({}),
});

/** A list that loads page by page. `service` gets the query's fields and the `cursor`. */
export const listEndpoint = (build, service, options) =>
  build.infiniteQuery({
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
    query:
      ({ queryArg, pageParam }) =>
      () =>
        service({ ...queryArg, cursor: pageParam }),
    ...options,
  });

/** One record by id. It becomes null once it is gone, so that no cached copy outlives it. */
export const recordEndpoint = (build, service, options) =>
  build.query({
    query: (id) => () =>
      service(id).catch((error) => {
        if (GONE_STATUSES.includes(error.status)) return null;
        throw error;
      }),
    ...options,
  });

/** `onSaved(answer, dispatch, fields)` brings the cached copies up to date. */
export const writeEndpoint = (build, service, { onSaved, ...options } = {}) =>
  build.mutation({
    query: (fields) => () => service(fields),
    onQueryStarted: (fields, { dispatch, queryFulfilled }) =>
      queryFulfilled.then(
        ({ data }) => onSaved?.(data, dispatch, fields),
        // The caller shows the failure.
        () => {},
      ),
    ...options,
  });
