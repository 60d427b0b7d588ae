import type { LocalDate } from '../../domain/calendar/local-date';
import type { RecentStock } from '../../domain/stock/forecast-stock';
import type { ConsumptionEvent } from '../../domain/stock/predict-run-out-date';
import { compareCodeUnits } from '../../domain/text/compare-text';
import type { stockMovements, stockSummaries } from '../schema/stock-projection';

type Movement = Pick<typeof stockMovements.$inferSelect, 'actionId' | 'kind' | 'date' | 'amountMilli'>;

/** An action that spans several packages counts as one consumption. */
function listConsumptionSince(movements: Movement[], startDate: LocalDate): ConsumptionEvent[] {
  const events = new Map<string, ConsumptionEvent>();
  for (const { actionId, kind, date, amountMilli } of movements) {
    if (kind !== 'consumed' || date < startDate) continue;
    const key = date + actionId;
    events.set(key, { date, amountMilli: amountMilli + (events.get(key)?.amountMilli ?? 0) });
  }
  return [...events].sort(([left], [right]) => compareCodeUnits(left, right)).map(([, event]) => event);
}

/**
 * Summarizes the active packages, and the ended packages and the consumption from `startDate` on.
 * `packages` are oldest first. Returns `null` when none of them counts.
 */
export function summarizeStock(
  packages: RecentStock['packages'],
  movements: Movement[],
  startDate: LocalDate | undefined,
): Pick<typeof stockSummaries.$inferSelect, 'status' | 'recentStock'> | null {
  const activePackages = packages.filter(({ endedOn }) => endedOn === null);
  const endedPackages = packages.filter(({ endedOn }) => endedOn && startDate && endedOn >= startDate);
  const recentPackages = [...endedPackages, ...activePackages].map(
    ({ remainingMilli, expiry, purchasedOn, endedOn }) => ({ remainingMilli, expiry, purchasedOn, endedOn }),
  );
  if (recentPackages.length === 0) return null;
  return {
    status: activePackages.length > 0 ? 'inStock' : 'usedUp',
    recentStock: {
      packages: recentPackages,
      events: startDate ? listConsumptionSince(movements, startDate) : [],
    },
  };
}
