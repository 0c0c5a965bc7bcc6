// Smudging: the stroke is cut into lanes one pixel wide. Each carries a running average of the pixels
// that it has passed, and leaves some of it on the next. Every pixel is visited once, so a thin line is
// drawn out into an even trail rather than a row of copies.
import { largestRadius } from '../../brushes/dynamics';
import { lerp } from '../maths';
import { lockedTo, mixPixels } from '../pixels';
import { PROFILE_PEAK, createProfiles } from './profiles';
import { ONE, OUTLINE } from './runs';

// A lane is five numbers: premultiplied red, green, blue and alpha, then the share that the next pixel
// would have in a plain mean. That starts at 1, so one stray pixel cannot colour a whole trail.
const LANE = 5;
const MEAN_SHARE = 4;
const SPREAD_PER_PX = 0.03;
// The trail is this many times shorter at the brush's edge than in its middle.
const EDGE_SHORTENING = 3;
const SAME_HUE_SQUARE = 2.5;
// A lane that is this close to a pixel's colour can no longer change it.
const SAME_PAINT_SQUARE = 0.06;
const TRUSTED_ALPHA = 96;

/** Lets each lane share a little with the next, and empties those that the brush no longer covers. */
function spreadLanes(carry, middle, halfWidth, length) {
  const first = Math.max(0, Math.floor(middle - halfWidth)) * LANE;
  const end = Math.min(carry.length, Math.ceil(middle + halfWidth + 1) * LANE);
  carry.fill(1, 0, first).fill(1, end);
  const share = Math.min(0.4, SPREAD_PER_PX * length);
  for (let lane = first; lane < end - LANE; lane += LANE) {
    if (carry[lane + MEAN_SHARE] === 1 || carry[lane + LANE + MEAN_SHARE] === 1) continue;
    for (let at = lane; at < lane + 4; at++) {
      const flow = (carry[at + 5] - carry[at]) * share;
      carry[at] += flow;
      carry[at + 5] -= flow;
    }
  }
}

/** After the stroke doubles back, its left is its right. */
function mirrorLanes(carry) {
  for (let lane = 0, other = carry.length - LANE; lane < other; lane += LANE, other -= LANE) {
    for (let at = 0; at < LANE; at++) {
      const value = carry[lane + at];
      carry[lane + at] = carry[other + at];
      carry[other + at] = value;
    }
  }
}

function smudgeRun(colours, run, state, middle, profile, firmness, pickUp) {
  const { carry } = state;
  let { densest } = state;
  const { end, step, asideStep, squareCurve } = run;
  const outline = OUTLINE * ONE;
  const edgePickUp = (pickUp * (EDGE_SHORTENING - 1)) / outline;
  let { square, squareStep } = run;
  let aside = run.aside + middle * ONE + ONE / 2;
  let differences = 0;
  // The pixel met last, and its channels.
  let pixel = 0;
  let red = 0;
  let green = 0;
  let blue = 0;
  let alpha = 0;

  for (
    let index = run.index;
    index !== end;
    index += step, aside += asideStep, square += squareStep, squareStep += squareCurve
  ) {
    if (square >= outline) continue;
    const lane = (aside >> 16) * 5;
    let rate = pickUp + edgePickUp * square;
    const meanShare = carry[lane + 4];
    if (meanShare > rate) carry[lane + 4] = (rate = meanShare) / (1 + meanShare);

    if (colours[index] !== pixel) {
      pixel = colours[index];
      red = pixel & 255;
      green = (pixel >> 8) & 255;
      blue = (pixel >> 16) & 255;
      alpha = pixel >>> 24;
      // Thin paint is rounded coarsely. Where it could be a thinner coat of the densest paint met lately,
      // it is taken to be exactly that, so that repeated smudges keep their hue.
      if (alpha >= densest >>> 24) {
        densest = pixel;
      } else if (alpha !== 0) {
        const ratio = alpha / (densest >>> 24);
        const redError = (densest & 255) * ratio - red;
        const greenError = ((densest >> 8) & 255) * ratio - green;
        const blueError = ((densest >> 16) & 255) * ratio - blue;
        if (
          redError * redError + greenError * greenError + blueError * blueError <
          SAME_HUE_SQUARE
        ) {
          red += redError;
          green += greenError;
          blue += blueError;
        } else if (alpha >= TRUSTED_ALPHA) {
          densest = pixel;
        }
      }
    }

    const redGap = carry[lane] - red;
    const greenGap = carry[lane + 1] - green;
    const blueGap = carry[lane + 2] - blue;
    const alphaGap = carry[lane + 3] - alpha;
    const colourGap = redGap * redGap + greenGap * greenGap + blueGap * blueGap;
    if (colourGap + alphaGap * alphaGap < SAME_PAINT_SQUARE) continue;
    const kept = 1 - rate;
    carry[lane] = red + redGap * kept;
    carry[lane + 1] = green + greenGap * kept;
    carry[lane + 2] = blue + blueGap * kept;
    carry[lane + 3] = alpha + alphaGap * kept;

    const share = profile[square >> 16] * firmness * kept;
    const fineAlpha = alpha + alphaGap * share;
    const newAlpha = (fineAlpha + 0.5) | 0;
    // Colour follows the rounded alpha, so that rounding does not lighten or darken it.
    const scale = newAlpha && newAlpha / fineAlpha;
    const result =
      ((red + redGap * share) * scale + 0.5) |
      (((green + greenGap * share) * scale + 0.5) << 8) |
      (((blue + blueGap * share) * scale + 0.5) << 16) |
      (newAlpha << 24);
    colours[index] = result;
    differences |= result ^ pixel;
  }
  state.densest = densest;
  return differences !== 0;
}

/** A ribbon's painter. It changes the `colours` plane, and keeps its lanes in `state.carry`. */
export function createSmudger(brush) {
  const strength = brush.strength / 100;
  const profileAt = createProfiles(brush.hardness / 100, 1);
  const middle = Math.ceil(largestRadius(brush)) + 2;
  const trailPerWidth = 0.12 + (0.5 * strength) / (1.1 - strength);
  const firmness = lerp(0.5, 1, strength) / PROFILE_PEAK;

  function begin(state, { from, to, length, kind }) {
    // A tap has no direction to drag in.
    if (kind === 'tap') return null;
    const carry = (state.carry ??= new Float64Array((2 * middle + 1) * LANE).fill(1));
    const radius = Math.max(from.radius, to.radius);
    if (kind === 'reversed') mirrorLanes(carry);
    if (length) spreadLanes(carry, middle, radius + 0.5, length);

    const trailPx = radius * trailPerWidth * (from.amount + to.amount);
    const pickUp = 1 / Math.max(EDGE_SHORTENING, trailPx);
    const profile = profileAt(radius);
    return (tile, run) => smudgeRun(tile.colours, run, state, middle, profile, firmness, pickUp);
  }

  return { begin, hasNoEdge: true, capShare: 0.85, tightestTurn: 0.55, pixelWork: 6 };
}

/** Returns `shade(tile)`, which shows the smudged colours up to the brush's opacity. */
export function createSmudgeShading(surface, { opacity }, alphaLock) {
  const share = Math.round((256 * opacity) / 100);
  return (tile) => {
    const { base, colours, dirty } = tile;
    const pixels = surface.resultOf(tile);
    if (pixels === colours) return;
    for (let row = dirty.top; row < dirty.bottom; row++) {
      const end = (row << 8) + dirty.to[row];
      for (let index = (row << 8) + dirty.from[row]; index < end; index++) {
        const mixed = mixPixels(base[index], colours[index], share);
        pixels[index] = alphaLock ? lockedTo(base[index], mixed) : mixed;
      }
    }
  };
}
