// One draft in the grid. A tap opens it; a long press or its bin asks to delete it.
import { memo } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../../components/Icon';
import { RoundButton } from '../../../components/RoundButton';
import { colours, radii, shadows, sizes, spacing, text } from '../../../constants/theme';
import { selectDraftSync } from '../../../store/account/selectors';
import { draftDetail, draftTitle } from '../draftTexts';
import { cornerDisc } from '../styles';
import { DraftThumbnail } from './DraftThumbnail';
import { SyncBadge } from './SyncBadge';

export const DraftCard = memo(function DraftCard({ draft, width, onOpen, onShare, onDelete }) {
  const title = draftTitle(draft);
  const status = useSelector((state) => selectDraftSync(state, draft.id));
  const detail = draftDetail(draft, status);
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
      <SyncBadge syncState={status.syncState} />
      {!draft.damaged && (
        <RoundButton
          label={`${status.isOwner ? 'Invite friends to' : 'People in'} ${title}`}
          onPress={() => onShare(draft)}
          style={styles.share}
        >
          <View style={cornerDisc}>
            <Icon
              name={status.isShared ? 'people' : 'person-add-outline'}
              size={sizes.smallIcon}
              colour={status.isShared ? colours.selectedText : colours.muted}
            />
          </View>
        </RoundButton>
      )}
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
  share: { position: 'absolute', top: 0, left: 0 },
  bin: { position: 'absolute', right: 0, bottom: spacing.xs },
});
