// The shape that a flat nib sweeps between two dabs: the convex hull of its two rectangles.
import { cropRows, halfPlane } from './halfPlanes';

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

/** Is used as a `RoundShape` is. */
export class FlatShape {
  constructor(from, to, nib) {
    this.sides = sidesOf(from, to, nib);
    this.edgeWidth = 1;
    this.narrowest = Math.min(from.radius, to.radius);
  }

  cut(rows, tile, grow) {
    for (const { x, y, inX, inY } of this.sides)
      cropRows(rows, tile, halfPlane(x - inX * grow, y - inY * grow, inX, inY));
  }

  isDeeperThan(depth) {
    return this.narrowest > depth;
  }

  measure({ ink, left, top }, runs, count, inkPerPx, inkAtEdge, most) {
    const { sides } = this;
    for (let at = 0; at < count; at += 2) {
      const y = top + (runs[at] >> 8) + 0.5;
      for (let index = runs[at], end = runs[at + 1]; index < end; index++) {
        if (ink[index] >= most) continue;
        const x = left + (index & 255) + 0.5;
        let least = Infinity;
        for (let each = 0; each < sides.length; each++) {
          const side = sides[each];
          const depth = (x - side.x) * side.inX + (y - side.y) * side.inY;
          if (depth < least) least = depth;
        }
        const value = least * inkPerPx + inkAtEdge;
        if (value > ink[index]) ink[index] = value < most ? value : most;
      }
    }
  }
}
