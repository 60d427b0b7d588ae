import { buildExpense, buildExpenseFields, buildItem } from '../../../tests/support/expense-builders';
import { findDuplicateExpense, findReplaceableExpenses } from './find-double-counting';

describe('findDuplicateExpense', () => {
  const identity = { amountKurus: 100_00, receiptTime: '10:15', receiptNumber: '17' };
  const scannedExpense = buildExpense({ ...identity, source: 'receipt' });

  test.each([
    ['equal values', {}],
    ['a misread total', { amountKurus: 180_00 }],
    ['a misread number', { receiptNumber: '11' }],
    ['an unread time and number', { receiptTime: null, receiptNumber: null }],
  ])('recognises a second scan with %s', (_, values) => {
    expect(findDuplicateExpense([scannedExpense], { ...identity, ...values })).toBe(scannedExpense);
  });

  test.each([
    ['total', { receiptTime: '18:40', receiptNumber: '93' }],
    ['number', { amountKurus: 55_00, receiptTime: '18:40' }],
  ])('accepts another receipt that shares only the %s', (_, values) => {
    expect(findDuplicateExpense([scannedExpense], { ...identity, ...values })).toBeNull();
  });

  test('recognises a total that was typed earlier', () => {
    const typedExpense = buildExpense({ amountKurus: 100_00 });
    expect(findDuplicateExpense([typedExpense], identity)).toBe(typedExpense);
  });
});

describe('findReplaceableExpenses', () => {
  const receipt = buildExpenseFields({
    items: [buildItem('dairy', 40_00, 'YOGURT 1KG'), buildItem('snacks', 60_00, 'XQZ')],
  });
  const buildPackageExpense = (note: string, amountKurus: number) =>
    buildExpense({ source: 'package', note, amountKurus });

  test.each([
    ['generic food', buildPackageExpense('Yoğurt', 45_00)],
    ['price', buildPackageExpense('Gofret', 60_00)],
  ])('matches an expense by its %s', (_, expense) => {
    expect(findReplaceableExpenses([expense], receipt).matches).toEqual([expense]);
  });

  test('keeps an unmatched expense as a candidate', () => {
    const expense = buildPackageExpense('Ekmek', 15_00);
    expect(findReplaceableExpenses([expense], receipt)).toEqual({ candidates: [expense], matches: [] });
  });

  test.each([
    ['an unmatched expense above the total', buildPackageExpense('Zeytinyağı', 400_00)],
    ['a typed expense', buildExpense({ amountKurus: 40_00 })],
  ])('never offers %s', (_, expense) => {
    expect(findReplaceableExpenses([expense], receipt).candidates).toEqual([]);
  });
});
