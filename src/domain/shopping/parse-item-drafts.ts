import { MAX_NAME_LENGTH, MAX_PASTED_ITEM_COUNT } from '../limits';
import { normalizeSearchText } from '../text/normalize-search-text';
import type { ParseResult } from '../text/parse-result';
import { parseShoppingItems } from './parse-shopping-items';
import { createTextDraft, type ShoppingItemDraft } from './shopping-item';

/** Longer text is refused before it is parsed. It allows a name and a note of full length for each item. */
const MAX_TEXT_LENGTH = MAX_PASTED_ITEM_COUNT * MAX_NAME_LENGTH * 3;
/** Parsing time grows with the word count, which short words would make far larger than that of any list. */
const MAX_WORD_COUNT = MAX_PASTED_ITEM_COUNT * 16;

/** Reads typed, spoken or pasted `text`, and refuses all of it when it exceeds a limit. */
export function parseItemDrafts(
  text: string,
  knownNames: readonly string[] = [],
): ParseResult<ShoppingItemDraft[], 'noItem' | 'tooManyItems' | 'nameTooLong'> {
  if (text.length > MAX_TEXT_LENGTH || text.split(/[\s,;()]+/).length > MAX_WORD_COUNT)
    return { isValid: false, cause: 'tooManyItems' };
  const items = parseShoppingItems(text, knownNames).filter(({ name }) => normalizeSearchText(name) !== '');
  if (items.length === 0) return { isValid: false, cause: 'noItem' };
  if (items.length > MAX_PASTED_ITEM_COUNT) return { isValid: false, cause: 'tooManyItems' };
  if (items.some(({ name }) => name.length > MAX_NAME_LENGTH))
    return { isValid: false, cause: 'nameTooLong' };
  return { isValid: true, value: items.map(createTextDraft) };
}
