// One line of a menu: an icon, what it does, and a tick box when it is a setting.
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { colours, radii, sizes, spacing, text } from '../../../constants/theme';

export function ActionRow({ icon, label, hint, checked, disabled = false, onPress }) {
  const isSetting = checked !== undefined;
  // The words lie over the button, not in it, so that the hint is no part of its name.
  return (
    <View>
      <Pressable
        role={isSetting ? 'switch' : 'button'}
        aria-label={label}
        aria-checked={checked}
        disabled={disabled}
        onPress={onPress}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      />
      <View style={styles.row}>
        <Icon name={icon} colour={disabled ? colours.disabled : colours.ink} />
        <View style={styles.words}>
          <Text aria-hidden style={[text.body, disabled && styles.faint]}>
            {label}
          </Text>
          {hint ? <Text style={text.caption}>{hint}</Text> : null}
        </View>
        {isSetting && (
          <Icon
            name={checked ? 'checkbox' : 'square-outline'}
            colour={checked ? colours.accent : colours.fieldBorder}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touch,
    paddingVertical: 6,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'none',
  },
  button: { position: 'absolute', inset: 0, borderRadius: radii.sm },
  pressed: { backgroundColor: colours.rule },
  faint: { color: colours.muted },
  words: { flex: 1 },
});
