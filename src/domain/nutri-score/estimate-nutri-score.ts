import { analyzeIngredients } from '../ingredients/analyze-ingredients';
import { findEnergyMismatch } from '../product/check-nutrients';
import { KJ_PER_KCAL } from '../product/conversion-factors';
import type { NutrientName, Nutrients } from '../product/nutrients';
import type { ProductRecord } from '../product/product-record';
import type { NutriScoreGrade } from '../product/scores';
import { calculateNutriScore, type NutriScoreKind } from './calculate-nutri-score';
import { type ClassifiableProduct, classifyForNutriScore } from './classify-for-nutri-score';
import { estimateProducePercent } from './estimate-produce-percent';

type ScorableProduct = ClassifiableProduct &
  Pick<ProductRecord, 'ingredientsText'> & { hasTypicalNutrients?: boolean };

export type NutriScoreEstimate =
  | { status: 'calculated'; grade: NutriScoreGrade }
  /** Nutri-Score excludes the product: alcohol, spices, baby food, non-food. */
  | { status: 'notApplicable' }
  /** The product is scored as prepared, and `per100` describes it as sold: soup powder, dry tea. */
  | { status: 'needsPreparedValues' }
  /** The energy contradicts the macronutrients, so one of the inputs is wrong. */
  | { status: 'doubtfulEnergy' }
  | { status: 'missingNutrients'; nutrients: NutrientName[] };

const REQUIRED_NUTRIENTS = ['kcal', 'fat', 'saturatedFat', 'sugar', 'protein', 'salt'] as const;

const PLAIN_PRODUCE_TAGS = [
  'en:fruit-juices',
  'en:vegetable-juices',
  'en:dried-fruits',
  'en:pulses',
  'en:olive-oils',
];

/** Fills in the unknown values that are 0, or too small to affect a grade. */
function inferZeroNutrients({ per100, category, hasTypicalNutrients }: ScorableProduct): Nutrients {
  const isUnsalted = hasTypicalNutrients && category === 'produce';
  return {
    ...per100,
    // Labels omit the row of a part when its whole is 0.
    sugar: per100.sugar ?? (per100.carbs === 0 ? 0 : null),
    saturatedFat: per100.saturatedFat ?? (per100.fat === 0 ? 0 : null),
    salt: per100.salt ?? (isUnsalted ? 0 : null),
  };
}

function listMissingNutrients(per100: Nutrients): NutrientName[] {
  return REQUIRED_NUTRIENTS.filter((nutrient) => per100[nutrient] === null);
}

function findProducePercent(product: ScorableProduct, kind: NutriScoreKind): number | null {
  const { name, category, categoryTags, ingredientsText, per100 } = product;
  const listedPercent = estimateProducePercent(ingredientsText ?? '');
  if (listedPercent > 0) return listedPercent;
  if (PLAIN_PRODUCE_TAGS.some((tag) => categoryTags.includes(tag))) return 100;
  // The name of plain produce or an oil is its ingredient list: olive oil counts, and potatoes do not.
  const isPlainProduce = category === 'produce' || (kind === 'fatOilNutsSeeds' && per100.protein === 0);
  return isPlainProduce ? estimateProducePercent(name ?? '') : null;
}

function calculateGrade(product: ScorableProduct, kind: NutriScoreKind, per100: Nutrients): NutriScoreGrade {
  const { grade } = calculateNutriScore({
    kind,
    energyKj: per100.kcal === null ? null : per100.kcal * KJ_PER_KCAL,
    sugarsG: per100.sugar,
    saturatedFatG: per100.saturatedFat,
    fatG: per100.fat,
    saltG: per100.salt,
    proteinG: per100.protein,
    fiberG: per100.fiber,
    fruitVegetableLegumePercent: findProducePercent(product, kind),
    hasSweeteners:
      kind === 'beverage' &&
      analyzeIngredients(product.ingredientsText).findings.some(({ substance }) => substance === 'sweetener'),
  });
  return grade;
}

/**
 * Calculates the 2023 Nutri-Score from what is known of `product`. Unknown fibre and fruit score no points.
 * Unknown sugar and saturated fat are not needed when their lowest and highest possible values give one grade.
 */
export function estimateNutriScore(product: ScorableProduct): NutriScoreEstimate {
  const kind = classifyForNutriScore(product);
  if (kind === 'exempt') return { status: 'notApplicable' };
  if (kind === 'unprepared') return { status: 'needsPreparedValues' };

  const per100 = inferZeroNutrients(product);
  const { sugar, carbs, saturatedFat, fat } = per100;
  const lowestValues = { ...per100, sugar: sugar ?? 0, saturatedFat: saturatedFat ?? 0 };
  const highestValues = { ...per100, sugar: sugar ?? carbs, saturatedFat: saturatedFat ?? fat };
  const grade = calculateGrade(product, kind, lowestValues);
  const isDetermined =
    listMissingNutrients(highestValues).length === 0 &&
    grade === calculateGrade(product, kind, highestValues);
  if (!isDetermined && kind !== 'water')
    return { status: 'missingNutrients', nutrients: listMissingNutrients(per100) };
  return findEnergyMismatch(per100) ? { status: 'doubtfulEnergy' } : { status: 'calculated', grade };
}
