// What a tile's planes held at a checkpoint. Only the band of rows that has since been visited is copied.
import { TILE_SIZE } from '../tiles/grid';
import { releasePlane, scratchPlane } from './planes';
import { Spans } from './Spans';

const ROW_STEP = 32;
// The planes that marks change.
const MARKED_PLANES = ['ink', 'colours'];
const MOST_SPARE_SPANS = 16;
const spareSpans = [];

function copyRows(source, target, top, bottom) {
  if (top < bottom)
    target.set(source.subarray(top * TILE_SIZE, bottom * TILE_SIZE), top * TILE_SIZE);
}

export class Backup {
  constructor(tile, row) {
    this.tile = tile;
    this.names = MARKED_PLANES.filter((name) => tile[name]);
    this.copies = this.names.map((name) => scratchPlane(tile[name].constructor));
    this.marked = spareSpans.pop() ?? new Spans();
    this.top = row;
    this.bottom = row;
  }

  /** Call this before painting on the rows from `top` up to `bottom`. */
  keepRows(top, bottom) {
    if (top >= this.top && bottom <= this.bottom) return;
    const newTop = Math.min(this.top, top & -ROW_STEP);
    const newBottom = Math.max(this.bottom, (bottom + ROW_STEP - 1) & -ROW_STEP);
    this.names.forEach((name, at) => {
      copyRows(this.tile[name], this.copies[at], newTop, this.top);
      copyRows(this.tile[name], this.copies[at], this.bottom, newBottom);
    });
    this.top = newTop;
    this.bottom = newBottom;
  }

  /** Puts the planes back, and marks what that changed for shading. */
  restore() {
    const { tile, marked } = this;
    this.names.forEach((name, at) =>
      copyRows(this.copies[at], tile[name], marked.top, marked.bottom),
    );
    tile.dirty.include(marked);
  }

  release() {
    this.copies.forEach(releasePlane);
    this.marked.clear();
    if (spareSpans.length < MOST_SPARE_SPANS) spareSpans.push(this.marked);
  }
}
