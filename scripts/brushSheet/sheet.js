// The brush sheet as a replay script: a row for each preset, and a column for each way of using it.
const { eased, gesture, line, swell, wave } = require('./gestures');

const LABEL_WIDTH = 170;
const HEADING_HEIGHT = 50;
const CELL = { width: 300, height: 130 };
const GROUND_COLOURS = ['#e9b949', '#d1495b', '#2e86ab'];

// `sizes` are the thin and the thick one. A row with `ground` works on bands of paint.
const ROWS = [
  { preset: 'Pencil', hex: '#2b2b30', sizes: [3, 8] },
  { preset: 'Charcoal', hex: '#1c1a1a', sizes: [10, 30] },
  { preset: 'Paintbrush', hex: '#1f4e8c', sizes: [14, 48] },
  { preset: 'Round brush', hex: '#d1495b', sizes: [6, 28] },
  { preset: 'Oil paint', hex: '#f2a541', sizes: [16, 46], ground: true },
  { preset: 'Watercolour', hex: '#1f7ab8', sizes: [16, 52] },
  { preset: 'Airbrush', hex: '#7b2cbf', sizes: [24, 70] },
  { preset: 'Spray', hex: '#e4572e', sizes: [22, 60] },
  { preset: 'Ink pen', hex: '#14141c', sizes: [5, 16] },
  { preset: 'Calligraphy', hex: '#3d2314', sizes: [10, 30] },
  { preset: 'Felt-tip', hex: '#1b998b', sizes: [6, 18] },
  { preset: 'Highlighter', hex: '#ffd400', sizes: [16, 38] },
  { preset: 'Smudge', sizes: [16, 48], ground: true },
  { preset: 'Blur', sizes: [24, 64], ground: true },
  { preset: 'Eraser', sizes: [8, 28], ground: true },
  { preset: 'Soft eraser', sizes: [20, 56], ground: true },
];

const flourish = ([x, y]) => wave([x + 35, y], 230, 26);

const loop =
  ([x, y]) =>
  (t) => [x + 35 + 230 * t + 78 * Math.sin(2 * Math.PI * t), y + 34 * Math.cos(2 * Math.PI * t)];

const COLUMNS = [
  { heading: 'Pen, thin', isThin: true, path: loop, pressure: swell(0.25, 1) },
  { heading: 'Pen, thick', path: flourish, pressure: swell(0.1, 1) },
  { heading: 'Pen, light', path: loop, pressure: 0.3 },
  { heading: 'Pen, heavy', path: loop, pressure: 0.95 },
  { heading: 'Finger, thin', isThin: true, path: (at) => eased(loop(at)), pointer: 'touch' },
  { heading: 'Finger, thick', path: (at) => eased(flourish(at)), pointer: 'touch', ms: 330 },
];

const cellAt = (row, column) => [
  LABEL_WIDTH + column * CELL.width,
  HEADING_HEIGHT + (row + 0.5) * CELL.height,
];

function groundSteps([x, y]) {
  return GROUND_COLOURS.flatMap((hex, band) => {
    const middle = x + 86 + band * 64;
    return [
      { do: 'brush', preset: 'Calligraphy', size: 50, angle: 0 },
      { do: 'colour', hex },
      { do: 'stroke', points: gesture(line([middle, y - 54], [middle, y + 54]), { ms: 50 }) },
    ];
  });
}

function cellSteps({ preset, hex = '#000000', sizes, ground }, column, at) {
  const { isThin, path, pointer = 'pen', pressure, ms = 550 } = column;
  return [
    ...(ground ? groundSteps(at) : []),
    { do: 'brush', preset, size: sizes[isThin ? 0 : 1] },
    { do: 'colour', hex },
    { do: 'stroke', pointer, points: gesture(path(at), { ms, pressure }) },
  ];
}

/** The script, and the `labels` to write on its picture, each with its left edge and middle height. */
function brushSheet() {
  return {
    script: {
      width: LABEL_WIDTH + COLUMNS.length * CELL.width,
      height: HEADING_HEIGHT + ROWS.length * CELL.height,
      paper: '#ffffff',
      steps: ROWS.flatMap((row, down) =>
        COLUMNS.flatMap((column, across) => cellSteps(row, column, cellAt(down, across))),
      ),
    },
    labels: [
      ...ROWS.map(({ preset }, row) => ({ text: preset, x: 20, y: cellAt(row, 0)[1] })),
      ...COLUMNS.map(({ heading }, column) => ({
        text: heading,
        x: cellAt(0, column)[0] + 90,
        y: 28,
      })),
    ],
  };
}

module.exports = { brushSheet };
