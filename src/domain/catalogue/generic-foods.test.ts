import { isFoodCategory } from '../product/category';
import { findEnergyMismatch, findImpossibleNutrients } from '../product/check-nutrients';
import { normalizeSearchText } from '../text/normalize-search-text';
import type { GenericFood } from './generic-food';
import { findGenericFood, findGenericFoodByName, listGenericFoods } from './generic-foods';
import { STORAGE_LOCATIONS } from './storage-location';

/** Alcohol and acetic acid supply energy and are not macronutrients. */
const FERMENTED_FOOD_IDS = ['bira', 'sarap', 'raki', 'sirke', 'elma-sirkesi', 'balzamik-sirke'];

function listIdsWhere(predicate: (food: GenericFood) => boolean): string[] {
  return listGenericFoods()
    .filter(predicate)
    .map((food) => food.id);
}

function listDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function hasKnownValue(values: Record<string, number | null>): boolean {
  return Object.values(values).some((value) => value !== null);
}

describe('the catalogue', () => {
  test('has at least 500 entries', () => {
    expect(listGenericFoods().length).toBeGreaterThanOrEqual(500);
  });

  test('has unique ids', () => {
    expect(listDuplicates(listGenericFoods().map((food) => food.id))).toEqual([]);
  });

  test('has unique names and synonyms after folding', () => {
    const names = listGenericFoods().flatMap((food) => [food.name, ...food.synonyms]);
    expect(listDuplicates(names.map(normalizeSearchText))).toEqual([]);
  });
});

describe('nutrients', () => {
  test('are possible', () => {
    expect(listIdsWhere((food) => findImpossibleNutrients(food.per100).length > 0)).toEqual([]);
  });

  test('have an energy that agrees with the macronutrients', () => {
    const hasMismatch = ({ id, per100 }: GenericFood) =>
      !FERMENTED_FOOD_IDS.includes(id) && findEnergyMismatch(per100) !== null;
    expect(listIdsWhere(hasMismatch)).toEqual([]);
  });

  test('have a source exactly when one is known', () => {
    expect(listIdsWhere((food) => hasKnownValue(food.per100) !== (food.nutrientSource !== null))).toEqual([]);
  });

  test('are absent from non-food goods', () => {
    expect(listIdsWhere((food) => !isFoodCategory(food.category) && hasKnownValue(food.per100))).toEqual([]);
  });
});

describe('shelf lives', () => {
  test('have a source exactly when one is known', () => {
    expect(
      listIdsWhere((food) => hasKnownValue(food.shelfLifeDays) !== (food.shelfLifeSource !== null)),
    ).toEqual([]);
  });

  test('include the usual storage location', () => {
    expect(
      listIdsWhere(
        (food) => food.shelfLifeSource !== null && food.shelfLifeDays[food.storageLocation] === null,
      ),
    ).toEqual([]);
  });

  test('are not shorter in a colder location', () => {
    const isUnordered = ({ shelfLifeDays }: GenericFood) => {
      const dayCounts = STORAGE_LOCATIONS.flatMap((location) => shelfLifeDays[location] ?? []);
      return dayCounts.some((dayCount, index) => dayCount < (dayCounts[index - 1] ?? 0));
    };
    expect(listIdsWhere(isUnordered)).toEqual([]);
  });

  test('are not extended by opening', () => {
    const isExtended = ({ shelfLifeDays, storageLocation }: GenericFood) =>
      (shelfLifeDays.opened ?? 0) > (shelfLifeDays[storageLocation] ?? 0);
    expect(listIdsWhere(isExtended)).toEqual([]);
  });

  test('never allow meat or fish at room temperature', () => {
    expect(listIdsWhere((food) => food.category === 'meat' && food.shelfLifeDays.pantry !== null)).toEqual(
      [],
    );
  });
});

describe('allergens', () => {
  test('include milk for the dairy aisle except eggs and margarine', () => {
    const ids = listIdsWhere((food) => food.category === 'dairy' && !food.allergens.includes('milk'));
    expect(ids).toEqual(['margarin', 'yumurta', 'bildircin-yumurtasi']);
  });

  test.each([
    ['simit', ['gluten', 'sesame']],
    ['antep-fistigi', ['nuts']],
    ['yer-fistigi', ['peanuts']],
    ['karabugday', []],
  ])('of %s are %j', (id, expectedAllergens) => {
    expect(findGenericFood(id)?.allergens).toEqual(expectedAllergens);
  });
});

describe('lookup', () => {
  test('by an unknown id returns null', () => {
    expect(findGenericFood('constructor')).toBeNull();
  });

  test.each([
    ['ÇAMAŞIR  SUYU', 'camasir-suyu'],
    ['kasar', 'kasar'],
    ['Hıyar', 'salatalik'],
  ])('by the name %j finds %s', (name, expectedId) => {
    expect(findGenericFoodByName(name)?.id).toBe(expectedId);
  });

  test('by a name with an extra word returns null', () => {
    expect(findGenericFoodByName('Pınar süt')).toBeNull();
  });
});
