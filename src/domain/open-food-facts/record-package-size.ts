import { MAX_AMOUNT_MILLI, parseQuantity } from '../quantity/parse-quantity';
import { MILLI_PER_UNIT, type Quantity } from '../quantity/quantity';
import { normalizeSearchText } from '../text/normalize-search-text';
import type { ProductFields } from './product-fields';

const VOLUME_UNIT_PATTERN = /\d ?(?:[mcd]?l(?:t|tr|e)?(?![a-z])|cc|(?:mill?i)?lit[er]|fl\.? ?oz|м?л|مل|لتر)/;
/** `6 x 200 ml` has four words. */
const SIZE_WORD_COUNTS = [4, 3, 2, 1];

/** In `30'lu M 53-62 g` only the count is certain: the service reads the weight of one egg as the total. */
function parseLeadingPieceCount(quantityText: string): Quantity | null {
  const words = quantityText.split(' ', 2);
  const size = parseQuantity(words.join(' ')) ?? parseQuantity(words[0] ?? '');
  return size?.unit === 'pcs' && size.amountMilli > MILLI_PER_UNIT ? size : null;
}

/** `product_quantity` is the total in grams or millilitres, and its unit field is often absent. */
function parseNumericSize(fields: ProductFields): Quantity | null {
  const isVolume = fields.product_quantity_unit
    ? fields.product_quantity_unit === 'ml'
    : VOLUME_UNIT_PATTERN.test(normalizeSearchText(fields.quantity));
  const unit = isVolume ? 'ml' : 'g';
  const amountMilli = Math.round((fields.product_quantity ?? 0) * MILLI_PER_UNIT);
  return amountMilli > 0 && amountMilli <= MAX_AMOUNT_MILLI[unit] ? { amountMilli, unit } : null;
}

/** Only the end of `name` is read, because an amount elsewhere can be a claim: `20 g Protein Bar`. */
function parseTrailingSize(name: string): Quantity | null {
  // Milligrams are the dose of a supplement.
  if (/mg$/i.test(name)) return null;

  const words = name.split(' ');
  const sizes = SIZE_WORD_COUNTS.map((wordCount) => words.slice(-wordCount).join(' '))
    // A number word belongs to the name (`Altın Üçlü`), and so does the 2 of `Devam Sütü 2 400 g`.
    .filter((sizeText) => /^\d/.test(sizeText) && !/^\d+ \d/.test(sizeText))
    .map(parseQuantity);
  return sizes.find(Boolean) ?? null;
}

/** The `quantity` text comes first, because the service does not know `adet` or Turkish digit grouping. */
export function parsePackageSize(fields: ProductFields, name: string | null): Quantity | null {
  return (
    parseQuantity(fields.quantity) ??
    parseLeadingPieceCount(fields.quantity) ??
    parseNumericSize(fields) ??
    parseTrailingSize(name ?? '')
  );
}
