import { parseQuantity } from '../quantity/parse-quantity';
import { calculatePriceChange, calculateUnitPriceKurus } from './purchase-price';

const buildPrice = (sizeText: string, priceKurus: number) => ({
  date: '2027-01-08',
  priceKurus,
  size: parseQuantity(sizeText)!,
});

test.each([
  ['160 g', 19_99, 124_94],
  ['200 ml', 12_00, 60_00],
  ['30 adet', 150_00, 5_00],
])('%s for %d kuruş has a unit price of %d', (sizeText, priceKurus, expected) => {
  expect(calculateUnitPriceKurus(buildPrice(sizeText, priceKurus))).toBe(expected);
});

test('a smaller package at the same price is a price increase', () => {
  expect(calculatePriceChange(buildPrice('100 g', 20_00), buildPrice('80 g', 20_00))).toBeCloseTo(0.25);
});
