import { createLazyGetter } from '../create-lazy-getter';
import { splitPhraseList } from './create-phrase-matcher';
import { VOCABULARY } from './vocabulary/vocabulary';
import type { VocabularyEntry } from './vocabulary/vocabulary-entry';

function indexEntries(field: 'fragments' | 'fuzzyWords'): [string, VocabularyEntry][] {
  return VOCABULARY.flatMap((entry) =>
    splitPhraseList(entry[field]).map((text): [string, VocabularyEntry] => [text, entry]),
  );
}

function buildIndex() {
  const entriesByFragment = new Map(indexEntries('fragments'));
  const longestFirst = [...entriesByFragment.keys()].sort((left, right) => right.length - left.length);
  return {
    entriesByFragment,
    fragmentPattern: new RegExp(`(${longestFirst.join('|')})(e?(?:frei|free|fri|vrij|siz|suz))?`, 'g'),
    fuzzyWords: indexEntries('fuzzyWords'),
  };
}

const getIndex = createLazyGetter(buildIndex);

/** Takes linear time, unlike `isWithinEditDistance`: it runs for every pair of an unknown and a fuzzy word. */
export function isWithinOneEdit(left: string, right: string): boolean {
  if (Math.abs(left.length - right.length) > 1) return false;
  let prefixLength = 0;
  while (prefixLength < left.length && left[prefixLength] === right[prefixLength]) prefixLength += 1;
  const suffixLength = Math.max(left.length, right.length) - prefixLength - 1;
  return suffixLength <= 0 || left.slice(-suffixLength) === right.slice(-suffixLength);
}

/** Returns the entries found in a folded `word` that the vocabulary lacks: a compound or a misspelling. */
export function matchUnknownWord(word: string): VocabularyEntry[] {
  const { entriesByFragment, fragmentPattern, fuzzyWords } = getIndex();
  const matches = [...word.matchAll(fragmentPattern)];
  if (matches.length === 0) {
    return fuzzyWords.filter(([fuzzyWord]) => isWithinOneEdit(word, fuzzyWord)).map(([, entry]) => entry);
  }
  return matches.flatMap(([, fragment = '', negatingSuffix]) =>
    negatingSuffix ? [] : (entriesByFragment.get(fragment) ?? []),
  );
}
