import { isFoodCategory } from '../../product/category';
import type { NameAnalysis, TermMatch } from './analyze-name';
import { findTerm } from './lexicon';

/**
 * From the weakest to the strongest. Non-food outranks food, because shampoo is named after almond milk and never the
 * reverse. Produce is weak, because fresh produce has no brand and names the flavour of everything else.
 */
const EVIDENCE_KINDS = [
  'hint',
  'produce',
  'packagedHint',
  'ingredient',
  'brand',
  'product',
  'nonFoodBrand',
  'nonFoodProduct',
  'override',
] as const;

function getEvidenceKind({ term, startIndex }: TermMatch, words: string[]): (typeof EVIDENCE_KINDS)[number] {
  // An override keeps its force inside a longer term: `dondurulmuş patates`.
  const firstTerm = findTerm(words[startIndex] ?? '');
  if (firstTerm?.role === 'override' && firstTerm.category === term.category) return 'override';

  // The possessive suffix marks the head of a compound, so `balı` in `kekik balı` is not a flavour.
  const role = term.role === 'ingredient' && term.form === 'possessive' ? 'product' : term.role;
  if (role === 'ingredient' && term.category === 'produce') return 'produce';
  if (role === 'product' && !isFoodCategory(term.category)) return 'nonFoodProduct';
  if (role === 'brand' && (!isFoodCategory(term.category) || term.category === 'other'))
    return 'nonFoodBrand';
  return role;
}

/** Returns the match that says what the product is: the strongest, and of those the first brand or the last noun. */
export function findHeadMatch({ words, matches }: NameAnalysis): TermMatch | null {
  let headMatch: TermMatch | null = null;
  let headStrength = -1;
  for (const match of matches) {
    const strength = EVIDENCE_KINDS.indexOf(getEvidenceKind(match, words));
    if (strength > headStrength || (strength === headStrength && match.term.role !== 'brand')) {
      headMatch = match;
      headStrength = strength;
    }
  }
  return headMatch;
}
