// The tool in hand, the colour, and the brush that each painting tool remembers.
import { createSlice } from '@reduxjs/toolkit';
import { completeBrush } from '../../../rules/brush';
import { presetNamed, toolOfBrush } from '../../engine';
import { customBrushDeleted, customBrushRenamed } from '../library';
import { hexOfHsv, hsvOfHex } from './hsv';

const FIRST_BRUSHES = { brush: 'Round brush', eraser: 'Eraser', smudge: 'Smudge' };

/** A custom brush goes by its id and a preset by its name. */
export const brushKey = (brush) => brush.id ?? brush.name;

const tools = createSlice({
  name: 'tools',
  initialState: () => ({
    tool: 'brush',
    colour: '#000000',
    // The colour again, with the hue and saturation that black and greys cannot carry.
    hsv: { h: 0, s: 0, v: 0 },
    brushes: Object.fromEntries(
      Object.entries(FIRST_BRUSHES).map(([tool, name]) => [tool, presetNamed(name)]),
    ),
    // What the artist has changed on each brush, by brush key, until it is reset.
    adjustments: {},
    fingerPaints: true,
  }),
  reducers: {
    toolsRestored(state, { payload: saved }) {
      Object.assign(state, saved);
      for (const tool of Object.keys(FIRST_BRUSHES)) {
        state.brushes[tool] = completeBrush(saved.brushes[tool]);
      }
    },
    toolChosen(state, { payload: tool }) {
      state.tool = tool;
    },
    colourChosen(state, { payload: hex }) {
      if (hex !== state.colour) state.hsv = hsvOfHex(hex, state.hsv);
      state.colour = hex;
    },
    hsvChanged(state, { payload: parts }) {
      Object.assign(state.hsv, parts);
      state.colour = hexOfHsv(state.hsv);
    },
    brushChosen(state, { payload: brush }) {
      state.tool = toolOfBrush(brush);
      state.brushes[state.tool] = { ...brush, ...state.adjustments[brushKey(brush)] };
    },
    brushAdjusted(state, { payload: settings }) {
      const brush = Object.assign(state.brushes[state.tool], settings);
      const key = brushKey(brush);
      state.adjustments[key] = { ...state.adjustments[key], ...settings };
    },
    brushReset(state, { payload: original }) {
      delete state.adjustments[brushKey(original)];
      state.brushes[toolOfBrush(original)] = original;
    },
    fingerPaintingToggled(state) {
      state.fingerPaints = !state.fingerPaints;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(customBrushRenamed, (state, { payload: { id, name } }) => {
        const brush = Object.values(state.brushes).find((held) => held.id === id);
        if (brush) brush.name = name;
      })
      .addCase(customBrushDeleted, (state, { payload: id }) => {
        delete state.adjustments[id];
        for (const [tool, name] of Object.entries(FIRST_BRUSHES)) {
          if (state.brushes[tool].id === id) {
            state.brushes[tool] = { ...presetNamed(name), ...state.adjustments[name] };
          }
        }
      }),
});

export const selectBrush = ({ tools: { brushes, tool } }) => brushes[tool];

export const {
  brushAdjusted,
  brushChosen,
  brushReset,
  colourChosen,
  fingerPaintingToggled,
  hsvChanged,
  toolChosen,
  toolsRestored,
} = tools.actions;
export default tools.reducer;
