import type { HybridTimestamp } from '../../domain/sync/hybrid-timestamp';
import { packages, stockEvents } from '../schema/stock';
import type { StockKey } from '../stock-key';
import type { RowChange } from '../write-rows';

/** A stock whose projection is out of date from `sinceTimestamp` on. */
export type StockChange = StockKey & { sinceTimestamp: HybridTimestamp };

/** Returns each stock that `changes` affect, with the timestamp of its oldest changed package or event. */
export function listStockChanges(changes: RowChange[]): StockChange[] {
  const stockChanges = new Map<string, StockChange>();
  for (const { table, row } of changes) {
    if (table !== packages && table !== stockEvents) continue;
    const { homeId, productId, createdTimestamp } = row as typeof row & StockKey;
    const key = `${homeId}/${productId}`;
    const knownChange = stockChanges.get(key);
    if (!knownChange || createdTimestamp < knownChange.sinceTimestamp) {
      stockChanges.set(key, { homeId, productId, sinceTimestamp: createdTimestamp });
    }
  }
  return [...stockChanges.values()];
}
