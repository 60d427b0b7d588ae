import type { Profile } from './profile';

const MIN_TARGET_KCAL = 1200;
const ADULT_AGE = 18;
const MIN_DEFICIT_BMI = 18.5;

const SEX_OFFSETS_KCAL: Record<Profile['sex'], number> = { male: 5, female: -161 };
const ACTIVITY_FACTORS: Record<Profile['activity'], number> = { low: 1.2, moderate: 1.55, high: 1.75 };
const GOAL_ADJUSTMENTS_KCAL: Record<Profile['goal'], number> = { lose: -500, maintain: 0, gain: 300 };

/** Why the goal `lose` does not lower the target. */
export type DeficitRestriction = 'minor' | 'lowBmi';

function findDeficitRestriction({ goal, age, weightKg, heightCm }: Profile): DeficitRestriction | null {
  if (goal !== 'lose') return null;
  if (age < ADULT_AGE) return 'minor';
  return weightKg / (heightCm / 100) ** 2 < MIN_DEFICIT_BMI ? 'lowBmi' : null;
}

/** Returns the daily target with the steps that lead to it. `restingKcal` is the Mifflin–St Jeor estimate. */
export function explainCalorieTarget(profile: Profile) {
  const { weightKg, heightCm, age, sex, activity, goal } = profile;
  const restingKcal = 10 * weightKg + 6.25 * heightCm - 5 * age + SEX_OFFSETS_KCAL[sex];
  const activityFactor = ACTIVITY_FACTORS[activity];
  const deficitRestriction = findDeficitRestriction(profile);
  const adjustmentKcal = deficitRestriction ? 0 : GOAL_ADJUSTMENTS_KCAL[goal];
  const calculatedKcal = Math.round(restingKcal * activityFactor + adjustmentKcal);
  return {
    restingKcal,
    activityFactor,
    adjustmentKcal,
    deficitRestriction,
    isRaisedToMinimum: calculatedKcal < MIN_TARGET_KCAL,
    targetKcal: Math.max(calculatedKcal, MIN_TARGET_KCAL),
  };
}

export function calculateCalorieTarget(profile: Profile): number {
  return explainCalorieTarget(profile).targetKcal;
}
