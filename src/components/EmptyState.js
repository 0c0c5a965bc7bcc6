// Fills a list that has nothing to show, and says what to do next.
import { StyleSheet, Text, View } from 'react-native';
import { colours, sizes, spacing, text } from '../constants/theme';
import { useIsSideways } from '../hooks/useIsSideways';
import { Icon } from './Icon';
import { PillButton } from './PillButton';

export function EmptyState({ icon, title, hint, actionLabel, onAction, children }) {
  // On its side, a phone has room for the icon or for the button.
  const showsIcon = !useIsSideways();
  return (
    <View style={styles.frame}>
      {showsIcon && <Icon name={icon} size={sizes.emptyIcon} colour={colours.disabled} />}
      <Text role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {hint ? <Text style={styles.hint}>{hint}</Text> : null}
      {actionLabel ? (
        <PillButton label={actionLabel} onPress={onAction} style={styles.action} />
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  title: { ...text.title, textAlign: 'center' },
  hint: { ...text.hint, textAlign: 'center', maxWidth: sizes.dialog },
  action: { marginTop: spacing.sm },
});
