// The browser's twin of encodePng.js. CanvasKit's encoder cannot pause, so the rows go to the browser's
// own deflater, a band at a time.
import { strToU8 } from 'fflate';
import { breathe } from '../pacing';
import { readPixels } from '../tiles/images';
import { checksum } from './checksum';
import { CHUNK_FRAME_BYTES, PNG_SIGNATURE } from './pngChecks';

const BAND_PIXELS = 2 ** 16;
const PAETH_FILTER = 4;
// Eight bits for each of red, green, blue and alpha, not interlaced.
const RGBA_FORMAT = [8, 6, 0, 0, 0];

const bigEndian = (number) => Uint8Array.of(number >> 24, number >> 16, number >> 8, number);

// `chunks` maps each type to the pieces of its data, which are copied only this once.
async function fileOf(chunks) {
  const lengthOf = (pieces) => pieces.reduce((total, { length }) => total + length, 0);
  const all = Object.entries(chunks);
  const frames = PNG_SIGNATURE.length + all.length * CHUNK_FRAME_BYTES;
  const file = new Uint8Array(frames + lengthOf(Object.values(chunks).flat()));
  let at = 0;
  function put(bytes) {
    file.set(bytes, at);
    at += bytes.length;
  }
  put(PNG_SIGNATURE);
  for (const [type, pieces] of all) {
    put(bigEndian(lengthOf(pieces)));
    const start = at;
    [strToU8(type), ...pieces].forEach(put);
    put(bigEndian(await checksum(file.subarray(start, at))));
  }
  return file;
}

async function readAll(reader) {
  const pieces = [];
  for (let next; !(next = await reader.read()).done;) pieces.push(next.value);
  return pieces;
}

// Whichever neighbour is nearest to the slope that the three make.
function predicted(left, above, corner) {
  const fromLeft = Math.abs(above - corner);
  const fromAbove = Math.abs(left - corner);
  const fromCorner = Math.abs(left + above - 2 * corner);
  if (fromLeft <= fromAbove && fromLeft <= fromCorner) return left;
  return fromAbove <= fromCorner ? above : corner;
}

function filterRow(row, above, filtered) {
  filtered[0] = PAETH_FILTER;
  for (let at = 0; at < 4; at++) filtered[at + 1] = row[at] - above[at];
  for (let at = 4; at < row.length; at++) {
    filtered[at + 1] = row[at] - predicted(row[at - 4], above[at], above[at - 4]);
  }
}

async function writeRows(graphics, surface, writer) {
  const [width, height] = [surface.width(), surface.height()];
  const [rowBytes, bandRows] = [width * 4, Math.ceil(BAND_PIXELS / width)];
  let above = new Uint8Array(rowBytes);
  for (let y = 0; y < height; y += bandRows) {
    const band = { x: 0, y, width, height: Math.min(bandRows, height - y) };
    const pixels = readPixels(graphics, surface.getCanvas(), band, graphics.AlphaType.Unpremul);
    const filtered = new Uint8Array(band.height * (rowBytes + 1));
    for (let index = 0; index < band.height; index++) {
      const row = pixels.subarray(index * rowBytes, (index + 1) * rowBytes);
      filterRow(row, above, filtered.subarray(index * (rowBytes + 1)));
      above = row;
    }
    await writer.write(filtered);
    await breathe();
  }
  await writer.close();
}

export async function encodePng(graphics, surface) {
  const { readable, writable } = new CompressionStream('deflate');
  const [deflated] = await Promise.all([
    readAll(readable.getReader()),
    writeRows(graphics, surface, writable.getWriter()),
  ]);
  const size = [surface.width(), surface.height()].map(bigEndian);
  return fileOf({ IHDR: [...size, RGBA_FORMAT], IDAT: deflated, IEND: [] });
}
