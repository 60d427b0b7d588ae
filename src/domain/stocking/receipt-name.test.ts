import { findPrintedSize } from './receipt-name';

test.each([
  ['AYRAN1,5LT', { amountMilli: 1_500_000, unit: 'ml' }],
  ['SU 0,5 L', { amountMilli: 500_000, unit: 'ml' }],
  ['TON BALIGI 3*80G', { amountMilli: 240_000, unit: 'g' }],
  ['IRMIK 5OO GR', { amountMilli: 500_000, unit: 'g' }],
  ['S0G.HALKASI 400G', { amountMilli: 400_000, unit: 'g' }],
  ["PECETE 1OO'LU", { amountMilli: 100_000, unit: 'pcs' }],
  ['BAHARAT 7 GUL', null],
])('the size in "%s" is %j', (name, expectedSize) => {
  expect(findPrintedSize(name)).toEqual(expectedSize);
});
