// Stands in for the phone's glass: sends gesture-handler the events that its native side sends,
// and shows the pictures that the canvas hands to Skia's view.
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getGraphics } from '../../../utils/graphics';

const TOUCH_EVENT = { down: 1, move: 2, up: 3 };

/** Returns `colourAt(x, y)`, the `[red, green, blue, alpha]` now on screen. */
export function watchScreen({ width, height }) {
  const { Skia, makeSurface, AlphaType, ColorType } = getGraphics();
  const surface = makeSurface(width, height);
  globalThis.SkiaViewApi = {
    setJsiProperty(nativeId, name, picture) {
      const canvas = surface.getCanvas();
      canvas.clear(Skia.Color('transparent'));
      canvas.drawPicture(picture);
    },
  };
  const pixel = {
    width: 1,
    height: 1,
    alphaType: AlphaType.Premul,
    colorType: ColorType.RGBA_8888,
  };
  return (x, y) => [...surface.getCanvas().readPixels(x, y, pixel)];
}

/** One gesture, from the first contact to the last. Touches are `{ id, x, y }`. */
export function startGesture({ pressure } = {}) {
  const { handlerTag } = getByGestureTestId('Canvas');
  const isPen = pressure !== undefined;
  const common = { handlerTag, pointerType: isPen ? PointerType.STYLUS : PointerType.TOUCH };
  let stylusData = isPen ? { pressure, tiltX: 0, tiltY: 0 } : undefined;
  let state = State.UNDETERMINED;
  const emit = (name, fields) => act(() => DeviceEventEmitter.emit(name, { ...common, ...fields }));
  const send = (kind, changedTouches) =>
    emit('onGestureHandlerEvent', { eventType: TOUCH_EVENT[kind], changedTouches });

  function enter(next) {
    if (state !== next)
      emit('onGestureHandlerStateChange', { oldState: state, state: next, stylusData });
    state = next;
  }

  return {
    pressWith(next) {
      stylusData = { ...stylusData, pressure: next };
    },
    down(...touches) {
      const isFirst = state === State.UNDETERMINED;
      // Android begins the pan before it reports the first touch, and iOS after.
      if (isFirst && Platform.OS === 'android') enter(State.BEGAN);
      send('down', touches);
      if (isFirst) enter(State.BEGAN);
    },
    move(...touches) {
      send('move', touches);
      enter(State.ACTIVE);
      emit('onGestureHandlerEvent', { state, stylusData, translationX: 0, translationY: 0 });
    },
    up: (...touches) => send('up', touches),
    finish(...touches) {
      send('up', touches);
      enter(state === State.ACTIVE ? State.END : State.FAILED);
    },
  };
}
