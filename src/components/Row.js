// Lays its children side by side.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';

/** `spread` pushes the first and last child apart. `wrap` goes on in a new line when full. */
export function Row({ spread = false, wrap = false, style, ...viewProps }) {
  return (
    <View
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', rowGap: spacing.xs },
});
