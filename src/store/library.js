// What an artist collects: custom brushes and the palette.
import { createSlice } from '@reduxjs/toolkit';
import { MAX_PALETTE_COLOURS } from '../../rules/colour';
import { userChanged } from './account/actions';

const EMPTY = { brushes: [], palette: [] };

const library = createSlice({
  name: 'library',
  initialState: EMPTY,
  reducers: {
    libraryLoaded: (state, { payload }) => payload,
    paletteColourAdded({ palette }, { payload: hex }) {
      if (!palette.includes(hex) && palette.length < MAX_PALETTE_COLOURS) palette.push(hex);
    },
    paletteColourRemoved(state, { payload: hex }) {
      state.palette = state.palette.filter((colour) => colour !== hex);
    },
    customBrushSaved({ brushes }, { payload: brush }) {
      const index = brushes.findIndex(({ id }) => id === brush.id);
      brushes[index < 0 ? brushes.length : index] = brush;
    },
    customBrushRenamed({ brushes }, { payload }) {
      const brush = brushes.find(({ id }) => id === payload.id);
      if (brush) brush.name = payload.name;
    },
    customBrushDeleted(state, { payload: id }) {
      state.brushes = state.brushes.filter((brush) => brush.id !== id);
    },
  },
  extraReducers: (builder) => builder.addCase(userChanged, () => EMPTY),
});

export const {
  customBrushDeleted,
  customBrushRenamed,
  customBrushSaved,
  libraryLoaded,
  paletteColourAdded,
  paletteColourRemoved,
} = library.actions;
export default library.reducer;
