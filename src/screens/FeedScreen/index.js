// The newest drawings from followed artists and friends.
import { CommunityScreen } from '../../components/CommunityScreen';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { useRemoteList } from '../../hooks/useRemote';
import { useFeedInfiniteQuery } from '../../store/community/drawings';
import { FeedCard } from './components/FeedCard';
import { styles } from './styles';

const renderCard = ({ item }) => <FeedCard drawing={item} />;

export function FeedScreen({ navigation }) {
  const list = useRemoteList(useFeedInfiniteQuery, {});
  return (
    <CommunityScreen style={styles.page}>
      <PagedList
        list={list}
        initialNumToRender={3}
        windowSize={7}
        renderItem={renderCard}
        empty={
          <EmptyState
            icon="images-outline"
            title="Follow artists to fill your feed"
            hint="Find them by a tag or by name."
            actionLabel="Go to Search"
            onAction={() => navigation.navigate('Search')}
          />
        }
      />
    </CommunityScreen>
  );
}
