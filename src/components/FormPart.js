// Gives a control that is not a text field the same label, error and hint as one.
import { StyleSheet, Text, View } from 'react-native';
import { spacing, text } from '../constants/theme';
import { FieldNote } from './FieldNote';

export function FormPart({ label, error, hint, children }) {
  return (
    <View role="group" aria-label={label} style={styles.part}>
      <Text style={text.label}>{label}</Text>
      {children}
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({ part: { gap: spacing.xs } });
