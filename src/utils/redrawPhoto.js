// Decodes a photo with the phone's own decoders, which know HEIC and EXIF, and encodes it again.
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

export async function redrawPhoto(uri, { fittedSize, format, quality }) {
  const context = ImageManipulator.manipulate(uri);
  const held = [context];
  try {
    let image = await context.renderAsync();
    held.push(image);
    const size = fittedSize(image);
    if (size.width !== image.width || size.height !== image.height) {
      image = await context.resize(size).renderAsync();
      held.push(image);
    }
    const saved = new File((await image.saveAsync({ format, compress: quality })).uri);
    const bytes = await saved.bytes();
    saved.delete();
    return bytes;
  } finally {
    held.forEach((nativeObject) => nativeObject.release());
  }
}
