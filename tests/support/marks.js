// Measures the marks in a picture from `readPixels`, whose colours are not premultiplied.
const { pointAt } = require('./scenes');

const sum = (values) => values.reduce((total, value) => total + value, 0);
const mean = (values) => sum(values) / values.length;

function deviation(values) {
  const middle = mean(values);
  return Math.sqrt(mean(values.map((value) => (value - middle) ** 2)));
}

/** The numbers from `first` to `last`, both included. */
const range = (first, last, step = 1) =>
  Array.from({ length: Math.floor((last - first) / step) + 1 }, (_, index) => first + index * step);

function alphaAt({ data, width, height }, [x, y]) {
  const isInside = x >= 0 && y >= 0 && x < width && y < height;
  return isInside ? data[(Math.floor(y) * width + Math.floor(x)) * 4 + 3] : 0;
}

/** The alphas along a straight stroke at `degrees`, `aside` pixels from its middle line. */
const alphasAlong = (picture, degrees, aside, [from, to] = [-100, 100]) =>
  range(from, to).map((along) => alphaAt(picture, pointAt(degrees, along, aside)));

/** The mean alpha at each pixel across a straight stroke, over a stretch of it. */
const profileOf = (picture, degrees, stretch, reach = 130) =>
  range(-reach, reach).map((aside) => mean(alphasAlong(picture, degrees, aside, stretch)));

/** The width of a profile where it reaches that share of its peak. */
function widthOf(profile, share = 0.5) {
  const isInked = (alpha) => alpha > 0 && alpha >= share * Math.max(...profile);
  return profile.findLastIndex(isInked) - profile.findIndex(isInked) + 1;
}

/** Calls `visit(x, y, at)` for each pixel, where `at` is its place in the picture's data. */
function eachPixel({ width, height }, visit) {
  for (let y = 0; y < height; y++) for (let x = 0; x < width; x++) visit(x, y, (y * width + x) * 4);
}

/** The paint in a picture, or where `isCounted(x, y)`, as a number of opaque pixels. */
function inkOf(picture, isCounted = () => true) {
  let total = 0;
  eachPixel(picture, (x, y, at) => {
    if (picture.data[at + 3] && isCounted(x + 0.5, y + 0.5)) total += picture.data[at + 3];
  });
  return total / 255;
}

function peakAlphaOf(picture) {
  let peak = 0;
  for (let at = 3; at < picture.data.length; at += 4)
    if (picture.data[at] > peak) peak = picture.data[at];
  return peak;
}

/** The largest and the summed difference in premultiplied levels, everywhere or where `isCounted(x, y)`. */
function differenceOf(first, second, isCounted = () => true) {
  const [a, b] = [first.data, second.data];
  const difference = { largest: 0, total: 0 };
  eachPixel(first, (x, y, at) => {
    if (a.readInt32LE(at) === b.readInt32LE(at) || !isCounted(x + 0.5, y + 0.5)) return;
    const gapIn = (channel) =>
      Math.abs(a[at + channel] * a[at + 3] - b[at + channel] * b[at + 3]) / 255;
    const gap = Math.max(gapIn(0), gapIn(1), gapIn(2), Math.abs(a[at + 3] - b[at + 3]));
    difference.largest = Math.max(difference.largest, gap);
    difference.total += gap;
  });
  return difference;
}

/** How far any channel strays from `rgb` among the pixels with at least that alpha. There must be some. */
function colourErrorOf({ data }, rgb, leastAlpha) {
  let error = -1;
  for (let at = 0; at < data.length; at += 4) {
    if (data[at + 3] < leastAlpha) continue;
    for (let channel = 0; channel < 3; channel++)
      error = Math.max(error, Math.abs(data[at + channel] - rgb[channel]));
  }
  if (error < 0) throw new Error(`No pixel has an alpha of ${leastAlpha}`);
  return error;
}

/** The colour at a point as it looks on white paper. */
function onWhite(picture, [x, y]) {
  const [red, green, blue, alpha] = picture.at(x, y);
  return [red, green, blue].map((channel) => 255 - ((255 - channel) * alpha) / 255);
}

module.exports = {
  alphaAt,
  alphasAlong,
  colourErrorOf,
  deviation,
  differenceOf,
  eachPixel,
  inkOf,
  mean,
  onWhite,
  peakAlphaOf,
  profileOf,
  range,
  sum,
  widthOf,
};
