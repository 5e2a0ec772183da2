import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const SLICE_MS = 10;

/** Runs a generator to its result, and lets other requests be answered between its steps. */
export async function inSlices(steps) {
  for (let sliceStart = performance.now(); ;) {
    const { done, value } = steps.next();
    if (done) return value;
    if (performance.now() - sliceStart > SLICE_MS) {
      await yieldToEventLoop();
      sliceStart = performance.now();
    }
  }
}
