// The CRC-32 that zip entries and PNG chunks carry, in slices that leave the screen alive.
import { ZipPassThrough } from 'fflate';
import { breathe } from '../pacing';

const SLICE_BYTES = 128 * 1024;

export async function checksum(bytes) {
  // fflate offers its CRC only as a by-product of storing a file.
  const counter = new ZipPassThrough('');
  counter.ondata = () => {};
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    counter.push(bytes.subarray(at, at + SLICE_BYTES));
    await breathe();
  }
  counter.push(new Uint8Array(0), true);
  return counter.crc >>> 0;
}
