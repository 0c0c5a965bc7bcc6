// Turns the brush in hand into a custom brush, and finds what a brush was before it was adjusted.
import { presetNamed } from '../../engine';
import { newId } from '../../utils/newId';
import { customBrushSaved } from '../library';
import { showToast } from '../toast';
import { brushReset, selectBrush } from './slice';

/** Undefined for a custom brush that has left the library, as another account's has. */
export function selectOriginalBrush(state) {
  const { id, name } = selectBrush(state);
  return id ? state.library.brushes.find((brush) => brush.id === id) : presetNamed(name);
}

/** The changes move to the new brush, and the one that they were made on is itself again. */
export const saveAsCustom = (name) => (dispatch, getState) => {
  const custom = { ...selectBrush(getState()), id: newId(), name };
  const original = selectOriginalBrush(getState());
  if (original) dispatch(brushReset(original));
  dispatch(customBrushSaved(custom));
  dispatch(brushReset(custom));
  dispatch(showToast(`Saved “${name}” to My brushes`));
};

export const saveBrushChanges = () => (dispatch, getState) => {
  const brush = selectBrush(getState());
  dispatch(customBrushSaved(brush));
  dispatch(brushReset(brush));
};
