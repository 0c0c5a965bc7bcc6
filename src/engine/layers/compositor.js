// The one compositor: draws a recipe for the screen, the eye dropper, thumbnails and export.
import { imageFromPixels, using } from '../tiles/images';
import { sourcesOf } from './recipe';

// Keeps the colour and makes it opaque.
const OPAQUE_MATRIX = [1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 1];

const skiaModeName = (cssName) =>
  cssName === 'normal' ? 'SrcOver' : cssName.replace(/(?:^|-)(.)/g, (_, c) => c.toUpperCase());

const isNormal = ({ blendMode }) => blendMode === 'normal';

export function createCompositor({ graphics, tiles, workbench }) {
  const { Skia, BlendMode } = graphics;
  const paints = new Map();

  function paintFor(blendMode, opacity = 100) {
    const name = `${blendMode} ${opacity}`;
    if (!paints.has(name)) {
      const paint = Skia.Paint();
      // Soft tile edges would show as seams.
      paint.setAntiAlias(false);
      paint.setBlendMode(BlendMode[skiaModeName(blendMode)]);
      paint.setAlphaf(opacity / 100);
      paints.set(name, paint);
    }
    return paints.get(name);
  }

  const opaquePaint = paintFor('normal').copy();
  using(Skia.ColorFilter.MakeMatrix(OPAQUE_MATRIX), (filter) => opaquePaint.setColorFilter(filter));

  // `canvas` must be transparent where this draws: the paper goes behind, and takes no part in blends.
  function draw(canvas, recipe, drawSource) {
    recipe.forEach(({ source, opacity, blendMode, clips }, index) => {
      // Every mode acts like Normal on transparency, and Normal is much the fastest.
      const paint = paintFor(index === 0 ? 'normal' : blendMode, opacity);
      if (clips.length === 0) return drawSource(source, paint);
      // Clipped layers blend with the base's colour as if it were solid, and then take its alpha.
      // For Normal ones source-atop does all that in one step, and rounds where source-over cuts off.
      const blends = !clips.every(isNormal);
      canvas.saveLayer(paint);
      drawSource(source, blends ? opaquePaint : paintFor('normal'));
      for (const clip of clips) {
        drawSource(
          clip.source,
          paintFor(isNormal(clip) ? 'src-a-top' : clip.blendMode, clip.opacity),
        );
      }
      if (blends) drawSource(source, paintFor('dst-in'));
      canvas.restore();
    });
  }

  // Loads a recipe's tiles, and gives a function that draws them, once, at a canvas's origin.
  async function prepare(recipe) {
    const ids = sourcesOf(recipe);
    const loaded = await Promise.all(ids.map((id) => tiles.load(id)));
    return (canvas) => {
      draw(canvas, recipe, (id, paint) =>
        using(imageFromPixels(graphics, loaded[ids.indexOf(id)]), (image) =>
          canvas.drawImage(image, 0, 0, paint),
        ),
      );
      loaded.splice(0).forEach(tiles.giveBack);
    };
  }

  return {
    draw,
    paintFor,
    prepare,
    flatten: async (recipe) => workbench.pixels(await prepare(recipe)),
    dispose: () => [opaquePaint, ...paints.values()].forEach((paint) => paint.dispose()),
  };
}
