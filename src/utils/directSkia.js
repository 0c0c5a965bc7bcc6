// A premultiplied CanvasKit surface. The stock one is unpremultiplied, and about 20 times slower.
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';

// Like Skia.Surface.Make on a phone, it gives null when there is no memory.
export function makeDirectSurface(CanvasKit, width, height) {
  const memory = CanvasKit.Malloc(Uint8Array, width * height * 4);
  if (!memory.byteOffset) return null;
  const info = {
    width,
    height,
    colorType: CanvasKit.ColorType.RGBA_8888,
    alphaType: CanvasKit.AlphaType.Premul,
    colorSpace: CanvasKit.ColorSpace.SRGB,
  };
  memory.toTypedArray().fill(0);
  const direct = CanvasKit.MakeRasterDirectSurface(info, memory, width * 4);
  const surface = new JsiSkSurface(CanvasKit, direct);
  surface.dispose = () => {
    direct.delete();
    CanvasKit.Free(memory);
  };
  return surface;
}
