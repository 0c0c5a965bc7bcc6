// Finds public drawings by tag, and artists by display name.
import { View } from 'react-native';
import { ChoiceChip } from '../../components/ChoiceChip';
import { Column } from '../../components/Column';
import { CommunityScreen } from '../../components/CommunityScreen';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { Row } from '../../components/Row';
import { ArtistResults } from './components/ArtistResults';
import { TagResults } from './components/TagResults';
import { MODES } from './constants';
import { styles } from './styles';
import { useSearch } from './useSearch';

export function SearchScreen({ route }) {
  const search = useSearch(route.params);
  const { mode, term } = search;
  const Results = mode === 'tag' ? TagResults : ArtistResults;
  return (
    <CommunityScreen>
      <View style={styles.bar}>
        <View style={styles.controls}>
          <Row>
            {Object.entries(MODES).map(([choice, { chip, icon }]) => (
              <ChoiceChip
                key={choice}
                label={chip}
                icon={icon}
                selected={choice === mode}
                onPress={() => search.setMode(choice)}
              />
            ))}
          </Row>
          <Field
            label={MODES[mode].field}
            value={search.typed}
            error={search.error}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            onChangeText={search.setTyped}
            onSubmitEditing={search.submit}
          />
        </View>
      </View>
      {term ? (
        <Results key={term} term={term} />
      ) : (
        <Column>
          <EmptyState icon="search-outline" {...MODES[mode].invitation} />
        </Column>
      )}
    </CommunityScreen>
  );
}
