// A centred column that scrolls, for a form or a detail.
import { ScrollView, StyleSheet } from 'react-native';
import { sizes, spacing } from '../constants/theme';

export const columnStyle = { alignSelf: 'center', width: '100%', maxWidth: sizes.content };

export function Column(scrollProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.column}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  column: { ...columnStyle, flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
