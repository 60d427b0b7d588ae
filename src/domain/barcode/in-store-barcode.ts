import { MILLI_PER_UNIT, type Quantity } from '../quantity/quantity';

/** GS1 reserves the EAN-13 prefixes 20 to 29 for codes that shops assign. */
const IN_STORE_PATTERN = /^2\d{12}$/;
/** Prefix and item number, weight in grams, check digit. */
const WEIGHED_GOODS_PATTERN = /^(2[789]\d{5})(\d{5})\d$/;
/** Some scales print the price in the weight field, which is the likelier meaning of a larger value. */
const MAX_PLAUSIBLE_WEIGHT_GRAMS = 5000;

/**
 * Decodes a barcode that a shop assigned, or returns `null` for any other. `itemCode` is the same for
 * two weighings of one item, and `quantity` is a suggestion for the user to confirm.
 */
export function parseInStoreBarcode(barcode: string): { itemCode: string; quantity: Quantity | null } | null {
  if (!IN_STORE_PATTERN.test(barcode)) return null;

  const [, itemCode, weightDigits] = WEIGHED_GOODS_PATTERN.exec(barcode) ?? [];
  // The prefixes 20 to 26 have no common layout, and shortening them could merge different items.
  if (itemCode === undefined) return { itemCode: barcode, quantity: null };

  const weightGrams = Number(weightDigits);
  const isPlausible = weightGrams > 0 && weightGrams <= MAX_PLAUSIBLE_WEIGHT_GRAMS;
  return {
    itemCode,
    quantity: isPlausible ? { amountMilli: weightGrams * MILLI_PER_UNIT, unit: 'g' } : null,
  };
}
