// What the Layers Panel does. Each action but selecting is one undo step.
import { MAX_LAYERS, MAX_LAYER_NAME_LENGTH } from '../../../rules/canvas';
import { newLayer } from '../../engine';
import { newId } from '../../utils/newId';
import { applyTransform, changeSelected, editing, withLayer } from './editing';
import { pixelRefusalOf } from './selectors';
import { editorActions } from './slice';
import { reading, refuseIf } from './turns';

const { layerSelected, layersChanged } = editorActions;

const MERGE_QUESTION =
  'Blend modes or clipping mean that merging these layers will change how the picture looks.';

const cutName = (name) => [...name].slice(0, MAX_LAYER_NAME_LENGTH).join('');

const refuseIfMissing = (layers, id) =>
  refuseIf(!layers.some((layer) => layer.id === id) && 'There is no such layer');

const refuseIfLocked = (layer) => refuseIf(layer.locked && pixelRefusalOf(layer));

export const refuseIfFull = (layers, addedCount = 1) =>
  refuseIf(
    layers.length + addedCount > MAX_LAYERS && `A drawing can have at most ${MAX_LAYERS} layers`,
  );

export function nextLayerName(layers) {
  const numbers = layers.map(({ name }) => Number(/^Layer (\d{1,6})$/.exec(name)?.[1] ?? 0));
  return `Layer ${Math.max(0, ...numbers) + 1}`;
}

// Puts layers at a place in the stack and selects the top one of them.
export function insertLayers({ dispatch, layers }, at, added) {
  const stack = [...layers.slice(0, at), ...added, ...layers.slice(at)];
  dispatch(layersChanged({ layers: stack, selectedLayerId: added.at(-1).id }));
}

// A plain layer in the middle of a clipping group would take the place of its base.
const isInsideGroup = (layers, at) => Boolean(layers[at]?.clipped);

export const selectLayer = (id) =>
  reading(async (context) => {
    refuseIfMissing(context.current().artwork.layers, id);
    await applyTransform(context);
    context.dispatch(layerSelected(id));
  });

export const addLayer = () =>
  editing((context) => {
    const { layers, index } = context;
    refuseIfFull(layers);
    const clipped = isInsideGroup(layers, index + 1);
    insertLayers(context, index + 1, [newLayer({ name: nextLayerName(layers), clipped })]);
  });

export const duplicateLayer = () =>
  editing((context) => {
    const { layers, layer, index } = context;
    refuseIfFull(layers);
    insertLayers(context, index + 1, [
      { ...layer, id: newId(), name: cutName(`${layer.name} copy`) },
    ]);
  });

export const deleteLayer = () =>
  editing(({ dispatch, layers, layer, index }) => {
    refuseIf(layers.length === 1 && 'The last layer cannot be deleted');
    // A reference is locked only to keep the brush off it.
    if (!layer.isReference) refuseIfLocked(layer);
    const rest = layers.filter((other) => other !== layer);
    dispatch(layersChanged({ layers: rest, selectedLayerId: rest[Math.max(0, index - 1)].id }));
  });

export const clearLayer = () =>
  editing((context) => {
    refuseIf(pixelRefusalOf(context.layer));
    changeSelected(context, { tiles: {} });
  });

export const moveLayer = ({ id, index }) =>
  editing(({ dispatch, layers }) => {
    refuseIfMissing(layers, id);
    refuseIf(!layers[index] && 'There is no such place in the stack');
    const moved = layers.filter((layer) => layer.id !== id);
    moved.splice(
      index,
      0,
      layers.find((layer) => layer.id === id),
    );
    dispatch(layersChanged({ layers: moved }));
  });

export const setLayer = ({ id, ...properties }) =>
  editing(({ dispatch, layers }) => {
    refuseIfMissing(layers, id);
    if ('name' in properties) {
      properties.name = properties.name.trim();
      refuseIf(!properties.name && 'A layer needs a name');
      const isLong = properties.name !== cutName(properties.name);
      refuseIf(isLong && `A layer's name can have at most ${MAX_LAYER_NAME_LENGTH} characters`);
    }
    dispatch(layersChanged({ layers: withLayer(layers, id, properties) }));
  });

// Resolves to `{ question }`, and changes nothing, if the picture would change and it is not confirmed.
export const mergeDown = ({ confirmed = false } = {}) =>
  editing(async ({ dispatch, engine, slowly, artwork, layers, index }) => {
    refuseIf(index === 0 && 'There is no layer below to merge into');
    for (const layer of [layers[index], layers[index - 1]]) {
      refuseIf(layer.isReference && `“${layer.name}” is a reference, which cannot be merged`);
      refuseIf(pixelRefusalOf(layer));
    }
    return slowly('Merging', async (onProgress) => {
      const merged = await engine.mergeDown(layers, index, onProgress);
      const { id, tiles } = merged[index - 1];
      if (!confirmed && (await engine.mergeChangesPicture(artwork, index, merged))) {
        engine.tiles.discard(tiles);
        return { question: MERGE_QUESTION };
      }
      return void dispatch(layersChanged({ layers: merged, selectedLayerId: id }));
    });
  });
