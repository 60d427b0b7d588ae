import { sumBy } from '../domain/collections/sum';
import {
  type ConsumptionOutcome,
  type ConsumptionRequest,
  planConsumption,
} from '../domain/stock/consumption';
import { listActivePackages } from '../storage/queries/packages';
import { stockEvents } from '../storage/schema/stock';
import type { StockKey } from '../storage/stock-key';
import { insertRow } from '../storage/write-rows';
import { assertIntegerInRange, type CommandContext } from './command';

export type StockWithdrawal = StockKey & ConsumptionRequest & { outcome: ConsumptionOutcome };

/** Writes the stock events of one action. Returns `null` when there is no package to take from. */
export function takeStock(context: CommandContext, withdrawal: StockWithdrawal) {
  const { homeId, productId, outcome } = withdrawal;
  if (withdrawal.amountMilli !== 'all') assertIntegerInRange('amountMilli', withdrawal.amountMilli, 1);
  const allocations = planConsumption(listActivePackages(context.transaction, withdrawal), withdrawal);
  if (allocations.length === 0) return null;

  const actionId = context.createTimestamp();
  for (const { stock, amountMilli } of allocations) {
    insertRow(context, stockEvents, {
      homeId,
      productId,
      packageId: stock.id,
      actionId,
      kind: outcome === 'discarded' ? 'discarded' : 'consumed',
      date: context.today,
      // "All" sets the remainder, so that two phones reporting it do not also empty the next package.
      ...(withdrawal.amountMilli === 'all'
        ? { operation: 'setRemaining', amountMilli: 0 }
        : { operation: 'subtract', amountMilli }),
    });
  }
  return { actionId, takenMilli: sumBy(allocations, ({ amountMilli }) => amountMilli) };
}
