// The white bar at the foot of a screen. It holds the main action, and rides above the keyboard.
import { StyleSheet, Text, View } from 'react-native';
import { colours, spacing, text } from '../constants/theme';
import { columnStyle } from './Column';

export function ActionBar({ failure, children }) {
  return (
    <View style={styles.bar}>
      <View style={styles.column}>
        {failure ? (
          <Text role="alert" style={text.error}>
            {failure}
          </Text>
        ) : null}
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
