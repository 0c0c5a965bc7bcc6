// A settings-style row that leads somewhere: an icon, a label and a chevron.
import { StyleSheet, Text } from 'react-native';
import { colours, radii, sizes, spacing, text } from '../constants/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export function LinkRow({ icon, title, label = title, disabled = false, onPress }) {
  return (
    <Tappable label={label} disabled={disabled} style={styles.row} onPress={onPress}>
      <Icon name={icon} colour={disabled ? colours.disabled : colours.accent} />
      <Text numberOfLines={2} style={[styles.title, disabled && styles.disabled]}>
        {title}
      </Text>
      <Icon name="chevron-forward" size={sizes.smallIcon} colour={colours.muted} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touch,
    padding: spacing.md,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.card,
  },
  title: { ...text.body, flex: 1 },
  disabled: { color: colours.muted },
});
