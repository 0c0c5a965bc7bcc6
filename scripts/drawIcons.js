// Draws the logo and the app's icons. Run `node scripts/drawIcons.js` after changing it.
const path = require('node:path');
const sharp = require('sharp');
const { ROOT } = require('./support/project');

const SIDE = 1024;
const TILE = '#FFD93D';
const INK = '#1A3A3F';
const DAB = '#e74c3c';

// An S in one brush stroke, as three Bézier curves from its top end to its bottom end.
// prettier-ignore
const CURVES = [
  [[640, 262], [520, 196], [318, 250], [330, 382]],
  [[330, 382], [342, 514], [668, 486], [684, 628]],
  [[684, 628], [702, 790], [440, 852], [262, 728]],
];
const STAMPS_PER_CURVE = 160;

function pointOn(curve, t) {
  const weights = [(1 - t) ** 3, 3 * t * (1 - t) ** 2, 3 * t ** 2 * (1 - t), t ** 3];
  return [0, 1].map((axis) => curve.reduce((sum, point, i) => sum + point[axis] * weights[i], 0));
}

// The pen lands firmly, leans in through the middle and lifts away to a point.
const radiusAt = (along) => 6 + 30 * (1 - along) + 56 * Math.sin(Math.PI * along ** 1.25);

function drawMark() {
  const stamps = CURVES.flatMap((curve, index) =>
    Array.from({ length: STAMPS_PER_CURVE }, (_, step) => {
      const t = step / STAMPS_PER_CURVE;
      const [x, y] = pointOn(curve, t);
      return `<circle cx="${x}" cy="${y}" r="${radiusAt((index + t) / CURVES.length)}"/>`;
    }),
  );
  return `<g fill="${INK}">${stamps.join('')}</g><circle cx="756" cy="346" r="62" fill="${DAB}"/>`;
}

function drawIcon({ tile = TILE, cornerRadius = 0, scale = 1 }) {
  const shift = (SIDE * (1 - scale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
    <rect width="${SIDE}" height="${SIDE}" rx="${cornerRadius}" fill="${tile}"/>
    <g transform="translate(${shift} ${shift}) scale(${scale})">${drawMark()}</g>
  </svg>`;
}

const ICONS = [
  { file: 'assets/icon.png', side: SIDE },
  // Android may crop an adaptive icon to the circle in its middle 61%.
  { file: 'assets/adaptive-icon.png', side: SIDE, tile: 'none', scale: 0.66 },
  { file: 'assets/favicon.png', side: 96, cornerRadius: 224 },
  { file: 'assets/logo.png', side: 288 },
];

for (const { file, side, ...look } of ICONS) {
  sharp(Buffer.from(drawIcon(look)))
    .resize(side)
    .png({ palette: true })
    .toFile(path.join(ROOT, file));
}
