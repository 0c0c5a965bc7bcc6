// A centred column that scrolls, for a form or a detail.
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../constants/theme';
import { FieldScroll } from './FieldScroll';

export const columnStyle = { alignSelf: 'center', width: '100%', maxWidth: sizes.content };

export function Column({ contentStyle, children }) {
  return (
    <FieldScroll contentContainerStyle={[styles.column, contentStyle]}>{children}</FieldScroll>
  );
}

const styles = StyleSheet.create({
  column: { ...columnStyle, flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
