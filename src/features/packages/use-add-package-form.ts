import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { addPackages, type AddPackagesInput } from '../../commands/add-packages';
import { addPackagesWithExpense } from '../../commands/add-packages-with-expense';
import { addTripPackages } from '../../commands/add-trip-packages';
import { parseDateInput } from '../../domain/calendar/parse-date';
import type { Product } from '../../domain/product/product';
import type { Quantity } from '../../domain/quantity/quantity';
import { formatDateInput } from '../../i18n/format-date';
import { packageStrings } from '../../i18n/packages';
import { useActiveHome, useExecuteCommand, useToday } from '../data-access';
import { createQuantityInput, type TargetUnit, useSheetForm } from '../forms';
import { createProductInput, createProductSchema } from '../product-form';
import { createExpiryInput } from './expiry-schema';
import { createPackageSchema } from './package-schema';
import { useExpenseOffer } from './use-expense-offer';
import { useExpiryEstimate } from './use-expiry-estimate';
import { usePastExpiryCheck } from './use-past-expiry-check';
import { useTripMatcher } from './use-trip-matcher';

/** The size typed for a new product is also its package size. A piece count would hide a later record's weight. */
function getNewPackageSize({ hasName, packageSize }: Product, size: Quantity): Quantity | undefined {
  return hasName || packageSize || size.unit === 'pcs' ? undefined : size;
}

export function useAddPackageForm(
  product: Product,
  initialSize: Quantity,
  target: TargetUnit,
  onSaved: () => void,
) {
  const home = useActiveHome();
  const today = useToday();
  const executeCommand = useExecuteCommand();
  const checkExpiry = usePastExpiryCheck();
  const { resolveOffer, rememberChoice } = useExpenseOffer();
  const [initialProduct] = useState(product);
  const estimateExpiry = useExpiryEstimate(product);
  const findTripMatches = useTripMatcher(product);

  const form = useSheetForm({
    schema: createPackageSchema(target, today).extend({
      product: createProductSchema(initialProduct, { isNameRequired: !product.hasName }),
      packageCount: z.number(),
      usesEstimate: z.boolean(),
      isSeparatePurchase: z.boolean(),
      expenseChoice: z.boolean().nullable(),
    }),
    defaultValues: {
      product: createProductInput(initialProduct),
      size: createQuantityInput(initialSize),
      packageCount: 1,
      expiry: createExpiryInput(null),
      usesEstimate: true,
      isSeparatePurchase: false,
      priceKurus: '',
      purchasedOn: formatDateInput(today),
      expenseChoice: null,
    },
    async saveValues({
      product: { correction, isContributed },
      size,
      expenseChoice,
      usesEstimate,
      isSeparatePurchase,
      ...values
    }) {
      if (!(await checkExpiry(values.expiry))) return false;
      const input: AddPackagesInput = {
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
        expiry: values.expiry ?? (usesEstimate ? estimateExpiry(values.purchasedOn) : null),
      };
      const getMessage = () => packageStrings.added(correction.name ?? product.name, values.packageCount);

      const tripMatches = isSeparatePurchase ? [] : findTripMatches({ ...values, size: size.quantity });
      if (tripMatches.length > 0) {
        return executeCommand(addTripPackages, { ...input, source: 'manual', tripMatches }, getMessage)
          .isSaved;
      }
      const { isAccepted } = resolveOffer(expenseChoice, values.purchasedOn);
      const outcome = executeCommand(isAccepted ? addPackagesWithExpense : addPackages, input, getMessage);
      if (outcome.isSaved && expenseChoice !== null) rememberChoice(expenseChoice);
      return outcome.isSaved;
    },
    onSaved,
  });

  const dateResult = parseDateInput(useWatch({ control: form.control, name: 'purchasedOn' }), today, 'past');
  const purchasedOn = dateResult.isValid ? dateResult.value.date : today;
  return {
    form,
    purchasedOn,
    tripMatches: findTripMatches({ size: initialSize, packageCount: 1, purchasedOn }),
  };
}
