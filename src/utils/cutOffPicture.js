// Tells a picture file that ends too early. Decoders show what there is of one, and say nothing.

const SOI = 0xd8;
const EOI = 0xd9;

export const CUT_OFF_MESSAGE =
  'That picture is damaged: its file ends too early. Download or copy it again.';

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const spells = (bytes, at, word) => [...word].every((c, i) => bytes[at + i] === c.charCodeAt(0));

// Segments are stepped over, since one may hold a thumbnail with an end marker of its own. Anything
// may follow the end, such as the film of a motion photo.
function reachesJpegEnd(bytes) {
  for (let at = bytes.indexOf(0xff, 2); at >= 0; at = bytes.indexOf(0xff, at)) {
    const marker = bytes[at + 1];
    if (marker === EOI) return true;
    const hasLength = marker >= 0xc0 && marker < 0xff && (marker < 0xd0 || marker > SOI);
    at += hasLength ? 2 + ((bytes[at + 2] << 8) | bytes[at + 3]) : 1;
  }
  return false;
}

function reachesPngEnd(bytes) {
  const view = viewOf(bytes);
  for (let at = 8; at + 8 <= bytes.length; at += 12 + view.getUint32(at)) {
    if (spells(bytes, at + 4, 'IEND')) return true;
  }
  return false;
}

/** False too for a format other than JPEG, PNG and WebP. */
export function isCutOff(bytes) {
  if (bytes[0] === 0xff && bytes[1] === SOI) return !reachesJpegEnd(bytes);
  if (spells(bytes, 0, '\x89PNG')) return !reachesPngEnd(bytes);
  const isWebp = spells(bytes, 0, 'RIFF') && spells(bytes, 8, 'WEBP');
  return isWebp && 8 + viewOf(bytes).getUint32(4, true) > bytes.length;
}
