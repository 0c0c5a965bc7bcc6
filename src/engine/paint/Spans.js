// The part of a tile that has been touched, as one run of columns in each row.
import { TILE_SIZE } from '../tiles/grid';

const MOST_SPARE = 256;
const spares = [];

class Spans {
  constructor() {
    this.from = new Int32Array(TILE_SIZE).fill(TILE_SIZE);
    this.to = new Int32Array(TILE_SIZE);
    this.top = TILE_SIZE;
    this.bottom = 0;
  }

  /** Call this after widening `from` and `to` in the rows from `top` up to `bottom`. */
  reach(top, bottom) {
    if (top < this.top) this.top = top;
    if (bottom > this.bottom) this.bottom = bottom;
  }

  /** `other` is more spans, or a shape's rows. */
  include(other) {
    const { from, to } = this;
    const { from: otherFrom, to: otherTo, bottom } = other;
    let firstRow = -1;
    let lastRow = -1;
    for (let row = other.top; row < bottom; row++) {
      const first = otherFrom[row];
      const end = otherTo[row];
      if (first >= end) continue;
      if (first < from[row]) from[row] = first;
      if (end > to[row]) to[row] = end;
      if (firstRow < 0) firstRow = row;
      lastRow = row;
    }
    if (firstRow >= 0) this.reach(firstRow, lastRow + 1);
  }

  /** Moves the other spans into these. */
  takeFrom(other) {
    if (!this.isEmpty()) {
      this.include(other);
      other.clear();
      return;
    }
    const { from, to, top, bottom } = this;
    this.from = other.from;
    this.to = other.to;
    this.top = other.top;
    this.bottom = other.bottom;
    other.from = from;
    other.to = to;
    other.top = top;
    other.bottom = bottom;
  }

  isEmpty() {
    return this.top >= this.bottom;
  }

  clear() {
    if (this.isEmpty()) return;
    this.from.fill(TILE_SIZE, this.top, this.bottom);
    this.to.fill(0, this.top, this.bottom);
    this.top = TILE_SIZE;
    this.bottom = 0;
  }
}

/** Empty spans. They are reused, as a typed array is slow to make. */
export const takeSpans = () => spares.pop() ?? new Spans();

export function releaseSpans(spans) {
  spans.clear();
  if (spares.length < MOST_SPARE) spares.push(spans);
}
