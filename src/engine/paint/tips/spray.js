// A spray can: each dab throws specks over its disc, most of them near the middle.
import { hashOf, lerp, randomAt } from '../maths';
import { createDabber } from './soft';

// The share of its disc that one dab covers.
const COVER_PER_DAB = 0.045;
const MOST_SPECKS = 4000;
const FEWEST_FIRST_SPECKS = 6;
const SPECK_WORK = 60;

export function createSprayTip(surface, brush, seed) {
  const addDab = createDabber(surface, 1, brush.flow);
  const largestSpeck = 0.7 + brush.size / 160;
  const speckArea = Math.PI * lerp(0.5, largestSpeck, 0.4) ** 2;
  const focus = lerp(2.5, 1, brush.hardness / 100);

  function stamp(state, dab, weight) {
    const dabSeed = hashOf(seed, state.count);
    const area = Math.PI * dab.radius * dab.radius;
    const wanted = (COVER_PER_DAB * area * weight * dab.amount * dab.load) / speckArea;
    const fewest = state.count === 0 ? Math.min(FEWEST_FIRST_SPECKS, dab.radius) : 0;
    const count = Math.min(
      MOST_SPECKS,
      Math.max(fewest, Math.floor(wanted + randomAt(dabSeed, -1))),
    );
    for (let speck = 0; speck < count; speck++) {
      const bits = hashOf(dabSeed, speck);
      const turn = ((bits & 4095) / 2048) * Math.PI;
      const radius = lerp(0.5, largestSpeck, (((bits >> 12) & 255) / 255) ** 3);
      // With a focus of 1 the specks lie evenly. Above it they thin out as (1 - r²)^(focus - 1).
      const share = Math.sqrt(1 - (1 - (bits >>> 20) / 4096) ** (1 / focus));
      const away = share * Math.max(0, dab.radius - radius);
      addDab({ x: dab.x + away * Math.cos(turn), y: dab.y + away * Math.sin(turn), radius }, 1);
    }
    surface.work += count * SPECK_WORK;
  }

  return { stamp, closestSpacing: 0.08 };
}
