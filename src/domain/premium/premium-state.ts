import { millisecondsInDay } from 'date-fns/constants';

export const TRIAL_DAY_COUNT = 7;
const GRACE_PERIOD_MS = 3 * millisecondsInDay;

export type PremiumStatus = 'none' | 'trial' | 'active' | 'expired';

/** `unreachable` says nothing about the subscription. */
export type SubscriptionStatus = 'subscribed' | 'notSubscribed' | 'unreachable';

/** Holds remaining durations and no deadlines, because setting the clock back would postpone a deadline. */
export type PremiumState = {
  /** The clock at the latest event. */
  latestTimeMs: number;
  /** `null` until the trial starts. */
  trialRemainingMs: number | null;
  subscription: 'none' | 'active' | 'ended';
  /** How much longer an active subscription outlasts an unreachable store. */
  graceRemainingMs: number;
};

export type PremiumEvent = 'timePassed' | 'trialStarted' | SubscriptionStatus;

export const INITIAL_PREMIUM_STATE: PremiumState = {
  latestTimeMs: 0,
  trialRemainingMs: null,
  subscription: 'none',
  graceRemainingMs: 0,
};

export function getPremiumStatus({ subscription, trialRemainingMs }: PremiumState): PremiumStatus {
  if (subscription === 'active') return 'active';
  if (trialRemainingMs === null) return subscription === 'none' ? 'none' : 'expired';
  return trialRemainingMs > 0 ? 'trial' : 'expired';
}

/** A started day counts as a whole one. */
export function getRemainingTrialDayCount({ trialRemainingMs }: PremiumState): number {
  return Math.ceil((trialRemainingMs ?? 0) / millisecondsInDay);
}

/** Time alone never ends a subscription, because the store may have renewed it while the app was closed. */
export function isSubscriptionCheckOverdue({ subscription, graceRemainingMs }: PremiumState): boolean {
  return subscription === 'active' && graceRemainingMs === 0;
}

function subtractElapsedTime(state: PremiumState, nowMs: number): PremiumState {
  const elapsedMs = Math.max(0, nowMs - state.latestTimeMs);
  const countDown = (remainingMs: number) => Math.max(0, remainingMs - elapsedMs);
  return {
    ...state,
    latestTimeMs: nowMs,
    trialRemainingMs: state.trialRemainingMs === null ? null : countDown(state.trialRemainingMs),
    graceRemainingMs: countDown(state.graceRemainingMs),
  };
}

export function applyPremiumEvent(previousState: PremiumState, event: PremiumEvent, now: Date): PremiumState {
  const state = subtractElapsedTime(previousState, now.getTime());
  switch (event) {
    case 'timePassed':
      return state;
    case 'trialStarted':
      if (getPremiumStatus(state) !== 'none') return state;
      return { ...state, trialRemainingMs: TRIAL_DAY_COUNT * millisecondsInDay };
    case 'subscribed':
      return { ...state, subscription: 'active', graceRemainingMs: GRACE_PERIOD_MS };
    case 'notSubscribed':
      return state.subscription === 'active' ? { ...state, subscription: 'ended' } : state;
    case 'unreachable':
      return isSubscriptionCheckOverdue(state) ? { ...state, subscription: 'ended' } : state;
  }
}
