// The ways in which paint meets the layer.
//
// A blend is `(pixels, base, marks, count, colours)`: it writes `pixels` from the layer's `base` for
// `count` marks, each `index << 8 | level`. A level of 255 is a full coat. Below that it counts in 256ths,
// so that two coats of 50% make exactly 128 and then 191. A non-zero entry of `colours`, if there is such a
// plane, replaces the brush's colour. The loops that large brushes lean on have `mixPixels` written out,
// since without a JIT the call costs as much as the sum.
import { lockedTo, mixKeepingColour, mixPixels, shadesOf, withAlpha } from './pixels';
import { CLEAR } from './planes';

function coverClear(pixels, marks, count, shades) {
  for (let at = 0; at < count; at++) {
    const mark = marks[at];
    pixels[mark >> 8] = shades[mark & 255];
  }
}

/** Source-over. */
function createCover(brushColour) {
  const brushShades = shadesOf(brushColour);
  return (pixels, base, marks, count, colours) => {
    const shades = brushShades;
    if (base === CLEAR && !colours) return coverClear(pixels, marks, count, shades);
    const plain = brushColour;
    let colour = plain;
    let redBlue = colour & 0xff00ff;
    let greenAlpha = (colour >> 8) & 0xff00ff;
    for (let at = 0; at < count; at++) {
      const mark = marks[at];
      const index = mark >> 8;
      const level = mark & 255;
      const under = base[index];
      if (colours) {
        colour = colours[index] || plain;
        redBlue = colour & 0xff00ff;
        greenAlpha = (colour >> 8) & 0xff00ff;
      }
      if (level === 255) {
        pixels[index] = colour;
      } else if (under >> 24 !== -1 && colour === plain && under === shades[under >>> 24]) {
        // Over nothing, or over the brush's own colour, only alpha is worked out. Rounding the channels
        // of many faint coats would drive them to 0 or 255.
        const alpha = under >>> 24;
        pixels[index] = shades[alpha ? alpha + (((255 - alpha) * level + 127) >> 8) : level];
      } else {
        const rest = 256 - level;
        pixels[index] =
          ((((under & 0xff00ff) * rest + redBlue * level + 0x7f007f) >> 8) & 0xff00ff) |
          ((((under >> 8) & 0xff00ff) * rest + greenAlpha * level + 0x7f007f) & ~0xff00ff);
      }
    }
  };
}

/** Scales alpha, and colour by exactly what alpha lost after rounding. */
function erase(pixels, base, marks, count) {
  for (let at = 0; at < count; at++) {
    const mark = marks[at];
    const index = mark >> 8;
    const level = mark & 255;
    const under = base[index];
    if (level === 255 || under === 0) {
      pixels[index] = 0;
      continue;
    }
    const alpha = ((under >>> 24) * (256 - level) + 128) >> 8;
    const scale = alpha / (under >>> 24);
    pixels[index] =
      ((under & 255) * scale + 0.5) |
      (((under & 0xff00) * scale + 0x80) & 0xff00) |
      (((under & 0xff0000) * scale + 0x8000) & 0xff0000) |
      (alpha << 24);
  }
}

/** Multiplies each channel of `colour` by that of `under` plus `bare`. (n × 257) >> 16 divides by 255. */
function stain(under, colour, bare) {
  const red = (((under & 255) + bare) * (colour & 255) * 257 + 0x8080) >> 16;
  const green = ((((under >> 8) & 255) + bare) * ((colour >> 8) & 255) * 257 + 0x8080) >> 16;
  const blue = ((((under >> 16) & 255) + bare) * ((colour >> 16) & 255) * 257 + 0x8080) >> 16;
  return red | (green << 8) | (blue << 16) | (((under >>> 24) + bare) << 24);
}

/** A blend that goes from the layer towards `fullCoat(under, colour)`, which neighbours often share. */
const towards = (fullCoat) => (brushColour) => (pixels, base, marks, count, colours) => {
  let lastUnder = 0;
  let lastColour = brushColour;
  let target = fullCoat(0, brushColour);
  for (let at = 0; at < count; at++) {
    const mark = marks[at];
    const index = mark >> 8;
    const under = base[index];
    const colour = (colours && colours[index]) || brushColour;
    if (under !== lastUnder || colour !== lastColour) {
      target = fullCoat((lastUnder = under), (lastColour = colour));
    }
    const level = mark & 255;
    const rest = 256 - level;
    pixels[index] =
      level === 255
        ? target
        : ((((under & 0xff00ff) * rest + (target & 0xff00ff) * level + 0x7f007f) >> 8) & 0xff00ff) |
          ((((under >> 8) & 0xff00ff) * rest + ((target >> 8) & 0xff00ff) * level + 0x7f007f) &
            ~0xff00ff);
  }
};

/** Goes towards `colours`, clear ones included, which are not premultiplied. */
const replace = (alphaLock) => () => (pixels, base, marks, count, colours) => {
  for (let at = 0; at < count; at++) {
    const mark = marks[at];
    const index = mark >> 8;
    const under = base[index];
    const colour = colours[index];
    const level = mark & 255;
    const isOpaque = (under & colour) >> 24 === -1;
    let pixel = colour;
    if (!isOpaque && under | colour)
      pixel = mixKeepingColour(under, colour, level === 255 ? 256 : level);
    else if (under !== colour && level < 255) pixel = mixPixels(under, colour, level);
    pixels[index] = alphaLock ? lockedTo(under, pixel) : pixel;
  }
};

const BLENDS = {
  cover: createCover,
  // Multiply, in which the clear part of the layer counts as white paper.
  dye: towards((under, colour) => stain(under, colour, 255 - (under >>> 24))),
  erase: () => erase,
  replace: replace(false),
};

const ALPHA_LOCKED_BLENDS = {
  cover: towards((under, colour) => withAlpha(colour, under >>> 24)),
  dye: towards((under, colour) => stain(under, colour, 0)),
  erase: () => null,
  replace: replace(true),
};

/** The blend for 'cover', 'dye', 'erase' or 'replace', or null if it can change nothing. */
export const blendFor = (action, alphaLock, colour) =>
  (alphaLock ? ALPHA_LOCKED_BLENDS : BLENDS)[action](colour);
