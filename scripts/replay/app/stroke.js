// Plays a stroke's samples to the editor as a screen would, one 16 ms frame at a time.
import { beginStroke, endStroke, extendStroke, getEasel } from '../../../src/store/editor';
import { nextTask } from '../../../src/utils/nextTask';

const FRAME_MS = 16;

export async function replayStroke({ points, pointer = 'pen' }, { dispatch }) {
  const samples = points.map(([x, y, pressure = null, timeMs = 0, tiltX = 0, tiltY = 0]) => ({
    x,
    y,
    pressure,
    timeMs,
    tiltX,
    tiltY,
  }));
  const easel = dispatch(getEasel());
  const frames = [];
  let startMs = performance.now();
  let outcome;
  function endFrame() {
    const endMs = performance.now();
    frames.push(endMs - startMs);
    startMs = endMs;
  }
  dispatch(beginStroke(samples[0], pointer)).then((result) => {
    outcome = result;
  });
  while (!easel.isPainting() && !outcome) await null;
  if (outcome) return { ...(await dispatch(endStroke())) };

  for (let next = 1, timeMs = samples[0].timeMs + FRAME_MS; ; timeMs += FRAME_MS) {
    const first = next;
    while (next < samples.length && samples[next].timeMs <= timeMs) next++;
    if (next > first) dispatch(extendStroke(samples.slice(first, next)));
    if (next === samples.length) break;
    easel.frame(timeMs);
    const loading = easel.whenLoaded();
    if (loading) await loading.then(() => easel.frame(timeMs));
    endFrame();
  }
  // Paint that has fallen behind the pen catches up in slices, and each of those is a frame too.
  const painted = dispatch(endStroke());
  while (!outcome) {
    await Promise.race([painted, nextTask()]);
    endFrame();
  }
  return { ...outcome, frames };
}
