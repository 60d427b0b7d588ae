import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { LocalDate } from '../../domain/calendar/local-date';
import { createCustomFood } from '../../domain/health/create-food';
import { type Food, SERVING_UNITS, type ServingUnit } from '../../domain/health/food';
import type { FoodChoice, MealSlot } from '../../domain/health/food-log-entry';
import { MEALS } from '../../domain/health/meal';
import { mapTrackedNutrients } from '../../domain/health/nutrient-totals';
import { convertServing, isBaseUnit } from '../../domain/health/serving';
import { parseDecimalInput } from '../../domain/number/parse-decimal';
import { MILLI_PER_UNIT, type Unit } from '../../domain/quantity/quantity';
import { foodLogStrings } from '../../i18n/food-log';
import { formatDateInput } from '../../i18n/format-date';
import { formatNumberInput } from '../../i18n/format-number-input';
import { formStrings } from '../../i18n/forms';
import { inputErrors } from '../../i18n/input-errors';
import { allowBlank, createParsedSchema, createPastDateSchema, nameSchema } from '../forms';

const MAX_GRAMS = 10_000;
const MAX_UNIT_COUNT = 100;
const MAX_PER_PORTION = { kcal: 10_000, grams: 1000 };
const MAX_PER_100 = { kcal: 900, grams: 100 };

const strings = foodLogStrings.form;

function createNumberSchema(maximum: number, { isZeroAllowed = true } = {}) {
  return createParsedSchema((text) => parseDecimalInput(text, { isZeroAllowed }), inputErrors.decimal).refine(
    (value) => value <= maximum,
    strings.tooLarge(maximum),
  );
}

/** The user enters the nutrients of a custom food, and may enter those of a food whose energy is unknown. */
export function hasEditableNutrients({ nutrientSource, per100 }: Food): boolean {
  return nutrientSource === 'custom' || per100.kcal === null;
}

/** Whether the form asks for the size of one piece, which the nutrients or the stock's amount then depend on. */
export function needsPieceSize(food: Food, unit: ServingUnit, stockUnit: Unit | null): boolean {
  return food.unitSizes.pcs === undefined && (unit === 'pcs' || stockUnit === 'pcs');
}

function createNutrientsSchema(food: Food) {
  const isCustom = food.nutrientSource === 'custom';
  const limits = isCustom ? MAX_PER_PORTION : MAX_PER_100;
  return z.object(
    mapTrackedNutrients((nutrient): z.ZodType<number | null, string> => {
      if (!hasEditableNutrients(food)) return z.string().transform(() => food.per100[nutrient]);
      if (nutrient !== 'kcal') return allowBlank(createNumberSchema(limits.grams));
      return isCustom ? createNumberSchema(limits.kcal) : allowBlank(createNumberSchema(limits.kcal));
    }),
  );
}

export type EntryValues = FoodChoice & { slot: MealSlot };

/** `stockUnit` is the unit of the stock that the entry can change, or `null` when there is none. */
export function createEntrySchema(food: Food, stockUnit: Unit | null, today: LocalDate) {
  const isCustom = food.nutrientSource === 'custom';
  const amountSchema = createNumberSchema(MAX_GRAMS, { isZeroAllowed: false });
  return z
    .object({
      name: isCustom ? nameSchema : z.string(),
      nutrients: createNutrientsSchema(food),
      amount: amountSchema,
      unit: z.enum(SERVING_UNITS),
      pieceSize: allowBlank(amountSchema),
      changesStock: z.boolean(),
      meal: z.enum(MEALS),
      date: createPastDateSchema(today),
    })
    .transform(
      ({ name, nutrients, amount, unit, pieceSize, changesStock, ...slot }, context): EntryValues => {
        const reportIssue = (field: string, message: string) =>
          context.addIssue({ code: 'custom', path: [field], message });

        const per100 = { ...food.per100, ...nutrients };
        const unitSizes = pieceSize === null ? food.unitSizes : { ...food.unitSizes, pcs: pieceSize };
        const enteredFood = isCustom ? createCustomFood(name, per100) : { ...food, per100, unitSizes };
        const serving = { amountMilli: Math.round(amount * MILLI_PER_UNIT), unit };

        if (serving.amountMilli === 0) reportIssue('amount', formStrings.amountTooSmall);
        if (!isBaseUnit(unit) && amount > MAX_UNIT_COUNT)
          reportIssue('amount', strings.tooLarge(MAX_UNIT_COUNT));
        if (changesStock && stockUnit && convertServing(enteredFood, serving, stockUnit) === null) {
          reportIssue('pieceSize', strings.pieceSizeRequired);
        }
        return { food: enteredFood, serving, changesStock: changesStock && stockUnit !== null, slot };
      },
    );
}

export type EntryInput = z.input<ReturnType<typeof createEntrySchema>>;

export type EntryControl = Control<EntryInput, unknown, EntryValues>;

export function createEntryInput({ food, serving, changesStock, slot }: EntryValues): EntryInput {
  return {
    name: food.name,
    nutrients: mapTrackedNutrients((nutrient) => formatNumberInput(food.per100[nutrient])),
    amount: formatNumberInput(serving.amountMilli / MILLI_PER_UNIT),
    unit: serving.unit,
    pieceSize: '',
    changesStock,
    meal: slot.meal,
    date: formatDateInput(slot.date),
  };
}
