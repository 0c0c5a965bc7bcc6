// Convex shapes as lists of half-planes, cut into runs of pixels row by row.

const LEVEL = 1e-9;

/** The side of the line through (x, y) that the unit vector (inX, inY) points into. */
export const halfPlane = (x, y, inX, inY) => ({
  x,
  y,
  inX,
  inY,
  side: inX > LEVEL ? 1 : inX < -LEVEL ? -1 : 0,
  slope: -inY / inX,
});

/**
 * Sets `span.from` and `span.to` to where the level line at `y` is inside every half-plane.
 * Two that face away from each other across one line share no point and leave none out.
 */
export function spanInside(planes, y, span) {
  let from = -Infinity;
  let to = Infinity;
  for (let index = 0; index < planes.length; index++) {
    const plane = planes[index];
    if (plane.side === 0) {
      if (y >= plane.y !== plane.inY > 0) to = -Infinity;
      continue;
    }
    const x = plane.x + (y - plane.y) * plane.slope;
    if (plane.side > 0) {
      if (x > from) from = x;
    } else if (x < to) to = x;
  }
  span.from = from;
  span.to = to;
}

/** The first column of a tile whose centre is at or past canvas position `x`, kept from `min` to `max`. */
export function columnAt(x, tile, min, max) {
  const column = x - tile.left - 0.5;
  return column <= min ? min : column >= max ? max : Math.ceil(column) | 0;
}

/** The box round two dabs, with `reach` times their radius plus `margin` to spare. */
export function boxRound(from, to, reach, margin) {
  const spare = Math.max(from.radius, to.radius) * reach + margin;
  return {
    left: Math.min(from.x, to.x) - spare,
    top: Math.min(from.y, to.y) - spare,
    right: Math.max(from.x, to.x) + spare,
    bottom: Math.max(from.y, to.y) + spare,
  };
}
