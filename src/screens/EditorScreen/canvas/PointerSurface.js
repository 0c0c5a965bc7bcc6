// Feeds a pointer machine from gesture-handler: raw touches for places, the pan for the stylus.
import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';

const TYPE_NAMES = { [PointerType.STYLUS]: 'pen', [PointerType.MOUSE]: 'mouse' };
const typeOf = (event) => TYPE_NAMES[event.pointerType] ?? 'touch';

function createGesture(machine, testId) {
  const types = new Map();
  // A pen's place comes in a touch event, and its pressure in the pan's event right after.
  const pen = { stylus: null, waiting: null };

  const toPointer = ({ id, x, y }) => ({
    id,
    type: types.get(id),
    x,
    y,
    timeMs: performance.now(),
    pressure: null,
    tiltX: 0,
    tiltY: 0,
  });

  function sendWaiting() {
    if (!pen.waiting) return;
    const { pointer, send } = pen.waiting;
    const { pressure, tiltX = 0, tiltY = 0 } = pen.stylus ?? {};
    pen.waiting = null;
    send({ ...pointer, pressure: pressure > 0 ? pressure : null, tiltX, tiltY });
  }

  function report(touch, send) {
    const pointer = toPointer(touch);
    if (pointer.type !== 'pen') return send(pointer);
    sendWaiting();
    pen.waiting = { pointer, send };
  }

  function readStylus(event) {
    pen.stylus = event.stylusData;
    sendWaiting();
  }

  function touchesDown(event) {
    for (const touch of event.changedTouches) {
      // The event names one type for the whole gesture, so a touch beside a pen is called a pen too.
      const type = typeOf(event);
      types.set(touch.id, [...types.values()].includes(type) ? 'touch' : type);
      report(touch, machine.down);
    }
    // Only as a gesture begins does Android send the pan's event first.
    if (pen.stylus) sendWaiting();
  }

  function touchesMove(event) {
    for (const touch of event.changedTouches) report(touch, (pointer) => machine.move([pointer]));
  }

  function touchesUp(event) {
    sendWaiting();
    for (const touch of event.changedTouches) {
      machine.up(toPointer(touch));
      types.delete(touch.id);
    }
  }

  function finish() {
    sendWaiting();
    machine.cancelAll();
    types.clear();
    pen.stylus = null;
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
