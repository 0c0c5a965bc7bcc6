// Arithmetic on premultiplied RGBA pixels held as 32-bit words, with red in the lowest byte.
// Two channels share each multiplication: masked with PAIR, each has eight spare bits above it.
import tinycolor from 'tinycolor2';
import { createRecent } from './recent';

const PAIR = 0x00ff00ff;
const PAIR_ROUNDING = 0x007f007f;

const rememberPixel = createRecent(4);
const rememberShades = createRecent(4);

const packPixel = (red, green, blue, alpha) => red | (green << 8) | (blue << 16) | (alpha << 24);

export const opaquePixel = (colour) =>
  rememberPixel(colour, () => {
    const { r, g, b } = tinycolor(colour).toRgb();
    return packPixel(r, g, b, 255);
  });

/** Goes `share` 256ths of the way from one pixel to another. Equal channels stay exactly equal. */
export function mixPixels(from, to, share) {
  const rest = 256 - share;
  const redBlue = (from & PAIR) * rest + (to & PAIR) * share + PAIR_ROUNDING;
  const greenAlpha = ((from >> 8) & PAIR) * rest + ((to >> 8) & PAIR) * share + PAIR_ROUNDING;
  return ((redBlue >> 8) & PAIR) | (greenAlpha & ~PAIR);
}

/**
 * Like `mixPixels`, but `to` is not premultiplied. A faint mix may add a level to alpha and too little to
 * round to a weak channel, stroke after stroke. So this takes the colour of `to` at the new alpha, and adds
 * what `from` differed by, rounded towards nothing.
 */
export function mixKeepingColour(from, to, share) {
  const fromAlpha = from >>> 24;
  const alpha = fromAlpha + ((((to >>> 24) - fromAlpha) * share + 127) >> 8);
  const rest = 1 - share / 256;
  const was = fromAlpha / 255;
  const now = alpha / 255;
  let red = to & 255;
  let green = (to >> 8) & 255;
  let blue = (to >> 16) & 255;
  red = ((red * now + 0.5) | 0) + ((((from & 255) - ((red * was + 0.5) | 0)) * rest) | 0);
  green =
    ((green * now + 0.5) | 0) + (((((from >> 8) & 255) - ((green * was + 0.5) | 0)) * rest) | 0);
  blue =
    ((blue * now + 0.5) | 0) + (((((from >> 16) & 255) - ((blue * was + 0.5) | 0)) * rest) | 0);
  return (
    (red < 0 ? 0 : red < alpha ? red : alpha) |
    ((green < 0 ? 0 : green < alpha ? green : alpha) << 8) |
    ((blue < 0 ? 0 : blue < alpha ? blue : alpha) << 16) |
    (alpha << 24)
  );
}

/** The same colour with another alpha. The pixel must not be clear. */
export function withAlpha(pixel, alpha) {
  const scale = ((alpha << 16) / (pixel >>> 24)) | 0;
  return (
    (((pixel & 255) * scale + 0x8000) >> 16) |
    (((((pixel >> 8) & 255) * scale + 0x8000) >> 16) << 8) |
    (((((pixel >> 16) & 255) * scale + 0x8000) >> 16) << 16) |
    (alpha << 24)
  );
}

/** An opaque colour at each of the 256 alphas. */
export const shadesOf = (colour) =>
  rememberShades(colour, () => new Int32Array(256).map((_, alpha) => withAlpha(colour, alpha)));

/** `pixel` with the alpha of `under`, as alpha lock demands. */
export function lockedTo(under, pixel) {
  const alpha = under >>> 24;
  if (pixel >>> 24 === alpha) return pixel;
  return pixel >>> 24 === 0 ? under : withAlpha(pixel, alpha);
}
