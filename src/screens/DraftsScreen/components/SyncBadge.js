// The icon for a draft's sync state, named by that state.
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../../components/Icon';
import { colours, radii, shadows, sizes, spacing } from '../../../constants/theme';
import { selectDraftSync } from '../../../store/account/selectors';
import { SYNC_ICONS } from '../constants';

export function SyncBadge({ draftId }) {
  const syncState = useSelector((state) => selectDraftSync(state, draftId).syncState);
  return (
    <View accessible role="img" aria-label={syncState} style={styles.badge}>
      <Icon size={sizes.smallIcon} {...SYNC_ICONS[syncState]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...shadows.card,
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colours.card,
    pointerEvents: 'none',
  },
});
