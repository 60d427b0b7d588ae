import type { LocalDate } from '../calendar/local-date';
import type { HybridTimestamp } from '../sync/hybrid-timestamp';
import { compareCodeUnits } from '../text/compare-text';
import { allocateAmount, type PackageStock } from './package-order';

export const STOCK_EVENT_KINDS = ['consumed', 'discarded', 'corrected'] as const;

export const STOCK_OPERATIONS = ['subtract', 'setRemaining'] as const;

type StockEvent = {
  packageId: string;
  kind: (typeof STOCK_EVENT_KINDS)[number];
  operation: (typeof STOCK_OPERATIONS)[number];
  amountMilli: number;
  date: LocalDate;
  createdTimestamp: HybridTimestamp;
};

type ReplayPackage = PackageStock & { createdTimestamp: HybridTimestamp };

/**
 * The effect of an event on one package.
 * `amountMilli` is negative when a correction adds stock, and 0 when it confirms the amount.
 */
type StockMovement<Event> = { event: Event; packageId: string; amountMilli: number; remainingMilli: number };

function allocateEvent(packages: ReplayPackage[], target: ReplayPackage, event: StockEvent) {
  if (event.operation === 'setRemaining') {
    const remainingMilli = Math.min(event.amountMilli, target.initialMilli);
    return [{ stock: target, amountMilli: target.remainingMilli - remainingMilli }];
  }
  if (event.amountMilli <= target.remainingMilli) return [{ stock: target, amountMilli: event.amountMilli }];

  // An overflow cannot come from a package that was stocked after the event.
  const earlierPackages = packages.filter((stock) => stock.createdTimestamp < event.createdTimestamp);
  return allocateAmount(earlierPackages, event.amountMilli, target.id);
}

/**
 * Applies one product's `events` in timestamp order to `packages`, which hold the amounts before the first event.
 * A subtraction that overflows carries into the next package, and no amount goes below 0.
 * An event whose package is absent, because it was deleted, has no effect.
 */
export function replayStockEvents<Event extends StockEvent>(
  packages: ReplayPackage[],
  events: Event[],
): StockMovement<Event>[] {
  // Opening a package later must not move an earlier overflow into it.
  const currentPackages = packages.map((stock) => ({ ...stock, opening: null }));
  const packagesById = new Map(currentPackages.map((stock) => [stock.id, stock]));
  const orderedEvents = [...events].sort((left, right) =>
    compareCodeUnits(left.createdTimestamp, right.createdTimestamp),
  );

  const movements: StockMovement<Event>[] = [];
  for (const event of orderedEvents) {
    const target = packagesById.get(event.packageId);
    if (!target) continue;
    for (const { stock, amountMilli } of allocateEvent(currentPackages, target, event)) {
      const isConfirmation = event.kind === 'corrected' && stock.remainingMilli > 0;
      if (amountMilli === 0 && !isConfirmation) continue;
      stock.remainingMilli -= amountMilli;
      movements.push({ event, packageId: stock.id, amountMilli, remainingMilli: stock.remainingMilli });
    }
  }
  return movements;
}
