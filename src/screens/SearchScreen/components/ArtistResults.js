// The artists whose display name starts with what was typed.
import { ArtistLink } from '../../../components/ArtistLink';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FollowButton } from '../../../components/FollowButton';
import { PagedList } from '../../../components/PagedList';
import { Row } from '../../../components/Row';
import { useRemoteList } from '../../../hooks/useRemote';
import { useArtistsNamedInfiniteQuery } from '../../../store/community/people';
import { counted } from '../../../utils/wording';
import { styles } from '../styles';

const renderArtist = ({ item: profile }) => (
  <Card>
    <Row>
      <ArtistLink
        artist={profile}
        detail={counted(profile.drawingCount, 'drawing')}
        style={styles.artist}
      />
      {profile.friendState === 'self' ? null : <FollowButton profile={profile} />}
    </Row>
  </Card>
);

export function ArtistResults({ term }) {
  const list = useRemoteList(useArtistsNamedInfiniteQuery, { name: term });
  return (
    <PagedList
      list={list}
      renderItem={renderArtist}
      empty={
        <EmptyState
          icon="person-outline"
          title="No artists with this name"
          hint="Check how their display name starts."
        />
      }
    />
  );
}
