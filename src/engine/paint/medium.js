// Puts together what a brush's settings call for: a tip, a way of laying it along the path, and shading.
import { largestRadius } from '../brushes/dynamics';
import { createStamping } from '../brushes/stamping';
import { createSweeping } from '../brushes/sweeping';
import { opaquePixel } from './pixels';
import { blankPlane, copyOfPlane } from './planes';
import { createShading } from './shading';
import { createSurface } from './surface';
import { BLUR_REACH, createBlurTip } from './tips/blur';
import { BRISTLE_CAP_SHARE, createBristlePainter } from './tips/bristles';
import { createRibbon } from './tips/ribbon';
import { SMUDGE_CAP_SHARE, createSmudgeShading, createSmudger } from './tips/smudge';
import { createSoftTip } from './tips/soft';
import { createSolidTip, tipReach } from './tips/solid';
import { createSprayTip } from './tips/spray';
import { createWetMixer } from './tips/wetMix';

// Up to this spacing, dabs run together so closely that the shape they sweep looks the same.
const WIDEST_SWEPT_SPACING = 15;
const CLOSEST_RIBBON_SPACING = 0.15;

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

function planesFor(brush) {
  return (tile) => {
    if (drags(brush)) {
      tile.colours = copyOfPlane(tile.base);
      return;
    }
    tile.ink = blankPlane(Uint16Array);
    tile.shown = blankPlane(Uint8Array);
    if (brush.wetMix) tile.colours = blankPlane(Int32Array);
    if (blurs(brush)) tile.blurred = blankPlane(Int32Array);
  };
}

const ribbonTip = (paintPiece, capShare) => ({
  ...createRibbon(paintPiece, capShare),
  closestSpacing: CLOSEST_RIBBON_SPACING,
});

/** Runs a ribbon of mixed colour, a little wider than the tip, under each of the tip's marks. */
function withWetMix(tip, mix, reach) {
  const ribbon = createRibbon(mix, 1);
  const widened = (dab) => ({ ...dab, radius: dab.radius * reach + 2 });
  function colour(state, from, to) {
    ribbon.sweep(state, widened(from), widened(to));
    ribbon.finish({ ...state, tip: widened(to) });
  }
  return {
    closestSpacing: tip.closestSpacing,
    stamp(state, dab, weight) {
      colour(state, dab, dab);
      tip.stamp(state, dab, weight);
    },
    sweep:
      tip.sweep &&
      ((state, from, to) => {
        colour(state, from, to);
        tip.sweep(state, from, to);
      }),
  };
}

function tipFor(surface, brush, colour, seed, patternSeed) {
  if (drags(brush))
    return ribbonTip(createSmudger(surface, brush, largestRadius(brush)), SMUDGE_CAP_SHARE);
  if (blurs(brush)) return createBlurTip(surface, brush);
  const mix = brush.wetMix ? createWetMixer(surface, brush, colour, patternSeed) : null;
  if (brush.tip === 'bristle') {
    const paintBristles = createBristlePainter(surface, brush, patternSeed);
    return ribbonTip((state, piece) => {
      mix?.(state, piece);
      paintBristles(state, piece);
    }, BRISTLE_CAP_SHARE);
  }
  const createTip =
    brush.tip === 'spray' ? createSprayTip : isSolid(brush) ? createSolidTip : createSoftTip;
  const tip = createTip(surface, brush, seed);
  return mix ? withWetMix(tip, mix, tipReach(brush)) : tip;
}

/** How far from its path a brush may read or change the layer. */
export const reachOf = (brush) =>
  Math.ceil(largestRadius(brush) * (tipReach(brush) + brush.scatter / 50) * 1.02) +
  4 +
  (blurs(brush) ? BLUR_REACH : 0);

/**
 * `start()` makes the state of a stroke, `follow(state, dab)` paints up to a dab and `finish(state)` paints
 * the end. `present()` then brings the surface's results up to date. `seed` varies scatter and spray,
 * and `patternSeed` the bristles and the mottle of a wash.
 */
export function createMedium({ brush, colour: hex, alphaLock, seed, patternSeed, ...layer }) {
  const colour = opaquePixel(hex);
  const surface = createSurface({ ...layer, prepare: planesFor(brush) });
  const tip = tipFor(surface, brush, colour, seed, patternSeed);
  const isSwept = tip.sweep && brush.spacing <= WIDEST_SWEPT_SPACING && !brush.scatter;
  const layout = isSwept ? createSweeping(tip) : createStamping(brush, tip, seed);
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

  return {
    surface,
    start: () => ({ ...layout.start(), tip: null, heading: null, carry: null }),
    follow: layout.follow,
    finish(state) {
      layout.finish(state);
      if (isSwept) tip.finish?.(state);
    },
    present: () => surface.present(shade),
  };
}
