// What an artist needs first is in view without scrolling, on the smallest phone both ways up.
const { openApp } = require('../support/browser');
const { button, canvasOf, press } = require('../support/editor');

const TOOLS = ['Brush', 'Eraser', 'Smudge', 'Eye dropper', 'Transform', 'Colour', 'Layers'];
const LAYER_ACTIONS = ['Blend mode: Normal', 'Delete layer', 'More layer options'];

test.each([
  [320, 568],
  [667, 375],
])('on a screen of %i × %i', async (width, height) => {
  const page = await openApp({ guest: false, viewport: { width, height } });

  /** Resolves to the top of each button. */
  async function expectInView(...names) {
    const boxes = await Promise.all(names.map((name) => button(page, name).boundingBox()));
    const isCut = (name, at) =>
      boxes[at].x + boxes[at].width > width || boxes[at].y + boxes[at].height > height;
    expect(names.filter(isCut)).toEqual([]);
    expect(Math.min(...boxes.flatMap((box) => [box.width, box.height]))).toBeGreaterThanOrEqual(44);
    return boxes.map(({ y }) => y);
  }

  await expectInView('Continue as guest');
  await press(page, 'Continue as guest');
  await expectInView('New', 'Custom size', 'Open OpenRaster file');
  await press(page, 'New');
  await canvasOf(page).waitFor();
  await expectInView(...TOOLS);
  await press(page, 'Layers');
  expect(new Set(await expectInView(...LAYER_ACTIONS)).size).toBe(1);
});
