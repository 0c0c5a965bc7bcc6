// One thread in the forum's list.
import { Text } from 'react-native';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { Row } from '../../../components/Row';
import { text } from '../../../constants/theme';
import { counted, threadTitle, timeAgo } from '../../../utils/wording';

export function ThreadCard({ thread, onPress }) {
  const { author, postCount, lastActivityAt } = thread;
  return (
    <Card onPress={onPress}>
      <Text style={text.strong}>{threadTitle(thread)}</Text>
      <Row wrap spread>
        <Text style={text.hint}>
          {author ? `${author.displayName} · ` : ''}
          {timeAgo(lastActivityAt)}
        </Text>
        <Fact icon="chatbubble-outline" label={counted(postCount, 'post')} />
      </Row>
    </Card>
  );
}
