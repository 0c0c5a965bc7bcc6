// What the pen has done since it went down. It fills up even while the easel is still busy.

export function createTrace(firstSample) {
  let announce;
  const trace = {
    samples: [firstSample],
    // Resolves to true for a lifted pen and to false for a cancelled stroke.
    ended: new Promise((resolve) => {
      announce = resolve;
    }),
    onSamples: null,
    extend(samples) {
      for (const sample of samples) trace.samples.push(sample);
      trace.onSamples?.();
    },
    lift: () => announce(true),
    cancel: () => announce(false),
  };
  return trace;
}
