// The screen's images by source, each kept for as long as something holds it.
//
// A source is a tile id, or `{ pixels, over, top, bottom }` for a tile under the brush, which differs
// from the tile `over` only between those rows. If its stroke is kept, it names the id that it `became`.
import { TILE_BYTES } from '../tiles/grid';
import { TileImage } from './TileImage';

// Strips overlap and each is drawn apart, so tiles that the brush has left are made whole again.
// A frame in which the brush reached a new tile is dear enough already, and lets more of them wait.
const MOST_PATCHED_TILES = { usually: 12, inDearFrame: 24 };

// `onChanged(place)` is told when an image has been replaced unasked, with the place where it was patched.
export function createImageShelf({ graphics, tiles }, onChanged) {
  const clear = new Uint8Array(TILE_BYTES);
  const blank = new TileImage(graphics).patch(clear);
  const entries = new Map(); // source → { image, uses }
  const patched = new Map(); // source → its place, least recently painted first
  let newest = null;
  let isFrameDear = false;

  const imageOf = (source) => entries.get(source)?.image;
  const pixelsOf = (source) => source.pixels ?? tiles.peek(source);

  function notePatched(source, place) {
    if (source === newest && patched.has(source)) return;
    newest = source;
    patched.delete(source);
    patched.set(source, place);
  }

  function mendOldest() {
    const oldest = patched.keys().next().value;
    const pixels = pixelsOf(oldest);
    if (pixels) imageOf(oldest).patch(pixels);
    onChanged(patched.get(oldest));
    patched.delete(oldest);
  }

  function newImage(source, place, earlier) {
    const painted = earlier.find(({ became }) => became === source);
    if (painted) {
      if (patched.delete(painted)) notePatched(source, place);
      return new TileImage(graphics, imageOf(painted));
    }
    isFrameDear = true;
    const under = source.pixels && (source.over ? imageOf(source.over) : blank);
    if (!under) return new TileImage(graphics).patch(pixelsOf(source));
    notePatched(source, place);
    return new TileImage(graphics, under).patch(source.pixels, source.top, source.bottom);
  }

  function release(source) {
    const entry = entries.get(source);
    if (--entry.uses > 0) return;
    entry.image.dispose();
    entries.delete(source);
    patched.delete(source);
  }

  return {
    imageOf,
    patchedBlank: () => new TileImage(graphics, blank).patch(clear, 0, 1),

    // Holds `sources` instead of `earlier` ones. False, with nothing done, if one is not in memory.
    swap(place, earlier, sources) {
      if (!sources.every((source) => entries.has(source) || pixelsOf(source))) return false;
      for (const source of sources) {
        if (!entries.has(source))
          entries.set(source, { image: newImage(source, place, earlier), uses: 0 });
        entries.get(source).uses++;
      }
      earlier.forEach(release);
      return true;
    },

    patch(place, source, top, bottom) {
      imageOf(source).patch(source.pixels, top, bottom);
      notePatched(source, place);
    },

    endFrame() {
      if (!isFrameDear && patched.size > MOST_PATCHED_TILES.usually) mendOldest();
      while (patched.size > MOST_PATCHED_TILES.inDearFrame) mendOldest();
      isFrameDear = false;
    },

    dispose() {
      for (const { image } of entries.values()) image.dispose();
      blank.dispose();
      entries.clear();
      patched.clear();
    },
  };
}
