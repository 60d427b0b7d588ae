import * as fc from 'fast-check';
import { buildDiscount, buildItem } from '../../../tests/support/expense-builders';
import { sumPricesKurus } from '../receipt/receipt';
import { EXPENSE_CATEGORIES, type ExpenseFields, type ExpenseItem } from './expense';
import { splitExpense, sumAmountsKurus } from './split-expense';

function splitItems(items: ExpenseItem[], values: Partial<ExpenseFields> = {}) {
  const parts = splitExpense({ amountKurus: sumPricesKurus(items), category: 'groceries', items, ...values });
  return Object.fromEntries(parts.map(({ category, amountKurus }) => [category, amountKurus]));
}

test('items that add up to the amount are summed by category', () => {
  expect(splitItems([buildItem('dairy', 100), buildItem('meat', 500), buildItem('dairy', 50)])).toEqual({
    dairy: 150,
    meat: 500,
  });
});

test('an amount that differs from the items by one kuruş is not split', () => {
  expect(splitItems([buildItem('dairy', 100)], { amountKurus: 101 })).toEqual({ groceries: 101 });
});

test('a restaurant bill is not split', () => {
  expect(splitItems([buildItem('dairy', 100)], { category: 'dining' })).toEqual({ dining: 100 });
});

test('a discount reduces the item above it', () => {
  expect(splitItems([buildItem('dairy', 100), buildDiscount(-30), buildItem('meat', 500)])).toEqual({
    dairy: 70,
    meat: 500,
  });
});

test('an item that a discount makes free leaves no category', () => {
  expect(splitItems([buildItem('meat', 500), buildItem('dairy', 100), buildDiscount(-100)])).toEqual({
    meat: 500,
  });
});

test('a discount larger than the item above it is spread in proportion', () => {
  expect(splitItems([buildItem('meat', 900), buildItem('dairy', 100), buildDiscount(-200)])).toEqual({
    meat: 720,
    dairy: 80,
  });
});

test('a discount that names the basket is spread in proportion', () => {
  expect(
    splitItems([buildItem('meat', 900), buildItem('dairy', 100), buildDiscount(-50, 'SEPET İNDİRİMİ')]),
  ).toEqual({ meat: 855, dairy: 95 });
});

test('the parts are positive integers that add up to the amount, whether or not it was edited', () => {
  const itemArbitrary = fc.oneof(
    fc
      .tuple(fc.constantFrom(...EXPENSE_CATEGORIES), fc.integer({ min: 1, max: 1e8 }))
      .map((values) => buildItem(...values)),
    fc.integer({ min: -1e7, max: -1 }).map((priceKurus) => buildDiscount(priceKurus)),
  );
  fc.assert(
    fc.property(
      fc.array(itemArbitrary, { minLength: 1, maxLength: 30 }),
      fc.constantFrom(0, 1, -500),
      (items, editKurus) => {
        const amountKurus = sumPricesKurus(items) + editKurus;
        fc.pre(amountKurus > 0);
        const parts = splitExpense({ amountKurus, category: 'groceries', items });
        expect(sumAmountsKurus(parts)).toBe(amountKurus);
        expect(parts.every((part) => Number.isInteger(part.amountKurus) && part.amountKurus > 0)).toBe(true);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
