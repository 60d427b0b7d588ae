import { z } from 'zod';
import { addPackages } from '../../commands/add-packages';
import type { Product } from '../../domain/product/product';
import { MILLI_PER_UNIT, type Quantity } from '../../domain/quantity/quantity';
import { formatDateInput } from '../../i18n/format-date';
import { packageStrings } from '../../i18n/packages';
import { useActiveHome, useExecuteCommand, useToday } from '../data-access';
import { allowBlank, createQuantityInput, nameSchema, type TargetUnit, useSheetForm } from '../forms';
import { createExpiryInput } from './expiry-schema';
import { createPackageSchema } from './package-schema';
import { usePastExpiryCheck } from './use-past-expiry-check';

const ONE_PIECE: Quantity = { amountMilli: MILLI_PER_UNIT, unit: 'pcs' };

export function useAddPackageForm(product: Product, target: TargetUnit, onSaved: () => void) {
  const home = useActiveHome();
  const today = useToday();
  const executeCommand = useExecuteCommand();
  const checkExpiry = usePastExpiryCheck();

  return useSheetForm({
    schema: createPackageSchema(target, today).extend({
      name: product.hasName ? allowBlank(nameSchema) : nameSchema,
      packageCount: z.number(),
    }),
    defaultValues: {
      name: '',
      size: createQuantityInput(product.lastPackageSize ?? product.packageSize ?? ONE_PIECE),
      packageCount: 1,
      expiry: createExpiryInput(null),
      priceKurus: '',
      purchasedOn: formatDateInput(today),
    },
    async saveValues({ name, size, ...values }) {
      if (!(await checkExpiry(values.expiry))) return false;
      const outcome = executeCommand(
        addPackages,
        {
          ...values,
          homeId: home.id,
          product: { kind: 'stored', productId: product.id },
          correction: { name: name ?? undefined, gramsPerPiece: size.gramsPerPiece },
          size: size.quantity,
        },
        () => packageStrings.added(name ?? product.name, values.packageCount),
      );
      return outcome.isSaved;
    },
    onSaved,
  });
}
