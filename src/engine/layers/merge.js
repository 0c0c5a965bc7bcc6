// Merging a layer into the one below it, and finding out whether that keeps the picture.
import { TILE_BYTES, tileRect } from '../tiles/grid';
import { differs } from '../tiles/pixelScan';
import { canvasRect, overlaps } from '../tiles/rects';
import { layOver } from '../kernels';
import { bareLayer } from './layer';
import { plainSourceOf, recipeAt, shownGroups } from './recipe';

// What rounding alone can do, out of 255.
const ROUNDING = 3;

const keysOf = (...layers) => [...new Set(layers.flatMap((layer) => Object.keys(layer.tiles)))];

const isClipped = (layers, index) => index > 0 && Boolean(layers[index]?.clipped);

const mergesIntoBase = (layers, index) => isClipped(layers, index) && !isClipped(layers, index - 1);

// The merges that keep the picture whatever the layers hold.
function isAlwaysFaithful(layers, index) {
  if (mergesIntoBase(layers, index)) return true;
  if (layers.slice(index - 1, index + 1).some(({ blendMode }) => blendMode !== 'normal'))
    return false;
  return (
    isClipped(layers, index) || !(isClipped(layers, index - 1) || isClipped(layers, index + 1))
  );
}

// The pair as it is flattened, and the opacity that is left to apply afterwards.
function pairAt(layers, index) {
  const [lower, upper] = [layers[index - 1], layers[index]];
  if (mergesIntoBase(layers, index)) {
    return { pair: [bareLayer(lower), upper], opacity: lower.opacity };
  }
  return { pair: [lower, upper].map((layer) => ({ ...layer, clipped: false })), opacity: 100 };
}

// Merged pixels are for good, so opacity is applied to them with more care than to the screen's.
function flattenerFor(core, pair) {
  const upper = pair[1];
  const isFaded = pair.some(({ opacity }) => opacity < 100);
  if (!isFaded || upper.clipped || upper.blendMode !== 'normal') return core.compositor.flatten;
  const clear = new Uint8Array(TILE_BYTES);
  return async (_, key) => {
    const coatOf = async ({ tiles, opacity }) => ({
      pixels: tiles[key] ? await core.tiles.load(tiles[key]) : clear,
      opacity,
    });
    return layOver(core, ...(await Promise.all(pair.map(coatOf))));
  };
}

// The screen keeps the tiles that it has, and need not flatten the whole stack again.
function carryFlatsOver({ flats }, keys, ...stacks) {
  const [before, after] = stacks.map(shownGroups);
  for (const key of keys) {
    const flat = flats.find(key, recipeAt(before, key));
    if (flat) flats.remember(key, recipeAt(after, key), flat);
  }
}

// The layers with the one at `index` merged into the one below, which keeps its name and mode.
export async function mergeDown(core, layers, index, onProgress) {
  const { pair, opacity } = pairAt(layers, index);
  const [groups, keys, flatten] = [shownGroups(pair), keysOf(...pair), flattenerFor(core, pair)];
  const tiles = {};
  const visit = async (key) => {
    const recipe = recipeAt(groups, key);
    const plain = plainSourceOf(recipe);
    if (plain !== null) tiles[key] = plain ?? core.tiles.add(await flatten(recipe, key));
  };
  await core.eachTile(keys, visit, { onProgress });
  const merged = [
    ...layers.slice(0, index - 1),
    { ...layers[index - 1], opacity, tiles },
    ...layers.slice(index + 1),
  ];
  if (isAlwaysFaithful(layers, index)) carryFlatsOver(core, keys, layers, merged);
  return merged;
}

// Judged by the pixels, so the artist is asked only when there is something to lose.
export async function mergeChangesPicture({ compositor, eachTile }, artwork, index, mergedLayers) {
  const { layers } = artwork;
  if (isAlwaysFaithful(layers, index)) return false;

  const [before, after] = [layers, mergedLayers].map(shownGroups);
  const keys = keysOf(layers[index - 1], layers[index]).filter((key) =>
    overlaps(canvasRect(artwork), tileRect(key)),
  );
  let changes = false;
  const compare = async (key) => {
    const was = await compositor.flatten(recipeAt(before, key));
    changes = differs(was, await compositor.flatten(recipeAt(after, key)), ROUNDING);
  };
  await eachTile(keys, compare, { shouldStop: () => changes });
  return changes;
}
