import { classifyProductName } from '../catalogue/classify-product-name';
import { normalizeSearchText } from '../text/normalize-search-text';
import type { ExpenseCategory, ExpenseItem } from './expense';

export type UncategorizedItem = Omit<ExpenseItem, 'category'>;

const MERCHANT_WORDS: [ExpenseCategory, RegExp][] = [
  ['groceries', /market|bakkal/],
  [
    'dining',
    /\b(?:lokanta|restoran|restaurant|[ck]afe|coffee|keba[bp]|doner|pide|kofte|lahmacun|burger|pizza|ocakbasi|meyhane|bistro|corbaci|simit sarayi)/,
  ],
  [
    'other',
    /\b(?:petrol|akaryakit|eczane|hirdavat|nalbur|kirtasiye|tuhafiye|giyim|otopark|bilgisayar|teknosa|waikiki|koton|defacto)/,
  ],
];

/** What a restaurant's cash register prints in place of the dishes. */
const DINING_DEPARTMENT = /^(?:yiyecek|yemek|yemek bedeli)$/;

/** A fuel station prints its dealer's name, which can have any wording. */
const FUEL_NAME = /\b(?:motorin|benzin|kursunsuz|otogaz|lpg|dizel|diesel|v.?power)\b/;

/** Returns the key under which a correction is remembered. It ignores the spacing and look-alikes that OCR varies. */
export function getItemKey(name: string): string {
  return normalizeSearchText(name)
    .replace(/[^a-z\d]/g, '')
    .replace(/[1l]/g, 'i')
    .replaceAll('0', 'o');
}

export function inferReceiptCategory(
  merchantName: string | null,
  items: UncategorizedItem[],
): ExpenseCategory {
  const itemNames = items.map(({ name }) => normalizeSearchText(name));
  if (itemNames.some((name) => FUEL_NAME.test(name))) return 'other';
  const normalizedName = normalizeSearchText(merchantName ?? '');
  const merchantCategory = MERCHANT_WORDS.find(([, pattern]) => pattern.test(normalizedName))?.[0];
  if (merchantCategory) return merchantCategory;
  return itemNames.some((name) => DINING_DEPARTMENT.test(name)) ? 'dining' : 'groceries';
}

function inferItemCategory({ name, kind }: UncategorizedItem): ExpenseCategory {
  if (kind === 'bag') return 'other';
  const category = classifyProductName(name);
  // An unrecognised name, such as a corner shop's `GIDA`, is still part of a shopping trip.
  return category === 'other' ? 'groceries' : category;
}

/** `corrections` holds the user's earlier choices by `getItemKey`. */
export function categorizeItems(
  items: UncategorizedItem[],
  corrections: Map<string, ExpenseCategory>,
): ExpenseItem[] {
  return items.map((item) => {
    const { name, kind, quantity, priceKurus } = item;
    const category =
      kind === 'discount' ? null : (corrections.get(getItemKey(name)) ?? inferItemCategory(item));
    return { name, kind, quantity, priceKurus, category };
  });
}

/** Sets the category of `target` and of the other items with its name. */
export function setItemCategory(
  items: ExpenseItem[],
  target: ExpenseItem,
  category: ExpenseCategory,
): ExpenseItem[] {
  const targetKey = getItemKey(target.name);
  const hasTargetName = (item: ExpenseItem) =>
    targetKey !== '' && item.kind === target.kind && getItemKey(item.name) === targetKey;
  return items.map((item) => (item === target || hasTargetName(item) ? { ...item, category } : item));
}
