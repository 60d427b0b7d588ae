export const SEXES = ['female', 'male'] as const;
export const GOALS = ['lose', 'maintain', 'gain'] as const;
export const ACTIVITY_LEVELS = ['low', 'moderate', 'high'] as const;

export const PROFILE_RANGES = {
  heightCm: { minimum: 100, maximum: 250 },
  weightKg: { minimum: 30, maximum: 300 },
  age: { minimum: 13, maximum: 100 },
} as const;

export type Profile = {
  heightCm: number;
  weightKg: number;
  age: number;
  sex: (typeof SEXES)[number];
  goal: (typeof GOALS)[number];
  activity: (typeof ACTIVITY_LEVELS)[number];
};
