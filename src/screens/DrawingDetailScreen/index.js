// One published drawing, with its likes, tags and challenge, and what its owner can do to it.
import { useSelector } from 'react-redux';
import { ArtistLink } from '../../components/ArtistLink';
import { ChoiceChip } from '../../components/ChoiceChip';
import { Column } from '../../components/Column';
import { CommunityScreen } from '../../components/CommunityScreen';
import { Heading } from '../../components/Heading';
import { LikeButton } from '../../components/LikeButton';
import { LinkRow } from '../../components/LinkRow';
import { Pending } from '../../components/Pending';
import { frameShape, Picture } from '../../components/Picture';
import { ReportButton } from '../../components/ReportButton';
import { Row } from '../../components/Row';
import { ServerButton } from '../../components/ServerButton';
import { useEnterChallenge } from '../../hooks/useEnterChallenge';
import { useRemoteRecord } from '../../hooks/useRemote';
import { selectScope } from '../../store/account/selectors';
import { useDrawingQuery } from '../../store/community/drawings';
import { timeAgo } from '../../utils/wording';
import { OwnerActions } from './components/OwnerActions';
import { styles } from './styles';

function Details({ drawing, navigation }) {
  const { id, ownerId, title, tags, challenge, finishChallengeId, imageKey, thumbKey } = drawing;
  const isOwn = useSelector(selectScope) === ownerId;
  const enter = useEnterChallenge();
  const search = (tag) => navigation.popTo('Tabs', { screen: 'Search', params: { tag } });
  return (
    <Column>
      <Row spread>
        <ArtistLink artist={drawing.artist} detail={timeAgo(drawing.createdAt)} />
        <ReportButton targetType="drawing" targetId={id} authorId={ownerId} />
      </Row>
      <Picture imageKey={imageKey} thumbKey={thumbKey} label={title} style={frameShape(drawing)} />
      <Row>
        <Heading style={styles.title}>{title}</Heading>
        <LikeButton drawing={drawing} />
      </Row>
      {tags.length > 0 ? (
        <Row wrap>
          {tags.map((tag) => (
            <ChoiceChip key={tag} label={`#${tag}`} onPress={() => search(tag)} />
          ))}
        </Row>
      ) : null}
      {challenge ? (
        <LinkRow
          icon="trophy-outline"
          title={`Entry in ${challenge.title}`}
          onPress={() => navigation.push('ChallengeDetail', { challengeId: challenge.id })}
        />
      ) : null}
      {finishChallengeId ? (
        <ServerButton label="Finish this" onPress={() => enter(finishChallengeId)} />
      ) : null}
      {isOwn ? <OwnerActions drawing={drawing} /> : null}
    </Column>
  );
}

export function DrawingDetailScreen({ navigation, route }) {
  const remote = useRemoteRecord(useDrawingQuery, 'drawing', route.params.drawingId);
  return (
    <CommunityScreen style={styles.page}>
      {remote.record ? (
        <Details drawing={remote.record} navigation={navigation} />
      ) : (
        <Pending remote={remote} name="drawing" />
      )}
    </CommunityScreen>
  );
}
