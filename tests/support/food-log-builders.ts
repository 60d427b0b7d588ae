import { logFoods } from '../../src/commands/food-log';
import { createCustomFood } from '../../src/domain/health/create-food';
import type { Intake } from '../../src/domain/health/food-log-entry';
import type { Meal } from '../../src/domain/health/meal';
import type { Profile } from '../../src/domain/health/profile';
import { getDefaultServing } from '../../src/domain/health/serving';
import { type Nutrients, UNKNOWN_NUTRIENTS } from '../../src/domain/product/nutrients';
import type { TestHome } from './test-database';

/** Defaults to a profile whose target is 2,759 kcal. */
export function buildProfile(values: Partial<Profile> = {}): Profile {
  return {
    heightCm: 180,
    weightKg: 80,
    age: 30,
    sex: 'male',
    goal: 'maintain',
    activity: 'moderate',
    ...values,
  };
}

/** Omitted nutrients are unknown. */
export function buildIntake(
  date: string,
  nutrients: Partial<Nutrients>,
  { name = 'Simit', ...values }: Partial<Intake> = {},
): Intake {
  return {
    date,
    name,
    foodKey: name,
    nutrients: { ...UNKNOWN_NUTRIENTS, ...nutrients },
    nutriScore: null,
    novaGroup: null,
    ...values,
  };
}

/** Logs one portion of a custom food on `home.today`. Omitted nutrients are unknown. */
export function logCustomFood(
  home: TestHome,
  name: string,
  nutrients: Partial<Nutrients>,
  meal: Meal = 'lunch',
) {
  const food = createCustomFood(name, { ...UNKNOWN_NUTRIENTS, ...nutrients });
  return home.run(logFoods, {
    slot: { date: home.today, meal },
    items: [{ food, serving: getDefaultServing(food) }],
  });
}
