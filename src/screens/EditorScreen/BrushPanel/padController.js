// Paints on the test pad, which shows one canvas pixel per screen pixel, as the canvas does at 100%.
import { colours } from '../../../constants/theme';
import { createScratchPad, presetNamed } from '../../../engine';
import { selectBrush } from '../../../store/tools/slice';
import { getGraphics } from '../../../utils/graphics';
import { drawEasel } from '../canvas/drawEasel';
import { createFrameLoop } from '../canvas/frameLoop';
import { createPointerMachine } from '../canvas/pointerMachine';
import { createSizeRing } from '../canvas/sizeRing';
import { toSample } from '../canvas/viewport';

const ignore = () => {};

/** Erasers and smudges show only on paint, so they are given a few bands of it. */
function layBands(pad, { width, height }) {
  const size = Math.round(Math.min(width / 10, height / 2));
  const brush = { ...presetNamed('Round brush'), size };
  colours.signInGradient.forEach((colour, index) => {
    const at = (y) => ({ x: width / 2 + (index - 1) * size, y, pressure: null, timeMs: 0 });
    pad.beginStroke({ brush, colour, pointer: 'mouse' }, at(0));
    pad.extendStroke([at(height)]);
    pad.endStroke();
    while (pad.frame(0));
  });
}

export function createPadController(store, stage, getSurface) {
  const size = {
    width: Math.ceil(stage.width * stage.pixelRatio),
    height: Math.ceil(stage.height * stage.pixelRatio),
  };
  const view = { x: 0, y: 0, scale: 1 / stage.pixelRatio };
  const pad = createScratchPad(getGraphics(), size);
  const loop = createFrameLoop({
    easel: pad,
    getStage: () => stage,
    getView: () => view,
    getSurface,
    draw(canvas) {
      drawEasel(canvas, pad, view, stage);
      ring.draw(canvas, stage, view.scale);
    },
  });
  const ring = createSizeRing(store, loop.redraw);

  const machine = createPointerMachine({
    fingerPaints: () => true,
    strokeStart(pointer) {
      const state = store.getState();
      const paint = { brush: selectBrush(state), colour: state.tools.colour };
      pad.beginStroke({ ...paint, pointer: pointer.type }, toSample(view, pointer));
    },
    strokeMove: (pointers) => pad.extendStroke(pointers.map((at) => toSample(view, at))),
    strokeEnd: () => pad.endStroke(),
    strokeCancel: () => pad.cancelStroke(),
    hover: ring.hover,
    pinchStart: ignore,
    pinchMove: ignore,
    tap: ignore,
  });

  function clear() {
    pad.clear();
    if (store.getState().tools.tool !== 'brush') layBands(pad, size);
  }

  clear();
  const stops = [loop.start(), ring.start(), () => pad.dispose()];
  return { machine, clear, redraw: loop.redraw, dispose: () => stops.forEach((stop) => stop()) };
}
