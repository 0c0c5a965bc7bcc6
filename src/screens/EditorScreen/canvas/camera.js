// Holds the current view of the paper, outside React, and tells when it changes.
import { centreOf, fitted, pinched, restaged } from './viewport';

export function createCamera(onChange) {
  // Until the artist zooms or pans, the paper follows the room that it has.
  let isFitted = true;

  function show(view, fits) {
    camera.view = view;
    isFitted = fits;
    onChange();
  }

  const camera = {
    stage: null,
    view: null,

    setStage(stage) {
      const before = camera.stage;
      camera.stage = stage;
      show(isFitted ? fitted(stage) : restaged(camera.view, before, stage), isFitted);
    },

    fit: () => show(fitted(camera.stage), true),

    zoomBy: (scale, about = centreOf(camera.stage)) =>
      camera.startPinch()({ from: about, to: about, scale }),

    /** Returns the function that follows the pinch. */
    startPinch() {
      const { view } = camera;
      return (pinch) => show(pinched(view, camera.stage, pinch), false);
    },
  };
  return camera;
}
