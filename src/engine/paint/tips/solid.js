// Hard tips at full flow. A segment is one exact shape: its inside is filled, and only its edge is measured.
import { FULL_INK, rimWidth } from '../levels';
import { flatShape, nibOf } from './flatShape';
import { boxRound, columnAt, spanInside } from './halfPlanes';
import { roundShape } from './roundShape';

const EDGE_PIXEL_WORK = 6;
const ROW_WORK = 30;
const WIDEST_SKETCHED_WASH = 64;
const WORTH_CROPPING_RADIUS = 8;

/** How far a tip reaches from its centre, in radii. */
export const tipReach = (brush) =>
  brush.tip === 'flat' ? Math.hypot(1, brush.thickness / 100) : 1;

/** Ink rises from nothing just outside the shape to full over the width of its edge, or of a wash's rim. */
export function createSolidTip(surface, brush) {
  const nib = brush.tip === 'flat' ? nibOf(brush) : null;
  const reach = tipReach(brush);
  const span = { from: 0.5, to: 0.5 };

  function sweep(state, from, to) {
    const shape = nib ? flatShape(from, to, nib) : roundShape(from, to);
    const { depthAt, edgeWidth } = shape;
    const rise = brush.wetEdge ? rimWidth(brush) : edgeWidth;
    const most = Math.round((FULL_INK * (from.amount + to.amount)) / 2);
    const outer = shape.outline(edgeWidth / 2);
    const inner = most === FULL_INK ? shape.outline(edgeWidth / 2 - rise) : null;
    const ahead =
      shape.ahead && from.distance > 0 && from.radius > WORTH_CROPPING_RADIUS
        ? [shape.ahead]
        : null;
    const inkPerPx = most / rise;
    const inkAtEdge = (inkPerPx * edgeWidth) / 2;

    function measure({ ink, left }, rowStart, y, first, end) {
      for (let column = first; column < end; column++) {
        const old = ink[rowStart + column];
        if (old >= most) continue;
        const value = depthAt(left + column + 0.5, y) * inkPerPx + inkAtEdge;
        if (value > old) ink[rowStart + column] = value < most ? value : most;
      }
    }

    surface.visit(boxRound(from, to, reach, 1), (tile, left, top, right, bottom) => {
      for (let row = top; row < bottom; row++) {
        const y = tile.top + row + 0.5;
        let first = left;
        let end = right;
        if (ahead) {
          spanInside(ahead, y, span);
          first = columnAt(span.from, tile, left, right);
          end = columnAt(span.to, tile, left, right);
          if (first >= end) continue;
        }
        outer(y, span);
        first = columnAt(span.from, tile, first, end);
        end = columnAt(span.to, tile, first, end);
        if (first >= end) continue;
        let filledFirst = end;
        let filledEnd = end;
        if (inner && end - first > 6) {
          inner(y, span);
          filledFirst = columnAt(span.from, tile, first, end);
          filledEnd = columnAt(span.to, tile, filledFirst, end);
          tile.ink.fill(FULL_INK, (row << 8) + filledFirst, (row << 8) + filledEnd);
          measure(tile, row << 8, y, filledEnd, end);
        }
        measure(tile, row << 8, y, first, filledFirst);
        tile.marked.add(row, first, end);
        const filled = filledEnd - filledFirst;
        surface.work += ROW_WORK + (end - first - filled) * EDGE_PIXEL_WORK + (filled >> 1);
      }
    });
  }

  /** A wide wash lies under the pen already, and its rim is dear to draw twice. */
  function sketchTo(state, pen) {
    if (nib || !brush.wetEdge || pen.radius <= WIDEST_SKETCHED_WASH)
      sweep(state, state.anchor, pen);
  }

  return { sweep, sketchTo, stamp: (state, dab) => sweep(state, dab, dab), closestSpacing: 0.05 };
}
