import { type Diet, DIETS, EXCLUDED_SUBSTANCES } from '../diet/diet';
import { MAX_INGREDIENTS_LENGTH } from '../limits';
import { type Allergen, ALLERGENS } from '../product/allergen';
import { findNegatedTerms } from './find-negated-terms';
import { findTraceTerms } from './find-trace-terms';
import { findUnnamedSources, type UnnamedSource } from './find-unnamed-sources';
import { isLegibleList } from './is-legible-list';
import { type IngredientFinding, listFindings } from './list-findings';
import { matchTerms } from './match-terms';
import type { Presence, Substance } from './substance';
import { tokenizeIngredients } from './tokenize-ingredients';

export type IngredientAnalysis = {
  allergens: Allergen[];
  /** Omits whatever is in `allergens`. */
  traces: Allergen[];
  /** Traces cause no conflict. */
  conflictingDiets: Diet[];
  /** The first evidence of each substance and presence, in text order. */
  findings: IngredientFinding[];
  /** For their allergens, the lack of a finding means nothing. */
  unnamedSources: UnnamedSource[];
  /** Whether the text says "laktozsuz" or the like, of the product or of one ingredient. */
  hasLactoseFreeClaim: boolean;
  /** Whether the text is a legible Turkish or English list. Otherwise the lack of a finding means nothing. */
  isVerified: boolean;
};

/**
 * Finds allergens and diet conflicts in an ingredient list.
 * A text that reaches `MAX_INGREDIENTS_LENGTH` counts as truncated, so it is not verified.
 */
export function analyzeIngredients(ingredientsText: string | null): IngredientAnalysis {
  const text = (ingredientsText ?? '').slice(0, MAX_INGREDIENTS_LENGTH);
  const terms = matchTerms(tokenizeIngredients(text));
  const traceTerms = findTraceTerms(terms);
  const negatedTerms = findNegatedTerms(terms);
  const findings = listFindings(text, terms, { traceTerms, negatedTerms });
  const hasFinding = (substance: Substance, presence: Presence) =>
    findings.some((finding) => finding.substance === substance && finding.presence === presence);
  const isContained = (substance: Substance) => hasFinding(substance, 'contains');
  return {
    allergens: ALLERGENS.filter(isContained),
    traces: ALLERGENS.filter((allergen) => hasFinding(allergen, 'mayContain') && !isContained(allergen)),
    conflictingDiets: DIETS.filter((diet) => EXCLUDED_SUBSTANCES[diet].some(isContained)),
    findings,
    unnamedSources: findUnnamedSources(text, terms),
    hasLactoseFreeClaim: [...negatedTerms].some((term) => term.entry.substances?.includes('lactose')),
    isVerified:
      text.length < MAX_INGREDIENTS_LENGTH &&
      isLegibleList(text, terms, (term) => traceTerms.has(term) || negatedTerms.has(term)),
  };
}
