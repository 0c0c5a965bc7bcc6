// Wet mixing: lanes across the brush pick up the layer's colour, carry it along and slowly lose it.
import { lerp, randomAt } from '../maths';
import { mixPixels, packPixel, shadesOf } from '../pixels';
import { ONE, walkPiece } from './ribbon';

const MOST_LANES = 96;
const MOST_ROWS = 64;
const LANES_PER_CLUMP = 3;
const PIXEL_WORK = 2;
const SAMPLE_WORK = 14;
// A lane's colour has this many bits below the 8 that are shown.
const FINE_BITS = 8;
const RATE_ONE = 4096;

// The colour of every lane, at each step along the piece that is being painted.
const sheet = new Int32Array(MOST_LANES * MOST_ROWS);

/** How eagerly each lane picks up paint. Neighbours are alike, so the mixture comes in streaks. */
function gripsOf(laneCount, seed) {
  return Array.from({ length: laneCount }, (_, lane) => {
    const clump = Math.floor(lane / LANES_PER_CLUMP);
    const chance = lerp(
      randomAt(seed, clump),
      randomAt(seed, clump + 1),
      (lane / LANES_PER_CLUMP) % 1,
    );
    return Math.round(256 * lerp(0.25, 1.75, chance));
  });
}

/** Returns `paintPiece(state, piece)` for a ribbon. It fills the `colours` plane, and keeps `state.carry`. */
export function createWetMixer(surface, brush, colour, patternSeed) {
  const laneCount = Math.max(4, Math.min(MOST_LANES, Math.round(brush.size * 1.2)));
  const grips = gripsOf(laneCount, patternSeed);
  const shades = shadesOf(colour);
  const [freshRed, freshGreen, freshBlue] = [0, 8, 16].map(
    (shift) => ((colour >> shift) & 255) << FINE_BITS,
  );
  const rowPx = Math.max(1.5, brush.size / 40);
  const wetness = brush.wetMix / 100;
  const pickUpPerPx = (wetness * 1.1) / (brush.size + 20);
  const reloadPerPx = lerp(1.1, 0.1, wetness) / (brush.size + 20);

  function freshCarry() {
    const fresh = [freshRed, freshGreen, freshBlue];
    return Int32Array.from({ length: laneCount * 3 }, (_, index) => fresh[index % 3]);
  }

  /** Moves every lane `stepPx` on, to the cross-section at (x, y), and writes a row of the sheet. */
  function mixRow(carry, sheetRow, x, y, sideX, sideY, stepPx) {
    const pickUp = (RATE_ONE * Math.min(0.5, pickUpPerPx * stepPx)) | 0;
    const reload = (RATE_ONE * Math.min(0.5, reloadPerPx * stepPx)) | 0;
    const { width, height, baseOf } = surface;
    const laneStepX = ((2 * sideX * 256) / laneCount) | 0;
    const laneStepY = ((2 * sideY * 256) / laneCount) | 0;
    let laneX = ((x - sideX) * 256 + laneStepX / 2) | 0;
    let laneY = ((y - sideY) * 256 + laneStepY / 2) | 0;
    for (let lane = 0, at = 0; lane < laneCount; lane++, laneX += laneStepX, laneY += laneStepY) {
      const column = laneX >> 8;
      const row = laneY >> 8;
      const isOnCanvas = column >= 0 && row >= 0 && column < width && row < height;
      const under = isOnCanvas
        ? baseOf(column >> 8, row >> 8)[((row & 255) << 8) | (column & 255)]
        : 0;
      // Premultiplied colour makes thin paint count for little, and bare canvas for nothing.
      const alpha = under >>> 24;
      const take = under === shades[alpha] ? 0 : (pickUp * grips[lane]) >> 8;
      const keep = RATE_ONE - reload - (((take * alpha) / 255 + 0.5) | 0);
      const red = (carry[at] * keep + freshRed * reload + ((under & 255) << 8) * take) >> 12;
      const green = (carry[at + 1] * keep + freshGreen * reload + (under & 0xff00) * take) >> 12;
      const blue =
        (carry[at + 2] * keep + freshBlue * reload + ((under >> 8) & 0xff00) * take) >> 12;
      carry[at++] = red;
      carry[at++] = green;
      carry[at++] = blue;
      sheet[sheetRow * laneCount + lane] = packPixel(shown(red), shown(green), shown(blue), 255);
    }
    surface.work += laneCount * SAMPLE_WORK;
  }

  return (state, piece) => {
    const { from, to, length, heading } = piece;
    const carry = (state.carry ??= freshCarry());
    const rowCount = Math.max(1, Math.min(MOST_ROWS, Math.round(length / rowPx)));
    for (let row = 0; row < rowCount; row++) {
      const t = (row + 0.5) / rowCount;
      const radius = lerp(from.radius, to.radius, t);
      const [x, y] = [lerp(from.x, to.x, t), lerp(from.y, to.y, t)];
      mixRow(carry, row, x, y, -heading.y * radius, heading.x * radius, length / rowCount);
    }
    const rowsPerPx = length ? rowCount / length : 0;
    const feather = Math.max(1, Math.min(from.radius / 8, brush.hardness / 25)) | 0;

    walkPiece(surface, piece, PIXEL_WORK, ({ colours }, run) => {
      const { step, acrossStep, beyondStep } = run;
      const [mixed, lanes, lastRow, one] = [sheet, laneCount, rowCount - 1, ONE];
      let { index, across, beyond } = run;
      let place = (run.along * rowsPerPx) | 0;
      const placeStep = (run.alongStep * rowsPerPx) | 0;
      for (let left = run.count; left > 0; left--) {
        const side = across >> 6;
        const end = beyond >> 6;
        const room = 1024 - ((side * side + end * end) >> 10);
        if (room > 0) {
          const row = place >> 16;
          const pixel =
            mixed[
              (row < 0 ? 0 : row > lastRow ? lastRow : row) * lanes +
                (((across + one) * lanes) >> 17)
            ];
          // Where the stroke crosses itself, the new colour fades in from the outline.
          const share = room * feather;
          colours[index] =
            share < 256 && colours[index] !== 0 ? mixPixels(colours[index], pixel, share) : pixel;
        }
        index += step;
        across += acrossStep;
        beyond += beyondStep;
        place += placeStep;
      }
      return true;
    });
  };
}

const shown = (fine) => (fine >= 255 << FINE_BITS ? 255 : (fine + 128) >> FINE_BITS);
