import { eq } from 'drizzle-orm';
import { processInBatches } from '../domain/transfer/process-in-batches';
import { packages, stockEvents } from '../storage/schema/stock';
import { packageBalances, stockMovements, stockSummaries } from '../storage/schema/stock-projection';
import { matchStockKeys } from '../storage/stock-key';
import { deleteHome } from './delete-home';
import type { LongCommandContext } from './transfer/run-long-command';

const PRODUCTS_PER_STEP = 5;

/** Like `deleteHome`, but first removes the stock history in short steps, because years of it take seconds. */
export async function deleteHomeInSteps(
  context: LongCommandContext,
  input: { homeId: string; newDeviceId: string },
): Promise<void> {
  const { transaction, reportProgress } = context;
  const { homeId } = input;
  const stocks = transaction
    .select({ productId: stockSummaries.productId })
    .from(stockSummaries)
    .where(eq(stockSummaries.homeId, homeId))
    .all();

  await processInBatches(stocks, PRODUCTS_PER_STEP, reportProgress, (batch) => {
    const productIds = batch.map(({ productId }) => productId);
    for (const table of [stockMovements, packageBalances, stockEvents, packages]) {
      transaction.delete(table).where(matchStockKeys(table)).run({ homeId, productIds });
    }
  });
  deleteHome(context, input);
}
