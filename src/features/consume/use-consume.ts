import { useCallback } from 'react';
import { consumeProduct, type ConsumeProductInput } from '../../commands/consume-product';
import { findUnexpiredPackage, planConsumption } from '../../domain/stock/consumption';
import { isPastUseBy } from '../../domain/stock/expiry';
import { sumRemainingMilli } from '../../domain/stock/package-order';
import { consumeStrings } from '../../i18n/consume';
import { formatFullDate } from '../../i18n/format-date';
import { formatQuantity } from '../../i18n/format-quantity';
import type { ProductStock } from '../../storage/queries/product-stock';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { useActiveHome, useExecuteCommand, useToday } from '../data-access';

type Consumption = Omit<ConsumeProductInput, 'homeId' | 'productId'>;

/**
 * Returns a function that records a consumption and resolves to whether it was saved.
 * Before it draws from a package past its use-by date, it asks. It does so in every category, because the
 * category is often inferred from the name.
 */
export function useConsume() {
  const homeId = useActiveHome().id;
  const today = useToday();
  const executeCommand = useExecuteCommand();
  const { askChoice } = useDialogs();

  return useCallback(
    async ({ product, packages }: ProductStock, requestedConsumption: Consumption): Promise<boolean> => {
      function saveConsumption(consumption: Consumption): boolean {
        const getMessage = (amountMilli: number) =>
          consumeStrings.saved(
            product.name,
            formatQuantity({ amountMilli, unit: product.unit }),
            consumption.outcome,
            amountMilli === sumRemainingMilli(packages),
          );
        return executeCommand(consumeProduct, { homeId, productId: product.id, ...consumption }, getMessage)
          .isSaved;
      }

      const expiredPackage = planConsumption(packages, requestedConsumption)
        .map(({ stock }) => stock)
        .find(({ expiry }) => isPastUseBy(expiry, today));
      if (requestedConsumption.outcome === 'discarded' || !expiredPackage?.expiry)
        return saveConsumption(requestedConsumption);

      const unexpiredPackage = findUnexpiredPackage(packages, requestedConsumption, today);
      const consumption = await askChoice<Consumption>({
        title: consumeStrings.pastUseBy.title,
        message: consumeStrings.pastUseBy.message(formatFullDate(expiredPackage.expiry.date)),
        options: [
          ...(unexpiredPackage
            ? [
                {
                  label: consumeStrings.pastUseBy.useUnexpired,
                  value: { ...requestedConsumption, packageId: unexpiredPackage.id },
                },
              ]
            : []),
          {
            label: consumeStrings.pastUseBy.discard,
            value: { packageId: expiredPackage.id, amountMilli: 'all', outcome: 'discarded' },
          },
          { label: consumeStrings.pastUseBy.proceed, value: requestedConsumption },
        ],
      });
      return consumption !== null && saveConsumption(consumption);
    },
    [askChoice, executeCommand, homeId, today],
  );
}
