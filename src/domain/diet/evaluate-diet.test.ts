import { UNKNOWN_NUTRIENTS } from '../product/nutrients';
import { DIETS } from './diet';
import { evaluateAllergy, evaluateDiet } from './evaluate-diet';
import { evaluateForPeople } from './evaluate-for-people';

const product = {
  name: 'Ürün',
  category: 'other',
  packageSize: null,
  per100: UNKNOWN_NUTRIENTS,
  allergens: [],
  traces: [],
  dietTags: [],
  ingredientsText: null,
};

describe('evaluateDiet', () => {
  test.each(DIETS)('%s is not verified for a product without data', (diet) => {
    expect(evaluateDiet(product, diet).status).toBe('notVerified');
  });

  test.each([
    ['vegan', { allergens: ['milk'], dietTags: ['en:vegan'] }, 'conflict'],
    ['vegan', { dietTags: ['en:vegan', 'en:non-vegan'] }, 'conflict'],
    ['vegan', { name: 'Süzme bal' }, 'conflict'],
    ['vegan', { ingredientsText: 'Şeker, E471', dietTags: ['en:maybe-vegan'] }, 'mayContain'],
    ['vegan', { ingredientsText: 'Wasser, Zucker' }, 'notVerified'],
    ['vegan', { ingredientsText: 'Nohut, su, tuz' }, 'noConflictListed'],
    ['vegetarian', { allergens: ['fish'] }, 'conflict'],
    ['vegetarian', { ingredientsText: 'Süt, şirden mayası' }, 'conflict'],
    ['vegetarian', { ingredientsText: 'Süt, peynir mayası' }, 'mayContain'],
    ['vegetarian', { ingredientsText: 'Süt, mikrobiyal peynir mayası' }, 'noConflictListed'],
    ['vegetarian', { dietTags: ['en:vegan'] }, 'noConflictListed'],
    ['glutenFree', { ingredientsText: 'Mısır, arpa maltı', dietTags: ['en:no-gluten'] }, 'conflict'],
    ['glutenFree', { traces: ['gluten'], dietTags: ['en:no-gluten'] }, 'mayContain'],
    ['glutenFree', { dietTags: ['en:no-gluten'] }, 'noConflictListed'],
    ['glutenFree', { ingredientsText: 'Şeker, nişasta' }, 'notVerified'],
    ['glutenFree', { ingredientsText: 'Şeker, nişasta', dietTags: ['en:no-gluten'] }, 'noConflictListed'],
    ['vegan', { ingredientsText: 'Şeker, nişasta, lesitin, bitkisel protein' }, 'noConflictListed'],
    ['lactoseFree', { ingredientsText: 'Hurma, protein tozu' }, 'notVerified'],
    ['lactoseFree', { allergens: ['milk'] }, 'conflict'],
    ['lactoseFree', { ingredientsText: 'Süt, laktaz, laktoz', dietTags: ['en:no-lactose'] }, 'conflict'],
    ['lactoseFree', { ingredientsText: 'Şeker, süt tozu', dietTags: ['en:no-lactose'] }, 'conflict'],
    ['lactoseFree', { ingredientsText: 'Süt, laktaz' }, 'mayContain'],
    ['lactoseFree', { name: 'Laktozsuz süt', allergens: ['milk'] }, 'notVerified'],
    ['lactoseFree', { name: 'Laktozsuz süt', ingredientsText: 'Süt, laktaz' }, 'noConflictListed'],
    ['lactoseFree', { name: 'Süt', allergens: ['milk'], dietTags: ['en:no-lactose'] }, 'noConflictListed'],
    ['halal', { ingredientsText: 'Şeker, jelatin', dietTags: ['en:halal'] }, 'conflict'],
    ['halal', { ingredientsText: 'Şeker, karmin' }, 'conflict'],
    ['halal', { ingredientsText: 'Su, etil alkol' }, 'conflict'],
    ['halal', { ingredientsText: 'Dana eti, tuz' }, 'notVerified'],
    ['halal', { ingredientsText: 'Dana eti, tuz', dietTags: ['en:halal'] }, 'noConflictListed'],
    ['lowSugar', { dietTags: ['en:low-sugar'] }, 'notVerified'],
  ])('%s with %j is %s', (diet, fields, status) => {
    expect(evaluateDiet({ ...product, ...fields }, diet).status).toBe(status);
  });

  test.each([
    [5, { unit: 'g' }, 'noConflictListed'],
    [5.1, { unit: 'g' }, 'conflict'],
    [2.5, { unit: 'ml' }, 'noConflictListed'],
    [2.6, { unit: 'ml' }, 'conflict'],
    [2.6, { unit: 'pcs', packageSize: { amountMilli: 330_000, unit: 'ml' } }, 'conflict'],
    [2.6, { unit: 'pcs', category: 'beverages' }, 'conflict'],
  ])('%d g of sugar with %j is %s for low sugar', (sugar, fields, status) => {
    const per100 = { ...UNKNOWN_NUTRIENTS, sugar };
    expect(evaluateDiet({ ...product, ...fields, per100 }, 'lowSugar').status).toBe(status);
  });

  test.each([
    [
      'vegan',
      { ingredientsText: 'Şeker, Süt tozu' },
      { kind: 'ingredient', substance: 'milk', words: 'Süt tozu' },
    ],
    ['vegan', { allergens: ['eggs'] }, { kind: 'declared', substance: 'eggs' }],
    ['vegan', { dietTags: ['en:non-vegan'] }, { kind: 'tag', tag: 'en:non-vegan' }],
    ['vegan', {}, { kind: 'missingIngredients' }],
    ['vegan', { ingredientsText: 'Wasser' }, { kind: 'unreadableIngredients' }],
    ['halal', { ingredientsText: 'Su' }, { kind: 'missingHalalLabel' }],
    [
      'lowSugar',
      { per100: { ...UNKNOWN_NUTRIENTS, sugar: 30 } },
      { kind: 'sugar', sugarGrams: 30, limitGrams: 5, unit: 'g' },
    ],
  ])('%s with %j has the reason %j', (diet, fields, reason) => {
    expect(evaluateDiet({ ...product, ...fields }, diet).reason).toEqual(reason);
  });
});

describe('evaluateAllergy', () => {
  test.each([
    [{ ingredientsText: 'Laktozsuz süt', dietTags: ['en:no-lactose'] }, 'conflict'],
    [{ traces: ['milk'] }, 'mayContain'],
    [{ allergens: ['gluten'] }, 'notVerified'],
    [{ dietTags: ['en:vegan'] }, 'notVerified'],
    [{ ingredientsText: 'Süt içermez.' }, 'notVerified'],
    [{ ingredientsText: 'Nohut, su' }, 'noConflictListed'],
  ])('a milk allergy with %j is %s', (fields, status) => {
    expect(evaluateAllergy({ ...product, ...fields }, 'milk').status).toBe(status);
  });

  test.each([
    ['soybeans', { status: 'notVerified', reason: { kind: 'unnamedSource', words: 'lesitin' } }],
    ['nuts', { status: 'noConflictListed', reason: { kind: 'notListed' } }],
  ])('with lecithin of unnamed source, an allergy to %s gives %j', (allergen, expectedResult) => {
    expect(evaluateAllergy({ ...product, ingredientsText: 'Şeker, lesitin' }, allergen)).toEqual(
      expectedResult,
    );
  });
});

describe('evaluateForPeople', () => {
  test('puts allergy warnings first, and orders the rest by status', () => {
    const people = [
      { name: 'Anne', diets: ['vegetarian', 'halal', 'vegan'], allergens: [] },
      { name: 'Çocuk', diets: [], allergens: ['nuts', 'milk'] },
    ];
    const results = evaluateForPeople(
      { ...product, ingredientsText: 'Süt, şeker. Fındık içerebilir.' },
      people,
    );
    expect(results).toMatchObject([
      { person: { name: 'Çocuk' }, restriction: { allergen: 'milk' }, status: 'conflict' },
      { person: { name: 'Çocuk' }, restriction: { allergen: 'nuts' }, status: 'mayContain' },
      { person: { name: 'Anne' }, restriction: { diet: 'vegan' }, status: 'conflict' },
      { person: { name: 'Anne' }, restriction: { diet: 'halal' }, status: 'notVerified' },
      { person: { name: 'Anne' }, restriction: { diet: 'vegetarian' }, status: 'noConflictListed' },
    ]);
  });
});
