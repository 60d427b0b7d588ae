import type { PhraseMatch } from './create-phrase-matcher';
import { listTurkishStems } from './list-stems';
import type { Token } from './tokenize-ingredients';
import { HOMOGRAPH_LANGUAGES } from './vocabulary/look-alikes';
import type { VocabularyEntry } from './vocabulary/vocabulary-entry';

type MatchPhrase = (tokens: readonly Token[], firstIndex: number) => PhraseMatch<VocabularyEntry> | null;

/** `f1st1ğ1` has six parts. */
const MAX_PART_COUNT = 6;
const MIN_WORD_LENGTH = 3;
const LETTER_BY_DIGIT: Record<string, string> = { 0: 'o', 1: 'i', 5: 's', 9: 'g' };

function isWordPart(token: Token | undefined): token is Token {
  return token?.kind === 'word' || (token?.kind === 'number' && token.text in LETTER_BY_DIGIT);
}

/** Returns the tokens from `firstIndex` on that can be one word: at most one gap separates them. */
function listParts(tokens: readonly Token[], firstIndex: number): Token[] {
  const parts: Token[] = [];
  let gapCount = 0;
  for (const token of tokens.slice(firstIndex, firstIndex + MAX_PART_COUNT)) {
    const previousPart = parts.at(-1);
    const hasGap = previousPart !== undefined && previousPart.endIndex < token.startIndex;
    // A digit beside a gap is a number.
    const isSeparateNumber = hasGap && (token.kind === 'number' || previousPart.kind === 'number');
    gapCount += Number(hasGap);
    if (!isWordPart(token) || isSeparateNumber || gapCount > 1) break;
    parts.push(token);
  }
  return parts;
}

/** A `1` can be an i or an l. */
function listSpellings(parts: readonly Token[]): string[] {
  const text = parts.map((part) => part.text).join('');
  const variants = text.includes('1') ? [text, text.replace('1', 'l')] : [text];
  return variants.map((variant) => variant.replace(/\d/g, (digit) => LETTER_BY_DIGIT[digit] ?? digit));
}

function isEvidence({ entry, language }: PhraseMatch<VocabularyEntry>): boolean {
  return language !== 'other' && (entry.substances ?? entry.usualSubstances) !== undefined;
}

/** Two unrelated words can spell a form of a stem as short as `et` or `un`. */
function isDistinctive(word: string): boolean {
  return (
    word.length >= MIN_WORD_LENGTH && !listTurkishStems(word).some((stem) => HOMOGRAPH_LANGUAGES.has(stem))
  );
}

function findSplitWord(tokens: readonly Token[], firstIndex: number, matchPhrase: MatchPhrase): Token | null {
  const parts = listParts(tokens, firstIndex);
  for (let partCount = parts.length; partCount >= 2; partCount -= 1) {
    const range = { startIndex: parts[0]?.startIndex ?? 0, endIndex: parts[partCount - 1]?.endIndex ?? 0 };
    const nextTokens = tokens.slice(firstIndex + partCount, firstIndex + partCount + 1);
    for (const text of listSpellings(parts.slice(0, partCount))) {
      const word: Token = { kind: 'word', text, ...range };
      const match = matchPhrase([word, ...nextTokens], 0);
      if (!match || !isEvidence(match) || !isDistinctive(text)) continue;
      // A first part that is complete must not absorb the next word as its suffix: `süt un`.
      if (match.entry !== matchPhrase(parts.slice(0, 1), 0)?.entry) return word;
    }
  }
  return null;
}

/**
 * Rejoins the name of a substance that a line break, a space or a misread letter has split: `su-sam`, `s0ya`.
 * Its parts can pass for harmless words, so the list would otherwise count as verified without that substance.
 */
export function joinSplitWords(tokens: readonly Token[], matchPhrase: MatchPhrase): Token[] {
  const joinedTokens: Token[] = [];
  tokens.forEach((token, index) => {
    const isJoined = token.startIndex < (joinedTokens.at(-1)?.endIndex ?? 0);
    if (!isJoined) joinedTokens.push(findSplitWord(tokens, index, matchPhrase) ?? token);
  });
  return joinedTokens;
}
