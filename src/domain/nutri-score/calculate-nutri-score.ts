import type { NutriScoreGrade } from '../product/scores';

export type NutriScoreKind = 'general' | 'cheese' | 'redMeat' | 'fatOilNutsSeeds' | 'beverage' | 'water';

/** Values are per 100 g or 100 ml. `null` scores no points. */
export type NutriScoreInput = {
  kind: NutriScoreKind;
  energyKj: number | null;
  sugarsG: number | null;
  saturatedFatG: number | null;
  fatG: number | null;
  saltG: number | null;
  proteinG: number | null;
  fiberG: number | null;
  fruitVegetableLegumePercent: number | null;
  hasSweeteners: boolean;
};

// Each threshold that a value exceeds is one point. A repeated threshold is worth several.
const FOOD_THRESHOLDS = {
  energyKj: [335, 670, 1005, 1340, 1675, 2010, 2345, 2680, 3015, 3350],
  sugarsG: [3.4, 6.8, 10, 14, 17, 20, 24, 27, 31, 34, 37, 41, 44, 48, 51],
  saturatedFatG: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10],
  saltG: [0.2, 0.4, 0.6, 0.8, 1, 1.2, 1.4, 1.6, 1.8, 2, 2.2, 2.4, 2.6, 2.8, 3, 3.2, 3.4, 3.6, 3.8, 4],
  proteinG: [2.4, 4.8, 7.2, 9.6, 12, 14, 17],
  fiberG: [3, 4.1, 5.2, 6.3, 7.4],
  fruitVegetableLegumePercent: [40, 60, 80, 80, 80],
};
const BEVERAGE_THRESHOLDS = {
  ...FOOD_THRESHOLDS,
  energyKj: [30, 90, 150, 210, 240, 270, 300, 330, 360, 390],
  sugarsG: [0.5, 2, 3.5, 5, 6, 7, 8, 9, 10, 11],
  proteinG: [1.2, 1.5, 1.8, 2.1, 2.4, 2.7, 3],
  fruitVegetableLegumePercent: [40, 40, 60, 60, 80, 80],
};
const SATURATED_ENERGY_THRESHOLDS_KJ = [120, 240, 360, 480, 600, 720, 840, 960, 1080, 1200];
/** Unlike the others, these thresholds are inclusive. */
const SATURATED_PERCENT_THRESHOLDS = [10, 16, 22, 28, 34, 40, 46, 52, 58, 64];

const FAT_KJ_PER_GRAM = 37;
const SWEETENER_POINTS = 4;
const MAX_RED_MEAT_PROTEIN_POINTS = 2;

type GradeLimits = readonly (readonly [grade: NutriScoreGrade, maxScore: number])[];

// prettier-ignore
const FOOD_GRADE_LIMITS: GradeLimits = [['A', 0], ['B', 2], ['C', 10], ['D', 18]];

/** Protein counts while the negative points are below `proteinCutoffPoints`. A score past every limit is an E. */
// prettier-ignore
const KIND_RULES: Record<NutriScoreKind, { proteinCutoffPoints: number; gradeLimits: GradeLimits }> = {
  general: { proteinCutoffPoints: 11, gradeLimits: FOOD_GRADE_LIMITS },
  cheese: { proteinCutoffPoints: Infinity, gradeLimits: FOOD_GRADE_LIMITS },
  redMeat: { proteinCutoffPoints: 11, gradeLimits: FOOD_GRADE_LIMITS },
  fatOilNutsSeeds: { proteinCutoffPoints: 7, gradeLimits: [['A', -6], ['B', 2], ['C', 10], ['D', 18]] },
  beverage: { proteinCutoffPoints: Infinity, gradeLimits: [['B', 2], ['C', 6], ['D', 9]] },
  water: { proteinCutoffPoints: Infinity, gradeLimits: [['A', Infinity]] },
};

function isDrink(kind: NutriScoreKind): boolean {
  return kind === 'beverage' || kind === 'water';
}

function countExceeded(value: number | null, thresholds: readonly number[]): number {
  return value === null ? 0 : thresholds.filter((threshold) => value > threshold).length;
}

function countPoints(input: NutriScoreInput, component: keyof typeof FOOD_THRESHOLDS): number {
  const thresholds = isDrink(input.kind) ? BEVERAGE_THRESHOLDS : FOOD_THRESHOLDS;
  return countExceeded(input[component], thresholds[component]);
}

function calculateSaturatedPercent({ saturatedFatG, fatG }: NutriScoreInput): number {
  if (!saturatedFatG) return 0;
  return fatG ? Math.round((1000 * saturatedFatG) / fatG) / 10 : 100;
}

function countEnergyAndFatPoints(input: NutriScoreInput): number {
  if (input.kind !== 'fatOilNutsSeeds') {
    return countPoints(input, 'energyKj') + countPoints(input, 'saturatedFatG');
  }
  const saturatedPercent = calculateSaturatedPercent(input);
  return (
    countExceeded((input.saturatedFatG ?? 0) * FAT_KJ_PER_GRAM, SATURATED_ENERGY_THRESHOLDS_KJ) +
    SATURATED_PERCENT_THRESHOLDS.filter((threshold) => saturatedPercent >= threshold).length
  );
}

function countProteinPoints(input: NutriScoreInput, negativePoints: number): number {
  if (negativePoints >= KIND_RULES[input.kind].proteinCutoffPoints) return 0;
  const points = countPoints(input, 'proteinG');
  return input.kind === 'redMeat' ? Math.min(points, MAX_RED_MEAT_PROTEIN_POINTS) : points;
}

/** Applies the 2023 Nutri-Score algorithm. */
export function calculateNutriScore(input: NutriScoreInput): { score: number; grade: NutriScoreGrade } {
  const negativePoints =
    countEnergyAndFatPoints(input) +
    countPoints(input, 'sugarsG') +
    countPoints(input, 'saltG') +
    (isDrink(input.kind) && input.hasSweeteners ? SWEETENER_POINTS : 0);
  const positivePoints =
    countProteinPoints(input, negativePoints) +
    countPoints(input, 'fiberG') +
    countPoints(input, 'fruitVegetableLegumePercent');
  const score = negativePoints - positivePoints;
  const [grade = 'E'] = KIND_RULES[input.kind].gradeLimits.find(([, maxScore]) => score <= maxScore) ?? [];
  return { score, grade };
}
