// The pictures in the new challenge's form.
import { StyleSheet } from 'react-native';
import { colours, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  chosen: { height: 220 },
  choice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  choicePicture: { width: 72, height: 72 },
  grow: { flex: 1 },
  layers: { alignItems: 'flex-start', rowGap: spacing.md },
  layer: { width: '48%', gap: spacing.xs },
  // Grey, so that white paint shows too.
  layerPicture: { aspectRatio: 1, backgroundColor: colours.surround },
  nativePicker: { alignSelf: 'flex-start' },
});
