import { createLazyGetter } from '../create-lazy-getter';
import { normalizeSearchText } from '../text/normalize-search-text';
import { listSingularStems, listTurkishStems } from './list-stems';
import type { Token } from './tokenize-ingredients';

const LANGUAGES = ['tr', 'en', 'other'] as const;

export type Language = (typeof LANGUAGES)[number];

/**
 * Comma-separated phrases by language. `|` separates the alternatives for one word.
 * A word also matches its inflections: `süt` matches "sütlü", but `sütü` does not match "süt".
 * The first word of a Turkish compound does not inflect: `badem sütü` does not match "bademli sütü".
 */
export type PhraseLists = Partial<Record<Language, string>>;

export type PhraseMatch<Entry> = { entry: Entry; language: Language; tokenCount: number };

type Phrase<Entry> = PhraseMatch<Entry> & { followingWords: string[][]; rank: number };
type PhraseIndex<Entry> = Record<Language, Map<string, Phrase<Entry>[]>>;

const STEMMERS = { tr: listTurkishStems, en: listSingularStems, other: listSingularStems };

export function splitPhraseList(phraseList = ''): string[] {
  return normalizeSearchText(phraseList)
    .split(/ ?, ?/)
    .filter((phrase) => phrase !== '');
}

function buildIndex<Entry extends PhraseLists>(entries: readonly Entry[]): PhraseIndex<Entry> {
  const index: PhraseIndex<Entry> = { tr: new Map(), en: new Map(), other: new Map() };
  entries.forEach((entry, entryIndex) => {
    for (const language of LANGUAGES) {
      for (const phrase of splitPhraseList(entry[language])) {
        const [firstWords = [], ...followingWords] = phrase.split(' ').map((word) => word.split('|'));
        const tokenCount = followingWords.length + 1;
        for (const firstWord of firstWords) {
          const rank = tokenCount * 100 + firstWord.length - entryIndex / entries.length;
          const phrases = index[language].get(firstWord) ?? [];
          phrases.push({ entry, language, tokenCount, followingWords, rank });
          index[language].set(firstWord, phrases);
        }
      }
    }
  });
  return index;
}

function matchesFollowingWords(
  phrase: Phrase<unknown>,
  tokens: readonly Token[],
  firstIndex: number,
): boolean {
  return phrase.followingWords.every((alternatives, offset) => {
    const stems = STEMMERS[phrase.language](tokens[firstIndex + offset + 1]?.text ?? '');
    return stems.some((stem) => alternatives.includes(stem));
  });
}

/**
 * Returns a function that finds the phrase starting at `tokens[firstIndex]`. The phrase with the most words wins,
 * then the one with the longest first word, then the earliest entry. The index is built on the first call.
 */
export function createPhraseMatcher<Entry extends PhraseLists>(entries: readonly Entry[]) {
  const getIndex = createLazyGetter(() => buildIndex(entries));
  return (tokens: readonly Token[], firstIndex: number): PhraseMatch<Entry> | null => {
    const index = getIndex();
    let bestPhrase: Phrase<Entry> | null = null;
    const word = tokens[firstIndex]?.text ?? '';
    for (const language of LANGUAGES) {
      for (const stem of STEMMERS[language](word)) {
        for (const phrase of index[language].get(stem) ?? []) {
          if (language === 'tr' && phrase.tokenCount > 1 && stem !== word) continue;
          const isBetter: boolean = bestPhrase === null || phrase.rank > bestPhrase.rank;
          if (isBetter && matchesFollowingWords(phrase, tokens, firstIndex)) bestPhrase = phrase;
        }
      }
    }
    return bestPhrase;
  };
}
