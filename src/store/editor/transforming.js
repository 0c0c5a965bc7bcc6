// The transform tool. Until it is confirmed the easel only previews it, so it resamples once.
import { UNMOVED } from '../../engine';
import { applyTransform, editing } from './editing';
import { pixelRefusalOf } from './selectors';
import { editorActions } from './slice';
import { reading, refuseIf } from './turns';

export const beginTransform = () =>
  editing(async ({ dispatch, engine, layer }) => {
    refuseIf(pixelRefusalOf(layer));
    const bounds = await engine.contentBounds(layer);
    refuseIf(!bounds && `“${layer.name}” is empty, so there is nothing to transform`);
    dispatch(editorActions.transformStarted({ ...UNMOVED, bounds }));
  });

// A refused transform stays in hand, so that it can be brought back within reach.
export const confirmTransform = () =>
  reading((context) => applyTransform(context, { keepsStep: true }));
