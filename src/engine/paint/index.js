// One stroke, painted frame by frame into its own working copies of a layer's tiles.
import { BRUSH_SETTINGS, completeBrush } from '../../../rules/brush';
import { createDynamics, taperLength } from '../brushes/dynamics';
import { createPath } from '../input';
import { hashOf } from './maths';
import { createMedium, reachOf } from './medium';
import { StrokeState } from './StrokeState';

// What one `advance` may paint, in pixels of a plain dab. It is no time, so any machine paints alike.
const WORK_PER_ADVANCE = 240000;
const POINT_WORK = 30;
// A pen that has been silent for this long is being held still.
const HELD_AFTER_MS = 50;
// The exact tail of a quick stroke costs as much as the rest of the frame, and is gone by the next.
// It is drawn with fewer dabs, straight if it is short, and as a single mark if the brush is wide.
const SKETCHED_FROM_SPEED = 0.6;
const LONGEST_STRAIGHT_TAIL_PX = 64;
const WIDE_RADIUS = 16;
const ROUNDING = 0.001;

/** A brush in which every setting that its kind does not obey has its default. */
function effectiveBrush(partial) {
  const brush = completeBrush(partial);
  for (const setting of BRUSH_SETTINGS) {
    if (!setting.kinds.includes(brush.kind)) brush[setting.key] = setting.default;
  }
  return brush;
}

/**
 * `readTile(key)` gives the layer's tile, or undefined, and is never written to. `tiles` holds the stroke's
 * own copy of each tile that it changed, in bytes from `newPixels()`. The final pixels depend on the
 * samples alone, and not on how they were spread over calls.
 */
export function createStroke({ brush: settings, pointer, seed = 0, ...options }) {
  const brush = effectiveBrush(settings);
  const path = createPath({ smoothing: brush.smoothing, pointer });
  const dabAt = createDynamics(brush);
  const taperPx = taperLength(brush);
  const tiles = new Map();
  // Where painting stood at each of the surface's checkpoints, from which the end can be painted again.
  const restarts = [];
  const tailState = new StrokeState();

  let medium = null;
  let state = new StrokeState();
  let nextPoint = 0;
  let strokeLength = Infinity;
  let heldUntilMs;
  let hasTail = false;
  let isTailStale = false;
  let isTailSketched = false;
  let isLifted = false;
  let isRetapering = false;
  let isDone = false;

  const paintedLength = () => path.points[nextPoint - 1]?.distance ?? 0;
  const dabOf = (point) => dabAt(point, path.hasPressure(), strokeLength);

  /** Keeps a checkpoint one taper back, or at the start while the two tapers could still meet. */
  function keepRestart() {
    const distance = paintedLength();
    if (restarts.length > 0 && distance - restarts[restarts.length - 1].distance < taperPx / 2)
      return;
    restarts.push({ distance, nextPoint, state: new StrokeState().copy(state) });
    medium.surface.addCheckpoint();
    while (distance >= 2 * taperPx && restarts[1].distance <= distance - taperPx) {
      restarts.shift();
      medium.surface.dropOldestCheckpoint();
    }
  }

  /** Now that the end is known, takes back what must be painted thinner. */
  function rewindForTaper() {
    const keptLength = strokeLength < 2 * taperPx ? -1 : strokeLength - taperPx;
    while (restarts.length > 0 && paintedLength() > keptLength) {
      ({ state, nextPoint } = restarts.pop());
      medium.surface.rollBack();
      isRetapering = true;
    }
  }

  function removeTail() {
    if (hasTail) medium.surface.rollBack();
    hasTail = false;
  }

  /** Paints the part of the path that is final. True once it has all been painted. */
  function paintSettled() {
    const { surface } = medium;
    surface.work = 0;
    while (nextPoint < path.points.length) {
      if (surface.work >= WORK_PER_ADVANCE) return false;
      if (taperPx && !isLifted) keepRestart();
      const point = path.points[nextPoint++];
      medium.follow(state, dabOf(point), point.reachedPen);
      surface.work += POINT_WORK;
    }
    return true;
  }

  function isPainted({ distance, timeMs }) {
    const last = path.points[nextPoint - 1];
    const isSamePoint = distance - last.distance < ROUNDING && timeMs - last.timeMs < ROUNDING;
    return isSamePoint && medium.isCaughtUp(state);
  }

  /** Paints on to the pen, in a way that the next frame takes back. */
  function paintTail(isMoving) {
    const { surface } = medium;
    const penPoint = isMoving && nextPoint > 0 ? path.pen() : null;
    isTailSketched = penPoint !== null && penPoint.speed >= SKETCHED_FROM_SPEED;
    const gap = isTailSketched ? penPoint.distance - paintedLength() : Infinity;
    if (isTailSketched && isPainted(penPoint)) return;
    const pen = isTailSketched && dabOf(penPoint);
    const isUnderBrush = isTailSketched && pen.radius >= Math.max(WIDE_RADIUS, gap);
    if (isUnderBrush && pen.radius > medium.widestSketch) return;

    tailState.copy(state);
    tailState.isSketch = isTailSketched;
    surface.addCheckpoint();
    hasTail = true;
    if (isUnderBrush) return medium.sketchTo(tailState, pen);

    const tail = gap <= LONGEST_STRAIGHT_TAIL_PX ? [penPoint] : path.tail(heldUntilMs);
    const limit = surface.work + WORK_PER_ADVANCE;
    for (const point of tail) {
      if (surface.work < limit) medium.follow(tailState, dabOf(point));
    }
    medium.finish(tailState);
  }

  function advanceLifted() {
    if (!paintSettled()) {
      // Half of a new taper would look like a flicker, so the old end stays on show meanwhile.
      if (!isRetapering) medium.present();
      return true;
    }
    medium.finish(state);
    medium.present();
    medium.surface.release();
    isDone = true;
    return false;
  }

  function advanceDown(timeMs) {
    const isMoving = timeMs - path.latestMs() <= HELD_AFTER_MS;
    if (!isMoving && brush.buildUp) heldUntilMs = timeMs;
    if (isTailStale || (!isMoving && (isTailSketched || brush.buildUp))) {
      removeTail();
      isTailStale = !paintSettled();
      if (!isTailStale) paintTail(isMoving);
      medium.present();
    }
    return isTailStale || isTailSketched || brush.buildUp > 0;
  }

  return {
    tiles,
    reach: reachOf(brush),

    add(samples) {
      if (isLifted || samples.length === 0) return;
      if (!medium) {
        const patternSeed = hashOf(Math.round(samples[0].x), Math.round(samples[0].y)) >>> 8;
        medium = createMedium({ ...options, brush, seed, patternSeed, results: tiles });
      }
      path.add(samples);
      heldUntilMs = undefined;
      isTailStale = true;
    },

    end() {
      if (isLifted) return;
      isLifted = true;
      isDone = !medium;
      if (isDone) return;
      path.end(heldUntilMs);
      strokeLength = path.points[path.points.length - 1]?.distance ?? 0;
      removeTail();
      rewindForTaper();
    },

    /** Paints a bounded amount. True while more remains, or while a held brush is still building. */
    advance(timeMs) {
      if (isDone || !medium) return false;
      return isLifted ? advanceLifted() : advanceDown(timeMs);
    },

    /** Calls `visit(key, pixels, top, bottom)` with the rows of each tile that changed since the last call. */
    takeChanges(visit) {
      medium?.surface.takeChanges(visit);
    },
  };
}
