import { addDays, countDaysBetween, getInstant, getLocalDate } from './local-date';

test('getLocalDate uses the local day, not the UTC day', () => {
  expect(getLocalDate(new Date('2027-02-01T00:30:00+03:00'))).toBe('2027-02-01');
});

test('getInstant returns the local time of day', () => {
  expect(getInstant('2027-01-08', 9, 30)).toEqual(new Date('2027-01-08T09:30:00+03:00'));
});

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
])('addDays(%s, %d) is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('countDaysBetween is negative for an earlier end date', () => {
  expect(countDaysBetween('2027-01-08', '2026-12-31')).toBe(-8);
});
