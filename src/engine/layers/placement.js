// The maths of a transform: mirror, scale, turn and move, about the centre of the content's bounds.
import { rectFromEdges } from '../tiles/rects';

export const UNMOVED = { dx: 0, dy: 0, degrees: 0, scale: 1, mirrorX: false, mirrorY: false };

const roundEvenly = (value) => Math.sign(value) * Math.round(Math.abs(value));

export const isLossless = ({ degrees, scale }) => scale === 1 && degrees % 90 === 0;

// A matrix is [a, b, c, d, e, f], for x' = ax + by + c and y' = dx + ey + f.
export const mapPoint = ([a, b, c, d, e, f], x, y) => ({
  x: a * x + b * y + c,
  y: d * x + e * y + f,
});

export function mapRect(matrix, { x, y, width, height }) {
  const corners = [x, x + width].flatMap((across) =>
    [y, y + height].map((down) => mapPoint(matrix, across, down)),
  );
  const [xs, ys] = [corners.map((corner) => corner.x), corners.map((corner) => corner.y)];
  return rectFromEdges(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
}

export function invert([a, b, c, d, e, f]) {
  const determinant = a * e - b * d;
  return [e, -b, b * f - c * e, -d, a, c * d - a * f].map((value) => value / determinant);
}

export const concatMatrix = (canvas, matrix) => canvas.concat([...matrix, 0, 0, 1]);

export function transformMatrix(transform) {
  const { bounds, dx, dy, degrees, scale, mirrorX, mirrorY } = transform;
  const lossless = isLossless(transform);
  const radians = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)].map((value) =>
    lossless ? Math.round(value) : value * scale,
  );
  const [flipX, flipY] = [mirrorX ? -1 : 1, mirrorY ? -1 : 1];
  const turn = [cos * flipX, -sin * flipY, 0, sin * flipX, cos * flipY, 0];

  // A quarter turn can leave the content between pixels. Turning back undoes this nudge exactly.
  const overhang = lossless && cos === 0 ? ((bounds.width - bounds.height) / 2) % 1 : 0;
  const [moveX, moveY] = lossless
    ? [roundEvenly(dx) - overhang, roundEvenly(dy) + overhang]
    : [dx, dy];
  const centre = { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 };
  const turned = mapPoint(turn, centre.x, centre.y);
  turn[2] = centre.x + moveX - turned.x;
  turn[5] = centre.y + moveY - turned.y;
  return turn;
}

export const changesNothing = (transform) =>
  transformMatrix(transform).every((value, index) => value === [1, 0, 0, 0, 1, 0][index]);
