import { UNKNOWN_NUTRIENTS } from '../product/nutrients';
import { estimateNutriScore } from './estimate-nutri-score';

const zeroNutrients = {
  kcal: 0,
  protein: 0,
  carbs: 0,
  fat: 0,
  sugar: 0,
  saturatedFat: 0,
  fiber: null,
  salt: 0,
};
const product = {
  name: 'Ürün',
  category: 'other',
  categoryTags: [],
  packageSize: null,
  per100: zeroNutrients,
  ingredientsText: null,
};

test('whole milk is scored as a beverage', () => {
  const per100 = {
    ...zeroNutrients,
    kcal: 61,
    protein: 3.1,
    carbs: 4.7,
    sugar: 4.7,
    fat: 3.3,
    saturatedFat: 2.1,
  };
  expect(estimateNutriScore({ ...product, name: 'Süt', category: 'dairy', per100 })).toEqual({
    status: 'calculated',
    grade: 'C',
  });
});

test('a listed sweetener lowers the grade of a drink', () => {
  const drink = { ...product, category: 'beverages' };
  expect(estimateNutriScore(drink)).toMatchObject({ grade: 'B' });
  expect(estimateNutriScore({ ...drink, ingredientsText: 'Su, aspartam' })).toMatchObject({ grade: 'C' });
});

test('plain produce counts as fruit without an ingredient list', () => {
  const per100 = { ...zeroNutrients, kcal: 69, carbs: 18, sugar: 16 };
  expect(estimateNutriScore({ ...product, name: 'Üzüm', category: 'produce', per100 })).toMatchObject({
    grade: 'A',
  });
});

test.each([
  ['Sızma zeytinyağı', 'B'],
  ['Mısır yağı', 'C'],
])('%s with 14 g of saturated fat is a %s', (name, grade) => {
  const per100 = { ...zeroNutrients, kcal: 900, fat: 100, saturatedFat: 14 };
  expect(estimateNutriScore({ ...product, name, category: 'staples', per100 })).toMatchObject({ grade });
});

test('names the missing nutrients', () => {
  const per100 = { ...zeroNutrients, fat: 3, saturatedFat: null, salt: null };
  expect(estimateNutriScore({ ...product, per100 })).toEqual({
    status: 'missingNutrients',
    nutrients: ['saturatedFat', 'salt'],
  });
});

test('sugar and saturated fat are not needed when carbohydrate and fat are 0', () => {
  const per100 = { ...zeroNutrients, sugar: null, saturatedFat: null };
  expect(estimateNutriScore({ ...product, per100 }).status).toBe('calculated');
});

test('spring water needs no nutrients', () => {
  const water = { ...product, categoryTags: ['en:spring-waters'], per100: UNKNOWN_NUTRIENTS };
  expect(estimateNutriScore(water)).toEqual({ status: 'calculated', grade: 'A' });
});

test.each([
  ['en:spices', 'notApplicable'],
  ['en:dessert-mixes', 'needsPreparedValues'],
])('a product tagged %s is %s', (tag, status) => {
  expect(estimateNutriScore({ ...product, categoryTags: [tag] })).toEqual({ status });
});

test.each([
  [true, { status: 'calculated', grade: 'A' }],
  [false, { status: 'missingNutrients', nutrients: ['saturatedFat', 'salt'] }],
])(
  'a tomato without salt and saturated fat, with hasTypicalNutrients %s, gives %j',
  (hasTypicalNutrients, expected) => {
    const per100 = { ...UNKNOWN_NUTRIENTS, kcal: 18, protein: 0.9, carbs: 2.7, sugar: 2.6, fat: 0.2 };
    const tomato = { ...product, name: 'Domates', category: 'produce', per100, hasTypicalNutrients };
    expect(estimateNutriScore(tomato)).toEqual(expected);
  },
);

test('saturated fat is needed when it can change the grade', () => {
  const per100 = { ...zeroNutrients, kcal: 90, fat: 10, saturatedFat: null };
  expect(estimateNutriScore({ ...product, per100 })).toEqual({
    status: 'missingNutrients',
    nutrients: ['saturatedFat'],
  });
});
