// One challenge in a list.
import { StyleSheet, Text, View } from 'react-native';
import { CHALLENGE_LOOKS } from '../constants/community';
import { colours, radii, sizes, spacing, text } from '../constants/theme';
import { counted, timeLeft } from '../utils/wording';
import { Card } from './Card';
import { Icon } from './Icon';
import { Picture } from './Picture';

const PICTURE_SIDE = 72;

export function ChallengeCard({ challenge, onPress }) {
  const { type, title, thumbKey, creator, entryCount } = challenge;
  const look = CHALLENGE_LOOKS[type];
  return (
    <Card style={styles.card} onPress={onPress}>
      {thumbKey ? (
        <Picture thumbKey={thumbKey} fit="cover" style={styles.picture} />
      ) : (
        <View style={[styles.picture, styles.emblem]}>
          <Icon name={look.icon} size={sizes.avatar} colour={colours.accent} />
        </View>
      )}
      <View style={styles.words}>
        <Text numberOfLines={2} style={text.strong}>
          {title}
        </Text>
        <Text numberOfLines={1} style={text.hint}>
          {look.label} · {creator.displayName}
        </Text>
        <Text style={text.caption}>
          {timeLeft(challenge)} · {counted(entryCount, 'entry', 'entries')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: { width: PICTURE_SIDE, height: PICTURE_SIDE },
  emblem: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colours.accentTint,
  },
  words: { flex: 1, gap: spacing.xs / 2 },
});
