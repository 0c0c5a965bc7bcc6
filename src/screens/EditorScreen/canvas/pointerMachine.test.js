// What the pointer machine makes of fingers, pens and palms.
import fc from 'fast-check';
import { createPointerMachine } from './pointerMachine';

const REPORTED = ['strokeStart', 'strokeMove', 'strokeEnd', 'strokeCancel', 'pinchMove', 'tap'];

function setUp({ fingerPaints = true } = {}) {
  const calls = [];
  const record = (name) => [name, (value) => calls.push({ name, value })];
  const machine = createPointerMachine({
    ...Object.fromEntries(REPORTED.map(record)),
    pinchStart() {},
    hover() {},
    fingerPaints: () => fingerPaints,
  });
  return {
    machine,
    names: () => calls.map(({ name }) => name),
    last: (wanted) => calls.findLast(({ name }) => name === wanted)?.value,
  };
}

const finger = (id, x, y, timeMs) => ({ id, type: 'touch', x, y, timeMs, pressure: null });
const pen = (x, y, timeMs, pressure = 0.5) => ({ id: 9, type: 'pen', x, y, timeMs, pressure });

test('ink starts at touch-down, and a tap is a stroke', () => {
  const { machine, names } = setUp();
  machine.down(finger(0, 10, 10, 0));
  expect(names()).toEqual(['strokeStart']);
  machine.up(finger(0, 10, 10, 50));
  expect(names()).toEqual(['strokeStart', 'strokeEnd']);
});

test('a stroke reaches the point of lifting with the pressure it last had', () => {
  const { machine, last } = setUp();
  machine.down(pen(0, 0, 0, 0.3));
  machine.up(pen(8, 0, 10, null));
  expect(last('strokeMove')).toMatchObject([{ x: 8, pressure: 0.3, timeMs: 10 }]);
});

test('a second finger soon after the first turns the stroke into a pinch', () => {
  const { machine, names, last } = setUp();
  machine.down(finger(0, 140, 100, 0));
  machine.move([finger(0, 100, 100, 40)]);
  machine.down(finger(1, 200, 100, 80));
  machine.move([finger(1, 100, 300, 120)]);
  machine.up(finger(0, 100, 100, 150));
  machine.up(finger(1, 100, 300, 150));
  expect(names()).toEqual(['strokeStart', 'strokeMove', 'strokeCancel', 'pinchMove']);
  expect(last('pinchMove')).toEqual({
    from: { x: 150, y: 100 },
    to: { x: 100, y: 200 },
    scale: 2,
    degrees: 90,
  });
});

test('a stray touch late in a long stroke neither loses nor bends it', () => {
  const { machine, names } = setUp();
  machine.down(finger(0, 0, 0, 0));
  machine.move([finger(0, 200, 0, 900)]);
  machine.down(finger(1, 50, 300, 1000));
  machine.move([finger(1, 90, 300, 1010)]);
  machine.up(finger(0, 200, 0, 1020));
  machine.move([finger(1, 190, 300, 1030)]);
  machine.up(finger(1, 190, 300, 1040));
  expect(names()).toEqual(['strokeStart', 'strokeMove', 'strokeEnd']);
});

test.each([2, 3])('%i fingers that only tremble are a tap', (count) => {
  const { machine, names, last } = setUp();
  const ids = [...Array(count).keys()];
  ids.forEach((id) => machine.down(finger(id, 60 * id, 0, 10 * id)));
  ids.forEach((id) => machine.move([finger(id, 60 * id + 3, 2, 60)]));
  ids.forEach((id) => machine.up(finger(id, 60 * id + 3, 2, 120)));
  expect(names()).toEqual(['strokeStart', 'strokeCancel', 'tap']);
  expect(last('tap')).toBe(count);
});

test('two fingers that rest, or that the system cancels, are no tap', () => {
  const { machine, names } = setUp();
  [0, 1].forEach((id) => machine.down(finger(id, 60 * id, 0, 0)));
  [0, 1].forEach((id) => machine.up(finger(id, 60 * id, 0, 900)));
  [0, 1].forEach((id) => machine.down(finger(id, 60 * id, 0, 1000)));
  machine.cancel(0);
  machine.up(finger(1, 60, 0, 1050));
  expect(names()).not.toContain('tap');
});

test('a palm during a pen stroke does nothing, even after the pen has lifted', () => {
  const { machine, names } = setUp();
  machine.down(pen(0, 0, 0));
  [0, 1].forEach((id) => machine.down(finger(id, 100 + 40 * id, 200, 10)));
  machine.up(pen(0, 0, 20));
  machine.move([finger(0, 10, 10, 30)]);
  [0, 1].forEach((id) => machine.up(finger(id, 10, 10, 40)));
  expect(names()).toEqual(['strokeStart', 'strokeEnd']);
});

test('a palm that landed before the pen loses its mark', () => {
  const { machine, names, last } = setUp();
  machine.down(finger(0, 100, 200, 0));
  machine.down(pen(0, 0, 2000));
  machine.up(finger(0, 100, 200, 2100));
  expect(names()).toEqual(['strokeStart', 'strokeCancel', 'strokeStart']);
  expect(last('strokeStart').type).toBe('pen');
});

test('under a hovering pen one touch does nothing, and two still undo', () => {
  const { machine, names } = setUp();
  machine.hover(pen(0, 0, 0));
  machine.down(finger(0, 100, 200, 20));
  machine.move([finger(0, 160, 200, 40)]);
  machine.up(finger(0, 160, 200, 60));
  expect(names()).toEqual([]);
  [0, 1].forEach((id) => machine.down(finger(id, 60 * id, 0, 100)));
  [0, 1].forEach((id) => machine.up(finger(id, 60 * id, 0, 150)));
  expect(names()).toEqual(['tap']);
});

test('a cancelled finger loses its stroke, and a cancelled pen keeps it', () => {
  const { machine, names } = setUp();
  machine.down(finger(0, 0, 0, 0));
  machine.cancelAll();
  machine.down(pen(0, 0, 10));
  machine.cancelAll();
  expect(names()).toEqual(['strokeStart', 'strokeCancel', 'strokeStart', 'strokeEnd']);
});

test('one finger pans when fingers do not paint', () => {
  const { machine, names, last } = setUp({ fingerPaints: false });
  machine.down(finger(0, 0, 0, 0));
  machine.move([finger(0, 40, 30, 20)]);
  expect(names()).toEqual(['pinchMove']);
  expect(last('pinchMove')).toMatchObject({ to: { x: 40, y: 30 }, scale: 1, degrees: 0 });
});

test('in any order of events, strokes never overlap and each one finishes once', () => {
  const place = fc.integer({ min: 0, max: 300 });
  const event = fc.tuple(fc.constantFrom('down', 'move', 'up', 'cancel'), fc.nat(4), place, place);
  fc.assert(
    fc.property(fc.array(event, { maxLength: 60, size: 'max' }), (events) => {
      const { machine, names } = setUp();
      events.forEach(([kind, id, x, y], index) => {
        const pointer = id === 4 ? pen(x, y, index * 90) : finger(id, x, y, index * 90);
        machine[kind]({ move: [pointer], cancel: pointer.id }[kind] ?? pointer);
      });
      machine.cancelAll();
      expect(names().join(' ') + ' ').toMatch(
        /^((strokeStart (strokeMove )*stroke(End|Cancel) )|pinchMove |tap )* ?$/,
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
