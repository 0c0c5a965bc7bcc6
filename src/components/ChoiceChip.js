// A pill that picks a filter or an option. It looks slimmer than the area that takes the tap.
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { colours, radii, sizes, spacing, text } from '../constants/theme';
import { Icon } from './Icon';
import { selectionProps } from './selectionProps';

export function ChoiceChip({ label, icon, selected, disabled = false, style, ...pressableProps }) {
  const colour = selected ? colours.selectedText : colours.ink;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled, style]}
      {...selectionProps(selected)}
      {...pressableProps}
    >
      {({ pressed }) => (
        <View style={[styles.pill, selected && styles.selected, pressed && styles.pressed]}>
          {icon ? (
            <Icon name={icon} size={sizes.smallIcon} colour={colour} filled={selected} />
          ) : null}
          <Text numberOfLines={1} style={[styles.label, { color: colour }]}>
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.card,
  },
  label: { ...text.label, flexShrink: 1 },
  selected: { backgroundColor: colours.selected, borderColor: colours.selectedText },
  pressed: { backgroundColor: colours.rule },
  disabled: { opacity: 0.45 },
});
