// Server data for a screen: the cached copy at once, and a fresh one whenever it comes to the front.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/account/selectors';
import { selectCopy } from '../store/community/copies';

function useFreshQuery(useQuery, arg) {
  const query = useQuery(arg);
  const isFocused = useIsFocused();
  const isOnline = useSelector(selectIsOnline);
  const { refetch } = query;
  useEffect(() => {
    if (isFocused && isOnline) refetch();
  }, [isFocused, isOnline, refetch]);
  return query;
}

const failureOf = ({ error, isFetching }) => (isFetching ? undefined : error);

/** `items` is undefined until there is an answer. */
export function useRemoteList(useInfiniteQuery, arg) {
  const query = useFreshQuery(useInfiniteQuery, arg);
  const { currentData, hasNextPage, isFetching, fetchNextPage, refetch } = query;
  const items = useMemo(() => {
    const all = currentData?.pages.flatMap((page) => page.items);
    // Something that moved between two calls can be on both pages.
    return all && [...new Map(all.map((item) => [item.id, item])).values()];
  }, [currentData]);
  return {
    items,
    error: failureOf(query),
    refresh: refetch,
    hasMore: hasNextPage,
    isFetching,
    loadMore: fetchNextPage,
  };
}

/** `record` is undefined until there is an answer, and null once it is gone. */
export function useRemoteRecord(useQuery, kind, id) {
  const query = useFreshQuery(useQuery, id);
  const listed = useSelector((state) => selectCopy(state, kind, id));
  const record = query.currentData === undefined ? listed : query.currentData;
  return { record, error: failureOf(query), refresh: query.refetch };
}
