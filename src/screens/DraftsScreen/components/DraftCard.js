// One draft in the grid. A tap opens it; a long press or its bin asks to delete it.
import { memo } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { RoundButton } from '../../../components/RoundButton';
import { colours, radii, shadows, sizes, spacing, text } from '../../../constants/theme';
import { changedWhen, draftTitle } from '../draftTexts';
import { DraftThumbnail } from './DraftThumbnail';
import { SyncBadge } from './SyncBadge';

export const DraftCard = memo(function DraftCard({ draft, width, onOpen, onDelete }) {
  const title = draftTitle(draft);
  const detail = draft.damaged ? 'Tap to see why' : changedWhen(draft.updatedAt);
  return (
    <View style={[styles.card, { width }]}>
      <Pressable
        role="button"
        aria-label={`Open draft ${title}, ${detail}`}
        onPress={() => onOpen(draft)}
        onLongPress={() => onDelete(draft)}
        style={({ pressed }) => [styles.face, pressed && styles.pressed]}
      >
        <DraftThumbnail draft={draft} side={width} />
        <View style={styles.words}>
          <Text numberOfLines={1} style={text.label}>
            {title}
          </Text>
          <Text numberOfLines={1} style={text.caption}>
            {detail}
          </Text>
        </View>
      </Pressable>
      <SyncBadge draftId={draft.id} />
      <RoundButton
        label={`Delete draft ${title}`}
        onPress={() => onDelete(draft)}
        style={styles.bin}
      >
        <Icon name="trash-outline" size={sizes.smallIcon} colour={colours.muted} />
      </RoundButton>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { ...shadows.card, borderRadius: radii.md, backgroundColor: colours.card },
  face: { borderRadius: radii.md, overflow: 'hidden' },
  pressed: { opacity: 0.7 },
  words: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: sizes.touch - spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colours.barRule,
  },
  bin: { position: 'absolute', right: 0, bottom: spacing.xs },
});
