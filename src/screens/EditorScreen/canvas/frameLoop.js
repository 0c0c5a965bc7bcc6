// Paints an easel's pending work and records it as one picture a frame, only while something changes.
import { getGraphics } from '../../../utils/graphics';
import { devicePixelsUnder } from './viewport';

/**
 * `draw(canvas, stage)` records the scene in screen points. `getStage()` is null until there is
 * room to draw, `getView()` gives the easel's place in it, and `getSurface()` the PictureSurface.
 */
export function createFrameLoop({ easel, getStage, getView, getSurface, draw }) {
  let requestId = null;
  let unsubscribe = null;
  let isAllChanged = true;

  function takeChangedAreas(stage) {
    const rects = easel.takeChangedRects();
    const areas = isAllChanged
      ? null
      : rects?.map((rect) => devicePixelsUnder(getView(), stage, rect));
    isAllChanged = false;
    return areas;
  }

  function present(stage, surface) {
    const { Skia } = getGraphics();
    const recorder = Skia.PictureRecorder();
    draw(recorder.beginRecording(), stage);
    const picture = recorder.finishRecordingAsPicture();
    surface.show(picture, stage, takeChangedAreas(stage));
    picture.dispose();
    recorder.dispose();
  }

  function runFrame() {
    const wantsAnother = easel.frame(performance.now());
    // Cleared only now, so that the easel reporting its own work does not cost a second frame.
    requestId = null;
    const stage = getStage();
    const surface = getSurface();
    if (stage && surface) present(stage, surface);
    if (wantsAnother) request();
  }

  function request() {
    if (unsubscribe) requestId ??= requestAnimationFrame(runFrame);
  }

  function redraw() {
    isAllChanged = true;
    request();
  }

  return {
    /** Call this when anything but the easel has changed. */
    redraw,
    /** Returns the function that stops it. */
    start() {
      unsubscribe = easel.subscribe(request);
      redraw();
      return () => {
        unsubscribe();
        cancelAnimationFrame(requestId);
        unsubscribe = null;
        requestId = null;
      };
    },
  };
}
