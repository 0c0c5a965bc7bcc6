// Changes to the browser's habits that a painting app needs.

/** Skia tags its canvas display-p3 without converting, which would show every colour too vivid. */
export function keepCanvasInSrgb() {
  if (!globalThis.WebGL2RenderingContext) return;
  Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', {
    ...Object.getOwnPropertyDescriptor(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace'),
    set() {},
  });
}

/** Safari zooms the page on a pinch whatever `touch-action` says. Only the canvas forbids it. */
export function stopPageZoom() {
  document.addEventListener('gesturestart', (event) => {
    if (event.target.closest?.('[aria-label="Canvas"]')) event.preventDefault();
  });
}
