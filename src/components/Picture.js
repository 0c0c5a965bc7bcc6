// A picture from the server or from a local address, in a frame that holds its place meanwhile.
import { Image, StyleSheet, View } from 'react-native';
import { colours, radii, sizes } from '../constants/theme';
import { useMediaUri } from '../hooks/useMediaUri';
import { Icon } from './Icon';

/** The frame's shape for a picture, which is never a sliver however long the picture is. */
export const frameShape = ({ width, height }) => ({
  aspectRatio: Math.min(2, Math.max(0.75, width / height)),
});

/** `thumbKey` shows until `imageKey` has arrived. Without a `label` it is decoration. */
export function Picture({ uri, imageKey, thumbKey, label, fit = 'contain', style }) {
  const full = useMediaUri(imageKey);
  const small = useMediaUri(thumbKey);
  const shown = uri ?? full ?? small;
  const spoken = label ? { accessible: true, role: 'img', 'aria-label': label } : null;
  return (
    <View style={[styles.frame, style]} {...spoken}>
      {shown ? (
        <Image
          aria-hidden
          source={{ uri: shown }}
          resizeMode={fit}
          // Android otherwise decodes a 4096 px PNG whole, and fades in again on each change.
          resizeMethod="resize"
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" size={sizes.avatar} colour={colours.disabled} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.page,
  },
});
