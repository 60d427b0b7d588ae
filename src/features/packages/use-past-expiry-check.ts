import type { Expiry } from '../../domain/stock/expiry';
import { formatFullDate } from '../../i18n/format-date';
import { packageStrings } from '../../i18n/packages';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { useToday } from '../data-access';

/** Returns a function that resolves to whether `expiry` may be saved. It asks when the date has passed. */
export function usePastExpiryCheck(): (expiry: Expiry | null) => Promise<boolean> {
  const today = useToday();
  const { askConfirmation } = useDialogs();
  return async (expiry) => {
    if (expiry === null || expiry.date >= today) return true;
    return askConfirmation(packageStrings.pastExpiryConfirmation(formatFullDate(expiry.date)));
  };
}
