// An artist's profile and published drawings.
import { CommunityScreen } from '../../components/CommunityScreen';
import { DrawingGrid } from '../../components/DrawingGrid';
import { EmptyState } from '../../components/EmptyState';
import { Pending } from '../../components/Pending';
import { useRemoteList } from '../../hooks/useRemote';
import { useArtistDrawingsInfiniteQuery } from '../../store/community/drawings';
import { FriendRequests } from './components/FriendRequests';
import { OwnLinks } from './components/OwnLinks';
import { ProfileCard } from './components/ProfileCard';
import { Relation } from './components/Relation';
import { useProfile } from './useProfile';

export function ProfileScreen({ route }) {
  const { userId } = route.params;
  const { profile, isOwn, remote } = useProfile(userId);
  const drawings = useRemoteList(useArtistDrawingsInfiniteQuery, { userId });
  if (!profile) {
    return (
      <CommunityScreen>
        <Pending remote={remote} name="profile" />
      </CommunityScreen>
    );
  }

  const intro = (
    <>
      <ProfileCard profile={profile}>{isOwn ? null : <Relation profile={profile} />}</ProfileCard>
      {isOwn ? <FriendRequests /> : null}
      {isOwn ? <OwnLinks profile={profile} /> : null}
    </>
  );
  const hint = isOwn ? 'Open a draft and tap Publish to show it here.' : null;
  return (
    <CommunityScreen>
      <DrawingGrid
        list={drawings}
        intro={intro}
        heading="Drawings"
        empty={<EmptyState icon="images-outline" title="No drawings yet" hint={hint} />}
        onRefresh={remote.refresh}
      />
    </CommunityScreen>
  );
}
