// The friend requests that wait for the artist's answer.
import { View } from 'react-native';
import { ArtistLink } from '../../../components/ArtistLink';
import { Card } from '../../../components/Card';
import { Heading } from '../../../components/Heading';
import { ServerButton } from '../../../components/ServerButton';
import { useRemoteList } from '../../../hooks/useRemote';
import { useFriendRequestsInfiniteQuery } from '../../../store/community/people';
import { timeAgo } from '../../../utils/wording';
import { styles } from '../styles';
import { FriendAnswer } from './FriendAnswer';

export function FriendRequests() {
  const { items, hasMore, loadMore } = useRemoteList(useFriendRequestsInfiniteQuery, {});
  if (!items?.length) return null;
  return (
    <View style={styles.section}>
      <Heading>Friend requests</Heading>
      {items.map(({ id, requester, createdAt }) => (
        <Card key={id}>
          <ArtistLink artist={requester} detail={timeAgo(createdAt)} />
          <FriendAnswer artist={requester} />
        </Card>
      ))}
      {hasMore ? <ServerButton variant="text" label="More requests" onPress={loadMore} /> : null}
    </View>
  );
}
