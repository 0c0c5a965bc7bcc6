// Works the Editor in Chromium as an artist would. Places are CSS pixels from the canvas's centre.
const { openApp } = require('./browser');
const { eventually } = require('./eventually');
const { centreOf, fingerStroke, line } = require('./gestures');
const { screenPixels } = require('./pixels');

const button = (page, name) => page.getByRole('button', { name, exact: true });
const press = (page, name) => button(page, name).last().click();
const canvasOf = (page) => page.getByLabel('Canvas', { exact: true });

/** A new device with a new drawing open. */
async function openNewDrawing(options) {
  const page = await openApp(options);
  await press(page, 'New');
  await canvasOf(page).waitFor();
  return page;
}

async function reopenDraft(page) {
  await page.getByRole('button', { name: /^Open draft/ }).click();
  await canvasOf(page).waitFor();
}

/** The point of the page at a place on the canvas. */
async function spot(page, [dx, dy]) {
  const { x, y } = await centreOf(canvasOf(page));
  return { x: x + dx, y: y + dy };
}

const drawLine = async (page, from, to) =>
  fingerStroke(page, line(await spot(page, from), await spot(page, to), 6));

/** Resolves to the `#rrggbb` that the screen shows at each place. */
async function coloursAt(page, places) {
  const { width, height, at } = await screenPixels(canvasOf(page));
  const hexOf = (rgba) => `#${Buffer.from(rgba.slice(0, 3)).toString('hex')}`;
  return places.map(([dx, dy]) => hexOf(at(width / 2 + dx, height / 2 + dy)));
}

const expectColours = (page, places, hexes) =>
  eventually(async () => expect(await coloursAt(page, places)).toEqual(hexes));

async function chooseColour(page, typed) {
  await press(page, 'Colour');
  await page.getByLabel('Hex', { exact: true }).fill(typed);
  await press(page, 'Close');
}

/** The last slider of that name, which is the open panel's. */
const slider = (page, name) => page.getByRole('slider', { name, exact: true }).last();

const useLargestSize = (page) => slider(page, 'Size').press('End');

const zoomPercent = async (page) =>
  Number(/(\d+)%/.exec(await page.getByTestId('zoom').textContent())[1]);

module.exports = {
  button,
  canvasOf,
  chooseColour,
  coloursAt,
  drawLine,
  expectColours,
  openNewDrawing,
  press,
  reopenDraft,
  slider,
  spot,
  useLargestSize,
  zoomPercent,
};
