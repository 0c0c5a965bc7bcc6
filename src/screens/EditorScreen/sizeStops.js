// The sizes that the quick slider and the bracket keys step through: fine when small, coarse when large.

const run = (from, to, step) =>
  Array.from({ length: (to - from) / step + 1 }, (_, index) => from + index * step);

export const SIZE_STOPS = [
  ...run(1, 20, 1),
  ...run(22, 50, 2),
  ...run(55, 100, 5),
  ...run(110, 200, 10),
];

export const stopOfSize = (size) => SIZE_STOPS.findIndex((stop) => stop >= size);

export const largerSize = (size) => SIZE_STOPS.find((stop) => stop > size) ?? size;

export const smallerSize = (size) => SIZE_STOPS[stopOfSize(size) - 1] ?? size;
