// The view's maths: fitting, zooming about the fingers, and its limits.
import fc from 'fast-check';
import { centreOf, fitted, pinched, restaged, toCanvas, toScreen, zoomOf } from './viewport';

const stageOf = (fields) => ({
  width: 360,
  height: 500,
  pixelRatio: 3,
  margin: { x: 8, y: 8 },
  paper: { width: 2048, height: 1024 },
  ...fields,
});
const stage = stageOf();
const about = (point, scale) => ({ from: point, to: point, scale });

test('fitting centres the whole paper', () => {
  const view = fitted(stage);
  expect(toScreen(view, { x: 0, y: 0 })).toEqual({ x: 8, y: 164 });
  expect(toScreen(view, { x: 2048, y: 1024 })).toEqual({ x: 352, y: 336 });
});

test('zoom stops at 10% and 800% of device pixels', () => {
  const zoomed = (scale) => pinched(fitted(stage), stage, about(centreOf(stage), scale));
  expect(zoomOf(zoomed(1000), stage)).toBeCloseTo(8);
  expect(zoomOf(zoomed(0.001), stage)).toBeCloseTo(0.1);
});

test('the largest paper still fits a coarse screen', () => {
  const coarse = stageOf({ pixelRatio: 1, paper: { width: 4096, height: 4096 } });
  expect(fitted(coarse).scale * 4096).toBe(344);
});

test('the pixel between the fingers stays between them', () => {
  const point = fc.record({
    x: fc.integer({ min: 100, max: 260 }),
    y: fc.integer({ min: 230, max: 270 }),
  });
  fc.assert(
    fc.property(point, point, fc.integer({ min: 6, max: 300 }), (from, to, tenths) => {
      const before = fitted(stage);
      const after = pinched(before, stage, { from, to, scale: tenths / 10 });
      const landed = toScreen(after, toCanvas(before, from));
      expect(Math.hypot(landed.x - to.x, landed.y - to.y)).toBeLessThan(1 / stage.pixelRatio);
    }),
    { seed: 1 },
  );
});

test('the paper cannot be thrown off the screen', () => {
  const fling = { from: { x: 0, y: 0 }, to: { x: 9000, y: -9000 }, scale: 1 };
  const view = pinched(fitted(stage), stage, fling);
  expect(toScreen(view, { x: 0, y: 1024 })).toEqual({ x: 360 - 64, y: 64 });
});

test('turning the phone keeps the zoom and what is in the middle', () => {
  const view = pinched(fitted(stage), stage, about({ x: 100, y: 220 }, 6));
  const turned = stageOf({ width: 600, height: 300 });
  const after = restaged(view, stage, turned);
  expect(after.scale).toBe(view.scale);
  expect(toCanvas(after, centreOf(turned))).toEqual(toCanvas(view, centreOf(stage)));
});
