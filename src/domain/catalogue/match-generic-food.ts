import { isFoodCategory } from '../product/category';
import { getUnitSize } from '../quantity/unit-words';
import type { GenericFood } from './generic-food';
import { analyzeName, isNumber, type NameAnalysis, type TermMatch } from './lexicon/analyze-name';
import { findHeadMatch } from './lexicon/find-head-match';
import { findTerm, isNoun, type Term } from './lexicon/lexicon';
import {
  isDerivedProductHead,
  isDishAdjective,
  isDistinguishingWord,
  isPreparationWord,
  isServingWord,
  isVariantWord,
} from './lexicon/modifier-words';
import { splitWords } from './lexicon/split-words';
import { hasAdjectiveSuffix } from './lexicon/suffixes';

/** `taze makarna` and `ev mayonezi` do not keep like the dry or preserved food of the same name. */
const FRESHNESS_WORDS = ['taze', 'gunluk', 'ev', 'fileto'];
const MAX_FRESH_SHELF_LIFE_DAYS = 30;
const MAX_PREPARED_SHELF_LIFE_DAYS = 3;

/** The shelf life of an egg holds only in its shell. */
const SHELLED_EGG_WORDS = ['sivi', 'kirik'];

function findHeadNoun({ words, matches }: NameAnalysis): TermMatch | null {
  const category = findHeadMatch({ words, matches })?.term.category;
  const nouns = matches.filter(({ term }) => isNoun(term));
  const head = findHeadMatch({ words, matches: nouns.filter(({ term }) => term.category === category) });
  // `çilek muz` names the flavours of a product whose own noun is missing.
  return category === 'produce' && nouns.some(({ term }) => term.food && term.food !== head?.term.food)
    ? null
    : head;
}

/** Receipts drop the suffix of an adjective: `ÇİLEK SÜT` is `çilekli süt`. */
function findModifiedTerm(modifier: string, headPhrase: string): Term | null {
  return (
    findTerm(`${modifier} ${headPhrase}`) ??
    findTerm(`${modifier}li ${headPhrase}`) ??
    findTerm(`${modifier}lu ${headPhrase}`)
  );
}

/** Prefers the food that the head names together with another word: `Lahana Kırmızı`, `Piliç Izgara Pirzola`. */
function findMostSpecificFood(head: TermMatch, headPhrase: string, otherWords: string[]): GenericFood | null {
  for (const [index, word] of otherWords.entries()) {
    const term =
      findModifiedTerm(`${word} ${otherWords[index + 1]}`, headPhrase) ?? findModifiedTerm(word, headPhrase);
    const food = term?.food;
    if (food?.category === head.term.category) return food;
  }
  return isDerivedProductHead(headPhrase) ? null : head.term.food;
}

function indicatesPreparedFood(word: string, { id, category }: GenericFood): boolean {
  if (isPreparationWord(word)) return true;
  if (id === 'yumurta') return isDishAdjective(word) || SHELLED_EGG_WORDS.includes(word);
  return (category === 'staples' || category === 'produce') && isDishAdjective(word);
}

function contradictsFood(word: string, food: GenericFood): boolean {
  const shelfLifeDays = food.shelfLifeDays[food.storageLocation] ?? 0;
  return (
    isDistinguishingWord(word) ||
    (indicatesPreparedFood(word, food) && shelfLifeDays > MAX_PREPARED_SHELF_LIFE_DAYS) ||
    (FRESHNESS_WORDS.includes(word) && shelfLifeDays > MAX_FRESH_SHELF_LIFE_DAYS)
  );
}

/** Whether `word` can follow the head noun without being the head of a product that the lexicon lacks. */
function isTrailingNoise(word: string): boolean {
  if (word.length <= 2 || getUnitSize(word) !== null) return true;
  return isVariantWord(word) || hasAdjectiveSuffix(word) || findTerm(word)?.form === 'base';
}

/**
 * Returns the words that can be the real head instead of `head`. After the size a receipt prints the brand or the
 * variety, so the head precedes the size unless only a brand does: `SAMPUAN 500ML BADEM`, `YAYLA 1L SUT`.
 */
function listOtherHeadCandidates(words: string[], head: TermMatch): string[] {
  const trailingWords = words.slice(head.endIndex);
  const trailingSizeIndex = trailingWords.findIndex(isNumber);
  if (trailingSizeIndex !== -1) return trailingWords.slice(0, trailingSizeIndex);

  const sizeIndex = head.startIndex - 1;
  const wordBeforeSize = sizeIndex > 1 && isNumber(words[sizeIndex] ?? '') ? words[sizeIndex - 1] : undefined;
  return wordBeforeSize ? [wordBeforeSize, ...trailingWords] : trailingWords;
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
  if (head.startIndex > 0 && isServingWord(words[0] ?? '') && isFoodCategory(head.term.category)) return null;

  const otherWords = [...words.slice(0, head.startIndex).reverse(), ...words.slice(head.endIndex)];
  const food = findMostSpecificFood(head, words.slice(head.startIndex, head.endIndex).join(' '), otherWords);
  if (!food) return null;

  const foodWords = new Set(splitWords([food.name, ...food.synonyms].join(' ')));
  const isContradicted = otherWords.some((word) => !foodWords.has(word) && contradictsFood(word, food));
  const hasUnknownHead = listOtherHeadCandidates(words, head).some(
    (word) => !foodWords.has(word) && !isTrailingNoise(word),
  );
  return isContradicted || hasUnknownHead ? null : food;
}
