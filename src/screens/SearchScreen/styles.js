// The search screen's controls and rows.
import { StyleSheet } from 'react-native';
import { columnStyle } from '../../components/Column';
import { colours, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  controls: { ...columnStyle, gap: spacing.xs, padding: spacing.lg, paddingTop: spacing.sm },
  bar: { borderBottomWidth: 1, borderBottomColor: colours.barRule, backgroundColor: colours.card },
  artist: { flex: 1 },
});
