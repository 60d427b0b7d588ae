import { createDish, type Recipe } from './dish';

function createRecipe(ingredients: Recipe['ingredients'], cookedGrams = 100): Recipe {
  return { id: 'test', name: 'Test', ingredients, cookedGrams, portionGrams: 100 };
}

test('nutrients are divided by the cooked weight', () => {
  // Sugar has 387 kcal per 100 g.
  expect(createDish(createRecipe({ seker: 100 }, 300)).per100.kcal).toBe(129);
});

test('a nutrient that one ingredient lacks is unknown', () => {
  expect(createDish(createRecipe({ ayva: 50, seker: 50 })).per100).toMatchObject({ kcal: 222, sugar: null });
});

test('a dish has the allergens of all its ingredients', () => {
  expect(createDish(createRecipe({ un: 50, sut: 30, tereyagi: 20 })).allergens).toEqual(['gluten', 'milk']);
});

test('an unknown ingredient id throws', () => {
  expect(() => createDish(createRecipe({ missing: 100 }))).toThrow('unknown ingredient id "missing"');
});
