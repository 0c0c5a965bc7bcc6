// The Colour Picker and the Brush Panel, and every state of the Editor against WCAG.
const { findAccessibilityFaults } = require('../support/accessibility');
const { VIEWPORTS, waitForApp } = require('../support/browser');
const { button, drawLine, openNewDrawing, press, slider } = require('../support/editor');
const { eventually } = require('../support/eventually');
const { centreOf, fingerStroke, line, longPress } = require('../support/gestures');
const { screenPixels } = require('../support/pixels');

const hexField = (page) => page.getByLabel('Hex', { exact: true });

async function reloadIntoNewDrawing(page) {
  await page.reload();
  await waitForApp(page);
  await press(page, 'New');
}

test('the wheel picks the pixel that it shows, from black and at half value', async () => {
  const page = await openNewDrawing();
  await press(page, 'Colour');
  const wheel = page.getByRole('img', { name: 'Colour wheel' });
  await wheel.hover();
  const centre = await centreOf(wheel);
  const places = [0, 50, 110, 170, 230, 300].map((degrees, index) => ({
    x: Math.round(centre.x + (50 + index * 12) * Math.cos((degrees * Math.PI) / 180)) + 0.5,
    y: Math.round(centre.y + (50 + index * 12) * Math.sin((degrees * Math.PI) / 180)) + 0.5,
  }));
  for (const [index, place] of places.entries()) {
    if (index === 3) await slider(page, 'Value').fill('50');
    const shown = (await screenPixels(page)).at(place.x, place.y);
    await fingerStroke(page, [place]);
    await eventually(async () => {
      const picked = Buffer.from((await hexField(page).inputValue()).slice(1), 'hex');
      picked.forEach((channel, at) => expect(Math.abs(channel - shown[at])).toBeLessThan(5));
    });
  }
});

test('a mistyped hex says so and changes nothing', async () => {
  const page = await openNewDrawing();
  await press(page, 'Colour');
  await hexField(page).fill('f00');
  await hexField(page).blur();
  await hexField(page).clear();
  await hexField(page).pressSequentially('00ffzz');
  await hexField(page).blur();
  await page.getByRole('alert').filter({ hasText: '3 or 6 digits' }).waitFor();
  expect(await hexField(page).inputValue()).toBe('#FF0000');
});

test('long presses add to and remove from a palette that persists', async () => {
  const page = await openNewDrawing();
  await press(page, 'Colour');
  for (const hex of ['#123456', '#abcdef']) {
    await hexField(page).fill(hex);
    await longPress(button(page, `Current colour ${hex}`));
  }
  await longPress(button(page, 'Palette colour #123456'));
  await eventually(async () => {
    await page.waitForTimeout(500);
    await reloadIntoNewDrawing(page);
    await press(page, 'Colour');
    await button(page, 'Palette colour #abcdef').waitFor();
    expect(await button(page, 'Palette colour #123456').count()).toBe(0);
  });
});

test('a brush is edited, tried, saved, kept over a reload, renamed and deleted', async () => {
  const page = await openNewDrawing();
  await press(page, 'Brush');
  await button(page, 'Soft eraser').locator('img').waitFor({ state: 'attached' });
  await press(page, 'Felt-tip');
  await press(page, 'Edit brush');
  await slider(page, 'Size').fill('44');
  await press(page, 'More');
  await slider(page, 'Scatter').fill('5');

  const pad = await centreOf(page.getByLabel('Test pad', { exact: true }));
  await fingerStroke(page, line({ x: pad.x - 120, y: pad.y }, { x: pad.x - 40, y: pad.y }));
  await eventually(async () =>
    expect((await screenPixels(page)).at(pad.x - 80, pad.y)[0]).toBeLessThan(128),
  );

  const name = page.getByLabel('Name', { exact: true });
  await press(page, 'Save as custom');
  await name.fill('x'.repeat(31));
  await press(page, 'Save');
  await page.getByText('A brush name needs 1 to 30 characters').waitFor();
  await name.fill('  Fat marker ');
  await press(page, 'Save');
  await slider(page, 'Size').fill('9');
  await press(page, 'Reset');
  expect(await slider(page, 'Size').inputValue()).toBe('44');

  await page.waitForTimeout(1500);
  await reloadIntoNewDrawing(page);
  await press(page, 'Brushes: Fat marker');
  await press(page, 'Edit brush');
  await press(page, 'Rename');
  await name.fill('Sign writer');
  await name.press('Enter');
  await page.getByRole('heading', { name: 'Sign writer' }).waitFor();
  await press(page, 'Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await press(page, 'Done');
  await button(page, 'Brushes: Round brush').waitFor();
  expect(await button(page, 'Undo').isDisabled()).toBe(true);
});

test.each(['phone', 'landscape'])('the Editor passes axe in each state: %s', async (size) => {
  const page = await openNewDrawing({ viewport: VIEWPORTS[size] });
  await drawLine(page, [-60, 0], [60, 20]);
  const states = [
    [],
    ['Colour'],
    ['Close', 'Brush'],
    ['Edit brush', 'More'],
    ['Close', 'Menu'],
    ['Close', 'Transform'],
    ['Cancel transform', 'Layers', 'Add layer'],
    ['Blend mode: Normal'],
    ['More layer options'],
  ];
  for (const presses of states) {
    for (const name of presses) await press(page, name);
    await eventually(async () => expect(await findAccessibilityFaults(page)).toEqual([]), 5000);
  }
});
