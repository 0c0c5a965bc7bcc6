// A scrap of paper for trying the brush in hand, with the real engine and its own pixels.
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useStore } from 'react-redux';
import { RoundButton } from '../../../components/RoundButton';
import { colours, radii, spacing, text } from '../../../constants/theme';
import { clamp } from '../canvas/geometry';
import { PictureSurface } from '../canvas/PictureSurface';
import { PointerSurface } from '../canvas/PointerSurface';
import { useStage } from '../canvas/useStage';
import { createPadController } from './padController';

const PAD_HEIGHTS = [80, 300];
// The height that the sheet's frame and the five basic settings need.
const ROOM_FOR_THE_REST = 500;

function Pad({ stage }) {
  const store = useStore();
  const surface = useRef(null);
  const [pad, setPad] = useState(null);
  useEffect(() => {
    const made = createPadController(store, stage, () => surface.current);
    setPad(made);
    return made.dispose;
  }, [store, stage]);

  if (!pad) return null;
  return (
    <>
      <PointerSurface label="Test pad" machine={pad.machine} style={StyleSheet.absoluteFill}>
        <PictureSurface ref={surface} onBlank={pad.redraw} />
      </PointerSurface>
      <Text aria-hidden style={styles.hint}>
        Try it here
      </Text>
      <RoundButton
        icon="trash-outline"
        label="Clear test pad"
        colour={colours.muted}
        style={styles.clear}
        onPress={pad.clear}
      />
    </>
  );
}

export function TestPad() {
  const [stage, onLayout] = useStage();
  const height = clamp(useWindowDimensions().height - ROOM_FOR_THE_REST, ...PAD_HEIGHTS);
  return (
    <View style={styles.frame}>
      <View style={{ height }} onLayout={onLayout}>
        {stage && <Pad stage={stage} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colours.rule,
  },
  hint: {
    ...text.caption,
    position: 'absolute',
    top: spacing.sm,
    left: spacing.md,
    pointerEvents: 'none',
  },
  clear: { position: 'absolute', top: 0, right: 0 },
});
