// How pressure, tilt, speed and the place along the stroke set the size and strength of a dab.
import { clamp01, smoothstep } from '../paint/maths';

const THINNEST_SHARE = 0.1;
const LONGEST_TAPER_PX = 320;
const WIDEST_DAB_PX = 480;
// A pen held for writing leans up to about 35°. Past that it starts to shade with its side.
const UPRIGHT_LEAN = 35;
const FLAT_LEAN = 65;
const MOST_TILT_GROWTH = 3;
// At this many pixels a millisecond, speed has half of its effect.
const BRISK_SPEED = 1.8;
// A finger cannot press lightly, so a brush that answers to speed never gives it the densest paint.
const FINGER_FLOW_LOSS = 0.3;

/** How far from each end of a stroke the taper reaches. */
export const taperLength = ({ taper, size }) =>
  Math.min(LONGEST_TAPER_PX, (taper / 100) * (5 * size + 30));

/** The radius of the largest dab that a brush can make. */
export const largestRadius = ({ size, tiltSize }) =>
  Math.min(WIDEST_DAB_PX, size * (1 + (MOST_TILT_GROWTH * tiltSize) / 100)) / 2;

/** The share of its width that a stroke keeps at `distance`. Short strokes taper less, taps not at all. */
function createTaper(brush) {
  const fullLength = taperLength(brush);
  const narrowing = 1 - 0.6 * (1 - brush.taper / 100) ** 2;
  const shortStroke = 2 * Math.min(brush.size, fullLength);
  return (distance, strokeLength) => {
    const length = Math.min(fullLength, strokeLength / 2);
    const fromEnd = Math.min(distance, strokeLength - distance);
    if (fromEnd >= length) return 1;
    return 1 - narrowing * Math.min(1, strokeLength / shortStroke) * (1 - fromEnd / length) ** 2;
  };
}

/**
 * Returns `dabAt(point, hasPressure, strokeLength)`, where the length is Infinity until the pen lifts.
 * A dab has a `radius` of at least half a pixel, an `amount` (0 to 1) that scales its flow, and a `load`
 * (0 to 1) of paint left on the brush.
 */
export function createDynamics(brush) {
  const exponent = 2 ** (brush.pressureCurve / 50 - 1);
  const speedEffect = brush.speed / 100;
  const taperAt = createTaper(brush);
  const dryingPerPx = brush.dryOut / 100 / (500 + brush.size);

  return (point, hasPressure, strokeLength) => {
    const { x, y, distance, timeMs, speed, lean } = point;
    const haste = (speed * speed) / (speed * speed + BRISK_SPEED * BRISK_SPEED);
    const force = (hasPressure ? point.pressure : 1 - speedEffect * haste) ** exponent;
    const flowForce = hasPressure ? force : force * (1 - FINGER_FLOW_LOSS * speedEffect);
    const side =
      lean > UPRIGHT_LEAN ? smoothstep((lean - UPRIGHT_LEAN) / (FLAT_LEAN - UPRIGHT_LEAN)) : 0;
    const spread = 1 + (MOST_TILT_GROWTH * side * brush.tiltSize) / 100;

    const pressed = Math.max(THINNEST_SHARE, 1 - (brush.pressureSize / 100) * (1 - force));
    const body = Math.min(WIDEST_DAB_PX, brush.size * pressed * spread);
    const width = Math.max(Math.min(1, body), body * taperAt(distance, strokeLength));
    const flow = Math.max(THINNEST_SHARE, 1 - (brush.pressureFlow / 100) * (1 - flowForce));
    return {
      x,
      y,
      distance,
      timeMs,
      radius: Math.max(1, width) / 2,
      // A line thinner than a pixel is drawn one pixel wide, and fainter.
      amount: (flow * clamp01(width)) / Math.sqrt(spread),
      load: dryingPerPx ? Math.exp(-distance * dryingPerPx) : 1,
    };
  };
}
