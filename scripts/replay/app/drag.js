// Drags the selected layer's opacity or transform as a finger would, and lets go without applying it.
import * as editor from '../../../src/store/editor';
import { getGraphics } from '../../../src/utils/graphics';

const FRAMES = 60;
// A phone that shows the whole canvas.
const SCREEN_PIXELS = 1080;

const DRAGS = {
  opacity: {
    moveTo: (share, { id }) => editor.previewLayer({ id, opacity: Math.round(10 + 40 * share) }),
    end: ({ id, opacity }) => editor.previewLayer({ id, opacity }),
  },
  transform: {
    begin: editor.beginTransform,
    moveTo: (share) => editor.transformChanged({ dx: 100 * share, degrees: 30 * share }),
    end: () => editor.cancelTransform(),
  },
};

export const DRAG_KINDS = Object.keys(DRAGS);

// What the screen does for a frame, up to where the graphics chip takes over.
function recordFrame(easel, { width, height }) {
  const whole = { x: 0, y: 0, width, height };
  const recorder = getGraphics().Skia.PictureRecorder();
  easel.draw(recorder.beginRecording(whole), { zoom: SCREEN_PIXELS / width, visibleRect: whole });
  recorder.finishRecordingAsPicture().dispose();
  recorder.dispose();
}

export async function replayDrag({ of }, { dispatch, editor: current }) {
  const { begin, moveTo, end } = DRAGS[of];
  const { artwork, selectedLayerId } = current();
  const layer = artwork.layers.find(({ id }) => id === selectedLayerId);
  const easel = dispatch(editor.getEasel());
  const startMs = performance.now();
  const begun = begin && (await dispatch(begin()));
  if (begun?.refused) return begun;
  dispatch(moveTo(0, layer));
  await easel.whenSettled();
  const readyMs = performance.now() - startMs;

  const frames = Array.from({ length: FRAMES }, (_, index) => {
    const frameStartMs = performance.now();
    dispatch(moveTo((index + 1) / FRAMES, layer));
    recordFrame(easel, artwork);
    return performance.now() - frameStartMs;
  });
  dispatch(end(layer));
  return { readyMs, frames };
}
