// The layout of the Drafts screen.
import { StyleSheet } from 'react-native';
import { FAB_CLEARANCE } from '../../components/Fab';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  grid: { flexGrow: 1, paddingTop: spacing.sm, paddingBottom: FAB_CLEARANCE },
  starters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  loading: { flexGrow: 1 },
});
