// The follow and friend buttons on someone else's profile.
import { Text } from 'react-native';
import { ConfirmedButton } from '../../../components/ConfirmedButton';
import { FollowButton } from '../../../components/FollowButton';
import { Row } from '../../../components/Row';
import { ServerButton } from '../../../components/ServerButton';
import { text } from '../../../constants/theme';
import { useAskFriendMutation, useEndFriendshipMutation } from '../../../store/community/people';
import { styles } from '../styles';
import { FriendAnswer } from './FriendAnswer';

const WAYS_OUT = {
  sent: (name) => ({
    label: 'Request sent',
    question: { title: `Withdraw your request to ${name}?`, confirmLabel: 'Withdraw' },
  }),
  friends: (name) => ({
    label: 'Friends',
    icon: 'check',
    question: {
      title: `Unfriend ${name}?`,
      message: "You stop seeing each other's friends-only drawings and shared drafts.",
      confirmLabel: 'Unfriend',
    },
  }),
};

export function Relation({ profile }) {
  const [askFriend] = useAskFriendMutation();
  const [endFriendship] = useEndFriendshipMutation();
  const { id: userId, displayName, friendState } = profile;
  return (
    <>
      <Row wrap style={styles.actions}>
        <FollowButton profile={profile} style={styles.action} />
        {friendState === 'none' ? (
          <ServerButton
            label="Add friend"
            variant="secondary"
            style={styles.action}
            onPress={() => askFriend({ userId }).unwrap()}
          />
        ) : null}
        {friendState in WAYS_OUT ? (
          <ConfirmedButton
            style={styles.action}
            onConfirm={() => endFriendship({ userId }).unwrap()}
            {...WAYS_OUT[friendState](displayName)}
          />
        ) : null}
      </Row>
      {friendState === 'received' ? (
        <>
          <Text style={text.label}>{displayName} wants to be your friend</Text>
          <FriendAnswer artist={profile} />
        </>
      ) : null}
    </>
  );
}
