// Merging a layer into the one below it, and finding out whether that keeps the picture.
import { tileRect } from '../tiles/grid';
import { differs } from '../tiles/pixelScan';
import { canvasRect, overlaps } from '../tiles/rects';
import { bareLayer } from './layer';
import { plainSourceOf, recipeAt, shownGroups } from './recipe';

// What rounding alone can do, out of 255.
const ROUNDING = 3;

const keysOf = (...layers) => [...new Set(layers.flatMap((layer) => Object.keys(layer.tiles)))];

// How the pair is flattened, and the opacity that is left to apply afterwards.
function pairAt(layers, index) {
  const [lower, upper] = [layers[index - 1], layers[index]];
  const lowerIsBase = !lower.clipped || index === 1;
  if (upper.clipped && lowerIsBase) {
    return { groups: shownGroups([bareLayer(lower), upper]), opacity: lower.opacity };
  }
  const unclipped = [lower, upper].map((layer) => ({ ...layer, clipped: false }));
  return { groups: shownGroups(unclipped), opacity: 100 };
}

// The layers with the one at `index` merged into the one below, which keeps its name and mode.
export async function mergeDown({ tiles, compositor, eachTile }, layers, index, onProgress) {
  const lower = layers[index - 1];
  const { groups, opacity } = pairAt(layers, index);
  const merged = {};
  const visit = async (key) => {
    const recipe = recipeAt(groups, key);
    const plain = plainSourceOf(recipe);
    if (plain !== null) merged[key] = plain ?? tiles.add(await compositor.flatten(recipe));
  };
  await eachTile(keysOf(lower, layers[index]), visit, { onProgress });
  return [
    ...layers.slice(0, index - 1),
    { ...lower, opacity, tiles: merged },
    ...layers.slice(index + 1),
  ];
}

// Judged by the pixels, so the artist is asked only when there is something to lose.
export async function mergeChangesPicture({ compositor, eachTile }, artwork, index, mergedLayers) {
  const { layers } = artwork;
  const pair = layers.slice(index - 1, index + 1);
  const isPlain = (layer) => layer.blendMode === 'normal' && !layer.clipped;
  if (pair.every(isPlain) && !layers[index + 1]?.clipped) return false;

  const [before, after] = [layers, mergedLayers].map(shownGroups);
  const keys = keysOf(...pair).filter((key) => overlaps(canvasRect(artwork), tileRect(key)));
  let changes = false;
  const compare = async (key) => {
    const was = await compositor.flatten(recipeAt(before, key));
    changes = differs(was, await compositor.flatten(recipeAt(after, key)), ROUNDING);
  };
  await eachTile(keys, compare, { shouldStop: () => changes });
  return changes;
}
