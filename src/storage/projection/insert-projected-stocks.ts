import { insertInBatches } from '../bulk-statements';
import type { Connection } from '../connection';
import { packageBalances, stockMovements } from '../schema/stock-projection';
import type { projectStockEvents } from './project-stock-events';

export function insertProjectedStocks(
  transaction: Connection,
  stocks: ReturnType<typeof projectStockEvents>[],
): void {
  const movements = stocks.flatMap((stock) => stock.movements);
  const balances = stocks.flatMap((stock) => stock.balances);
  insertInBatches(transaction, stockMovements, movements);
  insertInBatches(transaction, packageBalances, balances);
}
