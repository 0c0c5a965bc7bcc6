// Small number helpers for brushes, and randomness that the same seed always repeats.

export const clamp01 = (value) => (value < 0 ? 0 : value > 1 ? 1 : value);

export const lerp = (from, to, t) => from + (to - from) * t;

/** Math.hypot guards against overflow, which makes it many times slower. */
export const lengthOf = (x, y) => Math.sqrt(x * x + y * y);

export const gapBetween = (from, to) => lengthOf(to.x - from.x, to.y - from.y);

/** Eases from 0 to 1 with no slope at either end. */
export function smoothstep(value) {
  const t = clamp01(value);
  return t * t * (3 - 2 * t);
}

/** 32 well-mixed bits that depend only on the two whole numbers. */
export function hashOf(seed, index) {
  let bits = Math.imul(seed, 0x9e3779b1) + Math.imul(index + 1, 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 16), 0x7feb352d);
  bits = Math.imul(bits ^ (bits >>> 15), 0x846ca68b);
  return bits ^ (bits >>> 16);
}

/** Entry `index` of the seed's endless list of random numbers from 0 up to 1. */
export const randomAt = (seed, index) => (hashOf(seed, index) >>> 0) / 2 ** 32;
