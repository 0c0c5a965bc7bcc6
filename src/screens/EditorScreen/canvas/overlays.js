// What is drawn over the picture: the paper's edge, the size ring, the transform box and the loupe.
import { PaintStyle } from '@shopify/react-native-skia';
import { colours } from '../../../constants/theme';
import { getGraphics } from '../../../utils/graphics';
import { LOUPE } from '../constants';

const HANDLE_RADIUS = 7;
const KNOB_RADIUS = 9;
const CROSSHAIR = { gap: 7, length: 9 };

/** Calls `draw` with a paint that fills, or that outlines when it has a `width`. */
function withPaint(colour, width, draw) {
  const { Skia } = getGraphics();
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(colour));
  if (width) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(width);
  }
  draw(paint);
  paint.dispose();
}

/** A thin line on a white one, which shows on any paint. */
function withHalo(colour, draw) {
  withPaint(colours.white, 3.5, draw);
  withPaint(colour, 1.5, draw);
}

export function drawPaperEdge(canvas, view, paper) {
  const edge = {
    x: view.x - 0.5,
    y: view.y - 0.5,
    width: paper.width * view.scale + 1,
    height: paper.height * view.scale + 1,
  };
  withPaint(colours.pressed, 1, (paint) => canvas.drawRect(edge, paint));
}

export function drawRing(canvas, { x, y }, diameter) {
  withHalo(colours.ink, (paint) => canvas.drawCircle(x, y, Math.max(diameter / 2, 1), paint));
}

export function drawTransformBox(canvas, { corners, stalk, knob }) {
  const lines = [...corners.map((corner, at) => [corner, corners[(at + 1) % 4]]), [stalk, knob]];
  withHalo(colours.accent, (paint) => {
    for (const [from, to] of lines) canvas.drawLine(from.x, from.y, to.x, to.y, paint);
  });
  const drawHandle = ({ x, y }, radius, fill, edge) => {
    withPaint(fill, 0, (paint) => canvas.drawCircle(x, y, radius, paint));
    withPaint(edge, 2, (paint) => canvas.drawCircle(x, y, radius, paint));
  };
  for (const corner of corners) drawHandle(corner, HANDLE_RADIUS, colours.white, colours.accent);
  drawHandle(knob, KNOB_RADIUS, colours.accent, colours.white);
}

/** `drawMagnified` paints the lens's content, and finds the canvas empty there. */
export function drawLoupe(canvas, lens, hex, drawMagnified) {
  const { Skia, ClipOp, BlendMode } = getGraphics();
  const radius = lens.width / 2;
  const x = lens.x + radius;
  const y = lens.y + radius;
  canvas.save();
  canvas.clipRRect({ rect: lens, rx: radius, ry: radius }, ClipOp.Intersect, true);
  canvas.drawColor(Skia.Color('transparent'), BlendMode.Src);
  drawMagnified();
  canvas.restore();

  const band = (colour, width, offset) =>
    withPaint(colour, width, (paint) => canvas.drawCircle(x, y, radius + offset, paint));
  band(colours.scrim, 1, 0);
  if (hex) band(hex, LOUPE.colourBand + 1, -LOUPE.border - (LOUPE.colourBand - 1) / 2);
  band(colours.white, LOUPE.border, -LOUPE.border / 2);
  const { gap, length } = CROSSHAIR;
  withHalo(colours.ink, (paint) => {
    for (const sign of [-1, 1]) {
      canvas.drawLine(x + sign * gap, y, x + sign * (gap + length), y, paint);
      canvas.drawLine(x, y + sign * gap, x, y + sign * (gap + length), paint);
    }
  });
}
