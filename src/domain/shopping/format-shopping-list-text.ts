import { CATEGORIES } from '../product/category';
import { getDisplayAmount } from '../quantity/display-amount';
import type { ShoppingAmount } from './parse-shopping-amount';
import type { ShoppingItemText } from './shopping-item-text';
import { CATEGORY_NAMES, NOTE_LABEL, SHOPPING_LIST_TITLE } from './shopping-list-labels';

/** Under a category heading, a line with this bullet is exactly one item. */
export const SHARED_ITEM_BULLET = '▢';

/** The last one on a line separates the name from the amount. */
export const AMOUNT_SEPARATOR = '—';

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** `1,5 kg`, `2 demet`. Digits are not grouped, because `parseShoppingAmount` would read `1.500 kg` as 1,5 kg. */
export function formatShoppingAmount({ quantity, unitLabel: pieceLabel }: ShoppingAmount): string {
  const { amount, unitLabel } = getDisplayAmount(quantity);
  const label = quantity.unit === 'pcs' ? (pieceLabel ?? unitLabel) : unitLabel;
  return `${String(amount).replace('.', ',')} ${label}`;
}

function formatItem({ name, quantity, unitLabel, note }: ShoppingItemText): string {
  const parts = [SHARED_ITEM_BULLET, collapseWhitespace(name)];
  // A name that contains the separator gets another, so that its end is not read as an amount.
  if (quantity || name.includes(AMOUNT_SEPARATOR)) parts.push(AMOUNT_SEPARATOR);
  if (quantity) parts.push(formatShoppingAmount({ quantity, unitLabel }));
  const line = parts.join(' ');
  return note ? `${line}\n    ${NOTE_LABEL} ${collapseWhitespace(note)}` : line;
}

/** Returns the list as plain text in aisle order. `parseShoppingItems` reads it back to the same items. */
export function formatShoppingListText(items: readonly ShoppingItemText[]): string {
  const sections = CATEGORIES.flatMap((category) => {
    const lines = items.filter((item) => item.category === category).map(formatItem);
    return lines.length === 0 ? [] : [[`${CATEGORY_NAMES[category]}:`, ...lines].join('\n')];
  });
  return [SHOPPING_LIST_TITLE, ...sections].join('\n\n');
}
