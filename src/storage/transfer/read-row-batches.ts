import { createChunkReader } from '../../domain/transfer/container-chunks';
import type { Container } from '../../domain/transfer/container-header';
import type { ReportProgress } from '../../domain/transfer/progress';
import { decodeRowChunk, type RowBatch } from './row-chunks';

/** Passes each chunk after the manifest to `handleBatch` as validated rows. Only one chunk is in memory. */
export async function readRowBatches(
  container: Container,
  reportProgress: ReportProgress,
  handleBatch: (batch: RowBatch) => void,
): Promise<void> {
  const { readChunk, getReadFraction } = createChunkReader(container);
  await readChunk();
  for (let content = await readChunk(); content !== undefined; content = await readChunk()) {
    handleBatch(decodeRowChunk(content));
    await reportProgress(getReadFraction());
  }
}
