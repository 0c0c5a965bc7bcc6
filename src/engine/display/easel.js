// The live picture: shows an artwork, and paints strokes onto its active layer frame by frame.
import { nextTask } from '../../utils/nextTask';
import { penWentDown, penWentUp } from '../../utils/penActivity';
import { breathe } from '../pacing';
import { canvasRect } from '../tiles/rects';
import { createLiveStroke } from './liveStroke';
import { createMosaic } from './mosaic';
import { createPaper } from './paper';
import { createRefresher } from './refresher';
import { createRehearsal } from './rehearsal';
import { isCrispAt } from './sampling';
import { createScene } from './scene';

export function createEasel(core, { width, onError }) {
  const { graphics } = core;
  const listeners = new Set();
  const mosaic = createMosaic(core, width);
  const refresher = createRefresher(core, { mosaic, onChange, onError });
  const paper = createPaper(graphics);
  let scene = null;
  let stroke = null;
  let rehearsal = null;
  let rehearsed = null; // how the rehearsal was last asked to look
  let isRehearsing = false;
  let isAllChanged = true;

  function dropRehearsal() {
    isAllChanged ||= rehearsal !== null;
    rehearsal?.dispose();
    rehearsal = null;
  }

  function onChange() {
    // A finished rehearsal stays up until the real tiles have caught up with it.
    if (rehearsal && !isRehearsing && (refresher.isCurrent() || !rehearsal.isReady))
      dropRehearsal();
    listeners.forEach((listener) => listener());
  }

  function rehearse(change) {
    if (rehearsal?.artwork !== scene.artwork || rehearsal.layerId !== change.layerId) {
      dropRehearsal();
      rehearsal = createRehearsal(core, scene.artwork, change.layerId);
      rehearsal.recorded.then(onChange, onError);
    }
    rehearsed = change;
  }

  function showChanges() {
    stroke.takeChanges(refresher.showLive);
    mosaic.endFrame();
  }

  async function finishStroke() {
    await stroke.lift();
    while (stroke.advance()) await breathe();
    showChanges();
    return stroke.result();
  }

  return {
    // `change` is `{ layerId, opacity, matrix }`, shown without being applied.
    show(artwork, activeId, change) {
      if (scene?.artwork !== artwork || scene.activeId !== activeId) {
        scene = createScene(core, artwork, activeId, scene);
        isAllChanged = true;
        refresher.show(scene);
      }
      isRehearsing = Boolean(change);
      if (change) rehearse(change);
      onChange();
    },

    // Paints a trace on the active layer. When the pen lifts, `commit` gets the layer's new tile map.
    async paint(trace, options, commit) {
      const { artwork, activeLayer: layer } = scene;
      let painted = null;
      dropRehearsal();
      stroke = createLiveStroke(core, { artwork, layer, trace, options, onLoaded: onChange });
      trace.onSamples = onChange;
      penWentDown();
      onChange();
      try {
        if (await trace.ended) painted = await finishStroke();
      } finally {
        stroke = null;
        penWentUp();
        refresher.endLive(painted, commit);
      }
    },

    // True while it wants another frame.
    frame(timeMs) {
      if (!stroke) return false;
      const hasMore = stroke.advance(timeMs);
      showChanges();
      return hasMore;
    },

    // `canvas` is transparent, and in canvas coordinates. `zoom` is device pixels per canvas pixel.
    draw(canvas, { zoom, visibleRect }) {
      if (!scene) return;
      const area = canvasRect(scene.artwork);
      refresher.prefer(visibleRect);
      canvas.save();
      canvas.clipRect(area, graphics.ClipOp.Intersect, false);
      if (rehearsal?.isReady) rehearsal.draw(canvas, rehearsed);
      else mosaic.draw(canvas, visibleRect ?? area, isCrispAt(zoom));
      paper.drawBehind(canvas, scene.artwork.paper, zoom);
      canvas.restore();
    },

    // Where a stroke has changed the picture since the last call, or null if more may have changed.
    takeChangedRects() {
      const rects = mosaic.takeChangedRects();
      const isStrokeAlone = stroke && !isAllChanged && !rehearsal;
      isAllChanged = false;
      return isStrokeAlone ? rects : null;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    isPainting: () => stroke !== null,

    // A promise while the stroke is waiting for tiles from storage.
    whenLoaded: () => stroke?.whenLoaded() ?? refresher.whenFetched(),

    // Resolves when the screen shows the latest change, flattened or not.
    async whenCurrent() {
      while (!refresher.isCurrent()) await nextTask();
    },

    // Resolves when every tile is flattened and ready for a stroke.
    whenSettled: () => Promise.all([refresher.whenIdle(), rehearsal?.recorded]),

    async dispose() {
      scene = null;
      listeners.clear();
      await Promise.all([refresher.stop(), rehearsal?.dispose()]);
      mosaic.dispose();
      paper.dispose();
    },
  };
}
