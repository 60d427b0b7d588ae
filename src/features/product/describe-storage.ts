import type { LocalDate } from '../../domain/calendar/local-date';
import { getThawing } from '../../domain/stock/package-storage';
import { formatShortDate } from '../../i18n/format-date';
import { dateKindNames } from '../../i18n/format-expiry';
import { storageStrings } from '../../i18n/package-storage';
import type { Package } from '../../storage/queries/packages';

/** Returns what happened to a package, and its printed date while an estimate is in effect. */
export function describeStorage(stock: Package, today: LocalDate): string[] {
  const { expiry, enteredExpiry, opening, freezing } = stock;
  const thawing = getThawing(stock);
  const details = [];
  if (opening) details.push(storageStrings.openedOn(formatShortDate(opening.date, today)));
  if (thawing) details.push(storageStrings.thawedOn(formatShortDate(thawing.date, today)));
  else if (freezing) details.push(storageStrings.frozenOn(formatShortDate(freezing.date, today)));
  if (enteredExpiry && enteredExpiry.kind !== expiry?.kind) {
    details.push(
      storageStrings.printedDate(
        dateKindNames[enteredExpiry.kind],
        formatShortDate(enteredExpiry.date, today),
      ),
    );
  }
  return details;
}
