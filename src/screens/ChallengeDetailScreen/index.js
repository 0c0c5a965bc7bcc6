// One challenge: its prompt, its picture and its entries, and the way in.
import { ActionBar } from '../../components/ActionBar';
import { CommunityScreen } from '../../components/CommunityScreen';
import { DrawingGrid } from '../../components/DrawingGrid';
import { EmptyState } from '../../components/EmptyState';
import { Pending } from '../../components/Pending';
import { ServerButton } from '../../components/ServerButton';
import { useEnterChallenge } from '../../hooks/useEnterChallenge';
import { useRemoteList, useRemoteRecord } from '../../hooks/useRemote';
import { useChallengeQuery, useEntriesInfiniteQuery } from '../../store/community/challenges';
import { ChallengeSummary } from './components/ChallengeSummary';

export function ChallengeDetailScreen({ route }) {
  const { challengeId } = route.params;
  const remote = useRemoteRecord(useChallengeQuery, 'challenge', challengeId);
  const entries = useRemoteList(useEntriesInfiniteQuery, { challengeId });
  const enter = useEnterChallenge();
  const challenge = remote.record;
  if (!challenge) {
    return (
      <CommunityScreen>
        <Pending remote={remote} name="challenge" />
      </CommunityScreen>
    );
  }

  const isOpen = challenge.state === 'open';
  return (
    <CommunityScreen>
      <DrawingGrid
        list={entries}
        intro={<ChallengeSummary challenge={challenge} />}
        heading="Entries"
        empty={
          <EmptyState
            icon="images-outline"
            title={isOpen ? 'No entries yet' : 'No entries'}
            hint={isOpen ? 'Tap Enter to draw the first.' : null}
          />
        }
        onRefresh={remote.refresh}
      />
      <ActionBar>
        <ServerButton
          label="Enter"
          variant={isOpen ? 'primary' : 'secondary'}
          onPress={() => enter(challengeId)}
        />
      </ActionBar>
    </CommunityScreen>
  );
}
