import { and, gt, type SQL } from 'drizzle-orm';
import { omitFields } from '../../domain/sync/merge-rows';
import type { ChunkWriter } from '../../domain/transfer/container-chunks';
import type { ReportProgress } from '../../domain/transfer/progress';
import { selectBatch } from '../bulk-statements';
import type { Connection } from '../connection';
import { countRows } from '../count-rows';
import { encodeRowChunk, MAX_ROWS_PER_CHUNK } from './row-chunks';
import type { TableDefinition } from './table-definition';

export type RowSelection = { definition: TableDefinition; condition?: SQL; omittedFields?: string[] };

/** Writes the selected rows, one chunk at a time. */
export async function writeRowBatches(
  transaction: Connection,
  writer: ChunkWriter,
  selections: RowSelection[],
  reportProgress: ReportProgress,
): Promise<void> {
  const totalRowCount = selections.reduce(
    (sum, { definition, condition }) => sum + countRows(transaction, definition.table, condition),
    0,
  );
  let writtenRowCount = 0;

  for (const { definition, condition, omittedFields = [] } of selections) {
    const { table } = definition;
    let lastId: string | undefined = '';
    while (lastId !== undefined) {
      const pageCondition: SQL | undefined = and(gt(table.id, lastId), condition);
      const rows = selectBatch(transaction, table, pageCondition, MAX_ROWS_PER_CHUNK);
      if (rows.length === 0) break;
      await writer.writeChunk(
        encodeRowChunk({ definition, rows: rows.map((row) => omitFields(row, omittedFields)) }),
      );
      lastId = rows[MAX_ROWS_PER_CHUNK - 1]?.id;
      writtenRowCount += rows.length;
      await reportProgress(writtenRowCount / totalRowCount);
    }
  }
}
