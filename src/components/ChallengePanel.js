// Keeps a challenge's prompt and picture in view over the canvas, and folds away to one line.
import { useState } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { CHALLENGE_LOOKS } from '../constants/community';
import { colours, radii, shadows, sizes, spacing, text } from '../constants/theme';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { Tappable } from './Tappable';

const WIDEST = 220;
const MOST_OF_WINDOW_WIDTH = 0.5;
const MOST_OF_WINDOW_HEIGHT = 0.35;

/** It takes only the room that it needs: the Editor chooses the corner. */
export function ChallengePanel({ challenge: { type, title, prompt, imageKey } }) {
  // Any other type's picture is on the canvas already.
  const isInspiration = type === 'inspiration';
  const [isOpen, setOpen] = useState(isInspiration);
  const room = useWindowDimensions();
  const width = Math.min(WIDEST, room.width * MOST_OF_WINDOW_WIDTH);
  const maxHeight = room.height * MOST_OF_WINDOW_HEIGHT;
  const pictureKey = isInspiration ? imageKey : null;
  if (!prompt && !pictureKey) return null;
  return (
    <View style={[styles.panel, isOpen && { width }]}>
      <Tappable
        label={`Challenge: ${title}`}
        aria-expanded={isOpen}
        style={styles.bar}
        onPress={() => setOpen(!isOpen)}
      >
        <Icon name={CHALLENGE_LOOKS[type].icon} size={sizes.smallIcon} colour={colours.accent} />
        {isOpen ? (
          <Text numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        ) : null}
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={sizes.smallIcon} />
      </Tappable>
      {isOpen ? (
        <ScrollView tabIndex={0} style={{ maxHeight }} contentContainerStyle={styles.body}>
          {pictureKey ? (
            <Picture imageKey={pictureKey} label="Inspiration photo" style={styles.picture} />
          ) : null}
          {prompt ? <Text style={text.small}>{prompt}</Text> : null}
        </ScrollView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...shadows.card,
    alignSelf: 'flex-start',
    borderRadius: radii.md,
    backgroundColor: colours.card,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.md,
  },
  title: { ...text.label, flex: 1 },
  body: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  picture: { aspectRatio: 4 / 3 },
});
