import { getUsualAmountMilli } from './usual-amount';

test.each([
  ['no events', [], null],
  ['one outlier', [200, 1000, 250], 250],
  ['an even count', [200, 300], 200],
  ['a changed habit', [50, 50, 50, 50, 200, 200, 200], 200],
])('returns the recent median for %s', (_, amounts, expected) => {
  expect(getUsualAmountMilli(amounts.map((amountMilli) => ({ amountMilli })))).toBe(expected);
});
