// A drawing's page, which is white like the feed.
import { StyleSheet } from 'react-native';
import { colours, spacing, text } from '../../constants/theme';

export const styles = StyleSheet.create({
  page: { backgroundColor: colours.card },
  title: { ...text.heading, flex: 1 },
  owner: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colours.rule,
  },
  actions: { rowGap: spacing.sm },
  action: { flexGrow: 1 },
});
