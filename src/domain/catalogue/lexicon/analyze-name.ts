import { getUnitSize } from '../../quantity/unit-words';
import { expandAbbreviations } from './abbreviations';
import { findTerm, MAX_TERM_WORD_COUNT, type Term } from './lexicon';
import { isDescribingWord } from './modifier-words';
import { repairReceiptWords } from './repair-receipt-words';
import { splitWords } from './split-words';

/** `term` spans the words from `startIndex` up to, but not including, `endIndex`. */
export type TermMatch = { term: Term; startIndex: number; endIndex: number };

export type NameAnalysis = { words: string[]; matches: TermMatch[] };

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

/** Removes the unit of a size. A unit without a number stays, because `Kg` alone marks loose produce. */
function removeSizeUnits(words: string[]): string[] {
  return words.filter((word, index) => !(getUnitSize(word) && isNumber(words[index - 1] ?? '')));
}

function findLongestMatch(words: string[], endIndex: number): TermMatch | null {
  for (let startIndex = Math.max(endIndex - MAX_TERM_WORD_COUNT, 0); startIndex < endIndex; startIndex += 1) {
    const term = findTerm(words.slice(startIndex, endIndex).join(' '));
    if (term) return { term, startIndex, endIndex };
  }
  return null;
}

/** Finds the known terms of a product name, from right to left, because a Turkish compound ends with its head. */
export function analyzeName(name: string): NameAnalysis {
  const isReceiptLine = name === name.toUpperCase();
  const expandedWords = expandAbbreviations(removeSizeUnits(splitWords(name)), {
    canBeTruncated: isReceiptLine,
  });
  const words = isReceiptLine ? repairReceiptWords(expandedWords) : expandedWords;
  const matches: TermMatch[] = [];
  let endIndex = words.length;
  while (endIndex > 0) {
    const match = findLongestMatch(words, endIndex);
    if (match && (match.term.role === 'override' || !isDescribingWord(words[endIndex] ?? '')))
      matches.push(match);
    endIndex = match?.startIndex ?? endIndex - 1;
  }
  return { words, matches: matches.reverse() };
}
