import { normalizeSearchText } from '../text/normalize-search-text';
import { hasDamagedAllergen } from './has-damaged-allergen';
import { indicatesLanguage, type Term } from './match-terms';

/** Any unrecognised word can be an allergen, so a text with more of them proves no absence. */
const MIN_RECOGNIZED_WORD_RATIO = 0.85;

/** The replacement character, a letter replaced by `?`, or UTF-8 that was decoded as Latin-1. */
const ENCODING_DAMAGE = /\ufffd|[a-z]\?[a-z]|[ÃÄÅ][\u0080-\u00bfŸœ‡–]/;

/** Folding would read a "süt" that has lost its last letter as "su". */
const TRUNCATED_MILK = /(?<!\p{L})sü(?!\p{L})/iu;

/** In folded text, an initial in place of a food's name (`b. unu`), or an item of initials (`y.s.t.`). */
const ABBREVIATED_NAME = /\b[a-z]\. ?(?:alti|suyu|tozu|unu|yagi|proteini|aki|sarisi)\b|, ?(?:[a-z]\.){2}/;

const ITEM_SEPARATORS = new Set<Term['role']>([
  'comma',
  'conjunction',
  'openBracket',
  'closeBracket',
  'sentenceEnd',
]);

/** A text that ends in one of these has lost its end. */
const NON_FINAL_ROLES = new Set<Term['role'] | undefined>(['comma', 'colon', 'conjunction']);

/** Folded names of foods with a recipe of their own, whose allergens only a nested list shows. */
const COMPOUND_FOOD =
  /^(?:cikolata|kuvertur|kokolin|margarine?|cerez|kek|biskuvi|gofret|kurabiye|baklava|eriste|kofte|chocolate|cake|biscuits?|cookies?|wafers?)$/;
const ITEM_END_ROLES = new Set<Term['role'] | undefined>(['comma', 'sentenceEnd', undefined]);

function isFood({ role }: Term): boolean {
  return role === 'ingredient' || role === 'plainFood';
}

function isTruncated(text: string, terms: readonly Term[]): boolean {
  const lastBracket = terms.filter(({ role }) => role === 'openBracket' || role === 'closeBracket').at(-1);
  return (
    lastBracket?.role === 'openBracket' ||
    NON_FINAL_ROLES.has(terms.at(-1)?.role) ||
    text.includes('...') ||
    text.includes('…')
  );
}

/** Returns whether a statement such as "eser miktarda alerjen içerebilir" leaves its allergens unnamed. */
function hasUnnamedTraces(terms: readonly Term[], isInStatement: (term: Term) => boolean): boolean {
  return (
    terms.some(({ role }) => role === 'traceBeforeList') &&
    !terms.some((term) => term.role === 'ingredient' && isInStatement(term))
  );
}

/** Whatever precedes the heading is the product's name, not an ingredient. */
function hasUnlistedCompound(terms: readonly Term[]): boolean {
  const headingIndex = terms.findIndex(({ role }) => role === 'ingredientsHeading');
  return terms.some(
    ({ text }, index) =>
      index > headingIndex && ITEM_END_ROLES.has(terms[index + 1]?.role) && COMPOUND_FOOD.test(text),
  );
}

function isCoveredLanguage(terms: readonly Term[]): boolean {
  const words = terms.filter(indicatesLanguage);
  const recognizedCount = words.filter(({ language }) => language === 'tr' || language === 'en').length;
  return recognizedCount >= words.length * MIN_RECOGNIZED_WORD_RATIO;
}

/** Returns whether some item between two punctuation marks has an unknown word and no known food. */
function hasUnknownItem(terms: readonly Term[]): boolean {
  let hasUnknownWord = false;
  let hasFood = false;
  for (const [index, term] of terms.entries()) {
    if (ITEM_SEPARATORS.has(term.role)) {
      if (hasUnknownWord && !hasFood) return true;
      hasUnknownWord = false;
      hasFood = false;
    }
    hasUnknownWord ||=
      term.role === 'unknownWord' && (indicatesLanguage(term) || terms[index + 1]?.role === 'form');
    hasFood ||= isFood(term);
  }
  return hasUnknownWord && !hasFood;
}

function omitNutritionTable(terms: readonly Term[]): Term[] {
  let isInNutritionTable = false;
  return terms.filter(({ role }) => {
    if (role === 'nutritionHeading') isInNutritionTable = true;
    if (role === 'ingredientsHeading') isInNutritionTable = false;
    return !isInNutritionTable;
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
  return (
    !ENCODING_DAMAGE.test(text) &&
    !TRUNCATED_MILK.test(text) &&
    !ABBREVIATED_NAME.test(normalizeSearchText(text)) &&
    !isTruncated(text, terms) &&
    isCoveredLanguage(terms) &&
    !hasUnknownItem(terms) &&
    !hasUnlistedCompound(terms) &&
    !hasUnnamedTraces(terms, isInStatement) &&
    omitNutritionTable(terms).some((term) => isFood(term) && !isInStatement(term)) &&
    !hasDamagedAllergen(terms)
  );
}
