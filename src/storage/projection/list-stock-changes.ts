import { groupBy } from '../../domain/collections/group-by';
import type { HybridTimestamp } from '../../domain/sync/hybrid-timestamp';
import { packages, stockEvents } from '../schema/stock';
import type { StockKey, StockKeys } from '../stock-key';
import type { RowChange } from '../write-rows';

/** A stock whose projection is out of date from `sinceTimestamp` on. */
export type StockChange = StockKey & { sinceTimestamp: HybridTimestamp };

/** Keeps, for the stock that `change` affects, the timestamp of its oldest changed package or event. */
export function addStockChange(stockChanges: Map<string, StockChange>, { table, row }: RowChange): void {
  if (table !== packages && table !== stockEvents) return;
  const { homeId, productId, createdTimestamp } = row as typeof row & StockKey;
  const key = `${homeId}/${productId}`;
  const knownChange = stockChanges.get(key);
  if (!knownChange || createdTimestamp < knownChange.sinceTimestamp) {
    stockChanges.set(key, { homeId, productId, sinceTimestamp: createdTimestamp });
  }
}

/** The changed stocks of one home, with the oldest of their timestamps. */
export type HomeStockChange = StockKeys & { sinceTimestamp: HybridTimestamp };

export function groupStockChanges(stockChanges: StockChange[]): HomeStockChange[] {
  return [...groupBy(stockChanges, ({ homeId }) => homeId)].map(([homeId, homeChanges]) => ({
    homeId,
    productIds: homeChanges.map(({ productId }) => productId),
    sinceTimestamp: homeChanges
      .map(({ sinceTimestamp }) => sinceTimestamp)
      .reduce((left, right) => (left < right ? left : right)),
  }));
}

export function listStockChanges(changes: RowChange[]): HomeStockChange[] {
  const stockChanges = new Map<string, StockChange>();
  for (const change of changes) addStockChange(stockChanges, change);
  return groupStockChanges([...stockChanges.values()]);
}
