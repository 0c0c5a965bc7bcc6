// A forum thread: its posts, oldest first, above the box for a reply.
import { CommunityScreen } from '../../components/CommunityScreen';
import { EmptyState } from '../../components/EmptyState';
import { Heading } from '../../components/Heading';
import { LeaveQuestion } from '../../components/LeaveQuestion';
import { PagedList } from '../../components/PagedList';
import { Pending } from '../../components/Pending';
import { ReportButton } from '../../components/ReportButton';
import { Row } from '../../components/Row';
import { threadTitle } from '../../utils/wording';
import { PostCard } from './components/PostCard';
import { ReplyBox } from './components/ReplyBox';
import { styles } from './styles';
import { useThread } from './useThread';

const renderCard = ({ item }) => <PostCard post={item} />;

export function ThreadScreen({ route }) {
  const { remote, posts, form, listProps } = useThread(route.params.threadId);
  const thread = remote.record;
  return (
    <CommunityScreen>
      {thread ? (
        <PagedList
          list={posts}
          renderItem={renderCard}
          header={
            <Row>
              <Heading style={styles.title}>{threadTitle(thread)}</Heading>
              <ReportButton targetType="thread" targetId={thread.id} authorId={thread.authorId} />
            </Row>
          }
          empty={<EmptyState icon="chatbubble-outline" title="No posts to show" />}
          onRefresh={remote.refresh}
          {...listProps}
        />
      ) : (
        <Pending remote={remote} name="thread" />
      )}
      {thread || form.isUnsaved ? <ReplyBox form={form} /> : null}
      <LeaveQuestion isUnsaved={form.isUnsaved} />
    </CommunityScreen>
  );
}
