// The memory of tiles that have gone, kept for new ones: fresh memory costs more than painting on it.
import { TILE_BYTES } from './grid';

export function createPixelPool() {
  const lent = new WeakSet();
  const retired = [];
  const spare = [];

  return {
    // Bytes that someone may go on reading are never reused.
    lend(pixels) {
      lent.add(pixels);
      return pixels;
    },

    retire(pixels) {
      if (!lent.has(pixels)) retired.push(pixels);
    },

    keepAtMost(count) {
      while (retired.length + spare.length > Math.max(0, count)) retired.pop() ?? spare.pop();
    },

    // Gives a function that gives one stroke its tiles' bytes, with whatever was last in them. Tiles
    // that retire during the stroke wait for the next, as this one may still be reading them.
    supply() {
      spare.push(...retired.splice(0));
      return () => spare.pop() ?? new Uint8Array(TILE_BYTES);
    },
  };
}
