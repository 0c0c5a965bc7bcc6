// What a stroke promises while the pen is down, and for any mixture of settings.
import fc from 'fast-check';
import { BRUSH_KINDS, BRUSH_SETTINGS } from '../../../rules/brush';
import { PRESETS, presetNamed } from '../brushes/presets';
import { TILE_BYTES, TILE_SIZE, tileKey, tilePosition } from '../tiles/grid';
import { createStroke } from '.';

const CANVAS = { width: 331, height: 290 };

/** Stripes of clear, thin and opaque paint. */
function stripedTile() {
  const stripes = [
    [0, 0, 0, 0],
    [20, 60, 5, 90],
    [250, 30, 120, 255],
  ];
  const tile = new Uint8Array(TILE_BYTES);
  for (let pixel = 0; pixel < TILE_BYTES / 4; pixel++) {
    tile.set(stripes[Math.floor(((pixel % TILE_SIZE) + pixel / TILE_SIZE) / 11) % 3], pixel * 4);
  }
  return tile;
}
const STRIPES = stripedTile();

const start = (brush, options) =>
  createStroke({
    brush,
    colour: '#2070d0',
    pointer: 'pen',
    seed: 7,
    ...CANVAS,
    readTile: () => STRIPES,
    ...options,
  });
const startOnClear = (brush, options) => start(brush, { readTile: () => undefined, ...options });

function finish(stroke) {
  stroke.end();
  let advances = 1;
  while (stroke.advance(0)) advances++;
  return advances;
}

function alphaAt({ tiles }, x, y) {
  const tile = tiles.get(tileKey(x >> 8, y >> 8));
  return tile ? tile[((y & 255) * TILE_SIZE + (x & 255)) * 4 + 3] : 0;
}

const isSame = (first, second) => Buffer.compare(first ?? STRIPES, second ?? STRIPES) === 0;

/** Each pixel that differs from the stripes. */
function changesOf({ tiles }) {
  const changes = [];
  const before = new Int32Array(STRIPES.buffer);
  for (const [key, tile] of tiles) {
    const { column, row } = tilePosition(key);
    new Int32Array(tile.buffer).forEach((pixel, at) => {
      if (pixel === before[at]) return;
      const [x, y] = [column * TILE_SIZE + (at & 255), row * TILE_SIZE + (at >> 8)];
      changes.push({ x, y, pixel, old: before[at] });
    });
  }
  return changes;
}

const anySetting = ({ key, choices, min, max }) => [
  key,
  choices
    ? fc.constantFrom(...choices.map(({ value }) => value))
    : fc.integer({ min, max: key === 'size' ? 90 : max }),
];
const anyBrush = fc
  .tuple(
    fc.constantFrom(...PRESETS),
    fc.record(
      {
        kind: fc.constantFrom(...BRUSH_KINDS),
        ...Object.fromEntries(BRUSH_SETTINGS.map(anySetting)),
      },
      { requiredKeys: [] },
    ),
    fc.subarray(['kind', ...BRUSH_SETTINGS.map(({ key }) => key)]),
  )
  .map(([preset, changes, keys]) => ({
    ...preset,
    ...Object.fromEntries(Object.entries(changes).filter(([key]) => keys.includes(key))),
  }));

const anyStep = fc.record({
  dx: fc.oneof(fc.constant(0), fc.integer({ min: -40, max: 40 })),
  dy: fc.oneof(fc.constant(0), fc.integer({ min: -40, max: 40 })),
  ms: fc.constantFrom(0, 4, 16, 120),
  pressure: fc.constantFrom(null, 0, 0.3, 1),
  tiltX: fc.constantFrom(0, 0, 60),
});
// Steady steps along an arc, which are final as soon as they are made.
const anyArc = fc
  .tuple(anyStep, fc.integer({ min: -15, max: 15 }))
  .map(([{ dx, dy, ...rest }, centiradians]) =>
    Array.from({ length: 7 }, (_, step) => {
      const [cosine, sine] = [Math.cos, Math.sin].map((of) => of((step * centiradians) / 100));
      return { ...rest, dx: dx * cosine - dy * sine, dy: dx * sine + dy * cosine };
    }),
  );
const anySteps = fc.oneof(
  fc.array(anyStep, { minLength: 1, maxLength: 14 }),
  fc.tuple(anyArc, anyStep, anyArc).map((parts) => parts.flat()),
);
const anySamples = anySteps.map((steps) => {
  let last = { x: 262.3, y: 240.6, timeMs: 0 };
  return steps.map(
    ({ dx, dy, ms, ...rest }) =>
      (last = { x: last.x + dx, y: last.y + dy, timeMs: last.timeMs + ms, ...rest }),
  );
});
const anyStroke = fc.record({
  brush: anyBrush,
  samples: anySamples,
  pointer: fc.constantFrom('pen', 'touch'),
  alphaLock: fc.boolean(),
});
const RUNS = { seed: 1, numRuns: 120 };

function paintAtOnce({ brush, samples, ...options }) {
  const stroke = start(brush, options);
  stroke.add(samples);
  finish(stroke);
  return stroke;
}

describe('with any settings', () => {
  test('the pixels do not depend on the frames, and every change is reported', () => {
    fc.assert(
      fc.property(anyStroke, ({ brush, samples, ...options }) => {
        const whole = paintAtOnce({ brush, samples, ...options });
        const live = start(brush, options);
        const shown = new Map();
        const show = () =>
          live.takeChanges((key, pixels, top, bottom) => {
            if (!shown.has(key)) shown.set(key, STRIPES.slice());
            const [start, end] = [top, bottom].map((row) => row * TILE_SIZE * 4);
            shown.get(key).set(pixels.subarray(start, end), start);
          });
        samples.forEach((sample, index) => {
          live.add([sample]);
          live.advance(sample.timeMs);
          live.advance(samples[index + 1]?.timeMs ?? sample.timeMs);
          show();
        });
        finish(live);
        show();
        for (const key of [...whole.tiles.keys(), ...shown.keys()]) {
          expect(isSame(whole.tiles.get(key), shown.get(key))).toBe(true);
        }
      }),
      RUNS,
    );
  });

  test('pixels stay valid, on the canvas and within reach, and the layer is not written to', () => {
    fc.assert(
      fc.property(anyStroke, (options) => {
        const stroke = paintAtOnce(options);
        // The curve between two samples can bulge a little past them.
        const reach = stroke.reach + 32;
        const isWrong = ({ x, y, pixel, old }) =>
          x >= CANVAS.width ||
          y >= CANVAS.height ||
          Math.max(pixel & 255, (pixel >> 8) & 255, (pixel >> 16) & 255) > pixel >>> 24 ||
          (options.alphaLock && pixel >>> 24 !== old >>> 24) ||
          !options.samples.some((sample) => Math.hypot(sample.x - x, sample.y - y) <= reach);
        expect(changesOf(stroke).find(isWrong)).toBeUndefined();
      }),
      RUNS,
    );
    expect(isSame(STRIPES, stripedTile())).toBe(true);
  });
});

describe('while the pen is down', () => {
  const sampleAt = (x, timeMs) => ({ x, y: 100, pressure: 1, timeMs });

  test.each(['Round brush', 'Pencil', 'Ink pen', 'Oil paint', 'Watercolour'])(
    '%s marks at touch-down and reaches the pen',
    (name) => {
      for (const smoothing of [0, 10, 100]) {
        const stroke = startOnClear({ ...presetNamed(name), smoothing });
        for (let x = 20; x < 300; x += 20) {
          stroke.add([sampleAt(x, x)]);
          stroke.advance(x);
          expect(alphaAt(stroke, x - 1, 100) + alphaAt(stroke, x, 99)).toBeGreaterThan(0);
        }
      }
    },
  );

  test('a held airbrush builds without samples, and keeps it when the pen lifts', () => {
    const stroke = startOnClear(presetNamed('Airbrush'));
    stroke.add([sampleAt(100, 0)]);
    const alphas = [0, 200, 400].map(
      (timeMs) => stroke.advance(timeMs) && alphaAt(stroke, 100, 100),
    );
    finish(stroke);
    expect(alphas[0] > 0 && alphas[0] < alphas[1] && alphas[1] < alphas[2]).toBe(true);
    expect(alphaAt(stroke, 100, 100)).toBe(alphas[2]);
  });

  test('a quick pen that stops dead and presses harder shows its wider mark', () => {
    const stroke = startOnClear(presetNamed('Round brush'));
    const light = (step) => ({ ...sampleAt(20 + step * 30, step * 8), pressure: 0.2 });
    stroke.add([...[0, 1, 2, 3, 4, 5, 6].map(light), sampleAt(200, 56)]);
    stroke.advance(56);
    expect(alphaAt(stroke, 200, 107)).toBe(255);
  });

  test('a resting pen asks for no more frames', () => {
    const stroke = startOnClear({ ...presetNamed('Oil paint'), size: 120 });
    stroke.add([0, 1, 2, 3, 4, 5].map((step) => sampleAt(40 + step * 30, step * 16)));
    stroke.advance(80);
    expect(stroke.advance(200)).toBe(false);
  });

  test('a flood of heavy dabs is spread over many advances', () => {
    const stroke = startOnClear({ kind: 'paint', size: 200, spacing: 1, flow: 5 });
    stroke.add(Array.from({ length: 12 }, (_, step) => sampleAt(step % 2 ? 300 : 30, step)));
    expect(finish(stroke)).toBeGreaterThan(20);
  });

  test('samples without a place are ignored, and far ones do no harm', () => {
    const stroke = startOnClear(presetNamed('Round brush'));
    stroke.add([sampleAt(NaN, 0), sampleAt(50, NaN), sampleAt(1e12, 10)]);
    finish(stroke);
    expect([alphaAt(stroke, 30, 100), alphaAt(stroke, 50, 100), alphaAt(stroke, 329, 100)]).toEqual(
      [0, 255, 255],
    );
  });
});

test('a small round brush that swells from a hairline leaves no thin spot in its middle', () => {
  const stroke = startOnClear({ ...presetNamed('Round brush'), size: 9, smoothing: 0 });
  const samples = [
    [100, 0.001],
    [106, 1],
    [112, 1],
    [140, 1],
  ];
  stroke.add(samples.map(([x, pressure], at) => ({ x, y: 100.5, pressure, timeMs: at * 8 })));
  finish(stroke);
  for (let x = 105; x < 140; x++) expect(alphaAt(stroke, x, 100)).toBe(255);
});
