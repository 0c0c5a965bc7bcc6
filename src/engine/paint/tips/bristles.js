// A bristle brush: streaks that follow the curve, and that open into gaps as the paint runs out.
import { FULL_INK, INK_PER_DENSITY, densityOf } from '../levels';
import { clamp01, lerp, smoothstep } from '../maths';
import { createRecent } from '../recent';
import { bristleStreaks } from '../textures';
import { ONE, walkPiece } from './ribbon';

export const BRISTLE_CAP_SHARE = 0.7;
// One pass of the ribbon lays as much as this many dabs would.
const DABS_PER_PASS = 4;
// How much the bristles spread with the stroke's width, instead of keeping their distance.
const SPLAY = 0.45;
const PIXEL_WORK = 4;

const remember = createRecent(4);

/** The alpha, in 256ths, that a bristle leaves. The index is its own paint plus the brush's wetness. */
const bristleAlphas = () =>
  remember('alphas', () =>
    Uint16Array.from({ length: 512 }, (_, index) => {
      const paint = (index - 215) / 255;
      return 256 * smoothstep(paint / 0.22) * lerp(0.55, 1, smoothstep(paint / 0.85));
    }),
  );

/** The ink for each alpha in 256ths, at a flow in percent. */
const inkOfAlphas = (flow) =>
  remember(flow, () => {
    const most = 1 - (1 - flow / 100) ** DABS_PER_PASS;
    return Uint16Array.from(
      { length: 257 },
      (_, alpha) => INK_PER_DENSITY * densityOf((most * alpha) / 256),
    );
  });

const wetnessOf = ({ amount, load }) =>
  255 * ONE * clamp01(lerp(0.2, 1, load) * lerp(0.3, 1, amount));

/** Returns `paintPiece(state, piece)` for a ribbon. */
export function createBristlePainter(surface, brush, patternSeed) {
  const tables = [bristleStreaks(), bristleAlphas(), inkOfAlphas(brush.flow)];
  const columnsPerPx = 1 / (0.3 + brush.size / 450);
  const rowsPerPx = 1 / (1.5 + brush.size / 50);
  const columnsPerAside = columnsPerPx * (1 - SPLAY);
  const columnsPerAcross = (columnsPerPx * SPLAY * brush.size) / 2;
  const firstColumn = (patternSeed & 255) * ONE;
  const firstRow = (patternSeed >> 8) & 255;

  return (state, piece) => {
    const { from, to, length, cap } = piece;
    const halfWidth = (from.radius + to.radius) / 2 + 0.5;
    // Near the outline, 1 - across² - beyond² grows by 2 / halfWidth with each pixel inwards.
    const edgeShare = Math.min(0.75, Math.max(2 / halfWidth, 1 - brush.hardness / 100));
    const sharpness = (64 / edgeShare) | 0;
    // Bristles with little paint stop short of the outline, and much shorter at the ends.
    const raggedness = (lerp(250, 60, clamp01(4 / halfWidth)) * lerp(1.6, 1, from.load)) | 0;
    const endRaggedness = cap ? 1 : 0;
    const startRow = ((firstRow + from.distance * rowsPerPx) % 256) * ONE;
    const startWetness = wetnessOf(from);
    const wetnessPerAlong = length
      ? (wetnessOf(to) - startWetness) / (Math.max(length, 8) * ONE)
      : 0;

    walkPiece(surface, piece, PIXEL_WORK, ({ ink }, run) => {
      const streaks = tables[0];
      const alphas = tables[1];
      const inks = tables[2];
      const full = FULL_INK;
      const { step, acrossStep, beyondStep } = run;
      let { index, across, beyond } = run;
      let column = (firstColumn + run.aside * columnsPerAside + across * columnsPerAcross) | 0;
      let row = (startRow + run.along * rowsPerPx) | 0;
      let wetness = (startWetness + run.along * wetnessPerAlong) | 0;
      const columnStep = (run.asideStep * columnsPerAside + acrossStep * columnsPerAcross) | 0;
      const rowStep = (run.alongStep * rowsPerPx) | 0;
      const wetnessStep = (run.alongStep * wetnessPerAlong) | 0;

      for (let left = run.count; left > 0; left--) {
        const side = across >> 6;
        const end = beyond >> 6;
        const endSquare = (end * end) >> 10;
        const room = 1024 - ((side * side) >> 10) - endSquare;
        if (room > 0) {
          const paint = streaks[((row >> 8) & 0xff00) | ((column >> 16) & 255)];
          const shortfall = ((255 - paint) * (raggedness + 2 * endRaggedness * endSquare)) >> 8;
          if (room > shortfall) {
            const edge = ((room - shortfall) * sharpness) >> 8;
            const load = paint + (wetness >> 16);
            const alpha = alphas[load < 0 ? 0 : load > 511 ? 511 : load];
            const sum = ink[index] + inks[edge < 256 ? (alpha * edge) >> 8 : alpha];
            ink[index] = sum < full ? sum : full;
          }
        }
        index += step;
        across += acrossStep;
        beyond += beyondStep;
        column += columnStep;
        row += rowStep;
        wetness += wetnessStep;
      }
      return true;
    });
  };
}
