// Moves pixels between byte arrays, Skia images and PNG files.
import { inOwnBuffer } from '../../utils/inOwnBuffer';
import { Refusal } from '../Refusal';
import { TILE_SIZE } from './grid';

// Always named in full, as a phone's default byte order can be BGRA.
const pixelFormat = ({ AlphaType, ColorType }, width, height, alphaType = AlphaType.Premul) => ({
  width,
  height,
  colorType: ColorType.RGBA_8888,
  alphaType,
});

// Skia objects are freed by hand. This frees one once `work` has returned.
export function using(resource, work) {
  try {
    return work(resource);
  } finally {
    resource.dispose();
  }
}

// `pixels` are premultiplied RGBA.
export const imageFromPixels = (graphics, pixels, width = TILE_SIZE, height = TILE_SIZE) =>
  graphics.makeImage(pixels, width, height);

// Reads only the header, so the size can be checked before any memory is spent. Null if unreadable.
export function imageFromFile({ Skia }, bytes) {
  return using(Skia.Data.fromBytes(inOwnBuffer(bytes)), (data) =>
    Skia.Image.MakeImageFromEncoded(data),
  );
}

export function newSurface(graphics, width, height) {
  const surface = graphics.makeSurface(width, height);
  if (!surface) throw new Refusal(`Not enough memory for a picture of ${width} × ${height} pixels`);
  return surface;
}

export const readPixels = (graphics, canvas, { x, y, width, height }, alphaType) =>
  canvas.readPixels(x, y, pixelFormat(graphics, width, height, alphaType));

export const pngBytes = ({ ImageFormat }, image) => image.encodeToBytes(ImageFormat.PNG);

export const pngDataUri = ({ ImageFormat }, image) =>
  `data:image/png;base64,${image.encodeToBase64(ImageFormat.PNG)}`;
