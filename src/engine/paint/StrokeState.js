// Where the painting of a stroke stands. It can go on from a copy, which leaves the original as it was.

export class StrokeState {
  constructor() {
    this.isSketch = false;
    // For sweeping.
    this.anchor = null;
    this.skipped = null;
    // For stamping.
    this.last = null;
    this.stamped = null;
    this.progress = 0;
    this.count = 0;
    // For a ribbon, and the paint that its lanes hold.
    this.tip = null;
    this.heading = null;
    this.winding = 0;
    this.carry = null;
    this.densest = 0;
  }

  /** Becomes a copy of another state of the same stroke. */
  copy(other) {
    this.isSketch = other.isSketch;
    this.anchor = other.anchor;
    this.skipped = other.skipped;
    this.last = other.last;
    this.stamped = other.stamped;
    this.progress = other.progress;
    this.count = other.count;
    this.tip = other.tip;
    this.heading = other.heading;
    this.winding = other.winding;
    this.carry = other.carry && (this.carry ?? new Float64Array(other.carry.length));
    this.carry?.set(other.carry);
    this.densest = other.densest;
    return this;
  }
}
