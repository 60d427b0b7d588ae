import { type ContainerOutput, createChunkWriter } from '../../domain/transfer/container-chunks';
import type { Connection } from '../connection';
import { getVersionVector } from '../queries/home-shares';

/** Writes this phone's version vector, which another phone passes to `exportHome` as `baseVector`. */
export async function exportRequest(
  connection: Connection,
  homeId: string,
  output: ContainerOutput,
): Promise<void> {
  const writer = await createChunkWriter('request', output);
  await writer.writeChunk({ homeId, versionVector: getVersionVector(connection, homeId) });
  await writer.writeEnd();
}
