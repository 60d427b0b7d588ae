import { distributeAmount, getCheckedAmountMilli, type StockCheckAnswer } from '../domain/stock/stock-check';
import { listActivePackages } from '../storage/queries/packages';
import { getProduct } from '../storage/queries/products';
import { stockEvents } from '../storage/schema/stock';
import type { StockKey } from '../storage/stock-key';
import { insertRow } from '../storage/write-rows';
import type { CommandContext } from './command';

type CheckStockInput = StockKey & { packageIds: string[]; answer: StockCheckAnswer };

/** Records how much is left in the active packages among `packageIds`, and returns that amount. */
export function checkStock(
  context: CommandContext,
  { homeId, productId, packageIds, answer }: CheckStockInput,
): number {
  const checkedPackages = listActivePackages(context.transaction, { homeId, productId }).filter(({ id }) =>
    packageIds.includes(id),
  );
  if (checkedPackages.length === 0)
    throw new Error(`packageIds has no active package of product "${productId}"`);

  const totalMilli = getCheckedAmountMilli(
    checkedPackages,
    getProduct(context.transaction, productId).unit,
    answer,
  );
  const actionId = context.createTimestamp();
  // Unchanged packages get an event too: it dates their known amount, and replaces another phone's earlier answer.
  for (const { packageId, remainingMilli } of distributeAmount(checkedPackages, totalMilli)) {
    insertRow(context, stockEvents, {
      homeId,
      productId,
      packageId,
      actionId,
      kind: 'corrected',
      operation: 'setRemaining',
      amountMilli: remainingMilli,
      date: context.today,
    });
  }
  return totalMilli;
}
