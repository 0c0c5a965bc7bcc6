// Rectangles as { x, y, width, height }.

export const rectFromEdges = (left, top, right, bottom) => ({
  x: left,
  y: top,
  width: right - left,
  height: bottom - top,
});

export const canvasRect = ({ width, height }) => ({ x: 0, y: 0, width, height });

export const inflate = ({ x, y, width, height }, margin) =>
  rectFromEdges(x - margin, y - margin, x + width + margin, y + height + margin);

export const roundOut = ({ x, y, width, height }) =>
  rectFromEdges(Math.floor(x), Math.floor(y), Math.ceil(x + width), Math.ceil(y + height));

// The result has no positive area where the two do not meet.
export const intersection = (a, b) =>
  rectFromEdges(
    Math.max(a.x, b.x),
    Math.max(a.y, b.y),
    Math.min(a.x + a.width, b.x + b.width),
    Math.min(a.y + a.height, b.y + b.height),
  );

export const union = (a, b) =>
  rectFromEdges(
    Math.min(a.x, b.x),
    Math.min(a.y, b.y),
    Math.max(a.x + a.width, b.x + b.width),
    Math.max(a.y + a.height, b.y + b.height),
  );

export function overlaps(a, b) {
  const { width, height } = intersection(a, b);
  return width > 0 && height > 0;
}

export const encloses = (outer, inner) =>
  inner.x >= outer.x &&
  inner.y >= outer.y &&
  inner.x + inner.width <= outer.x + outer.width &&
  inner.y + inner.height <= outer.y + outer.height;

// Covers the same ground with fewer rectangles: those that touch become one.
export const joined = (rects) =>
  rects.reduce((apart, rect) => {
    const touches = (other) => overlaps(inflate(rect, 1), other);
    return [...apart.filter((other) => !touches(other)), apart.filter(touches).reduce(union, rect)];
  }, []);
