// Skia as the engine is handed it, on a phone.
import { Skia } from '@shopify/react-native-skia';
import { inOwnBuffer } from './inOwnBuffer';
import * as enums from './skiaEnums';

function makeImage(pixels, width, height) {
  // The order is named in full, as a phone's default can be BGRA.
  const { AlphaType, ColorType } = enums;
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const data = Skia.Data.fromBytes(inOwnBuffer(pixels));
  const image = Skia.Image.MakeImage(format, data, width * 4);
  data.dispose();
  return image;
}

const graphics = {
  ...enums,
  Skia,
  makeSurface: (width, height) => Skia.Surface.Make(width, height),
  makeImage,
};

export const getGraphics = () => graphics;
