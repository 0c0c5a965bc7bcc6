// The ring that shows the brush's size: under a hovering pen, and for a moment after a size change.
import { brushKey, selectBrush } from '../../../store/tools/slice';
import { drawRing } from './overlays';
import { centreOf } from './viewport';

const LINGER_MS = 900;

export function createSizeRing(store, requestFrame) {
  let hoverPoint = null;
  let lingering = null;

  function linger() {
    clearTimeout(lingering);
    lingering = setTimeout(() => {
      lingering = null;
      requestFrame();
    }, LINGER_MS);
    requestFrame();
  }

  return {
    hover(point) {
      if (point || hoverPoint) requestFrame();
      hoverPoint = point;
    },

    draw(canvas, stage, scale) {
      const centre = hoverPoint ?? (lingering && centreOf(stage));
      if (centre) drawRing(canvas, centre, selectBrush(store.getState()).size * scale);
    },

    /** Returns the function that stops it. */
    start() {
      let seen = selectBrush(store.getState());
      const unsubscribe = store.subscribe(() => {
        const brush = selectBrush(store.getState());
        if (brush.size !== seen.size && brushKey(brush) === brushKey(seen)) linger();
        seen = brush;
      });
      return () => {
        unsubscribe();
        clearTimeout(lingering);
      };
    },
  };
}
