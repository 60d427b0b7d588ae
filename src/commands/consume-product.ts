import { createProductFood } from '../domain/health/create-food';
import { createEntryFields } from '../domain/health/food-log-entry';
import { getDefaultMeal } from '../domain/health/meal';
import { getProduct } from '../storage/queries/products';
import { foodLogEntries } from '../storage/schema/food-log';
import { products } from '../storage/schema/products';
import { insertRow, updateRow } from '../storage/write-rows';
import type { CommandContext } from './command';
import { savePieceSize } from './save-piece-size';
import { type StockWithdrawal, takeStock } from './take-stock';

export type ConsumeProductInput = StockWithdrawal & {
  /** The piece size that the user entered in order to convert the amount. */
  gramsPerPiece?: number;
};

/** Returns the amount taken, which is less than requested when the stock is smaller. */
export function consumeProduct(context: CommandContext, input: ConsumeProductInput): number {
  const { productId, outcome, gramsPerPiece } = input;
  const action = takeStock(context, input);
  if (!action) throw new Error(`Product "${productId}" has no active package to consume`);

  savePieceSize(context, { productId, gramsPerPiece });
  if (outcome !== 'discarded') updateRow(context, products, productId, { usualOutcome: outcome });

  if (outcome === 'eaten') {
    const product = getProduct(context.transaction, productId);
    insertRow(context, foodLogEntries, {
      ...createEntryFields(createProductFood(product), {
        amountMilli: action.takenMilli,
        unit: product.unit,
      }),
      date: context.today,
      meal: getDefaultMeal(context.now),
      stockActionId: action.actionId,
    });
  }
  return action.takenMilli;
}
