// What a tile's `ink` and `colours` held at a checkpoint. Only the rows visited since are copied.
import { TILE_SIZE } from '../tiles/grid';
import { releasePlane, scratchPlane } from './planes';
import { releaseSpans, takeSpans } from './Spans';

const ROW_STEP = 8;

function copyRows(from, to, top, bottom) {
  if (top >= bottom) return;
  const start = top * TILE_SIZE;
  const end = bottom * TILE_SIZE;
  to.ink?.set(from.ink.subarray(start, end), start);
  to.colours?.set(from.colours.subarray(start, end), start);
}

export class Backup {
  constructor(tile, row) {
    this.tile = tile;
    this.ink = tile.ink && scratchPlane(Uint16Array);
    this.colours = tile.colours && scratchPlane(Int32Array);
    this.marked = takeSpans();
    this.top = row;
    this.bottom = row;
  }

  /** Call this before painting on the rows from `top` up to `bottom`. */
  keepRows(top, bottom) {
    if (top >= this.top && bottom <= this.bottom) return;
    const newTop = Math.min(this.top, top & -ROW_STEP);
    const newBottom = Math.max(this.bottom, (bottom + ROW_STEP - 1) & -ROW_STEP);
    copyRows(this.tile, this, newTop, this.top);
    copyRows(this.tile, this, this.bottom, newBottom);
    this.top = newTop;
    this.bottom = newBottom;
  }

  /** Puts the planes back, and marks what that changed for shading. */
  restore() {
    const { tile, marked } = this;
    copyRows(this, tile, marked.top, marked.bottom);
    tile.dirty.takeFrom(marked);
  }

  release() {
    if (this.ink) releasePlane(this.ink);
    if (this.colours) releasePlane(this.colours);
    releaseSpans(this.marked);
  }
}
