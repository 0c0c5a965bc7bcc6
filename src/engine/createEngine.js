// Joins the tile store and the compositor for one drawing.
import { createEasel } from './display/easel';
import { createCompositor } from './layers/compositor';
import { contentBounds, cropToCanvas, tilesFromImage, tilesFromPhoto } from './layers/content';
import { createFlatCache } from './layers/flatCache';
import { mergeChangesPicture, mergeDown } from './layers/merge';
import { createPreviews } from './layers/previews';
import { colourAt, renderImage, renderPng } from './layers/render';
import { transformTiles } from './layers/resample';
import { breathe } from './pacing';
import { createTileCodec } from './tiles/tileCodec';
import { createTileStore } from './tiles/tileStore';
import { createWorkbench } from './tiles/workbench';

// The active layer of the largest canvas, with what is flattened below and above it.
const TILE_BUDGET_BYTES = 192 * 2 ** 20;

const OPERATIONS = {
  colourAt,
  contentBounds,
  createEasel,
  cropToCanvas,
  mergeChangesPicture,
  mergeDown,
  renderImage,
  renderPng,
  tilesFromImage,
  tilesFromPhoto,
  transformTiles,
};

// `tileFiles` has newTileId, readTile and writeTile. `onSpillError` may free storage, or must throw.
export function createEngine({
  graphics,
  tileFiles,
  budgetBytes = TILE_BUDGET_BYTES,
  onSpillError,
}) {
  const workbench = createWorkbench(graphics);
  const codec = createTileCodec(graphics, workbench);
  const tiles = createTileStore({ codec, files: tileFiles, budgetBytes });
  const compositor = createCompositor({ graphics, tiles, workbench });
  const flats = createFlatCache({ tiles, compositor });

  // The pause between two tiles of long work: memory goes back under its budget, and input is served.
  async function pace() {
    await tiles.spill().catch(onSpillError);
    await breathe();
  }

  // Resolves to false if `shouldStop` cut it short.
  async function eachTile(keys, visit, { onProgress, shouldStop } = {}) {
    for (const [index, key] of keys.entries()) {
      if (shouldStop?.()) return false;
      await visit(key);
      onProgress?.((index + 1) / keys.length);
      await pace();
    }
    return true;
  }

  const core = { graphics, workbench, tiles, compositor, flats, pace, eachTile };
  const previews = createPreviews(core);
  const engine = {
    graphics,
    tiles,
    previews,
    dispose: () => [previews, tiles, compositor, workbench].forEach((part) => part.dispose()),
  };
  for (const [name, operation] of Object.entries(OPERATIONS)) {
    engine[name] = (...parameters) => operation(core, ...parameters);
  }
  return engine;
}
