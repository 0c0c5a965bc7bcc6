// Every kind of brush on a layer with alpha lock.
const { curve } = require('../../scripts/brushSheet/gestures');
const { colourErrorOf, differenceOf, range } = require('../support/marks');
const {
  PRESET_NAMES,
  band,
  brush,
  colour,
  draw,
  scenesBeforeAll,
  through,
} = require('../support/scenes');

const lock = (alphaLock) => ({ do: 'setLayer', alphaLock });
const alphasOf = ({ data }) => data.filter((_, at) => at % 4 === 3);

const ground = [
  band('#e0a020', 200, 300),
  band('#208060', 280, 420, 40),
  brush('Airbrush', { size: 200 }),
  draw(through(20)),
];
const locked = (steps) => [ground, lock(true), steps, lock(false)];

function wanderingStroke(index) {
  const corner = (turn) => [
    320 + 260 * Math.sin(index * 1.7 + turn),
    256 + 200 * Math.cos(index * 2.3 + 2 * turn),
  ];
  return [
    brush(PRESET_NAMES[index % PRESET_NAMES.length], {
      size: 6 + (index % 45),
      opacity: 100 - (index % 70),
    }),
    colour(['#ff0000', '#ffffff', '#0040ff'][index % 3]),
    draw(curve(corner(0), corner(1), corner(2)), { ms: 64, pressure: 0.8 }),
  ];
}

const pictures = scenesBeforeAll({
  ground,
  many: locked(range(1, 500).map(wanderingStroke)),
  recoloured: locked(band('#3050d0', 0, 640)),
  erased: locked([brush('Eraser'), draw(through(0))]),
});

test('500 strokes of every preset change colours, and leave alpha exactly as it was', () => {
  expect(differenceOf(pictures.ground, pictures.many).largest).toBeGreaterThan(100);
  expect(alphasOf(pictures.many).equals(alphasOf(pictures.ground))).toBe(true);
});

test('an opaque stroke gives even thin paint its full colour', () => {
  expect(colourErrorOf(pictures.recoloured, [0x30, 0x50, 0xd0], 64)).toBeLessThanOrEqual(2);
});

test('the eraser does nothing', () => {
  expect(differenceOf(pictures.ground, pictures.erased).largest).toBe(0);
});
