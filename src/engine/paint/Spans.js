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

  include({ from, to, top, bottom }) {
    for (let row = top; row < bottom; row++) this.add(row, from[row], to[row]);
  }

  clear() {
    this.from.fill(TILE_SIZE, this.top, this.bottom);
    this.to.fill(0, this.top, this.bottom);
    this.top = TILE_SIZE;
    this.bottom = 0;
  }
}
