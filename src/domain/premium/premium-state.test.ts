import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import {
  applyPremiumEvent,
  getPremiumStatus,
  getRemainingTrialDayCount,
  INITIAL_PREMIUM_STATE,
  type PremiumEvent,
  type PremiumStatus,
} from './premium-state';

type TimedEvent = [event: PremiumEvent, day: number];

const START_TIME_MS = Date.UTC(2027, 0, 8);

function applyEvents(...events: TimedEvent[]) {
  return events.reduce(
    (state, [event, day]) =>
      applyPremiumEvent(state, event, new Date(START_TIME_MS + day * millisecondsInDay)),
    INITIAL_PREMIUM_STATE,
  );
}

const getStatusAfter = (...events: TimedEvent[]) => getPremiumStatus(applyEvents(...events));

/** The events that lead to each state on day 0. */
const HISTORIES = {
  none: [],
  trial: [['trialStarted', 0]],
  active: [['subscribed', 0]],
  expiredTrial: [
    ['trialStarted', -7],
    ['timePassed', 0],
  ],
  expiredSubscription: [
    ['subscribed', 0],
    ['notSubscribed', 0],
  ],
} satisfies Record<string, TimedEvent[]>;

test.each<[keyof typeof HISTORIES, ...TimedEvent, PremiumStatus]>([
  ['none', 'timePassed', 30, 'none'],
  ['none', 'trialStarted', 0, 'trial'],
  ['none', 'subscribed', 0, 'active'],
  ['none', 'notSubscribed', 0, 'none'],
  ['none', 'unreachable', 30, 'none'],
  ['trial', 'timePassed', 6.999, 'trial'],
  ['trial', 'timePassed', 7, 'expired'],
  ['trial', 'trialStarted', 1, 'trial'],
  ['trial', 'subscribed', 1, 'active'],
  ['trial', 'notSubscribed', 1, 'trial'],
  ['trial', 'unreachable', 6, 'trial'],
  ['active', 'timePassed', 30, 'active'],
  ['active', 'trialStarted', 0, 'active'],
  ['active', 'subscribed', 30, 'active'],
  ['active', 'notSubscribed', 0, 'expired'],
  ['active', 'unreachable', 2.999, 'active'],
  ['active', 'unreachable', 3, 'expired'],
  ['expiredTrial', 'timePassed', 1, 'expired'],
  ['expiredTrial', 'trialStarted', 1, 'expired'],
  ['expiredTrial', 'subscribed', 1, 'active'],
  ['expiredTrial', 'notSubscribed', 1, 'expired'],
  ['expiredTrial', 'unreachable', 1, 'expired'],
  ['expiredSubscription', 'timePassed', 1, 'expired'],
  ['expiredSubscription', 'trialStarted', 1, 'expired'],
  ['expiredSubscription', 'subscribed', 1, 'active'],
  ['expiredSubscription', 'notSubscribed', 1, 'expired'],
  ['expiredSubscription', 'unreachable', 1, 'expired'],
])('from %s, %s on day %d leads to %s', (stateName, event, day, expectedStatus) => {
  expect(getStatusAfter(...HISTORIES[stateName], [event, day])).toBe(expectedStatus);
});

test('starting the trial again does not reset it', () => {
  expect(getStatusAfter(['trialStarted', 0], ['trialStarted', 6], ['timePassed', 7])).toBe('expired');
});

test('a subscription refunded during the trial leaves the rest of the trial', () => {
  expect(getStatusAfter(['trialStarted', 0], ['subscribed', 1], ['notSubscribed', 2])).toBe('trial');
});

test('each confirmation by the store restarts the grace period', () => {
  expect(getStatusAfter(['subscribed', 0], ['subscribed', 2], ['unreachable', 4])).toBe('active');
});

test('an unreachable store does not restart the grace period', () => {
  expect(getStatusAfter(['subscribed', 0], ['unreachable', 2], ['unreachable', 3])).toBe('expired');
});

test.each([
  [0, 7],
  [0.5, 7],
  [1, 6],
  [6.9, 1],
  [8, 0],
])('on day %d of the trial %d days remain', (day, expectedDayCount) => {
  expect(getRemainingTrialDayCount(applyEvents(['trialStarted', 0], ['timePassed', day]))).toBe(
    expectedDayCount,
  );
});

describe('a clock that is set back', () => {
  test('does not revive an expired trial', () => {
    expect(getStatusAfter(['trialStarted', 0], ['timePassed', 8], ['timePassed', 1])).toBe('expired');
  });

  test('does not pause the trial', () => {
    expect(
      getStatusAfter(['trialStarted', 0], ['timePassed', 5], ['timePassed', -100], ['timePassed', -98]),
    ).toBe('expired');
  });

  test('does not pause the grace period', () => {
    expect(
      getStatusAfter(['subscribed', 0], ['unreachable', 2], ['unreachable', -100], ['unreachable', -99]),
    ).toBe('expired');
  });

  test('never adds time to the trial', () => {
    const dayArbitrary = fc.integer({ min: -6, max: 6 });
    fc.assert(
      fc.property(fc.array(dayArbitrary, { maxLength: 4 }), dayArbitrary, (days, nextDay) => {
        const events: TimedEvent[] = [
          ['trialStarted', 0],
          ...days.map((day): TimedEvent => ['timePassed', day]),
        ];

        expect(applyEvents(...events, ['timePassed', nextDay]).trialRemainingMs).toBeLessThanOrEqual(
          applyEvents(...events).trialRemainingMs!,
        );
      }),
    );
  });
});
