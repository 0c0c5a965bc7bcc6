// An artwork as the screen needs it: the whole stack, and the stack folded round the active layer.
import { foldAround, layersOf, recipeAt, recipeFrom, shownGroups } from '../layers/recipe';
import { keysInRect } from '../tiles/grid';
import { canvasRect } from '../tiles/rects';

// More images than this would not stay on a phone's graphics chip from one frame to the next.
export const MAX_SCREEN_IMAGES = 400;

const looksAlike = (a, b) =>
  a === b ||
  (a.id === b.id &&
    a.visible === b.visible &&
    a.opacity === b.opacity &&
    a.blendMode === b.blendMode &&
    a.clipped === b.clipped);

// The layers whose tiles have changed since a scene, each with its earlier self. Null if more has changed.
function repaintedSince(before, { layers }, activeId) {
  const earlier = before?.artwork.layers;
  const isSameStack =
    before?.activeId === activeId &&
    earlier.length === layers.length &&
    layers.every((layer, index) => looksAlike(layer, earlier[index]));
  if (!isSameStack) return null;
  return layers
    .map((now, index) => ({ now, was: earlier[index] }))
    .filter(({ now, was }) => now.tiles !== was.tiles);
}

export function createScene({ flats }, artwork, activeId, before) {
  const groups = shownGroups(artwork.layers);
  const folded = foldAround(artwork.layers, activeId);
  const foldedLayers = layersOf(folded);
  const standIns = foldedLayers.filter((layer) => layer.flattens);
  const repainted = repaintedSince(before, artwork, activeId);
  // These outlast a stroke, so that the next one finds its stand-ins without reading every layer.
  const standInRecipes = repainted?.every(({ now }) => now.id === activeId)
    ? before.standInRecipes
    : standIns.map(() => ({}));
  const recipeOf = (standIn, key) =>
    (standInRecipes[standIns.indexOf(standIn)][key] ??= recipeAt(standIn.flattens, key));

  return {
    artwork,
    activeId,
    activeLayer: artwork.layers.find(({ id }) => id === activeId),
    folded,
    foldedLayers,
    standIns,
    standInRecipes,
    // The tiles of the canvas whose whole or folded recipe may differ from the scene before.
    changedKeys: keysInRect(canvasRect(artwork)).filter(
      (key) => repainted?.some(({ now, was }) => now.tiles[key] !== was.tiles[key]) ?? true,
    ),
    wholeRecipe: (key) => recipeAt(groups, key),

    // Null until `fold` has run for this tile. `liveSource` takes the active layer's place.
    foldedRecipe(key, liveSource) {
      let isReady = true;
      const recipe = recipeFrom(folded, (layer) => {
        if (!layer.flattens) return (layer.id === activeId && liveSource) || layer.tiles[key];
        const flat = flats.find(key, recipeOf(layer, key));
        isReady &&= flat !== undefined;
        return flat;
      });
      return isReady ? recipe : null;
    },

    // Flattens what lies below and above the active layer, and gives each folded layer's tile id.
    async fold(key) {
      const ids = [];
      for (const layer of foldedLayers) {
        ids.push(
          layer.flattens ? await flats.flatten(key, recipeOf(layer, key)) : layer.tiles[key],
        );
      }
      return ids;
    },
  };
}
