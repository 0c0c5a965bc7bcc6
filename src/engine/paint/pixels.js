// Arithmetic on premultiplied RGBA pixels held as 32-bit words, with red in the lowest byte.
// Two channels share each multiplication: masked with PAIR, each has eight spare bits above it.
import tinycolor from 'tinycolor2';

const PAIR = 0x00ff00ff;
const PAIR_ROUNDING = 0x007f007f;

const packPixel = (red, green, blue, alpha) => red | (green << 8) | (blue << 16) | (alpha << 24);

export function opaquePixel(colour) {
  const { r, g, b } = tinycolor(colour).toRgb();
  return packPixel(r, g, b, 255);
}

/** Goes `share` 256ths of the way from one pixel to another. Equal channels stay exactly equal. */
export function mixPixels(from, to, share) {
  const rest = 256 - share;
  const redBlue = (from & PAIR) * rest + (to & PAIR) * share + PAIR_ROUNDING;
  const greenAlpha = ((from >> 8) & PAIR) * rest + ((to >> 8) & PAIR) * share + PAIR_ROUNDING;
  return ((redBlue >> 8) & PAIR) | (greenAlpha & ~PAIR);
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
export function shadesOf(colour) {
  const shades = new Int32Array(256);
  for (let alpha = 1; alpha < 256; alpha++) shades[alpha] = withAlpha(colour, alpha);
  return shades;
}

/** `pixel` with the alpha of `under`, as alpha lock demands. */
export function lockedTo(under, pixel) {
  const alpha = under >>> 24;
  if (pixel >>> 24 === alpha) return pixel;
  return pixel >>> 24 === 0 ? under : withAlpha(pixel, alpha);
}
