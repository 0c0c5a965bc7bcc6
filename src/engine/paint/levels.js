// Lookup tables from the ink on a pixel to the level, 0 to 255, at which paint shows there.
//
// Ink is a 16-bit number with one of two meanings. Solid shapes keep the greatest depth of a pixel
// inside them. Everything else adds up optical density, so that dabs of alpha a and b, which have
// densities -ln(1 - a) and -ln(1 - b), cover as if one lay over the other, however faint they are.
import { clamp01, lerp, smoothstep } from './maths';
import { createRecent } from './recent';

export const FULL_INK = 65535;
export const INK_PER_DENSITY = 8192;
// Enough to round to an alpha of 255.
const OPAQUE_DENSITY = 7;

const PLAIN_INK_SHIFT = 4;
const TEXTURED_INK_SHIFT = 7;
const TEXTURE_LEVELS = 32;

const remember = createRecent(12);

export const densityOf = (alpha) => Math.min(OPAQUE_DENSITY, -Math.log(1 - alpha));

/** How far in from the edge the rim of a wash reaches. */
export const rimWidth = ({ size }) => Math.min(16, 2.2 + size * 0.12, 1 + size * 0.3);

/** Light paint catches only the peaks of the paper, and heavier paint reaches down into its valleys. */
function grained(cover, height, grain) {
  const reach = cover ** 0.75;
  const caught = smoothstep((reach * 1.6 - (1 - height)) / 0.75);
  return lerp(cover, caught * lerp(0.4, 1, reach), grain);
}

/** A wash is thin and uneven in the middle, and pigment gathers where it ends. `inside` is 0 there. */
function washed(inside, pigment, wetEdge) {
  const middle = lerp(0.24, 0.52, pigment);
  const rim = lerp(0.72, 0.86, pigment);
  return lerp(1, lerp(middle, rim, (1 - inside) ** 1.9), wetEdge);
}

function createResponse(brush, isSolid) {
  const grain = brush.grain / 100;
  const wetEdge = brush.wetEdge / 100;
  const rim = rimWidth(brush);
  // The rim is at its densest until this far in, so that a whole pixel of it always shows.
  const crest = Math.min(1.7, rim / 2);
  // Paint that flows slowly has no wet edge to speak of: it is all middle.
  const rimless = isSolid ? 0 : 1 - brush.flow / 100;

  return (ink, texture) => {
    let inside = ink;
    let cover = isSolid ? ink : 1 - Math.exp((-ink * FULL_INK) / INK_PER_DENSITY);
    if (wetEdge && isSolid) {
      // The water stops short where the paper resists it, which makes the outline wander.
      const shortfall = 0.3 * wetEdge * (1 - texture) * clamp01(rim / 4 - 0.4);
      const depth = (ink - shortfall) * rim;
      cover = clamp01(depth);
      inside = clamp01((depth - crest) / (rim * (1 - shortfall) - crest));
    }
    if (grain)
      cover = grained(isSolid ? cover * (1 - 0.5 * grain) : cover, texture, Math.sqrt(grain));
    return wetEdge ? cover * washed(lerp(inside, 1, rimless), texture, wetEdge) : cover;
  };
}

function buildTable(brush, isSolid, inkShift, textureLevels) {
  const response = createResponse(brush, isSolid);
  const lastStep = FULL_INK >> inkShift;
  const cap = (255 * brush.opacity) / 100;
  const table = new Uint8Array((lastStep + 1) * textureLevels);
  for (let step = 1, index = textureLevels; step <= lastStep; step++) {
    for (let texture = 0; texture < textureLevels; texture++) {
      const alpha = response(step / lastStep, (texture + 0.5) / textureLevels);
      // Density never quite reaches 1, so whatever would round to opaque counts as the full cap.
      table[index++] = Math.round(alpha > 0.998 ? cap : alpha * cap);
    }
  }
  return table;
}

/** With no texture the index is the top 12 bits of ink. With one, it is 9 bits of ink, then 5 of texture. */
export function levelTable(brush, isSolid) {
  const { opacity, grain, wetEdge } = brush;
  const key = [isSolid, opacity, grain, wetEdge && [wetEdge, rimWidth(brush), brush.flow]].join();
  return remember(key, () =>
    grain || wetEdge
      ? buildTable(brush, isSolid, TEXTURED_INK_SHIFT, TEXTURE_LEVELS)
      : buildTable(brush, isSolid, PLAIN_INK_SHIFT, 1),
  );
}
