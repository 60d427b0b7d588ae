import { addMonths, getMonthRange, isLocalMonth } from './local-month';

test.each([
  ['2027-01', -1, '2026-12'],
  ['2026-12', 1, '2027-01'],
  ['2027-01', -25, '2024-12'],
])('addMonths(%s, %d) is %s', (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});

test('the range of February includes a leap day', () => {
  expect(getMonthRange('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

test.each(['', '2027-13', '2027-1', '2027-01-08', 'current'])('"%s" is not a month', (text) => {
  expect(isLocalMonth(text)).toBe(false);
});
