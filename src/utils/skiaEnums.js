// The Skia constants that the engine needs, from the part of the library that loads without React.
export {
  AlphaType,
  BlendMode,
  ClipOp,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  TileMode,
} from '@shopify/react-native-skia/lib/module/skia/types';
