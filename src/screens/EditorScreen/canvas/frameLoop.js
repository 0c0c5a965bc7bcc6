// Paints an easel's pending work and records it as one picture a frame, only while something changes.
import { getGraphics } from '../../../utils/graphics';

/**
 * `draw(canvas, stage)` records the scene in screen points. `getStage()` is null until there is
 * room to draw, and `getSurface()` gives the PictureSurface.
 */
export function createFrameLoop({ easel, getStage, getSurface, draw }) {
  let requestId = null;
  let unsubscribe = null;

  function present(stage, surface) {
    const { Skia } = getGraphics();
    const recorder = Skia.PictureRecorder();
    draw(recorder.beginRecording(), stage);
    const picture = recorder.finishRecordingAsPicture();
    surface.show(picture, stage);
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

  return {
    request,
    /** Returns the function that stops it. */
    start() {
      unsubscribe = easel.subscribe(request);
      request();
      return () => {
        unsubscribe();
        cancelAnimationFrame(requestId);
        unsubscribe = null;
        requestId = null;
      };
    },
  };
}
