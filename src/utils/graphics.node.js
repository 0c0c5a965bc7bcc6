// Replay paints with the browser's Skia.
export { getGraphics } from './graphics.web';
