// Strokes, undo and redo, and the eye dropper. A stroke dispatches nothing until it ends.
import { createTrace } from '../../engine';
import { colourChosen, selectBrush } from '../tools/slice';
import { changeSelected, editing } from './editing';
import { editRefusalOf, pixelRefusalOf } from './selectors';
import { editorActions } from './slice';
import { reading, refuseIf, runtimeOf } from './turns';

export const getEasel = () => (dispatch, getState, extra) => runtimeOf(extra).open?.easel;

// Resolves when the stroke is in the history, or was cancelled or refused.
export const beginStroke = (sample, pointer) => (dispatch, getState, extra) => {
  const runtime = runtimeOf(extra);
  const state = getState();
  const options = { brush: selectBrush(state), colour: state.tools.colour, pointer };
  const trace = createTrace(sample);
  runtime.trace?.lift();
  runtime.trace = trace;
  trace.painted = dispatch(
    editing((context) => {
      refuseIf(pixelRefusalOf(context.layer));
      const seed = runtime.open.strokeCount++;
      return context.easel.paint(trace, { ...options, seed }, (tiles) =>
        changeSelected(context, { tiles }),
      );
    }),
  );
  return trace.painted;
};

export const extendStroke = (samples) => (dispatch, getState, extra) =>
  runtimeOf(extra).trace?.extend(samples);

const ending = (how) => () => (dispatch, getState, extra) => {
  const runtime = runtimeOf(extra);
  const { trace } = runtime;
  runtime.trace = null;
  trace?.[how]();
  return trace?.painted;
};

export const endStroke = ending('lift');
export const cancelStroke = ending('cancel');

const travelling = (steps, action, nothingMessage) => () =>
  reading(({ dispatch, current }) => {
    refuseIf(editRefusalOf(current()));
    if (current().transform) return void dispatch(editorActions.cancelTransform());
    refuseIf(current()[steps].length === 0 && nothingMessage);
    dispatch(action());
  });

export const undo = travelling('past', editorActions.undone, 'Nothing to undo');
export const redo = travelling('future', editorActions.redone, 'Nothing to redo');

function colourUnder({ engine, current }, { x, y }) {
  const { artwork } = current();
  const isOnCanvas = x >= 0 && y >= 0 && x < artwork.width && y < artwork.height;
  return isOnCanvas ? engine.colourAt(artwork, x, y) : null;
}

// `hex` is null off the canvas, and where there is neither paint nor paper.
export const sampleColour = (point) =>
  reading(async (context) => ({ hex: await colourUnder(context, point) }));

export const pickColour = (point) =>
  reading(async (context) => {
    const hex = await colourUnder(context, point);
    refuseIf(!hex && 'There is no colour there to pick');
    context.dispatch(colourChosen(hex));
    return { hex };
  });
