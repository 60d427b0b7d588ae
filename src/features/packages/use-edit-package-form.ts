import { editPackage } from '../../commands/edit-package';
import type { LocalDate } from '../../domain/calendar/local-date';
import type { Product } from '../../domain/product/product';
import { parseQuantityInput } from '../../domain/quantity/parse-quantity';
import { formatDateInput } from '../../i18n/format-date';
import { formatMoneyInput } from '../../i18n/format-number';
import { packageStrings } from '../../i18n/packages';
import type { Package } from '../../storage/queries/packages';
import { useExecuteCommand, useToday } from '../data-access';
import { createQuantityInput, createQuantitySchema, useSheetForm } from '../forms';
import { createExpiryInput } from './expiry-schema';
import { createPackageSchema } from './package-schema';
import { usePastExpiryCheck } from './use-past-expiry-check';

function isZeroAmount(text: string): boolean {
  const result = parseQuantityInput(text, 'pcs');
  return !result.isValid && result.cause === 'zero';
}

/** A quantity that can also be 0, in any unit. */
function createRemainingSchema(product: Product) {
  const quantitySchema = createQuantitySchema(product);
  return quantitySchema.in
    .transform((input) => (isZeroAmount(input.text) ? null : input))
    .pipe(quantitySchema.nullable())
    .transform((remaining) => remaining ?? { amountMilli: 0, gramsPerPiece: undefined });
}

/** Outputs the input of `editPackage`. A remaining amount that was left as it is follows the size. */
function createEditSchema(stock: Package, product: Product, today: LocalDate) {
  return createPackageSchema(product, today)
    .extend({ remaining: createRemainingSchema(product) })
    .transform(({ size, remaining, ...values }, context) => {
      const isRemainingEdited = remaining.amountMilli !== stock.remainingMilli;
      if (isRemainingEdited && remaining.amountMilli > size.amountMilli) {
        context.addIssue({
          code: 'custom',
          path: ['remaining', 'text'],
          message: packageStrings.remainingAboveSize,
        });
      }
      if (!isRemainingEdited && size.amountMilli <= stock.initialMilli - stock.remainingMilli) {
        context.addIssue({
          code: 'custom',
          path: ['size', 'text'],
          message: packageStrings.sizeBelowConsumed,
        });
      }
      return {
        ...values,
        packageId: stock.id,
        initialMilli: size.amountMilli,
        remainingMilli: isRemainingEdited ? remaining.amountMilli : undefined,
        gramsPerPiece: size.gramsPerPiece ?? remaining.gramsPerPiece,
      };
    });
}

export function useEditPackageForm(stock: Package, product: Product) {
  const today = useToday();
  const executeCommand = useExecuteCommand();
  const checkExpiry = usePastExpiryCheck();

  return useSheetForm({
    schema: createEditSchema(stock, product, today),
    defaultValues: {
      size: createQuantityInput({ amountMilli: stock.initialMilli, unit: product.unit }),
      remaining: createQuantityInput({ amountMilli: stock.remainingMilli, unit: product.unit }),
      expiry: createExpiryInput(stock.enteredExpiry),
      priceKurus: stock.priceKurus === null ? '' : formatMoneyInput(stock.priceKurus),
      purchasedOn: formatDateInput(stock.purchasedOn),
    },
    async saveValues(values) {
      const isExpiryEdited = values.expiry?.date !== stock.enteredExpiry?.date;
      if (isExpiryEdited && !(await checkExpiry(values.expiry))) return false;
      return executeCommand(editPackage, values, () => packageStrings.edited).isSaved;
    },
  });
}
