import { router } from 'expo-router';
import { useCallback } from 'react';
import { getDefaultOutcome } from '../../domain/product/product';
import { getUsualAmountMilli } from '../../domain/stock/usual-amount';
import { findProductStock } from '../../storage/queries/product-stock';
import { useActiveHome, useConnection, useToday } from '../data-access';
import { useConsume } from './use-consume';
import { useDoubleTapFilter } from './use-double-tap-filter';

/** Returns a function that consumes a product's usual amount, or asks for the amount when there is none yet. */
export function useQuickConsume(): (productId: string) => void {
  const connection = useConnection();
  const homeId = useActiveHome().id;
  const today = useToday();
  const consume = useConsume();
  const acceptTap = useDoubleTapFilter();

  return useCallback(
    (productId) => {
      if (!acceptTap()) return;
      const stock = findProductStock(connection, { homeId, productId, today });
      const amountMilli = stock && getUsualAmountMilli(stock.recentConsumption);
      if (amountMilli) void consume(stock, { amountMilli, outcome: getDefaultOutcome(stock.product) });
      else router.navigate({ pathname: '/consume', params: { productId } });
    },
    [acceptTap, connection, consume, homeId, today],
  );
}
