// Reads the pixels of an image, or of what a page shows.
const sharp = require('sharp');

/** `image` is an encoded file's bytes or path. `at(x, y)` gives [red, green, blue, alpha]. */
async function readPixels(image) {
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  function at(x, y) {
    const start = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [...data.subarray(start, start + 4)];
  }
  return { width, height, data, at };
}

/** A screenshot of a page or a locator, at one pixel for each CSS pixel. */
const screenPixels = async (target) => readPixels(await target.screenshot({ scale: 'css' }));

module.exports = { readPixels, screenPixels };
