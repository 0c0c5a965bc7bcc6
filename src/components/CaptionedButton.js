// An icon over a short caption, for rows of actions whose icons alone would be a riddle.
import { Pressable, StyleSheet, Text } from 'react-native';
import { Icon } from './Icon';
import { selectionProps } from './selectionProps';
import { colours, radii, sizes, text } from '../constants/theme';

export function CaptionedButton({ icon, label, caption = label, active, primary, onPress }) {
  const restingColour = active ? colours.selectedText : colours.ink;
  const colour = primary ? colours.onAccent : restingColour;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        active && styles.active,
        pressed && styles.pressed,
        primary && [styles.primary, pressed && styles.primaryPressed],
      ]}
      {...selectionProps(active)}
    >
      <Icon name={icon} size={22} colour={colour} filled={active} />
      <Text numberOfLines={1} maxFontSizeMultiplier={1.2} style={[text.tab, { color: colour }]}>
        {caption}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: sizes.touch,
    minHeight: sizes.roundButton,
    paddingHorizontal: 2,
    borderRadius: radii.sm,
  },
  active: { backgroundColor: colours.selected },
  primary: { backgroundColor: colours.accentText },
  primaryPressed: { opacity: 0.7 },
  pressed: { backgroundColor: colours.rule },
});
