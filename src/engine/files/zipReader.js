// Reads a zip archive's entries one at a time. fflate's own unzip can neither pause, nor stop after
// a header, nor stop at an entry's declared size, so only its inflater is used.
//
// A `file` is `{ size, read(start, length) }`, where `read` resolves to bytes.
import { Inflate, strFromU8 } from 'fflate';
import { breathe } from '../pacing';
import { Refusal } from '../Refusal';
import { damaged, MAX_ENTRY_BYTES, MAX_UNPACKED_BYTES, MEGABYTE, notOpenRaster } from './limits';

const SIGNATURES = { entry: 0x02014b50, end: 0x06054b50, end64: 0x07064b50 };
const LOCAL_HEADER_BYTES = 30;
const END_BYTES = 22;
const END64_BYTES = 56;
const END64_POINTER_BYTES = 20;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_ENTRIES = 0xffff;
const MAX_INDEX_BYTES = 16 * MEGABYTE;
const IN_ZIP64_FIELD = 0xffffffff;
const STORED = 0;
const DEFLATED = 8;
// Deflate grows about a thousandfold at most, so one step makes no more than 4 MB.
const STEP_BYTES = 4096;
const READ_BYTES = MEGABYTE;

const brokenIndex = () => damaged('it is cut short, or its list of contents is broken');

const getUint64 = (view, at) => view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

async function readExactly(file, start, length) {
  const bytes = start + length <= file.size && (await file.read(start, length));
  if (bytes.length !== length) throw brokenIndex();
  return bytes;
}

async function findIndex(file) {
  const tailLength = Math.min(file.size, END64_POINTER_BYTES + END_BYTES + MAX_COMMENT_BYTES);
  const tail = viewOf(await readExactly(file, file.size - tailLength, tailLength));
  const long = (at) => tail.getUint32(at, true);
  let end = tailLength - END_BYTES;
  while (end >= 0 && long(end) !== SIGNATURES.end) end--;
  if (end < 0) throw brokenIndex();
  if (end < END64_POINTER_BYTES || long(end - END64_POINTER_BYTES) !== SIGNATURES.end64) {
    return { count: tail.getUint16(end + 10, true), length: long(end + 12), start: long(end + 16) };
  }
  const end64 = viewOf(await readExactly(file, getUint64(tail, end - 12), END64_BYTES));
  const [count, length, start] = [32, 40, 48].map((at) => getUint64(end64, at));
  return { count, length, start };
}

// Numbers too wide for their fields follow in a zip64 extra field, in the same order.
function widen(view, numbers, extraStart, extraEnd) {
  let at = extraStart;
  while (at < extraEnd && view.getUint16(at, true) !== 1) at += 4 + view.getUint16(at + 2, true);
  at -= 4;
  return numbers.map((number) => (number === IN_ZIP64_FIELD ? getUint64(view, (at += 8)) : number));
}

async function readIndex(file) {
  const { count, start, length } = await findIndex(file);
  if (count > MAX_ENTRIES || length > MAX_INDEX_BYTES) throw brokenIndex();
  const bytes = await readExactly(file, start, length);
  const view = viewOf(bytes);
  const [short, long] = [(at) => view.getUint16(at, true), (at) => view.getUint32(at, true)];
  const entries = [];
  for (let at = 0; entries.length < count;) {
    if (long(at) !== SIGNATURES.entry) throw brokenIndex();
    const nameEnd = at + 46 + short(at + 28);
    const extraEnd = nameEnd + short(at + 30);
    const narrow = [long(at + 24), long(at + 20), long(at + 42)];
    const [size, packedSize, headerStart] = widen(view, narrow, nameEnd, extraEnd);
    entries.push({
      name: strFromU8(bytes.subarray(at + 46, nameEnd)),
      isEncrypted: Boolean(short(at + 8) & 1),
      method: short(at + 10),
      crc: long(at + 16),
      size,
      packedSize,
      file,
      headerStart,
    });
    at = extraEnd + short(at + 32);
  }
  return entries;
}

// The archive's entries, once their declared sizes are known to be within the limits.
export async function listZip(file) {
  const [first, second] = await file.read(0, 2);
  if (first !== 0x50 || second !== 0x4b) throw notOpenRaster();
  let entries;
  try {
    entries = await readIndex(file);
  } catch (error) {
    throw error instanceof RangeError ? brokenIndex() : error;
  }
  const unpackedSize = entries.reduce((total, { size }) => total + size, 0);
  if (unpackedSize > Math.max(MAX_UNPACKED_BYTES, file.size)) {
    throw new Refusal(`That file unpacks to more than ${MAX_UNPACKED_BYTES / MEGABYTE} MB`);
  }
  if (entries.some(({ size }) => size > MAX_ENTRY_BYTES)) {
    throw new Refusal(`A part of that file unpacks to more than ${MAX_ENTRY_BYTES / MEGABYTE} MB`);
  }
  return entries;
}

// The local header repeats the name, and has an extra field of its own.
async function dataStartOf({ file, headerStart }) {
  const header = viewOf(await readExactly(file, headerStart, LOCAL_HEADER_BYTES));
  return headerStart + LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
}

async function inflate({ file, packedSize, size }, start, wanted) {
  const unpacked = new Uint8Array(wanted);
  let length = 0;
  const inflater = new Inflate((chunk) => {
    if (length < wanted) unpacked.set(chunk.subarray(0, wanted - length), length);
    length += chunk.length;
  });
  const hasEnough = () => (wanted < size ? length >= wanted : length > size);
  for (let at = 0, packed; at < packedSize && !hasEnough(); at += STEP_BYTES) {
    const within = at % READ_BYTES;
    if (within === 0)
      packed = await readExactly(file, start + at, Math.min(READ_BYTES, packedSize - at));
    inflater.push(packed.subarray(within, within + STEP_BYTES), at + STEP_BYTES >= packedSize);
    await breathe();
  }
  return length >= wanted && length <= size ? unpacked : null;
}

// The entry's bytes, or only its first `length`.
export async function unpack(entry, length = entry.size) {
  const { file, isEncrypted, method, packedSize, size } = entry;
  if (isEncrypted) throw new Refusal('That file is protected by a password');
  if (method !== STORED && method !== DEFLATED) {
    throw new Refusal('That file is compressed in a way that OpenRaster does not allow');
  }
  const start = await dataStartOf(entry);
  const wanted = Math.min(length, size);
  // No deflater pads this much, and the inflater would keep all the padding.
  const isPlausible = method === STORED ? packedSize === size : packedSize < size * 2 + 1024;
  const read = () =>
    method === STORED
      ? readExactly(file, start, wanted)
      : inflate(entry, start, wanted).catch(() => null);
  const bytes = isPlausible && (await read());
  if (!bytes) throw damaged('a part of it cannot be unpacked');
  return bytes;
}
