import { z } from 'zod';
import type { ProductCorrection } from '../../commands/correct-product';
import { MAX_INGREDIENTS_LENGTH, MAX_NAME_LENGTH } from '../../domain/limits';
import { type Allergen, ALLERGENS } from '../../domain/product/allergen';
import { CATEGORIES } from '../../domain/product/category';
import { subtractAllergens } from '../../domain/product/merge-allergens';
import type { Product } from '../../domain/product/product';
import { parseQuantityInput } from '../../domain/quantity/parse-quantity';
import { capitalizeText } from '../../domain/text/capitalize-text';
import { formatNumberInput } from '../../i18n/format-number-input';
import { formatQuantity } from '../../i18n/format-quantity';
import { formStrings } from '../../i18n/forms';
import { inputErrors } from '../../i18n/input-errors';
import { allowBlank, createParsedSchema, nameSchema } from '../forms';
import { createDecimalSchema } from './decimal-schema';
import { createNutrientsInput, createNutrientsSchema } from './nutrients-schema';
import { omitUnchanged } from './omit-unchanged';

/** A form that shows the product fields holds them under `product`. */
export type ProductFormInput = { product: ReturnType<typeof createProductInput> };

const packageSizeSchema = allowBlank(
  createParsedSchema((text) => parseQuantityInput(text, null), inputErrors.quantity),
);

function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, formStrings.tooLong(maxLength));
}

/** Outputs the selection with what was removed from `initialList`, or `undefined` when it is unchanged. */
function createAllergenListSchema(initialList: Allergen[]) {
  return z.array(z.enum(ALLERGENS)).transform((selected) => {
    const removed = subtractAllergens(initialList, selected);
    return removed.length === 0 && selected.length === initialList.length ? undefined : { selected, removed };
  });
}

export function createProductInput(product: Product) {
  return {
    name: product.hasName ? product.name : '',
    brand: product.brand ?? '',
    // Without a choice, the category of a new product is guessed from its name.
    category: product.hasName || product.category !== 'other' ? product.category : null,
    packageSize: product.packageSize ? formatQuantity(product.packageSize) : '',
    gramsPerPiece: formatNumberInput(product.gramsPerPiece),
    per100: createNutrientsInput(product.per100),
    ingredientsText: product.ingredientsText ?? '',
    allergens: product.allergens,
    traces: product.traces,
    isContributed: false,
  };
}

/**
 * Outputs the input of `correctProduct`, with only what the user changed. `initialProduct` is the product that
 * filled the form, so that a record which arrives meanwhile is neither overridden nor dismissed unseen.
 */
export function createProductSchema(
  initialProduct: Product,
  { isNameRequired = !initialProduct.hasName } = {},
) {
  const initial = createProductInput(initialProduct);
  return z
    .object({
      name: isNameRequired ? nameSchema.transform(capitalizeText) : omitUnchanged(nameSchema, initial.name),
      brand: omitUnchanged(createTextSchema(MAX_NAME_LENGTH), initial.brand),
      category: z
        .enum(CATEGORIES)
        .nullable()
        .transform((category) => (category === initial.category ? undefined : category)),
      packageSize: omitUnchanged(packageSizeSchema, initial.packageSize),
      gramsPerPiece: omitUnchanged(createDecimalSchema({ isZeroAllowed: false }), initial.gramsPerPiece),
      per100: createNutrientsSchema(initialProduct.per100),
      ingredientsText: omitUnchanged(createTextSchema(MAX_INGREDIENTS_LENGTH), initial.ingredientsText),
      allergens: createAllergenListSchema(initial.allergens),
      traces: createAllergenListSchema(initial.traces),
      isContributed: z.boolean(),
    })
    .transform(({ allergens, traces, isContributed, ...values }) => {
      const correction: ProductCorrection = {
        ...values,
        allergens: allergens?.selected,
        dismissedAllergens: allergens?.removed,
        traces: traces?.selected,
        dismissedTraces: traces?.removed,
      };
      return { correction, isContributed };
    });
}
