// The icon for a draft's sync state, named by that state.
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { sizes, spacing } from '../../../constants/theme';
import { SYNC_ICONS } from '../constants';
import { cornerDisc } from '../styles';

export function SyncBadge({ syncState }) {
  return (
    <View accessible role="img" aria-label={syncState} style={styles.badge}>
      <Icon size={sizes.smallIcon} {...SYNC_ICONS[syncState]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...cornerDisc,
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    pointerEvents: 'none',
  },
});
