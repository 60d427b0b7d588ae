import { AppState } from 'react-native';
import { clock } from './clock';

const HOUR_MS = 3_600_000;
const listener = jest.fn();
let unsubscribe: () => void;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 23) });
  listener.mockClear();
  unsubscribe = clock.subscribe(listener);
});
afterEach(() => unsubscribe());

test.each([
  [HOUR_MS - 1, 0],
  [HOUR_MS, 1],
  [25 * HOUR_MS, 2],
])('%i ms after 23:00 it has reported %i midnights', (durationMs, expectedCount) => {
  jest.advanceTimersByTime(durationMs);
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('it notifies on foreground and not on background', () => {
  const emitAppState = jest.mocked(AppState.addEventListener).mock.lastCall![1];
  emitAppState('background');
  emitAppState('active');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('unsubscribing cancels the midnight timer', () => {
  unsubscribe();
  jest.advanceTimersByTime(HOUR_MS);
  expect(listener).not.toHaveBeenCalled();
});
