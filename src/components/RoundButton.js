// A round icon button. Its label is spoken, not shown.
import { Pressable, StyleSheet } from 'react-native';
import { colours, radii, sizes } from '../constants/theme';
import { Icon } from './Icon';
import { selectionProps } from './selectionProps';

/** `children` take the icon's place, for a swatch or an avatar. */
export function RoundButton({
  icon,
  label,
  active,
  disabled = false,
  size = sizes.touch,
  colour = active ? colours.accent : colours.ink,
  style,
  children,
  ...pressableProps
}) {
  const side = Math.max(size, sizes.touch);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.button,
        { width: side, height: side },
        style,
        active && styles.active,
        pressed && styles.pressed,
      ]}
      {...selectionProps(active)}
      {...pressableProps}
    >
      {children ?? (
        <Icon name={icon} filled={active} colour={disabled ? colours.disabled : colour} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  active: { backgroundColor: colours.accentTint },
  pressed: { backgroundColor: colours.rule, transform: [{ scale: 0.94 }] },
});
