import { sumBy } from '../collections/sum';
import { matchTerms, type Term } from '../ingredients/match-terms';
import { tokenizeIngredients } from '../ingredients/tokenize-ingredients';
import { FRUITS_AND_VEGETABLES } from '../ingredients/vocabulary/fruits-and-vegetables';

/** Folded words for the processed forms of a fruit or vegetable that Nutri-Score does not count. */
const EXCLUDED_FORM =
  /^(?:aroma|flavo|toz|powder|nisasta|starch|sirke|vinegar|surub|syrup|pekmez|molasses|seker|sugar|lif|fib|ekstr|extract|protein|unu)/;

/** Salt and additives, whose weight is negligible. */
const MINOR_INGREDIENT =
  /^(?:tuz|salt|asit|asitli[gk]i?|acid(?:ity)?|koruyucu|preservatives?|antio(?:ksidan|xidant)|e\d+)$/;

/** Splits the first sentence into its ingredients, leaving out bracketed sub-ingredients but not `(%12)`. */
function splitIngredients(terms: readonly Term[]): Term[][] {
  const ingredients: Term[][] = [[]];
  let depth = 0;
  for (const [index, term] of terms.entries()) {
    const isBracketedNumber =
      term.role === 'number' && depth === 1 && terms[index - 1]?.role === 'openBracket';
    if (term.role === 'openBracket') depth += 1;
    else if (term.role === 'closeBracket') depth = Math.max(0, depth - 1);
    else if (depth === 0 && term.role === 'sentenceEnd') break;
    else if (depth === 0 && term.role === 'comma') ingredients.push([]);
    else if (depth === 0 || isBracketedNumber) ingredients.at(-1)?.push(term);
  }
  return ingredients.filter((ingredient) => ingredient.length > 0);
}

function findKnownPercent(text: string, ingredient: readonly Term[]): number | null {
  const percentTerm = ingredient.find(
    ({ role, startIndex, endIndex }) =>
      role === 'number' && text.slice(Math.max(0, startIndex - 2), endIndex + 2).includes('%'),
  );
  if (percentTerm) return Number(percentTerm.text.replace(',', '.'));
  return ingredient.some((term) => MINOR_INGREDIENT.test(term.text)) ? 0 : null;
}

function isProduce(ingredient: readonly Term[]): boolean {
  return (
    ingredient.some((term) => term.entry === FRUITS_AND_VEGETABLES) &&
    !ingredient.some((term) => EXCLUDED_FORM.test(term.text))
  );
}

/**
 * Estimates the share of fruit, vegetables and legumes. Ingredients are listed by falling weight, so one without
 * a stated percentage has between an equal part and all of the remainder; the estimate is the midpoint.
 */
export function estimateProducePercent(ingredientsText: string): number {
  const ingredients = splitIngredients(matchTerms(tokenizeIngredients(ingredientsText))).map((terms) => ({
    knownPercent: findKnownPercent(ingredientsText, terms),
    isProduce: isProduce(terms),
  }));
  const knownTotalPercent = sumBy(ingredients, ({ knownPercent }) => knownPercent ?? 0);
  let remainingPercent = Math.max(0, 100 - knownTotalPercent);
  let remainingCount = ingredients.filter(({ knownPercent }) => knownPercent === null).length;
  let producePercent = 0;
  for (const ingredient of ingredients) {
    let percent = ingredient.knownPercent;
    if (percent === null) {
      percent = (remainingPercent + remainingPercent / remainingCount) / 2;
      remainingPercent -= percent;
      remainingCount -= 1;
    }
    if (ingredient.isProduce) producePercent += percent;
  }
  return Math.min(100, Math.round(producePercent * 10) / 10);
}
