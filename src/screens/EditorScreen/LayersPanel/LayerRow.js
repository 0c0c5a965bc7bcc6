// One layer in the list: its picture and name, lock, visibility and the grip that reorders it.
import { memo, useEffect, useMemo, useState } from 'react';
import { Image, Pressable, StyleSheet, Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDispatch } from 'react-redux';
import { Icon } from '../../../components/Icon';
import { RoundButton } from '../../../components/RoundButton';
import { selectionProps } from '../../../components/selectionProps';
import { colours, radii, sizes, spacing, text } from '../../../constants/theme';
import { layerThumbnail, selectLayer, setLayer } from '../../../store/editor';
import { layerSummary } from './wording';

export const ROW_HEIGHT = 56;
const THUMBNAIL_PIXELS = 128;

function Thumbnail({ layer: { id, tiles, visible, isReference } }) {
  const dispatch = useDispatch();
  const [uri, setUri] = useState(null);
  useEffect(() => {
    let isWanted = true;
    dispatch(layerThumbnail(id, THUMBNAIL_PIXELS)).then((made) => {
      if (isWanted && typeof made === 'string') setUri(made);
    });
    return () => {
      isWanted = false;
    };
  }, [dispatch, id, tiles]);
  return (
    <View aria-hidden style={[styles.thumbnail, isReference && styles.reference]}>
      {uri && (
        <Image
          source={{ uri }}
          resizeMode="contain"
          fadeDuration={0}
          style={[styles.picture, !visible && styles.hidden]}
        />
      )}
    </View>
  );
}

function Grip({ id, reorder }) {
  const gesture = useMemo(() => {
    const start = (event) => reorder.start(id, event.absoluteY);
    const move = (event) => reorder.move(event.absoluteY);
    const finish = (event, wasCompleted) => reorder.finish(wasCompleted);
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(start)
      .onStart(move)
      .onUpdate(move)
      .onFinalize(finish);
  }, [id, reorder]);
  // Screen readers reorder with the buttons under "More".
  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden testID="layer-grip" collapsable={false} style={styles.grip}>
        <Icon name="reorder-three" colour={colours.muted} />
      </View>
    </GestureDetector>
  );
}

export const LayerRow = memo(function LayerRow({ layer, isSelected, reorder }) {
  const dispatch = useDispatch();
  const { id, name, visible, locked, clipped } = layer;
  const summary = layerSummary(layer);
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Pressable
        role="button"
        aria-label={summary ? `${name}, ${summary}` : name}
        onPress={() => dispatch(selectLayer(id))}
        style={({ pressed }) => [styles.choice, pressed && styles.hidden]}
        {...selectionProps(isSelected)}
      >
        {clipped && <Icon name="arrow-down-left" size={sizes.smallIcon} colour={colours.muted} />}
        <Thumbnail layer={layer} />
        <View style={styles.words}>
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={[text.label, isSelected && styles.selectedText]}
          >
            {name}
          </Text>
          {summary ? (
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={[text.caption, isSelected && styles.selectedText]}
            >
              {summary}
            </Text>
          ) : null}
        </View>
      </Pressable>
      <RoundButton
        icon={locked ? 'lock-closed' : 'lock-open-outline'}
        label={`${locked ? 'Unlock' : 'Lock'} ${name}`}
        colour={locked ? colours.accent : colours.muted}
        onPress={() => dispatch(setLayer({ id, locked: !locked }))}
      />
      <RoundButton
        icon={visible ? 'eye-outline' : 'eye-off'}
        label={`${visible ? 'Hide' : 'Show'} ${name}`}
        colour={visible ? colours.muted : colours.accent}
        onPress={() => dispatch(setLayer({ id, visible: !visible }))}
      />
      <Grip id={id} reorder={reorder} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    height: ROW_HEIGHT,
    borderRadius: radii.sm,
    backgroundColor: colours.card,
  },
  selected: { backgroundColor: colours.selected },
  selectedText: { color: colours.selectedText },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    paddingLeft: 6,
  },
  thumbnail: {
    width: sizes.touch,
    height: sizes.touch,
    overflow: 'hidden',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colours.disabled,
    // Not white, so that white paint shows too.
    backgroundColor: colours.barRule,
  },
  reference: { borderStyle: 'dashed', borderColor: colours.accent },
  picture: { width: '100%', height: '100%' },
  hidden: { opacity: 0.4 },
  words: { flex: 1, marginLeft: spacing.md },
  grip: {
    width: sizes.touch,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
