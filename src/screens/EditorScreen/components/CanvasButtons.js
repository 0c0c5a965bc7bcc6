// The buttons that float on the canvas, under the thumb: the brush in hand, undo and redo.
import { memo } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Icon } from '../../../components/Icon';
import { RoundButton } from '../../../components/RoundButton';
import { colours, radii, shadows, sizes, spacing, text } from '../../../constants/theme';
import { redo, undo } from '../../../store/editor';
import { selectBrush } from '../../../store/tools/slice';

export function BrushButton({ onPress }) {
  const name = useSelector((state) => selectBrush(state).name);
  return (
    <Pressable
      role="button"
      aria-label={`Brushes: ${name}`}
      onPress={onPress}
      style={({ pressed }) => [styles.floating, styles.brush, pressed && styles.pressed]}
    >
      <Text numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Icon name="chevron-up" size={sizes.smallIcon} colour={colours.muted} />
    </Pressable>
  );
}

export const HistoryButtons = memo(function HistoryButtons() {
  const dispatch = useDispatch();
  const canUndo = useSelector(({ editor }) => editor.past.length > 0 || editor.transform !== null);
  const canRedo = useSelector(({ editor }) => editor.future.length > 0 && !editor.transform);
  return (
    <View style={[styles.floating, styles.history]}>
      <RoundButton
        icon="arrow-undo-outline"
        label="Undo"
        disabled={!canUndo}
        style={styles.step}
        onPress={() => dispatch(undo())}
      />
      <RoundButton
        icon="arrow-redo-outline"
        label="Redo"
        disabled={!canRedo}
        style={styles.step}
        onPress={() => dispatch(redo())}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  floating: {
    ...shadows.card,
    borderWidth: 1,
    borderColor: colours.rule,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colours.card,
  },
  brush: {
    flexShrink: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: sizes.touch,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  pressed: { backgroundColor: colours.rule },
  name: { ...text.label, flexShrink: 1 },
  history: { marginLeft: 'auto' },
  step: { marginHorizontal: 3 },
});
