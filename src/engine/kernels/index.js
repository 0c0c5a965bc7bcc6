// Work on all of a tile's pixels, on a phone: Skia's pixels are cheap there, and JavaScript's are dear.
import { imageFromPixels, using } from '../tiles/images';
import { concatMatrix } from '../layers/placement';

// Catmull-Rom keeps line art crisp, where a linear filter would blur it. With B exactly 0, Skia
// copies the pixels unscaled whenever their size would change by less than one.
const CUBIC = [0.0001, 0.5];

const OVER_SKSL = `
  uniform shader lower;
  uniform shader upper;
  uniform float2 opacities;
  half4 main(float2 point) {
    float4 top = float4(upper.eval(point)) * opacities.y;
    float4 sum = top + float4(lower.eval(point)) * opacities.x * (1.0 - top.a);
    float alpha = sum.a * 255.0;
    return half4(sum * (floor(alpha + 0.5) / max(alpha, 0.001)));
  }`;

let overEffect;

/** A tile of the `patch` surface as `matrix` maps it, through a cubic filter, and clear outside `clip`. */
export const sampleCubic = ({ graphics, workbench, compositor }, patch, matrix, clip) =>
  workbench.pixels((canvas) => {
    canvas.clipRect(clip, graphics.ClipOp.Intersect, false);
    concatMatrix(canvas, matrix);
    using(patch.makeImageSnapshot(), (image) =>
      canvas.drawImageCubic(image, 0, 0, ...CUBIC, compositor.paintFor('normal')),
    );
  });

/**
 * One `{ pixels, opacity }` over another, rounded once: first alpha, then the colour to suit it.
 * Skia's plain drawing cuts off the fraction for each layer, which darkens.
 */
export function layOver({ graphics, workbench }, lower, upper) {
  const { Skia, FilterMode, MipmapMode, TileMode } = graphics;
  const sampling = [TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None];
  const children = [lower, upper].map(({ pixels }) =>
    using(imageFromPixels(graphics, pixels), (image) => image.makeShaderOptions(...sampling)),
  );
  overEffect ??= Skia.RuntimeEffect.Make(OVER_SKSL);
  const opacities = [lower.opacity / 100, upper.opacity / 100];
  const shader = overEffect.makeShaderWithChildren(opacities, children);
  const paint = Skia.Paint();
  paint.setShader(shader);
  try {
    return workbench.pixels((canvas) => canvas.drawPaint(paint));
  } finally {
    [paint, shader, ...children].forEach((resource) => resource.dispose());
  }
}

/** The pixels of a tile-sized image. Reading the image itself would open a graphics context. */
export const pixelsOfImage = ({ workbench }, image) =>
  workbench.pixels((canvas) => canvas.drawImage(image, 0, 0));
