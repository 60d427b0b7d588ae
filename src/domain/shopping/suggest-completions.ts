import { MAX_NAME_LENGTH } from '../limits';
import type { ProductSuggestion } from '../product/suggest-products';
import { normalizeSearchText } from '../text/normalize-search-text';
import { parseShoppingItems } from './parse-shopping-items';
import { createTextDraft, type ShoppingItemDraft } from './shopping-item';

const SUGGESTION_COUNT = 6;
const MAX_COMPLETED_WORD_COUNT = 4;

/** `precedingText` is the input before the words that the suggestion completes. */
export type Completion = ProductSuggestion & { precedingText: string };

/** Completes the longest run of last words that begins a name: `2 kilo beyaz pe` gives `Beyaz peynir`. */
export function suggestCompletions(
  text: string,
  suggestProducts: (text: string, limit: number) => ProductSuggestion[],
): Completion[] {
  if (text.length > MAX_NAME_LENGTH || text.includes('\n')) return [];
  const clauseOffset = text.lastIndexOf(',') + 1;
  const words = text.slice(clauseOffset).trimEnd().split(' ');

  for (let index = Math.max(words.length - MAX_COMPLETED_WORD_COUNT, 0); index < words.length; index += 1) {
    // A name starts with a letter. An amount such as `2` must stay in `precedingText`.
    if (!/^\p{L}/u.test(words[index] ?? '')) continue;
    const suggestions = suggestProducts(words.slice(index).join(' '), SUGGESTION_COUNT);
    const precedingText = text.slice(0, clauseOffset) + words.slice(0, index).join(' ');
    if (suggestions.length > 0) return suggestions.map((suggestion) => ({ ...suggestion, precedingText }));
  }
  return [];
}

/** Returns every item of the completed input, so that choosing a suggestion discards nothing that was typed. */
export function createCompletedDrafts({
  precedingText,
  productId,
  name,
  category,
}: Completion): ShoppingItemDraft[] {
  const items =
    precedingText.trim() === ''
      ? [{ name, category, quantity: null, unitLabel: null, note: null }]
      : parseShoppingItems(`${precedingText} ${name}`, [name]);
  return items
    .map(createTextDraft)
    .map((draft) =>
      normalizeSearchText(draft.name) === normalizeSearchText(name)
        ? { ...draft, productId: productId ?? draft.productId, category }
        : draft,
    );
}
