import { type ContainerOutput, createChunkWriter } from '../../domain/transfer/container-chunks';
import type { BackupManifest } from '../../storage/transfer/manifests';
import { USER_TABLES } from '../../storage/transfer/table-registry';
import { writeRowBatches } from '../../storage/transfer/write-row-batches';
import { saveVersionVectors } from '../home-shares';
import type { LongCommandContext } from './run-long-command';

export async function exportBackup(
  context: LongCommandContext,
  { output, preferences }: Pick<BackupManifest, 'preferences'> & { output: ContainerOutput },
): Promise<void> {
  saveVersionVectors(context);
  const writer = await createChunkWriter('backup', output);
  await writer.writeChunk({ createdOn: context.today, preferences } satisfies BackupManifest);
  const selections = USER_TABLES.map((definition) => ({ definition }));
  await writeRowBatches(context.transaction, writer, selections, context.reportProgress);
  await writer.writeEnd();
}
