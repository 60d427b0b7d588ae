import { getRemainingDelayMs, getRetryDelayMs } from './retry-schedule';

test('the delay doubles with each failure up to one hour', () => {
  expect([0, 1, 2, 3, 50].map(getRetryDelayMs)).toEqual([0, 15_000, 30_000, 60_000, 3_600_000]);
});

test('an attempt is due at once after the clock is set back by a day', () => {
  expect(getRemainingDelayMs(86_400_000, 0)).toBe(0);
});
