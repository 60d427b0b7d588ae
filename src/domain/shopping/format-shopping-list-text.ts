import { CATEGORIES } from '../product/category';
import { MILLI_PER_UNIT } from '../quantity/quantity';
import type { ShoppingAmount } from './parse-shopping-amount';
import type { ShoppingItemText } from './shopping-item-text';
import { CATEGORY_NAMES, NOTE_LABEL, SHOPPING_LIST_TITLE } from './shopping-list-labels';

/** Under a category heading, a line with this bullet is exactly one item. */
export const SHARED_ITEM_BULLET = '▢';

/** The last one on a line separates the name from the amount. */
export const AMOUNT_SEPARATOR = '—';

const MILLI_PER_LARGE_UNIT = 1000 * MILLI_PER_UNIT;

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Digits are not grouped, because `1.500 kg` would be read back as 1,5 kg. */
function formatDecimal(value: number): string {
  return String(value).replace('.', ',');
}

/** `1,5 kg`, `2 demet`. `parseShoppingAmount` reads it back. */
export function formatShoppingAmount({ quantity: { amountMilli, unit }, unitLabel }: ShoppingAmount): string {
  if (unit === 'pcs') return `${formatDecimal(amountMilli / MILLI_PER_UNIT)} ${unitLabel ?? 'adet'}`;
  if (amountMilli < MILLI_PER_LARGE_UNIT || amountMilli % MILLI_PER_UNIT !== 0) {
    return `${formatDecimal(amountMilli / MILLI_PER_UNIT)} ${unit}`;
  }
  return `${formatDecimal(amountMilli / MILLI_PER_LARGE_UNIT)} ${unit === 'g' ? 'kg' : 'L'}`;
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
