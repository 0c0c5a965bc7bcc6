// Surfaces and images made by CanvasKit itself. The library's stock surface is unpremultiplied and about
// 20 times slower, and its image call searches two lists of constants each time.
import { JsiSkImage } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkImage';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';

const premultiplied = (CanvasKit, width, height) => ({
  width,
  height,
  colorType: CanvasKit.ColorType.RGBA_8888,
  alphaType: CanvasKit.AlphaType.Premul,
  colorSpace: CanvasKit.ColorSpace.SRGB,
});

// Like their twins on a phone, both give null when there is no memory.

export function makeDirectSurface(CanvasKit, width, height) {
  const memory = CanvasKit.Malloc(Uint8Array, width * height * 4);
  if (!memory.byteOffset) return null;
  memory.toTypedArray().fill(0);
  const info = premultiplied(CanvasKit, width, height);
  const direct = CanvasKit.MakeRasterDirectSurface(info, memory, width * 4);
  const surface = new JsiSkSurface(CanvasKit, direct);
  surface.dispose = () => {
    direct.delete();
    CanvasKit.Free(memory);
  };
  return surface;
}

export function makeDirectImage(CanvasKit, pixels, width, height) {
  const image = CanvasKit.MakeImage(premultiplied(CanvasKit, width, height), pixels, width * 4);
  return image && new JsiSkImage(CanvasKit, image);
}
