// The layout of the Drafts screen.
import { StyleSheet } from 'react-native';
import { FAB_CLEARANCE } from '../../components/Fab';
import { colours, radii, shadows, sizes, spacing } from '../../constants/theme';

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
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.roundButton,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.sm },
  starters: { flexDirection: 'row', columnGap: spacing.md },
  loading: { flexGrow: 1 },
});
