// The shape that a round tip sweeps between two dabs: both discs and the tangents that join them.
import { halfPlane } from './halfPlanes';

/**
 * `depthAt(x, y)` is how far a point lies inside the shape. `outline(grow)` describes the shape grown
 * by that many pixels, as a function that sets the span of it at height `y`.
 */
export function roundShape(first, second) {
  const gap = Math.hypot(second.x - first.x, second.y - first.y);
  const isOneDisc = gap <= Math.abs(second.radius - first.radius) + 1e-6;
  const larger = second.radius > first.radius ? second : first;
  const { x: fromX, y: fromY, radius: fromRadius } = isOneDisc ? larger : first;
  const { x: toX, y: toY, radius: toRadius } = isOneDisc ? larger : second;
  const length = isOneDisc ? 0 : gap;
  const headingX = length ? (toX - fromX) / length : 1;
  const headingY = length ? (toY - fromY) / length : 0;
  // The sine and cosine of the angle at which the sides spread.
  const sine = length ? (toRadius - fromRadius) / length : 0;
  const cosine = Math.sqrt(1 - sine * sine);
  const spread = sine / cosine;
  const setback = Math.max(0, spread) * (fromRadius + 1) + 1;

  function tangent(side, fromReach, toReach) {
    const outX = -sine * headingX - side * cosine * headingY;
    const outY = -sine * headingY + side * cosine * headingX;
    const [x, y] = [fromX + outX * fromReach, fromY + outY * fromReach];
    const [endX, endY] = [toX + outX * toReach, toY + outY * toReach];
    return {
      x,
      y,
      slope: (endX - x) / (endY - y),
      top: Math.min(y, endY),
      bottom: Math.max(y, endY),
    };
  }

  return {
    // Pixel centres lie this far apart across the line. An edge this wide gives it even weight.
    edgeWidth: Math.max(Math.abs(headingX), Math.abs(headingY)),

    // Behind this line the shape is only the first disc, which the segment before has drawn.
    ahead: length
      ? halfPlane(fromX - headingX * setback, fromY - headingY * setback, headingX, headingY)
      : null,

    depthAt(x, y) {
      const along = (x - fromX) * headingX + (y - fromY) * headingY;
      const across = (y - fromY) * headingX - (x - fromX) * headingY;
      const deepest = along + (across < 0 ? -across : across) * spread;
      const centre = deepest < 0 ? 0 : deepest > length ? length : deepest;
      return (
        fromRadius +
        sine * centre -
        Math.sqrt((along - centre) * (along - centre) + across * across)
      );
    },

    outline(grow) {
      const [fromReach, toReach] = [fromRadius + grow, toRadius + grow];
      if (fromReach <= 0 || toReach <= 0) return null;
      const sides = [tangent(1, fromReach, toReach), tangent(-1, fromReach, toReach)];
      return (y, span) => {
        let from = Infinity;
        let to = -Infinity;
        const fromSquare = fromReach * fromReach - (y - fromY) * (y - fromY);
        if (fromSquare > 0) {
          const half = Math.sqrt(fromSquare);
          from = fromX - half;
          to = fromX + half;
        }
        const toSquare = toReach * toReach - (y - toY) * (y - toY);
        if (toSquare > 0) {
          const half = Math.sqrt(toSquare);
          if (toX - half < from) from = toX - half;
          if (toX + half > to) to = toX + half;
        }
        for (let index = 0; index < 2; index++) {
          const side = sides[index];
          if (y < side.top || y >= side.bottom) continue;
          const x = side.x + (y - side.y) * side.slope;
          if (x < from) from = x;
          if (x > to) to = x;
        }
        span.from = from;
        span.to = to;
      };
    },
  };
}
