// Skia as the engine is handed it, in a browser. CanvasKit must have loaded first.
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { makeDirectImage, makeDirectSurface } from './directSkia';
import * as enums from './skiaEnums';

let graphics;

export function getGraphics() {
  graphics ??= {
    ...enums,
    Skia: JsiSkApi(globalThis.CanvasKit),
    makeSurface: (width, height) => makeDirectSurface(globalThis.CanvasKit, width, height),
    makeImage: (pixels, width, height) =>
      makeDirectImage(globalThis.CanvasKit, pixels, width, height),
  };
  return graphics;
}
