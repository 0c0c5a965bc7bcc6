// Feeds a pointer machine from gesture-handler: raw touches for places, the pan for the stylus.
import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';

const TYPE_NAMES = { [PointerType.STYLUS]: 'pen', [PointerType.MOUSE]: 'mouse' };
const typeOf = (event) => TYPE_NAMES[event.pointerType] ?? 'touch';

function createGesture(machine, testId) {
  const types = new Map();
  const latest = { stylus: null };

  function toPointer({ id, x, y }) {
    const type = types.get(id);
    const stylus = type === 'pen' ? latest.stylus : null;
    return {
      id,
      type,
      x,
      y,
      timeMs: performance.now(),
      pressure: stylus?.pressure > 0 ? stylus.pressure : null,
      tiltX: stylus?.tiltX ?? 0,
      tiltY: stylus?.tiltY ?? 0,
    };
  }

  function readStylus(event) {
    latest.stylus = event.stylusData;
  }

  function touchesDown(event) {
    for (const touch of event.changedTouches) {
      // The event names one type for the whole gesture, so a touch beside a pen is called a pen too.
      const type = typeOf(event);
      types.set(touch.id, [...types.values()].includes(type) ? 'touch' : type);
      machine.down(toPointer(touch));
    }
  }

  function touchesMove(event) {
    for (const touch of event.changedTouches) machine.move([toPointer(touch)]);
  }

  function touchesUp(event) {
    for (const touch of event.changedTouches) {
      machine.up(toPointer(touch));
      types.delete(touch.id);
    }
  }

  function finish() {
    machine.cancelAll();
    types.clear();
    latest.stylus = null;
  }

  function hoverMove(event) {
    machine.hover({ type: typeOf(event), x: event.x, y: event.y, timeMs: performance.now() });
  }

  function hoverEnd() {
    machine.hover(null);
  }

  // Callbacks are passed by name: the worklets plugin would copy the variables of inline ones.
  const pan = Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .minDistance(0)
    .shouldCancelWhenOutside(false)
    .onBegin(readStylus)
    .onStart(readStylus)
    .onUpdate(readStylus)
    .onTouchesDown(touchesDown)
    .onTouchesMove(touchesMove)
    .onTouchesUp(touchesUp)
    .onTouchesCancelled(finish)
    .onFinalize(finish);
  const hover = Gesture.Hover().runOnJS(true).onUpdate(hoverMove).onFinalize(hoverEnd);
  return Gesture.Simultaneous(pan, hover);
}

export function PointerSurface({ machine, label, style, children }) {
  const gesture = useMemo(() => createGesture(machine, label), [machine, label]);
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
