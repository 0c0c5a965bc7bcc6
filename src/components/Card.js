// The white, softly shadowed surface that lists and details are made of.
import { StyleSheet, View } from 'react-native';
import { colours, radii, shadows, spacing } from '../constants/theme';
import { Tappable } from './Tappable';

/** With `onPress` the whole card is one button. */
export function Card({ style, ...props }) {
  const Surface = props.onPress ? Tappable : View;
  return <Surface style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colours.card,
  },
});
