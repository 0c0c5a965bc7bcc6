// One post in a thread.
import { memo } from 'react';
import { Text } from 'react-native';
import { ArtistLink } from '../../../components/ArtistLink';
import { Card } from '../../../components/Card';
import { ReportButton } from '../../../components/ReportButton';
import { Row } from '../../../components/Row';
import { text } from '../../../constants/theme';
import { timeAgo } from '../../../utils/wording';
import { styles } from '../styles';

export const PostCard = memo(function PostCard({ post }) {
  return (
    <Card style={styles.post}>
      <Row spread>
        <ArtistLink artist={post.author} detail={timeAgo(post.createdAt)} />
        <ReportButton targetType="post" targetId={post.id} authorId={post.authorId} />
      </Row>
      <Text selectable style={text.body}>
        {post.body}
      </Text>
    </Card>
  );
});
