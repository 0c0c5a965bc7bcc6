// The parts above a profile's drawings.
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  identity: { columnGap: spacing.lg },
  words: { flex: 1, gap: spacing.xs },
  counts: { columnGap: spacing.md, rowGap: 0 },
  section: { gap: spacing.sm },
  actions: { rowGap: spacing.sm },
  action: { flexGrow: 1 },
});
