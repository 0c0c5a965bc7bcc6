// The frame round every change to the artwork.
import { changesNothing } from '../../engine';
import { editRefusalOf, selectedLayerOf } from './selectors';
import { editorActions } from './slice';
import { reading, refuseIf } from './turns';

export const withLayer = (layers, id, fields) =>
  layers.map((layer) => (layer.id === id ? { ...layer, ...fields } : layer));

// One undo step that changes the selected layer.
export function changeSelected({ dispatch, current }, fields) {
  const { artwork, selectedLayerId } = current();
  dispatch(
    editorActions.layersChanged({ layers: withLayer(artwork.layers, selectedLayerId, fields) }),
  );
}

export async function applyTransform(context, { keepsStep = false } = {}) {
  const { dispatch, engine, current, slowly } = context;
  const { artwork, transform } = current();
  if (!transform) return;
  const layer = selectedLayerOf(current());
  if (changesNothing(transform)) {
    return keepsStep ? changeSelected(context, {}) : void dispatch(editorActions.cancelTransform());
  }
  const tiles = await slowly('Transforming', (onProgress) =>
    engine.transformTiles(artwork, layer, transform, onProgress),
  );
  changeSelected(context, { tiles });
}

// Like `reading`, but refused on a read-only draft. A transform still in hand is applied first.
export const editing = (work) =>
  reading(async (context) => {
    refuseIf(editRefusalOf(context.current()));
    if (context.current().transform) await applyTransform(context);
    const editor = context.current();
    const { layers } = editor.artwork;
    const layer = selectedLayerOf(editor);
    return work({
      ...context,
      artwork: editor.artwork,
      layers,
      layer,
      index: layers.indexOf(layer),
    });
  });
