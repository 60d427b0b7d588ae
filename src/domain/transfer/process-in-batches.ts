import type { ReportProgress } from './progress';

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export async function processInBatches<Item>(
  items: Item[],
  batchSize: number,
  reportProgress: ReportProgress,
  processBatch: (batch: Item[]) => void,
): Promise<void> {
  const batches = splitIntoBatches(items, batchSize);
  for (const [index, batch] of batches.entries()) {
    processBatch(batch);
    await reportProgress((index + 1) / batches.length);
  }
}
