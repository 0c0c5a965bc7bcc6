// The shape that a flat nib sweeps between two dabs: the convex hull of its two rectangles.
import { FULL_INK } from '../levels';
import { Rows, cropRows, halfPlane } from './halfPlanes';

const ROW_WORK = 30;
const EDGE_PIXEL_WORK = 6;

const outer = new Rows();
const inner = new Rows();

/** The way that a flat tip's wide side runs, and its thin side as a share of that. Y points down. */
export function nibOf({ angle, thickness }) {
  const radians = (angle * Math.PI) / 180;
  return { x: Math.cos(radians), y: -Math.sin(radians), thickness: thickness / 100 };
}

function cornersOf({ x, y, radius }, nib) {
  const half = Math.max(0.5, radius * nib.thickness);
  const corner = (wide, thin) => ({
    x: x + nib.x * wide - nib.y * thin,
    y: y + nib.y * wide + nib.x * thin,
  });
  return [
    corner(radius, half),
    corner(radius, -half),
    corner(-radius, half),
    corner(-radius, -half),
  ];
}

/** One half of a convex hull, by Andrew's monotone chain, without its last corner. */
function chainOf(sorted) {
  const chain = [];
  for (const next of sorted) {
    while (chain.length >= 2) {
      const a = chain[chain.length - 2];
      const b = chain[chain.length - 1];
      if ((b.x - a.x) * (next.y - a.y) - (b.y - a.y) * (next.x - a.x) > 1e-6) break;
      chain.pop();
    }
    chain.push(next);
  }
  return chain.slice(0, -1);
}

function sidesOf(from, to, nib) {
  // Sorting along a skew axis keeps rounding from shuffling the corners of an upright side.
  const order = ({ x, y }) => x + y * 0.0137;
  const corners = [...cornersOf(from, nib), ...cornersOf(to, nib)].sort(
    (a, b) => order(a) - order(b),
  );
  const hull = [...chainOf(corners), ...chainOf(corners.reverse())];
  return hull.map(({ x, y }, index) => {
    const next = hull[(index + 1) % hull.length];
    const length = Math.hypot(next.x - x, next.y - y);
    return halfPlane(x, y, (y - next.y) / length, (next.x - x) / length);
  });
}

/** Sets `rows` to the part of a tile's box that is inside the sides, once they are moved out by `grow`. */
function cut(rows, tile, box, sides, grow) {
  rows.setBox(...box);
  for (const { x, y, inX, inY } of sides)
    cropRows(rows, tile, halfPlane(x - inX * grow, y - inY * grow, inX, inY));
}

function measureRun({ ink, left, top }, sides, row, first, end, rise, most) {
  const y = top + row + 0.5;
  for (let index = (row << 8) + first; index < (row << 8) + end; index++) {
    if (ink[index] >= most) continue;
    const x = left + (index & 255) + 0.5;
    let least = rise;
    for (let each = 0; each < sides.length; each++) {
      const side = sides[each];
      const depth = (x - side.x) * side.inX + (y - side.y) * side.inY + 0.5;
      if (depth < least) least = depth;
    }
    const value = (least / rise) * most;
    if (value > ink[index]) ink[index] = value;
  }
}

/** Is used as a `RoundShape` is. */
export class FlatShape {
  constructor(from, to, nib) {
    this.sides = sidesOf(from, to, nib);
    this.edgeWidth = 1;
  }

  paint(tile, left, top, right, bottom, rise, most) {
    const { sides } = this;
    cut(outer, tile, [left, top, right, bottom], sides, 0.5);
    cut(inner, tile, [left, top, right, most === FULL_INK ? bottom : top], sides, 0.5 - rise);
    let work = 0;
    for (let row = outer.top; row < outer.bottom; row++) {
      const first = outer.from[row];
      const end = outer.to[row];
      if (first >= end) continue;
      const hasInside = row >= inner.top && row < inner.bottom && inner.from[row] < inner.to[row];
      const filledFirst = hasInside ? inner.from[row] : end;
      const filledEnd = hasInside ? inner.to[row] : end;
      measureRun(tile, sides, row, first, filledFirst, rise, most);
      if (hasInside) {
        tile.ink.fill(most, (row << 8) + filledFirst, (row << 8) + filledEnd);
        measureRun(tile, sides, row, filledEnd, end, rise, most);
      }
      const filled = filledEnd - filledFirst;
      work += ROW_WORK + (end - first - filled) * EDGE_PIXEL_WORK + (filled >> 1);
    }
    tile.marked.include(outer);
    return work;
  }
}
