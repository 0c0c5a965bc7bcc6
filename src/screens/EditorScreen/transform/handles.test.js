// What the transform box's handles and two fingers do to the transform.
import { handlesOf, isOnBox, mirrored, pinchTransform, startDrag, turnedOneStep } from './handles';
import { offsetTurned } from '../canvas/geometry';

const CENTRE = { x: 200, y: 200 };
const resting = {
  bounds: { x: 100, y: 150, width: 200, height: 100 },
  dx: 0,
  dy: 0,
  degrees: 0,
  scale: 1,
  mirrorX: false,
  mirrorY: false,
};

test('dragging anywhere but a handle moves by whole pixels', () => {
  expect(startDrag(resting, CENTRE, 1)({ x: 210.4, y: 179.7 })).toEqual({ dx: 10, dy: -20 });
});

test('a corner scales about the centre, and rests at 100%', () => {
  const follow = startDrag(resting, { x: 300, y: 250 }, 1);
  expect(follow({ x: 400, y: 300 }).scale).toBeCloseTo(2);
  expect(follow({ x: 302, y: 251 })).toEqual({ scale: 1 });
  expect(follow(CENTRE).scale).toBeGreaterThan(0);
});

test.each([
  [43, 45],
  [92, 90],
  [-178, 180],
  [20, 20],
])('the knob turned %i° gives %i°', (turned, expected) => {
  const follow = startDrag(resting, handlesOf(resting, 1).knob, 1);
  expect(follow(offsetTurned(CENTRE, { x: 0, y: -150 }, turned)).degrees).toBeCloseTo(expected);
});

test('a speck can still be moved, since its handles stand off', () => {
  const speck = { ...resting, bounds: { x: 199, y: 199, width: 2, height: 2 } };
  expect(startDrag(speck, CENTRE, 4)({ x: 208, y: 200 })).toEqual({ dx: 8, dy: 0 });
});

test('two fingers turn and scale about the point between them', () => {
  const corner = { x: 100, y: 150 };
  const change = pinchTransform(resting, { from: corner, to: corner, scale: 2, degrees: 88 });
  const [topLeft] = handlesOf({ ...resting, ...change }, 1).corners;
  expect(change).toMatchObject({ degrees: 90, scale: 2 });
  expect(topLeft.x).toBeCloseTo(corner.x);
  expect(topLeft.y).toBeCloseTo(corner.y);
});

test('the box is hit where it has turned to', () => {
  const above = { x: 200, y: 105 };
  expect(isOnBox(resting, above, 1)).toBe(false);
  expect(isOnBox({ ...resting, degrees: 90 }, above, 1)).toBe(true);
});

test('mirroring turned content mirrors what is seen', () => {
  expect(mirrored({ ...resting, degrees: 30 }, 'mirrorX')).toEqual({ mirrorX: true, degrees: -30 });
});

test('the rotate button goes to the next eighth of a turn', () => {
  const after = (degrees) => turnedOneStep({ degrees }).degrees;
  expect([0, 20, 180, -10].map(after)).toEqual([45, 45, -135, 0]);
});
