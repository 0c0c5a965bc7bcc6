// Looks a PNG over without decoding it. Skia would draw a damaged one with rows missing.
import { checksum } from './checksum';

export const PNG_HEADER_BYTES = 24;
// A chunk's length, type and checksum.
export const CHUNK_FRAME_BYTES = 12;

export const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

const START = [...PNG_SIGNATURE, 0, 0, 0, 13, 0x49, 0x48, 0x44, 0x52];
const IEND = 0x49454e44;

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

// Null for anything but a PNG.
export function pngSize(header) {
  if (header.length < PNG_HEADER_BYTES || START.some((byte, at) => header[at] !== byte))
    return null;
  const [width, height] = [16, 20].map((at) => viewOf(header).getUint32(at));
  return width && height ? { width, height } : null;
}

export async function isWholePng(bytes) {
  if (!pngSize(bytes)) return false;
  const view = viewOf(bytes);
  for (let at = PNG_SIGNATURE.length; at + CHUNK_FRAME_BYTES <= bytes.length;) {
    const end = at + CHUNK_FRAME_BYTES + view.getUint32(at);
    if (end > bytes.length) return false;
    if ((await checksum(bytes.subarray(at + 4, end - 4))) !== view.getUint32(end - 4)) return false;
    if (view.getUint32(at + 4) === IEND) return true;
    at = end;
  }
  return false;
}
