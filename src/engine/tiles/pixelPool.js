// The memory of tiles that have gone, kept for new ones: fresh memory costs more than painting on it.
import { TILE_BYTES } from './grid';

export function createPixelPool() {
  const readerCounts = new WeakMap();
  const retired = [];
  const spare = [];

  return {
    // Bytes that someone may go on reading are not reused, unless they are given back first.
    lend(pixels) {
      readerCounts.set(pixels, (readerCounts.get(pixels) ?? 0) + 1);
      return pixels;
    },

    giveBack: (pixels) => void readerCounts.set(pixels, readerCounts.get(pixels) - 1),

    retire(pixels) {
      if (!readerCounts.get(pixels)) retired.push(pixels);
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
