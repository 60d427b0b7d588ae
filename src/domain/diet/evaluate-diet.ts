import {
  collectProductEvidence,
  findStrongest,
  type ProductEvidence,
  type ProductWithIngredients,
} from '../ingredients/collect-product-evidence';
import type { Presence, Substance } from '../ingredients/substance';
import type { Allergen } from '../product/allergen';
import { getNutritionUnit, type ProductWithUnit } from '../product/nutrition-unit';
import type { ProductRecord } from '../product/product-record';
import { type Diet, EXCLUDED_SUBSTANCES } from './diet';
import type { DietReason, DietResult } from './diet-result';

/** Both a `Product` and a `ProductRecord` have these fields. */
export type DietProduct = ProductWithIngredients &
  ProductWithUnit &
  Pick<ProductRecord, 'dietTags' | 'per100'>;

type Conflict = { presence: Presence; reason: DietReason };

const DIET_TAGS: Record<
  Exclude<Diet, 'lowSugar'>,
  { claims: string[] } & Partial<Record<Presence, string[]>>
> = {
  vegan: {
    claims: ['en:vegan'],
    contains: ['en:non-vegan', 'en:non-vegetarian'],
    mayContain: ['en:maybe-vegan', 'en:maybe-vegetarian'],
  },
  vegetarian: {
    claims: ['en:vegetarian', 'en:vegan'],
    contains: ['en:non-vegetarian'],
    mayContain: ['en:maybe-vegetarian'],
  },
  glutenFree: { claims: ['en:no-gluten'], contains: ['en:contains-gluten'] },
  lactoseFree: { claims: ['en:no-lactose'] },
  halal: { claims: ['en:halal'] },
};

const LOW_SUGAR_LIMIT_GRAMS = { g: 5, ml: 2.5 };

function listSubstanceConflicts({ findings }: ProductEvidence, substances: readonly Substance[]): Conflict[] {
  return findings
    .filter(({ substance }) => substances.includes(substance))
    .map(({ substance, presence, cause }) => ({ presence, reason: { ...cause, substance } }));
}

function listTagConflicts({ dietTags }: DietProduct, diet: keyof typeof DIET_TAGS): Conflict[] {
  return (['contains', 'mayContain'] as const).flatMap((presence) =>
    dietTags
      .filter((tag) => DIET_TAGS[diet][presence]?.includes(tag))
      .map((tag): Conflict => ({ presence, reason: { kind: 'tag', tag } })),
  );
}

/**
 * Lactose-free milk still declares milk, so a claim discounts that declaration, traces, and milk listed with lactase.
 * It does not discount listed lactose or untreated milk.
 */
function listLactoseConflicts(evidence: ProductEvidence, hasClaim: boolean): Conflict[] {
  const listedConflicts = listSubstanceConflicts(evidence, EXCLUDED_SUBSTANCES.lactoseFree);
  if (hasClaim) {
    return listedConflicts.filter(
      ({ presence, reason }) => presence === 'contains' && reason.kind === 'ingredient',
    );
  }
  const declaredConflicts = listSubstanceConflicts(evidence, ['milk']).filter(
    ({ reason }) => reason.kind === 'declared',
  );
  return [...listedConflicts, ...declaredConflicts];
}

function reportConflict(conflicts: readonly Conflict[]): DietResult | null {
  const conflict = findStrongest(conflicts);
  if (!conflict) return null;
  return { status: conflict.presence === 'contains' ? 'conflict' : 'mayContain', reason: conflict.reason };
}

/** Reports whether the ingredient list shows that `substances`, of which there is no evidence, are absent. */
function reportAbsence(
  { ingredientsStatus, unnamedSources }: ProductEvidence,
  substances: readonly Substance[],
): DietResult {
  if (ingredientsStatus !== 'verified') {
    const kind = ingredientsStatus === 'missing' ? 'missingIngredients' : 'unreadableIngredients';
    return { status: 'notVerified', reason: { kind } };
  }
  const source = unnamedSources.find(({ allergen }) => substances.includes(allergen));
  return source
    ? { status: 'notVerified', reason: { kind: 'unnamedSource', words: source.words } }
    : { status: 'noConflictListed', reason: { kind: 'notListed' } };
}

// The `en:low-sugar` tag is ignored: every product labelled "reduced sugar" inherits it.
function evaluateSugar(product: DietProduct): DietResult {
  const sugarGrams = product.per100.sugar;
  if (sugarGrams === null) return { status: 'notVerified', reason: { kind: 'missingSugar' } };
  const unit = getNutritionUnit(product);
  const limitGrams = LOW_SUGAR_LIMIT_GRAMS[unit];
  return {
    status: sugarGrams > limitGrams ? 'conflict' : 'noConflictListed',
    reason: { kind: 'sugar', sugarGrams, limitGrams, unit },
  };
}

/** Evidence of a conflict beats any label. Pass `evidence` to evaluate one product several times. */
export function evaluateDiet(
  product: DietProduct,
  diet: Diet,
  evidence = collectProductEvidence(product),
): DietResult {
  if (diet === 'lowSugar') return evaluateSugar(product);
  const claimTag = DIET_TAGS[diet].claims.find((tag) => product.dietTags.includes(tag));
  const substanceConflicts =
    diet === 'lactoseFree'
      ? listLactoseConflicts(evidence, claimTag !== undefined || evidence.hasLactoseFreeClaim)
      : listSubstanceConflicts(evidence, EXCLUDED_SUBSTANCES[diet]);
  const conflictResult = reportConflict([...substanceConflicts, ...listTagConflicts(product, diet)]);
  if (conflictResult) return conflictResult;
  if (claimTag) return { status: 'noConflictListed', reason: { kind: 'tag', tag: claimTag } };
  // An ingredient list does not show how an animal was slaughtered or where an additive came from.
  if (diet === 'halal') return { status: 'notVerified', reason: { kind: 'missingHalalLabel' } };
  return reportAbsence(evidence, diet === 'lactoseFree' ? ['milk'] : EXCLUDED_SUBSTANCES[diet]);
}

/** Only a legible ingredient list shows that an allergen is not listed; an empty declaration does not. */
export function evaluateAllergy(
  product: DietProduct,
  allergen: Allergen,
  evidence = collectProductEvidence(product),
): DietResult {
  const tagConflicts = allergen === 'gluten' ? listTagConflicts(product, 'glutenFree') : [];
  const conflicts = [...listSubstanceConflicts(evidence, [allergen]), ...tagConflicts];
  return reportConflict(conflicts) ?? reportAbsence(evidence, [allergen]);
}
