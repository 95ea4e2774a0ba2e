/** Takes the completed fraction from 0 to 1. It lets the UI run, and rejects after a cancel. */
export type ReportProgress = (fraction: number) => Promise<void>;

const BATCH_SIZE = 500;
const MAX_BLOCKING_MS = 40;

export const ignoreProgress: ReportProgress = async () => undefined;

export function createProgressReporter(
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): ReportProgress {
  let lastYieldTime = -Infinity;
  return async (fraction) => {
    if (!signal.aborted) onProgress(fraction);
    if (performance.now() - lastYieldTime >= MAX_BLOCKING_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = performance.now();
    }
    if (signal.aborted) throw new Error('signal was aborted');
  };
}

/** Returns a reporter for one step, whose 0 to 1 is `start` to `end` of the whole. */
export function sliceProgress(
  reportProgress: ReportProgress,
  start: number,
  end: number,
): ReportProgress {
  return (fraction) => reportProgress(start + fraction * (end - start));
}

/** Concatenates the results of `mapBatch`, and reports progress after each batch. */
export async function mapBatches<Item, Output>(
  items: readonly Item[],
  mapBatch: (batch: Item[]) => Output[] | Promise<Output[]>,
  reportProgress: ReportProgress,
): Promise<Output[]> {
  const outputs: Output[] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const batch = items.slice(start, start + BATCH_SIZE);
    outputs.push(...(await mapBatch(batch)));
    await reportProgress((start + batch.length) / items.length);
  }
  return outputs;
}
