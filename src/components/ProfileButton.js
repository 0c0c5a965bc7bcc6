// The avatar in each tab's header. It opens the artist's own profile, or Sign-in for a guest.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { colours, radii, spacing } from '../constants/theme';
import { useRemoteList } from '../hooks/useRemote';
import { selectUser } from '../store/account/selectors';
import { useFriendRequestsInfiniteQuery } from '../store/community/people';
import { counted } from '../utils/wording';
import { Avatar } from './Avatar';
import { PillButton } from './PillButton';
import { RoundButton } from './RoundButton';

function OwnAvatar({ user, onPress }) {
  const waiting = useRemoteList(useFriendRequestsInfiniteQuery, {}).items?.length ?? 0;
  const label = `Your profile${waiting > 0 ? `, ${counted(waiting, 'friend request')}` : ''}`;
  return (
    <RoundButton label={label} onPress={onPress}>
      <Avatar artist={user} />
      {waiting > 0 ? <View style={styles.dot} /> : null}
    </RoundButton>
  );
}

export function ProfileButton() {
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  if (!user) {
    return (
      <PillButton variant="text" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    );
  }
  const open = () => navigation.navigate('Profile', { userId: user.id });
  return <OwnAvatar key={user.id} user={user} onPress={open} />;
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colours.card,
    backgroundColor: colours.accent,
  },
});
