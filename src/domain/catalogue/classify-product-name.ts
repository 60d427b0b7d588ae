import type { Category } from '../product/category';
import { analyzeName } from './lexicon/analyze-name';
import { findHeadMatch } from './lexicon/find-head-match';

/** Without a number before it, one of these marks goods that are sold loose. */
const LOOSE_UNIT_WORDS = ['kg', 'demet', 'bag'];

/** A name without any known word is `produce` when it is sold loose, otherwise `other`. */
export function classifyProductName(name: string): Category {
  const analysis = analyzeName(name);
  const head = findHeadMatch(analysis);
  if (head) return head.term.category;
  return analysis.words.some((word) => LOOSE_UNIT_WORDS.includes(word)) ? 'produce' : 'other';
}
