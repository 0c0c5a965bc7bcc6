// Puts together what a brush's settings call for: a tip, a way of laying it along the path, and shading.
import { largestRadius } from '../brushes/dynamics';
import { createStamping } from '../brushes/stamping';
import { createSweeping } from '../brushes/sweeping';
import { opaquePixel } from './pixels';
import { blankPlane, copyOfPlane } from './planes';
import { createShading, shownTypeFor } from './shading';
import { createSurface } from './surface';
import { BLUR_REACH, createBlurrer } from './tips/blur';
import { createBristles } from './tips/bristles';
import { createRibbon } from './tips/ribbon';
import { createSmudgeShading, createSmudger } from './tips/smudge';
import { createSoftTip } from './tips/soft';
import { createSolidTip, tipReach } from './tips/solid';
import { createSprayTip } from './tips/spray';
import { createWetMixer, wetBristles, wetTip } from './tips/wetMix';

// Up to this spacing, dabs run together so closely that the shape they sweep looks the same.
const WIDEST_SWEPT_SPACING = 15;

const drags = (brush) => brush.kind === 'smudge' && brush.smudgeMode === 'drag';
const blurs = (brush) => brush.kind === 'smudge' && brush.smudgeMode === 'blur';

/** Whether every dab is opaque right up to its edge, so that more of them add nothing. */
const isSolid = (brush) =>
  brush.kind !== 'smudge' &&
  (brush.tip === 'round' || brush.tip === 'flat') &&
  brush.flow === 100 &&
  (1 - brush.hardness / 100) * brush.size <= 1 &&
  !(brush.pressureFlow || brush.tiltSize || brush.dryOut);

function actionOf(brush) {
  if (brush.kind === 'eraser') return 'erase';
  if (brush.kind === 'smudge') return 'replace';
  return brush.kind === 'felt' || brush.wetEdge ? 'dye' : 'cover';
}

function planesFor(brush, alphaLock) {
  return (tile, pixelsOf) => {
    if (drags(brush)) {
      // A smudge that shows in full works on the result itself.
      const showsInFull = brush.opacity === 100 && !alphaLock;
      tile.colours = showsInFull ? pixelsOf(tile) : copyOfPlane(tile.base);
      return;
    }
    tile.ink = blankPlane(Uint16Array);
    tile.inkPairs = new Int32Array(tile.ink.buffer);
    tile.shown = blankPlane(shownTypeFor(brush));
    tile.shownQuads = new Int32Array(tile.shown.buffer);
    if (brush.wetMix) tile.colours = blankPlane(Int32Array);
    if (blurs(brush)) tile.blurred = blankPlane(Int32Array);
  };
}

function tipFor(surface, brush, colour, seed, patternSeed) {
  if (drags(brush)) return createRibbon(surface, createSmudger(brush));
  if (blurs(brush)) return createRibbon(surface, createBlurrer(surface, brush));
  const mixer = brush.wetMix ? createWetMixer(surface, brush, colour, patternSeed) : null;
  if (brush.tip === 'bristle') {
    const bristles = createBristles(brush, patternSeed);
    return createRibbon(surface, mixer ? wetBristles(mixer, bristles) : bristles);
  }
  const createTip =
    brush.tip === 'spray' ? createSprayTip : isSolid(brush) ? createSolidTip : createSoftTip;
  const tip = createTip(surface, brush, seed);
  return mixer ? wetTip(surface, mixer, tip, tipReach(brush)) : tip;
}

/** How far from its path a brush may read or change the layer. */
export const reachOf = (brush) =>
  Math.ceil(largestRadius(brush) * (tipReach(brush) + brush.scatter / 50) * 1.02) +
  4 +
  (blurs(brush) ? BLUR_REACH : 0);

/**
 * With a `StrokeState`, `follow(state, dab, reachedPen)` paints up to a dab and `finish(state)` paints
 * the end. `sketchTo(state, dab)` is a cheap stand-in for both, for radii up to `widestSketch`: a wider
 * brush lies under the pen already. `isCaughtUp(state)` tells that a sketch up to the last dab would add
 * nothing. `present()` then brings the results up to date. `seed` varies spray, and `patternSeed`
 * scatter, bristles and the mottle of a wash.
 */
export function createMedium({ brush, colour: hex, alphaLock, seed, patternSeed, ...layer }) {
  const colour = opaquePixel(hex);
  const surface = createSurface({ ...layer, prepare: planesFor(brush, alphaLock) });
  const tip = tipFor(surface, brush, colour, seed, patternSeed);
  const isSwept = tip.sweep && brush.spacing <= WIDEST_SWEPT_SPACING && !brush.scatter;
  const layout = isSwept ? createSweeping(tip) : createStamping(brush, tip, patternSeed);
  const shade = drags(brush)
    ? createSmudgeShading(surface, brush, alphaLock)
    : createShading({
        surface,
        brush,
        colour,
        alphaLock,
        patternSeed,
        action: actionOf(brush),
        isSolid: isSolid(brush),
      });

  return { ...layout, surface, present: () => surface.present(shade) };
}
