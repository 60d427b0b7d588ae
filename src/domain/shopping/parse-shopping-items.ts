import { classifyProductName } from '../catalogue/classify-product-name';
import { findGenericFoodByName } from '../catalogue/generic-foods';
import { matchGenericFood } from '../catalogue/match-generic-food';
import { CATEGORIES, type Category } from '../product/category';
import { AMOUNT_SEPARATOR, collapseWhitespace, SHARED_ITEM_BULLET } from './format-shopping-list-text';
import { parseShoppingAmount } from './parse-shopping-amount';
import { parseShoppingLine } from './parse-shopping-line';
import { buildKnownNameIndex, type KnownNameIndex } from './parse-shopping-tokens';
import type { ShoppingItemText } from './shopping-item-text';
import { CATEGORY_NAMES, NOTE_LABEL, SHOPPING_LIST_TITLE } from './shopping-list-labels';

export type ParsedShoppingItem = ShoppingItemText & { genericFoodId: string | null };

const LINE_BREAK_PATTERN = /[\n\r\u2028\u2029]/;

/** A bullet, then a number such as `1.` or `2)`, then a check box; each is optional. `1.5 kg` has no numbering. */
const LIST_MARKER_PATTERN =
  /^(?:[-–—*+>•·‣◦○●▪▫■□▢☐☑☒✓✔✅⬜]\uFE0F? ?)?(?:\d{1,3}[.)-](?!\d) ?)?(?:\[[ xX]?\] ?|[☐☑☒] ?)?/;

const CATEGORIES_BY_HEADING = new Map(
  CATEGORIES.map((category) => [`${CATEGORY_NAMES[category]}:`, category]),
);

/** A messenger puts the time and the sender before the title of a copied message. */
function isHeading(line: string): boolean {
  if (line === SHOPPING_LIST_TITLE || line.endsWith(`: ${SHOPPING_LIST_TITLE}`)) return true;
  return /^[^\d,]+:$/.test(line) && findGenericFoodByName(line.slice(0, -1)) === null;
}

function parseSharedLine(line: string, category: Category): ShoppingItemText {
  const text = line.slice(SHARED_ITEM_BULLET.length).trim();
  const itemWithoutAmount = { name: text, quantity: null, unitLabel: null, note: null, category };
  const separatorOffset = text.lastIndexOf(AMOUNT_SEPARATOR);
  if (separatorOffset <= 0) return itemWithoutAmount;

  const amountText = text.slice(separatorOffset + AMOUNT_SEPARATOR.length);
  const amount = parseShoppingAmount(amountText);
  if (!amount && amountText !== '') return itemWithoutAmount;
  return { ...itemWithoutAmount, name: text.slice(0, separatorOffset).trim(), ...amount };
}

function parseFreeLine(line: string, knownNames: KnownNameIndex): ShoppingItemText[] {
  const text = line.replace(LIST_MARKER_PATTERN, '');
  if (isHeading(text)) return [];
  return parseShoppingLine(text, knownNames).map((item) => ({
    ...item,
    category: classifyProductName(item.name),
  }));
}

/**
 * Reads the items of typed, spoken or pasted `text`, in time linear in its length.
 * `knownNames` are the household's own product names, which are never split.
 */
export function parseShoppingItems(text: string, knownNames: readonly string[] = []): ParsedShoppingItem[] {
  const knownNameIndex = buildKnownNameIndex(knownNames);
  const items: ShoppingItemText[] = [];
  let headingCategory: Category | undefined;
  for (const line of text.split(LINE_BREAK_PATTERN).map(collapseWhitespace)) {
    const previousItem = items.at(-1);
    if (CATEGORIES_BY_HEADING.has(line)) {
      headingCategory = CATEGORIES_BY_HEADING.get(line);
    } else if (headingCategory && line.startsWith(`${SHARED_ITEM_BULLET} `)) {
      items.push(parseSharedLine(line, headingCategory));
    } else if (previousItem?.note === null && line.startsWith(NOTE_LABEL)) {
      previousItem.note = line.slice(NOTE_LABEL.length).trim() || null;
    } else {
      for (const item of parseFreeLine(line, knownNameIndex)) items.push(item);
    }
  }
  return items.map((item) => ({ ...item, genericFoodId: matchGenericFood(item.name)?.id ?? null }));
}
