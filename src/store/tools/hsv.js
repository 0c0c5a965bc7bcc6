// Colours as the picker sees them: hue in degrees, saturation and value in percent.
import tinycolor from 'tinycolor2';

// tinycolor reads 1 or less as a fraction, so it is always given fractions.
export const hexOfHsv = ({ h, s, v }) =>
  tinycolor({ h: h % 360, s: s / 100, v: v / 100 }).toHexString();

/** A grey has no hue and black no saturation either, so those come from `previous`. */
export function hsvOfHex(hex, previous) {
  const { h, s, v } = tinycolor(hex).toHsv();
  return { h: s === 0 ? previous.h : h, s: v === 0 ? previous.s : s * 100, v: v * 100 };
}
