// The camera's view and the note below it.
import { StyleSheet } from 'react-native';
import { colours, spacing, text } from '../../constants/theme';

export const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center', backgroundColor: colours.surround },
  camera: { flex: 1 },
  library: { marginTop: spacing.sm },
  note: { ...text.hint, textAlign: 'center' },
});
