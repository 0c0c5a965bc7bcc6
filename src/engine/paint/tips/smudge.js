// Smudging: the stroke is cut into lanes one pixel wide. Each carries a running average of the pixels
// that it has passed, and leaves some of it on the next. Every pixel is visited once, so a thin line is
// drawn out into an even trail rather than a row of copies.
import { lerp } from '../maths';
import { lockedTo, mixPixels } from '../pixels';
import { ONE, walkPiece } from './ribbon';
import { PROFILE_STEPS, tipProfile } from './soft';

export const SMUDGE_CAP_SHARE = 0.6;
// A lane holds premultiplied red, green, blue and alpha with 12 more bits each, then how many pixels it has met.
const LANE_FIELDS = 5;
const MET = 4;
const RATE_ONE = 2048;
const LONGEST_TRAIL_PX = 512;
const SPREAD_PER_PX = 0.03;
const PIXEL_WORK = 7;
const SAME_HUE = 0.75 * 4096;

// A lane that has met few pixels holds their plain mean, so one stray pixel cannot colour a whole trail.
const MEAN_RATES = Uint16Array.from(
  { length: LONGEST_TRAIL_PX + 1 },
  (_, met) => RATE_ONE / (met + 1),
);

/** Lets each lane share a little with its neighbours, and empties those that the brush no longer covers. */
function spreadLanes(carry, middle, halfWidth, length) {
  const first = Math.max(0, Math.floor(middle - halfWidth)) * LANE_FIELDS;
  const end = Math.ceil(middle + halfWidth + 1) * LANE_FIELDS;
  carry.fill(0, 0, first).fill(0, end);
  const share = (256 * Math.min(0.4, SPREAD_PER_PX * length)) | 0;
  const last = Math.min(end, carry.length) - LANE_FIELDS;
  for (let lane = first; lane < last; lane += LANE_FIELDS) {
    if (carry[lane + MET] === 0 || carry[lane + LANE_FIELDS + MET] === 0) continue;
    for (let at = lane; at < lane + MET; at++) {
      const flow = ((carry[at + LANE_FIELDS] - carry[at]) * share) >> 8;
      carry[at] += flow;
      carry[at + LANE_FIELDS] -= flow;
    }
  }
}

/** After the stroke doubles back, its left is its right. */
function mirrorLanes(carry) {
  const old = carry.slice();
  for (let lane = 0; lane < carry.length; lane += LANE_FIELDS) {
    carry.set(old.subarray(lane, lane + LANE_FIELDS), carry.length - LANE_FIELDS - lane);
  }
}

/**
 * A channel of thin paint is rounded coarsely. If it is within that rounding of what the lane's colour
 * would be at its alpha, that is the better guess, and repeated smudges keep their hue.
 */
function unrounded(channel, guess) {
  const error = (channel << 12) - guess;
  return error < SAME_HUE && error > -SAME_HUE ? guess : channel << 12;
}

function smudgeRun(colours, run, carry, middle, profile, pressure, trailRate) {
  const { step, asideStep, acrossStep, beyondStep } = run;
  const meanRates = MEAN_RATES;
  let { index, across, beyond } = run;
  let aside = run.aside + middle * ONE + ONE / 2;
  let hasChanged = false;
  for (let left = run.count; left > 0; left--) {
    const side = across >> 6;
    const end = beyond >> 6;
    const square = (side * side + end * end) >> 10;
    if (square < PROFILE_STEPS) {
      const lane = (aside >> 16) * LANE_FIELDS;
      const met = carry[lane + MET];
      let rate = meanRates[met];
      if (rate > trailRate) carry[lane + MET] = met + 1;
      else rate = trailRate;

      const pixel = colours[index];
      if (pixel !== 0 || carry[lane + 3] !== 0) {
        const alpha = pixel >>> 24;
        let red = (pixel & 255) << 12;
        let green = (pixel & 0xff00) << 4;
        let blue = (pixel & 0xff0000) >> 4;
        const heldRed = (carry[lane] += ((red - carry[lane]) * rate) >> 11);
        const heldGreen = (carry[lane + 1] += ((green - carry[lane + 1]) * rate) >> 11);
        const heldBlue = (carry[lane + 2] += ((blue - carry[lane + 2]) * rate) >> 11);
        const heldAlpha = (carry[lane + 3] += (((alpha << 12) - carry[lane + 3]) * rate) >> 11);

        const share = (profile[square] * pressure) >> 12;
        const fineAlpha = (alpha << 12) + (((heldAlpha - (alpha << 12)) * share) >> 8);
        const newAlpha = (fineAlpha + 2048) >> 12;
        if (alpha !== 255 && alpha !== 0 && heldAlpha > 0) {
          const ratio = (alpha << 12) / heldAlpha;
          red = unrounded(red >> 12, (heldRed * ratio) | 0);
          green = unrounded(green >> 12, (heldGreen * ratio) | 0);
          blue = unrounded(blue >> 12, (heldBlue * ratio) | 0);
        }
        red += ((heldRed - red) * share) >> 8;
        green += ((heldGreen - green) * share) >> 8;
        blue += ((heldBlue - blue) * share) >> 8;

        // Colour follows the rounded alpha, so that rounding alpha does not lighten or darken it.
        const scale =
          newAlpha === 255 || newAlpha === 0
            ? newAlpha && 1024
            : ((newAlpha << 22) / fineAlpha) | 0;
        red = (red * scale + 0x200000) >> 22;
        green = (green * scale + 0x200000) >> 22;
        blue = (blue * scale + 0x200000) >> 22;
        const result =
          (red < newAlpha ? red : newAlpha) |
          ((green < newAlpha ? green : newAlpha) << 8) |
          ((blue < newAlpha ? blue : newAlpha) << 16) |
          (newAlpha << 24);
        if (result !== pixel) {
          colours[index] = result;
          hasChanged = true;
        }
      }
    }
    index += step;
    aside += asideStep;
    across += acrossStep;
    beyond += beyondStep;
  }
  return hasChanged;
}

/** Returns `paintPiece(state, piece)` for a ribbon. It changes the `colours` plane, and keeps `state.carry`. */
export function createSmudger(surface, brush, largestRadius) {
  const strength = brush.strength / 100;
  const middle = Math.ceil(largestRadius) + 2;
  const trailPerWidth = 0.08 + (0.7 * strength) / (1.12 - strength);

  return (state, piece) => {
    const { from, to, length, cap } = piece;
    const carry = (state.carry ??= new Int32Array((2 * middle + 1) * LANE_FIELDS));
    const radius = Math.max(from.radius, to.radius);
    if (piece.isReversed) mirrorLanes(carry);
    if (length) spreadLanes(carry, middle, radius + 0.5, length);

    const amount = (from.amount + to.amount) / 2;
    const trailPx = Math.max(2, Math.min(LONGEST_TRAIL_PX, 2 * radius * trailPerWidth * amount));
    const trailRate = Math.ceil(RATE_ONE / trailPx) | 0;
    // At a flow of 1% a density profile is simply the tip's own shape.
    const profile = tipProfile(
      Math.min((brush.hardness / 100) * radius, radius - 0.5) / (radius + 0.5),
      1,
    );
    const pressure = (256 * lerp(0.6, 1, strength)) | 0;
    // A tap has no direction to drag in.
    if (cap && state.anchor?.distance < 1) return;
    walkPiece(surface, piece, PIXEL_WORK, (tile, run) =>
      smudgeRun(tile.colours, run, carry, middle, profile, pressure, trailRate),
    );
  };
}

/** Returns `shade(tile)`, which shows the smudged colours up to the brush's opacity. */
export function createSmudgeShading(surface, { opacity }, alphaLock) {
  const share = Math.round((256 * opacity) / 100);
  return (tile) => {
    const { base, colours, dirty } = tile;
    const pixels = surface.resultOf(tile);
    if (share === 256 && !alphaLock)
      return pixels.set(colours.subarray(dirty.top << 8, dirty.bottom << 8), dirty.top << 8);
    for (let row = dirty.top; row < dirty.bottom; row++) {
      const end = (row << 8) + dirty.to[row];
      for (let index = (row << 8) + dirty.from[row]; index < end; index++) {
        const mixed = mixPixels(base[index], colours[index], share);
        pixels[index] = alphaLock ? lockedTo(base[index], mixed) : mixed;
      }
    }
  };
}
