import type { LocalDate } from '../calendar/local-date';
import { groupBy } from '../collections/group-by';
import { sumBy } from '../collections/sum';
import { MILLI_PER_UNIT, type Unit } from '../quantity/quantity';
import { isPastUseBy } from './expiry';
import { type PackageStock, sumRemainingMilli } from './package-order';

export const STOCK_LEVELS = ['full', 'half', 'low', 'empty'] as const;

/** `unchanged` confirms the recorded amount. */
export type StockCheckAnswer = (typeof STOCK_LEVELS)[number] | 'unchanged';

const LOW_FRACTION = 0.2;

/** From this many pieces on, an answer gives whole pieces. Fewer are divided, like a loaf or a jar. */
const MIN_COUNTED_PIECES_MILLI = 3 * MILLI_PER_UNIT;

export function sumInitialMilli(packages: PackageStock[]): number {
  return sumBy(packages, (stock) => stock.initialMilli);
}

/**
 * Returns the groups of a product's packages that take one answer each. Packages past their use-by date
 * form their own, so that a rough answer about the whole stock never removes their warning.
 */
export function groupPackagesForCheck<Stock extends PackageStock>(
  packages: Stock[],
  today: LocalDate,
): Stock[][] {
  return [...groupBy(packages, ({ expiry }) => isPastUseBy(expiry, today)).values()];
}

function getFractionMilli(capacityMilli: number, fraction: number, unit: Unit): number {
  const stepMilli = unit === 'pcs' && capacityMilli >= MIN_COUNTED_PIECES_MILLI ? MILLI_PER_UNIT : 1;
  return Math.max(Math.round((capacityMilli * fraction) / stepMilli), 1) * stepMilli;
}

/** Returns the amount that `answer` leaves in all of `packages` together. */
export function getCheckedAmountMilli(
  packages: PackageStock[],
  unit: Unit,
  answer: StockCheckAnswer,
): number {
  const capacityMilli = sumInitialMilli(packages);
  switch (answer) {
    case 'unchanged':
      return sumRemainingMilli(packages);
    case 'full':
      return capacityMilli;
    case 'half':
      return getFractionMilli(capacityMilli, 0.5, unit);
    case 'low':
      return Math.min(
        getFractionMilli(capacityMilli, LOW_FRACTION, unit),
        Math.max(...packages.map((stock) => stock.initialMilli)),
        sumRemainingMilli(packages),
      );
    case 'empty':
      return 0;
  }
}

/**
 * Returns what remains in each of `packages`, which are in consumption order, when they hold `totalMilli`.
 * A shortage comes out of the first packages, and a surplus goes back into the last ones.
 */
export function distributeAmount(
  packages: PackageStock[],
  totalMilli: number,
): { packageId: string; remainingMilli: number }[] {
  let differenceMilli = totalMilli - sumRemainingMilli(packages);
  const orderedPackages = differenceMilli > 0 ? [...packages].reverse() : packages;
  const amounts = [];
  for (const stock of orderedPackages) {
    const remainingMilli = Math.min(Math.max(stock.remainingMilli + differenceMilli, 0), stock.initialMilli);
    differenceMilli -= remainingMilli - stock.remainingMilli;
    amounts.push({ packageId: stock.id, remainingMilli });
  }
  return amounts;
}
