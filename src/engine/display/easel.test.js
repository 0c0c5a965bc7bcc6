// The screen during and after a stroke, which is patched strip by strip, against one built afresh.
import { getGraphics } from '../../utils/graphics';
import { presetNamed } from '../brushes/presets';
import { createEngine } from '../createEngine';
import { newLayer } from '../layers/layer';
import { readPixels, using } from '../tiles/images';
import { createTrace } from './trace';

const SIDE = 1024;
const VIEW = { x: 0, y: 0, width: 520, height: 520 };
const FRAME_MS = 16;
const graphics = getGraphics();

function openStudio(layers) {
  let tileCount = 0;
  const tileFiles = { newTileId: () => `tile-${tileCount++}` };
  const engine = createEngine({ graphics, tileFiles });
  const newEasel = () =>
    engine.createEasel({ width: SIDE, onError: (error) => expect(error).toBeNull() });
  const easel = newEasel();
  let artwork = { width: SIDE, height: SIDE, paper: '#ffffff', layers };
  layers.forEach(({ tiles }) => engine.tiles.retain(tiles));

  function setTiles(index, tiles, activeIndex = index) {
    const earlier = artwork.layers[index];
    engine.tiles.retain(tiles);
    artwork = { ...artwork, layers: artwork.layers.with(index, { ...earlier, tiles }) };
    easel.show(artwork, artwork.layers[activeIndex].id);
    engine.tiles.release(earlier.tiles);
  }

  return {
    easel,
    setTiles,

    /** Paints up to the last sample, and gives the function that lifts the pen. */
    async draw(index, brush, colour, [first, ...samples]) {
      easel.show(artwork, artwork.layers[index].id);
      await easel.whenSettled();
      const trace = createTrace(first);
      const options = { brush, colour, pointer: 'pen' };
      const painted = easel.paint(trace, options, (tiles) => setTiles(index, tiles));
      for (const sample of samples) {
        trace.extend([sample]);
        easel.frame(sample.timeMs);
      }
      // A pen that rests has its exact tail drawn.
      while (easel.frame(samples.at(-1).timeMs + 1000));
      return () => {
        trace.lift();
        return painted;
      };
    },

    async freshEasel() {
      const fresh = newEasel();
      fresh.show(artwork, artwork.layers[0].id);
      await fresh.whenSettled();
      return fresh;
    },
  };
}

const screenOf = (easel, zoom) =>
  using(graphics.makeSurface(VIEW.width, VIEW.height), (surface) => {
    const canvas = surface.getCanvas();
    canvas.scale(zoom, zoom);
    easel.draw(canvas, { zoom });
    return readPixels(graphics, canvas, VIEW);
  });

function largestDifference(first, second) {
  let largest = 0;
  for (let at = 0; at < first.length; at++)
    largest = Math.max(largest, Math.abs(first[at] - second[at]));
  return largest;
}

/** Loops that cross every tile, several times. */
const scribble = (phase) =>
  Array.from({ length: 160 }, (_, step) => ({
    x: SIDE / 2 + 480 * Math.sin(step / 9 + phase),
    y: SIDE / 2 + 480 * Math.sin(step / 14),
    pressure: 0.8,
    timeMs: step * FRAME_MS,
  }));

const ROUND = { ...presetNamed('Round brush'), size: 30 };

test.each([
  ['one layer', () => [newLayer()], 0],
  ['a clipped layer', () => [newLayer(), newLayer({ clipped: true, opacity: 60 })], 1],
  ['the base of a clipped layer', () => [newLayer(), newLayer({ clipped: true })], 0],
])('the screen shows a stroke on %s as it will stay', async (_, layersOf, index) => {
  const layers = layersOf();
  const studio = openStudio(layers);
  for (const [each] of layers.entries()) {
    await (
      await studio.draw(each, { ...ROUND, size: 120 }, each ? '#22aa44' : '#ee4422', scribble(each))
    )();
  }
  const zooms = [1, 0.5, 1.37];
  const screensOf = (easel) => zooms.map((zoom) => screenOf(easel, zoom));
  const before = screensOf(studio.easel);

  const lift = await studio.draw(index, ROUND, '#1133cc', scribble(2));
  const underPen = screensOf(studio.easel);
  await lift();
  const lifted = screensOf(studio.easel);

  for (const [at, fresh] of screensOf(await studio.freshEasel()).entries()) {
    expect(largestDifference(before[at], fresh)).toBeGreaterThan(100);
    // A stack is filtered layer by layer until it has been flattened.
    if (layers.length > 1 && zooms[at] !== 1) continue;
    expect(largestDifference(underPen[at], fresh)).toBeLessThanOrEqual(1);
    expect(largestDifference(lifted[at], fresh)).toBeLessThanOrEqual(1);
  }
});

test('paint that is undone on another layer does not come back under the pen', async () => {
  const [undone, neverPainted] = [0, 1].map(() => openStudio([newLayer(), newLayer()]));
  await (
    await undone.draw(0, ROUND, '#ee4422', scribble(0))
  )();
  const screens = [];
  for (const studio of [undone, neverPainted]) {
    await (
      await studio.draw(1, ROUND, '#22aa44', scribble(1))
    )();
    studio.setTiles(0, {}, 1);
    const lift = await studio.draw(1, ROUND, '#1133cc', scribble(2));
    screens.push(screenOf(studio.easel, 1));
    await lift();
  }
  expect(largestDifference(...screens)).toBe(0);
});
