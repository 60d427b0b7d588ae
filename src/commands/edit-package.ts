import { sumBy } from '../domain/collections/sum';
import { replayStockEvents } from '../domain/stock/replay-stock-events';
import { listOverflowedEvents } from '../storage/queries/overflowed-events';
import { listStockEventsSince } from '../storage/queries/stock-events';
import { packages, stockEvents } from '../storage/schema/stock';
import type { StockKey } from '../storage/stock-key';
import { getRow, insertRow, type RowValues, updateRow } from '../storage/write-rows';
import { assertIntegerInRange, type CommandContext } from './command';
import { correctProduct } from './correct-product';

type EditPackageInput = Partial<Omit<RowValues<typeof packages>, keyof StockKey | 'unit'>> & {
  packageId: string;
  /** Records a correction of the remaining amount. */
  remainingMilli?: number;
  /** The product's piece size, when the user entered it to convert an amount. */
  gramsPerPiece?: number;
};

/** Reduces the subtractions that no longer fit in the package, so that other packages lose only what they had lost. */
function clampSubtractions(context: CommandContext, packageRow: typeof packages.$inferSelect): void {
  const events = listStockEventsSince(context.transaction, packageRow, packageRow.createdTimestamp).filter(
    (event) => event.packageId === packageRow.id,
  );
  const movements = replayStockEvents([{ ...packageRow, remainingMilli: packageRow.initialMilli }], events);
  const overflows = listOverflowedEvents(context.transaction, packageRow, packageRow.createdTimestamp);
  for (const event of events.filter(({ operation }) => operation === 'subtract')) {
    const amountMilli = movements.find((movement) => movement.event === event)?.amountMilli ?? 0;
    const overflowMilli = sumBy(
      overflows.find((overflow) => overflow.event.id === event.id)?.movements ?? [],
      (movement) => (movement.packageId === packageRow.id ? 0 : movement.amountMilli),
    );
    updateRow(context, stockEvents, event.id, { amountMilli: amountMilli + overflowMilli });
  }
}

/** A new size keeps what was consumed, so the remaining amount moves with it, down to 0. */
export function editPackage(
  context: CommandContext,
  { packageId, remainingMilli, gramsPerPiece, ...values }: EditPackageInput,
): void {
  const previousRow = getRow(context.transaction, packages, packageId);
  const { homeId, productId } = previousRow;
  const initialMilli = values.initialMilli ?? previousRow.initialMilli;
  assertIntegerInRange('initialMilli', initialMilli, 1);
  assertIntegerInRange('priceKurus', values.priceKurus ?? 0, 0);

  correctProduct(context, { productId, correction: { gramsPerPiece } });
  updateRow(context, packages, packageId, values);
  if (initialMilli < previousRow.initialMilli) clampSubtractions(context, { ...previousRow, initialMilli });
  if (remainingMilli === undefined) return;

  assertIntegerInRange('remainingMilli', remainingMilli, 0, initialMilli);
  insertRow(context, stockEvents, {
    homeId,
    productId,
    packageId,
    actionId: context.createTimestamp(),
    kind: 'corrected',
    operation: 'setRemaining',
    amountMilli: remainingMilli,
    date: context.today,
  });
}
