// The filter bar and the list of challenges.
import { StyleSheet } from 'react-native';
import { FAB_CLEARANCE } from '../../components/Fab';
import { colours, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  filterBar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderBottomColor: colours.barRule,
    backgroundColor: colours.card,
  },
  filters: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  list: { paddingBottom: FAB_CLEARANCE },
});
