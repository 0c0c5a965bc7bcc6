// Replay has the browser's Skia, so it takes the browser's sums.
export * from './index.web';
