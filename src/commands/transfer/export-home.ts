import { type ContainerOutput, createChunkWriter } from '../../domain/transfer/container-chunks';
import { processInBatches } from '../../domain/transfer/process-in-batches';
import { scaleProgress } from '../../domain/transfer/progress';
import type { HomeManifest } from '../../storage/transfer/manifests';
import { MAX_ROWS_PER_CHUNK } from '../../storage/transfer/row-chunks';
import { selectHomeRows } from '../../storage/transfer/select-home-rows';
import { listReferencedProductIds, updateHomeProducts } from '../../storage/transfer/update-home-products';
import { writeRowBatches } from '../../storage/transfer/write-row-batches';
import { getCurrentVector } from '../home-shares';
import type { LongCommandContext } from './run-long-command';

/** Writes the home's rows that `baseVector` does not cover. `startSharing` must have run for the home. */
export async function exportHome(
  context: LongCommandContext,
  { output, ...options }: Omit<HomeManifest, 'versionVector'> & { output: ContainerOutput },
): Promise<void> {
  const { transaction, reportProgress } = context;
  const { homeId } = options;
  await processInBatches(
    listReferencedProductIds(transaction, homeId),
    MAX_ROWS_PER_CHUNK,
    scaleProgress(reportProgress, 0, 0.1),
    (productIds) => updateHomeProducts(context, homeId, productIds),
  );

  const manifest = { ...options, versionVector: getCurrentVector(context, homeId) };
  const writer = await createChunkWriter('home', output);
  await writer.writeChunk(manifest);
  await writeRowBatches(transaction, writer, selectHomeRows(manifest), scaleProgress(reportProgress, 0.1, 1));
  await writer.writeEnd();
}
