// Accepts or declines one person's friend request.
import { Row } from '../../../components/Row';
import { ServerButton } from '../../../components/ServerButton';
import { useAnswerFriendMutation } from '../../../store/community/people';
import { styles } from '../styles';

export function FriendAnswer({ artist }) {
  const [answerFriend] = useAnswerFriendMutation();
  const button = (label, answer, variant) => (
    <ServerButton
      label={label}
      accessibilityLabel={`${label} ${artist.displayName}`}
      variant={variant}
      style={styles.action}
      onPress={() => answerFriend({ userId: artist.id, answer }).unwrap()}
    />
  );
  return (
    <Row wrap style={styles.actions}>
      {button('Accept', 'accept', 'primary')}
      {button('Decline', 'decline', 'secondary')}
    </Row>
  );
}
