// A small icon with a few grey words, such as a count or a time.
import { StyleSheet, Text } from 'react-native';
import { colours, sizes, spacing, text } from '../constants/theme';
import { Icon } from './Icon';
import { Row } from './Row';

export function Fact({ icon, label, ...viewProps }) {
  return (
    <Row style={styles.fact} {...viewProps}>
      <Icon name={icon} size={sizes.smallIcon} colour={colours.muted} />
      <Text style={styles.label}>{label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { columnGap: spacing.xs, maxWidth: '100%' },
  label: { ...text.hint, flexShrink: 1 },
});
