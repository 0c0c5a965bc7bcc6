// One reusable tile-sized surface on which new tiles are drawn.
import { TILE_SIZE } from './grid';
import { newSurface, readPixels } from './images';

const WHOLE_TILE = { x: 0, y: 0, width: TILE_SIZE, height: TILE_SIZE };

export function createWorkbench(graphics) {
  const surface = newSurface(graphics, TILE_SIZE, TILE_SIZE);
  const canvas = surface.getCanvas();
  const transparent = graphics.Skia.Color('#00000000');

  function render(draw) {
    canvas.clear(transparent);
    const depth = canvas.save();
    try {
      draw(canvas);
    } finally {
      canvas.restoreToCount(depth);
    }
  }

  return {
    pixels(draw) {
      render(draw);
      return readPixels(graphics, canvas, WHOLE_TILE);
    },
    image(draw, part = WHOLE_TILE) {
      render(draw);
      return surface.makeImageSnapshot(part === WHOLE_TILE ? undefined : part);
    },
    dispose: () => surface.dispose(),
  };
}
