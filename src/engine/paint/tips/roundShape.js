// The shape that a round tip sweeps between two dabs: both discs and the tangents that join them.
import { gapBetween } from '../maths';
import { cropRows, halfPlane } from './halfPlanes';

// Below this radius, finding the part that is drawn already costs more than drawing it again.
const WORTH_CROPPING_RADIUS = 8;

export class RoundShape {
  constructor(first, second) {
    const gap = gapBetween(first, second);
    const isOneDisc = gap <= Math.abs(second.radius - first.radius) + 1e-6;
    const larger = second.radius > first.radius ? second : first;
    this.from = isOneDisc ? larger : first;
    this.to = isOneDisc ? larger : second;
    this.length = isOneDisc ? 0 : gap;
    this.headingX = isOneDisc ? 1 : (second.x - first.x) / gap;
    this.headingY = isOneDisc ? 0 : (second.y - first.y) / gap;
    // Of the angle at which the sides spread.
    this.sine = isOneDisc ? 0 : (second.radius - first.radius) / gap;
    this.cosine = Math.sqrt(1 - this.sine * this.sine);
    // Pixel centres lie this far apart across the line. An edge this wide gives it even weight.
    this.edgeWidth = Math.max(Math.abs(this.headingX), Math.abs(this.headingY));
  }

  /** Leaves out of `rows` what lies behind the first disc's middle, as the segment before drew it. */
  skipDrawn(rows, tile) {
    const { from, headingX, headingY } = this;
    if (!this.length || from.distance === 0 || from.radius <= WORTH_CROPPING_RADIUS) return;
    const setback = Math.max(0, this.sine / this.cosine) * (from.radius + 1) + 1;
    const x = from.x - headingX * setback;
    cropRows(rows, tile, halfPlane(x, from.y - headingY * setback, headingX, headingY));
  }

  /** Narrows `rows` of a tile to the shape, grown by `grow` pixels. */
  cut(rows, tile, grow) {
    const { from, to, headingX, headingY, sine, cosine } = this;
    const { from: firsts, to: ends, top, bottom } = rows;
    // Measured so that pixel centres are whole numbers.
    const fromX = from.x - tile.left - 0.5;
    const fromY = from.y - tile.top - 0.5;
    const toX = to.x - tile.left - 0.5;
    const toY = to.y - tile.top - 0.5;
    const fromReach = from.radius + grow;
    const toReach = to.radius + grow;
    const fromSquare = fromReach * fromReach;
    const toSquare = toReach * toReach;

    const leftOutX = -sine * headingX + cosine * headingY;
    const leftOutY = -sine * headingY - cosine * headingX;
    const leftX = fromX + leftOutX * fromReach;
    const leftY = fromY + leftOutY * fromReach;
    const leftEndY = toY + leftOutY * toReach;
    const leftSlope = (toX + leftOutX * toReach - leftX) / (leftEndY - leftY);
    const rightOutX = -sine * headingX - cosine * headingY;
    const rightOutY = -sine * headingY + cosine * headingX;
    const rightX = fromX + rightOutX * fromReach;
    const rightY = fromY + rightOutY * fromReach;
    const rightEndY = toY + rightOutY * toReach;
    const rightSlope = (toX + rightOutX * toReach - rightX) / (rightEndY - rightY);
    const { sqrt } = Math;

    for (let row = top; row < bottom; row++) {
      const first = firsts[row];
      const end = ends[row];
      if (first >= end) continue;
      let low = 1e9;
      let high = -1e9;
      const fromRoom = fromSquare - (row - fromY) * (row - fromY);
      if (fromRoom > 0) {
        const half = sqrt(fromRoom);
        low = fromX - half;
        high = fromX + half;
      }
      const toRoom = toSquare - (row - toY) * (row - toY);
      if (toRoom > 0) {
        const half = sqrt(toRoom);
        if (toX - half < low) low = toX - half;
        if (toX + half > high) high = toX + half;
      }
      if (row < leftY !== row < leftEndY) {
        const x = leftX + (row - leftY) * leftSlope;
        if (x < low) low = x;
        if (x > high) high = x;
      }
      if (row < rightY !== row < rightEndY) {
        const x = rightX + (row - rightY) * rightSlope;
        if (x < low) low = x;
        if (x > high) high = x;
      }
      // Counting down from the end rounds up.
      if (low > first) firsts[row] = low < end ? end - ((end - low) | 0) : end;
      if (high < end) ends[row] = high > first ? end - ((end - high) | 0) : first;
    }
  }

  /** Whether anything is left of both ends when the shape shrinks by `depth`. */
  isDeeperThan(depth) {
    return Math.min(this.from.radius, this.to.radius) > depth;
  }

  /** Raises the ink of `count` runs, each a first index and an end, by their depth inside the shape. */
  measure(tile, runs, count, inkPerPx, inkAtEdge, most) {
    const { from, length, headingX, headingY, sine } = this;
    const { ink } = tile;
    const fromX = from.x - tile.left - 0.5;
    const fromY = from.y - tile.top - 0.5;
    const spread = sine / this.cosine;
    const inkAtStart = inkAtEdge + from.radius * inkPerPx;
    const inkPerAlong = sine * inkPerPx;
    const inkPerAcross = this.cosine * inkPerPx;
    const inkAtEnd = inkAtStart + length * inkPerAlong;
    const { sqrt } = Math;

    for (let at = 0; at < count; at += 2) {
      const end = runs[at + 1];
      let index = runs[at];
      const x = (index & 255) - fromX;
      const y = (index >> 8) - fromY;
      let along = x * headingX + y * headingY;
      let across = y * headingX - x * headingY;
      for (; index < end; index++, along += headingX, across -= headingY) {
        const old = ink[index];
        if (old >= most) continue;
        const aside = across < 0 ? -across : across;
        const deepest = along + aside * spread;
        const value =
          deepest <= 0
            ? inkAtStart - inkPerPx * sqrt(along * along + across * across)
            : deepest >= length
              ? inkAtEnd - inkPerPx * sqrt((along - length) * (along - length) + across * across)
              : inkAtStart + inkPerAlong * along - inkPerAcross * aside;
        if (value > old) ink[index] = value < most ? value : most;
      }
    }
  }
}
