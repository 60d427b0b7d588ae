import { calculateStockChangeMilli } from '../../commands/adjust-entry-stock';
import type { FoodChoice, FoodLogEntry } from '../../domain/health/food-log-entry';
import { planConsumption } from '../../domain/stock/consumption';
import { isPastUseBy } from '../../domain/stock/expiry';
import { consumeStrings } from '../../i18n/consume';
import { formatFullDate } from '../../i18n/format-date';
import type { Connection } from '../../storage/connection';
import { findEntryStock } from '../../storage/queries/entry-stock';
import { listActivePackages } from '../../storage/queries/packages';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { useConnection, useToday } from '../data-access';

/** Returns the packages from which `replacement` takes more than `entry` did. */
function listIncreasedPackages(connection: Connection, entry: FoodLogEntry, replacement: FoodChoice) {
  const stock = replacement.changesStock ? findEntryStock(connection, entry) : null;
  const newestEvent = stock?.events[0];
  if (!newestEvent || entry.productId === null) return [];
  const amountMilli = calculateStockChangeMilli(entry, stock, replacement);
  if (amountMilli <= 0) return [];

  const packages = listActivePackages(connection, { homeId: newestEvent.homeId, productId: entry.productId });
  const packageId = packages.find(({ id }) => id === newestEvent.packageId)?.id;
  return planConsumption(packages, { amountMilli, packageId }).map((allocation) => allocation.stock);
}

/**
 * Returns a function that asks before an edit takes more from a package past its use-by date, and resolves to
 * whether to save. It offers no other package, because an edit corrects the entry's original stock events.
 */
export function useIncreaseQuestion(entry: FoodLogEntry) {
  const connection = useConnection();
  const today = useToday();
  const { askChoice } = useDialogs();

  return async (replacement: FoodChoice): Promise<boolean> => {
    const passedExpiry = listIncreasedPackages(connection, entry, replacement)
      .map(({ expiry }) => expiry)
      .find((expiry) => isPastUseBy(expiry, today));
    if (!passedExpiry) return true;

    const { title, message, proceed } = consumeStrings.pastUseBy;
    const answer = await askChoice({
      title,
      message: message(entry.name, formatFullDate(passedExpiry.date)),
      options: [{ label: proceed, value: true }],
    });
    return answer === true;
  };
}
