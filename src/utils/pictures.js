// Reads the bytes of a picture that is not on the server yet.
import { getGraphics } from './graphics';

const PREVIEW_SIDE = 720;

function withImage(bytes, read) {
  const { Skia } = getGraphics();
  // On a phone, Skia reads a view from the start of its buffer.
  const data = Skia.Data.fromBytes(bytes.byteOffset === 0 ? bytes : bytes.slice());
  const image = Skia.Image.MakeImageFromEncoded(data);
  try {
    if (!image) throw new Error('That picture could not be read');
    return read(image);
  } finally {
    image?.dispose();
    data.dispose();
  }
}

export const measurePicture = (bytes) =>
  withImage(bytes, (image) => ({ width: image.width(), height: image.height() }));

/** Gives `{ uri, width, height }` for a Skia image, which it then frees. */
export function toPreview(image) {
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  const preview = { uri, width: image.width(), height: image.height() };
  image.dispose();
  return preview;
}

/** Gives the bytes with a small preview of them, as a form holds a chosen photo. */
export const withPreview = (bytes) =>
  withImage(bytes, (image) => {
    const { makeSurface, FilterMode, MipmapMode } = getGraphics();
    const scale = Math.min(1, PREVIEW_SIDE / Math.max(image.width(), image.height()));
    const fit = (side) => Math.max(1, Math.round(side * scale));
    const surface = makeSurface(fit(image.width()), fit(image.height()));
    const canvas = surface.getCanvas();
    canvas.scale(scale, scale);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
    const preview = toPreview(surface.makeImageSnapshot());
    surface.dispose();
    return { bytes, ...preview };
  });
