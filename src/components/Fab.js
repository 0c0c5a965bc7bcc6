// The round button that floats over a list with the screen's main action.
import { Pressable, StyleSheet } from 'react-native';
import { colours, radii, shadows, sizes, spacing } from '../constants/theme';
import { Icon } from './Icon';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FAB_CLEARANCE = sizes.fab + 2 * spacing.lg;

export function Fab({ icon = 'add', label, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.button, style, pressed && styles.pressed]}
      {...pressableProps}
    >
      <Icon name={icon} size={sizes.fab / 2} colour={colours.onAccent} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...shadows.floating,
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: sizes.fab,
    height: sizes.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colours.accent,
  },
  pressed: { backgroundColor: colours.accentText, transform: [{ scale: 0.94 }] },
});
