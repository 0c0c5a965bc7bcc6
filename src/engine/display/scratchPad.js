// A small easel with pixels of its own and no history, for trying out a brush.
import { createEngine } from '../createEngine';
import { newLayer } from '../layers/layer';
import { createTrace } from './trace';

export function createScratchPad(graphics, { width, height, paper = '#ffffff' }) {
  let tileCount = 0;
  const tileFiles = { newTileId: () => `pad-${tileCount++}` };
  const engine = createEngine({ graphics, tileFiles, budgetBytes: Infinity });
  const easel = engine.createEasel({
    width,
    onError(error) {
      throw error;
    },
  });
  let layer = newLayer();
  let trace = null;
  let strokeCount = 0;
  let painting = Promise.resolve();

  function setTiles(tiles) {
    const earlier = layer.tiles;
    engine.tiles.retain(tiles);
    layer = { ...layer, tiles };
    easel.show({ width, height, paper, layers: [layer] }, layer.id);
    engine.tiles.release(earlier);
  }

  function inTurn(work) {
    painting = painting.then(work);
    return painting;
  }

  engine.tiles.retain(layer.tiles);
  setTiles({});

  return {
    subscribe: easel.subscribe,
    frame: easel.frame,
    draw: easel.draw,
    takeChangedRects: easel.takeChangedRects,
    beginStroke(options, sample) {
      trace?.lift();
      const own = (trace = createTrace(sample));
      inTurn(() => easel.paint(own, { ...options, seed: strokeCount++ }, setTiles));
    },
    extendStroke: (samples) => trace?.extend(samples),
    endStroke() {
      trace?.lift();
      return painting;
    },
    cancelStroke: () => trace?.cancel(),
    clear: () => inTurn(() => setTiles({})),
    dispose() {
      trace?.cancel();
      return inTurn(() => easel.dispose().then(engine.dispose));
    },
  };
}
