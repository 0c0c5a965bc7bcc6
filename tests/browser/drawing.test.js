// Acceptance checks 1 to 4, with touch on a phone-sized screen, and what a guest's drawing survives.
const { waitForApp } = require('../support/browser');
const {
  button,
  chooseColour,
  drawLine,
  expectColours,
  openNewDrawing,
  press,
  reopenDraft,
  spot,
  useLargestSize,
} = require('../support/editor');
const { eventually } = require('../support/eventually');
const { touch } = require('../support/gestures');

const [BLACK, WHITE] = ['#000000', '#ffffff'];

test('check 1: a guest draws and leaves, and the local draft survives a reload', async () => {
  const page = await openNewDrawing();
  const apiCalls = [];
  page.on('request', (request) => request.resourceType() === 'xhr' && apiCalls.push(request.url()));
  await drawLine(page, [-80, 0], [80, 0]);
  await press(page, 'Back');
  await page.getByLabel('local', { exact: true }).waitFor();

  await page.reload();
  await waitForApp(page);
  await reopenDraft(page);
  await expectColours(
    page,
    [
      [0, 0],
      [0, 40],
    ],
    [BLACK, WHITE],
  );
  expect(apiCalls).toEqual([]);
});

test('check 2: three strokes, three undos and one redo leave one stroke', async () => {
  const page = await openNewDrawing();
  const rows = [-60, 0, 60];
  const middles = rows.map((y) => [0, y]);
  for (const y of rows) await drawLine(page, [-80, y], [80, y]);
  await expectColours(page, middles, [BLACK, BLACK, BLACK]);
  for (const step of ['Undo', 'Undo', 'Undo', 'Redo']) await press(page, step);
  await expectColours(page, middles, [BLACK, WHITE, WHITE]);
});

test('check 3: a 21st layer is refused with a message', async () => {
  const page = await openNewDrawing();
  await press(page, 'Layers');
  for (let count = 1; count <= 20; count++) await press(page, 'Add layer');
  await page.getByRole('alert').filter({ hasText: '20 layers' }).waitFor();
  expect(await page.getByRole('listitem').count()).toBe(20);
});

test('check 4: the eye dropper takes the colour of a red stroke', async () => {
  const page = await openNewDrawing();
  await chooseColour(page, ' #CC3333 ');
  await useLargestSize(page);
  await drawLine(page, [-80, 0], [80, 0]);
  await chooseColour(page, '00f');

  await press(page, 'Eye dropper');
  await touch(page, 'touchStart', [await spot(page, [0, 60])]);
  await page.getByText('#FFFFFF').waitFor();
  await touch(page, 'touchMove', [await spot(page, [0, 0])]);
  await page.getByText('#CC3333').waitFor();
  await touch(page, 'touchEnd');
  await eventually(async () =>
    expect(await button(page, 'Brush').getAttribute('aria-pressed')).toBe('true'),
  );
  await press(page, 'Colour');
  expect(await page.getByLabel('Hex', { exact: true }).inputValue()).toBe('#CC3333');
});

test("the browser's back button saves too", async () => {
  const page = await openNewDrawing();
  await drawLine(page, [-80, 0], [80, 0]);
  await page.goBack();
  await reopenDraft(page);
  await expectColours(page, [[0, 0]], [BLACK]);
});

test('when storage is full, leaving asks first, and the work is saved once there is room', async () => {
  const page = await openNewDrawing();
  await page.evaluate(() => {
    window.isFull = true;
    for (const method of ['put', 'add']) {
      const write = window.IDBObjectStore.prototype[method];
      window.IDBObjectStore.prototype[method] = function writeUnlessFull(...args) {
        if (window.isFull) throw new DOMException('The quota is used up', 'QuotaExceededError');
        return write.apply(this, args);
      };
    }
  });
  await drawLine(page, [-80, 0], [80, 0]);
  await press(page, 'Back');
  await page.getByText('Your latest changes are not saved').waitFor();
  await press(page, 'Stay');
  await button(page, 'Retry').waitFor();

  await page.evaluate(() => {
    window.isFull = false;
  });
  await press(page, 'Back');
  await reopenDraft(page);
  await expectColours(page, [[0, 0]], [BLACK]);
});
