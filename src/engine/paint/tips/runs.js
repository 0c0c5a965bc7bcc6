// Cuts a piece of ribbon into runs of pixels.
import { boxRound, columnAt, halfPlane, spanInside } from './halfPlanes';

/** The values of a run are fixed-point numbers with this as 1. */
export const ONE = 65536;
/** `run.square >> 16` reaches this at the outline. */
export const OUTLINE = 1024;
const ROW_WORK = 40;

function sidesOf({ from, to, heading, entry, cap }) {
  const half = Math.max(from.radius, to.radius) + 0.5;
  const behind = half * Math.max(0, -cap);
  const ahead = half * Math.max(0, cap);
  return [
    halfPlane(from.x - entry.x * behind, from.y - entry.y * behind, entry.x, entry.y),
    halfPlane(to.x + heading.x * ahead, to.y + heading.y * ahead, -heading.x, -heading.y),
    halfPlane(from.x + heading.y * half, from.y - heading.x * half, -heading.y, heading.x),
    halfPlane(from.x - heading.y * half, from.y + heading.x * half, heading.y, -heading.x),
  ];
}

/**
 * Calls `paintRun(tile, run)` for each row of a piece, in the order in which the brush meets the pixels.
 * It returns false if it changed nothing. A run goes from `index` by `step` (1 or -1) until `end`. It has
 * these values at its first pixel, each with a `…Step` to the next:
 *
 * - `along` and `aside`: pixels from the start of the piece, forwards and sideways;
 * - `across`: `aside` as a share of the half width there, from -1 to 1;
 * - `square`: the squared distance from the middle line, or from the centre of a cap, scaled to OUTLINE.
 *   It is a parabola, so its step grows by `squareCurve`.
 */
export function walkPiece(surface, piece, pixelWork, paintRun) {
  const { from, to, length, heading, cap } = piece;
  const sides = sidesOf(piece);
  const step = heading.x < 0 ? -1 : 1;
  const rowStep = heading.y < 0 ? -1 : 1;
  const span = { from: 0.5, to: 0.5 };
  const run = {
    index: 0,
    end: 0,
    step,
    along: 0,
    alongStep: (heading.x * step * ONE) | 0,
    aside: 0,
    asideStep: (-heading.y * step * ONE) | 0,
    across: 0,
    acrossStep: 0,
    square: 0,
    squareStep: 0,
    squareCurve: 0,
  };

  function walkTile(tile, left, top, right, bottom) {
    const { x: headingX, y: headingY } = heading;
    const startWidth = from.radius + 0.5;
    const growth = length ? (to.radius - from.radius) / length : 0;
    const perCap = cap ? 1 / (startWidth * cap) : 0;
    const alongStep = headingX * step;
    const beyondStep = alongStep * perCap;
    const one = ONE;
    const outline = OUTLINE * one;
    let work = 0;

    for (let row = rowStep > 0 ? top : bottom - 1; row >= top && row < bottom; row += rowStep) {
      const y = tile.top + row + 0.5;
      spanInside(sides, y, span);
      if (span.from >= span.to) continue;
      const first = columnAt(span.from, tile, left, right);
      const count = columnAt(span.to, tile, left, right) - first;
      if (count <= 0) continue;

      const column = step > 0 ? first : first + count - 1;
      const x = tile.left + column + 0.5 - from.x;
      const along = x * headingX + (y - from.y) * headingY;
      const aside = (y - from.y) * headingX - x * headingY;
      // The width changes along the piece, so `across` is exact at both ends of the run and linear between.
      const lastAlong = along + alongStep * (count - 1);
      const lastAside = aside - headingY * step * (count - 1);
      const across = aside / (along > 0 ? startWidth + growth * along : startWidth);
      const lastAcross = lastAside / (lastAlong > 0 ? startWidth + growth * lastAlong : startWidth);
      const acrossStep = count > 1 ? (lastAcross - across) / (count - 1) : 0;
      const beyond = along * perCap;
      const curve = acrossStep * acrossStep + beyondStep * beyondStep;

      run.index = (row << 8) + column;
      run.end = run.index + count * step;
      run.along = (along * one) | 0;
      run.aside = (aside * one) | 0;
      run.across = (across * one) | 0;
      run.acrossStep = (acrossStep * one) | 0;
      run.square = (across * across + beyond * beyond) * outline + one / 2;
      run.squareStep = (2 * (across * acrossStep + beyond * beyondStep) + curve) * outline;
      run.squareCurve = 2 * curve * outline;
      if (paintRun(tile, run)) tile.marked.add(row, first, first + count);
      work += ROW_WORK + count * pixelWork;
    }
    surface.work += work;
  }

  surface.visit(boxRound(from, to, Math.hypot(1.02, cap), 1), walkTile, step, rowStep);
}
