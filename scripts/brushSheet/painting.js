// The README's picture as a replay script: a plum branch over a misty lake, on seven layers.
const { between, circle, curve, gesture, line, swell } = require('./gestures');

const WIDTH = 1400;
const HEIGHT = 860;
const PAPER = '#f8f2e4';
const SUN = [930, 300];
const SHORE_Y = 610;

/** The same scattered numbers from 0 to 1 on every run. */
const chance = (index) => Math.abs(Math.sin(index * 12.9898 + 4.1) * 43758.5453) % 1;
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

const layer = (name) => [{ do: 'addLayer' }, { do: 'setLayer', name }];
const use = (preset, hex, settings) => [
  { do: 'brush', preset, ...settings },
  { do: 'colour', hex },
];
const draw = (path, options) => ({ do: 'stroke', points: gesture(path, options) });
const level = (y, left = -120, right = WIDTH + 120) =>
  curve([left, y], [(left + right) / 2, y - 3], [right, y + 1]);
const fading = (from, to) => (t) => between(from, to, t);

const sky = () => [
  { do: 'setLayer', name: 'Sky' },
  use('Airbrush', '#f3b27e', { size: 200, flow: 7, buildUp: 0 }),
  times(9, (row) => draw(level(170 + row * 48), { pressure: 0.15 + row * 0.08 })),
  use('Airbrush', '#8fb3c4', { size: 200, flow: 6, buildUp: 0 }),
  times(3, (row) => draw(level(-20 + row * 55), { pressure: 0.8 - row * 0.3 })),
  times(5, (row) => draw(level(690 + row * 50), { pressure: 0.2 + row * 0.2 })),
];

const sun = () => [
  layer('Sun'),
  use('Watercolour', '#ee4a22', { size: 150, taper: 0 }),
  times(2, (coat) => draw(circle(SUN, 42 - coat, 1.2))),
  use('Paintbrush', PAPER, { size: 30, opacity: 85, dryOut: 100, taper: 100 }),
  draw(level(352, 700, 1060), { pressure: swell(0.3, 0.9) }),
  draw(level(318, 900, 1190), { pressure: swell(0.3, 0.6) }),
];

/** One unbroken stroke along a ridge of `peaks` and then to and fro below it, so that it dries as one wash. */
function mountainStroke(peaks, baseY, seed) {
  const ridgeAt = (x) => {
    const rise = Math.max(
      ...peaks.map(
        ([at, height, spread]) => height * Math.exp(-(Math.abs((x - at) / spread) ** 1.5)),
      ),
    );
    return baseY - rise + 5 * Math.sin(x / 19 + seed) + 3 * Math.sin(x / 8.3 + 2 * seed);
  };
  const columns = times(WIDTH / 7 + 9, (column) => column * 7 - 28);
  const ridge = columns.map((x) => [x, ridgeAt(x)]);
  const fill = columns.reverse().flatMap((x) => [
    [x, ridgeAt(x) + 6],
    [x, baseY + 24],
  ]);
  return { do: 'stroke', points: [...ridge, ...fill].map((point, index) => [...point, 1, index]) };
}

function mountains(name, hex, coats, baseY, peaks) {
  const shape = (seed) => mountainStroke(peaks, baseY, seed);
  return [
    layer(name),
    use('Round brush', PAPER, { size: 20, smoothing: 0 }),
    shape(baseY),
    use('Watercolour', hex, { size: 24, smoothing: 0, taper: 0 }),
    times(coats, (coat) =>
      mountainStroke(
        peaks.map(([at, height, spread]) => [
          at + coat * 16,
          height * (1 - coat * 0.2),
          spread * (1 - coat * 0.14),
        ]),
        baseY,
        baseY + coat,
      ),
    ),
    use('Soft eraser', PAPER, { size: 190, hardness: 0, flow: 45 }),
    draw(level(baseY + 14)),
    draw(level(baseY + 40)),
    use('Soft eraser', PAPER, { size: 110, hardness: 30 }),
    draw(level(baseY + 30)),
  ];
}

const lake = () => [
  layer('Lake'),
  use('Watercolour', '#7fa6b5', { size: 26, opacity: 55, taper: 100 }),
  times(4, (row) => [
    draw(level(SHORE_Y + 22 + row * 24, -140, 500 - row * 95), { pressure: 0.9 - row * 0.15 }),
    draw(level(SHORE_Y + 18 + row * 24, 1060 + row * 65, WIDTH + 140), {
      pressure: 0.8 - row * 0.15,
    }),
  ]),
  use('Paintbrush', '#ee7444', { size: 15, opacity: 75, dryOut: 100, taper: 100 }),
  times(10, (row) => {
    const half = 105 - row * 7 + 45 * chance(row);
    const middle = SUN[0] + 70 * (chance(row + 20) - 0.5);
    return draw(level(SHORE_Y + 42 + row * 18, middle - half, middle + half), {
      pressure: swell(0.3, 0.8 - row * 0.04),
    });
  }),
  use('Pencil', '#41607a', { size: 3, taper: 100 }),
  times(17, (row) => {
    const left = 1300 * chance(row + 40) - 40;
    return draw(level(SHORE_Y + 84 + row * 9.5, left, left + 90 + 150 * chance(row + 70)), {
      pressure: swell(0.15, 0.6),
    });
  }),
];

const bird = ([x, y], span) => [
  draw(curve([x - span, y - span * 0.3], [x - span * 0.4, y - span * 0.65], [x, y]), {
    pressure: fading(0.5, 1),
  }),
  draw(curve([x, y], [x + span * 0.3, y - span * 0.75], [x + span, y - span * 0.6]), {
    pressure: fading(1, 0.5),
  }),
];

const boatAndBirds = () => [
  layer('Ink'),
  use('Watercolour', '#41607a', { size: 13, taper: 100 }),
  times(3, (row) =>
    draw(level(722 + row * 11, 575 + row * 22, 735 - row * 26), { pressure: 0.9 - row * 0.2 }),
  ),
  use('Ink pen', '#1d2430', { size: 15 }),
  draw(curve([560, 690], [600, 714], [700, 714], [752, 684])),
  draw(curve([668, 706], [672, 690], [664, 670]), { pressure: 1 }),
  use('Round brush', '#1d2430', { size: 15 }),
  draw(curve([669, 702], [671, 688], [665, 673]), { pressure: fading(1, 0.6) }),
  draw(() => [664, 668], { ms: 8, pressure: 0.75 }),
  use('Ink pen', '#1d2430', { size: 9 }),
  draw(curve([646, 670], [664, 655], [683, 666])),
  use('Ink pen', '#1d2430', { size: 4, taper: 40 }),
  draw(line([632, 650], [716, 738]), { pressure: 0.8 }),
  [
    [[1090, 205], 21],
    [[1148, 172], 16],
    [[1178, 222], 13],
    [[1226, 186], 10],
  ].map(([at, span]) => bird(at, span)),
  use('Ink pen', '#24382f', { size: 8, taper: 100 }),
  times(22, (reed) => {
    const x = 1215 + reed * 9;
    const height = 70 + 150 * chance(reed + 90) * (0.4 + reed / 30);
    const lean = 80 * chance(reed + 120) - 8;
    return draw(curve([x, HEIGHT + 60], [x, HEIGHT - height * 0.6], [x - lean, HEIGHT - height]), {
      pressure: fading(0.9, 0.45),
    });
  }),
];

const BRANCHES = [
  { size: 50, path: curve([-90, 270], [70, 250], [130, 130], [270, 168]), to: 0.5 },
  { size: 27, path: curve([225, 160], [340, 205], [400, 90], [640, 122]), to: 0.3 },
  { size: 19, path: curve([96, 200], [190, 240], [200, 320], [345, 345]), to: 0.3 },
  { size: 16, path: curve([160, 168], [180, 90], [260, 80], [300, 22]), to: 0.35 },
  { size: 12, path: curve([345, 160], [400, 200], [430, 245], [520, 252]), to: 0.35 },
  { size: 9, path: curve([440, 130], [470, 90], [500, 60], [548, 44]), to: 0.4 },
];

function plumBranch() {
  const flowers = BRANCHES.slice(1).flatMap(({ path }, branch) =>
    times(branch ? 4 : 7, (index) => {
      const seed = branch * 17 + index * 3;
      const [x, y] = path(1 - index * (branch ? 0.2 : 0.14));
      return {
        at: [x + 20 * (chance(seed) - 0.5), y + (index && (index % 2 ? 17 : -17))],
        radius: index ? 8 + 4 * chance(seed + 1) : 4,
        turn: chance(seed + 2),
      };
    }),
  );
  const petals = (size) =>
    flowers.map(({ at, radius, turn }) =>
      times(5, (petal) =>
        draw(() => circle(at, radius)(turn + petal / 5), { ms: 8, pressure: (size * radius) / 12 }),
      ),
    );
  return [
    BRANCHES.map(({ size, path, to }) => [
      use('Paintbrush', '#2b1d1c', { size, taper: 12, dryOut: 70 }),
      draw(path, { pressure: fading(1, to) }),
    ]),
    use('Round brush', '#fdeeee', { size: 17 }),
    petals(1),
    use('Watercolour', '#f0648c', { size: 18, pressureSize: 100 }),
    petals(1),
    use('Airbrush', '#c81e50', { size: 24, flow: 70, pressureSize: 100, pressureFlow: 0 }),
    flowers.map(({ at, radius }) => draw(() => at, { ms: 8, pressure: radius / 12 })),
    use('Spray', '#7a1230', { size: 12, hardness: 100 }),
    flowers.filter(({ radius }) => radius > 4).map(({ at }) => draw(() => at, { ms: 200 })),
    use('Watercolour', '#f0648c', { size: 10, taper: 60 }),
    times(7, (petal) => {
      const [x, y] = [
        330 + petal * 36 + 60 * chance(petal + 7),
        215 + petal * 8 + 110 * chance(petal + 31),
      ];
      return draw(line([x, y], [x + 10, y + 14 * chance(petal) - 3]), { ms: 40 });
    }),
  ];
}

const painting = () => ({
  width: WIDTH,
  height: HEIGHT,
  paper: PAPER,
  steps: [
    sky(),
    sun(),
    mountains('Far peaks', '#8d93b8', 2, 540, [
      [560, 190, 170],
      [790, 130, 130],
      [1210, 215, 190],
      [150, 110, 200],
    ]),
    mountains('Near hills', '#35647c', 3, SHORE_Y, [
      [110, 175, 190],
      [370, 120, 150],
      [1390, 170, 200],
      [1120, 85, 130],
    ]),
    lake(),
    boatAndBirds(),
    layer('Plum branch'),
    plumBranch(),
  ].flat(Infinity),
});

module.exports = { painting };
