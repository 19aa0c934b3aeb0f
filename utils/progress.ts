import { lerp } from './maths';

/** Takes the completed fraction of a task, from 0 to 1. Awaiting it lets the screen update. */
export type ReportProgress = (fraction: number) => Promise<void>;

const MAX_BLOCKING_MS = 40;
const ITEMS_PER_REPORT = 100;

export const ignoreProgress: ReportProgress = async () => undefined;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Yields to the event loop every `MAX_BLOCKING_MS`, and rejects once `signal` is aborted. */
export function createProgressReporter(
  onProgress: (fraction: number) => void,
  signal?: AbortSignal,
): ReportProgress {
  let lastYieldTime = performance.now();
  return async (fraction) => {
    if (performance.now() - lastYieldTime >= MAX_BLOCKING_MS) {
      onProgress(fraction);
      await yieldToEventLoop();
      lastYieldTime = performance.now();
    }
    if (signal?.aborted) throw new Error('The task was aborted');
  };
}

/** Maps the progress of one step onto the range `start` to `end` of the whole task. */
export function scaleProgress(report: ReportProgress, start: number, end: number): ReportProgress {
  return (fraction) => report(lerp(start, end, fraction));
}

export async function forEachWithProgress<Item>(
  items: readonly Item[],
  reportProgress: ReportProgress,
  visitItem: (item: Item, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_REPORT) {
    await reportProgress(start / items.length);
    items.slice(start, start + ITEMS_PER_REPORT).forEach((item, index) => {
      visitItem(item, start + index);
    });
  }
}
