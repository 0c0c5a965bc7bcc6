// A recipe says how to draw a stack of layers: units of { source, opacity, blendMode, clips }.
import { bareLayer, clippingGroups } from './layer';

const shows = (layer) => layer.visible && layer.opacity > 0;

export const shownGroups = (layers) =>
  clippingGroups(layers)
    .filter(({ base }) => shows(base))
    .map(({ base, clips }) => ({ base, clips: clips.filter(shows) }));

// `sourceOf(layer)` gives what to draw for a layer, or nothing where the layer is empty.
export function recipeFrom(groups, sourceOf) {
  const recipe = [];
  const addUnit = (units, layer, clips) => {
    const source = sourceOf(layer);
    if (source) units.push({ source, opacity: layer.opacity, blendMode: layer.blendMode, clips });
  };
  for (const group of groups) {
    const clips = [];
    for (const layer of group.clips) addUnit(clips, layer, []);
    addUnit(recipe, group.base, clips);
  }
  return recipe;
}

export const recipeAt = (groups, key) => recipeFrom(groups, (layer) => layer.tiles[key]);

export const singleTileRecipe = (source) =>
  source ? [{ source, opacity: 100, blendMode: 'normal', clips: [] }] : [];

export function sourcesOf(recipe, sources = []) {
  for (const { source, clips } of recipe) {
    sources.push(source);
    sourcesOf(clips, sources);
  }
  return sources;
}

const spell = (recipe) =>
  recipe
    .map((unit) => `${unit.source} ${unit.opacity} ${unit.blendMode}(${spell(unit.clips)})`)
    .join();

const signatures = new WeakMap();

// Tiles never change, so equal signatures mean equal pixels.
export function signatureOf(recipe) {
  if (!signatures.has(recipe)) signatures.set(recipe, spell(recipe));
  return signatures.get(recipe);
}

// The tile that a recipe merely repeats: null for an empty one, undefined if it needs drawing.
export function plainSourceOf(recipe) {
  if (recipe.length === 0) return null;
  const [{ source, opacity, clips }] = recipe;
  return recipe.length === 1 && opacity === 100 && clips.length === 0 ? source : undefined;
}

// The same stack in the fewest layers that leave the active one free to change. A stand-in layer
// has `flattens`, the groups that it stands for. Above the active layer only Normal ones can join.
export function foldAround(layers, activeId) {
  const folded = [];
  let isAbove = false;
  const addStandIn = (flattens, looks) =>
    folded.push({ base: { opacity: 100, blendMode: 'normal', ...looks, flattens }, clips: [] });

  for (const { base, clips } of clippingGroups(layers)) {
    const [shown] = shownGroups([base, ...clips]);
    const last = folded.at(-1)?.base;
    if (base.id === activeId || clips.some(({ id }) => id === activeId)) {
      isAbove = true;
      if (shown) folded.push(shown);
    } else if (shown && isAbove && base.blendMode !== 'normal') {
      const { opacity, blendMode } = base;
      addStandIn([{ ...shown, base: bareLayer(base) }], { opacity, blendMode });
    } else if (shown) {
      if (last?.flattens && last.blendMode === 'normal') last.flattens.push(shown);
      else addStandIn([shown]);
    }
  }
  return folded;
}

export const layersOf = (groups) => groups.flatMap(({ base, clips }) => [base, ...clips]);
