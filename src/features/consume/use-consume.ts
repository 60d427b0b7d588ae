import { useCallback } from 'react';
import { consumeProduct } from '../../commands/consume-product';
import { sumRemainingMilli } from '../../domain/stock/package-order';
import { consumeStrings } from '../../i18n/consume';
import { formatQuantity } from '../../i18n/format-quantity';
import type { ProductStock } from '../../storage/queries/product-stock';
import { useActiveHome, useExecuteCommand } from '../data-access';
import { type Consumption, useExpiryQuestion } from './use-expiry-question';

/** Returns a function that records a consumption, after the use-by question, and resolves to whether it was saved. */
export function useConsume() {
  const homeId = useActiveHome().id;
  const executeCommand = useExecuteCommand();
  const askExpiryQuestion = useExpiryQuestion();

  return useCallback(
    async (stock: ProductStock, requestedConsumption: Consumption): Promise<boolean> => {
      const consumption = await askExpiryQuestion(stock, requestedConsumption);
      if (!consumption) return false;

      const { product, packages } = stock;
      const getMessage = (amountMilli: number) =>
        consumeStrings.saved(
          product.name,
          formatQuantity({ amountMilli, unit: product.unit }),
          consumption.outcome,
          amountMilli === sumRemainingMilli(packages),
        );
      const input = { homeId, productId: product.id, ...consumption };
      return executeCommand(consumeProduct, input, getMessage).isSaved;
    },
    [askExpiryQuestion, executeCommand, homeId],
  );
}
