// The colour wheel's picture and its maths: hue runs clockwise from red at the right, and
// saturation from the centre out. Both live here so that what is seen is what is picked.
import { hexOfHsv } from '../../../store/tools/hsv';
import { getGraphics } from '../../../utils/graphics';
import { toPreview } from '../../../utils/pictures';
import { degreesTowards, distance, offsetTurned } from '../canvas/geometry';

// The disc is two smooth gradients, so a small picture enlarges without loss.
const PICTURE_SIDE = 192;
const CORNER_HUES = [0, 60, 120, 180, 240, 300, 360];

/** Points are measured from the top left of the disc's square. */
export function pickAt(point, radius) {
  const centre = { x: radius, y: radius };
  return {
    h: (degreesTowards(centre, point) + 360) % 360,
    s: Math.min(1, distance(centre, point) / radius) * 100,
  };
}

export const placeOf = ({ h, s }, radius) =>
  offsetTurned({ x: radius, y: radius }, { x: (radius * s) / 100, y: 0 }, h);

function paintWheel() {
  const { Skia, TileMode, makeSurface } = getGraphics();
  const radius = PICTURE_SIDE / 2;
  const hues = CORNER_HUES.map((h) => Skia.Color(hexOfHsv({ h, s: 100, v: 100 })));
  const whites = [1, 0].map((alpha) => Float32Array.of(1, 1, 1, alpha));
  const shaders = [
    Skia.Shader.MakeSweepGradient(radius, radius, hues, null, TileMode.Clamp),
    Skia.Shader.MakeRadialGradient({ x: radius, y: radius }, radius, whites, null, TileMode.Clamp),
  ];
  const surface = makeSurface(PICTURE_SIDE, PICTURE_SIDE);
  const paint = Skia.Paint();
  for (const shader of shaders) {
    paint.setShader(shader);
    surface.getCanvas().drawPaint(paint);
  }
  const { uri } = toPreview(surface.makeImageSnapshot());
  for (const used of [paint, ...shaders, surface]) used.dispose();
  return { uri };
}

let picture;

/** The disc at full value, as an image source. */
export const wheelPicture = () => (picture ??= paintWheel());
