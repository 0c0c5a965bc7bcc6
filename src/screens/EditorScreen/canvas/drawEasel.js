// Draws an easel's paper and picture where a view puts them.
import { visibleRect, zoomOf } from './viewport';

/** `area` is the part of the stage, in screen points, that will be seen. */
export function drawEasel(canvas, easel, view, stage, area = stage) {
  canvas.save();
  canvas.translate(view.x, view.y);
  canvas.scale(view.scale, view.scale);
  easel.draw(canvas, { zoom: zoomOf(view, stage), visibleRect: visibleRect(view, area) });
  canvas.restore();
}
