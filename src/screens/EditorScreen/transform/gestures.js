// Drags and pinches while the transform box is up.
import { transformChanged } from '../../../store/editor';
import { drawTransformBox } from '../canvas/overlays';
import { toCanvas, toScreen } from '../canvas/viewport';
import { tick } from '../haptics';
import { handlesOf, isOnBox, isSnapped, pinchTransform, startDrag } from './handles';

const change = (fields) => (dispatch, getState) => {
  const { transform } = getState().editor;
  if (!transform) return;
  if (isSnapped(fields.degrees) && fields.degrees !== transform.degrees) tick();
  dispatch(transformChanged(fields));
};

export function startTransformDrag({ dispatch }, { view }, pointer, transform) {
  const follow = startDrag(transform, toCanvas(view, pointer), 1 / view.scale);
  const { dx, dy, degrees, scale } = transform;
  return {
    move: (pointers) => dispatch(change(follow(toCanvas(view, pointers[pointers.length - 1])))),
    end() {},
    cancel: () => dispatch(change({ dx, dy, degrees, scale })),
  };
}

/** The function that follows a pinch on the box. Off the box it is null, and the pinch zooms. */
export function startTransformPinch({ dispatch }, { view }, centre, transform) {
  if (!isOnBox(transform, toCanvas(view, centre), 1 / view.scale)) return null;
  return (pinch) => {
    const onCanvas = { ...pinch, from: toCanvas(view, pinch.from), to: toCanvas(view, pinch.to) };
    dispatch(change(pinchTransform(transform, onCanvas)));
  };
}

export function drawHandles(canvas, view, transform) {
  const { corners, stalk, knob } = handlesOf(transform, 1 / view.scale);
  const place = (point) => toScreen(view, point);
  drawTransformBox(canvas, { corners: corners.map(place), stalk: place(stalk), knob: place(knob) });
}
