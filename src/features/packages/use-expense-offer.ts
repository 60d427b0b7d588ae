import { z } from 'zod';
import type { LocalDate } from '../../domain/calendar/local-date';
import { hasShoppingTrip } from '../../domain/expenses/find-double-counting';
import { listDayExpenses } from '../../storage/queries/expenses';
import { definePreference, useActiveHome, useConnection, usePreference } from '../data-access';

const lastChoicePreference = definePreference('isPackagePriceAnExpense', z.boolean(), false);

/** The offer to record a package's price as an expense. */
export function useExpenseOffer() {
  const connection = useConnection();
  const home = useActiveHome();
  const [lastChoice, rememberChoice] = usePreference(lastChoicePreference);

  /** A `choice` of `null` repeats the last one, unless a shopping trip on `purchasedOn` may include the price. */
  function resolveOffer(choice: boolean | null, purchasedOn: LocalDate) {
    const isTripRecorded = hasShoppingTrip(listDayExpenses(connection, home.id, purchasedOn));
    return { isTripRecorded, isAccepted: choice ?? (lastChoice && !isTripRecorded) };
  }

  return { resolveOffer, rememberChoice };
}
