import { useState } from 'react';
import type { LocalDate } from '../../domain/calendar/local-date';
import type { Product } from '../../domain/product/product';
import type { Quantity } from '../../domain/quantity/quantity';
import { matchTripPackages, type TripMatch } from '../../domain/stocking/match-trip-packages';
import { listTripPackages } from '../../storage/queries/trip-packages';
import { useActiveHome, useConnection, useToday } from '../data-access';

type Purchase = { size: Quantity; packageCount: number; purchasedOn: LocalDate };

/** Returns a function that finds the packages of a purchase that today's receipt or list has already stocked. */
export function useTripMatcher(product: Product): (purchase: Purchase) => TripMatch[] {
  const connection = useConnection();
  const homeId = useActiveHome().id;
  const today = useToday();
  const [tripPackages] = useState(() =>
    listTripPackages(connection, { homeId, today, purchasedOn: today }, 'manual'),
  );

  return ({ purchasedOn, ...purchase }) => {
    const candidates = tripPackages.filter(
      (stock) => purchasedOn === today || purchasedOn === stock.purchasedOn,
    );
    return matchTripPackages([{ product, ...purchase }], candidates, 'manual').flat();
  };
}
