import { findTerm, isNoun, MAX_TERM_WORD_COUNT, type Term } from '../catalogue/lexicon/lexicon';
import { isDescribingWord, isVariantWord } from '../catalogue/lexicon/modifier-words';
import { parseNumberWords } from '../number/number-words';
import { parseShoppingAmount, type ShoppingAmount } from './parse-shopping-amount';
import {
  countKnownNameTokens,
  joinKeys,
  type KnownNameIndex,
  type TextRange,
  type Token,
  tokenizeLine,
} from './parse-shopping-tokens';
import { SEPARATOR_WORDS } from './separator-words';

/** A `noun` can end an item's name. A `word` is a brand, an adjective or unknown. */
type PhraseContent =
  | { kind: 'separator' }
  | { kind: 'note'; note: string }
  | { kind: 'amount'; amount: ShoppingAmount }
  | { kind: 'noun' | 'word'; key: string; term: Term | null };

export type Phrase = PhraseContent & TextRange;

type Reading = { content: PhraseContent; tokenCount: number };

const MAX_AMOUNT_TOKEN_COUNT = 6;
/** Enough for the longest term or amount, and for a term that starts at its last token. */
const LOOKAHEAD_TOKEN_COUNT = MAX_AMOUNT_TOKEN_COUNT + MAX_TERM_WORD_COUNT;

/** A number before one of these is part of the name: `4 numara bebek bezi`, `yarım yağlı peynir`. */
const NUMBER_QUALIFIERS = new Set([
  'numara',
  'no',
  'beden',
  'yagli',
  'katli',
  'tahilli',
  'yas',
  'faktor',
  'cm',
  'watt',
  'liralik',
]);

/** After an amount, these add nothing to it: `yarım kilo da çilek`, `bir kilo kadar elma`. */
const AMOUNT_PARTICLES = ['de', 'da', 'kadar', 'daha'];

/** These keep `süt veya ayran` and `süt ya da ayran` one item. */
const ALTERNATIVE_WORDS = ['veya', 'ya'];

function readSeparator(tokens: Token[]): Reading | null {
  for (const candidate of [tokens.slice(0, 2), tokens.slice(0, 1)]) {
    const key = joinKeys(candidate);
    if (key === 'ya da') return { content: { kind: 'word', key, term: null }, tokenCount: candidate.length };
    if (SEPARATOR_WORDS.has(key)) return { content: { kind: 'separator' }, tokenCount: candidate.length };
  }
  return null;
}

/** Longest first. A compound without its suffix is left out, because in speech `domates salça` is two items. */
function listLeadingTerms(tokens: Token[]): { term: Term; tokenCount: number }[] {
  const terms = [];
  for (let tokenCount = Math.min(MAX_TERM_WORD_COUNT, tokens.length); tokenCount > 0; tokenCount -= 1) {
    const term = findTerm(joinKeys(tokens.slice(0, tokenCount)));
    if (term && term.form !== 'stem') terms.push({ term, tokenCount });
  }
  return terms;
}

function startsCompound(tokens: Token[]): boolean {
  return listLeadingTerms(tokens).some(({ term, tokenCount }) => tokenCount > 1 && isNoun(term));
}

function readName(tokens: Token[]): Reading {
  // Of two overlapping compounds the later wins: `süt mısır gevreği` has no `süt mısır`.
  const { term = null, tokenCount = 1 } =
    listLeadingTerms(tokens).find(
      (match) => match.tokenCount === 1 || !startsCompound(tokens.slice(match.tokenCount - 1)),
    ) ?? {};
  const key = joinKeys(tokens.slice(0, tokenCount));
  const nextKey = tokens[tokenCount]?.key ?? '';
  const isModifier = isVariantWord(key) || isDescribingWord(nextKey) || ALTERNATIVE_WORDS.includes(nextKey);
  return { content: { kind: term && isNoun(term) && !isModifier ? 'noun' : 'word', key, term }, tokenCount };
}

function startsWithNumber({ text, key }: Token): boolean {
  return /^[x×]?[\d¼½¾]|^[x×]$/i.test(text) || parseNumberWords(key) !== null;
}

function readAmount(tokens: Token[]): Reading | null {
  if (!tokens[0] || !startsWithNumber(tokens[0])) return null;
  for (let tokenCount = Math.min(MAX_AMOUNT_TOKEN_COUNT, tokens.length); tokenCount > 0; tokenCount -= 1) {
    const amountTokens = tokens.slice(0, tokenCount);
    const amount = parseShoppingAmount(amountTokens.map((token) => token.text).join(' '));
    // `poşet` in `2 poşet çay` belongs to the name.
    if (!amount || startsCompound(tokens.slice(tokenCount - 1))) continue;
    const nextKey = tokens[tokenCount]?.key ?? '';
    // `yüz` without a unit means face.
    if (NUMBER_QUALIFIERS.has(nextKey) || joinKeys(amountTokens) === 'yuz') return null;
    const particleCount = AMOUNT_PARTICLES.includes(nextKey) ? 1 : 0;
    return { content: { kind: 'amount', amount }, tokenCount: tokenCount + particleCount };
  }
  return null;
}

function isParenthesized(token: Token): boolean {
  return token.text.startsWith('(');
}

/** Returns the longest reading at `index`, and of equally long ones the first that is listed. */
function readPhrase(tokens: Token[], index: number, knownNames: KnownNameIndex): Reading {
  const lookahead = tokens.slice(index, index + LOOKAHEAD_TOKEN_COUNT);
  const noteToken = lookahead.find(isParenthesized);
  const plainTokens = noteToken ? lookahead.slice(0, lookahead.indexOf(noteToken)) : lookahead;
  if (noteToken && plainTokens.length === 0) {
    return { content: { kind: 'note', note: noteToken.text.slice(1, -1).trim() }, tokenCount: 1 };
  }

  const knownTokenCount = countKnownNameTokens(tokens, index, knownNames);
  let longest: Reading = { content: { kind: 'noun', key: '', term: null }, tokenCount: knownTokenCount };
  if (isDescribingWord(tokens[index + knownTokenCount]?.key ?? '')) longest.tokenCount = 0;
  for (const reading of [readSeparator(plainTokens), readAmount(plainTokens), readName(plainTokens)]) {
    if (reading && reading.tokenCount > longest.tokenCount) longest = reading;
  }
  return longest;
}

export function parsePhrases(line: string, knownNames: KnownNameIndex): Phrase[] {
  const tokens = tokenizeLine(line);
  const phrases: Phrase[] = [];
  let index = 0;
  for (let token = tokens[index]; token; token = tokens[index]) {
    const { content, tokenCount } = readPhrase(tokens, index, knownNames);
    index += tokenCount;
    phrases.push({
      ...content,
      startOffset: token.startOffset,
      endOffset: (tokens[index - 1] ?? token).endOffset,
    });
  }
  return phrases;
}
