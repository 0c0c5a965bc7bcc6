// Real strokes from the public test files beside the checkout, as replay's stroke steps.
const fs = require('node:fs');
const path = require('node:path');

const FOLDER = path.join(__dirname, '../../../shared/data/strokes');
const FINGER_SAMPLE_MS = 8;

const hasRecordedStrokes = fs.existsSync(FOLDER);
const read = (name) => fs.readFileSync(path.join(FOLDER, name), 'utf8');

/** Moves and scales lines of points, together, to fill a square canvas up to its margin. */
function fitted(lines, side, margin) {
  const extent = (axis) => {
    const values = lines.flat().map((point) => point[axis]);
    return { least: Math.min(...values), length: Math.max(...values) - Math.min(...values) };
  };
  const [across, down] = [extent(0), extent(1)];
  const scale = (side - 2 * margin) / (Math.max(across.length, down.length) || 1);
  const place = (value, { least }) => margin + (value - least) * scale;
  return lines.map((points) =>
    points.map(([x, y, ...rest]) => [place(x, across), place(y, down), ...rest]),
  );
}

/** Half a minute of painting with a pen. Rows are seconds, x, y and pressure, which is 0 off the paper. */
function penPainting(side, margin) {
  const lines = [[]];
  for (const row of read('painting30sec.dat').trim().split('\n')) {
    const [seconds, x, y, pressure] = row.trim().split(/\s+/).map(Number);
    if (pressure > 0) lines.at(-1).push([x, y, pressure, seconds * 1000]);
    else if (lines.at(-1).length > 0) lines.push([]);
  }
  return fitted(
    lines.filter((points) => points.length > 0),
    side,
    margin,
  ).map((points) => ({ do: 'stroke', points }));
}

/** Named lines without pressure, among them single points, repeated points and sharp corners. */
function fingerLines(side, margin) {
  return Object.values(JSON.parse(read('perfect-freehand-inputs.json'))).map((recorded) => {
    const points = recorded.map((point, index) => [
      point.x ?? point[0],
      point.y ?? point[1],
      null,
      point[3] ?? index * FINGER_SAMPLE_MS,
    ]);
    return { do: 'stroke', pointer: 'touch', points: fitted([points], side, margin)[0] };
  });
}

module.exports = { fingerLines, hasRecordedStrokes, penPainting };
