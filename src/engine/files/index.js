// Drawings as files that other painting apps read and write.
export { isWholePng } from './pngChecks';
export { inspectOpenRaster, readOpenRaster } from './readOpenRaster';
export { writeOpenRaster } from './writeOpenRaster';
