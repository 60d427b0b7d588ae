import { router } from 'expo-router';
import { useCallback } from 'react';
import type { StorageLocation } from '../../domain/catalogue/storage-location';
import { getDefaultOutcome, hasUsualOutcome } from '../../domain/product/product';
import { getPackageLocation, getStorageProfile } from '../../domain/stock/storage-profile';
import { getUsualAmountMilli } from '../../domain/stock/usual-amount';
import { findProductStock, type ProductStock } from '../../storage/queries/product-stock';
import { useActiveHome, useConnection, useToday } from '../data-access';
import { useConsume } from './use-consume';
import { useDoubleTapFilter } from './use-double-tap-filter';

function findPackageIdAt({ product, packages }: ProductStock, location: StorageLocation): string | undefined {
  const profile = getStorageProfile(product);
  return packages.find((stock) => getPackageLocation(stock, profile) === location)?.id;
}

/**
 * Returns a function that consumes a product's usual amount, or asks for the amount when there is none yet.
 * The usual amount is the household's, so each phone also asks once whether it is the user's own meal.
 * With `location`, it starts with a package that is kept there.
 */
export function useQuickConsume(location?: StorageLocation): (productId: string) => void {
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
      const packageId = stock && location ? findPackageIdAt(stock, location) : undefined;
      if (amountMilli && hasUsualOutcome(stock.product))
        void consume(stock, { amountMilli, packageId, outcome: getDefaultOutcome(stock.product) });
      else router.navigate({ pathname: '/consume', params: { productId, packageId } });
    },
    [acceptTap, connection, consume, homeId, location, today],
  );
}
