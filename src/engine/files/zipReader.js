// Reads a zip archive's entries one at a time. fflate's own unzip can neither pause, nor stop after
// a header, nor stop at an entry's declared size, so only its inflater is used.
import { Inflate, strFromU8 } from 'fflate';
import { breathe } from '../pacing';
import { Refusal } from '../Refusal';
import { damaged, MAX_ENTRY_BYTES, MAX_UNPACKED_BYTES, MEGABYTE, notOpenRaster } from './limits';

const SIGNATURES = { entry: 0x02014b50, end: 0x06054b50, end64: 0x07064b50 };
const END_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_ENTRIES = 0xffff;
const IN_ZIP64_FIELD = 0xffffffff;
const STORED = 0;
const DEFLATED = 8;
// Deflate grows about a thousandfold at most, so one step makes no more than 4 MB.
const STEP_BYTES = 4096;

const brokenIndex = () => damaged('it is cut short, or its list of contents is broken');

const getUint64 = (view, at) => view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

function findIndex(view) {
  const earliest = Math.max(0, view.byteLength - END_BYTES - MAX_COMMENT_BYTES);
  let end = view.byteLength - END_BYTES;
  while (end >= earliest && view.getUint32(end, true) !== SIGNATURES.end) end--;
  if (end < earliest) throw brokenIndex();
  if (end < 20 || view.getUint32(end - 20, true) !== SIGNATURES.end64) {
    return { count: view.getUint16(end + 10, true), start: view.getUint32(end + 16, true) };
  }
  const end64 = getUint64(view, end - 12);
  return { count: getUint64(view, end64 + 32), start: getUint64(view, end64 + 48) };
}

// Numbers too wide for their fields follow in a zip64 extra field, in the same order.
function widen(view, numbers, extraStart, extraEnd) {
  let at = extraStart;
  while (at < extraEnd && view.getUint16(at, true) !== 1) at += 4 + view.getUint16(at + 2, true);
  at -= 4;
  return numbers.map((number) => (number === IN_ZIP64_FIELD ? getUint64(view, (at += 8)) : number));
}

function readIndex(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const [short, long] = [(at) => view.getUint16(at, true), (at) => view.getUint32(at, true)];
  const { count, start } = findIndex(view);
  if (count > MAX_ENTRIES) throw brokenIndex();
  const entries = [];
  for (let at = start; entries.length < count;) {
    if (long(at) !== SIGNATURES.entry) throw brokenIndex();
    const nameEnd = at + 46 + short(at + 28);
    const extraEnd = nameEnd + short(at + 30);
    const narrow = [long(at + 24), long(at + 20), long(at + 42)];
    const [size, packedSize, local] = widen(view, narrow, nameEnd, extraEnd);
    const dataStart = local + 30 + short(local + 26) + short(local + 28);
    if (dataStart + packedSize > bytes.length) throw brokenIndex();
    entries.push({
      name: strFromU8(bytes.subarray(at + 46, nameEnd)),
      isEncrypted: Boolean(short(at + 8) & 1),
      method: short(at + 10),
      crc: long(at + 16),
      size,
      packed: bytes.subarray(dataStart, dataStart + packedSize),
    });
    at = extraEnd + short(at + 32);
  }
  return entries;
}

// The archive's entries, once their declared sizes are known to be within the limits.
export function listZip(bytes) {
  if (bytes[0] !== 0x50 || bytes[1] !== 0x4b) throw notOpenRaster();
  let entries;
  try {
    entries = readIndex(bytes);
  } catch (error) {
    throw error instanceof RangeError ? brokenIndex() : error;
  }
  if (entries.reduce((total, { size }) => total + size, 0) > MAX_UNPACKED_BYTES) {
    throw new Refusal(`That file unpacks to more than ${MAX_UNPACKED_BYTES / MEGABYTE} MB`);
  }
  if (entries.some(({ size }) => size > MAX_ENTRY_BYTES)) {
    throw new Refusal(`A part of that file unpacks to more than ${MAX_ENTRY_BYTES / MEGABYTE} MB`);
  }
  return entries;
}

async function inflate({ packed, size }, wanted) {
  const unpacked = new Uint8Array(wanted);
  let length = 0;
  const inflater = new Inflate((chunk) => {
    if (length < wanted) unpacked.set(chunk.subarray(0, wanted - length), length);
    length += chunk.length;
  });
  const hasEnough = () => (wanted < size ? length >= wanted : length > size);
  for (let at = 0; at < packed.length && !hasEnough(); at += STEP_BYTES) {
    inflater.push(packed.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= packed.length);
    await breathe();
  }
  return length >= wanted && length <= size ? unpacked : null;
}

// The entry's bytes, or only its first `length`.
export async function unpack(entry, length = entry.size) {
  const { isEncrypted, method, packed, size } = entry;
  if (isEncrypted) throw new Refusal('That file is protected by a password');
  if (method !== STORED && method !== DEFLATED) {
    throw new Refusal('That file is compressed in a way that OpenRaster does not allow');
  }
  const wanted = Math.min(length, size);
  // No deflater pads this much, and the inflater would keep all the padding.
  const isPlausible = method === STORED ? packed.length === size : packed.length < size * 2 + 1024;
  const read = () =>
    method === STORED ? packed.subarray(0, wanted) : inflate(entry, wanted).catch(() => null);
  const bytes = isPlausible && (await read());
  if (!bytes) throw damaged('a part of it cannot be unpacked');
  return bytes;
}
