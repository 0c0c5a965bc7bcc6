// Cuts a piece of ribbon into runs of pixels.
import { Rows, boxRound, cropRows, halfPlane } from './halfPlanes';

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

const rows = new Rows();
const run = {
  index: 0,
  end: 0,
  step: 0,
  along: 0,
  alongStep: 0,
  aside: 0,
  asideStep: 0,
  across: 0,
  acrossStep: 0,
  square: 0.5,
  squareStep: 0.5,
  squareCurve: 0.5,
};

function walkTile(tile, left, top, right, bottom, { piece, sides, pixelWork, paintRun }) {
  rows.setBox(left, top, right, bottom);
  for (let side = 0; side < sides.length; side++) cropRows(rows, tile, sides[side]);

  const { from, to, length, cap } = piece;
  const { x: headingX, y: headingY } = piece.heading;
  const { from: firsts, to: ends, top: firstRow, bottom: endRow } = rows;
  const step = headingX < 0 ? -1 : 1;
  const rowStep = headingY < 0 ? -1 : 1;
  const fromX = from.x - tile.left - 0.5;
  const fromY = from.y - tile.top - 0.5;
  const startWidth = from.radius + 0.5;
  const growth = length ? (to.radius - from.radius) / length : 0;
  const perCap = cap ? 1 / (startWidth * cap) : 0;
  const alongStep = headingX * step;
  const beyondStep = alongStep * perCap;
  const one = ONE;
  const outline = OUTLINE * one;
  const current = run;
  let work = 0;
  current.step = step;
  current.alongStep = (alongStep * one) | 0;
  current.asideStep = (-headingY * step * one) | 0;

  for (
    let row = rowStep > 0 ? firstRow : endRow - 1;
    row >= firstRow && row < endRow;
    row += rowStep
  ) {
    const first = firsts[row];
    const count = ends[row] - first;
    if (count <= 0) continue;

    const column = step > 0 ? first : first + count - 1;
    const along = (column - fromX) * headingX + (row - fromY) * headingY;
    const aside = (row - fromY) * headingX - (column - fromX) * headingY;
    // The width changes along the piece, so `across` is exact at both ends of the run and linear between.
    const lastAlong = along + alongStep * (count - 1);
    const lastAside = aside - headingY * step * (count - 1);
    const across = aside / (along > 0 ? startWidth + growth * along : startWidth);
    const lastAcross = lastAside / (lastAlong > 0 ? startWidth + growth * lastAlong : startWidth);
    const acrossStep = count > 1 ? (lastAcross - across) / (count - 1) : 0;
    const beyond = along * perCap;
    const curve = acrossStep * acrossStep + beyondStep * beyondStep;

    current.index = (row << 8) + column;
    current.end = (row << 8) + column + count * step;
    current.along = (along * one) | 0;
    current.aside = (aside * one) | 0;
    current.across = (across * one) | 0;
    current.acrossStep = (acrossStep * one) | 0;
    current.square = (across * across + beyond * beyond) * outline + one / 2;
    current.squareStep = (2 * (across * acrossStep + beyond * beyondStep) + curve) * outline;
    current.squareCurve = 2 * curve * outline;
    if (!paintRun(tile, current)) ends[row] = first;
    work += ROW_WORK + count * pixelWork;
  }
  tile.marked.include(rows);
  return work;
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
  const { from, to, heading, cap } = piece;
  const box = boxRound(from, to, Math.sqrt(1.04 + cap * cap), 1);
  const mark = { piece, sides: sidesOf(piece), pixelWork, paintRun };
  surface.visit(box, walkTile, mark, heading.x < 0 ? -1 : 1, heading.y < 0 ? -1 : 1);
}
