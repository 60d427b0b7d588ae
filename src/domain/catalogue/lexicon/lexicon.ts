import { createLazyGetter } from '../../create-lazy-getter';
import { CATEGORIES, type Category } from '../../product/category';
import type { GenericFood } from '../generic-food';
import { listGenericFoods } from '../generic-foods';
import { BRANDS, MULTI_CATEGORY_BRANDS } from './brands';
import { FOOD_NOUNS } from './food-nouns';
import { NON_FOOD_NOUNS } from './non-food-nouns';
import { OVERRIDES } from './overrides';
import { splitWords } from './split-words';
import { listPluralForms, listPossessiveForms, listPossessiveStems } from './suffixes';
import type { Vocabulary } from './vocabulary';
import { HINTS, INGREDIENT_NOUNS, PROCESSING_HINTS } from './weak-words';

/**
 * An `ingredient` is a noun that also names the flavour or scent of other products: `limon`, `çikolata`.
 * A `packagedHint` is a hint that also rules out fresh produce.
 */
type TermRole = 'override' | 'product' | 'ingredient' | 'brand' | 'packagedHint' | 'hint';

export type Term = {
  category: Category;
  role: TermRole;
  food: GenericFood | null;
  /** `stem` is a compound without its possessive suffix, as on receipts: `domates salça`. */
  form: 'base' | 'plural' | 'possessive' | 'stem';
};

export const MAX_TERM_WORD_COUNT = 5;

type TermEntry = [phrase: string, term: Term];

function listVocabularyEntries(vocabulary: Vocabulary, role: TermRole): TermEntry[] {
  return CATEGORIES.flatMap((category) => {
    const term: Term = { category, role, food: null, form: 'base' };
    const phrases = vocabulary[category]?.split(',') ?? [];
    return phrases.map((phrase): TermEntry => [splitWords(phrase).join(' '), term]);
  });
}

function listBaseEntries(): Map<string, Term> {
  const terms = new Map([
    ...listVocabularyEntries(HINTS, 'hint'),
    ...listVocabularyEntries(MULTI_CATEGORY_BRANDS, 'packagedHint'),
    ...listVocabularyEntries(PROCESSING_HINTS, 'packagedHint'),
    ...listVocabularyEntries(BRANDS, 'brand'),
    ...listVocabularyEntries(FOOD_NOUNS, 'product'),
    ...listVocabularyEntries(NON_FOOD_NOUNS, 'product'),
    ...listVocabularyEntries(INGREDIENT_NOUNS, 'ingredient'),
    ...listVocabularyEntries(OVERRIDES, 'override'),
  ]);
  for (const food of listGenericFoods()) {
    for (const name of [food.name, ...food.synonyms]) {
      const phrase = splitWords(name).join(' ');
      const role = terms.get(phrase)?.role ?? (food.category === 'produce' ? 'ingredient' : 'product');
      terms.set(phrase, { category: food.category, role, food, form: 'base' });
    }
  }
  return terms;
}

/** Whether `term` names a thing that can be bought, as opposed to a brand or a describing word. */
export function isNoun(term: Term): boolean {
  return term.food !== null || term.role === 'product' || term.role === 'ingredient';
}

const INFLECTIONS = [
  ['possessive', listPossessiveForms],
  ['plural', listPluralForms],
  ['stem', (phrase: string) => (phrase.includes(' ') ? listPossessiveStems(phrase) : [])],
] as const;

const getTerms = createLazyGetter(() => {
  const terms = listBaseEntries();
  const nounEntries = [...terms].filter(([, term]) => isNoun(term));
  for (const [form, listForms] of INFLECTIONS) {
    for (const [phrase, term] of nounEntries) {
      for (const inflectedPhrase of listForms(phrase)) {
        if (!terms.has(inflectedPhrase)) terms.set(inflectedPhrase, { ...term, form });
      }
    }
  }
  return terms;
});

/** `phrase` is the result of `splitWords`, joined with spaces. */
export function findTerm(phrase: string): Term | null {
  return getTerms().get(phrase) ?? null;
}
