import { sumBy } from '../collections/sum';
import { compareCodeUnits } from '../text/compare-text';
import { compareExpiries, type Expiry } from './expiry';
import type { StorageChange } from './package-storage';

export type PackageStock = {
  id: string;
  initialMilli: number;
  remainingMilli: number;
  expiry: Expiry | null;
  opening?: StorageChange | null;
};

export function isOpened(stock: PackageStock): boolean {
  return Boolean(stock.opening) || stock.remainingMilli < stock.initialMilli;
}

/** Earliest expiry first and undated last; on a tie the opened package, then the older one. */
export function compareConsumptionOrder(left: PackageStock, right: PackageStock): number {
  return (
    compareExpiries(left.expiry, right.expiry) ||
    Number(isOpened(right)) - Number(isOpened(left)) ||
    compareCodeUnits(left.id, right.id)
  );
}

/**
 * Splits `amountMilli` over `packages` in consumption order, starting with `firstPackageId` when given.
 * The allocations add up to less than `amountMilli` when the stock is smaller.
 */
export function allocateAmount<Stock extends PackageStock>(
  packages: Stock[],
  amountMilli: number,
  firstPackageId?: string,
): { stock: Stock; amountMilli: number }[] {
  const orderedPackages = packages
    .filter((stock) => stock.remainingMilli > 0)
    .sort(
      (left, right) =>
        Number(right.id === firstPackageId) - Number(left.id === firstPackageId) ||
        compareConsumptionOrder(left, right),
    );

  const allocations = [];
  let unallocatedMilli = amountMilli;
  for (const stock of orderedPackages) {
    if (unallocatedMilli === 0) break;
    const allocatedMilli = Math.min(unallocatedMilli, stock.remainingMilli);
    allocations.push({ stock, amountMilli: allocatedMilli });
    unallocatedMilli -= allocatedMilli;
  }
  return allocations;
}

export function sumRemainingMilli(packages: Pick<PackageStock, 'remainingMilli'>[]): number {
  return sumBy(packages, (stock) => stock.remainingMilli);
}
