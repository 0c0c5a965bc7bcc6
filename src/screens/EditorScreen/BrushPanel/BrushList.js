// Every brush as a card with its own stroke, the tool in hand's first.
import { memo, useState } from 'react';
import { Image, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { selectionProps } from '../../../components/selectionProps';
import { colours, radii, spacing, text } from '../../../constants/theme';
import { PRESETS, toolOfBrush } from '../../../engine';
import { brushKey } from '../../../store/tools/slice';
import { PREVIEW, useBrushPreview } from './useBrushPreview';

const GROUP_TITLES = { brush: 'Draw and paint', smudge: 'Blend', eraser: 'Erase' };

const BrushCard = memo(function BrushCard({ brush, isSelected, onChoose }) {
  const preview = useBrushPreview(brush);
  return (
    <Pressable
      role="button"
      aria-label={brush.name}
      onPress={() => onChoose(brush)}
      style={({ pressed }) => [
        styles.card,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
      {...selectionProps(isSelected)}
    >
      <View aria-hidden style={styles.paper}>
        {preview && <Image source={preview} fadeDuration={0} style={styles.stroke} />}
      </View>
      <Text numberOfLines={1} style={[styles.name, isSelected && styles.selectedName]}>
        {brush.name}
      </Text>
    </Pressable>
  );
});

function groupsFor(tool, customBrushes) {
  const groups = Object.entries(GROUP_TITLES).map(([groupTool, title]) => ({
    title,
    isFirst: groupTool === tool,
    brushes: PRESETS.filter((preset) => toolOfBrush(preset) === groupTool),
  }));
  const own = { title: 'My brushes', brushes: customBrushes };
  const [first, ...rest] = groups.sort((a, b) => b.isFirst - a.isFirst);
  return (tool === 'brush' ? [own, first, ...rest] : [first, own, ...rest]).filter(
    ({ brushes }) => brushes.length > 0,
  );
}

export function BrushList({ brush, customBrushes, onChoose }) {
  // The order is settled on opening, so that cards never move under the finger.
  const [openedFor] = useState(toolOfBrush(brush));
  return (
    <ScrollView contentContainerStyle={styles.list}>
      {groupsFor(openedFor, customBrushes).map(({ title, brushes }) => (
        <View key={title} style={styles.group}>
          <Text role="heading" aria-level={3} style={styles.title}>
            {title}
          </Text>
          {brushes.map((listed) => (
            <BrushCard
              key={brushKey(listed)}
              brush={listed}
              isSelected={brushKey(listed) === brushKey(brush)}
              onChoose={onChoose}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.md },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  title: { ...text.label, width: '100%', color: colours.muted },
  card: {
    width: '48.8%',
    padding: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colours.rule,
  },
  selected: { borderColor: colours.selectedText, backgroundColor: colours.selected },
  pressed: { backgroundColor: colours.rule },
  paper: {
    aspectRatio: PREVIEW.width / PREVIEW.height,
    overflow: 'hidden',
    borderRadius: radii.md - spacing.xs,
    backgroundColor: colours.card,
  },
  stroke: { width: '100%', height: '100%' },
  name: { ...text.label, marginVertical: 2, marginHorizontal: spacing.sm },
  selectedName: { color: colours.selectedText },
});
