import { indicatesLanguage, type Term } from './match-terms';

/** Any unrecognised word can be an allergen, so a text with more of them proves no absence. */
const MIN_RECOGNIZED_WORD_RATIO = 0.8;

/** The replacement character, a letter replaced by `?`, or UTF-8 that was decoded as Latin-1. */
const ENCODING_DAMAGE = /\ufffd|[a-z]\?[a-z]|[ÃÄÅ][\u0080-\u00bfŸœ‡–]/;

function isCoveredLanguage(terms: readonly Term[]): boolean {
  const words = terms.filter(indicatesLanguage);
  const recognizedCount = words.filter(({ language }) => language === 'tr' || language === 'en').length;
  return recognizedCount >= words.length * MIN_RECOGNIZED_WORD_RATIO;
}

function namesIngredient(terms: readonly Term[], isInStatement: (term: Term) => boolean): boolean {
  let isInNutritionTable = false;
  return terms.some((term) => {
    if (term.role === 'nutritionHeading') isInNutritionTable = true;
    if (term.role === 'ingredientsHeading') isInNutritionTable = false;
    return (
      (term.role === 'ingredient' || term.role === 'plainFood') && !isInNutritionTable && !isInStatement(term)
    );
  });
}

/**
 * Returns whether `text` is an ingredient list in Turkish or English. Records often hold something else in that
 * field: a nutrition table, storage advice, or a trace statement alone.
 */
export function isLegibleList(
  text: string,
  terms: readonly Term[],
  isInStatement: (term: Term) => boolean,
): boolean {
  return !ENCODING_DAMAGE.test(text) && isCoveredLanguage(terms) && namesIngredient(terms, isInStatement);
}
