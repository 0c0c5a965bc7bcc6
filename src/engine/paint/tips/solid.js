// Hard tips at full flow. A segment is one exact shape: its inside is filled, and only its edge is measured.
import { FULL_INK, rimWidth } from '../levels';
import { FlatShape, nibOf } from './flatShape';
import { boxRound } from './halfPlanes';
import { RoundShape } from './roundShape';

const WIDEST_SKETCHED_WASH = 64;

/** How far a tip reaches from its centre, in radii. */
export const tipReach = (brush) =>
  brush.tip === 'flat' ? Math.hypot(1, brush.thickness / 100) : 1;

const paintShape = (tile, left, top, right, bottom, { shape, rise, most }) =>
  shape.paint(tile, left, top, right, bottom, rise, most);

/** Ink rises over the width of the shape's edge, or of a wash's rim. */
export function createSolidTip(surface, brush) {
  const nib = brush.tip === 'flat' ? nibOf(brush) : null;
  const reach = tipReach(brush);
  const rim = brush.wetEdge ? rimWidth(brush) : 0;

  function sweep(state, from, to) {
    const shape = nib ? new FlatShape(from, to, nib) : new RoundShape(from, to);
    const most = Math.round((FULL_INK * (from.amount + to.amount)) / 2) | 0;
    const mark = { shape, rise: rim || shape.edgeWidth, most };
    surface.visit(boxRound(from, to, reach, 1), paintShape, mark);
  }

  return {
    sweep,
    stamp: (state, dab) => sweep(state, dab, dab),
    closestSpacing: 0.05,
    // A wide wash's rim is dear to draw twice.
    widestSketch: rim && !nib ? WIDEST_SKETCHED_WASH : Infinity,
  };
}
