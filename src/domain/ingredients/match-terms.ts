import { createPhraseMatcher, type Language } from './create-phrase-matcher';
import { joinSplitWords } from './join-split-words';
import { matchUnknownWord } from './match-unknown-word';
import type { Punctuation, Token } from './tokenize-ingredients';
import { HOMOGRAPH_LANGUAGES } from './vocabulary/look-alikes';
import { VOCABULARY } from './vocabulary/vocabulary';
import type { VocabularyEntry, WordRole } from './vocabulary/vocabulary-entry';

/** A phrase of the vocabulary, or one token outside it. */
export type Term = {
  role: WordRole | Punctuation | 'number' | 'unknownWord';
  entry: VocabularyEntry;
  /** `null` unless the vocabulary has the phrase as it is written. */
  language: Language | null;
  /** The folded first token. */
  text: string;
  startIndex: number;
  endIndex: number;
};

const NAME_ROLES = new Set<Term['role']>(['ingredient', 'plainFood', 'otherWord', 'unknownWord']);

const EMPTY_ENTRY: VocabularyEntry = {};
const ADDITIVE_ENTRY: VocabularyEntry = { role: 'plainFood' };
const NEGATING_SUFFIX_ENTRY: VocabularyEntry = { role: 'negationAfterWord' };
const NEGATING_SUFFIX = /s[iu]z(?:d[iu]r)?$/;

const HOMOGRAPH_CONTEXT_TERM_COUNT = 6;
const MIN_HOMOGRAPH_CONTEXT_RATIO = 1 / 3;

const matchPhrase = createPhraseMatcher(VOCABULARY);

function createTerm(token: Token, entry: VocabularyEntry, language: Language | null): Term {
  const { text, startIndex, endIndex } = token;
  return { role: entry.role ?? 'ingredient', entry, language, text, startIndex, endIndex };
}

function createUnmatchedTerm({ kind, text, startIndex, endIndex }: Token): Term {
  const role = kind === 'word' ? 'unknownWord' : kind;
  return { role, entry: EMPTY_ENTRY, language: null, text, startIndex, endIndex };
}

function readUnlistedWord(token: Token): Term[] {
  if (/^e\d+$/.test(token.text)) return [createTerm(token, ADDITIVE_ENTRY, null)];
  const stem = token.text.replace(NEGATING_SUFFIX, '');
  const stemMatch = stem === token.text ? null : matchPhrase([{ ...token, text: stem }], 0);
  if (stemMatch) {
    return [createTerm(token, stemMatch.entry, 'tr'), createTerm(token, NEGATING_SUFFIX_ENTRY, 'tr')];
  }
  const entries = [...new Set(matchUnknownWord(token.text))];
  return entries.length > 0
    ? entries.map((entry) => createTerm(token, entry, null))
    : [createUnmatchedTerm(token)];
}

/** Latin words of one or two letters and E numbers are the same in many languages. */
export function indicatesLanguage({ role, text }: Term): boolean {
  return text.length > 2 ? !/\d/.test(text) : role === 'unknownWord' && /[^a-z]/.test(text);
}

function isForeignHomograph(term: Term, termIndex: number, terms: readonly Term[]): boolean {
  const language = HOMOGRAPH_LANGUAGES.get(term.text);
  // The foreign meanings are articles, conjunctions and adjectives, which do not end an item.
  const endsItem = (terms[termIndex + 1]?.role ?? 'comma') === 'comma';
  if (!language || endsItem) return false;
  const neighbors = terms
    .slice(
      Math.max(0, termIndex - HOMOGRAPH_CONTEXT_TERM_COUNT),
      termIndex + HOMOGRAPH_CONTEXT_TERM_COUNT + 1,
    )
    .filter((neighbor) => neighbor !== term && indicatesLanguage(neighbor));
  const sameLanguageCount = neighbors.filter((neighbor) => neighbor.language === language).length;
  return sameLanguageCount < neighbors.length * MIN_HOMOGRAPH_CONTEXT_RATIO;
}

export function isName(term: Term | undefined): boolean {
  return term !== undefined && NAME_ROLES.has(term.role);
}

function hasOtherMeaning(term: Term, termIndex: number, terms: readonly Term[]): boolean {
  if (term.entry.isStandaloneOnly) return isName(terms[termIndex - 1]) || isName(terms[termIndex + 1]);
  return isForeignHomograph(term, termIndex, terms);
}

/** Groups `textTokens` into the longest phrases of the vocabulary, from left to right. */
export function matchTerms(textTokens: readonly Token[]): Term[] {
  const tokens = joinSplitWords(textTokens, matchPhrase);
  const terms: Term[] = [];
  let nextTokenIndex = 0;
  tokens.forEach((token, tokenIndex) => {
    if (tokenIndex < nextTokenIndex) return;
    const match = token.kind === 'word' ? matchPhrase(tokens, tokenIndex) : null;
    if (match) {
      nextTokenIndex = tokenIndex + match.tokenCount;
      const term = createTerm(token, match.entry, match.language);
      term.endIndex = (tokens[nextTokenIndex - 1] ?? token).endIndex;
      terms.push(term);
    } else if (token.kind === 'word') {
      terms.push(...readUnlistedWord(token));
    } else {
      terms.push(createUnmatchedTerm(token));
    }
  });
  return terms.map((term, termIndex) =>
    hasOtherMeaning(term, termIndex, terms) ? createUnmatchedTerm({ ...term, kind: 'word' }) : term,
  );
}
