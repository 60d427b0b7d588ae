import { z } from 'zod';
import type { Row } from '../../domain/sync/merge-rows';
import { TransferError } from '../../domain/transfer/transfer-error';
import type { TableDefinition } from './table-definition';
import { USER_TABLES } from './table-registry';

/** Small enough that a phone handles one chunk without a visible pause. */
export const MAX_ROWS_PER_CHUNK = 250;

export type RowBatch = { definition: TableDefinition; rows: Row[] };

const rowChunkSchema = z.object({
  table: z.string(),
  columns: z.record(z.string(), z.array(z.unknown()).max(MAX_ROWS_PER_CHUNK)),
});

/** Throws a `TransferError` unless `content` matches `schema`. */
export function parseContent<Content>(name: string, schema: z.ZodType<Content>, content: unknown): Content {
  const result = schema.safeParse(content);
  if (!result.success)
    throw new TransferError('invalidContent', `Invalid ${name}: ${z.prettifyError(result.error)}`);
  return result.data;
}

/** Stores the values by column, which compresses better than by row. Throws for a row that would be refused. */
export function encodeRowChunk({ definition, rows }: RowBatch): z.infer<typeof rowChunkSchema> {
  const { name, columns, getRowSchema } = definition;
  for (const row of rows) parseContent(name, getRowSchema(), row);
  const entries = Object.keys(columns).map((field) => [field, rows.map((row) => row[field])]);
  return { table: name, columns: Object.fromEntries(entries) };
}

/** A column that an older version of the app did not write gets its default. */
export function decodeRowChunk(content: unknown): RowBatch {
  const chunk = parseContent('row chunk', rowChunkSchema, content);
  const definition = USER_TABLES.find(({ name }) => name === chunk.table);
  const fields = Object.keys(chunk.columns);
  if (!definition || !fields.every((field) => field in definition.columns))
    throw new TransferError(
      'newerFormat',
      `The table "${chunk.table}" with the fields ${fields.join()} is unknown`,
    );

  const columnEntries = Object.entries(definition.columns);
  const rows = (chunk.columns.id ?? []).map((_, rowIndex) => {
    const row: Record<string, unknown> = {};
    for (const [field, column] of columnEntries) {
      const values = chunk.columns[field];
      row[field] = values ? values[rowIndex] : (column.default ?? null);
    }
    return parseContent(definition.name, definition.getRowSchema(), row);
  });
  return { definition, rows };
}
