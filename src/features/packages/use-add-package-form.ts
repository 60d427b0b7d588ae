import { useState } from 'react';
import { z } from 'zod';
import { addPackages } from '../../commands/add-packages';
import { addPackagesWithExpense } from '../../commands/add-packages-with-expense';
import type { Product } from '../../domain/product/product';
import { MILLI_PER_UNIT, type Quantity } from '../../domain/quantity/quantity';
import { formatDateInput } from '../../i18n/format-date';
import { packageStrings } from '../../i18n/packages';
import { useActiveHome, useExecuteCommand, useToday } from '../data-access';
import { createQuantityInput, type TargetUnit, useSheetForm } from '../forms';
import { createProductInput, createProductSchema } from '../product-form';
import { createExpiryInput } from './expiry-schema';
import { createPackageSchema } from './package-schema';
import { useExpenseOffer } from './use-expense-offer';
import { usePastExpiryCheck } from './use-past-expiry-check';

const ONE_PIECE: Quantity = { amountMilli: MILLI_PER_UNIT, unit: 'pcs' };

/** The size typed for a new product is also its package size. A piece count would hide a later record's weight. */
function getNewPackageSize({ hasName, packageSize }: Product, size: Quantity): Quantity | undefined {
  return hasName || packageSize || size.unit === 'pcs' ? undefined : size;
}

export function useAddPackageForm(product: Product, target: TargetUnit, onSaved: () => void) {
  const home = useActiveHome();
  const today = useToday();
  const executeCommand = useExecuteCommand();
  const checkExpiry = usePastExpiryCheck();
  const { resolveOffer, rememberChoice } = useExpenseOffer();
  const [initialProduct] = useState(product);

  return useSheetForm({
    schema: createPackageSchema(target, today).extend({
      product: createProductSchema(initialProduct, { isNameRequired: !product.hasName }),
      packageCount: z.number(),
      expenseChoice: z.boolean().nullable(),
    }),
    defaultValues: {
      product: createProductInput(initialProduct),
      size: createQuantityInput(product.lastPackageSize ?? product.packageSize ?? ONE_PIECE),
      packageCount: 1,
      expiry: createExpiryInput(null),
      priceKurus: '',
      purchasedOn: formatDateInput(today),
      expenseChoice: null,
    },
    async saveValues({ product: { correction, isContributed }, size, expenseChoice, ...values }) {
      if (!(await checkExpiry(values.expiry))) return false;
      const outcome = executeCommand(
        resolveOffer(expenseChoice, values.purchasedOn).isAccepted ? addPackagesWithExpense : addPackages,
        {
          ...values,
          homeId: home.id,
          product: { kind: 'stored', productId: product.id },
          correction: {
            ...correction,
            packageSize: getNewPackageSize(product, size.quantity),
            gramsPerPiece: size.gramsPerPiece,
          },
          isContributed,
          size: size.quantity,
        },
        () => packageStrings.added(correction.name ?? product.name, values.packageCount),
      );
      if (outcome.isSaved && expenseChoice !== null) rememberChoice(expenseChoice);
      return outcome.isSaved;
    },
    onSaved,
  });
}
