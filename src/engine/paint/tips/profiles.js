// How a soft tip fades from its centre to its edge, as tables that all sizes share.
import { densityOf } from '../levels';
import { smoothstep } from '../maths';
import { createRecent } from '../recent';
import { OUTLINE } from './runs';

export const PROFILE_PEAK = 4095;
const CORE_STEPS = 64;
// Reaches two pixels past the smallest dab, whose outline is one pixel from its centre.
const PROFILE_LENGTH = 9 * OUTLINE + 2;

const remember = createRecent(128);

function buildProfile(coreSteps, flow) {
  const fade = 1 - coreSteps / CORE_STEPS;
  const scale = PROFILE_PEAK / densityOf(flow / 100);
  const profile = new Uint16Array(PROFILE_LENGTH);
  for (let step = 0; step < OUTLINE; step++) {
    // The softer the tip, the longer its skirt, so that piled-up dabs still show no edge.
    const alpha = smoothstep((1 - Math.sqrt(step / OUTLINE)) / fade) ** (1 + 0.6 * fade);
    profile[step] = Math.round(scale * densityOf((alpha * flow) / 100));
  }
  return profile;
}

/**
 * Returns `profileAt(radius)`: a dab's density, up to PROFILE_PEAK, by the squared distance from its
 * centre, which is OUTLINE half a pixel past its radius. Hardness is from 0 to 1 and flow in percent.
 * At 1% it is simply the tip's shape.
 */
export function createProfiles(hardness, flow) {
  const used = new Array(CORE_STEPS).fill(null);
  const find = (steps) => remember(steps * 101 + flow, () => buildProfile(steps, flow));
  return (radius) => {
    const steps = ((CORE_STEPS * Math.min(hardness * radius, radius - 0.5)) / (radius + 0.5)) | 0;
    return (used[steps] ??= find(steps));
  };
}
