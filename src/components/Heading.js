// The heading of a part of a screen.
import { Text } from 'react-native';
import { text } from '../constants/theme';

export function Heading({ style = text.title, ...textProps }) {
  return <Text role="heading" aria-level={2} style={style} {...textProps} />;
}
