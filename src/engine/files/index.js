// Drawings as files that other painting apps read and write.
export { MAX_FILE_BYTES, TOO_LARGE_MESSAGE } from './limits';
export { isWholePng } from './pngChecks';
export { inspectOpenRaster, readOpenRaster } from './readOpenRaster';
export { writeOpenRaster } from './writeOpenRaster';
