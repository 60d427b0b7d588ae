import { createLazyGetter } from '../create-lazy-getter';
import { isWithinEditDistance } from '../ocr/edit-distance';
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

/** Returns the entries found in a folded `word` that the vocabulary lacks: a compound or a misspelling. */
export function matchUnknownWord(word: string): VocabularyEntry[] {
  const { entriesByFragment, fragmentPattern, fuzzyWords } = getIndex();
  const matches = [...word.matchAll(fragmentPattern)];
  if (matches.length === 0) {
    return fuzzyWords
      .filter(([fuzzyWord]) => isWithinEditDistance(word, fuzzyWord, 1))
      .map(([, entry]) => entry);
  }
  return matches.flatMap(([, fragment = '', negatingSuffix]) =>
    negatingSuffix ? [] : (entriesByFragment.get(fragment) ?? []),
  );
}
