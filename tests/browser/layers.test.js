// Layers, transform and photos, as a painter uses them.
const sharp = require('sharp');
const { VIEWPORTS, waitForApp } = require('../support/browser');
const {
  button,
  chooseColour,
  drawLine,
  expectColours,
  openNewDrawing,
  press,
  reopenDraft,
  slider,
  spot,
  useLargestSize,
} = require('../support/editor');
const { eventually } = require('../support/eventually');
const { centreOf, fingerStroke, line, pinch } = require('../support/gestures');
const { readPixels } = require('../support/pixels');

const [BLACK, WHITE] = ['#000000', '#ffffff'];
const CENTRE = [0, 0];

const expectLayers = (page, names) =>
  eventually(async () => {
    const rows = page.getByRole('listitem').getByRole('button', { name: /^(Hide|Show) / });
    const labels = await rows.evaluateAll((all) => all.map((row) => row.ariaLabel.slice(5)));
    expect(labels).toEqual(names);
  });

async function rename(page, name) {
  await press(page, 'More layer options');
  await press(page, 'Rename');
  await page.getByLabel('Name', { exact: true }).fill(name);
  await press(page, 'Save');
  await press(page, 'All layers');
}

async function exportPng(page) {
  await press(page, 'Menu');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export PNG')]);
  return readPixels(await download.path());
}

test("a painter's job: sketch, lines, flats, clipped shading, merge, mirror, export, reload", async () => {
  const page = await openNewDrawing({ viewport: VIEWPORTS.tablet });
  await press(page, 'Layers');
  await rename(page, 'Sketch');
  await drawLine(page, [-100, 100], [100, 100]);
  await press(page, 'Hide Sketch');

  await press(page, 'Add layer');
  await rename(page, 'Lines');
  await drawLine(page, [0, -80], [0, 80]);

  await press(page, 'Add layer');
  await rename(page, 'Flats');
  await press(page, 'More layer options');
  await press(page, 'Move down');
  await press(page, 'All layers');
  await chooseColour(page, 'ffcc00');
  await useLargestSize(page);
  await drawLine(page, [-100, 0], [100, 0]);

  await press(page, 'Add layer');
  await press(page, 'Clip to layer below');
  await press(page, 'Blend mode: Normal');
  await press(page, 'Multiply');
  await press(page, 'All layers');
  await chooseColour(page, '00ffff');
  await drawLine(page, [70, -70], [70, 70]);
  const places = [[-70, 0], CENTRE, [70, 0], [70, -60], [50, 100]];
  const shaded = ['#ffcc00', BLACK, '#00cc00', WHITE, WHITE];
  await expectColours(page, places, shaded);

  await press(page, 'Merge down');
  await expectLayers(page, ['Lines', 'Flats', 'Sketch']);
  await expectColours(page, places, shaded);

  for (const name of ['Transform', 'Mirror horizontally', 'Confirm transform']) {
    await press(page, name);
  }
  const mirrored = ['#00cc00', BLACK, '#ffcc00', WHITE, WHITE];
  await expectColours(page, places, mirrored);

  const png = await exportPng(page);
  expect([png.width, png.at(760, 1024), png.at(1290, 1024)]).toEqual([
    2048,
    [0, 204, 0, 255],
    [255, 204, 0, 255],
  ]);

  await press(page, 'Back');
  await button(page, 'New').waitFor();
  await page.reload();
  await waitForApp(page);
  await reopenDraft(page);
  await expectColours(page, places, mirrored);
  await press(page, 'Layers');
  await expectLayers(page, ['Lines', 'Flats', 'Sketch']);
});

test('a grip reorders, and a whole opacity drag is one undo step', async () => {
  const page = await openNewDrawing();
  await useLargestSize(page);
  await drawLine(page, [-60, 0], [60, 0]);
  await press(page, 'Layers');
  const track = await centreOf(slider(page, 'Opacity'));
  await fingerStroke(page, line({ x: track.x + 80, y: track.y }, { x: 0, y: track.y }));
  await expectColours(page, [CENTRE], [WHITE]);
  await press(page, 'Undo');
  await expectColours(page, [CENTRE], [BLACK]);

  await press(page, 'Add layer');
  await press(page, 'Add layer');
  await expectLayers(page, ['Layer 3', 'Layer 2', 'Layer 1']);
  const grip = await centreOf(page.getByTestId('layer-grip').first());
  await fingerStroke(page, line(grip, { x: grip.x, y: grip.y + 112 }));
  await expectLayers(page, ['Layer 2', 'Layer 1', 'Layer 3']);
});

test('a locked layer refuses a stroke and says why, but lets a pinch pass in silence', async () => {
  const page = await openNewDrawing();
  for (const name of ['Layers', 'Lock Layer 1', 'Close']) await press(page, name);
  await pinch(page, await spot(page, CENTRE), { fromGap: 60, toGap: 90 });
  expect(await page.getByRole('alert').count()).toBe(0);
  await drawLine(page, [-60, 0], [60, 0]);
  await page.getByRole('alert').filter({ hasText: 'locked' }).waitFor();
  await expectColours(page, [CENTRE], [WHITE]);
});

test('merging asks first when it would change the picture', async () => {
  const page = await openNewDrawing();
  await chooseColour(page, 'f00');
  await drawLine(page, [-60, 0], [60, 0]);
  await press(page, 'Layers');
  const steps = ['Duplicate layer', 'Blend mode: Normal', 'Difference', 'All layers', 'Add layer'];
  for (const name of steps) await press(page, name);
  await drawLine(page, [0, -30], [0, 30]);
  await press(page, 'Merge down');
  await press(page, 'Cancel');
  expect(await page.getByRole('listitem').count()).toBe(3);
  await press(page, 'Merge down');
  await press(page, 'Merge');
  await eventually(async () => expect(await page.getByRole('listitem').count()).toBe(2));
});

test('content is dragged, pinched, cancelled, and kept on leaving', async () => {
  const page = await openNewDrawing();
  await useLargestSize(page);
  await drawLine(page, [-50, 0], [50, 0]);
  await press(page, 'Transform');
  await button(page, 'Confirm transform').waitFor();
  await pinch(page, await spot(page, CENTRE), { fromGap: 60, toGap: 120 });
  await page.getByText('0° · 200%').waitFor();
  await expectColours(page, [[100, 0]], [BLACK]);
  await press(page, 'Cancel transform');
  await expectColours(page, [[100, 0]], [WHITE]);

  await press(page, 'Transform');
  await button(page, 'Confirm transform').waitFor();
  await drawLine(page, CENTRE, [0, 90]);
  await press(page, 'Back');
  await reopenDraft(page);
  await expectColours(page, [CENTRE, [0, 95]], [WHITE, BLACK]);
});

test('a reference photo shows faintly, and is exported only when included', async () => {
  const page = await openNewDrawing();
  const create = { width: 64, height: 64, channels: 3, background: BLACK };
  const buffer = await sharp({ create }).png().toBuffer();
  await press(page, 'Menu');
  await press(page, 'Import photo');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'As a reference'),
  ]);
  await chooser.setFiles({ name: 'night.png', mimeType: 'image/png', buffer });
  await press(page, 'Layers');
  await page.getByRole('button', { name: /, Reference/ }).click();
  expect((await exportPng(page)).at(1024, 1024)).toEqual([255, 255, 255, 255]);

  await press(page, 'More layer options');
  await page.getByRole('switch', { name: 'Include in export' }).click();
  expect(Math.abs((await exportPng(page)).at(1024, 1024)[0] - 128)).toBeLessThan(2);
});
