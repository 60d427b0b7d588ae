import { splitWords } from '../catalogue/lexicon/split-words';

/** A range of characters in the parsed line. */
export type TextRange = { startOffset: number; endOffset: number };

/** `key` is the folded form that the lexicon uses, or `text` when it has no Latin letter or digit. */
export type Token = TextRange & { text: string; key: string };

/** Maps the leading keys of each name, joined with spaces, to whether they are a complete name. */
export type KnownNameIndex = Map<string, boolean>;

/** Text in parentheses, a separator, or a word, in which a comma between digits is a decimal comma. */
const TOKEN_PATTERN = /\([^()]*\)|[,;]|(?:\d,(?=\d)|[^\s,;()])+/g;
const PUNCTUATION_PATTERN = /^[-–—:.!?=*_]+$/;

export function tokenizeLine(line: string): Token[] {
  return [...line.matchAll(TOKEN_PATTERN)]
    .filter(([text]) => !PUNCTUATION_PATTERN.test(text))
    .map(({ 0: text, index }) => ({
      text,
      key: splitWords(text).join(' ') || text,
      startOffset: index,
      endOffset: index + text.length,
    }));
}

export function joinKeys(tokens: Token[]): string {
  return tokens.map((token) => token.key).join(' ');
}

export function buildKnownNameIndex(knownNames: readonly string[]): KnownNameIndex {
  const index: KnownNameIndex = new Map();
  for (const tokens of knownNames.map(tokenizeLine)) {
    for (let tokenCount = 1; tokenCount <= tokens.length; tokenCount += 1) {
      const prefix = joinKeys(tokens.slice(0, tokenCount));
      index.set(prefix, index.get(prefix) === true || tokenCount === tokens.length);
    }
  }
  return index;
}

/** Returns the token count of the longest known name at `startIndex`, or 0. */
export function countKnownNameTokens(tokens: Token[], startIndex: number, index: KnownNameIndex): number {
  let longestCount = 0;
  for (let tokenCount = 1; startIndex + tokenCount <= tokens.length; tokenCount += 1) {
    const isComplete = index.get(joinKeys(tokens.slice(startIndex, startIndex + tokenCount)));
    if (isComplete === undefined) break;
    if (isComplete) longestCount = tokenCount;
  }
  return longestCount;
}
