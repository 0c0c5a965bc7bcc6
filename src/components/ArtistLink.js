// An artist's avatar and name, which open their profile.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text, View } from 'react-native';
import { sizes, spacing, text } from '../constants/theme';
import { Avatar } from './Avatar';
import { Tappable } from './Tappable';

export function ArtistLink({ artist, detail, style }) {
  const navigation = useNavigation();
  return (
    <Tappable
      accessibilityHint="Opens their profile"
      style={[styles.link, style]}
      onPress={() => navigation.push('Profile', { userId: artist.id })}
    >
      <Avatar artist={artist} />
      <View style={styles.words}>
        <Text numberOfLines={1} style={text.label}>
          {artist.displayName}
        </Text>
        <Text numberOfLines={1} style={text.caption}>
          {detail}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch,
  },
  words: { flexShrink: 1 },
});
