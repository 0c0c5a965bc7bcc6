// The ways in which paint meets the layer. Each is `(under, colour, level)` → pixel, with a level from
// 0 to 255. Below 255 it counts in 256ths, so that two coats of 50% make exactly 128 and then 191.
import { lockedTo, mixPixels, withAlpha } from './pixels';

const coat = (under, colour, level) => (level === 255 ? colour : mixPixels(under, colour, level));

/**
 * Source-over. Where the layer holds the brush's own colour, only alpha is worked out and the colour
 * is looked up: rounding each faint coat would otherwise drive its channels to 0 or 255.
 */
const createCover = (shades) => (under, colour, level) => {
  if (level === 255) return colour;
  const alpha = under >>> 24;
  if (under !== shades[alpha] || colour !== shades[255]) return mixPixels(under, colour, level);
  return shades[alpha + (((255 - alpha) * level + 127) >> 8)];
};

const coverLocked = (under, colour, level) => coat(under, withAlpha(colour, under >>> 24), level);

/** Multiplies each channel of `colour` by that of `under` plus `bare`. (n × 257) >> 16 divides by 255. */
function stain(under, colour, bare) {
  const red = (((under & 255) + bare) * (colour & 255) * 257 + 0x8080) >> 16;
  const green = ((((under >> 8) & 255) + bare) * ((colour >> 8) & 255) * 257 + 0x8080) >> 16;
  const blue = ((((under >> 16) & 255) + bare) * ((colour >> 16) & 255) * 257 + 0x8080) >> 16;
  return red | (green << 8) | (blue << 16) | (((under >>> 24) + bare) << 24);
}

/** Multiply, in which the clear part of the layer counts as white paper. */
const dye = (under, colour, level) =>
  coat(under, stain(under, colour, 255 - (under >>> 24)), level);

const dyeLocked = (under, colour, level) => coat(under, stain(under, colour, 0), level);

const erase = (under, colour, level) =>
  level === 255 ? 0 : withAlpha(under, ((under >>> 24) * (256 - level) + 128) >> 8);

const replaceLocked = (under, colour, level) => lockedTo(under, coat(under, colour, level));

const leave = (under) => under;

/** `action` is 'cover', 'dye', 'erase' or 'replace'. `marksClear` says whether clear pixels can change. */
export function blendFor(action, alphaLock, shades) {
  const blends = alphaLock
    ? { cover: coverLocked, dye: dyeLocked, erase: leave, replace: replaceLocked }
    : { cover: createCover(shades), dye, erase, replace: coat };
  return { blend: blends[action], marksClear: !alphaLock && action !== 'erase' };
}
