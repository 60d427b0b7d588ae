import { getUnitSize } from '../quantity/unit-words';

const ACRONYMS = ['UHT', 'BBQ', 'XL', 'XXL'];
const CONJUNCTIONS = ['ve', 'ile', 'and', 'with'];

/** In upper case only `İ` is evidence, because people also type `KAŞAR PEYNIR`. */
const TURKISH_LETTER_PATTERN = /[çğışİ]/;
/** The letters whose other case depends on the language: any `I`, and an `i` that starts a word. */
const LANGUAGE_DEPENDENT_PATTERN = /I|(?:^|\P{L})i/u;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu;

function convertToTitleCase(word: string, wordOffset: number): string {
  const lowerCaseWord = word.replaceAll('İ', 'i').replaceAll('I', 'ı').toLowerCase();
  if (/^\d*l$/.test(lowerCaseWord) || ACRONYMS.includes(word.toUpperCase())) return word.toUpperCase();

  const unit = getUnitSize(lowerCaseWord)?.unit;
  const staysLowerCase = unit === 'g' || unit === 'ml' || CONJUNCTIONS.includes(lowerCaseWord);
  if (staysLowerCase && wordOffset > 0) return lowerCaseWord;
  return lowerCaseWord.replace(/^./u, (initial) => (initial === 'i' ? 'İ' : initial.toUpperCase()));
}

/**
 * Converts a name written in one case to title case. A name stays as it is when the result would depend
 * on an unknown language: `PINAR` is `Pınar`, but `LIPTON` is `Lipton`.
 */
export function normalizeNameCase(name: string): string {
  const hasMixedCase = /\p{Lu}/u.test(name) && /\p{Ll}/u.test(name);
  const isAmbiguous = LANGUAGE_DEPENDENT_PATTERN.test(name) && !TURKISH_LETTER_PATTERN.test(name);
  return hasMixedCase || isAmbiguous ? name : name.replace(WORD_PATTERN, convertToTitleCase);
}
