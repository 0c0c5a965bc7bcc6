// Cuts long work into slices, so that the screen stays alive.
import { nextTask } from '../utils/nextTask';

const SLICE_MS = 8;

let sliceStartMs = 0;

export async function breathe() {
  if (performance.now() - sliceStartMs < SLICE_MS) return;
  await nextTask();
  sliceStartMs = performance.now();
}
