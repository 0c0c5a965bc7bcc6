// A thread's title and its reply box.
import { StyleSheet } from 'react-native';
import { colours, radii, sizes, spacing, text } from '../../constants/theme';

export const styles = StyleSheet.create({
  title: { ...text.heading, flex: 1 },
  post: { gap: spacing.xs, paddingTop: spacing.sm },
  replyRow: { alignItems: 'flex-end' },
  reply: {
    ...text.body,
    flex: 1,
    minHeight: sizes.touch,
    maxHeight: 3 * sizes.touch,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm + 2,
    paddingBottom: spacing.sm + 2,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colours.fieldBorder,
  },
});
