// The search screen's controls and rows.
import { StyleSheet } from 'react-native';
import { colours, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  controls: {
    gap: spacing.xs,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.barRule,
    backgroundColor: colours.card,
  },
  artist: { flex: 1 },
});
