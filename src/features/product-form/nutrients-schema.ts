import { z } from 'zod';
import { findImpossibleNutrients } from '../../domain/product/check-nutrients';
import { NUTRIENT_NAMES, type NutrientName, type Nutrients } from '../../domain/product/nutrients';
import { formatNumberInput } from '../../i18n/format-number-input';
import { productFormStrings } from '../../i18n/product-form';
import { createDecimalSchema } from './decimal-schema';
import { omitUnchanged } from './omit-unchanged';

function mapNutrientNames<Value>(getValue: (name: NutrientName) => Value): Record<NutrientName, Value> {
  return Object.fromEntries(NUTRIENT_NAMES.map((name) => [name, getValue(name)])) as Record<
    NutrientName,
    Value
  >;
}

const nutrientSchema = createDecimalSchema();

export function createNutrientsInput(per100: Nutrients): Record<NutrientName, string> {
  return mapNutrientNames((name) => formatNumberInput(per100[name]));
}

/**
 * Outputs the nutrients that differ from `initialValues`, or `undefined` when none does.
 * An untouched table is not checked, so that a faulty record does not block the other fields.
 */
export function createNutrientsSchema(initialValues: Nutrients) {
  const initialInput = createNutrientsInput(initialValues);
  return z
    .object(mapNutrientNames((name) => omitUnchanged(nutrientSchema, initialInput[name])))
    .transform((values, context): Partial<Nutrients> | undefined => {
      const changedEntries = Object.entries(values).filter(([, value]) => value !== undefined);
      if (changedEntries.length === 0) return undefined;

      const changedValues = Object.fromEntries(changedEntries);
      for (const { nutrient, cause } of findImpossibleNutrients({ ...initialValues, ...changedValues })) {
        context.addIssue({
          code: 'custom',
          path: [nutrient],
          message: productFormStrings.impossibleNutrients[cause],
        });
      }
      return changedValues;
    });
}
