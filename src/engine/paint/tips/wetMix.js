// Wet mixing: lanes across the brush pick up the layer's colour, carry it along and slowly lose it.
import { lerp, randomAt } from '../maths';
import { mixPixels, shadesOf } from '../pixels';
import { createRibbon } from './ribbon';
import { ONE, OUTLINE } from './runs';

const MOST_LANES = 96;
const MOST_ROWS = 64;
const LANES_PER_CLUMP = 3;
const SAMPLE_WORK = 10;

// The colour of every lane, at each step along the piece that is being painted.
const sheet = new Int32Array(MOST_LANES * MOST_ROWS);

/** How eagerly each lane picks up paint. Neighbours are alike, so the mixture comes in streaks. */
function gripsOf(laneCount, seed) {
  return Float64Array.from({ length: laneCount }, (_, lane) => {
    const clump = Math.floor(lane / LANES_PER_CLUMP);
    const chance = lerp(
      randomAt(seed, clump),
      randomAt(seed, clump + 1),
      (lane / LANES_PER_CLUMP) % 1,
    );
    return lerp(0.15, 1.85, chance);
  });
}

/** A ribbon's painter. It fills the `colours` plane, and keeps each lane's colour in `state.carry`. */
export function createWetMixer(surface, brush, colour, patternSeed) {
  const laneCount = Math.max(4, Math.min(MOST_LANES, Math.round(brush.size * 1.2)));
  const grips = gripsOf(laneCount, patternSeed);
  const shades = shadesOf(colour);
  const fresh = [colour & 255, (colour >> 8) & 255, (colour >> 16) & 255];
  const rowPx = Math.max(1.5, brush.size / 32);
  const wetness = brush.wetMix / 100;
  const pickUpPerPx = (wetness * 1.1) / (brush.size + 20);
  const reloadPerPx = lerp(1.1, 0.1, wetness) / (brush.size + 20);

  /** Moves every lane `stepPx` on, to the cross-section through (x, y), and writes a row of the sheet. */
  function mixRow(carry, sheetRow, x, y, sideX, sideY, stepPx) {
    const { width, height, baseOf } = surface;
    const pickUp = Math.min(0.25, pickUpPerPx * stepPx);
    const reload = Math.min(0.5, reloadPerPx * stepPx);
    const freshRed = fresh[0] * reload;
    const freshGreen = fresh[1] * reload;
    const freshBlue = fresh[2] * reload;
    for (let lane = 0, at = 0; lane < laneCount; lane++, at += 3) {
      const across = (2 * lane + 1) / laneCount - 1;
      const column = x + sideX * across;
      const row = y + sideY * across;
      const isOnCanvas = column >= 0 && row >= 0 && column < width && row < height;
      const under = isOnCanvas
        ? baseOf(column >> 8, row >> 8)[((row & 255) << 8) | (column & 255)]
        : 0;
      // Premultiplied colour makes thin paint count for little, and bare canvas for nothing.
      const alpha = under >>> 24;
      const take = under === shades[alpha] ? 0 : pickUp * grips[lane];
      const keep = 1 - reload - (take * alpha) / 255;
      const red = (carry[at] = carry[at] * keep + freshRed + (under & 255) * take);
      const green = (carry[at + 1] =
        carry[at + 1] * keep + freshGreen + ((under >> 8) & 255) * take);
      const blue = (carry[at + 2] =
        carry[at + 2] * keep + freshBlue + ((under >> 16) & 255) * take);
      sheet[sheetRow * laneCount + lane] =
        (red + 0.5) | ((green + 0.5) << 8) | ((blue + 0.5) << 16) | (255 << 24);
    }
    surface.work += laneCount * SAMPLE_WORK;
  }

  function begin(state, { from, to, length, heading }) {
    state.carry ??= Float64Array.from({ length: laneCount * 3 }, (_, at) => fresh[at % 3]);
    const rowCount = Math.max(1, Math.min(MOST_ROWS, Math.round(length / rowPx)));
    for (let row = 0; row < rowCount; row++) {
      const t = (row + 0.5) / rowCount;
      const radius = lerp(from.radius, to.radius, t);
      const x = lerp(from.x, to.x, t);
      const y = lerp(from.y, to.y, t);
      mixRow(state.carry, row, x, y, -heading.y * radius, heading.x * radius, length / rowCount);
    }
    const rowsPerPx = length ? (rowCount - 0.01) / length : 0;

    return ({ colours }, run) => {
      const { end, step, squareCurve } = run;
      const mixed = sheet;
      const lanes = laneCount;
      const outline = OUTLINE * ONE;
      const fadeFrom = 0.75 * outline;
      let { square, squareStep } = run;
      let lane = ((run.across + ONE) * lanes) >> 1;
      let row = (run.along * rowsPerPx) | 0;
      const laneStep = ((run.acrossStep * lanes) / 2) | 0;
      const rowStep = (run.alongStep * rowsPerPx) | 0;
      for (let index = run.index; index !== end; index += step) {
        if (square < outline) {
          const pixel = mixed[(row > 0 ? (row >> 16) * lanes : 0) + (lane >> 16)];
          // Where the stroke crosses itself, the new colour fades in from the outline.
          const old = square > fadeFrom ? colours[index] : 0;
          colours[index] = old === 0 ? pixel : mixPixels(old, pixel, (outline - square) >> 16);
        }
        square += squareStep;
        squareStep += squareCurve;
        lane += laneStep;
        row += rowStep;
      }
      return true;
    };
  }

  return { begin, capShare: 1, pixelWork: 5 };
}

/** One painter that mixes colour and then lays `bristles` in it. */
export const wetBristles = (mixer, bristles) => ({
  capShare: bristles.capShare,
  widestSketch: 64,
  pixelWork: mixer.pixelWork + bristles.pixelWork,
  begin(state, piece) {
    const mixRun = mixer.begin(state, piece);
    const paintRun = bristles.begin(state, piece);
    return (tile, run) => mixRun(tile, run) && paintRun(tile, run);
  },
});

/** Any other tip, with a ribbon of mixed colour under its marks that is `reach` radii wide. */
export function wetTip(surface, mixer, tip, reach) {
  const ribbon = createRibbon(surface, mixer);
  const widened = (dab) => ({ ...dab, radius: dab.radius * reach + 2 });
  function mixUnder(state, from, to) {
    ribbon.sweep(state, widened(from), widened(to));
    ribbon.finish({ ...state, tip: widened(to) });
  }
  function stamp(state, dab, weight) {
    mixUnder(state, dab, dab);
    tip.stamp(state, dab, weight);
  }
  function sweep(state, from, to) {
    mixUnder(state, from, to);
    tip.sweep(state, from, to);
  }
  return { ...tip, widestSketch: Infinity, stamp, sweep: tip.sweep && sweep };
}
