// Writes a zip archive entry by entry, so that only one is ever in memory. Nothing is deflated: PNGs are
// already. fflate's own stream puts an entry's size after its bytes, where some readers cannot find it.
import { strToU8 } from 'fflate';
import { Refusal } from '../Refusal';
import { checksum } from './checksum';
import { MAX_FILE_BYTES } from './limits';

const SIGNATURES = { local: 0x04034b50, entry: 0x02014b50, end: 0x06054b50 };
const VERSION = 10;
const FIRST_OF_JANUARY_1980 = 0x21;

const short = (number) => [number & 255, (number >> 8) & 255];
const long = (number) => [...short(number), ...short(number >>> 16)];

// `append(bytes)` adds to the file. Names must be ASCII.
export function createZipWriter(append) {
  const index = [];
  let count = 0;
  let length = 0;

  function put(bytes) {
    length += bytes.length;
    if (length > MAX_FILE_BYTES) throw new Refusal('That file would be larger than 4 GB');
    append(bytes);
  }

  return {
    async add(path, bytes) {
      const name = strToU8(path);
      // The version, flags, method, time and date; the checksum and sizes; the name's and extra's lengths.
      const fields = [
        ...[VERSION, 0, 0, 0, FIRST_OF_JANUARY_1980].flatMap(short),
        ...[await checksum(bytes), bytes.length, bytes.length].flatMap(long),
        ...[name.length, 0].flatMap(short),
      ];
      // No comment, the first disk, and no attributes.
      const blanks = new Array(10).fill(0);
      index.push(...long(SIGNATURES.entry), ...short(VERSION), ...fields, ...blanks);
      index.push(...long(length), ...name);
      count++;
      put(Uint8Array.from([...long(SIGNATURES.local), ...fields, ...name]));
      put(bytes);
    },

    finish() {
      const counts = [0, 0, count, count].flatMap(short);
      const place = [index.length, length].flatMap(long);
      put(Uint8Array.from([...index, ...long(SIGNATURES.end), ...counts, ...place, ...short(0)]));
    },
  };
}
