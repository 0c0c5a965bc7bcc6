// A card, row or picture that opens something, and dims while it is pressed.
import { Pressable, StyleSheet } from 'react-native';

export function Tappable({ label, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
