import { createLazyGetter } from '../create-lazy-getter';

function combineSuffixes(slots: string[][]): Set<string> {
  return new Set(
    slots.reduce(
      (prefixes, slot) => prefixes.flatMap((prefix) => ['', ...slot].map((suffix) => prefix + suffix)),
      [''],
    ),
  );
}

// Folded, in the order in which they attach. The dative and -lık are omitted: Malta is not malt,
// and "köftelik bulgur" has no köfte.
const TURKISH_SUFFIX_SLOTS = [
  'lar ler',
  'i u si su',
  'in un nin nun ni nu yi yu da de ta te nda nde dan den tan ten ndan nden la le yla yle li lu',
  'dir dur tir tur',
];
const MAX_SUFFIX_LENGTH = 9;
const MIN_STEM_LENGTH = 2;

/** A final k, p or t is voiced before a vowel: fındık, fındığı. */
const UNVOICED_CONSONANTS: Partial<Record<string, string>> = { g: 'k', b: 'p', d: 't' };
/** Shorter stems keep their consonant: "edin" is not a form of "et". */
const MIN_VOICED_STEM_LENGTH = 4;

const getTurkishSuffixes = createLazyGetter(() =>
  combineSuffixes(TURKISH_SUFFIX_SLOTS.map((slot) => slot.split(' '))),
);

/** Returns the folded `word` and every stem of which it can be a Turkish inflection, longest first. */
export function listTurkishStems(word: string): string[] {
  const turkishSuffixes = getTurkishSuffixes();
  const stems = [word];
  const minLength = Math.max(MIN_STEM_LENGTH, word.length - MAX_SUFFIX_LENGTH);
  for (let length = word.length - 1; length >= minLength; length -= 1) {
    if (!turkishSuffixes.has(word.slice(length))) continue;
    stems.push(word.slice(0, length));
    const consonant = UNVOICED_CONSONANTS[word.charAt(length - 1)];
    if (consonant && length >= MIN_VOICED_STEM_LENGTH && 'iu'.includes(word.charAt(length)))
      stems.push(word.slice(0, length - 1) + consonant);
  }
  return stems;
}

/** Returns the folded `word` and every stem of which it can be the plural in -s, longest first. */
export function listSingularStems(word: string): string[] {
  if (word.endsWith('ies')) return [word, word.slice(0, -1), `${word.slice(0, -3)}y`];
  if (/(?:o|s|x|ch|sh)es$/.test(word)) return [word, word.slice(0, -1), word.slice(0, -2)];
  return word.length > 3 && word.endsWith('s') ? [word, word.slice(0, -1)] : [word];
}
