// The shape that a round tip sweeps between two dabs: both discs and the tangents that join them.
import { gapBetween } from '../maths';

const ROW_WORK = 30;
const EDGE_PIXEL_WORK = 6;
// Below this radius, finding the part that is drawn already costs more than drawing it again.
const WORTH_CROPPING_RADIUS = 4;
// A smaller brush can swell from a faint hairline, and that segment is not a full coat.
const FULL_CORE_RADIUS = 5;
const SHORTEST_FILLED_RUN = 10;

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
    // Pixel centres lie this far apart across the line. An edge this wide gives it even weight.
    this.edgeWidth = Math.max(Math.abs(this.headingX), Math.abs(this.headingY));
  }

  /**
   * Raises a tile's ink, from nothing just outside the shape to `most` over `rise` pixels. Each row is
   * measured inwards from both ends, and what lies between is filled. Returns the work done.
   */
  paint(tile, left, top, right, bottom, rise, most) {
    const { from, to, length, headingX, headingY } = this;
    const { ink, marked } = tile;
    const { from: markedFrom, to: markedTo } = marked;
    const { sqrt } = Math;
    // Measured so that pixel centres are whole numbers.
    const fromX = from.x - tile.left - 0.5;
    const fromY = from.y - tile.top - 0.5;
    const toX = to.x - tile.left - 0.5;
    const toY = to.y - tile.top - 0.5;
    const fromReach = from.radius + this.edgeWidth / 2;
    const toReach = to.radius + this.edgeWidth / 2;
    // Of the angle at which the sides spread.
    const sine = length ? (toReach - fromReach) / length : 0;
    const cosine = sqrt(1 - sine * sine);
    const spread = sine / cosine;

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

    // Further back than this the shape is only the first disc, which the segment before has drawn.
    const isCropped = length > 0 && from.distance > 0 && from.radius > WORTH_CROPPING_RADIUS;
    const setback = isCropped ? Math.max(0, spread) * (fromReach + 1) + 1 : 1e4;
    // That segment has filled the disc's core too, so a row that starts or ends in it is cut short.
    const hasCore = isCropped && from.radius >= FULL_CORE_RADIUS;
    const core = hasCore ? Math.max(0, fromReach - rise - 1) : 0;
    const ringRoom = fromReach * fromReach - core * core;
    const columnsPerAlong = 1 / (headingX || 1e-9);

    const inkPerPx = most / rise;
    const shortestFilled = SHORTEST_FILLED_RUN;
    let firstRow = bottom;
    let lastRow = top;
    let measured = 0;
    let filled = 0;

    for (let row = top; row < bottom; row++) {
      const down = row - fromY;
      let low = 1e9;
      let high = -1e9;
      const fromRoom = fromReach * fromReach - down * down;
      if (fromRoom > 0) {
        const half = sqrt(fromRoom);
        low = fromX - half;
        high = fromX + half;
      }
      const toRoom = toReach * toReach - (row - toY) * (row - toY);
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
      const back = fromX - (setback + down * headingY) * columnsPerAlong;
      if (headingX < 0) high = back < high ? back : high;
      else low = back > low ? back : low;
      if (fromRoom > ringRoom) {
        const half = sqrt(fromRoom - ringRoom);
        if (low > fromX - half && low < fromX + half) low = fromX + half;
        if (high < fromX + half && high > fromX - half) high = fromX - half;
      }
      if (low >= right || high <= left || low >= high) continue;

      // Counting down from the right rounds up.
      const first = low > left ? right - ((right - low) | 0) : left;
      const end = high < right ? right - ((right - high) | 0) : right;
      if (first >= end) continue;
      if (first < markedFrom[row]) markedFrom[row] = first;
      if (end > markedTo[row]) markedTo[row] = end;
      if (row < firstRow) firstRow = row;
      lastRow = row;

      const start = row << 8;
      let column = first;
      let stop = end;
      let step = 1;
      while (column !== stop) {
        const along = (column - fromX) * headingX + down * headingY;
        const across = down * headingX - (column - fromX) * headingY;
        const aside = across < 0 ? -across : across;
        const deepest = along + aside * spread;
        const depth =
          deepest <= 0
            ? fromReach - sqrt(along * along + across * across)
            : deepest >= length
              ? toReach - sqrt((along - length) * (along - length) + across * across)
              : fromReach + sine * along - cosine * aside;
        measured++;
        if (depth < rise) {
          const value = (depth * inkPerPx) | 0;
          if (value > ink[start + column]) ink[start + column] = value;
          column += step;
        } else if (step > 0) {
          stop = column - 1;
          column = end - 1;
          step = -1;
        } else {
          const fillEnd = start + column + 1;
          let index = start + stop + 1;
          filled += fillEnd - index;
          if (most === 0xffff && fillEnd - index >= shortestFilled) ink.fill(most, index, fillEnd);
          else for (; index < fillEnd; index++) if (ink[index] < most) ink[index] = most;
          break;
        }
      }
    }
    if (firstRow > lastRow) return 0;
    marked.reach(firstRow, lastRow + 1);
    return (lastRow - firstRow) * ROW_WORK + measured * EDGE_PIXEL_WORK + (filled >> 1);
  }
}
