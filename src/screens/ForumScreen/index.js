// The forum's threads, the most recently active first.
import { CommunityScreen } from '../../components/CommunityScreen';
import { EmptyState } from '../../components/EmptyState';
import { FAB_CLEARANCE } from '../../components/Fab';
import { OnlineFab } from '../../components/OnlineFab';
import { PagedList } from '../../components/PagedList';
import { useRemoteList } from '../../hooks/useRemote';
import { useThreadsInfiniteQuery } from '../../store/community/forum';
import { ThreadCard } from './components/ThreadCard';

const listStyle = { paddingBottom: FAB_CLEARANCE };

export function ForumScreen({ navigation }) {
  const list = useRemoteList(useThreadsInfiniteQuery, {});
  const open = ({ id }) => navigation.navigate('Thread', { threadId: id });
  return (
    <CommunityScreen>
      <PagedList
        list={list}
        contentStyle={listStyle}
        renderItem={({ item }) => <ThreadCard thread={item} onPress={() => open(item)} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No threads yet"
            hint="Start one with the + button."
          />
        }
      />
      <OnlineFab label="New thread" onPress={() => navigation.navigate('ThreadCreate')} />
    </CommunityScreen>
  );
}
