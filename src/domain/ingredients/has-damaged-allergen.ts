import { createLazyGetter } from '../create-lazy-getter';
import { isWithinEditDistance } from '../ocr/edit-distance';
import { ALLERGENS } from '../product/allergen';
import { splitPhraseList } from './create-phrase-matcher';
import { listTurkishStems } from './list-stems';
import { isName, type Term } from './match-terms';
import { VOCABULARY } from './vocabulary/vocabulary';

/** Almost any short word is one letter away from "un", so only a whole list item is compared with a name that short. */
const MIN_NAME_LENGTH = 3;

const ENGLISH_PARTICLE = /^(?:at|by|in|of|on|so|to)$/;

/** The folded one-word Turkish and English names of everything that contains an allergen. */
const getAllergenNames = createLazyGetter(() =>
  VOCABULARY.filter(({ substances = [], usualSubstances = [] }) =>
    ALLERGENS.some((allergen) => substances.includes(allergen) || usualSubstances.includes(allergen)),
  )
    .flatMap(({ tr, en }) => [...splitPhraseList(tr), ...splitPhraseList(en)])
    .filter((phrase) => !phrase.includes(' '))
    .flatMap((phrase) => phrase.split('|')),
);

function resemblesAllergen(word: string, isWholeItem: boolean): boolean {
  const stems = listTurkishStems(word).filter((stem) => stem === word || stem.length >= MIN_NAME_LENGTH);
  return getAllergenNames().some(
    (name) =>
      (isWholeItem || name.length >= MIN_NAME_LENGTH) &&
      stems.some((stem) => isWithinEditDistance(stem, name, 1)),
  );
}

/**
 * Returns whether an unknown word is one letter away from the name of an allergen: `st`, `sya lesitini`.
 * A short word resembles too many names to count as a finding, but the list no longer shows an absence.
 */
export function hasDamagedAllergen(terms: readonly Term[]): boolean {
  const wholeItems = new Set<string>();
  const otherWords = new Set<string>();
  terms.forEach(({ role, text }, index) => {
    if (role !== 'unknownWord') return;
    if (!isName(terms[index - 1]) && !isName(terms[index + 1])) wholeItems.add(text);
    else if (!ENGLISH_PARTICLE.test(text)) otherWords.add(text);
  });
  return (
    [...wholeItems].some((word) => resemblesAllergen(word, true)) ||
    [...otherWords].some((word) => resemblesAllergen(word, false))
  );
}
