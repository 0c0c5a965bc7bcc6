// The open challenges, with a filter by type.
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { ChallengeCard } from '../../components/ChallengeCard';
import { ChoiceChip } from '../../components/ChoiceChip';
import { CommunityScreen } from '../../components/CommunityScreen';
import { EmptyState } from '../../components/EmptyState';
import { OnlineFab } from '../../components/OnlineFab';
import { PagedList } from '../../components/PagedList';
import { CHALLENGE_LOOKS } from '../../constants/community';
import { useRemoteList } from '../../hooks/useRemote';
import { useChallengesInfiniteQuery } from '../../store/community/challenges';
import { styles } from './styles';

const FILTERS = [[undefined, { label: 'All' }], ...Object.entries(CHALLENGE_LOOKS)];

export function ChallengesScreen({ navigation }) {
  const [type, setType] = useState();
  const list = useRemoteList(useChallengesInfiniteQuery, { type });
  const open = ({ id }) => navigation.navigate('ChallengeDetail', { challengeId: id });
  return (
    <CommunityScreen>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.filterBar}
        contentContainerStyle={styles.filters}
      >
        {FILTERS.map(([choice, { label }]) => (
          <ChoiceChip
            key={label}
            label={label}
            selected={choice === type}
            onPress={() => setType(choice)}
          />
        ))}
      </ScrollView>
      <PagedList
        list={list}
        contentStyle={styles.list}
        renderItem={({ item }) => <ChallengeCard challenge={item} onPress={() => open(item)} />}
        empty={
          <EmptyState
            icon="trophy-outline"
            title={type ? `No open ${type} challenges` : 'No open challenges'}
            hint="Start one with the + button."
          />
        }
      />
      <OnlineFab
        label="New challenge"
        onPress={() => navigation.navigate('ChallengeCreate', { type })}
      />
    </CommunityScreen>
  );
}
