// Convex shapes as half-planes, cut into one run of pixels for each row of a tile.
import { TILE_SIZE } from '../../tiles/grid';

const LEVEL = 1e-9;

/** For each row from `top` up to `bottom`, the columns from `from[row]` up to `to[row]`. */
export class Rows {
  constructor() {
    this.from = new Int32Array(TILE_SIZE);
    this.to = new Int32Array(TILE_SIZE);
    this.top = 0;
    this.bottom = 0;
  }

  setBox(left, top, right, bottom) {
    const { from, to } = this;
    for (let row = top; row < bottom; row++) {
      from[row] = left;
      to[row] = right;
    }
    this.top = top;
    this.bottom = bottom;
  }
}

/** The side of the line through (x, y) that the unit vector (inX, inY) points into. */
export const halfPlane = (x, y, inX, inY) => ({ x, y, inX, inY });

/**
 * Narrows a tile's `rows` to the pixels whose centres are in a half-plane. Two that face away from
 * each other across one line share no pixel and leave none out.
 */
export function cropRows(rows, tile, { x, y, inX, inY }) {
  const { from, to, top, bottom } = rows;
  const lineX = x - tile.left - 0.5;
  const lineY = y - tile.top - 0.5;
  if (inX >= -LEVEL && inX <= LEVEL) {
    const row = Math.max(top, Math.min(bottom, Math.ceil(lineY))) | 0;
    if (inY > 0) rows.top = row;
    else rows.bottom = row;
    return;
  }
  const slope = -inY / inX;
  const limits = inX > 0 ? from : to;
  for (let row = top; row < bottom; row++) {
    const first = from[row];
    const end = to[row];
    const column = lineX + (row - lineY) * slope;
    // Counting down from the end rounds up.
    limits[row] = column <= first ? first : column >= end ? end : end - ((end - column) | 0);
  }
}

/** The box round two dabs, with `reach` times their radius plus `margin` to spare. */
export function boxRound(from, to, reach, margin) {
  const spare = Math.max(from.radius, to.radius) * reach + margin;
  return {
    left: Math.floor(Math.min(from.x, to.x) - spare) | 0,
    top: Math.floor(Math.min(from.y, to.y) - spare) | 0,
    right: Math.ceil(Math.max(from.x, to.x) + spare) | 0,
    bottom: Math.ceil(Math.max(from.y, to.y) + spare) | 0,
  };
}
