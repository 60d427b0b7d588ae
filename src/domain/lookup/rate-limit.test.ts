import { reserveRequest } from './rate-limit';

const FIFTEEN_REQUESTS = Array.from({ length: 15 }, (_, index) => 1_000_000 + index * 1000);

test('allows the 15th request of a minute', () => {
  expect(reserveRequest(FIFTEEN_REQUESTS.slice(0, 14), 1_020_000)).toHaveLength(15);
});

test('refuses the 16th request of a minute', () => {
  expect(reserveRequest(FIFTEEN_REQUESTS, 1_060_000)).toBeNull();
});

test('allows a request once the oldest one is over a minute old', () => {
  expect(reserveRequest(FIFTEEN_REQUESTS, 1_060_001)).toEqual([...FIFTEEN_REQUESTS.slice(1), 1_060_001]);
});

test('allows a request after the clock was set back', () => {
  expect(reserveRequest(FIFTEEN_REQUESTS, 5000)).toEqual([5000]);
});
