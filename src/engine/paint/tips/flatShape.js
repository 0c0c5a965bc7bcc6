// The shape that a flat nib sweeps between two dabs: the convex hull of its two rectangles.
import { halfPlane, spanInside } from './halfPlanes';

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

/** Has the same parts as `roundShape`. */
export function flatShape(from, to, nib) {
  // Sorting along a skew axis keeps rounding from shuffling the corners of an upright side.
  const order = ({ x, y }) => x + y * 0.0137;
  const corners = [...cornersOf(from, nib), ...cornersOf(to, nib)].sort(
    (a, b) => order(a) - order(b),
  );
  const hull = [...chainOf(corners), ...chainOf(corners.reverse())];
  const sides = hull.map((corner, index) => {
    const next = hull[(index + 1) % hull.length];
    const length = Math.hypot(next.x - corner.x, next.y - corner.y);
    return halfPlane(
      corner.x,
      corner.y,
      (corner.y - next.y) / length,
      (next.x - corner.x) / length,
    );
  });

  return {
    edgeWidth: 1,

    depthAt(x, y) {
      let least = Infinity;
      for (let index = 0; index < sides.length; index++) {
        const side = sides[index];
        const depth = (x - side.x) * side.inX + (y - side.y) * side.inY;
        if (depth < least) least = depth;
      }
      return least;
    },

    outline(grow) {
      const grown = sides.map(({ x, y, inX, inY }) =>
        halfPlane(x - inX * grow, y - inY * grow, inX, inY),
      );
      return (y, span) => spanInside(grown, y, span);
    },
  };
}
