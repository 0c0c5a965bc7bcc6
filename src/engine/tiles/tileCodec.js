// A tile as a PNG and back. Every premultiplied value survives the trip.
import { pixelsOfImage } from '../kernels';
import { Refusal } from '../Refusal';
import { TILE_BYTES, TILE_SIZE } from './grid';
import { imageFromFile, imageFromPixels, pngBytes, using } from './images';

const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

const damaged = () => new Refusal('Part of this drawing is damaged and cannot be read');

// Skia draws a cut-off file without complaint, leaving the missing rows empty.
const endsWhole = (bytes) =>
  PNG_END.every((byte, index) => bytes[bytes.length - PNG_END.length + index] === byte);

export function createTileCodec(graphics, workbench) {
  function decodePng(bytes) {
    const image = endsWhole(bytes) && imageFromFile(graphics, bytes);
    if (!image) throw damaged();
    return using(image, () => {
      if (image.width() !== TILE_SIZE || image.height() !== TILE_SIZE) throw damaged();
      const pixels = pixelsOfImage({ graphics, workbench }, image);
      if (!pixels) throw damaged();
      return pixels;
    });
  }

  return {
    encode: (pixels) =>
      using(imageFromPixels(graphics, pixels), (tile) => pngBytes(graphics, tile)),
    decode({ encoding, bytes }) {
      if (encoding === 'png') return decodePng(bytes);
      if (bytes.length !== TILE_BYTES) throw damaged();
      return bytes.buffer.byteLength === TILE_BYTES ? bytes : new Uint8Array(bytes);
    },
  };
}
