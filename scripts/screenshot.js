// Paints a small picture in the built web app and saves three phone-sized views of it for the README.
// Run `node scripts/buildWeb.js` first.
const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');
const { closeBrowser, openApp } = require('../tests/support/browser');
const { chooseColour, press, slider, spot } = require('../tests/support/editor');
const { penStroke } = require('../tests/support/gestures');

const OUTPUT = path.join(__dirname, '../docs/images/editor.png');
const PHONE = { width: 390, height: 780 };
const DENSITY = 2;
const GAP = 40;
const SETTLE_MS = 2500;

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** `shape(t)` gives [x, y, pressure] for t from 0 to 1, in points from the canvas's centre. */
const trace = (steps, shape) => times(steps + 1, (step) => shape(step / steps));
const band = (y, pressure) => trace(6, (t) => [-179 + 358 * t, y, pressure]);
const ridge = (y, height, phase) =>
  trace(16, (t) => [-179 + 358 * t, y - height * Math.sin(t * 5.5 + phase), 1]);
const bird = (x, y, span) =>
  trace(8, (t) => [x + span * (t - 0.5), y - (span / 4) * Math.abs(Math.sin(t * 4.4 - 2.2)), 0.8]);
const reed = (x, lean, height) =>
  trace(8, (t) => [x + lean * t * t, 236 - height * t, 1 - 0.7 * t]);

const PASSES = [
  {
    layer: 'Sky',
    brush: 'Airbrush',
    hex: '8fb8de',
    size: 200,
    strokes: times(7, (row) => band(-235 + row * 20, 0.9 - row * 0.12)),
  },
  { hex: 'ffb477', strokes: times(11, (row) => band(-120 + row * 20, 0.2 + row * 0.07)) },
  {
    layer: 'Sun',
    brush: 'Watercolour',
    hex: 'f0481c',
    size: 200,
    strokes: times(2, () =>
      trace(24, (t) => [55 + 24 * Math.cos(t * 8), -45 + 24 * Math.sin(t * 8), 1]),
    ),
  },
  {
    layer: 'Hills',
    brush: 'Oil paint',
    hex: '8a86b8',
    size: 200,
    strokes: times(4, (row) => ridge(45 + row * 28, 26, 0)),
  },
  { hex: '3f6b86', strokes: times(4, (row) => ridge(115 + row * 28, 22, 2.6)) },
  { hex: '1d4049', strokes: times(3, (row) => ridge(185 + row * 26, 12, 5)) },
  {
    layer: 'Ink',
    brush: 'Ink pen',
    hex: '16222b',
    size: 14,
    strokes: [
      bird(-85, -125, 46),
      bird(-35, -150, 32),
      bird(-45, -95, 26),
      ...times(6, (at) => reed(-160 + at * 11, at * 13 - 22, 150 + ((at * 53) % 70))),
    ],
  },
];

async function startLayer(page, name, isFirst) {
  for (const step of [
    'Layers',
    ...(isFirst ? [] : ['Add layer']),
    'More layer options',
    'Rename',
  ]) {
    await press(page, step);
  }
  await page.getByLabel('Name', { exact: true }).fill(name);
  for (const step of ['Save', 'Layers']) await press(page, step);
}

async function paint(page, pass) {
  if (pass.layer) {
    await startLayer(page, pass.layer, pass === PASSES[0]);
    for (const step of ['Brush', pass.brush, 'Edit brush']) await press(page, step);
    await slider(page, 'Size').fill(String(pass.size));
    await press(page, 'Close');
  }
  await chooseColour(page, pass.hex);
  const centre = await spot(page, [0, 0]);
  for (const stroke of pass.strokes) {
    const points = stroke.map(([x, y, pressure]) => ({
      x: centre.x + x,
      y: centre.y + y,
      pressure,
    }));
    await penStroke(page, points);
  }
}

async function photographEditor() {
  const page = await openApp({ viewport: PHONE, deviceScaleFactor: DENSITY });
  await press(page, 'Custom size');
  await page.getByLabel('Width', { exact: true }).fill('1200');
  await page.getByLabel('Height', { exact: true }).fill('1600');
  await press(page, 'Start drawing');
  for (const pass of PASSES) await paint(page, pass);

  const views = [];
  for (const steps of [['Fit canvas'], ['Brush'], ['Close', 'Layers']]) {
    for (const step of steps) await press(page, step);
    await page.mouse.move(0, 0);
    await page.waitForTimeout(SETTLE_MS);
    views.push(await page.screenshot());
  }
  return views;
}

async function main() {
  const views = await photographEditor().finally(closeBrowser);
  const [width, height] = [PHONE.width, PHONE.height].map((side) => side * DENSITY + GAP);
  const create = {
    width: views.length * width + GAP,
    height: height + GAP,
    channels: 3,
    background: '#1A3A3F',
  };
  fs.mkdirSync(path.dirname(OUTPUT), { recursive: true });
  await sharp({ create })
    .composite(views.map((input, index) => ({ input, left: GAP + index * width, top: GAP })))
    .png({ palette: true })
    .toFile(OUTPUT);
  console.log(`Saved ${OUTPUT}`);
}

main();
