import { and, desc, eq } from 'drizzle-orm';
import type { LocalDate } from '../../domain/calendar/local-date';
import { createDraft } from '../../domain/stocking/stocking-draft';
import type { StockingProposal } from '../../domain/stocking/stocking-proposal';
import type { Connection } from '../connection';
import { matchUndeleted } from '../schema/mergeable-columns';
import { packageSources, scanDrafts } from '../schema/stocking';
import { STOCK_TABLES } from './packages';
import { PRODUCT_TABLES } from './products';
import { listProposals } from './stocking-proposals';
import { defineQuery } from './storage-query';

/** The latest scan first. */
export function listScanBatch(
  connection: Connection,
  { homeId, today }: { homeId: string; today: LocalDate },
): StockingProposal[] {
  const rows = connection
    .select()
    .from(scanDrafts)
    .where(and(eq(scanDrafts.homeId, homeId), matchUndeleted(scanDrafts)))
    .orderBy(desc(scanDrafts.scannedTimestamp))
    .all();
  const drafts = rows.map((row) =>
    createDraft({ ...row, scan: row, product: { kind: 'stored', productId: row.productId } }),
  );
  const purchasedOn = rows.at(0)?.scannedOn ?? today;
  return listProposals(connection, { homeId, today, purchasedOn, drafts, source: 'manual' });
}

export const scanBatchQuery = defineQuery(
  'scanBatch',
  [scanDrafts, packageSources, ...PRODUCT_TABLES, ...STOCK_TABLES],
  listScanBatch,
);
