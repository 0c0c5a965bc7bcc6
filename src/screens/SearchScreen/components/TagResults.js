// The public drawings that carry one tag.
import { DrawingGrid } from '../../../components/DrawingGrid';
import { EmptyState } from '../../../components/EmptyState';
import { useRemoteList } from '../../../hooks/useRemote';
import { useTaggedInfiniteQuery } from '../../../store/community/drawings';

export function TagResults({ term }) {
  const list = useRemoteList(useTaggedInfiniteQuery, { tag: term });
  return (
    <DrawingGrid
      list={list}
      empty={
        <EmptyState
          icon="pricetag-outline"
          title="No drawings with this tag"
          hint="Try another tag."
        />
      }
    />
  );
}
