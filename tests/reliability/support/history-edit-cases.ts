import { editPackage } from '../../../src/commands/edit-package';
import { deleteFoodLogEntry, editFoodLogEntry } from '../../../src/commands/food-log';
import { addDays } from '../../../src/domain/calendar/local-date';
import { getEntryChoice } from '../../../src/domain/health/food-log-entry';
import { foodLogEntries } from '../../../src/storage/schema/food-log';
import { listRows } from '../../support/stock-builders';
import type { TestHome } from '../../support/test-database';
import { createSlot, defineCase, listHomePackages } from './command-case';
import { createExpiry, createSize } from './stock-cases';

function listStockEntries(home: TestHome) {
  return listRows(home, foodLogEntries).filter(({ productId, stockActionId }) => productId && stockActionId);
}

/** These change past events or packages, so their effect on the stock depends on every later event. */
export const HISTORY_EDIT_CASES = [
  defineCase(deleteFoodLogEntry, (home) =>
    listStockEntries(home).map(({ id }) => ({ entryId: id, returnsStock: true })),
  ),
  defineCase(editFoodLogEntry, (home, random) =>
    listStockEntries(home).map((entry) => {
      const { food, serving } = getEntryChoice(entry);
      const amountMilli = random.getInteger(1, 1_000_000);
      return {
        entryId: entry.id,
        slot: createSlot(home),
        food,
        serving: { ...serving, amountMilli },
        changesStock: true,
      };
    }),
  ),
  defineCase(editPackage, (home, random) =>
    listHomePackages(home).map(({ packageId }) => ({
      packageId,
      initialMilli: createSize(random).amountMilli,
      expiry: createExpiry(home, random),
      purchasedOn: addDays(home.today, -random.getInteger(0, 30)),
    })),
  ),
];
