// An artist's round picture, or the first letter of their name.
import { Image, StyleSheet, Text, View } from 'react-native';
import { colours, fonts, radii, sizes } from '../constants/theme';
import { useMediaUri } from '../hooks/useMediaUri';

/** `uri` shows a photo that is not uploaded yet. */
export function Avatar({ artist, uri, size = sizes.avatar }) {
  const stored = useMediaUri(artist.avatarKey);
  const shown = uri ?? stored;
  const [initial = ''] = artist.displayName;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      {shown ? (
        <Image source={{ uri: shown }} style={styles.photo} />
      ) : (
        <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.44 }]}>
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colours.avatar,
  },
  photo: { width: '100%', height: '100%', backgroundColor: colours.card },
  initial: { fontFamily: fonts.semibold, color: colours.white },
});
