import { analyzeIngredients } from '../ingredients/analyze-ingredients';
import { findEnergyMismatch } from '../product/check-nutrients';
import { KJ_PER_KCAL } from '../product/conversion-factors';
import type { NutrientName, Nutrients } from '../product/nutrients';
import type { ProductRecord } from '../product/product-record';
import type { NutriScoreGrade } from '../product/scores';
import { calculateNutriScore, type NutriScoreKind } from './calculate-nutri-score';
import { type ClassifiableProduct, classifyForNutriScore } from './classify-for-nutri-score';
import { estimateProducePercent } from './estimate-produce-percent';

type ScorableProduct = ClassifiableProduct & Pick<ProductRecord, 'ingredientsText'>;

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

/** Labels omit the row of a part when its whole is 0. */
function inferZeroParts(per100: Nutrients): Nutrients {
  return {
    ...per100,
    sugar: per100.sugar ?? (per100.carbs === 0 ? 0 : null),
    saturatedFat: per100.saturatedFat ?? (per100.fat === 0 ? 0 : null),
  };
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

/** Calculates the 2023 Nutri-Score from what is known of `product`. Unknown fibre and fruit score no points. */
export function estimateNutriScore(product: ScorableProduct): NutriScoreEstimate {
  const kind = classifyForNutriScore(product);
  if (kind === 'exempt') return { status: 'notApplicable' };
  if (kind === 'unprepared') return { status: 'needsPreparedValues' };
  const per100 = inferZeroParts(product.per100);
  const nutrients = REQUIRED_NUTRIENTS.filter((nutrient) => per100[nutrient] === null);
  if (nutrients.length > 0 && kind !== 'water') return { status: 'missingNutrients', nutrients };
  if (findEnergyMismatch(per100)) return { status: 'doubtfulEnergy' };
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
  return { status: 'calculated', grade };
}
