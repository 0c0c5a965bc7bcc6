// The white bar at the foot of a screen. It holds the main action, and rides above the keyboard.
import { StyleSheet, View } from 'react-native';
import { colours, spacing } from '../constants/theme';
import { columnStyle } from './Column';
import { FieldNote } from './FieldNote';

export function ActionBar({ failure, children }) {
  return (
    <View style={styles.bar}>
      <View style={styles.column}>
        <FieldNote error={failure} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colours.barRule, backgroundColor: colours.card },
  column: {
    ...columnStyle,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
