// Where the paper lies on screen: screen point = canvas pixel × view.scale + (view.x, view.y).
// A stage is { width, height, pixelRatio, margin: { x, y }, paper: { width, height } }.
import { clamp } from './geometry';

const MIN_ZOOM = 0.1;
const MAX_ZOOM = 8;
const ALWAYS_IN_VIEW = 64;

/** Device pixels per canvas pixel: 1 is "100%". */
export const zoomOf = (view, stage) => view.scale * stage.pixelRatio;

export const toCanvas = (view, { x, y }) => ({
  x: (x - view.x) / view.scale,
  y: (y - view.y) / view.scale,
});

export const toScreen = (view, { x, y }) => ({
  x: x * view.scale + view.x,
  y: y * view.scale + view.y,
});

export const centreOf = ({ width, height }) => ({ x: width / 2, y: height / 2 });

export const visibleRect = (view, { x = 0, y = 0, width, height }) => ({
  ...toCanvas(view, { x, y }),
  width: width / view.scale,
  height: height / view.scale,
});

/** The left, top, right and bottom of the whole device pixels that show a part of the canvas. */
export function devicePixelsUnder(view, { pixelRatio }, { x, y, width, height }) {
  const corner = (point, round) => {
    const shown = toScreen(view, point);
    return [round(shown.x * pixelRatio), round(shown.y * pixelRatio)];
  };
  return [...corner({ x, y }, Math.floor), ...corner({ x: x + width, y: y + height }, Math.ceil)];
}

/** A pointer as the engine takes it. */
export const toSample = (view, pointer) => ({
  ...toCanvas(view, pointer),
  pressure: pointer.pressure,
  timeMs: pointer.timeMs,
  tiltX: pointer.tiltX,
  tiltY: pointer.tiltY,
});

function fittingScale({ width, height, margin, paper, pixelRatio }) {
  const room = (side, gap) => Math.max(side - 2 * gap, side / 2);
  return Math.min(
    room(width, margin.x) / paper.width,
    room(height, margin.y) / paper.height,
    MAX_ZOOM / pixelRatio,
  );
}

/** Puts a canvas pixel under a screen point, as far as the limits on zoom and pan allow. */
function pin(stage, canvasPoint, screenPoint, wantedScale) {
  const { pixelRatio, paper } = stage;
  // On a coarse screen the largest paper only fits below the usual floor.
  const floor = Math.min(MIN_ZOOM / pixelRatio, fittingScale(stage));
  const scale = clamp(wantedScale, floor, MAX_ZOOM / pixelRatio);
  const place = (axis, side) => {
    const shown = paper[side] * scale;
    const kept = Math.min(ALWAYS_IN_VIEW, shown, stage[side]);
    const offset = screenPoint[axis] - canvasPoint[axis] * scale;
    // Whole device pixels keep the picture sharp at 100%.
    return Math.round(clamp(offset, kept - shown, stage[side] - kept) * pixelRatio) / pixelRatio;
  };
  return { x: place('x', 'width'), y: place('y', 'height'), scale };
}

export const fitted = (stage) =>
  pin(stage, centreOf(stage.paper), centreOf(stage), fittingScale(stage));

/** The view after the fingers' centre went `from` → `to` and their gap grew by `scale`. */
export const pinched = (view, stage, { from, to, scale }) =>
  pin(stage, toCanvas(view, from), to, view.scale * scale);

/** Keeps the same part of the picture in the middle when the stage changes size. */
export const restaged = (view, before, after) =>
  pin(after, toCanvas(view, centreOf(before)), centreOf(after), view.scale);
