// The moderators' queue of open reports, oldest first.
import { CommunityScreen } from '../../components/CommunityScreen';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { useRemoteList } from '../../hooks/useRemote';
import { useReportsInfiniteQuery } from '../../store/community/forum';
import { ReportCard } from './components/ReportCard';

const renderReport = ({ item }) => <ReportCard report={item} />;

export function ReportsScreen() {
  const list = useRemoteList(useReportsInfiniteQuery, {});
  return (
    <CommunityScreen>
      <PagedList
        list={list}
        renderItem={renderReport}
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            title="No open reports"
            hint="Reported drawings, threads and posts wait here."
          />
        }
      />
    </CommunityScreen>
  );
}
