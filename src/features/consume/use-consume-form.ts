import { z } from 'zod';
import { CONSUMPTION_OUTCOMES, type ConsumptionOutcome } from '../../domain/stock/consumption';
import { sumRemainingMilli } from '../../domain/stock/package-order';
import type { Package } from '../../storage/queries/packages';
import type { ProductStock } from '../../storage/queries/product-stock';
import { createQuantityInput, createQuantitySchema, useSheetForm } from '../forms';
import { useConsume } from './use-consume';

/** The value of `packageId` that leaves the choice of package to the app. */
export const AUTOMATIC_PACKAGE = 'automatic';

export function filterPackages(packages: Package[], packageId: string): Package[] {
  return packages.filter(({ id }) => packageId === AUTOMATIC_PACKAGE || id === packageId);
}

export function useConsumeForm(
  stock: ProductStock,
  initialValues: { packageId: string; outcome: ConsumptionOutcome },
) {
  const consume = useConsume();
  return useSheetForm({
    schema: z.object({
      amount: createQuantitySchema(stock.product),
      packageId: z.string(),
      outcome: z.enum(CONSUMPTION_OUTCOMES),
    }),
    defaultValues: {
      amount: createQuantityInput({ amountMilli: null, unit: stock.product.unit }),
      ...initialValues,
    },
    saveValues({ amount: { amountMilli, gramsPerPiece }, packageId, outcome }) {
      const isAll = amountMilli === sumRemainingMilli(filterPackages(stock.packages, packageId));
      return consume(stock, {
        amountMilli: isAll ? 'all' : amountMilli,
        packageId: packageId === AUTOMATIC_PACKAGE ? undefined : packageId,
        outcome,
        gramsPerPiece,
      });
    },
  });
}
