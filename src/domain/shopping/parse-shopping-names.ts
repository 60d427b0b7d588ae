import {
  isDescribingWord,
  isDistinguishingWord,
  isServingWord,
  isVariantWord,
} from '../catalogue/lexicon/modifier-words';
import { hasAdjectiveSuffix, listPossessiveStems } from '../catalogue/lexicon/suffixes';
import { isFoodCategory } from '../product/category';
import type { Phrase } from './parse-shopping-phrases';

export type NamePhrase = Extract<Phrase, { key: string }>;

/** Possessive forms that the lexicon lists as hints and not as nouns. */
const PROCESSING_HEADS = ['konservesi', 'kurusu', 'tozu', 'karisimi', 'kokusu', 'seti'];

function isAdjective({ key }: NamePhrase): boolean {
  const isSizeOrSymbol = /\d/.test(key) || key.length <= 2;
  return isSizeOrSymbol || isVariantWord(key) || isDistinguishingWord(key) || hasAdjectiveSuffix(key);
}

/** Whether `phrase` has the possessive suffix that ties it to the noun before it: `incir reçeli`, `domates fidesi`. */
function continuesCompound(phrase: NamePhrase): boolean {
  if (phrase.kind === 'noun') return phrase.term?.form === 'possessive';
  if (phrase.term) return PROCESSING_HEADS.includes(phrase.key);
  return !isAdjective(phrase) && listPossessiveStems(phrase.key).length > 0;
}

/** Whether `name` only describes `previousName`, as an adjective or a brand after its noun: `süt laktozsuz`. */
export function isDescription(name: NamePhrase[], previousName: NamePhrase[]): boolean {
  if (name.some((phrase) => phrase.kind === 'noun')) return false;
  const category = previousName.at(-1)?.term?.category;
  return (
    isDescribingWord(name.at(-1)?.key ?? '') ||
    name.every((phrase) => isAdjective(phrase) || (phrase.term !== null && phrase.term.category === category))
  );
}

/** In `tencere mantı` the first noun is a measure and not a product. */
function measuresFood(phrase: NamePhrase, nextPhrase: NamePhrase | undefined): boolean {
  const nextCategory = nextPhrase?.term?.category ?? 'other';
  return isServingWord(phrase.key) && nextCategory !== 'other' && isFoodCategory(nextCategory);
}

/** Splits consecutive words into names. A Turkish name ends with its head noun, so the next word starts another. */
export function splitNames(phrases: NamePhrase[]): NamePhrase[][] {
  const names: NamePhrase[][] = [];
  let hasHead = false;
  for (const [index, phrase] of phrases.entries()) {
    const name = names.at(-1);
    const isCompoundHead = name !== undefined && hasHead && continuesCompound(phrase);
    if (name && (!hasHead || isCompoundHead)) name.push(phrase);
    else names.push([phrase]);
    if (!isCompoundHead) hasHead = phrase.kind === 'noun' && !measuresFood(phrase, phrases[index + 1]);
  }

  const [previousName, lastName] = names.slice(-2);
  if (!previousName || !lastName || !isDescription(lastName, previousName)) return names;
  return [...names.slice(0, -2), [...previousName, ...lastName]];
}
