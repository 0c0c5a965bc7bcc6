// Follows an artist, or stops following them.
import { useSetFollowingMutation } from '../store/community/people';
import { ServerButton } from './ServerButton';

export function FollowButton({ profile: { id, following }, style }) {
  const [setFollowing] = useSetFollowingMutation();
  return (
    <ServerButton
      label={following ? 'Following' : 'Follow'}
      variant={following ? 'secondary' : 'follow'}
      style={style}
      onPress={() => setFollowing({ userId: id, following: !following }).unwrap()}
    />
  );
}
