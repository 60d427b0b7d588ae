import { createProductFood } from '../domain/health/create-food';
import { getDefaultMeal } from '../domain/health/meal';
import { calculateIntake } from '../domain/product/calculate-intake';
import {
  type ConsumptionOutcome,
  type ConsumptionRequest,
  planConsumption,
} from '../domain/stock/consumption';
import { listActivePackages } from '../storage/queries/packages';
import { getProduct } from '../storage/queries/products';
import { foodLogEntries } from '../storage/schema/food-log';
import { products } from '../storage/schema/products';
import { stockEvents } from '../storage/schema/stock';
import type { StockKey } from '../storage/stock-key';
import { insertRow, updateRow } from '../storage/write-rows';
import { assertIntegerInRange, type CommandContext } from './command';
import { correctProduct } from './correct-product';

export type ConsumeProductInput = StockKey &
  ConsumptionRequest & {
    outcome: ConsumptionOutcome;
    /** The piece size that the user entered in order to convert the amount. */
    gramsPerPiece?: number;
  };

/** Returns the amount taken, which is less than requested when the stock is smaller. */
export function consumeProduct(context: CommandContext, input: ConsumeProductInput): number {
  const { homeId, productId, outcome, gramsPerPiece } = input;
  if (input.amountMilli !== 'all') assertIntegerInRange('amountMilli', input.amountMilli, 1);
  const allocations = planConsumption(listActivePackages(context.transaction, input), input);
  if (allocations.length === 0) throw new Error(`Product "${productId}" has no active package to consume`);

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
      ...(input.amountMilli === 'all'
        ? { operation: 'setRemaining', amountMilli: 0 }
        : { operation: 'subtract', amountMilli }),
    });
  }

  correctProduct(context, { productId, correction: { gramsPerPiece } });
  if (outcome !== 'discarded') updateRow(context, products, productId, { usualOutcome: outcome });

  const consumedMilli = allocations.reduce((sum, allocation) => sum + allocation.amountMilli, 0);
  if (outcome === 'eaten') {
    const product = getProduct(context.transaction, productId);
    const quantity = { amountMilli: consumedMilli, unit: product.unit };
    insertRow(context, foodLogEntries, {
      date: context.today,
      meal: getDefaultMeal(context.now),
      stockActionId: actionId,
      ...createProductFood(product),
      ...quantity,
      nutrients: calculateIntake(product, quantity),
    });
  }
  return consumedMilli;
}
