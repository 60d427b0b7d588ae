import { MILLI_PER_UNIT, type Quantity } from '../quantity/quantity';

const GRAMS_PER_KILOGRAM = 1000;
/** Some registers print the weight with two decimals but charge for three. */
const MAX_WEIGHT_ROUNDING_KILOGRAMS = 0.005;

const UNIT = 'k[g9qa]|lt?|litre|ad(?:e?t)?|pkt?|paket';
/** `2 ad X 53.00`, `0,320 KG X 34,95 TL/KG`, `3X1,00`, and `1 Adet 28,50` in the columns of an invoice. */
const UNIT_PRICING = new RegExp(
  String.raw`(?<![^ (])(?<count>\d{1,3}(?:[.,] ?\d{1,3})?)(?:(?<=[.,]\d\d)[^\d ])?? {0,2}` +
    String.raw`(?:(?<unit>${UNIT})\.? {0,2}(?<sign>[x×%*])?|[x×]) {0,2}` +
    String.raw`(?<lira>\d{1,3}[.,]\d{3}|\d{1,5})[.,] ?(?<kurus>\d\d)\d?(?![\d.,])(?: ?TL(?: ?/ ?[a-z]{1,4})?)?\)?`,
  'i',
);
const SIZE_UNIT = /^ ?(?:[cm]?l|k?g)/i;
const UNIT_PRICING_MARK = /TL ?\/ ?[a-z]{2}|^\S{1,6} ?(?:k[g9]|lt|ad(?:et)?) ?[x×](?![a-z])/i;

export type UnitPricing = { quantity: Quantity; unitPriceKurus: number; totalKurus: number };

function createQuantity(count: number, unit: string): Quantity {
  const amountMilli = Math.round(count * GRAMS_PER_KILOGRAM) * MILLI_PER_UNIT;
  if (/^l/i.test(unit)) return { amountMilli, unit: 'ml' };
  if (/^k/i.test(unit) || !Number.isInteger(count)) return { amountMilli, unit: 'g' };
  return { amountMilli: count * MILLI_PER_UNIT, unit: 'pcs' };
}

/** Returns the quantity and unit price in `rowText`, and the text without them. */
export function findUnitPricing(rowText: string): { unitPricing: UnitPricing; remainingText: string } | null {
  const match = UNIT_PRICING.exec(rowText);
  if (!match) return null;
  const { count = '', unit = '', sign, lira = '', kurus = '' } = match.groups ?? {};
  const textBefore = rowText.slice(0, match.index);
  const textAfter = rowText.slice(match.index + match[0].length);

  // In `UN 5 KG %1.00 *62,50`, `UN 5 KG *62,50` and `SU 6X1,50 LT *62,50`, the size is part of the name.
  const hasName = /[a-z]{2}/i.test(textBefore);
  const hasRowTotal = /\d[.,] ?\d\d/.test(textAfter);
  if (hasName && (sign === '%' || !hasRowTotal || SIZE_UNIT.test(textAfter))) return null;

  const unitCount = Number(count.replace(/[.,] ?/, '.'));
  const unitPriceKurus = Number(lira.replace(/\D/g, '') + kurus);
  if (unitCount === 0) return null;
  return {
    unitPricing: {
      quantity: createQuantity(unitCount, unit),
      unitPriceKurus,
      totalKurus: Math.round(unitCount * unitPriceKurus),
    },
    remainingText: `${textBefore}  ${textAfter}`.trim(),
  };
}

/** Recognizes a quantity row by its unit when its figures are illegible, so that it is not read as an item. */
export function hasUnitPricingMark(rowText: string): boolean {
  return UNIT_PRICING_MARK.test(rowText);
}

export function matchesPrice(
  { quantity, unitPriceKurus, totalKurus }: UnitPricing,
  priceKurus: number | null,
): boolean {
  const toleranceKurus = quantity.unit === 'pcs' ? 0 : 1 + unitPriceKurus * MAX_WEIGHT_ROUNDING_KILOGRAMS;
  return priceKurus !== null && Math.abs(totalKurus - Math.abs(priceKurus)) <= toleranceKurus;
}
