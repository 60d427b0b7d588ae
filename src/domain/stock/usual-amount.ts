import { getLowerMedian } from '../collections/lower-median';
import type { ConsumptionEvent } from './predict-run-out-date';

const RECENT_EVENT_COUNT = 5;

/**
 * Returns the median of the latest amounts in `events`, which are ordered oldest first, or `null` without events.
 * Of two middle values it takes the lower, so that the result is an amount that the user has entered.
 */
export function getUsualAmountMilli(events: Pick<ConsumptionEvent, 'amountMilli'>[]): number | null {
  return getLowerMedian(events.slice(-RECENT_EVENT_COUNT).map((event) => event.amountMilli));
}
