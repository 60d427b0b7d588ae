import type { CommandContext } from '../../src/commands/command';
import { logFoods } from '../../src/commands/food-log';
import { savePieceSize } from '../../src/commands/save-piece-size';
import { saveProfile } from '../../src/commands/save-profile';
import { addDays, type LocalDate } from '../../src/domain/calendar/local-date';
import { findBundledFood } from '../../src/domain/health/create-food';
import { type Meal, MEALS } from '../../src/domain/health/meal';
import { getDefaultServing } from '../../src/domain/health/serving';
import type { Category } from '../../src/domain/product/category';
import { listDayEntries } from '../../src/storage/queries/food-log';
import { getProduct } from '../../src/storage/queries/products';
import { findCalorieTarget } from '../../src/storage/queries/profile';
import { foodLogEntries } from '../../src/storage/schema/food-log';
import { updateRow } from '../../src/storage/write-rows';

const DAY_COUNT = 56;
const GRAMS_PER_EGG = 50;

/** Each meal's menus, as food keys. They rotate from day to day. */
const MENUS: Record<Meal, string[][]> = {
  breakfast: [
    ['dish:menemen', 'generic:ekmek'],
    ['generic:simit', 'dish:haslanmis-yumurta', 'generic:sut'],
  ],
  lunch: [
    ['dish:ezogelin-corbasi', 'dish:tavuk-durum', 'generic:ayran'],
    ['dish:kiymali-makarna', 'dish:mevsim-salatasi'],
    ['dish:kiymali-pide', 'generic:ayran'],
  ],
  dinner: [
    ['dish:mercimek-corbasi', 'dish:karniyarik'],
    ['dish:kuru-fasulye-yemegi', 'dish:pirinc-pilavi'],
    ['dish:izgara-kofte', 'dish:coban-salatasi'],
    ['dish:tavuk-sote', 'dish:bulgur-pilavi', 'dish:cacik'],
    ['dish:yayla-corbasi', 'dish:ispanak-yemegi'],
  ],
  snack: [['generic:elma'], ['dish:ev-keki'], ['generic:muz']],
};

const MEALS_BY_CATEGORY: Partial<Record<Category, Meal>> = {
  dairy: 'breakfast',
  bakery: 'breakfast',
  breakfast: 'breakfast',
  meat: 'lunch',
  staples: 'lunch',
};

/** The sample pantry is consumed at midnight, so its entries are all snacks. Returns the meals that they move to. */
function distributePantryEntries(context: CommandContext, date: LocalDate): Meal[] {
  const meals: Meal[] = [];
  for (const { id, productId } of listDayEntries(context.transaction, date)) {
    if (productId === null) continue;
    const { category, genericFoodId } = getProduct(context.transaction, productId);
    if (genericFoodId === 'yumurta') savePieceSize(context, { productId, gramsPerPiece: GRAMS_PER_EGG });
    const meal = MEALS_BY_CATEGORY[category] ?? 'snack';
    updateRow(context, foodLogEntries, id, { meal });
    meals.push(meal);
  }
  return meals;
}

function createItem(foodKey: string) {
  const food = findBundledFood(foodKey);
  if (!food) throw new Error(`No dish or catalogue food has the key "${foodKey}"`);
  return { food, serving: getDefaultServing(food) };
}

/** Adds a profile, and completes the meals of the eight weeks before today. */
export function loadSampleMeals(context: CommandContext): void {
  if (findCalorieTarget(context.transaction) === null) {
    saveProfile(context, {
      heightCm: 168,
      weightKg: 66,
      age: 34,
      sex: 'female',
      goal: 'maintain',
      activity: 'moderate',
    });
  }
  distributePantryEntries(context, context.today);
  for (let daysAgo = DAY_COUNT; daysAgo > 0; daysAgo -= 1) {
    const date = addDays(context.today, -daysAgo);
    const pantryMeals = distributePantryEntries(context, date);
    for (const meal of MEALS.filter((candidate) => !pantryMeals.includes(candidate))) {
      const menu = MENUS[meal][daysAgo % MENUS[meal].length] ?? [];
      logFoods(context, { slot: { date, meal }, items: menu.map(createItem) });
    }
  }
}
