import type { LocalDate } from '../../domain/calendar/local-date';
import {
  type ConsumptionEvent,
  type Correction,
  getRateWindowStart,
} from '../../domain/stock/predict-run-out-date';
import { getPurchaseCycle } from '../../domain/stock/purchase-cycle';
import { compareCodeUnits } from '../../domain/text/compare-text';
import type { packages } from '../schema/stock';
import type {
  packageBalances,
  stockMovements,
  stockSummaries,
  SummarizedPackage,
} from '../schema/stock-projection';
import type { StockKey } from '../stock-key';
import { calculateChecksum } from './calculate-checksum';

type Movement = Pick<
  typeof stockMovements.$inferSelect,
  'actionId' | 'kind' | 'date' | 'amountMilli' | 'previousKnownOn'
>;

type Balance = Pick<typeof packageBalances.$inferSelect, 'remainingMilli' | 'effectiveExpiry' | 'endedOn'> &
  Pick<typeof packages.$inferSelect, 'id' | 'purchasedOn' | 'placement' | 'opening'>;

type SummaryInput = {
  /** Oldest first. */
  balances: Balance[];
  movements: Movement[];
  /** The day of the latest movement, on which the summarized rate window ends. */
  lastMovedOn: LocalDate | null;
  purchaseDates: LocalDate[];
};

function listValuesByKey<Value>(values: Map<string, Value>): Value[] {
  return [...values].sort(([left], [right]) => compareCodeUnits(left, right)).map(([, value]) => value);
}

/** An action that spans several packages counts as one consumption. */
function listConsumption(movements: Movement[]): ConsumptionEvent[] {
  const events = new Map<string, ConsumptionEvent>();
  for (const { actionId, kind, date, amountMilli } of movements) {
    if (kind !== 'consumed') continue;
    const key = date + actionId;
    events.set(key, { date, amountMilli: amountMilli + (events.get(key)?.amountMilli ?? 0) });
  }
  return listValuesByKey(events);
}

/** Corrections that cover the same days count as one, so a changed answer replaces the first. */
function listCorrections(movements: Movement[]): Correction[] {
  const corrections = new Map<string, Correction>();
  for (const { previousKnownOn, date, amountMilli } of movements) {
    if (previousKnownOn === null) continue;
    const key = date + previousKnownOn;
    corrections.set(key, {
      previousKnownOn,
      date,
      amountMilli: amountMilli + (corrections.get(key)?.amountMilli ?? 0),
    });
  }
  return listValuesByKey(corrections).filter(({ amountMilli }) => amountMilli !== 0);
}

/** Unset storage fields are left out, because the pantry parses every summary. */
function summarizePackage(balance: Balance): SummarizedPackage {
  const { id, remainingMilli, effectiveExpiry, purchasedOn, endedOn, placement, opening } = balance;
  return {
    id,
    remainingMilli,
    expiry: effectiveExpiry,
    purchasedOn,
    endedOn,
    placement: placement ?? undefined,
    opening: opening ?? undefined,
  };
}

/** Summarizes the active packages and the rate window. Returns `null` when no package counts. */
export function summarizeStock({
  balances,
  movements,
  lastMovedOn,
  purchaseDates,
}: SummaryInput): Omit<typeof stockSummaries.$inferSelect, keyof StockKey> | null {
  const startDate = lastMovedOn && getRateWindowStart(lastMovedOn);
  const isRecent = (date: LocalDate | null) => date !== null && startDate !== null && date >= startDate;
  const activeBalances = balances.filter(({ endedOn }) => endedOn === null);
  const recentBalances = [...balances.filter(({ endedOn }) => isRecent(endedOn)), ...activeBalances];
  if (recentBalances.length === 0) return null;

  const recentMovements = movements.filter(({ date }) => isRecent(date));
  const checkDates = recentMovements.filter(({ kind }) => kind === 'corrected').map(({ date }) => date);
  const history = {
    recentStock: {
      packages: recentBalances.map(summarizePackage),
      events: listConsumption(recentMovements),
      corrections: listCorrections(recentMovements),
    },
    lastMovedOn,
    lastCheckedOn: checkDates.sort().at(-1) ?? null,
    purchaseCycle: getPurchaseCycle(purchaseDates),
  };
  return {
    ...history,
    status: activeBalances.length > 0 ? 'inStock' : 'usedUp',
    checksum: calculateChecksum(JSON.stringify(history)),
  };
}
