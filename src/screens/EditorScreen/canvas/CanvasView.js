// The drawing surface of the open draft.
import { useImperativeHandle, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { colours, radii, spacing, text } from '../../../constants/theme';
import { useLatest } from '../../../hooks/useLatest';
import { getEasel } from '../../../store/editor';
import { LOUPE } from '../constants';
import { createCanvasController } from './canvasController';
import { PictureSurface } from './PictureSurface';
import { PointerSurface } from './PointerSurface';
import { useStage } from './useStage';

const PILL_WIDTH = 84;

function HexPill({ x, y, hex }) {
  return (
    <View style={[styles.pill, { left: x - PILL_WIDTH / 2, top: y + LOUPE.size / 2 - spacing.md }]}>
      <Text allowFontScaling={false} style={styles.hex}>
        {hex.toUpperCase()}
      </Text>
    </View>
  );
}

/** `ref` gets `fit()` and `zoomBy(factor)`. `margin` is the room kept round the fitted paper. */
export function CanvasView({ ref, margin, isPicking, onPicked, onZoom }) {
  const store = useStore();
  const width = useSelector((state) => state.editor.artwork?.width);
  const height = useSelector((state) => state.editor.artwork?.height);
  const [stage, onLayout] = useStage();
  const [loupe, setLoupe] = useState(null);
  const surface = useRef(null);
  const latest = useLatest({ isPicking, onPicked, onZoom });

  const controller = useMemo(
    () =>
      createCanvasController(store, store.dispatch(getEasel()), {
        getSurface: () => surface.current,
        isPicking: () => latest.current.isPicking,
        onPicked: () => latest.current.onPicked(),
        onZoom: (zoom) => latest.current.onZoom(zoom),
        onLoupe: setLoupe,
      }),
    [store, latest],
  );
  const { camera, machine } = controller;

  useLayoutEffect(() => controller.start(), [controller]);
  useLayoutEffect(() => {
    if (stage) camera.setStage({ ...stage, margin, paper: { width, height } });
  }, [camera, stage, margin, width, height]);
  useImperativeHandle(ref, () => camera, [camera]);

  return (
    <View testID="stage" style={StyleSheet.absoluteFill} onLayout={onLayout}>
      {stage && (
        <PointerSurface
          label="Canvas"
          machine={machine}
          style={StyleSheet.absoluteFill}
          onWheelZoom={camera.zoomBy}
        >
          <PictureSurface ref={surface} onBlank={controller.redraw} />
        </PointerSurface>
      )}
      {loupe?.hex && <HexPill {...loupe} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    width: PILL_WIDTH,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colours.ink,
    pointerEvents: 'none',
  },
  hex: { ...text.label, color: colours.white, textAlign: 'center' },
});
