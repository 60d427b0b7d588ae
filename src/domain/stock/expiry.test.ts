import { getMostUrgentExpiry, isPastUseBy } from './expiry';

const today = '2027-01-08';

test('a use-by date has not passed on the day itself', () => {
  expect(isPastUseBy({ date: today, kind: 'useBy' }, today)).toBe(false);
});

test('an earlier best-before date does not hide a passed use-by date', () => {
  const useBy = { date: '2027-01-07', kind: 'useBy' };
  expect(getMostUrgentExpiry([{ date: '2026-12-01', kind: 'bestBefore' }, useBy, null], today)).toBe(useBy);
});
