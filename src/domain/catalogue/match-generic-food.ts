import { getUnitSize } from '../quantity/unit-words';
import type { GenericFood } from './generic-food';
import { analyzeName, isNumber, type NameAnalysis, type TermMatch } from './lexicon/analyze-name';
import { findHeadMatch } from './lexicon/find-head-match';
import { findTerm, isNoun } from './lexicon/lexicon';
import { isDistinguishingWord, isVariantWord } from './lexicon/modifier-words';
import { splitWords } from './lexicon/split-words';
import { hasAdjectiveSuffix } from './lexicon/suffixes';

/** With one of these heads the first noun decides the food: `havuç suyu` is not water. */
const DERIVED_PRODUCT_HEADS = new Set([
  ...[
    'suyu',
    'sutu',
    'unu',
    'eti',
    'sekeri',
    'tuzu',
    'kremasi',
    'cekirdegi',
    'yumurtasi',
    'koftesi',
    'cigeri',
  ],
  ...['kahvesi', 'cayi', 'mamasi', 'salcasi', 'kalemi', 'pedi', 'sungeri', 'eldiveni', 'paspasi', 'kesesi'],
]);

/** `taze makarna` does not keep like the dry food of the same name. */
const FRESHNESS_WORDS = ['taze', 'gunluk'];
const MAX_FRESH_SHELF_LIFE_DAYS = 30;

function findHeadNoun({ words, matches }: NameAnalysis): TermMatch | null {
  const category = findHeadMatch({ words, matches })?.term.category;
  const nouns = matches.filter(({ term }) => isNoun(term));
  const head = findHeadMatch({ words, matches: nouns.filter(({ term }) => term.category === category) });
  // `çilek muz` names the flavours of a product whose own noun is missing.
  return category === 'produce' && nouns.some(({ term }) => term.food !== head?.term.food) ? null : head;
}

/** Prefers the food that the head names together with another word: `Lahana Kırmızı`, `Piliç Izgara Pirzola`. */
function findMostSpecificFood(head: TermMatch, headPhrase: string, otherWords: string[]): GenericFood | null {
  for (const word of otherWords) {
    const food = findTerm(`${word} ${headPhrase}`)?.food;
    if (food?.category === head.term.category) return food;
  }
  return DERIVED_PRODUCT_HEADS.has(headPhrase) ? null : head.term.food;
}

function contradictsFood(word: string, food: GenericFood): boolean {
  const shelfLifeDays = food.shelfLifeDays[food.storageLocation] ?? 0;
  return (
    isDistinguishingWord(word) ||
    (FRESHNESS_WORDS.includes(word) && shelfLifeDays > MAX_FRESH_SHELF_LIFE_DAYS)
  );
}

/** Whether `word` can follow the head noun without being the head of a product that the lexicon lacks. */
function isTrailingNoise(word: string): boolean {
  if (word.length === 1 || isNumber(word) || getUnitSize(word) !== null) return true;
  return isVariantWord(word) || hasAdjectiveSuffix(word) || findTerm(word)?.form === 'base';
}

/**
 * Returns the generic food that a shop title or an abbreviated receipt name stands for.
 * Returns `null` when unsure, because a wrong match gives a wrong shelf life.
 */
export function matchGenericFood(productName: string): GenericFood | null {
  const analysis = analyzeName(productName);
  const head = findHeadNoun(analysis);
  if (!head) return null;

  const { words } = analysis;
  const trailingWords = words.slice(head.endIndex);
  const otherWords = [...words.slice(0, head.startIndex).reverse(), ...trailingWords];
  const food = findMostSpecificFood(head, words.slice(head.startIndex, head.endIndex).join(' '), otherWords);
  if (!food) return null;

  const foodWords = new Set(splitWords([food.name, ...food.synonyms].join(' ')));
  const isContradicted = otherWords.some((word) => !foodWords.has(word) && contradictsFood(word, food));
  const hasUnknownHead = trailingWords.some((word) => !foodWords.has(word) && !isTrailingNoise(word));
  return isContradicted || hasUnknownHead ? null : food;
}
