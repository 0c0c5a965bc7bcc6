// The paper behind the layers: a colour, or a checkerboard where there is none.
import { imageFromPixels, using } from '../tiles/images';

const CHECK_SCREEN_PIXELS = 16;
const [LIGHT, DARK] = [
  [255, 255, 255, 255],
  [226, 228, 232, 255],
];

export function createPaper(graphics) {
  const { Skia, BlendMode, FilterMode, MipmapMode, TileMode } = graphics;
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.DstOver);
  const checkerPaint = paint.copy();
  const checks = Uint8Array.from([...LIGHT, ...DARK, ...DARK, ...LIGHT]);
  using(imageFromPixels(graphics, checks, 2, 2), (image) =>
    using(
      image.makeShaderOptions(
        TileMode.Repeat,
        TileMode.Repeat,
        FilterMode.Nearest,
        MipmapMode.None,
      ),
      (shader) => checkerPaint.setShader(shader),
    ),
  );

  return {
    // Fills the canvas's clip, behind what is there.
    drawBehind(canvas, colour, zoom) {
      if (colour) {
        paint.setColor(Skia.Color(colour));
        return canvas.drawPaint(paint);
      }
      canvas.save();
      canvas.scale(CHECK_SCREEN_PIXELS / zoom, CHECK_SCREEN_PIXELS / zoom);
      canvas.drawPaint(checkerPaint);
      canvas.restore();
    },
    dispose: () => [paint, checkerPaint].forEach((each) => each.dispose()),
  };
}
