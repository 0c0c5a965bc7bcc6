// What stands below a field: its error, or else its hint.
import { Text } from 'react-native';
import { text } from '../constants/theme';

export function FieldNote({ error, hint }) {
  if (!error) return hint ? <Text style={text.caption}>{hint}</Text> : null;
  return (
    <Text role="alert" style={text.error}>
      {error}
    </Text>
  );
}
