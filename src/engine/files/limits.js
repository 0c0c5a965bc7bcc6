// What an OpenRaster file may ask of a phone. docs/formats.md states these limits.
import { Refusal } from '../Refusal';

export const MEGABYTE = 2 ** 20;

// All that a zip can hold without its 64-bit fields.
export const MAX_FILE_BYTES = 2 ** 32 - 1;
// Krita deflates uncompressed PNGs: 64 MB for a 4096 px layer, and twice that in 16 bits.
export const MAX_ENTRY_BYTES = 160 * MEGABYTE;
// A larger file may unpack to its own size.
export const MAX_UNPACKED_BYTES = 1536 * MEGABYTE;
export const MAX_STACK_BYTES = MEGABYTE;

// One picture is decoded whole. A layer that is larger is written in pieces.
export const MAX_PICTURE_PIXELS = 5120 * 5120;
export const MAX_PICTURE_SIDE = 16384;
export const MAX_PIECES = 7;

export const damaged = (cause) => new Refusal(`That file is damaged: ${cause}`);

export const notOpenRaster = () => new Refusal('That is not an OpenRaster (.ora) file');
