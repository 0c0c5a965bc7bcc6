// Lines above the grid about drafts that are on their way, or that could not be synced.
import { StyleSheet, Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Fact } from '../../../components/Fact';
import { PillButton } from '../../../components/PillButton';
import { colours, radii, spacing, text } from '../../../constants/theme';
import { selectDraftStatuses, selectIsOnline } from '../../../store/account/selectors';
import { syncDrafts } from '../../../store/account/syncing';

export function SyncNotices() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const statuses = Object.values(useSelector(selectDraftStatuses));
  const problems = [...new Set(statuses.map(({ problem }) => problem).filter(Boolean))];

  if (!isOnline) {
    return (
      <Fact
        role="status"
        icon="cloud-offline-outline"
        label="Offline. Changes sync when you're back."
      />
    );
  }
  return (
    <>
      {statuses.some(({ isArriving }) => isArriving) && (
        <Fact role="status" icon="cloud-download-outline" label="Getting your drafts…" />
      )}
      {problems.length > 0 && (
        <View style={styles.problem}>
          <Text style={styles.words}>Not everything is synced. {problems.join(' ')}</Text>
          <PillButton
            variant="text"
            label="Retry"
            onPress={() => dispatch(syncDrafts({ afresh: true }))}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  problem: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colours.warningTint,
  },
  words: { ...text.small, flex: 1, color: colours.warning },
});
