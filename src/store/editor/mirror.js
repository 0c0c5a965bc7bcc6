// Keeps the engine in step with the state: the history's tiles stay alive, and the easel shows them.
import { transformMatrix } from '../../engine';
import { selectedLayerOf } from './selectors';
import { runtimeOf } from './turns';

function rehearsedChange(editor) {
  const { transform, opacityPreview } = editor;
  if (opacityPreview) return { layerId: opacityPreview.id, opacity: opacityPreview.opacity };
  if (!transform) return null;
  const { id, opacity } = selectedLayerOf(editor);
  return { layerId: id, opacity, matrix: transformMatrix(transform) };
}

function reflect(dispatch, getState, extra) {
  const { open } = runtimeOf(extra);
  const { editor } = getState();
  if (!open || editor.status !== 'open') return;
  const { tiles } = open.workspace.engine;
  const [had, has] = [open.retained, new Set([editor.artwork])];
  for (const step of [...editor.past, ...editor.future]) has.add(step.artwork);
  open.retained = has;

  for (const artwork of has) {
    if (!had.has(artwork)) artwork.layers.forEach((layer) => tiles.retain(layer.tiles));
  }
  open.easel.show(editor.artwork, editor.selectedLayerId, rehearsedChange(editor));
  for (const artwork of had) {
    if (!has.has(artwork)) artwork.layers.forEach((layer) => tiles.release(layer.tiles));
  }
}

export const mirror = (store) => (next) => (action) => {
  const before = store.getState().editor;
  const result = next(action);
  if (store.getState().editor !== before) store.dispatch(reflect);
  return result;
};
