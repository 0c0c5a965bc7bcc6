// Skia as the engine is handed it, on a phone.
import { Skia } from '@shopify/react-native-skia';
import * as enums from './skiaEnums';

const graphics = {
  ...enums,
  Skia,
  makeSurface: (width, height) => Skia.Surface.Make(width, height),
};

export const getGraphics = () => graphics;
