// The part of a tile that has been touched, as one run of columns in each row.
import { TILE_SIZE } from '../tiles/grid';

export class Spans {
  constructor() {
    this.from = new Int16Array(TILE_SIZE).fill(TILE_SIZE);
    this.to = new Int16Array(TILE_SIZE);
    this.top = TILE_SIZE;
    this.bottom = 0;
  }

  add(row, from, to) {
    if (from < this.from[row]) this.from[row] = from;
    if (to > this.to[row]) this.to[row] = to;
    if (row < this.top) this.top = row;
    if (row >= this.bottom) this.bottom = row + 1;
  }

  include(other) {
    const { from, to } = this;
    for (let row = other.top; row < other.bottom; row++) {
      if (other.from[row] < from[row]) from[row] = other.from[row];
      if (other.to[row] > to[row]) to[row] = other.to[row];
    }
    this.top = Math.min(this.top, other.top);
    this.bottom = Math.max(this.bottom, other.bottom);
  }

  isEmpty() {
    return this.top >= this.bottom;
  }

  clear() {
    this.from.fill(TILE_SIZE, this.top, this.bottom);
    this.to.fill(0, this.top, this.bottom);
    this.top = TILE_SIZE;
    this.bottom = 0;
  }
}
