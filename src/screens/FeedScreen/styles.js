// The feed's flat cards on a white page.
import { StyleSheet } from 'react-native';
import { colours, spacing, text } from '../../constants/theme';

export const styles = StyleSheet.create({
  page: { backgroundColor: colours.card },
  card: { gap: spacing.xs },
  title: { ...text.body, flex: 1, paddingVertical: spacing.sm },
});
