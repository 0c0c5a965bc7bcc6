// A surface as a PNG, on a phone. A large one takes seconds, so Skia does it on another thread.
import { encodeOnWorker } from '../../utils/encodeOnWorker';

export async function encodePng({ ImageFormat }, surface) {
  const image = surface.makeImageSnapshot();
  try {
    return await encodeOnWorker(image, ImageFormat.PNG);
  } finally {
    image.dispose();
  }
}
