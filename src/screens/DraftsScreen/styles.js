// The layout of the Drafts screen.
import { StyleSheet } from 'react-native';
import { FAB_CLEARANCE } from '../../components/Fab';
import { colours, radii, shadows, spacing } from '../../constants/theme';

/** What keeps a small icon readable in the corner of any picture. */
export const cornerDisc = {
  ...shadows.card,
  padding: spacing.xs,
  borderRadius: radii.pill,
  backgroundColor: colours.card,
};

export const styles = StyleSheet.create({
  grid: { flexGrow: 1, paddingTop: spacing.sm, paddingBottom: FAB_CLEARANCE },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.sm },
  loading: { flexGrow: 1 },
});
