// The canvas under fingers, pen, wheel and keys, and the truth of what it shows.
const { VIEWPORTS } = require('../support/browser');
const {
  button,
  canvasOf,
  chooseColour,
  coloursAt,
  drawLine,
  expectColours,
  openNewDrawing,
  press,
  spot,
  useLargestSize,
  zoomPercent,
} = require('../support/editor');
const { eventually } = require('../support/eventually');
const { line, pen, penStroke, pinch, tapWithFingers, touch } = require('../support/gestures');
const { readPixels, screenPixels } = require('../support/pixels');

const [BLACK, WHITE] = ['#000000', '#ffffff'];
const CENTRE = [0, 0];
const DESKTOP = { viewport: VIEWPORTS.tablet, isMobile: false, hasTouch: false };

const expectZoom = (page, percent) =>
  eventually(async () => expect(Math.abs((await zoomPercent(page)) - percent)).toBeLessThan(2));

test('ink shows at touch-down, and a tap leaves a dot', async () => {
  const page = await openNewDrawing();
  await useLargestSize(page);
  await touch(page, 'touchStart', [await spot(page, CENTRE)]);
  await expectColours(page, [CENTRE], [BLACK]);
  await touch(page, 'touchEnd');
  await press(page, 'Undo');
  await expectColours(page, [CENTRE], [WHITE]);
});

test.each([1, 2.625])(
  'under the pen, the screen is patched to what it shows afterwards, at density %d',
  async (deviceScaleFactor) => {
    const page = await openNewDrawing({ deviceScaleFactor });
    await useLargestSize(page);
    await drawLine(page, [-150, 100], [150, -100]);
    await chooseColour(page, 'cc3333');
    const centre = await spot(page, CENTRE);
    // Loops over most tiles and past the paper's edge.
    const [first, ...rest] = Array.from({ length: 60 }, (_, step) => ({
      x: centre.x + 175 * Math.sin(step / 4),
      y: centre.y + 190 * Math.sin(step / 6),
    }));
    await pen(page, 'mousePressed', first);
    for (const point of rest) await pen(page, 'mouseMoved', point);
    let underPen = await screenPixels(canvasOf(page));
    await eventually(async () => {
      const earlier = underPen;
      underPen = await screenPixels(canvasOf(page));
      expect(underPen.data.equals(earlier.data)).toBe(true);
    });
    await pen(page, 'mouseReleased', rest.at(-1));
    await press(page, 'Undo');
    await expectColours(page, [CENTRE], [BLACK]);
    await press(page, 'Redo');
    await expectColours(page, [CENTRE], ['#cc3333']);

    const { width, height, at } = await screenPixels(canvasOf(page));
    let largest = 0;
    for (let y = height / 2 - 180; y < height / 2 + 180; y++) {
      for (let x = 0; x < width; x++)
        largest = Math.max(largest, Math.abs(at(x, y)[1] - underPen.at(x, y)[1]));
    }
    // Strips are filtered a little differently from whole tiles. A missed patch is 51 levels off or more.
    expect(largest).toBeLessThanOrEqual(12);
  },
);

test('a pinch zooms about the fingers, and leaves pixels, undo and redo alone', async () => {
  const page = await openNewDrawing();
  await useLargestSize(page);
  await drawLine(page, [40, -60], [40, 60]);
  await drawLine(page, [-80, -60], [-80, 60]);
  await press(page, 'Undo');
  // The size ring lingers round the centre for a moment, and must not be in the picture.
  await expectColours(
    page,
    [-80, 16, 17].map((x) => [x, 0]),
    [WHITE, WHITE, WHITE],
  );
  const paper = { clip: { ...(await spot(page, [-170, -170])), width: 340, height: 340 } };
  const before = await page.screenshot(paper);
  const fittedZoom = await zoomPercent(page);

  const endCentre = await spot(page, [-20, 30]);
  await pinch(page, await spot(page, [40, 0]), { fromGap: 60, toGap: 180, endCentre });
  await expectZoom(page, fittedZoom * 3);
  await expectColours(page, [[-20, 30]], [BLACK]);

  await press(page, 'Fit canvas');
  await eventually(async () => expect((await page.screenshot(paper)).equals(before)).toBe(true));
  await press(page, 'Redo');
  await expectColours(page, [[-80, 0]], [BLACK]);
});

test('two fingers undo and three redo', async () => {
  const page = await openNewDrawing();
  await drawLine(page, [-80, 0], [80, 0]);
  await tapWithFingers(page, await spot(page, [0, 80]), 2);
  await expectColours(page, [CENTRE], [WHITE]);
  await tapWithFingers(page, await spot(page, [0, 80]), 3);
  await expectColours(page, [CENTRE], [BLACK]);
});

test('pen pressure sets the width, and a palm before or during the stroke leaves no mark', async () => {
  const page = await openNewDrawing();
  await useLargestSize(page);
  const palms = [await spot(page, [100, 100]), await spot(page, [40, 120])];
  const [first, ...rest] = line(
    { ...(await spot(page, [-120, 0])), pressure: 0.1 },
    { ...(await spot(page, [120, 0])), pressure: 1 },
  );
  await touch(page, 'touchStart', palms.slice(0, 1));
  await pen(page, 'mousePressed', first);
  await touch(page, 'touchStart', palms);
  for (const point of rest) await pen(page, 'mouseMoved', point);
  await pen(page, 'mouseReleased', rest.at(-1));
  await touch(page, 'touchEnd');

  const [thinSide, thickSide] = [-100, 100].map((x) => [x, 10]);
  await expectColours(
    page,
    [[-100, 0], thinSide, thickSide, [100, 100], [40, 120]],
    [BLACK, WHITE, BLACK, WHITE, WHITE],
  );
});

test('a pen move and a pinch cause no React render', async () => {
  const page = await openNewDrawing();
  await page.addInitScript(() => {
    window.commits = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commits++,
    };
  });
  await page.reload();
  await press(page, 'New');
  await useLargestSize(page);
  const commits = () => page.evaluate(() => window.commits);
  const centre = await spot(page, CENTRE);
  await pen(page, 'mousePressed', centre);
  await expectColours(page, [CENTRE], [BLACK]);
  const before = await commits();
  for (const point of line(centre, await spot(page, [100, 100]))) {
    await pen(page, 'mouseMoved', point);
  }
  await expectColours(page, [[50, 50]], [BLACK]);
  expect(before).toBeGreaterThan(0);
  expect(await commits()).toBe(before);

  await page.reload();
  await press(page, 'New');
  await expectColours(page, [CENTRE], [WHITE]);
  const beforePinch = await commits();
  await pinch(page, centre, { fromGap: 60, toGap: 240 });
  expect(await zoomPercent(page)).toBeGreaterThan(60);
  expect(await commits()).toBe(beforePinch);
});

test('the canvas shows true sRGB, and no tile seam at any zoom', async () => {
  const page = await openNewDrawing({
    viewport: { width: 361, height: 641 },
    deviceScaleFactor: 2.625,
  });
  await chooseColour(page, 'cc3333');
  await useLargestSize(page);
  // The centre of the paper is a corner of four tiles.
  for (const y of [-20, 0, 20]) await drawLine(page, [-60, y], [60, y]);
  await expectColours(page, [CENTRE], ['#cc3333']);
  const colourSpace = await canvasOf(page)
    .locator('canvas')
    .evaluate((canvas) => canvas.getContext('webgl2').drawingBufferColorSpace);
  expect(colourSpace).toBe('srgb');

  const centre = await spot(page, CENTRE);
  async function expectFlatMiddle(side) {
    const clip = { x: centre.x - side / 2, y: centre.y - side / 2, width: side, height: side };
    await eventually(async () => {
      const { data } = await readPixels(await page.screenshot({ clip }));
      expect(data.equals(Buffer.alloc(data.length, 'cc3333ff', 'hex'))).toBe(true);
    });
  }
  await pinch(page, centre, { fromGap: 250, toGap: 40 });
  await expectZoom(page, 10);
  while ((await zoomPercent(page)) < 800) {
    await expectFlatMiddle(10);
    await pinch(page, centre, { fromGap: 100, toGap: 187 });
  }
  await expectFlatMiddle(60);
  expect(await zoomPercent(page)).toBe(800);
});

test('with a mouse: the wheel zooms, Space pans, and the usual keys undo and redo', async () => {
  const page = await openNewDrawing(DESKTOP);
  const centre = await spot(page, CENTRE);
  await page.mouse.click(centre.x, centre.y);
  await page.mouse.move(centre.x + 100, centre.y);
  await expectColours(page, [CENTRE], [BLACK]);
  await page.keyboard.press('Control+z');
  await expectColours(page, [CENTRE], [WHITE]);
  await page.keyboard.press('Control+Shift+z');
  await expectColours(page, [CENTRE], [BLACK]);

  await page.keyboard.down('Space');
  await page.mouse.down();
  await page.mouse.move(centre.x + 150, centre.y + 40, { steps: 4 });
  await page.mouse.up();
  await page.keyboard.up('Space');
  await expectColours(page, [CENTRE, [50, 40]], [WHITE, BLACK]);

  const before = await zoomPercent(page);
  await page.mouse.wheel(0, -200);
  await eventually(async () => expect(await zoomPercent(page)).toBeGreaterThan(before * 1.3));
});

test('a ring shows the size under a hovering pointer', async () => {
  const page = await openNewDrawing(DESKTOP);
  await useLargestSize(page);
  const place = [-120, 60];
  const { x, y } = await spot(page, place);
  await page.mouse.move(x, y);
  const radius = await zoomPercent(page);
  await eventually(async () => {
    const { at } = await screenPixels(page);
    const darkest = Math.min(...[-1, 0, 1].map((offset) => at(x + radius + offset, y)[0]));
    expect(darkest).toBeLessThan(180);
  });
  expect(await coloursAt(page, [place])).toEqual([WHITE]);
  expect(await button(page, 'Undo').isDisabled()).toBe(true);
});

test('the picture comes back after the browser takes the GPU away', async () => {
  const page = await openNewDrawing();
  await useLargestSize(page);
  await penStroke(page, line(await spot(page, [-50, 0]), await spot(page, [50, 0])));
  const lost = await canvasOf(page).locator('canvas').elementHandle();
  await lost.evaluate((canvas) =>
    canvas.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext(),
  );
  await lost.waitForElementState('hidden');
  await expectColours(page, [CENTRE, [0, 50]], [BLACK, WHITE]);
});
