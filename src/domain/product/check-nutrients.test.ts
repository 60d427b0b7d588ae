import { findEnergyMismatch, findImpossibleNutrients } from './check-nutrients';
import { UNKNOWN_NUTRIENTS } from './nutrients';

describe('findImpossibleNutrients', () => {
  test.each([
    [{ protein: -1 }, 'protein', 'negative'],
    [{ fiber: 101 }, 'fiber', 'over100Grams'],
    [{ kcal: 1761 }, 'kcal', 'overMaximumEnergy'],
    [{ carbs: 10, sugar: 12 }, 'sugar', 'sugarOverCarbs'],
    [{ fat: 3, saturatedFat: 4 }, 'saturatedFat', 'saturatedFatOverFat'],
  ])('%j has an impossible %s: %s', (values, nutrient, cause) => {
    expect(findImpossibleNutrients({ ...UNKNOWN_NUTRIENTS, ...values })).toEqual([{ nutrient, cause }]);
  });

  test.each([
    ['unknown values', {}],
    ['pure oil', { kcal: 900, fat: 100, saturatedFat: 15, protein: 0, carbs: 0 }],
    ['sugar rounded above carbohydrate', { carbs: 10.6, sugar: 11 }],
    ['a sum rounded above 100 g', { carbs: 57, fat: 37, protein: 7, salt: 0.3 }],
    ['fibre counted inside carbohydrate', { carbs: 42, fiber: 34, fat: 31, protein: 17 }],
  ])('accepts %s', (_title, values) => {
    expect(findImpossibleNutrients({ ...UNKNOWN_NUTRIENTS, ...values })).toEqual([]);
  });

  test('reports a sum over 100 g for each of its non-zero terms', () => {
    expect(findImpossibleNutrients({ ...UNKNOWN_NUTRIENTS, protein: 0, carbs: 70, fat: 40 })).toEqual([
      { nutrient: 'carbs', cause: 'sumOver100Grams' },
      { nutrient: 'fat', cause: 'sumOver100Grams' },
    ]);
  });

  test('a value out of range does not invalidate the others', () => {
    expect(findImpossibleNutrients({ ...UNKNOWN_NUTRIENTS, carbs: 470, fat: 3, protein: 3 })).toEqual([
      { nutrient: 'carbs', cause: 'over100Grams' },
    ]);
  });
});

describe('findEnergyMismatch', () => {
  const milk = { ...UNKNOWN_NUTRIENTS, fat: 3.3, carbs: 4.7, protein: 3.1 };
  const wine = { ...UNKNOWN_NUTRIENTS, kcal: 85, fat: 0, carbs: 2.6, protein: 0.1 };

  test.each([255, 6])('%d kcal contradicts the macronutrients of milk', (kcal) => {
    expect(findEnergyMismatch({ ...milk, kcal })).toEqual({ expectedKcal: 61 });
  });

  test.each([
    ['milk', { ...milk, kcal: 61 }],
    ['an unknown macronutrient', { ...milk, kcal: 255, fat: null }],
    ['bran, whose fibre has energy', { kcal: 273, fat: 4.3, carbs: 22, protein: 15.6, fiber: 43 }],
    ['bran with fibre inside carbohydrate', { kcal: 246, fat: 4.3, carbs: 65, protein: 15.6, fiber: 43 }],
    ['sweets made of polyols', { kcal: 235, fat: 0, carbs: 97, sugar: 0, protein: 0 }],
  ])('accepts %s', (_title, values) => {
    expect(findEnergyMismatch({ ...UNKNOWN_NUTRIENTS, ...values })).toBeNull();
  });

  test('does not assume polyols in a sugary food', () => {
    const sweets = { ...UNKNOWN_NUTRIENTS, kcal: 235, fat: 0, carbs: 97, sugar: 70, protein: 0 };
    expect(findEnergyMismatch(sweets)).toEqual({ expectedKcal: 388 });
  });

  test('accepts the energy of alcohol only when the product has it', () => {
    expect(findEnergyMismatch(wine)).toEqual({ expectedKcal: 11 });
    expect(findEnergyMismatch(wine, { hasAlcohol: true })).toBeNull();
  });
});
