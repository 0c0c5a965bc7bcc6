// Keeps the mosaic up to date. A changed tile shows at once as its folded layers, which the graphics
// chip stacks; between strokes it is flattened to one image, and made ready for the next stroke.
import { nextTask } from '../../utils/nextTask';
import { whenPenIsUp } from '../../utils/penActivity';
import { singleTileRecipe } from '../layers/recipe';
import { tileRect } from '../tiles/grid';
import { overlaps } from '../tiles/rects';
import { MAX_SCREEN_IMAGES } from './scene';

export function createRefresher(core, { mosaic, onChange, onError }) {
  const { tiles, flats, pace } = core;
  const outdated = new Set(); // showing an earlier picture
  const unflattened = new Set();
  const cold = new Set(); // not ready for a stroke
  const live = new Map(); // key → the source under the brush
  const fetching = new Map();
  let scene;
  let lastInvalidated = [];
  let visibleRect;
  let working = null;
  let isStopped = false;

  const loadAll = (ids) =>
    Promise.all(
      ids
        .filter((id) => id && !tiles.peek(id))
        .map((id) => tiles.load(id, { forPainting: true }).then(tiles.giveBack)),
    );

  const holdingScene = (held, work) =>
    tiles.holding(
      held.artwork.layers.map((layer) => layer.tiles),
      work,
    );

  function showFlat(key) {
    const flat = flats.find(key, scene.wholeRecipe(key));
    if (flat === undefined || !mosaic.set(key, singleTileRecipe(flat))) return false;
    outdated.delete(key);
    unflattened.delete(key);
    return true;
  }

  function showFolded(key) {
    const recipe = scene.foldedRecipe(key, live.get(key));
    if (!recipe || !mosaic.set(key, recipe)) return false;
    outdated.delete(key);
    return true;
  }

  function invalidate(keys) {
    lastInvalidated = keys;
    const hasRoom = keys.length * scene.foldedLayers.length <= MAX_SCREEN_IMAGES;
    for (const key of keys) {
      for (const backlog of [outdated, unflattened, cold]) backlog.add(key);
      if (!showFlat(key) && hasRoom) showFolded(key);
    }
    if (keys.length > 0) startWork();
    onChange();
  }

  async function flatten(key, started) {
    const recipe = started.wholeRecipe(key);
    if (flats.find(key, recipe) === undefined) {
      await started.fold(key);
      await flats.flatten(key, recipe, started.foldedRecipe(key) ?? recipe);
    }
    // A stored composite that cannot be read is only a cache, and is made again.
    await loadAll([flats.find(key, recipe)]).catch((error) => {
      if (!flats.forget(key, recipe)) throw error;
    });
    if (scene === started && !live.has(key) && !isStopped && showFlat(key)) onChange();
  }

  async function warm(key, started) {
    const ids = await started.fold(key);
    await loadAll(ids);
    if (scene !== started || isStopped) return;
    cold.delete(key);
    mosaic.keepReady(key, ids.filter(Boolean));
    // Besides what is in use, one earlier picture is kept for undo.
    flats.find(key, scene.wholeRecipe(key));
    flats.keepNewest(key, scene.standIns.length + 2);
  }

  function nextKey(backlog) {
    if (visibleRect) {
      for (const key of backlog) if (overlaps(visibleRect, tileRect(key))) return key;
    }
    return backlog.values().next().value;
  }

  async function work() {
    // The change that asked for this is drawn first.
    await nextTask();
    for (;;) {
      await pace();
      await whenPenIsUp();
      const backlog = [outdated, unflattened, cold].find(({ size }) => size > 0);
      if (!backlog || isStopped) break;
      const [key, started] = [nextKey(backlog), scene];
      try {
        await holdingScene(started, () => (backlog === cold ? warm : flatten)(key, started));
      } catch (error) {
        for (const each of [outdated, unflattened, cold]) each.delete(key);
        onError(error);
      }
    }
    working = null;
  }

  function startWork() {
    working ??= work();
  }

  // A stroke has reached a tile that is not ready, so this cannot wait for the pen to lift.
  async function fetchForStroke(key) {
    try {
      await holdingScene(scene, async () => loadAll(await scene.fold(key)));
      if (live.has(key) && !isStopped && showFolded(key)) onChange();
    } catch (error) {
      onError(error);
    }
    fetching.delete(key);
  }

  return {
    show(next) {
      scene = next;
      invalidate(next.changedKeys);
    },

    // The rows from `top` up to `bottom` have changed.
    showLive(key, pixels, top, bottom) {
      let source = live.get(key);
      if (!source) {
        source = { pixels, over: scene.activeLayer.tiles[key], top, bottom, became: null };
        live.set(key, source);
      }
      source.top = Math.min(source.top, top);
      source.bottom = Math.max(source.bottom, bottom);
      if (mosaic.repaint(key, source, top, bottom)) return;
      outdated.delete(key);
      unflattened.delete(key);
      if (!showFolded(key) && !fetching.has(key)) fetching.set(key, fetchForStroke(key));
    },

    // `commit` puts the stroke's tile map, if there is one, into the artwork, so that the screen never
    // shows it missing.
    endLive(painted, commit) {
      const keys = [...live.keys()];
      for (const [key, source] of live) source.became = painted?.[key];
      live.clear();
      lastInvalidated = [];
      if (painted) commit(painted);
      invalidate(keys.filter((key) => !lastInvalidated.includes(key)));
    },

    prefer(rect) {
      visibleRect = rect;
    },
    isCurrent: () => outdated.size === 0,
    whenIdle: () => working,
    whenFetched: () => (fetching.size > 0 ? Promise.all(fetching.values()) : null),
    stop() {
      isStopped = true;
      return Promise.all([working, ...fetching.values()]);
    },
  };
}
