// Soft or faint tips, round or elliptical. Each dab adds its density to the ink.
import { INK_PER_DENSITY, densityOf } from '../levels';
import { lerp } from '../maths';
import { nibOf } from './flatShape';
import { boxRound, columnAt } from './halfPlanes';
import { tipProfile } from './profiles';
import { ONE, OUTLINE } from './runs';

const SQUARE_ONE = OUTLINE * ONE;
// Keeps the product of a profile and a peak within 31 bits.
const MOST_PEAK_INK = 2 ** 19;
const ROW_WORK = 16;

/**
 * The squared distance is a parabola along a row, so two additions step it from pixel to pixel.
 * A sum that overflows 16 bits sets them all.
 */
function addRun(ink, first, end, profile, peak, square, slope, curvature) {
  for (let index = first; index < end; index++) {
    const sum = ink[index] + ((profile[square >> 16] * peak) >> 12);
    ink[index] = sum | ((0xffff - sum) >> 31);
    square += slope;
    slope += curvature;
  }
}

/** Returns `addDab(dab, hardness, weight)`, with a hardness from 0 to 1. */
export function createDabber(surface, flow, nib = { x: 1, y: 0, thickness: 1 }) {
  const flowInk = densityOf(flow / 100) * INK_PER_DENSITY;

  return (dab, hardness, weight) => {
    const { x, y, radius } = dab;
    const thin = Math.max(0.5, radius * nib.thickness);
    const profile = tipProfile(thin, hardness, flow);
    const peak = Math.min(MOST_PEAK_INK, flowInk * weight) | 0;
    // The ellipse is xx·dx² + 2·xy·dx·dy + yy·dy² = 1, with half a pixel added for its edge.
    const wideTerm = 1 / ((radius + 0.5) * (radius + 0.5));
    const thinTerm = 1 / ((thin + 0.5) * (thin + 0.5));
    const xx = wideTerm * nib.x * nib.x + thinTerm * nib.y * nib.y;
    const shear = ((thinTerm - wideTerm) * nib.x * nib.y) / xx;
    const rowTerm = (wideTerm * thinTerm) / xx;
    const scale = xx * SQUARE_ONE;
    const curvature = Math.round(2 * scale) | 0;

    surface.visit(boxRound(dab, dab, 1, 0.5), (tile, left, top, right, bottom) => {
      let work = 0;
      for (let row = top; row < bottom; row++) {
        const down = tile.top + row + 0.5 - y;
        const least = rowTerm * down * down;
        if (least >= 1) continue;
        const middle = x + shear * down;
        const half = Math.sqrt((1 - least) / xx);
        const first = columnAt(middle - half, tile, left, right);
        const end = columnAt(middle + half, tile, left, right);
        if (first >= end) continue;
        const across = tile.left + first + 0.5 - middle;
        const square = (scale * across * across + least * SQUARE_ONE + 0x8000) | 0;
        const slope = (scale * (2 * across + 1) + 1) | 0;
        addRun(
          tile.ink,
          (row << 8) + first,
          (row << 8) + end,
          profile,
          peak,
          square,
          slope,
          curvature,
        );
        tile.marked.add(row, first, end);
        work += ROW_WORK + end - first;
      }
      surface.work += work;
    });
  };
}

export function createSoftTip(surface, brush) {
  const nib = brush.tip === 'flat' ? nibOf(brush) : undefined;
  const hardness = brush.hardness / 100;
  const addDab = createDabber(surface, brush.flow, nib);
  // Soft dabs can lie further apart before the gaps between them show, and grain hides them too.
  const share = Math.min(0.2, lerp(0.05, 0.2, 1 - hardness) + (0.3 * brush.grain) / 100);
  return {
    stamp: (state, dab, weight) => addDab(dab, hardness, weight * dab.amount * dab.load ** 3),
    closestSpacing: share,
    // A nib's dabs are spaced by its thin side, or they would not meet.
    spacedWidth: nib?.thickness,
  };
}
