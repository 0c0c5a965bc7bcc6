// An artwork as the screen needs it: the whole stack, and the stack folded round the active layer.
import { foldAround, layersOf, recipeAt, recipeFrom, shownGroups } from '../layers/recipe';
import { keysInRect } from '../tiles/grid';
import { canvasRect } from '../tiles/rects';

// More images than this would not stay on a phone's graphics chip from one frame to the next.
export const MAX_SCREEN_IMAGES = 400;

export function createScene({ flats }, artwork, activeId) {
  const groups = shownGroups(artwork.layers);
  const folded = foldAround(artwork.layers, activeId);
  const foldedLayers = layersOf(folded);
  const standIns = foldedLayers.filter((layer) => layer.flattens);

  return {
    artwork,
    activeId,
    activeLayer: artwork.layers.find(({ id }) => id === activeId),
    folded,
    foldedLayers,
    standIns,
    wholeRecipe: (key) => recipeAt(groups, key),

    // Null until `fold` has run for this tile. `liveSource` takes the active layer's place.
    foldedRecipe(key, liveSource) {
      let isReady = true;
      const recipe = recipeFrom(folded, (layer) => {
        if (!layer.flattens) return (layer.id === activeId && liveSource) || layer.tiles[key];
        const flat = flats.find(key, recipeAt(layer.flattens, key));
        isReady &&= flat !== undefined;
        return flat;
      });
      return isReady ? recipe : null;
    },

    // Flattens what lies below and above the active layer, and gives each folded layer's tile id.
    async fold(key) {
      const ids = [];
      for (const { flattens, tiles } of foldedLayers) {
        ids.push(flattens ? await flats.flatten(key, recipeAt(flattens, key)) : tiles[key]);
      }
      return ids;
    },
  };
}

const looksAlike = (a, b) =>
  a === b ||
  (a.id === b.id &&
    a.visible === b.visible &&
    a.opacity === b.opacity &&
    a.blendMode === b.blendMode &&
    a.clipped === b.clipped);

// The tiles of the canvas whose whole or folded recipe may differ between two scenes.
export function changedKeys(before, after) {
  const { layers } = after.artwork;
  const everyKey = keysInRect(canvasRect(after.artwork));
  const earlier = before?.artwork.layers;
  const sameStack =
    before?.activeId === after.activeId &&
    earlier.length === layers.length &&
    layers.every((layer, index) => looksAlike(layer, earlier[index]));
  if (!sameStack) return everyKey;
  const repainted = layers
    .map((layer, index) => [layer.tiles, earlier[index].tiles])
    .filter(([now, was]) => now !== was);
  return everyKey.filter((key) => repainted.some(([now, was]) => now[key] !== was[key]));
}
