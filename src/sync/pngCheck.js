// Checks a PNG's chunks against their checksums. Skia would draw a damaged one as far as it gets.

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const END_CHUNK = 0x49454e44;
// A chunk's length, type and checksum.
const CHUNK_FRAME_BYTES = 12;

const CRC_OF_BYTE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
  return crc;
});

function crcOf(bytes, start, end) {
  let crc = -1;
  for (let at = start; at < end; at++) crc = CRC_OF_BYTE[(crc ^ bytes[at]) & 0xff] ^ (crc >>> 8);
  return ~crc;
}

export function isIntactPng(bytes) {
  if (!SIGNATURE.every((byte, index) => bytes[index] === byte)) return false;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let start = SIGNATURE.length;
  while (start + CHUNK_FRAME_BYTES <= bytes.length) {
    const end = start + CHUNK_FRAME_BYTES + view.getUint32(start);
    if (end > bytes.length) return false;
    if (crcOf(bytes, start + 4, end - 4) !== view.getInt32(end - 4)) return false;
    if (view.getUint32(start + 4) === END_CHUNK) return end === bytes.length;
    start = end;
  }
  return false;
}
