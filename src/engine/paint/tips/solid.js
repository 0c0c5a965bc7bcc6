// Hard tips at full flow. A segment is one exact shape: its inside is filled, and only its edge is measured.
import { TILE_SIZE } from '../../tiles/grid';
import { FULL_INK, rimWidth } from '../levels';
import { FlatShape, nibOf } from './flatShape';
import { Rows, boxRound } from './halfPlanes';
import { RoundShape } from './roundShape';

const EDGE_PIXEL_WORK = 6;
const ROW_WORK = 30;
const WIDEST_SKETCHED_WASH = 64;
// A thinner inside is quicker to measure than to find.
const WORTH_FILLING_PX = 1.5;

const outer = new Rows();
const inner = new Rows();
const edgeRuns = new Int32Array(4 * TILE_SIZE);

/** How far a tip reaches from its centre, in radii. */
export const tipReach = (brush) =>
  brush.tip === 'flat' ? Math.hypot(1, brush.thickness / 100) : 1;

/** Ink rises from nothing just outside the shape to `most` over `rise` pixels. Returns the work done. */
function paintShape(tile, left, top, right, bottom, { shape, rise, most }) {
  const grow = shape.edgeWidth / 2;
  outer.setBox(left, top, right, bottom);
  shape.skipDrawn?.(outer, tile);
  shape.cut(outer, tile, grow);
  const hasInside = most === FULL_INK && shape.isDeeperThan(rise - grow + WORTH_FILLING_PX);
  if (hasInside) {
    inner.copy(outer);
    shape.cut(inner, tile, grow - rise);
  }

  const { ink } = tile;
  const { from, to } = outer;
  const { from: innerFrom, to: innerTo } = inner;
  const innerTop = hasInside ? inner.top : bottom;
  const innerBottom = inner.bottom;
  const runs = edgeRuns;
  let count = 0;
  let rowCount = 0;
  let area = 0;
  let filled = 0;
  for (let row = outer.top, last = outer.bottom; row < last; row++) {
    if (from[row] >= to[row]) continue;
    const start = row << 8;
    rowCount++;
    area += to[row] - from[row];
    runs[count++] = start + from[row];
    if (row >= innerTop && row < innerBottom && innerFrom[row] < innerTo[row]) {
      const first = (runs[count++] = start + innerFrom[row]);
      const end = (runs[count++] = start + innerTo[row]);
      ink.fill(most, first, end);
      filled += end - first;
    }
    runs[count++] = start + to[row];
  }
  shape.measure(tile, runs, count, most / rise, (grow * most) / rise, most);
  tile.marked.include(outer);
  return rowCount * ROW_WORK + (area - filled) * EDGE_PIXEL_WORK + (filled >> 1);
}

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
