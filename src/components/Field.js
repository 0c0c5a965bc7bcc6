// A text field with its label above and its error or hint below.
import { StyleSheet, Text, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { colours, radii, sizes, spacing, text } from '../constants/theme';
import { FieldNote } from './FieldNote';

/** Other props, `ref` included, go to the text input. */
export function Field({ label, error, hint, multiline = false, style, ...inputProps }) {
  return (
    <View style={[styles.frame, style]}>
      <Text aria-hidden style={text.label}>
        {label}
      </Text>
      <TextInput
        dense
        mode="outlined"
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        multiline={multiline}
        activeOutlineColor={colours.ink}
        placeholderTextColor={colours.muted}
        outlineStyle={styles.outline}
        style={styles.input}
        contentStyle={multiline ? styles.paragraphs : styles.line}
        {...inputProps}
      />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  outline: { borderRadius: radii.sm },
  input: { backgroundColor: colours.card },
  line: { minHeight: sizes.touch, minWidth: 0 },
  paragraphs: { minHeight: 2 * sizes.touch, paddingTop: spacing.md, paddingBottom: spacing.md },
});
