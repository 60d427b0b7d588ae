import type { LocalDate } from '../calendar/local-date';
import { isPastUseBy } from './expiry';
import { allocateAmount, type PackageStock, sumRemainingMilli } from './package-order';

/** `eaten` logs intake for the user, `used` is consumption by the household, `discarded` is waste. */
export const CONSUMPTION_OUTCOMES = ['eaten', 'used', 'discarded'] as const;

export type ConsumptionOutcome = (typeof CONSUMPTION_OUTCOMES)[number];

export type ConsumptionRequest = {
  /** `all` empties the package `packageId`, or every package when none is chosen. */
  amountMilli: number | 'all';
  packageId?: string;
};

/**
 * Returns the packages that `request` draws from, with the amount taken from each.
 * The result is empty when the chosen package is not in `packages`.
 */
export function planConsumption<Stock extends PackageStock>(packages: Stock[], request: ConsumptionRequest) {
  const { amountMilli, packageId } = request;
  if (packageId !== undefined && !packages.some((stock) => stock.id === packageId)) return [];
  if (amountMilli !== 'all') return allocateAmount(packages, amountMilli, packageId);

  const emptiedPackages = packages.filter((stock) => packageId === undefined || stock.id === packageId);
  return allocateAmount(emptiedPackages, sumRemainingMilli(emptiedPackages));
}

/** Returns the first of `packages` that holds the requested amount and is not past its use-by date. */
export function findUnexpiredPackage(
  packages: PackageStock[],
  { amountMilli }: ConsumptionRequest,
  today: LocalDate,
): PackageStock | undefined {
  if (amountMilli === 'all') return undefined;
  return packages.find((stock) => stock.remainingMilli >= amountMilli && !isPastUseBy(stock.expiry, today));
}
