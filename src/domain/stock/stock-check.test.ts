import { distributeAmount, getCheckedAmountMilli } from './stock-check';

function buildPackages(size: number, remainingAmounts: number[]) {
  return remainingAmounts.map((amount, index) => ({
    id: String(index),
    initialMilli: size * 1000,
    remainingMilli: amount * 1000,
    expiry: null,
  }));
}

test.each([
  ['full', 1000, 'ml', [700], 1000],
  ['half', 1000, 'ml', [700], 500],
  ['low', 1000, 'ml', [700], 200],
  ['low', 1000, 'ml', [50], 50],
  ['empty', 1000, 'ml', [700], 0],
  ['unchanged', 1000, 'ml', [700, 1000], 1700],
  ['half', 1000, 'ml', [700, 1000, 1000], 1500],
  ['low', 200, 'ml', Array(12).fill(200), 200],
  ['half', 15, 'pcs', [15], 8],
  ['low', 15, 'pcs', [15], 3],
  ['low', 1, 'pcs', [1, 1, 1], 1],
  ['half', 1, 'pcs', [1], 0.5],
])(
  '"%s" for packages of %d %s holding %j leaves %d',
  (answer, size, unit, remainingAmounts, expectedAmount) => {
    expect(getCheckedAmountMilli(buildPackages(size, remainingAmounts), unit, answer)).toBe(
      expectedAmount * 1000,
    );
  },
);

test('a shortage comes out of the first packages', () => {
  expect(distributeAmount(buildPackages(10, [7, 10, 10]), 15_000)).toEqual([
    { packageId: '0', remainingMilli: 0 },
    { packageId: '1', remainingMilli: 5000 },
    { packageId: '2', remainingMilli: 10_000 },
  ]);
});

test('a surplus goes back into the last packages', () => {
  expect(distributeAmount(buildPackages(10, [1, 8]), 15_000)).toEqual([
    { packageId: '1', remainingMilli: 10_000 },
    { packageId: '0', remainingMilli: 5000 },
  ]);
});
