// A bristle brush: streaks that follow the curve, and that open into gaps as the paint runs out.
import { FULL_INK, INK_PER_DENSITY, densityOf } from '../levels';
import { clamp01, lerp, smoothstep } from '../maths';
import { createRecent } from '../recent';
import { bristleStreaks } from '../textures';
import { ONE, OUTLINE } from './runs';

// One pass of the ribbon lays as much as this many dabs would.
const DABS_PER_PASS = 4;
// How much the bristles spread with the stroke's width, instead of keeping their distance.
const SPLAY = 0.35;
// A bristle's load is its own paint, from 0 to 255, plus the wetness of the whole brush.
const DRIEST = 105;
const WETTEST = 420;
const LEAST_MARKING_LOAD = 215;

const remember = createRecent(4);

/** The alpha, in 256ths, that a bristle leaves at each load. */
const bristleAlphas = () =>
  remember('alphas', () =>
    Uint16Array.from({ length: 1024 }, (_, load) => {
      const paint = (load - LEAST_MARKING_LOAD) / 255;
      return 256 * smoothstep(paint / 0.35) * lerp(0.6, 1, smoothstep(paint));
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

/** A ribbon's painter. */
export function createBristles(brush, patternSeed) {
  const lookups = {
    streaks: bristleStreaks(),
    alphas: bristleAlphas(),
    inks: inkOfAlphas(brush.flow),
  };
  const columnsPerPx = 1 / (0.36 + brush.size / 450);
  const rowsPerPx = 1 / (1.5 + brush.size / 50);
  const columnsPerAside = columnsPerPx * (1 - SPLAY);
  const columnsPerAcross = (columnsPerPx * SPLAY * brush.size) / 2;
  const firstColumn = (patternSeed & 255) * ONE;
  const firstRow = (patternSeed >> 8) & 255;
  // A brush that will run dry starts with less paint, too.
  const fullness = 1 - 0.42 * (brush.dryOut / 100);

  function wetnessOf({ amount, load, radius }) {
    // Bristles that are squeezed to a point hold together, whatever their load.
    const bunching = clamp01(1 - (6 * radius) / brush.size);
    return ONE * lerp(DRIEST, WETTEST, lerp(fullness * load * amount, 0.8, bunching));
  }

  function begin(state, { from, to, length, cap }) {
    const halfWidth = (from.radius + to.radius) / 2 + 0.5;
    // Near the outline, the squared distance changes by 2 / halfWidth of its range with each pixel.
    const edgeRoom = OUTLINE * Math.min(0.75, Math.max(2.4 / halfWidth, 1 - brush.hardness / 100));
    // Bristles with little paint stop short of the outline, and much shorter at the ends.
    const raggedness = lerp(0.9, 0, clamp01(3 / halfWidth)) * lerp(1.7, 1, from.load);
    const endRaggedness = cap ? 1.7 / (cap * halfWidth * ONE) : 0;
    const wholeUpTo = OUTLINE - edgeRoom - 255 * (raggedness + (cap ? 1.7 : 0));
    const startRow = ((firstRow + from.distance * rowsPerPx) % 256) * ONE;
    const startWetness = wetnessOf(from);
    const wetnessPerAlong = (wetnessOf(to) - startWetness) / (Math.max(length, 8) * ONE);

    return ({ ink }, run) => {
      const { streaks, alphas, inks } = lookups;
      const { end, step, squareCurve } = run;
      const full = FULL_INK;
      const wholeSquare = wholeUpTo * ONE;
      let { square, squareStep } = run;
      let column = (firstColumn + run.aside * columnsPerAside + run.across * columnsPerAcross) | 0;
      let row = ((startRow + run.along * rowsPerPx) / 256) | 0;
      let wetness = (startWetness + run.along * wetnessPerAlong) | 0;
      const columnStep = (run.asideStep * columnsPerAside + run.acrossStep * columnsPerAcross) | 0;
      const rowStep = ((run.alongStep * rowsPerPx) / 256) | 0;
      const wetnessStep = (run.alongStep * wetnessPerAlong) | 0;

      for (let index = run.index; index !== end; index += step) {
        const paint = streaks[(row & 0xff00) | ((column >> 16) & 255)];
        let alpha = alphas[(paint + (wetness >> 16)) & 1023];
        if (square > wholeSquare) {
          const along = run.along + run.alongStep * step * (index - run.index);
          const room =
            OUTLINE - square / ONE - (255 - paint) * (raggedness + along * endRaggedness);
          if (room < edgeRoom) alpha = room > 0 ? ((alpha * room) / edgeRoom) | 0 : 0;
        }
        const sum = ink[index] + inks[alpha];
        ink[index] = sum < full ? sum : full;
        square += squareStep;
        squareStep += squareCurve;
        column += columnStep;
        row += rowStep;
        wetness += wetnessStep;
      }
      return true;
    };
  }

  return { begin, capShare: 0.7, pixelWork: 3 };
}
