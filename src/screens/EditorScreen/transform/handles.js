// The transform tool's box and what dragging its parts does. Points are in canvas pixels, and
// `unit` is the size of one screen point in them.
import { clamp, degreesTowards, distance, midpoint, offsetTurned } from '../canvas/geometry';

const SNAP_STEP_DEGREES = 45;
const SNAP_WITHIN_DEGREES = 4;
// Two fingers never keep their gap exactly, and any scale but 1 would soften the picture.
const SNAP_WITHIN_SCALE = 0.04;
const SCALE_RANGE = [0.05, 20];
const GRAB_RADIUS = 24;
const KNOB_STALK = 36;
// Handles stand off from tiny content, so that they can be told apart and it can still be moved.
const SMALLEST_HALF_SIDE = 28;
const CORNER_SIGNS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

const centreOf = ({ bounds, dx, dy }) => ({
  x: bounds.x + bounds.width / 2 + dx,
  y: bounds.y + bounds.height / 2 + dy,
});

const halfSide = ({ bounds, scale }, side, unit) =>
  Math.max((bounds[side] * scale) / 2, SMALLEST_HALF_SIDE * unit);

/** Into (-180, 180]. */
const wrapDegrees = (degrees) => degrees - 360 * Math.ceil((degrees - 180) / 360);

export const isSnapped = (degrees) => degrees % SNAP_STEP_DEGREES === 0;

function snapDegrees(degrees) {
  const nearest = Math.round(degrees / SNAP_STEP_DEGREES) * SNAP_STEP_DEGREES;
  return wrapDegrees(Math.abs(degrees - nearest) <= SNAP_WITHIN_DEGREES ? nearest : degrees);
}

const snapScale = (scale) =>
  Math.abs(scale - 1) <= SNAP_WITHIN_SCALE ? 1 : clamp(scale, ...SCALE_RANGE);

/** The box's corners, and the turning knob on its stalk above the top edge. */
export function handlesOf(transform, unit) {
  const half = (side) => halfSide(transform, side, unit);
  const at = (x, y) => offsetTurned(centreOf(transform), { x, y }, transform.degrees);
  const corners = CORNER_SIGNS.map(([x, y]) => at(x * half('width'), y * half('height')));
  return {
    corners,
    stalk: midpoint(corners[0], corners[1]),
    knob: at(0, -half('height') - KNOB_STALK * unit),
  };
}

/** Whether a point is on the box or within a fingertip of it. */
export function isOnBox(transform, point, unit) {
  const centre = centreOf(transform);
  const arm = { x: point.x - centre.x, y: point.y - centre.y };
  const { x, y } = offsetTurned({ x: 0, y: 0 }, arm, -transform.degrees);
  const reach = (side) => halfSide(transform, side, unit) + GRAB_RADIUS * unit;
  return Math.abs(x) <= reach('width') && Math.abs(y) <= reach('height');
}

/** Returns the function from the pointer's place to the changed fields, for a drag from `grabbed`. */
export function startDrag(transform, grabbed, unit) {
  const centre = centreOf(transform);
  const { corners, knob } = handlesOf(transform, unit);
  const isGrabbed = (handle) => distance(handle, grabbed) <= GRAB_RADIUS * unit;
  if (isGrabbed(knob)) {
    const offset = transform.degrees - degreesTowards(centre, grabbed);
    return (point) => ({ degrees: snapDegrees(offset + degreesTowards(centre, point)) });
  }
  if (corners.some(isGrabbed)) {
    const scalePerPixel = transform.scale / distance(centre, grabbed);
    return (point) => ({ scale: snapScale(scalePerPixel * distance(centre, point)) });
  }
  // Moves are whole pixels, which lose nothing.
  return (point) => ({
    dx: Math.round(transform.dx + point.x - grabbed.x),
    dy: Math.round(transform.dy + point.y - grabbed.y),
  });
}

/** The changed fields that keep the content under two fingers. */
export function pinchTransform(transform, pinch) {
  const degrees = snapDegrees(transform.degrees + pinch.degrees);
  const scale = snapScale(transform.scale * pinch.scale);
  const centre = centreOf(transform);
  const grown = scale / transform.scale;
  const arm = { x: (centre.x - pinch.from.x) * grown, y: (centre.y - pinch.from.y) * grown };
  const moved = offsetTurned(pinch.to, arm, degrees - transform.degrees);
  return {
    degrees,
    scale,
    dx: Math.round(transform.dx + moved.x - centre.x),
    dy: Math.round(transform.dy + moved.y - centre.y),
  };
}

/** Mirrors as seen on screen. The content is mirrored before it is turned, so the turn reverses. */
export const mirrored = (transform, field) => ({
  [field]: !transform[field],
  degrees: wrapDegrees(0 - transform.degrees),
});

/** On to the next multiple of 45°, clockwise. */
export const turnedOneStep = ({ degrees }) => ({
  degrees: wrapDegrees((Math.floor(degrees / SNAP_STEP_DEGREES) + 1) * SNAP_STEP_DEGREES),
});
