// Keeps the library in the store, in storage and on the server in step.
import { readLibrary, storeChanges, syncLibrary } from '../../sync/library';
import {
  customBrushDeleted,
  customBrushRenamed,
  customBrushSaved,
  libraryLoaded,
  paletteColourAdded,
  paletteColourRemoved,
} from '../library';
import { showToast } from '../toast';
import { selectCanSync, selectScope, selectUser } from './selectors';

const savedBrush = ({ id }, { brushes }) => ({ brush: brushes.find((brush) => brush.id === id) });

const CHANGE_OF_ACTION = {
  [paletteColourAdded.type]: (add) => ({ add }),
  [paletteColourRemoved.type]: (remove) => ({ remove }),
  [customBrushSaved.type]: savedBrush,
  [customBrushRenamed.type]: savedBrush,
  [customBrushDeleted.type]: (deletedId) => ({ deletedId }),
};

export const loadLibrary = () => async (dispatch, getState) => {
  const [scope, shown] = [selectScope(getState()), getState().library];
  const { brushes, palette } = await readLibrary(scope);
  if (selectScope(getState()) !== scope) return;
  // What was read lacks a change made meanwhile.
  if (getState().library !== shown) await dispatch(loadLibrary());
  else dispatch(libraryLoaded({ brushes, palette }));
};

export const exchangeLibrary = () => async (dispatch, getState) => {
  if (!selectCanSync(getState())) return;
  try {
    await syncLibrary(selectScope(getState()), (message) => dispatch(showToast(message)));
    await dispatch(loadLibrary());
  } catch {
    // The changes stay queued for the next exchange.
  }
};

export const changeLibrary = (changes) => async (dispatch, getState) => {
  const isSynced = Boolean(selectUser(getState()));
  await storeChanges(selectScope(getState()), changes, { isSynced });
  dispatch(exchangeLibrary());
};

export const librarySync =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const before = getState().library;
    const result = next(action);
    const { library } = getState();
    const change = library !== before && CHANGE_OF_ACTION[action.type]?.(action.payload, library);
    if (change) {
      dispatch(changeLibrary([change])).catch(() =>
        dispatch(showToast('Your brushes and colours could not be saved on this device.')),
      );
    }
    return result;
  };
