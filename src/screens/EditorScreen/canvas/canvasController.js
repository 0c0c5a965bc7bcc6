// Joins pointers, the view and the easel, all outside React, so that a move costs no render.
import { redo, undo } from '../../../store/editor';
import { drawHandles, startTransformDrag, startTransformPinch } from '../transform/gestures';
import { createCamera } from './camera';
import { drawEasel } from './drawEasel';
import { startPicking } from './eyeDropper';
import { createFrameLoop } from './frameLoop';
import { drawPaperEdge } from './overlays';
import { startPainting } from './paintTool';
import { createPointerMachine } from './pointerMachine';
import { createSizeRing } from './sizeRing';
import { zoomOf } from './viewport';

const TAP_ACTIONS = { 2: undo, 3: redo };

/** `screen` gives getSurface() and isPicking(), and takes onZoom, onLoupe and onPicked. */
export function createCanvasController(store, easel, screen) {
  const getTransform = () => store.getState().editor.transform;
  const isPainting = () => !getTransform() && !screen.isPicking();
  // What the one pointer that is down does: { move, end, cancel } and perhaps draw.
  let drag = null;
  let followPinch = null;

  const loop = createFrameLoop({
    easel,
    getStage: () => camera.stage,
    getView: () => camera.view,
    getSurface: screen.getSurface,
    draw(canvas, stage) {
      const { view } = camera;
      drawEasel(canvas, easel, view, stage);
      drawPaperEdge(canvas, view, stage.paper);
      if (getTransform()) drawHandles(canvas, view, getTransform());
      if (isPainting()) ring.draw(canvas, stage, view.scale);
      drag?.draw?.(canvas);
    },
  });
  const ring = createSizeRing(store, loop.redraw);
  const camera = createCamera(() => {
    screen.onZoom(zoomOf(camera.view, camera.stage));
    loop.redraw();
  });

  function startDrag(pointer) {
    if (getTransform()) return startTransformDrag(store, camera, pointer, getTransform());
    if (!screen.isPicking()) return startPainting(store, camera, pointer);
    const onLoupe = (loupe) => {
      screen.onLoupe(loupe);
      loop.redraw();
    };
    return startPicking(store, camera, pointer, { easel, onLoupe, onPicked: screen.onPicked });
  }

  const finishDrag = (how) => () => {
    drag[how]();
    drag = null;
  };

  const machine = createPointerMachine({
    fingerPaints: () => store.getState().tools.fingerPaints || !isPainting(),
    strokeStart(pointer) {
      drag = startDrag(pointer);
    },
    strokeMove: (pointers) => drag.move(pointers),
    strokeEnd: finishDrag('end'),
    strokeCancel: finishDrag('cancel'),
    pinchStart({ centre, fingers }) {
      const transform = fingers > 1 && getTransform();
      followPinch =
        (transform && startTransformPinch(store, camera, centre, transform)) || camera.startPinch();
    },
    pinchMove: (pinch) => followPinch(pinch),
    tap: (fingers) => fingers in TAP_ACTIONS && store.dispatch(TAP_ACTIONS[fingers]()),
    hover: ring.hover,
  });

  function redrawWithTransform() {
    let seen = getTransform();
    return store.subscribe(() => {
      if (getTransform() !== seen) loop.redraw();
      seen = getTransform();
    });
  }

  return {
    machine,
    camera,
    redraw: loop.redraw,
    /** Returns the function that stops it. */
    start() {
      const stops = [loop.start(), ring.start(), redrawWithTransform()];
      return () => stops.forEach((stop) => stop());
    },
  };
}
