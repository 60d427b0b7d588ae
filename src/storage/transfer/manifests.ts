import { z } from 'zod';
import { createChunkReader } from '../../domain/transfer/container-chunks';
import type { Container } from '../../domain/transfer/container-header';
import { parseContent } from './row-chunks';
import { localDateSchema, versionVectorSchema } from './value-schemas';

// A manifest is the first chunk of a container.

export const backupManifestSchema = z.object({
  createdOn: localDateSchema,
  /** Entries of the key-value store. */
  preferences: z.record(z.string(), z.string()),
});

export const requestManifestSchema = z.object({ homeId: z.string(), versionVector: versionVectorSchema });

export const homeManifestSchema = requestManifestSchema.extend({
  /** The writes that were left out because the receiver has them. Empty in a file. */
  baseVector: versionVectorSchema,
  includesFinances: z.boolean(),
});

export type BackupManifest = z.infer<typeof backupManifestSchema>;

export type HomeManifest = z.infer<typeof homeManifestSchema>;

export async function readManifest<Manifest>(
  container: Container,
  schema: z.ZodType<Manifest>,
): Promise<Manifest> {
  return parseContent('manifest', schema, await createChunkReader(container).readChunk());
}
