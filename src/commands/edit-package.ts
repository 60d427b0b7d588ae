import { packages, stockEvents } from '../storage/schema/stock';
import type { StockKey } from '../storage/stock-key';
import { getRow, insertRow, type RowValues, updateRow } from '../storage/write-rows';
import { assertIntegerInRange, type CommandContext } from './command';

type EditPackageInput = Partial<Omit<RowValues<typeof packages>, keyof StockKey>> & {
  packageId: string;
  /** Records a correction of the remaining amount. */
  remainingMilli?: number;
};

export function editPackage(
  context: CommandContext,
  { packageId, remainingMilli, ...values }: EditPackageInput,
): void {
  updateRow(context, packages, packageId, values);
  const { homeId, productId, initialMilli } = getRow(context.transaction, packages, packageId);
  assertIntegerInRange('initialMilli', initialMilli, 1);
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
