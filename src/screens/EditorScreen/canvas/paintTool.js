// One pointer with a brush, an eraser or a smudge in hand: it paints.
import {
  beginStroke,
  cancelStroke,
  endStroke,
  extendStroke,
  selectStrokeRefusal,
} from '../../../store/editor';
import { showToast } from '../../../store/toast';
import { toSample } from './viewport';

const EXPLAIN_AFTER_MS = 300;

/** The first finger of a pinch looks like a stroke, so the reason waits until it surely is one. */
function refusedStroke(dispatch, reason, startMs) {
  let isExplained = false;
  function explain() {
    if (!isExplained) dispatch(showToast(reason));
    isExplained = true;
  }
  return {
    move: ([pointer]) => pointer.timeMs - startMs > EXPLAIN_AFTER_MS && explain(),
    end: explain,
    cancel() {},
  };
}

export function startPainting({ dispatch, getState }, camera, pointer) {
  const reason = selectStrokeRefusal(getState());
  if (reason) return refusedStroke(dispatch, reason, pointer.timeMs);
  dispatch(beginStroke(toSample(camera.view, pointer), pointer.type));
  return {
    move: (pointers) => dispatch(extendStroke(pointers.map((at) => toSample(camera.view, at)))),
    end: () => dispatch(endStroke()),
    cancel: () => dispatch(cancelStroke()),
  };
}
