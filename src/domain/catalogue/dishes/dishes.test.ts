import { findEnergyMismatch, findImpossibleNutrients } from '../../product/check-nutrients';
import type { Dish } from './dish';
import { listDishes, searchDishes } from './dishes';

function listIdsWhere(predicate: (dish: Dish) => boolean): string[] {
  return listDishes()
    .filter(predicate)
    .map((dish) => dish.id);
}

test('there are at least 80 dishes', () => {
  expect(listDishes().length).toBeGreaterThanOrEqual(80);
});

test('ids are unique', () => {
  expect(new Set(listDishes().map((dish) => dish.id)).size).toBe(listDishes().length);
});

test.each(['kcal', 'protein', 'carbs', 'fat'] as const)(
  'every ingredient of every dish has %s',
  (nutrient) => {
    expect(listIdsWhere((dish) => dish.per100[nutrient] === null)).toEqual([]);
  },
);

test('nutrients are possible', () => {
  expect(listIdsWhere((dish) => findImpossibleNutrients(dish.per100).length > 0)).toEqual([]);
});

test('energy agrees with the macronutrients', () => {
  expect(listIdsWhere((dish) => findEnergyMismatch(dish.per100) !== null)).toEqual([]);
});

test('a portion has between 60 and 700 kcal', () => {
  const isImplausible = ({ per100, portionGrams }: Dish) => {
    const portionKcal = (per100.kcal! * portionGrams) / 100;
    return portionKcal < 60 || portionKcal > 700;
  };
  expect(listIdsWhere(isImplausible)).toEqual([]);
});

test('a soup has at most 90 kcal per 100 g', () => {
  expect(listIdsWhere((dish) => dish.id.endsWith('corbasi') && dish.per100.kcal! > 90)).toEqual([]);
});

test.each([
  ['merc', 'Mercimek çorbası'],
  ['PILAV', 'Pirinç pilavı'],
  ['kuru fas', 'Kuru fasulye yemeği'],
])('the first result for %j is %s', (text, expectedName) => {
  expect(searchDishes(text, 5)[0]?.name).toBe(expectedName);
});
