// Soft or faint tips, round or elliptical. Each dab adds its density to the ink.
import { INK_PER_DENSITY, densityOf } from '../levels';
import { lerp } from '../maths';
import { nibOf } from './flatShape';
import { boxRound } from './halfPlanes';
import { createProfiles } from './profiles';
import { ONE, OUTLINE } from './runs';

const SQUARE_ONE = OUTLINE * ONE;
// Keeps the product of a profile and a peak within 31 bits.
const MOST_PEAK_INK = 2 ** 19;
const ROW_WORK = 16;
const ROUND_NIB = { x: 1, y: 0, thickness: 1 };

/** Returns the work done. */
function paintDab(tile, left, top, right, bottom, { dab, nib, profile, peak }) {
  const { inkPairs, marked } = tile;
  const { from: markedFrom, to: markedTo } = marked;
  const x = dab.x - tile.left - 0.5;
  const y = dab.y - tile.top - 0.5;
  const wide = dab.radius + 0.5;
  const thin = Math.max(0.5, dab.radius * nib.thickness) + 0.5;
  // The ellipse is xx·dx² + 2·xy·dx·dy + yy·dy² = 1, with half a pixel added for its edge.
  const wideTerm = 1 / (wide * wide);
  const thinTerm = 1 / (thin * thin);
  const xx = wideTerm * nib.x * nib.x + thinTerm * nib.y * nib.y;
  const widest = 1 / xx;
  const shear = (thinTerm - wideTerm) * nib.x * nib.y * widest;
  const rowTerm = wideTerm * thinTerm * widest;
  const one = SQUARE_ONE;
  const scale = xx * one;
  const curvature = (2 * scale + 0.5) | 0;
  const twoCurvatures = 2 * curvature;
  const { sqrt } = Math;
  let area = 0;

  for (let row = top; row < bottom; row++) {
    const least = rowTerm * (row - y) * (row - y);
    if (least >= 1) continue;
    const middle = x + shear * (row - y);
    const half = sqrt((1 - least) * widest);
    // Pixels go in pairs, from an even column. The profile is 0 for those outside the dab.
    const first = (middle - half <= left ? left : (middle - half + 1) | 0) & ~1;
    const end = ((middle + half >= right ? right : (middle + half + 1) | 0) + 1) & ~1;
    if (first >= end) continue;
    if (first < markedFrom[row]) markedFrom[row] = first;
    if (end > markedTo[row]) markedTo[row] = end;
    area += end - first;

    // The squared distance is a parabola along a row, so two additions step it from pixel to pixel.
    const across = first - middle;
    let square = (scale * across * across + least * one + 0x8000) | 0;
    let slope = (scale * (2 * across + 1) + 1) | 0;
    for (let at = (row << 7) + (first >> 1), last = (row << 7) + (end >> 1); at < last; at++) {
      const pair = inkPairs[at];
      const second = (square + slope) | 0;
      if (pair !== -1) {
        const low = (pair & 0xffff) + ((profile[square >> 16] * peak) >> 12);
        const high = (pair >>> 16) + ((profile[second >> 16] * peak) >> 12);
        // A sum that overflows 16 bits sets them all.
        inkPairs[at] =
          ((low | ((0xffff - low) >> 31)) & 0xffff) | ((high | ((0xffff - high) >> 31)) << 16);
      }
      square = (second + slope + curvature) | 0;
      slope = (slope + twoCurvatures) | 0;
    }
  }
  // A canvas of odd width ends in the middle of a pair.
  if (right === tile.width && right & 1) {
    for (let row = top; row < bottom; row++) tile.ink[(row << 8) + right] = 0;
  }
  if (area > 0) marked.reach(top, bottom);
  return area + ROW_WORK * (bottom - top);
}

/** Returns `addDab(dab, weight)`, for a hardness from 0 to 1. */
export function createDabber(surface, hardness, flow, nib = ROUND_NIB) {
  const flowInk = densityOf(flow / 100) * INK_PER_DENSITY;
  const profileAt = createProfiles(hardness, flow);

  return (dab, weight) => {
    const profile = profileAt(Math.max(0.5, dab.radius * nib.thickness));
    const peak = Math.min(MOST_PEAK_INK, flowInk * weight) | 0;
    surface.visit(boxRound(dab, dab, 1, 0.5), paintDab, { dab, nib, profile, peak });
  };
}

export function createSoftTip(surface, brush) {
  const nib = brush.tip === 'flat' ? nibOf(brush) : undefined;
  const hardness = brush.hardness / 100;
  const addDab = createDabber(surface, hardness, brush.flow, nib);
  // Soft dabs can lie further apart before the gaps between them show, and grain hides them too.
  const share = Math.min(0.2, lerp(0.05, 0.2, 1 - hardness) + (0.3 * brush.grain) / 100);
  return {
    stamp(state, dab, weight) {
      const { amount, load } = dab;
      addDab(dab, weight * amount * load * load * load);
    },
    closestSpacing: share,
    // A nib's dabs are spaced by its thin side, or they would not meet.
    spacedWidth: nib?.thickness,
  };
}
