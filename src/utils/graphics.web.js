// Skia as the engine is handed it, in a browser. CanvasKit must have loaded first.
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { makeDirectSurface } from './directSurface';
import * as enums from './skiaEnums';

let graphics;

export function getGraphics() {
  graphics ??= {
    ...enums,
    Skia: JsiSkApi(globalThis.CanvasKit),
    makeSurface: (width, height) => makeDirectSurface(globalThis.CanvasKit, width, height),
  };
  return graphics;
}
