import { type Allergen, ALLERGENS } from '../product/allergen';
import { isFoodCategory } from '../product/category';
import type { ProductRecord } from '../product/product-record';
import { analyzeIngredients } from './analyze-ingredients';
import type { UnnamedSource } from './find-unnamed-sources';
import type { IngredientFinding } from './list-findings';
import type { Presence, Substance } from './substance';

export type ProductWithIngredients = Pick<
  ProductRecord,
  'name' | 'category' | 'allergens' | 'traces' | 'ingredientsText'
> & { replacedTexts?: readonly string[] };

type TextKind = 'ingredient' | 'name' | 'replacedText';

/** `words` are spelled as in the ingredient list or the name. `declared` is the product's own allergen or trace list. */
export type EvidenceCause = { kind: TextKind; words: string } | { kind: 'declared' };

export type ProductEvidence = {
  /** From the ingredient list, then from the declarations, the name and the replaced texts. */
  findings: { substance: Substance; presence: Presence; cause: EvidenceCause }[];
  /** `unreadable` is another language, a damaged text, or a text that is no ingredient list. */
  ingredientsStatus: 'verified' | 'missing' | 'unreadable';
  /** Even a verified list does not show that their allergens are absent. */
  unnamedSources: UnnamedSource[];
  hasLactoseFreeClaim: boolean;
};

function listDeclaredFindings(
  allergens: readonly Allergen[],
  presence: Presence,
): ProductEvidence['findings'] {
  return allergens.map((substance) => ({ substance, presence, cause: { kind: 'declared' } }));
}

function listTextFindings(
  findings: readonly IngredientFinding[],
  kind: TextKind,
): ProductEvidence['findings'] {
  return findings.map(({ words, ...finding }) => ({ ...finding, cause: { kind, words } }));
}

/** A replaced text passes these on as declared allergens, which the user can dismiss. */
const DECLARABLE_SUBSTANCES: readonly Substance[] = [...ALLERGENS, 'lactose'];

/** The user's text can be a correction or only an excerpt, so what the record's text had remains possible. */
function listReplacedFindings(replacedTexts: readonly string[] = []): ProductEvidence['findings'] {
  const findings = replacedTexts
    .flatMap((text) => analyzeIngredients(text).findings)
    .filter(({ substance }) => !DECLARABLE_SUBSTANCES.includes(substance))
    .map((finding): IngredientFinding => ({ ...finding, presence: 'mayContain' }));
  return listTextFindings(findings, 'replacedText');
}

/** Gathers what a product's ingredient list, declarations and name say. No source removes another's finding. */
export function collectProductEvidence(product: ProductWithIngredients): ProductEvidence {
  const textAnalysis = analyzeIngredients(product.ingredientsText);
  const nameAnalysis = analyzeIngredients(product.name);
  // Beside a legible list, a name is only a possibility: it can describe an imitation, or the list can be incomplete.
  const nameFindings = nameAnalysis.findings.map((finding): IngredientFinding =>
    textAnalysis.isVerified ? { ...finding, presence: 'mayContain' } : finding,
  );
  const unverifiedStatus = product.ingredientsText?.trim() ? 'unreadable' : 'missing';
  return {
    findings: [
      ...listTextFindings(textAnalysis.findings, 'ingredient'),
      ...listDeclaredFindings(product.allergens, 'contains'),
      ...listDeclaredFindings(product.traces, 'mayContain'),
      ...(isFoodCategory(product.category ?? 'other')
        ? [...listTextFindings(nameFindings, 'name'), ...listReplacedFindings(product.replacedTexts)]
        : []),
    ],
    ingredientsStatus: textAnalysis.isVerified ? 'verified' : unverifiedStatus,
    unnamedSources: textAnalysis.unnamedSources,
    hasLactoseFreeClaim: textAnalysis.hasLactoseFreeClaim || nameAnalysis.hasLactoseFreeClaim,
  };
}

/** Returns the first of `candidates` that is certain, or else the first. */
export function findStrongest<Candidate extends { presence: Presence }>(
  candidates: readonly Candidate[],
): Candidate | undefined {
  return candidates.find(({ presence }) => presence === 'contains') ?? candidates[0];
}
