import { getNextTimestamp, MIN_TIMESTAMP } from './hybrid-timestamp';

test('uses the clock when it is ahead of the latest timestamp', () => {
  expect(getNextTimestamp(MIN_TIMESTAMP, 255, 'aa')).toBe('0000000000ff-0000-aa');
});

test('increments the counter when the clock has stalled', () => {
  expect(getNextTimestamp('0000000000ff-0000-aa', 255, 'aa')).toBe('0000000000ff-0001-aa');
});

test('follows a timestamp from a device whose clock is ahead', () => {
  expect(getNextTimestamp('0000000000ff-0003-bb', 1, 'aa')).toBe('0000000000ff-0004-aa');
});

test('carries a counter overflow into the milliseconds', () => {
  expect(getNextTimestamp('0000000000ff-ffff-aa', 255, 'aa')).toBe('000000000100-0000-aa');
});
