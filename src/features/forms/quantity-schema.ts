import { z } from 'zod';
import type { Product } from '../../domain/product/product';
import { parseQuantityInput } from '../../domain/quantity/parse-quantity';
import { convertQuantity, MILLI_PER_UNIT, type Quantity, type Unit } from '../../domain/quantity/quantity';
import { formStrings } from '../../i18n/forms';
import { inputErrors } from '../../i18n/input-errors';
import { type QuantityInput, quantityInputSchema, readQuantityInput } from './quantity-input';

/** The unit that amounts are converted to. `null` accepts any unit as it is. */
export type TargetUnit = Pick<Product, 'unit' | 'gramsPerPiece'> | null;

/** Returns the unit in which the size of one piece has to be asked, or `null` when the conversion does not need it. */
export function getMissingPieceSizeUnit({ unit }: Quantity, target: TargetUnit): Unit | null {
  if (!target || target.gramsPerPiece !== null || unit === target.unit) return null;
  if (unit === 'pcs') return target.unit;
  return target.unit === 'pcs' ? unit : null;
}

/** Outputs the typed `quantity`, its `amountMilli` in the target unit, and `gramsPerPiece` when it was asked. */
export function createQuantitySchema(target: TargetUnit) {
  return quantityInputSchema.transform((input, context) => {
    function reportIssue(field: keyof QuantityInput, message: string) {
      context.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    }

    const result = readQuantityInput(input);
    if (!result.isValid) return reportIssue('text', inputErrors.quantity[result.cause]);
    const quantity = result.value;

    let gramsPerPiece: number | undefined;
    const pieceSizeUnit = getMissingPieceSizeUnit(quantity, target);
    if (pieceSizeUnit) {
      const pieceSize = parseQuantityInput(input.pieceSizeText, pieceSizeUnit);
      if (!pieceSize.isValid) return reportIssue('pieceSizeText', inputErrors.quantity[pieceSize.cause]);
      if (pieceSize.value.unit !== pieceSizeUnit)
        return reportIssue('pieceSizeText', formStrings.useUnit[pieceSizeUnit]);
      gramsPerPiece = pieceSize.value.amountMilli / MILLI_PER_UNIT;
    }

    const unit = target?.unit ?? quantity.unit;
    const amountMilli = convertQuantity(quantity, unit, gramsPerPiece ?? target?.gramsPerPiece ?? null);
    if (amountMilli === null) return reportIssue('text', formStrings.useUnit[unit]);
    if (amountMilli === 0) return reportIssue('text', formStrings.amountTooSmall);
    return { quantity, amountMilli, gramsPerPiece };
  });
}
