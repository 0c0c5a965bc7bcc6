// Paper, wash and bristle patterns, made from noise. Each is one tile in size and repeats without a seam.
import { TILE_SIZE } from '../tiles/grid';
import { hashOf, lerp, smoothstep } from './maths';
import { PLANE_LENGTH } from './planes';
import { createRecent } from './recent';

const SUM_LEVELS = 4096;
const remember = createRecent(8);

/** For each pixel along one side: its cell, and its eased place in that cell, in 256ths. */
function cellsAlong(count) {
  const cell = new Uint16Array(TILE_SIZE);
  const place = new Uint16Array(TILE_SIZE);
  for (let at = 0; at < TILE_SIZE; at++) {
    const position = (at * count) / TILE_SIZE;
    cell[at] = position;
    place[at] = 256 * smoothstep(position - cell[at]);
  }
  return { cell, place };
}

/** Adds value noise: random heights on a lattice of `across` by `down` cells, eased between them. */
function addOctave(sums, { across, down, weight }, seed) {
  const peak = Math.floor(weight * (SUM_LEVELS - 1));
  const lattice = new Int16Array(across * down);
  let bits = hashOf(seed, across);
  for (let at = 0; at < lattice.length; at++) {
    bits ^= bits << 13;
    bits ^= bits >>> 17;
    bits ^= bits << 5;
    lattice[at] = ((bits & 1023) * peak) >> 10;
  }
  const { cell, place } = cellsAlong(across);
  const rows = cellsAlong(down);
  const line = new Int16Array(across + 1);
  for (let y = 0, index = 0; y < TILE_SIZE; y++) {
    const above = rows.cell[y] * across;
    const below = (above + across) % lattice.length;
    const share = rows.place[y];
    for (let at = 0; at < across; at++) {
      line[at] = (lattice[above + at] * (256 - share) + lattice[below + at] * share) >> 8;
    }
    line[across] = line[0];
    for (let x = 0; x < TILE_SIZE; x++) {
      const at = cell[x];
      const start = line[at];
      sums[index++] += start + (((line[at + 1] - start) * place[x]) >> 8);
    }
  }
}

/** Sums octaves whose weights total 1, and ranks the result so that 0 to 255 are equally common. */
function noise(seed, octaves) {
  const sums = new Uint16Array(PLANE_LENGTH);
  for (const octave of octaves) addOctave(sums, octave, seed);
  const counts = new Int32Array(SUM_LEVELS);
  for (let index = 0; index < PLANE_LENGTH; index++) counts[sums[index]]++;
  const ranks = new Uint8Array(SUM_LEVELS);
  for (let sum = 0, lower = 0; sum < SUM_LEVELS; lower += counts[sum++]) ranks[sum] = lower >> 8;
  const texture = new Uint8Array(PLANE_LENGTH);
  for (let index = 0; index < PLANE_LENGTH; index++) texture[index] = ranks[sums[index]];
  return texture;
}

/** The height of the paper's tooth, for a grain size from 0 to 100. */
export function paperTooth(grainSize) {
  const cells = Math.round(TILE_SIZE / lerp(1.2, 6, grainSize / 100));
  return remember(`tooth ${cells}`, () =>
    noise(1, [
      { across: cells, down: Math.round(cells * 0.83), weight: 0.5 },
      { across: Math.round(cells * 0.41), down: Math.round(cells * 0.45), weight: 0.17 },
      { across: TILE_SIZE, down: TILE_SIZE, weight: 0.33 },
    ]),
  );
}

/** Where the pigment of a wash gathers. */
export const washClouds = () =>
  remember('clouds', () =>
    noise(2, [
      { across: 6, down: 5, weight: 0.48 },
      { across: 13, down: 14, weight: 0.31 },
      { across: 37, down: 33, weight: 0.21 },
    ]),
  );

/** How much paint each bristle holds. Columns run across the stroke, and rows along it. */
export const bristleStreaks = () =>
  remember('bristles', () =>
    noise(3, [
      { across: 47, down: 2, weight: 0.42 },
      { across: 17, down: 3, weight: 0.26 },
      { across: 73, down: 9, weight: 0.32 },
    ]),
  );
