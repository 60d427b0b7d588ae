import { useCallback } from 'react';
import type { ConsumeProductInput } from '../../commands/consume-product';
import { findUnexpiredPackage, planConsumption } from '../../domain/stock/consumption';
import { isPastUseBy } from '../../domain/stock/expiry';
import { consumeStrings } from '../../i18n/consume';
import { formatFullDate } from '../../i18n/format-date';
import type { ProductStock } from '../../storage/queries/product-stock';
import { type DialogOption, useDialogs } from '../../ui/dialog/dialog-context';
import { useToday } from '../data-access';

export type Consumption = Omit<ConsumeProductInput, 'homeId' | 'productId'>;

/**
 * Returns a function that asks before `consumption` draws from a package past its use-by date. It does so in every
 * category, because the category is often inferred from the name. It resolves to the consumption to record, or to
 * `null` when the user cancels.
 */
export function useExpiryQuestion() {
  const today = useToday();
  const { askChoice } = useDialogs();

  return useCallback(
    async (
      { product, packages }: Pick<ProductStock, 'product' | 'packages'>,
      consumption: Consumption,
    ): Promise<Consumption | null> => {
      const expiredPackage = planConsumption(packages, consumption)
        .map(({ stock }) => stock)
        .find(({ expiry }) => isPastUseBy(expiry, today));
      if (consumption.outcome === 'discarded' || !expiredPackage?.enteredExpiry) return consumption;

      const strings = consumeStrings.pastUseBy;
      const options: DialogOption<Consumption>[] = [
        {
          label: strings.discard,
          value: { packageId: expiredPackage.id, amountMilli: 'all', outcome: 'discarded' },
        },
        { label: strings.proceed, value: consumption },
      ];
      const packageId = findUnexpiredPackage(packages, consumption, today)?.id;
      if (packageId) options.unshift({ label: strings.useUnexpired, value: { ...consumption, packageId } });

      const message = strings.message(product.name, formatFullDate(expiredPackage.enteredExpiry.date));
      return askChoice({ title: strings.title, message, options });
    },
    [askChoice, today],
  );
}
