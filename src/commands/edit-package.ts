import { sumBy } from '../domain/collections/sum';
import { listPackageEvents } from '../storage/queries/package-events';
import { packages, stockEvents } from '../storage/schema/stock';
import type { StockKey } from '../storage/stock-key';
import { getRow, insertRow, type RowValues, updateRow } from '../storage/write-rows';
import { assertIntegerInRange, type CommandContext } from './command';
import { correctProduct } from './correct-product';
import { rewriteSubtraction } from './rewrite-subtraction';

type EditPackageInput = Partial<Omit<RowValues<typeof packages>, keyof StockKey | 'unit'>> & {
  packageId: string;
  /** Records a correction of the remaining amount. */
  remainingMilli?: number;
  /** The product's piece size, when the user entered it to convert an amount. */
  gramsPerPiece?: number;
};

/** Reduces the subtractions that no longer fit in the package, so that other packages lose only what they had lost. */
function clampSubtractions(context: CommandContext, packageRow: typeof packages.$inferSelect): void {
  let remainingMilli = packageRow.initialMilli;
  for (const { event, takenMilli, otherMovements } of listPackageEvents(context.transaction, packageRow)) {
    if (event.operation === 'setRemaining') {
      remainingMilli = Math.min(event.amountMilli, packageRow.initialMilli);
      continue;
    }
    if (takenMilli > remainingMilli) {
      const otherMilli = sumBy(otherMovements, ({ amountMilli }) => amountMilli);
      rewriteSubtraction(context, event.id, { amountMilli: remainingMilli + otherMilli });
    }
    remainingMilli = Math.max(0, remainingMilli - takenMilli);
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
