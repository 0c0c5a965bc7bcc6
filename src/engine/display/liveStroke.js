// Feeds a trace to a stroke, once the layer's tiles within its reach are in memory.
import { createStroke } from '../paint';
import { Refusal } from '../Refusal';
import { TILE_SIZE, keysInRect } from '../tiles/grid';
import { isBlank } from '../tiles/pixelScan';
import { canvasRect, intersection, rectFromEdges } from '../tiles/rects';

export function createLiveStroke({ tiles }, { artwork, layer, trace, options, onLoaded }) {
  const { width, height } = artwork;
  const held = new Map();
  const loads = [];
  let loadingCount = 0;
  let previous = trace.samples[0];
  let touchedCanvas = false;
  let hasMissedTile = false;
  // The tile-aligned area whose tiles are held or on their way.
  const covered = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };

  const stroke = createStroke({
    ...options,
    width,
    height,
    alphaLock: layer.alphaLock,
    readTile,
    newPixels: tiles.pixelSupply(),
  });

  // Painting on as if an absent tile were empty would wipe it, so such a stroke is refused at its end.
  function readTile(key) {
    const id = layer.tiles[key];
    const pixels = id && (held.get(key) ?? tiles.peek(id));
    if (id && !pixels) hasMissedTile = true;
    return pixels;
  }

  async function fetchTile(key) {
    loadingCount++;
    held.set(key, await tiles.load(layer.tiles[key], { forPainting: true }));
    if (--loadingCount === 0) onLoaded();
  }

  function cover({ x, y }, margin) {
    const { left, top, right, bottom } = covered;
    if (x - margin >= left && y - margin >= top && x + margin <= right && y + margin <= bottom)
      return;
    const snap = (value, round) => round(value / TILE_SIZE) * TILE_SIZE;
    covered.left = Math.min(left, snap(x - margin, Math.floor));
    covered.top = Math.min(top, snap(y - margin, Math.floor));
    covered.right = Math.max(right, snap(x + margin, Math.ceil));
    covered.bottom = Math.max(bottom, snap(y + margin, Math.ceil));
    const area = rectFromEdges(covered.left, covered.top, covered.right, covered.bottom);
    for (const key of keysInRect(intersection(area, canvasRect(artwork)))) {
      if (!layer.tiles[key] || held.has(key)) continue;
      held.set(key, tiles.peek(layer.tiles[key]));
      // A failure is reported when the stroke ends.
      if (!held.get(key)) loads.push(fetchTile(key).catch((error) => error));
    }
  }

  function takeSamples() {
    if (trace.samples.length === 0) return;
    const samples = trace.samples.splice(0);
    for (const sample of samples) {
      const { x, y } = sample;
      // A wide mark opens every tile of its bounding box, and a curve swings out between samples.
      const margin =
        2 * stroke.reach + TILE_SIZE + (Math.abs(x - previous.x) + Math.abs(y - previous.y)) / 2;
      cover(previous, margin);
      cover(sample, margin);
      touchedCanvas ||= x >= 0 && y >= 0 && x < width && y < height;
      previous = sample;
    }
    stroke.add(samples);
  }

  return {
    // True while it has more to paint.
    advance(timeMs = previous.timeMs) {
      takeSamples();
      return loadingCount === 0 && stroke.advance(timeMs);
    },

    whenLoaded: () => (loadingCount > 0 ? Promise.all(loads) : null),

    takeChanges: stroke.takeChanges,

    async lift() {
      takeSamples();
      const failure = loads.length > 0 && (await Promise.all(loads)).find(Boolean);
      if (failure) throw failure;
      stroke.end();
    },

    // The layer's new tile map, or null for a stroke that missed the canvas.
    result() {
      if (hasMissedTile)
        throw new Refusal('That stroke outran the drawing as it loaded. Draw it again');
      if (stroke.tiles.size === 0) return touchedCanvas ? layer.tiles : null;
      const painted = { ...layer.tiles };
      for (const [key, pixels] of stroke.tiles) {
        if (options.brush.kind === 'eraser' && isBlank(pixels)) delete painted[key];
        else painted[key] = tiles.add(pixels);
      }
      return painted;
    },
  };
}
