import { buildProfile } from '../../../tests/support/food-log-builders';
import { calculateCalorieTarget, explainCalorieTarget } from './calorie-target';
import type { Profile } from './profile';

test.each<[Partial<Profile>, number]>([
  [{}, 2759],
  [{ sex: 'female' }, 2502],
  [{ activity: 'low' }, 2136],
  [{ activity: 'high' }, 3115],
  [{ goal: 'lose' }, 2259],
  [{ goal: 'gain' }, 3059],
])('the default profile with %j has a target of %i kcal', (values, expectedKcal) => {
  expect(calculateCalorieTarget(buildProfile(values))).toBe(expectedKcal);
});

test('the target is never below 1,200 kcal', () => {
  const profile = buildProfile({
    sex: 'female',
    heightCm: 150,
    weightKg: 50,
    age: 70,
    activity: 'low',
    goal: 'lose',
  });

  expect(explainCalorieTarget(profile)).toMatchObject({ targetKcal: 1200, isRaisedToMinimum: true });
});

test.each<[Partial<Profile>, number, string | null]>([
  [{ age: 17 }, 0, 'minor'],
  [{ age: 18 }, -500, null],
  [{ heightCm: 200, weightKg: 73.9 }, 0, 'lowBmi'],
  [{ heightCm: 200, weightKg: 74 }, -500, null],
])('losing weight with %j adjusts the target by %i kcal', (values, adjustmentKcal, deficitRestriction) => {
  const profile = buildProfile({ goal: 'lose', ...values });

  expect(explainCalorieTarget(profile)).toMatchObject({ adjustmentKcal, deficitRestriction });
});

test('a minor can have a surplus', () => {
  expect(explainCalorieTarget(buildProfile({ age: 15, goal: 'gain' })).adjustmentKcal).toBe(300);
});
