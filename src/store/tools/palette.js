// Adds to and takes from the palette, and says what happened.
import { MAX_PALETTE_COLOURS } from '../../../rules/colour';
import { paletteColourAdded, paletteColourRemoved } from '../library';
import { showToast } from '../toast';

export const keepColour = (hex) => (dispatch, getState) => {
  const { palette } = getState().library;
  if (palette.includes(hex)) return dispatch(showToast('That colour is already in your palette'));
  if (palette.length >= MAX_PALETTE_COLOURS) {
    return dispatch(showToast(`A palette holds ${MAX_PALETTE_COLOURS} colours. Remove one first.`));
  }
  return dispatch(paletteColourAdded(hex));
};

export const removeColour = (hex) => (dispatch) => {
  dispatch(paletteColourRemoved(hex));
  dispatch(showToast(`Removed ${hex.toUpperCase()} from your palette`));
};
